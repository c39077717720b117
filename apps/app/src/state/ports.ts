import { createPorts } from '../platform/ports';
import { usePreferences } from './usePreferences';

export const ports = createPorts({ locale: () => usePreferences.getState().locale });
