import { afterAll, expect, test } from 'vitest';
import {
  dumpOf,
  eventually,
  listenForNotices,
  newEmail,
  startMailServer,
  tripOf,
} from '../harness/accounts.ts';
import { openStream } from '../harness/api.ts';
import { startApple } from '../harness/providers/apple.ts';
import { startGoogle } from '../harness/providers/google.ts';
import { sendMarks, snapshotOf } from '../harness/seed.ts';
import { onPostgres } from '../harness/server.ts';

const [apple, google] = await Promise.all([startApple(), startGoogle()]);
// With the rate limits on, since their counters are rows too.
const server = await startMailServer({
  TEST_MODE: '0',
  CONTACT_EMAIL: 'operator@example.com',
  ...apple.env,
  ...google.env,
});
afterAll(() => Promise.all([server.stop(), apple.stop(), google.stop()]));

async function leaveTraces(person, trip, note) {
  await sendMarks(person, trip, [{ date: trip.day(5), status: 'maybe' }], { done: true });
  await person.must('PATCH', `${trip.path}/members/${person.id}`, { note });
  await person.must('PUT', `${trip.path}/hearts/${trip.day(0)}`);
  await person.must('PUT', '/users/me/push-token', { channel: 'fcm', token: `push-${person.id}` });
}

test('a name is needed before creating or joining, and counts characters as a reader does', async () => {
  const sam = await server.signInByEmail();
  expect((await sam.call('POST', '/groups/join', { code: 'ZZZZZZ' })).body.reason).toBe(
    'name_needed',
  );
  await expect(tripOf(sam)).rejects.toThrow('name_needed');

  expect((await sam.must('PATCH', '/users/me', { displayName: '🎿'.repeat(30) })).displayName).toBe(
    '🎿'.repeat(30),
  );
  expect(
    (await sam.call('PATCH', '/users/me', { displayName: '🎿'.repeat(31) })).body,
  ).toMatchObject({ field: 'displayName', reason: 'too_long' });
});

test('a new name shows in every trip at once, and other changes disturb none', async () => {
  const sam = await server.signInByEmail('Sam');
  const trip = await tripOf(sam);
  const { version } = await snapshotOf(sam, trip);
  await sam.must('PATCH', '/users/me', { locale: 'pt', displayName: 'Sam' });
  expect((await snapshotOf(sam, trip)).version).toBe(version);

  await sam.must('PATCH', '/users/me', { displayName: ' 🎿 Zoë ' });
  expect(await snapshotOf(sam, trip)).toMatchObject({
    version: version + 1,
    members: [{ displayName: '🎿 Zoë' }],
  });
  expect((await sam.must('GET', '/users/me')).locale).toBe('pt');
});

test('the export holds one’s own data, and neither secrets nor anyone else’s', async () => {
  const [sam, ana] = [await server.signInByEmail('Sam'), await server.signInByEmail('Anastasia')];
  const trip = await tripOf(ana, [sam]);
  await leaveTraces(sam, trip, 'Late on Friday');
  await leaveTraces(ana, trip, 'Bringing the car');
  const data = await sam.must('GET', '/users/me/export');

  expect(data).toMatchObject({
    user: { id: sam.id, displayName: 'Sam', email: sam.email },
    identities: [{ provider: 'email', subject: sam.email }],
    signIns: [{ pushService: 'fcm', pushToken: `push-${sam.id}` }],
    trips: [
      {
        group: { name: 'Ski week' },
        note: 'Late on Friday',
        marks: [{ date: trip.day(5), status: 'maybe' }],
        hearts: [{ start: trip.day(0) }],
      },
    ],
  });
  for (const other of [ana.id, ana.email, 'Anastasia', 'Bringing the car', sam.token])
    expect(JSON.stringify(data)).not.toContain(other);
  const seenByMembers = JSON.stringify([
    await sam.must('GET', trip.path),
    await sam.must('GET', '/groups'),
  ]);
  expect(seenByMembers).not.toMatch(/@example\.com|push-/);
});

test('deletion passes each trip to its earliest member, deletes the empty ones and closes the sockets', async () => {
  const [sam, ana, ben] = await Promise.all(
    ['Sam', 'Ana', 'Ben'].map((name) => server.signInByEmail(name)),
  );
  const [shared, alone] = [await tripOf(sam, [ben, ana]), await tripOf(sam)];
  await leaveTraces(sam, shared, 'Late');
  const stream = await openStream(server.url, `${shared.path}/stream`, sam.token);
  await stream.waitFor();
  await server.delivered();
  const heir = await listenForNotices(server, ben);
  await sam.must('DELETE', '/users/me');

  await eventually(heir.notices).toMatchObject([{ type: 'ownership', groupId: shared.id }]);
  expect(await ana.must('GET', shared.path)).toMatchObject({
    group: { ownerId: ben.id },
    members: [{ role: 'owner' }, { userId: ana.id }],
    marks: [],
  });
  expect((await ana.call('POST', '/groups/join', { code: alone.inviteCode })).status).toBe(404);
  expect([4401, 4403]).toContain(await stream.closed);
  expect((await sam.call('GET', '/users/me')).status).toBe(401);
  expect((await server.signInByEmail(undefined, sam.email)).id).not.toBe(sam.id);
});

test('a user can be in 500 trips and no more, and can delete their account with them all', async () => {
  const [sam, ana] = [await server.signInByEmail('Sam'), await server.signInByEmail('Ana')];
  for (let count = 0; count < 500; count++) await tripOf(sam);

  await expect(tripOf(sam)).rejects.toThrow(/409.*too_many_groups/);
  await expect(tripOf(ana, [sam])).rejects.toThrow(/join: 409.*too_many_groups/);
  await sam.must('DELETE', '/users/me');
  expect(JSON.stringify(await dumpOf(server))).not.toContain(sam.id);
});

test.each(['google', 'apple'] as const)(
  'after deletion no table holds anything of a user who came through %s',
  async (provider) => {
    const { mailbox, context } = server;
    const [email, sub, name, note] = [
      newEmail('gmail.com'),
      `subject-of-${provider}`,
      `Leaver ${provider}`,
      `Note by ${provider}`,
    ];
    const ana = await server.signInByEmail('Ana');
    const theirs = await tripOf(ana);
    // Ana's own count of confirmations is there from the start.
    await (await tripOf(ana)).confirm();
    await server.delivered();
    const before = await dumpOf(server);

    const leaver = await server.exchange(
      await { apple, google }[provider].approve({ sub, email, email_verified: true }),
      name,
    );
    const own = await tripOf(leaver, [], { name: `Trip by ${provider}` });
    await leaver.must('POST', '/groups/join', { code: theirs.inviteCode });
    for (const trip of [own, theirs]) await leaveTraces(leaver, trip, note);
    await leaver.call('POST', '/groups/join', { code: 'ZZZZZZ' });
    await leaver.must('GET', '/users/me/export');
    await own.confirm();
    if (provider === 'google') {
      await server.nobody.must('POST', '/auth/email/start', { email });
      await mailbox.codeFor(email);
      await server.proveEmail(email);
    }
    // A notice and a report are still waiting when the account goes.
    for (const address of [email, 'operator@example.com']) mailbox.refuse(address, 451);
    await theirs.confirm();
    await leaver.must('POST', `${theirs.path}/report`, { message: note });
    const traces = [
      leaver.id,
      email,
      sub,
      name,
      note,
      own.id,
      context.secrets.hash(leaver.id),
      context.secrets.hash(email),
    ];
    const tablesWithTraces = async () =>
      Object.entries(await dumpOf(server))
        .filter(([, rows]) => traces.some((trace) => rows.join().includes(trace)))
        .map(([table]) => table);
    expect(await tablesWithTraces()).toEqual(
      expect.arrayContaining([
        'users',
        'identities',
        'signIns',
        'dayMarks',
        'hearts',
        'syncCursors',
        'outbox',
        ...(onPostgres ? ['rateLimits'] : []),
      ]),
    );

    await leaver.must('DELETE', '/users/me');
    expect(await tablesWithTraces()).toEqual([]);
    await server.delivered();
    // Nor is anything left under a name that the search above would miss.
    const added = Object.entries(await dumpOf(server)).filter(
      ([table, rows]) => rows.length > before[table].length,
    );
    expect(added.map(([table]) => table)).toEqual(['usedTokens']);
  },
);
