import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from './types';

export const haptics: Haptics = {
  tick: () => trigger('selection'),
  grab: () => trigger('impactMedium'),
  success: () => trigger('notificationSuccess'),
};
