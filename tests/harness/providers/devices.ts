import { randomBytes } from 'node:crypto';
import type { Behaviour } from './loopback.ts';

export const MAX_PAYLOAD_BYTES = 4096;

export interface Shown {
  type: string;
  groupId: string;
  title: string;
  body: string;
  /** The key under which a later notification replaces this one. */
  replaces?: string;
}

export interface Device {
  token: string;
  shown: Shown[];
  /** Every well-formed request for this device, whatever its answer. */
  attempts: number;
  /** How the next requests are answered, before the service works again. */
  script: Behaviour[];
}

/** The phones that a push service knows. */
export function createDevices() {
  const byToken = new Map<string, Device>();
  return {
    find: (token: string) => byToken.get(token),
    add(...script: Behaviour[]): Device {
      const device = { token: randomBytes(32).toString('hex'), shown: [], attempts: 0, script };
      byToken.set(device.token, device);
      return device;
    },
  };
}

/** Plays the device's script, and otherwise shows the notification. */
export function attempt(device: Device, notification: Shown, success: Behaviour): Behaviour {
  device.attempts += 1;
  const scripted = device.script.shift();
  if (!scripted && notification.body) device.shown.push(notification);
  return scripted ?? success;
}
