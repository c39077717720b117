import { addDays, earliestToday, MS_PER_DAY, spanFrom, weekdayOf } from '@tripspan/core';
import { afterAll, describe, expect, test } from 'vitest';
import { sendDueReminders } from '../../apps/server/src/groups/reminders.ts';
import {
  eventually,
  HOUR,
  joinAsGuest,
  listenForNotices,
  startMailServer,
  tripOf,
} from '../harness/accounts.ts';
import { signIn } from '../harness/api.ts';
import { daysFromNow, snapshotOf, windowOfDays } from '../harness/seed.ts';

const server = await startMailServer();
afterAll(() => server.stop());

/** Sam's trip with Ana and Ben. `heard` gives the notices that each has had since it was last called. */
async function threeFriends(settings = {}) {
  const people = await Promise.all(['Sam', 'Ana', 'Ben'].map((name) => signIn(server.url, name)));
  const [sam, ana, ben] = people;
  const trip = await tripOf(sam, [ana, ben], settings);
  await server.delivered();
  const streams = await Promise.all(
    people.map(async ({ id }) => listenForNotices(server, await signIn(server.url, null, id))),
  );
  return {
    sam,
    ana,
    ben,
    trip,
    set: (person, body, by = person) => by.must('PATCH', `${trip.path}/members/${person.id}`, body),
    mark: (person, offset, status = 'unavailable') =>
      person.must('PUT', `${trip.path}/marks/${trip.day(offset)}`, { status }),
    confirm: (offset) => sam.call('POST', `${trip.path}/confirm`, spanFrom(trip.day(offset), 3)),
    members: async () => (await snapshotOf(sam, trip)).members,
    async heard() {
      await server.delivered();
      return Promise.all(streams.map((stream) => stream.drain()));
    },
  };
}

const typesOf = (heard) => heard.map((notices) => notices.map(({ type }) => type));

describe('who has answered', () => {
  test('widening the window asks again, and narrowing it does not', async () => {
    const { sam, ana, trip, set, members } = await threeFriends();
    expect(await set(ana, { answered: true })).toMatchObject({
      answered: true,
      answeredFor: { start: trip.day(0), end: trip.day(9) },
    });
    const answeredUpTo = async (offset) => (
      await sam.must('PATCH', trip.path, { windowEnd: trip.day(offset) }),
      (await members())[1].answered
    );
    expect([await answeredUpTo(5), await answeredUpTo(12), await answeredUpTo(9)]).toEqual([
      true,
      false,
      true,
    ]);
  });

  test('the owner hears once that everyone has answered, expected friends included', async () => {
    const { sam, ana, ben, trip, set, heard } = await threeFriends({
      expectedNames: ['Zoë', 'zoe'],
    });
    for (const person of [sam, ana, ben]) await set(person, { answered: true });
    expect(typesOf(await heard())).toEqual([[], [], []]);
    expect((await snapshotOf(sam, trip)).group.expectedNames).toEqual(['Zoë']);

    const zoe = await joinAsGuest(server.url, trip.inviteLink, 'zoe');
    await heard();
    for (const answered of [true, false, true]) await set(zoe, { answered });
    expect(typesOf(await heard())).toEqual([['all_answered'], [], []]);
    expect((await snapshotOf(sam, trip)).group.expectedNames).toEqual([]);
  });
});

describe('chasing', () => {
  test('a nudge reaches only the silent, at most once a day', async () => {
    const { sam, ana, trip, set, heard } = await threeFriends();
    const nudge = () => sam.call('POST', `${trip.path}/nudge`);
    await set(ana, { answered: true });
    expect((await nudge()).body).toEqual({ nudged: 1 });
    expect(await nudge()).toMatchObject({ status: 429, body: { reason: 'nudged_today' } });
    expect(typesOf(await heard())).toEqual([[], [], ['nudge']]);

    server.skipAhead(MS_PER_DAY);
    expect((await nudge()).status).toBe(200);
  });

  test('the silent are reminded once, the day before the answer-by date', async () => {
    const { sam, trip, set, heard } = await threeFriends({ answerBy: daysFromNow(5) });
    await set(sam, { answered: true });
    const remind = async () => (
      await Promise.all([1, 2].map(() => sendDueReminders(server.context))),
      typesOf(await heard())
    );

    server.skipAhead(Date.parse(`${addDays(trip.answerBy, -2)}T13:00:00Z`) - Date.now());
    expect(await remind()).toEqual([[], [], []]);
    server.skipAhead(MS_PER_DAY);
    expect(await remind()).toEqual([[], ['reminder'], ['reminder']]);
    server.skipAhead(MS_PER_DAY);
    expect(await remind()).toEqual([[], [], []]);
  });
});

describe('what Confirm asks', () => {
  test('a span without a must-come member is refused', async () => {
    const { sam, ana, set, mark, confirm } = await threeFriends();
    await set(ana, { required: true }, sam);
    await mark(ana, 2);
    await mark(ana, 3, 'maybe');
    expect(await confirm(0)).toMatchObject({ status: 409, body: { reason: 'missing_required' } });
    expect((await confirm(3)).status).toBe(200);
  });

  test('only allowed weekdays can start a trip', async () => {
    const window = windowOfDays(10);
    const startWeekdays = [weekdayOf(addDays(window.windowStart, 2))];
    const { confirm } = await threeFriends({ ...window, startWeekdays });
    expect((await confirm(1)).body.reason).toBe('wrong_weekday');
    expect((await confirm(2)).status).toBe(200);
  });

  test('the headcount counts people', async () => {
    const { ana, set, confirm } = await threeFriends({ minHeadcount: 6 });
    await set(ana, { partySize: 3 });
    expect((await confirm(0)).body.code).toBe('below_headcount');
    await set(ana, { partySize: 4 });
    expect((await confirm(0)).status).toBe(200);
  });
});

describe('deciding together', () => {
  test('hearts are kept once each, hide while the length differs, and have a limit', async () => {
    const { sam, ana, trip, members } = await threeFriends(windowOfDays(30));
    const heart = (offset, method = 'PUT') =>
      ana.call(method, `${trip.path}/hearts/${trip.day(offset)}`);
    const hearts = async () => (await members())[1].hearts;
    for (const offset of [4, 1, 1, 7]) await heart(offset);
    await heart(7, 'DELETE');
    expect((await heart(29)).body.reason).toBe('outside_window');
    expect(await hearts()).toEqual([trip.day(1), trip.day(4)]);

    await sam.must('PATCH', trip.path, { tripLength: 4 });
    expect(await hearts()).toEqual([]);
    for (let offset = 5; offset < 25; offset++) expect((await heart(offset)).status).toBe(200);
    expect((await heart(25)).body.reason).toBe('too_many_hearts');
  });

  test('a note is one tidy line, stays through other changes, and can be removed', async () => {
    const { ana, set } = await threeFriends();
    await set(ana, { note: ' Late on\nFriday ' });
    expect((await set(ana, { partySize: 2 })).note).toBe('Late on Friday');
    expect(await set(ana, { note: null })).toMatchObject({ note: null, partySize: 2 });
  });
});

describe('after confirming', () => {
  test('the owner hears of a drop-out once, and not of maybes, other days or second thoughts', async () => {
    const { ana, ben, mark, confirm, heard } = await threeFriends();
    await confirm(0);
    await heard();
    server.holdClock();
    await mark(ben, 0, 'maybe');
    await mark(ben, 5);
    for (const status of ['unavailable', null, 'unavailable']) await mark(ana, 1, status);
    for (const status of ['unavailable', 'maybe']) await mark(ben, 2, status);
    server.skipAhead(HOUR);
    expect(await heard()).toMatchObject([
      [{ type: 'dropped_out', body: expect.stringMatching(/^Ana can no longer make it: /) }],
      [],
      [],
    ]);

    server.skipAhead(2 * HOUR);
    await mark(ana, 2);
    expect(await heard()).toEqual([[], [], []]);
  });

  test('leaving is dropping out, and a deleted account is not named', async () => {
    const { ana, ben, trip, confirm, heard } = await threeFriends();
    await confirm(0);
    await heard();
    await ana.must('POST', `${trip.path}/leave`);
    expect((await heard())[0]).toMatchObject([{ body: expect.stringMatching(/^Ana /) }]);

    const owner = await listenForNotices(server, await signIn(server.url, null, trip.ownerId));
    await ben.must('DELETE', '/users/me');
    await eventually(owner.notices).toMatchObject([
      { type: 'dropped_out', body: expect.stringMatching(/^Someone /) },
    ]);
  });
});

test('a member is never also expected, however their name got on the list', async () => {
  const { sam, ana, trip } = await threeFriends({ expectedNames: ['SAM', 'Ana', 'Cyrus'] });
  const expected = async () => (await snapshotOf(sam, trip)).group.expectedNames;
  expect(await expected()).toEqual(['Cyrus']);
  await sam.must('PATCH', trip.path, { expectedNames: ['Cyrus', 'ben', 'Dev'] });
  await ana.must('PATCH', '/users/me', { displayName: 'Cyrus' });
  expect(await expected()).toEqual(['Dev']);
});

test.each([
  ['a rename', (guest) => guest.must('PATCH', '/users/me', { displayName: 'Zoë' })],
  [
    'signing in to an account of that name',
    async (guest) => {
      const token = `test:${(await signIn(server.url, 'Zoë')).id}`;
      await guest.must('POST', '/auth/exchange', { provider: 'email', token });
    },
  ],
])('the owner hears when the last expected friend turns up through %s', async (_, becomeZoe) => {
  const { sam, ana, ben, trip, set, heard } = await threeFriends({ expectedNames: ['Zoë'] });
  const guest = await joinAsGuest(server.url, trip.inviteLink, 'Z');
  for (const person of [sam, ana, ben, guest]) await set(person, { answered: true });
  await heard();

  await becomeZoe(guest);
  expect((await snapshotOf(sam, trip)).group.expectedNames).toEqual([]);
  expect(typesOf(await heard())).toEqual([['all_answered'], [], []]);
});

test('the reminder waits while the owner is alone', async () => {
  const [sam, ana] = await Promise.all(['Sam', 'Ana'].map((name) => signIn(server.url, name)));
  const trip = await tripOf(sam, [], {
    answerBy: addDays(earliestToday(server.context.now()), 1),
    ...windowOfDays(300),
  });
  await sendDueReminders(server.context);
  await ana.must('POST', '/groups/join', { code: trip.inviteCode });
  const { notices } = await listenForNotices(server, ana);
  await sendDueReminders(server.context);
  await eventually(notices).toMatchObject([{ type: 'reminder' }]);
});
