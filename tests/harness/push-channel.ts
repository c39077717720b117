import type { PushChannel } from '@tripspan/client';

/** A device that has no system notifications. */
export const silentChannel: PushChannel = {
  name: 'local',
  permission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  register: async () => 'none',
  onTokenChange: () => () => {},
  onMessage: () => () => {},
  show: async () => {},
};
