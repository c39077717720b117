import { openJsonStore } from './json-store';
import type { Preferences } from './types';

export const preferences: Preferences = openJsonStore('preferences');
