import { MS_PER_DAY, spanFrom } from '@tripspan/core';
import { afterAll, describe, expect, test } from 'vitest';
import {
  dumpOf,
  eventually,
  listenForNotices,
  startMailServer,
  tripOf,
} from '../harness/accounts.ts';
import { signIn } from '../harness/api.ts';
import { seedTrip, sendMarks, snapshotOf } from '../harness/seed.ts';

const server = await startMailServer();
const [sam, ana, ben] = await Promise.all(
  ['Sam', 'Ana', 'Ben'].map((name) => signIn(server.url, name)),
);
afterAll(() => server.stop());

const confirm = (trip, offset) =>
  sam.call('POST', `${trip.path}/confirm`, spanFrom(trip.day(offset), 3));
const mark = (person, trip, offset, status = 'unavailable') =>
  person.must('PUT', `${trip.path}/marks/${trip.day(offset)}`, { status });

describe('creating and joining', () => {
  test('a new trip has its owner, an unambiguous code and calm defaults', async () => {
    const trip = await tripOf(sam, [], { name: '  Ski   week ' });
    expect(await sam.must('GET', trip.path)).toMatchObject({
      group: {
        name: 'Ski week',
        ownerId: sam.id,
        inviteCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
        status: 'planning',
        confirmedStart: null,
        startWeekdays: null,
        answerBy: null,
      },
      members: [
        {
          userId: sam.id,
          displayName: 'Sam',
          role: 'owner',
          answered: false,
          required: false,
          partySize: 1,
        },
      ],
      marks: [],
    });
  });

  test('a code ignores case, spaces and hyphens; joining twice changes nothing; a confirmed trip can be joined', async () => {
    const trip = await tripOf(sam);
    await trip.confirm();
    const code = ` ${trip.inviteCode.slice(0, 3)}-${trip.inviteCode.slice(3)} `.toLowerCase();
    expect(await ana.must('POST', '/groups/join', { code })).toEqual({ groupId: trip.id });
    const joined = await snapshotOf(ana, trip);
    await ana.must('POST', '/groups/join', { code });

    expect(await snapshotOf(ana, trip)).toEqual(joined);
    expect(await ana.call('POST', '/groups/join', { code: 'ZZZZZZ' })).toMatchObject({
      status: 404,
      body: { code: 'not_found' },
    });
  });

  test('of two who want the last of fifty seats one gets it, and a member is never told "full"', async () => {
    const { group, people } = await seedTrip(server.url, { members: 49 });
    const join = (person) => person.call('POST', '/groups/join', { code: group.inviteCode });
    const answers = await Promise.all([ana, ben].map(join));

    expect(answers.map(({ status, body }) => [status, body.code]).sort()).toEqual([
      [200, undefined],
      [409, 'full'],
    ]);
    expect((await join(people[1])).status).toBe(200);
    expect(
      (
        await server.nobody.call('POST', '/auth/guest', {
          inviteLink: group.inviteLink,
          displayName: 'Late',
        })
      ).body.code,
    ).toBe('full');
  });
});

describe('confirming', () => {
  test('the headcount is checked on the server, maybes included', async () => {
    const trip = await tripOf(sam, [ana], { minHeadcount: 2 });
    await mark(ana, trip, 0);
    await mark(ana, trip, 4, 'maybe');
    expect(await confirm(trip, 0)).toMatchObject({
      status: 409,
      body: { code: 'below_headcount' },
    });
    expect((await confirm(trip, 3)).body).toMatchObject({
      status: 'confirmed',
      confirmedStart: trip.day(3),
      confirmedEnd: trip.day(5),
    });
  });

  test('a confirmed trip takes marks but no second confirm, and reopening clears its dates', async () => {
    const trip = await tripOf(sam, [ana], { minHeadcount: 2 });
    await trip.confirm();
    await mark(ana, trip, 0);
    expect((await confirm(trip, 4)).body.reason).toBe('already_confirmed');
    expect((await snapshotOf(ana, trip)).group).toMatchObject({
      status: 'confirmed',
      confirmedStart: trip.day(0),
    });

    expect(await trip.reopen()).toMatchObject({
      status: 'planning',
      confirmedStart: null,
      confirmedEnd: null,
    });
    expect((await sam.call('POST', `${trip.path}/reopen`)).body.reason).toBe('not_confirmed');
  });

  test('a day is past only once it is past everywhere, and still takes a queued mark', async () => {
    const trip = await tripOf(sam);
    // At 11:00 UTC it is still the day before in the westernmost time zone.
    server.skipAhead(Date.parse(`${trip.day(2)}T11:00:00Z`) - Date.now());
    expect((await confirm(trip, 0)).body.reason).toBe('span_past');
    await mark(sam, trip, 0);
    expect((await confirm(trip, 1)).status).toBe(200);

    server.skipAhead(30 * MS_PER_DAY);
    expect((await sam.must('PATCH', trip.path, { name: 'Last winter' })).name).toBe('Last winter');
  });
});

describe('editing', () => {
  test('confirmed dates stand until one of their days leaves the window, and then the members are told', async () => {
    const trip = await tripOf(sam, [ana]);
    await trip.confirm(trip.day(4));
    await server.delivered();
    const heard = await listenForNotices(server, ana);

    expect(
      await sam.must('PATCH', trip.path, { tripLength: 5, windowEnd: trip.day(6) }),
    ).toMatchObject({ status: 'confirmed', confirmedEnd: trip.day(6) });
    expect(await sam.must('PATCH', trip.path, { windowEnd: trip.day(5) })).toMatchObject({
      status: 'planning',
      confirmedStart: null,
    });
    await eventually(heard.types).toEqual(['reopened']);
  });

  test('marks queued for a window that has shrunk are kept, and return when it widens', async () => {
    const trip = await tripOf(sam);
    await sam.must('PATCH', trip.path, { windowEnd: trip.day(4) });
    await sendMarks(sam, trip, [
      { date: trip.day(8), status: 'unavailable' },
      { date: trip.day(1), status: 'maybe' },
    ]);
    expect((await snapshotOf(sam, trip)).members[0].days).toBe('.m...');
    expect((await sam.must('GET', trip.path)).marks).toHaveLength(2);

    await sam.must('PATCH', trip.path, { windowEnd: trip.day(9) });
    expect((await snapshotOf(sam, trip)).members[0].days).toBe('.m......u.');
  });
});

describe('leaving', () => {
  test('a member’s marks go with them, and do not return on rejoining', async () => {
    const trip = await tripOf(sam, [ana]);
    await mark(ana, trip, 0);
    const { membershipId } = (await snapshotOf(ana, trip)).members[1];
    await ana.must('POST', `${trip.path}/leave`);
    expect(await sam.must('GET', trip.path)).toMatchObject({
      members: [{ userId: sam.id }],
      marks: [],
    });

    await ana.must('POST', '/groups/join', { code: trip.inviteCode });
    const oldQueue = {
      membershipId,
      clientId: 'phone',
      changes: [{ seq: 1, date: trip.day(1), status: 'maybe' }],
    };
    expect((await ana.call('POST', `${trip.path}/marks`, oldQueue)).status).toBe(403);
    expect((await sam.must('GET', trip.path)).marks).toEqual([]);
  });

  test('the owner must hand over first, and the new owner is told', async () => {
    const trip = await tripOf(sam, [ana]);
    await server.delivered();
    const heard = await listenForNotices(server, ana);
    expect((await sam.call('POST', `${trip.path}/leave`)).body.reason).toBe('owner_must_hand_over');
    expect((await sam.call('POST', `${trip.path}/transfer`, { userId: ben.id })).status).toBe(404);

    await sam.must('POST', `${trip.path}/transfer`, { userId: ana.id });
    expect((await snapshotOf(sam, trip)).members.map(({ role }) => role)).toEqual([
      'member',
      'owner',
    ]);
    await eventually(heard.types).toEqual(['ownership']);
    await sam.must('POST', `${trip.path}/leave`);
  });

  test('removing a member replaces the invite, so that they cannot come back', async () => {
    const trip = await tripOf(sam, [ana]);
    expect((await sam.call('DELETE', `${trip.path}/members/${sam.id}`)).status).toBe(409);
    await sam.must('DELETE', `${trip.path}/members/${ana.id}`);

    expect((await ana.call('POST', '/groups/join', { code: trip.inviteCode })).status).toBe(404);
    await ben.must('POST', '/groups/join', {
      code: (await snapshotOf(sam, trip)).group.inviteCode,
    });
  });

  test('a deleted trip leaves no row', async () => {
    const trip = await tripOf(sam, [ana]);
    await sendMarks(ana, trip, [{ date: trip.day(0), status: 'maybe' }]);
    await ana.must('PUT', `${trip.path}/hearts/${trip.day(1)}`);
    await sam.must('DELETE', trip.path);
    await server.delivered();
    expect(JSON.stringify(await dumpOf(server))).not.toContain(trip.id);
  });
});

test('the list shows whose turn it is and the best dates so far, and follows each change', async () => {
  const dev = await signIn(server.url, 'Dev');
  const trip = await tripOf(sam, [dev]);
  const list = async (query = '') => (await dev.must('GET', `/groups${query}`)).groups;
  expect(await list()).toMatchObject([
    {
      id: trip.id,
      name: 'Ski week',
      answered: false,
      memberCount: 2,
      answeredCount: 0,
      lead: { start: trip.day(0) },
    },
  ]);

  await sendMarks(dev, trip, [{ date: trip.day(1), status: 'unavailable' }], { done: true });
  expect(await list()).toMatchObject([
    { answered: true, answeredCount: 1, lead: { start: trip.day(2), availableCount: 2 } },
  ]);
  expect(await list(`?today=${trip.day(5)}`)).toMatchObject([{ lead: { start: trip.day(5) } }]);
});
