import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { newId } from '../db/ids.ts';
import { isOutage } from '../db/outage.ts';
import { connectionSettings } from '../db/postgres.ts';
import { createLocalBus, type Bus, type BusEvent } from './bus.ts';

const CHANNEL = 'tripspan';
const NOTIFY = {
  name: 'notify',
  text: `select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) payload`,
};
const RECONNECT_MS = 500;
/** The first event goes at once; those that follow within this time share one statement. */
const GATHER_MS = 15;

/** This node hears its own events at once, and the others' through LISTEN and NOTIFY. */
export async function openPostgresBus(url: string, log: FastifyBaseLogger): Promise<Bus> {
  const local = createLocalBus();
  const node = newId();
  let client: pg.Client | null = null;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;
  let waiting: string[] = [];
  let sending: Promise<void> | null = null;

  function hear({ payload = '' }: pg.Notification): void {
    try {
      const { from, event } = JSON.parse(payload) as { from: string; event: BusEvent };
      if (from !== node) local.publish(event);
    } catch (err) {
      // Any user of the database can notify on the channel.
      log.warn({ err }, 'An event on the change bus was not understood');
    }
  }

  async function connect(): Promise<void> {
    const next = new pg.Client(connectionSettings(url));
    next.on('error', (err) => log.warn({ err }, 'The change bus lost its connection'));
    next.on('notification', hear);
    await next.connect();
    await next.query(`listen ${CHANNEL}`);
    if (closed) return next.end();
    client = next;
    next.once('end', reconnectSoon);
  }

  function reconnectSoon(): void {
    client = null;
    if (closed) return;
    retry = setTimeout(() => {
      connect().then(() => local.publish({ type: 'reconnected' }), reconnectSoon);
    }, RECONNECT_MS);
  }

  // Outside the change's transaction, where NOTIFY would make the whole cluster commit in turn.
  async function sendWaiting(): Promise<void> {
    while (waiting.length > 0) {
      const payloads = waiting;
      waiting = [];
      const sender = client;
      await sender?.query({ ...NOTIFY, values: [payloads] }).catch((err: unknown) => {
        log.warn({ err }, 'Events were not sent to other nodes');
        // A connection that has fallen silent hears nothing either.
        if (isOutage(err)) sender.connection.stream.destroy();
      });
      await sleep(GATHER_MS);
    }
    sending = null;
  }

  await connect();
  return {
    ...local,
    publish(event) {
      local.publish(event);
      waiting.push(JSON.stringify({ from: node, event }));
      sending ??= sendWaiting();
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await sending;
      await client?.end();
    },
  };
}
