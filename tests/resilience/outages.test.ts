import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { daysOf, windowOf } from '@tripspan/core';
import getPort from 'get-port';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { eventually } from '../harness/accounts.ts';
import { openStream, send } from '../harness/api.ts';
import { startPostgres } from '../harness/postgres.ts';
import { createTrip, seedTrip, sendMarks, snapshotOf, windowOfDays } from '../harness/seed.ts';
import { freshEnv, onPostgres } from '../harness/server.ts';
import { at, databaseOf, spawned, started } from './operator.ts';

// A limit on file size stands in for a full disk, which only root could make.
const ROOM_BYTES = 600_000;

/** Writes trips with a year of marks until one write is refused. Gives the trips that were acknowledged. */
async function fillUp(owner) {
  const kept = [];
  for (let count = 0; count < 400; count++) {
    try {
      const trip = await createTrip(owner, windowOfDays(365));
      await sendMarks(
        owner,
        trip,
        daysOf(windowOf(trip)).map((date) => ({ date, status: 'maybe' })),
      );
      kept.push(trip);
    } catch (error) {
      return { kept, refusal: error.message };
    }
  }
  throw new Error('The disk never filled');
}

async function expectWhole(owner, kept) {
  const { groups } = await owner.must('GET', '/groups');
  const days = new Map();
  for (const trip of groups) days.set(trip.id, (await snapshotOf(owner, trip)).members[0].days);

  expect(kept.length).toBeGreaterThan(0);
  for (const { id } of kept) expect(days.get(id)).toBe('m'.repeat(365));
  // The refused batch is there whole, or not at all.
  for (const marks of days.values()) expect(marks).toMatch(/^(m+|\.+)$/);
  await createTrip(owner);
}

async function ownPostgres() {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  return { postgres, env: { ...(await freshEnv(postgres.url)), LOG_LEVEL: 'silent' } };
}

function spawnedWithLittleRoom(env, command = 'exec "$@"') {
  const script = `ulimit -f ${Math.ceil(ROOM_BYTES / 512)}; ${command}`;
  return spawned(env, ['sh', '-c', script, 'sh', process.execPath, 'apps/server/src/main.ts']);
}

const isReady = async ({ url }) => (await send(url, 'GET', '/readyz')).status === 200;

if (onPostgres) {
  test('a full disk gives errors and no damage', async () => {
    const { postgres, env } = await ownPostgres();
    const server = await started({ env });
    const { owner } = await seedTrip(server.url, { members: 1 });
    // The log is written into files of a fixed size, so the room counts from where it stands.
    await sql`select pg_switch_wal()`.execute(server.context.db);
    await sql`checkpoint`.execute(server.context.db);
    postgres.crash();
    postgres.resume(4 * ROOM_BYTES);
    await eventually(() => isReady(server)).toBe(true);

    const { kept, refusal } = await fillUp(owner);
    expect(refusal).toMatch(/: 50[03] /);

    postgres.crash();
    postgres.resume();
    await eventually(() => isReady(server)).toBe(true);
    await expectWhole(owner, kept);
  });

  test('the server rides out a restart of its database, and its sockets catch up', async () => {
    const { postgres, env } = await ownPostgres();
    const [first, second] = [await started({ env }), await started({ env })];
    const { owner, group, path } = await seedTrip(first.url);
    const stream = await openStream(second.url, `${path}/stream`, owner.token);
    await stream.waitFor();
    const mark = () => owner.call('PUT', `${path}/marks/${group.windowStart}`, { status: 'maybe' });

    postgres.crash();
    expect(await mark()).toMatchObject({ status: 503, body: { code: 'unavailable' } });
    expect((await send(first.url, 'GET', '/readyz')).status).toBe(503);
    expect((await send(first.url, 'GET', '/healthz')).status).toBe(200);

    postgres.resume();
    await eventually(async () => (await mark()).status).toBe(200);
    const { version } = await snapshotOf(owner, group);
    await stream.waitFor((message) => message.version === version);
  });
} else {
  test('a full disk gives errors and no damage, and reading goes on', async () => {
    const env = await freshEnv();
    const cramped = await spawnedWithLittleRoom(env);
    const { owner } = await seedTrip(cramped.url, { members: 1 });

    const { kept, refusal } = await fillUp(owner);
    expect(refusal).toMatch(/: 503 .*out of space/);
    expect((await owner.call('GET', `/groups/${kept[0].id}`)).status).toBe(200);

    await cramped.stop('SIGKILL');
    await expectWhole(at(await started({ env }), owner), kept);
    const { rows } = await sql`pragma integrity_check`.execute(await databaseOf(env));
    expect(rows).toEqual([{ integrity_check: 'ok' }]);
  });

  test('a log on a full disk stops neither the serving nor the stopping', async () => {
    const env = { ...(await freshEnv()), PORT: String(await getPort()), LOG_LEVEL: 'debug' };
    writeFileSync(join(env.DATA_DIR, 'log'), Buffer.alloc(2 * ROOM_BYTES));
    const server = await spawnedWithLittleRoom(
      env,
      'echo "Tripspan is at http://127.0.0.1:$PORT"; exec "$@" >> "$DATA_DIR/log"',
    );
    await eventually(() => isReady(server)).toBe(true);

    const { owner, group } = await seedTrip(server.url);
    expect((await snapshotOf(owner, group)).members).toHaveLength(2);
    expect(await server.stop()).toBe(0);
  });
}
