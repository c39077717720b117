import type { PushChannel } from '@tripspan/client';
import type { ServerConfig } from '@tripspan/core';
import { system } from './system';
import type { Transport } from './types';

const local: Transport = {
  name: 'local',
  register: () => Promise.resolve('phone'),
  onTokenChange: () => () => {},
  onMessage: () => () => {},
};

export function pushChannelFor({ push }: ServerConfig): PushChannel {
  const { permission, requestPermission, show } = system;
  const transport = system.transport();
  return {
    ...(transport && push[transport.name] ? transport : local),
    permission,
    requestPermission,
    show,
  };
}
