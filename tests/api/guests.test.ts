import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';
import { deleteExpired } from '../../apps/server/src/auth/expiry.ts';
import {
  dumpOf,
  joinAsGuest,
  MINUTE,
  newEmail,
  startMailServer,
  tripOf,
} from '../harness/accounts.ts';
import { apiAs, openStream, personOf, signIn } from '../harness/api.ts';
import { snapshotOf, windowOfDays } from '../harness/seed.ts';

const server = await startMailServer();
const { url, nobody } = server;
const owner = await signIn(url, 'Sam');
afterAll(() => server.stop());

const join = (inviteLink, displayName, more = {}) =>
  nobody.call('POST', '/auth/guest', { inviteLink, displayName, ...more });
const namesIn = async (trip) =>
  (await snapshotOf(owner, trip)).members.map(({ displayName }) => displayName);
const mark = (person, trip, offset, status) =>
  person.must('PUT', `${trip.path}/marks/${trip.day(offset)}`, { status });

describe('joining', () => {
  test('the link shows the trip, and a name is enough to join it', async () => {
    const trip = await tripOf(owner);
    expect(trip.inviteLink).toMatch(new RegExp(`^${url}/join/${trip.inviteCode}#[\\w-]{22}$`));
    expect(
      await nobody.must('POST', '/invites/preview', { inviteLink: trip.inviteLink }),
    ).toMatchObject({ name: 'Ski week', memberCount: 1 });

    expect((await join(trip.inviteLink, ' Ana ', { locale: 'fr' })).body).toMatchObject({
      groupId: trip.id,
      user: { displayName: 'Ana', authProvider: 'guest', email: null, locale: 'fr' },
    });
    expect(await namesIn(trip)).toEqual(['Sam', 'Ana']);
  });

  test.each(['/auth/guest', '/invites/preview'])(
    'to %s, a real code without its secret looks like an unknown one',
    async (path) => {
      const { inviteCode } = await tripOf(owner);
      await server.delivered();
      const before = await dumpOf(server);
      for (const inviteLink of [
        `/join/${inviteCode}`,
        `/join/${inviteCode}#wrong`,
        '/join/ZZZZZZ#wrong',
      ]) {
        const body = path === '/auth/guest' ? { inviteLink, displayName: 'Sam' } : { inviteLink };
        expect((await nobody.call('POST', path, body)).body).toEqual({
          code: 'not_found',
          message: 'Code not found',
        });
      }
      expect(await dumpOf(server)).toEqual(before);
    },
  );

  test('the owner can turn guests off, and replace the link', async () => {
    const trip = await tripOf(owner, [], { guestsAllowed: false });
    expect((await join(trip.inviteLink, 'Ana')).body).toMatchObject({
      code: 'forbidden',
      reason: 'guests_off',
    });
    await owner.must('PATCH', trip.path, { guestsAllowed: true });
    const { inviteLink } = await owner.must('POST', `${trip.path}/invite`);
    expect([
      (await join(trip.inviteLink, 'Ana')).status,
      (await join(inviteLink, 'Ana')).status,
    ]).toEqual([404, 200]);
  });

  test('tries of one request make one guest, also when they come at once', async () => {
    const trip = await tripOf(owner);
    const requestId = randomUUID();
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => join(trip.inviteLink, 'Retry', { requestId })),
    );

    expect(answers.map(({ status, body }) => [status, body])).toEqual(
      Array(4).fill([200, answers[0].body]),
    );
    expect((await dumpOf(server)).users.filter((row) => row.includes('Retry'))).toHaveLength(1);
  });

  test('a name that is already in the trip is questioned', async () => {
    const trip = await tripOf(owner);
    const answers = await Promise.all([join(trip.inviteLink, 'Zoë'), join(trip.inviteLink, 'zoe')]);
    expect(answers.map(({ status, body }) => [status, body.reason]).sort()).toEqual([
      [200, undefined],
      [409, 'name_taken'],
    ]);
    expect((await join(trip.inviteLink, 'Zoë', { allowSameName: true })).status).toBe(200);
  });

  test('a guest marks days and follows links, but cannot create or join by code', async () => {
    const [first, second] = [await tripOf(owner), await tripOf(owner)];
    const guest = await joinAsGuest(url, first.inviteLink, 'Ana');
    await mark(guest, first, 0, 'maybe');

    const refusal = { code: 'forbidden', reason: 'guest_not_allowed' };
    expect(
      (
        await guest.call('POST', '/groups', {
          name: 'Mine',
          ...windowOfDays(5),
          tripLength: 1,
          minHeadcount: 1,
        })
      ).body,
    ).toMatchObject(refusal);
    expect(
      (await guest.call('POST', '/groups/join', { code: second.inviteCode })).body,
    ).toMatchObject(refusal);
    expect(
      (await guest.call('POST', '/groups/join', { code: second.inviteCode, secret: 'wrong' }))
        .status,
    ).toBe(404);
    await guest.must('POST', '/groups/join', {
      code: second.inviteCode,
      secret: second.inviteLink.split('#')[1],
    });
  });

  test('a guest who signs out is kept for as long as a trip shows their answer', async () => {
    const trip = await tripOf(owner);
    const guest = await joinAsGuest(url, trip.inviteLink, 'Ana');
    await guest.must('POST', '/auth/sign-out');
    await deleteExpired(server.context);
    expect(await namesIn(trip)).toEqual(['Sam', 'Ana']);

    await owner.must('DELETE', trip.path);
    await deleteExpired(server.context);
    expect(JSON.stringify(await dumpOf(server))).not.toContain(guest.id);
  });
});

describe('adding a sign-in', () => {
  test('a new address makes the guest a full user, with a new token', async () => {
    const trip = await tripOf(owner);
    const requestId = randomUUID();
    const guest = await joinAsGuest(url, trip.inviteLink, 'Ana', { requestId });
    await mark(guest, trip, 1, 'unavailable');
    const email = newEmail();
    const signedIn = await guest.must('POST', '/auth/exchange', await server.proveEmail(email));

    expect(signedIn.user).toMatchObject({
      id: guest.id,
      displayName: 'Ana',
      authProvider: 'email',
      email,
    });
    const ana = personOf(url, signedIn);
    expect((await snapshotOf(ana, trip)).members[1].days).toBe('.u........');
    await tripOf(ana);
    // Neither of the guest's secrets opens the account.
    expect((await guest.call('GET', '/users/me')).status).toBe(401);
    expect((await join(trip.inviteLink, 'Ana', { requestId })).body.reason).toBe('name_taken');
  });

  test('a known address merges: one membership, the earlier date, the guest’s marks winning per day', async () => {
    const ana = await server.signInByEmail('Ana');
    const [shared, guestOnly] = [await tripOf(owner), await tripOf(owner)];
    const guest = await joinAsGuest(url, shared.inviteLink, 'Guest Ana');
    await guest.must('POST', '/groups/join', {
      code: guestOnly.inviteCode,
      secret: guestOnly.inviteLink.split('#')[1],
    });
    await ana.must('POST', '/groups/join', { code: shared.inviteCode });
    await Promise.all([
      mark(ana, shared, 0, 'maybe'),
      mark(ana, shared, 1, 'maybe'),
      mark(guest, shared, 1, 'unavailable'),
      mark(guest, guestOnly, 2, 'maybe'),
    ]);
    await guest.must('PUT', `${guestOnly.path}/hearts/${guestOnly.day(4)}`);
    await owner.must('POST', `${guestOnly.path}/transfer`, { userId: guest.id });
    const [, asGuest, asAna] = (await snapshotOf(owner, shared)).members;
    const stream = await openStream(url, `${shared.path}/stream`, guest.token);
    await stream.waitFor();

    expect(
      (await guest.must('POST', '/auth/exchange', await server.proveEmail(ana.email))).user,
    ).toMatchObject({ id: ana.id, displayName: 'Ana' });
    expect((await snapshotOf(owner, shared)).members).toMatchObject([
      {},
      {
        userId: ana.id,
        membershipId: asAna.membershipId,
        joinedAt: asGuest.joinedAt,
        days: 'mu........',
      },
    ]);
    expect((await snapshotOf(ana, guestOnly)).members[1]).toMatchObject({
      userId: ana.id,
      role: 'owner',
      days: '..m.......',
      hearts: [guestOnly.day(4)],
    });
    expect(await stream.closed).toBe(4401);
    expect(JSON.stringify(await dumpOf(server))).not.toContain(guest.id);
  });

  test('an account without a name takes the guest’s', async () => {
    const nameless = await server.signInByEmail();
    const trip = await tripOf(owner);
    await (
      await joinAsGuest(url, trip.inviteLink, 'Ben')
    ).must('POST', '/auth/exchange', await server.proveEmail(nameless.email));
    expect(await namesIn(trip)).toEqual(['Sam', 'Ben']);
  });

  test.each(['new', 'known'])(
    'after a lost answer, the same request gives the same answer for a while (%s address)',
    async (kind) => {
      const email = kind === 'new' ? newEmail() : (await server.signInByEmail('Ana')).email;
      const guest = await joinAsGuest(url, (await tripOf(owner)).inviteLink, 'Ana');
      const credential = await server.proveEmail(email);
      const first = await guest.must('POST', '/auth/exchange', credential);

      expect(await guest.must('POST', '/auth/exchange', credential)).toEqual(first);
      expect((await nobody.call('POST', '/auth/exchange', credential)).status).toBe(401);
      server.skipAhead(11 * MINUTE);
      expect((await guest.call('POST', '/auth/exchange', credential)).status).toBe(401);
    },
  );

  test('a refused token leaves the guest as they were', async () => {
    const guest = await joinAsGuest(url, (await tripOf(owner)).inviteLink, 'Ana');
    expect(
      (await guest.call('POST', '/auth/exchange', { provider: 'email', token: 'wrong' })).status,
    ).toBe(401);
    expect((await guest.must('GET', '/users/me')).authProvider).toBe('guest');
  });

  test('a full user’s bearer token, or a dead one, is ignored', async () => {
    for (const caller of [owner, apiAs(url, 'dead')]) {
      const { user } = await caller.must(
        'POST',
        '/auth/exchange',
        await server.proveEmail(newEmail()),
      );
      expect(user.displayName).toBeNull();
    }
    expect((await owner.must('GET', '/users/me')).email).toBeNull();
  });
});
