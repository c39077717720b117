import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { POOL_SIZE } from '../../apps/server/src/db/postgres.ts';
import { createRequestLimit } from '../../apps/server/src/limits/requests.ts';
import { eventually } from '../harness/accounts.ts';
import { openStream, send, signIn } from '../harness/api.ts';
import { seedTrip } from '../harness/seed.ts';
import { freshEnv, onPostgres } from '../harness/server.ts';
import { at, databaseOf, spawned, started } from './operator.ts';

test('requests that arrive together do not outrun the limit', async () => {
  const seeder = await started();
  const sam = await signIn(seeder.url, 'Sam');
  await seeder.stop();
  const server = await started({ env: { ...seeder.env, TEST_MODE: '0' } });
  const { call } = at(server, sam);
  // Most are counted without being sent, so that a slow machine too is done within the minute.
  const count = createRequestLimit(server.context.limits);
  await Promise.all(Array.from({ length: 2700 }, () => count(sam.id, '')));

  const statuses: number[] = [];
  for (let burst = 0; burst < 5; burst++) {
    const answers = await Promise.all(Array.from({ length: 100 }, () => call('GET', '/users/me')));
    statuses.push(...answers.map(({ status }) => status));
  }
  expect(statuses.filter((status) => status === 200)).toHaveLength(300);
  expect(statuses.filter((status) => status === 429)).toHaveLength(200);
});

test('stopping tells each socket that the server is going away', async () => {
  const server = await started();
  const { owner, path } = await seedTrip(server.url);
  const stream = await openStream(server.url, `${path}/stream`, owner.token);
  await stream.waitFor();
  await server.stop();
  expect(await stream.closed).toBe(1001);
});

/** A way to the database whose open connections can be made to swallow everything, as after a failover. */
async function startRelay(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const port = Number(url.port);
  const sockets: Socket[] = [];
  const relay = createServer((near) => {
    const far = connect(port, url.hostname);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  });
  url.port = String((relay.address() as AddressInfo).port);
  return { url: url.href, fallSilent: () => sockets.forEach((socket) => socket.unpipe()) };
}

/** Otherwise background work decides which of the pool's connections a request gets. */
async function onOneConnection(db, work, others = POOL_SIZE - 1) {
  return others ? db.connection().execute(() => onOneConnection(db, work, others - 1)) : work();
}

if (onPostgres) {
  describe('PostgreSQL', () => {
    test('connections that fall silent give 503, and are replaced', async () => {
      const env = await freshEnv();
      const relay = await startRelay(env.DATABASE_URL);
      const { url, context } = await started({
        env: { ...env, DATABASE_URL: relay.url, LOG_LEVEL: 'silent' },
      });
      const busIsBack = vi.fn();
      context.bus.subscribe('reconnected', busIsBack);
      const probe = () =>
        Promise.all(
          Array.from({ length: 10 }, async () => (await send(url, 'GET', '/readyz')).status),
        );
      await probe();

      relay.fallSilent();
      context.bus.publish({ type: 'outboxWork' });
      expect(await probe()).toContain(503);
      await eventually(probe).toEqual(Array(10).fill(200));
      await eventually(() => busIsBack).toHaveBeenCalled();
    });

    test("another program's message on the bus is passed over", async () => {
      const env = await freshEnv();
      const listening = await spawned(env);
      const { owner, group, path } = await seedTrip((await started({ env })).url);
      const stream = await openStream(listening.url, `${path}/stream`, owner.token);
      await stream.waitFor();

      await sql`notify tripspan`.execute(await databaseOf(env));
      const { version } = await owner.must('PUT', `${path}/hearts/${group.windowStart}`);
      await eventually(() => stream.messages.at(-1)).toEqual({ version });
    });

    test('a node goes on after a newer one has added a column', async () => {
      const server = await started({ env: { LOG_LEVEL: 'silent' } });
      const { owner, group, path } = await seedTrip(server.url);
      const mark = async () =>
        (await owner.call('PUT', `${path}/marks/${group.windowStart}`, { status: 'maybe' })).status;

      await onOneConnection(server.context.db, async () => {
        expect(await mark()).toBe(200);
        await sql`alter table groups add column later text`.execute(await databaseOf(server.env));
        // The connection that prepared the old statement refuses once, and is replaced.
        expect([await mark(), await mark(), await mark()]).toEqual([503, 200, 200]);
      });
    });

    test("a server starts beside another schema's migrations", async () => {
      const env = await freshEnv();
      await sql`create schema storage; create table storage.migrations (id int)`.execute(
        await databaseOf(env),
      );
      expect((await send((await started({ env })).url, 'GET', '/readyz')).status).toBe(200);
    });

    test('a user who may not create tables is told what to run', async () => {
      const env = await freshEnv();
      await sql`create role unprivileged login`.execute(await databaseOf(env));
      const DATABASE_URL = env.DATABASE_URL.replace('tripspan@', 'unprivileged@');
      await expect(started({ env: { ...env, DATABASE_URL } })).rejects.toThrow('ALTER DATABASE');
    });
  });
}
