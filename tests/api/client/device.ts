import { setTimeout as sleep } from 'node:timers/promises';
import { createClient, type ClientEvent, type HttpRequest, type Ports } from '@tripspan/client';
import { addDays, dayAt, type Group, type Locale, type Notice } from '@tripspan/core';
import { onTestFinished } from 'vitest';
import { eventually } from '../../harness/accounts.ts';
import { silentChannel } from '../../harness/push-channel.ts';

type Answer = { status: number; text: string };
type Network = (request: HttpRequest, send: () => Promise<Answer>) => Promise<Answer>;

export const working: Network = (_, send) => send();
export const down: Network = () => Promise.reject(new Error('No network'));

/** The server does as asked on this path, but its answer never arrives. */
export const losingAnswerOf =
  (method: string, path: string): Network =>
  async (request, send) => {
    const answer = await send();
    if (request.method === method && request.url.endsWith(path)) throw new Error('Lost');
    return answer;
  };

/** A disk and a vault, on which any number of tabs run the real client against a real server. */
export function createDevice(serverUrl: string, stored: Record<string, unknown> = {}) {
  const records = new Map(
    Object.entries(stored).map(([key, value]) => [key, JSON.stringify(value)]),
  );
  const hearers = new Set<{ tab: object; hear: (key: string) => void }>();
  const read = (key: string) => (records.has(key) ? JSON.parse(records.get(key)!) : undefined);

  async function open(network = working) {
    const tab = {
      network,
      locale: 'en' as Locale,
      today: dayAt(Date.now(), 0),
      /** Sockets stay open, but nothing comes through. */
      deaf: false,
      requests: [] as string[],
      events: [] as ClientEvent[],
      shown: [] as Notice[],
      push: (() => {}) as (notice: Notice) => void,
      foreground: () => {},
      setConnected: (() => {}) as (connected: boolean) => void,
    };
    const ports: Ports = {
      serverUrl,
      storage: {
        get: async (key) => read(key),
        keys: async () => [...records.keys()],
        async update(key, change) {
          await sleep(0);
          if (device.isFull) throw new Error('The disk is full');
          const current = read(key);
          const next = change(current);
          if (next === undefined) records.delete(key);
          else records.set(key, JSON.stringify(next));
          for (const other of hearers)
            if (other.tab !== tab && next !== current) setImmediate(other.hear, key);
          return next;
        },
        onOutsideChange(hear) {
          const hearer = { tab, hear };
          hearers.add(hearer);
          return () => hearers.delete(hearer);
        },
      },
      vault: {
        read: () => sleep(10).then(() => device.token),
        write: async (token) => void (device.token = token),
      },
      http(request) {
        tab.requests.push(`${request.method} ${request.url.slice(serverUrl.length)}`);
        return tab.network(request, async () => {
          const response = await fetch(request.url, request);
          return { status: response.status, text: await response.text() };
        });
      },
      openSocket(url, { onOpen, onMessage, onClose }) {
        const socket = new WebSocket(url);
        socket.onopen = onOpen;
        socket.onmessage = ({ data }) => tab.deaf || onMessage(data);
        socket.onclose = ({ code }) => tab.deaf || onClose(code);
        return socket;
      },
      clock: {
        nowMs: Date.now,
        today: () => tab.today,
        after(delayMs, callback) {
          const timer = setTimeout(callback, delayMs);
          return () => clearTimeout(timer);
        },
      },
      random: { fraction: Math.random, id: () => crypto.randomUUID() },
      lifecycle: {
        onConnectivity: (listener) => ((tab.setConnected = listener)(true), () => {}),
        onForeground: (listener) => ((tab.foreground = listener), () => {}),
      },
      pushChannel: () => ({
        ...silentChannel,
        onMessage: (handler) => ((tab.push = handler), () => {}),
        show: async (notice) => void tab.shown.push(notice),
      }),
      locale: () => tab.locale,
    };

    const client = createClient(ports);
    const state = client.store.getState;
    client.onEvent((event) => tab.events.push(event));
    onTestFinished(client.stop);
    await client.start();
    const own = ({ id }: Pick<Group, 'id'>) =>
      state().groups[id]?.snapshot?.members.find(({ userId }) => userId === state().user?.id);

    return Object.assign(tab, {
      client,
      state,
      own,
      warnings: () => tab.events.map(({ type }) => type).filter((type) => type !== 'notice'),
      signIn: (id: string) =>
        client.auth.signIn({ signIn: async () => ({ provider: 'email', token: `test:${id}` }) }),
      tap: (group: Group, offset = 0) =>
        client.marks.cycle(group.id, addDays(group.windowStart, offset)),
      async watch(group: Pick<Group, 'id'>) {
        const unwatch = client.groups.watch(group.id);
        await eventually(() => own(group)).toBeDefined();
        return unwatch;
      },
    });
  }

  const device = {
    open,
    records,
    token: null as string | null,
    isFull: false,
    userRecords: () => [...records.keys()].filter((key) => key.includes('/user/')),
  };
  return device;
}
