import { createClient, type Storage } from '@tripspan/client';
import { dayAt } from '@tripspan/core';
import { silentChannel } from '../harness/push-channel.ts';
import type { Link, Network } from './network.ts';
import { ORIGIN } from './server.ts';
import type { World } from './world.ts';

/** A phone, or a browser whose tabs share one disk. Records are kept as text, as on a real one. */
export function createDevice(world: World, network: Network, name: string) {
  const records = new Map<string, string>();
  const tabListeners = new Map<Link, Set<(key: string) => void>>();
  const connectivity = new Map<Link, (connected: boolean) => void>();
  let token: string | null = null;
  let diskFreeAtMs = 0;
  let heardAtMs = 0;
  let busy = 0;
  let ids = 0;

  function later(link: Link, delayMs: number, work: () => void): void {
    busy++;
    world.after(delayMs, () => (busy--, link.alive && work()));
  }

  /** In the order asked for, and never for a tab that has been killed meanwhile. */
  const onDisk = <Result>(link: Link, work: () => Result) =>
    new Promise<Result>((resolve) => {
      diskFreeAtMs = Math.max(diskFreeAtMs, world.now()) + world.between(0, 12);
      later(link, diskFreeAtMs - world.now(), () => resolve(work()));
    });

  const read = (key: string) => (records.has(key) ? JSON.parse(records.get(key)!) : undefined);

  function storageFor(link: Link): Storage {
    const listeners = new Set<(key: string) => void>();
    tabListeners.set(link, listeners);
    return {
      get: (key) => onDisk(link, () => read(key)),
      keys: () => onDisk(link, () => [...records.keys()]),
      update: (key, change) =>
        onDisk(link, () => {
          const current = read(key);
          const next = change(current);
          if (next === current) return next;
          if (next === undefined) records.delete(key);
          else records.set(key, JSON.stringify(next));
          heardAtMs = Math.max(heardAtMs, world.now() + world.between(0, 60));
          for (const [other, heard] of tabListeners)
            if (other !== link && other.alive)
              later(other, heardAtMs - world.now(), () => heard.forEach((hear) => hear(key)));
          return next;
        }),
      onOutsideChange: (listener) => (listeners.add(listener), () => listeners.delete(listener)),
    };
  }

  const device = {
    name,
    connected: true,
    token: () => token,
    /** Every tap is on the disk, and every tab has heard of it. */
    isSettled: () => busy === 0,
    setConnected(connected: boolean): void {
      device.connected = connected;
      for (const [link, listener] of connectivity) if (link.alive) listener(connected);
    },
    open(tabName: string) {
      const link: Link = { name: tabName, device, alive: true };
      let foreground = () => {};
      const client = createClient({
        serverUrl: ORIGIN,
        storage: storageFor(link),
        vault: {
          read: () => onDisk(link, () => token),
          write: (next) => onDisk(link, () => void (token = next)),
        },
        http: network.httpFor(link),
        openSocket: network.socketsFor(link),
        clock: {
          nowMs: world.now,
          today: () => dayAt(world.now(), 0),
          after: (delayMs, callback) => world.after(delayMs, () => void (link.alive && callback())),
        },
        random: { fraction: world.random, id: () => `${name}${++ids}` },
        lifecycle: {
          onConnectivity(listener) {
            connectivity.set(link, listener);
            listener(device.connected);
            return () => connectivity.delete(link);
          },
          onForeground: (listener) => ((foreground = listener), () => {}),
        },
        pushChannel: () => silentChannel,
        locale: () => 'en',
      });
      return { link, client, foreground: () => foreground() };
    },
  };
  return device;
}

export type Device = ReturnType<typeof createDevice>;
