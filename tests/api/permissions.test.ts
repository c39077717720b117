import { fillPath, routes, spanFrom, type RouteName } from '@tripspan/core';
import { afterAll, describe, expect, test } from 'vitest';
import { dumpOf, startMailServer, tripOf } from '../harness/accounts.ts';
import { signIn } from '../harness/api.ts';
import { snapshotOf } from '../harness/seed.ts';

const server = await startMailServer({ CONTACT_EMAIL: 'operator@example.com' });
const [owner, member, stranger] = await Promise.all(
  ['Sam', 'Ana', 'Ben'].map((name) => signIn(server.url, name)),
);
afterAll(() => server.stop());

/** Who may use each route of a group. */
const NEEDS: Partial<Record<RouteName, 'owner' | 'member'>> = {
  getGroup: 'member',
  updateGroup: 'owner',
  deleteGroup: 'owner',
  confirm: 'owner',
  reopen: 'owner',
  nudge: 'owner',
  replaceInvite: 'owner',
  report: 'member',
  tripCalendar: 'member',
  availabilityCsv: 'member',
  leave: 'member',
  transfer: 'owner',
  updateMember: 'member',
  removeMember: 'owner',
  addHeart: 'member',
  removeHeart: 'member',
  setMark: 'member',
  sendMarks: 'member',
};

const OPEN = ['config', 'startEmail', 'verifyEmail', 'exchange', 'joinAsGuest', 'previewInvite'];
const names = Object.keys(routes) as RouteName[];

test('every route of a group is listed above', () => {
  expect(Object.keys(NEEDS)).toEqual(
    names.filter((name) => routes[name].path.startsWith('/groups/:id')),
  );
});

test.each(names.filter((name) => !OPEN.includes(name)))(
  '%s refuses nobody, and a dead token',
  async (name) => {
    const path = fillPath(routes[name].path, {
      id: 'x',
      userId: 'x',
      date: '2027-01-01',
      place: 'DE',
    });
    const gone = await signIn(server.url, null);
    await gone.must('POST', '/auth/sign-out');
    for (const caller of [server.nobody, gone]) {
      expect(await caller.call(routes[name].method, path)).toMatchObject({
        status: 401,
        body: { code: 'unauthorized' },
      });
    }
  },
);

describe.each(Object.entries(NEEDS) as [RouteName, string][])('%s', (name, needs) => {
  test(`is for ${needs === 'owner' ? 'the owner' : 'members'} only, and a refusal changes nothing`, async () => {
    const trip = await tripOf(owner, [member]);
    if (name === 'reopen' || name === 'tripCalendar') await trip.confirm();
    const { membershipId } = (await snapshotOf(member, trip)).members[1];
    const body = {
      updateGroup: { name: 'Renamed' },
      confirm: spanFrom(trip.day(0), 3),
      report: { message: 'Hello' },
      transfer: { userId: member.id },
      updateMember: { partySize: 2 },
      setMark: { status: 'maybe' },
      sendMarks: {
        membershipId,
        clientId: 'phone',
        changes: [{ seq: 0, date: trip.day(0), status: 'maybe' }],
      },
    }[name];
    const ask = (caller, id = trip.id) =>
      caller.call(
        routes[name].method,
        fillPath(routes[name].path, { id, userId: member.id, date: trip.day(0) }),
        body,
      );
    await server.delivered();
    const before = await dumpOf(server);

    const refusal = await ask(stranger);
    expect(refusal).toMatchObject({ status: 403, body: { code: 'forbidden' } });
    expect((await ask(owner, 'nosuchgroup')).body).toEqual(refusal.body);
    if (needs === 'owner')
      expect((await ask(member)).body).toMatchObject({ code: 'forbidden', reason: 'owner_only' });
    expect(await dumpOf(server)).toEqual(before);

    const allowed = await ask(needs === 'owner' ? owner : member);
    expect([allowed.status, allowed.headers.get('cache-control')]).toEqual([200, 'no-store']);
  });
});

test('`required` is the owner’s to set, and the rest that member’s own', async () => {
  const trip = await tripOf(owner, [member]);
  const patch = async (caller, target, body) =>
    (await caller.call('PATCH', `${trip.path}/members/${target.id}`, body)).status;

  expect([
    await patch(member, member, { required: true }),
    await patch(owner, member, { required: true }),
  ]).toEqual([403, 200]);
  for (const body of [{ answered: true }, { partySize: 2 }, { note: 'Late' }]) {
    expect([
      await patch(owner, member, body),
      await patch(member, owner, body),
      await patch(member, member, body),
    ]).toEqual([403, 403, 200]);
  }
  expect(await patch(owner, stranger, { required: true })).toBe(404);
});

test('a cached snapshot is not served to someone who has left', async () => {
  const trip = await tripOf(owner, [member]);
  await member.must('POST', `${trip.path}/leave`);
  for (const path of [trip.path, `${trip.path}?view=compact`]) {
    expect([
      (await owner.call('GET', path)).status,
      (await member.call('GET', path)).status,
    ]).toEqual([200, 403]);
  }
  expect(JSON.stringify(await member.must('GET', '/groups'))).not.toContain(trip.id);
});
