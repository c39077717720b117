import { CLOSE_CODES, spanFrom } from '@tripspan/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { appliedMigrations } from '../../apps/server/src/db/migrate.ts';
import { eventually, listenForNotices, startMailServer, tripOf } from '../harness/accounts.ts';
import { openStream } from '../harness/api.ts';
import { seedTrip, snapshotOf } from '../harness/seed.ts';
import { freshEnv, onPostgres, startServer } from '../harness/server.ts';
import { at, databaseOf, spawned } from './operator.ts';

// SQLite serves one node, which has to keep the same promises.
let first, second;
beforeAll(async () => {
  first = await startMailServer({ TEST_MODE: '0' });
  second = onPostgres ? await startServer({ env: first.env }) : first;
});
afterAll(async () => {
  if (onPostgres) await second.stop();
  await first.stop();
});

/** A trip made on the first node, and its member listening on the second. */
async function listeningMember() {
  const [owner, member] = [await first.signInByEmail('Sam'), await first.signInByEmail('Ana')];
  const trip = await tripOf(owner, [member]);
  const own = await openStream(second.url, '/users/me/stream', member.token);
  const stream = await openStream(second.url, `${trip.path}/stream`, member.token);
  await stream.waitFor();
  return { owner, member, trip, stream, own };
}

test('a change reaches a socket on another node, where it can be read at once', async () => {
  const { owner, member, trip, stream } = await listeningMember();
  await snapshotOf(at(second, member), trip);

  const { version } = await owner.must('PUT', `${trip.path}/marks/${trip.day(0)}`, {
    status: 'maybe',
  });

  expect((await snapshotOf(at(second, member), trip)).members[0].days).toBe('m.........');
  await stream.waitFor((message) => message.version === version);
});

test('a notice reaches the other node’s socket, and is mailed once', async () => {
  const { member, trip } = await listeningMember();
  const heard = await listenForNotices(second, member);

  await trip.confirm();

  await eventually(heard.types).toContain('confirmed');
  await first.delivered();
  expect(
    first.mailbox.sentTo(member.email).filter(({ subject }) => subject.includes(trip.name)),
  ).toHaveLength(1);
  expect(await heard.drain()).toHaveLength(1);
});

test.each([
  ['leaving', 'forbidden', ({ member, trip }) => member.must('POST', `${trip.path}/leave`)],
  [
    'removal',
    'forbidden',
    ({ owner, member, trip }) => owner.must('DELETE', `${trip.path}/members/${member.id}`),
  ],
  ['deleting the trip', 'forbidden', ({ owner, trip }) => owner.must('DELETE', trip.path)],
  ['signing out', 'unauthorized', ({ member }) => member.must('POST', '/auth/sign-out')],
])('%s closes the socket on another node', async (_what, code, act) => {
  const scene = await listeningMember();

  await act(scene);

  expect(await scene.stream.closed).toBe(CLOSE_CODES[code]);
});

test('deleting the account closes both its sockets on another node', async () => {
  const { member, stream, own } = await listeningMember();

  await member.must('DELETE', '/users/me');

  expect(Object.values(CLOSE_CODES)).toContain(await stream.closed);
  expect(await own.closed).toBe(CLOSE_CODES.unauthorized);
});

test('guesses count across nodes', async () => {
  const guesser = await first.signInByEmail('Gus');
  const statuses = [];
  for (let guess = 0; guess < 22; guess++) {
    const node = guess % 2 ? first : second;
    statuses.push(
      (await at(node, guesser).call('POST', '/groups/join', { code: 'ZZZZZZ' })).status,
    );
  }

  expect(statuses).toEqual([...Array(20).fill(404), 429, 429]);
});

test('processes that start together on empty data migrate it once', async () => {
  const env = await freshEnv();

  const nodes = await Promise.all([spawned(env), spawned(env), spawned(env)]);

  const { owner, group, path } = await seedTrip(nodes[0].url);
  await at(nodes[1], owner).must('POST', `${path}/confirm`, spanFrom(group.windowStart, 3));
  expect((await snapshotOf(at(nodes[2], owner), group)).group.status).toBe('confirmed');
  expect(await appliedMigrations(await databaseOf(env))).toEqual(
    await appliedMigrations(first.context.db),
  );
});
