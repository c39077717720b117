import {
  ERROR_STATUS,
  routes,
  spanFrom,
  windowOf,
  type BodyOf,
  type QueryOf,
  type RouteName,
} from '@tripspan/core';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { send } from '../harness/api.ts';
import { seedTrip, snapshotOf } from '../harness/seed.ts';
import { startMailServer, type MailServer } from '../harness/accounts.ts';
import { anyUrlPart, spoiled } from './malformed-inputs.ts';

const SEED = 4280;

let server: MailServer;
beforeAll(async () => void (server = await startMailServer({ CONTACT_EMAIL: 'help@example.com' })));
afterAll(() => server.stop());

type GoodInputs = {
  [Name in RouteName as undefined extends BodyOf<Name> ? never : Name]: BodyOf<Name>;
};

/** A trip, and for each route an input that is well formed. */
async function setUp() {
  const { group, owner, people } = await seedTrip(server.url, { marked: 0.2 });
  const { name, windowStart, windowEnd, tripLength, minHeadcount, inviteLink, inviteCode } = group;
  const { membershipId } = (await snapshotOf(owner, group)).members[0];
  const userId = people[1].id;
  const settings = {
    name,
    windowStart,
    windowEnd,
    tripLength,
    minHeadcount,
    startWeekdays: [5, 6],
    answerBy: windowStart,
    expectedNames: ['Zoë'],
    guestsAllowed: true,
  };
  const bodies: GoodInputs = {
    startEmail: { email: 'sam@example.com', locale: 'de' },
    verifyEmail: { email: 'sam@example.com', code: '123456' },
    exchange: {
      provider: 'email',
      token: 'test:sam',
      nonce: 'n',
      authorizationCode: 'c',
      locale: 'de',
    },
    joinAsGuest: {
      inviteLink,
      displayName: 'Zoë',
      requestId: crypto.randomUUID(),
      allowSameName: true,
      locale: 'de',
    },
    previewInvite: { inviteLink },
    updateMe: { displayName: 'Zoë', locale: 'de', emailNotices: true },
    setPushToken: { channel: 'local', token: 'browser' },
    createGroup: settings,
    updateGroup: settings,
    joinGroup: { code: inviteCode, secret: 'secret' },
    confirm: spanFrom(windowStart, tripLength),
    report: { message: 'Rude', userId },
    transfer: { userId },
    updateMember: { answered: true, required: true, partySize: 2, note: 'Late' },
    setMark: { status: 'maybe' },
    sendMarks: {
      membershipId,
      clientId: 'phone',
      changes: [{ seq: 1, date: windowStart, status: 'maybe' }],
      answer: { seq: 2, window: windowOf(group) },
    },
  };
  const queries: { [Name in RouteName]?: QueryOf<Name> } = {
    listGroups: { today: windowStart },
    getGroup: { view: 'compact' },
    holidayPlaces: { locale: 'de', country: 'DE' },
    holidays: { ...windowOf(group), locale: 'de' },
  };
  const params = { id: group.id, userId: owner.id, date: windowStart, place: 'DE' };
  const pathOf = (route: RouteName, given = {}) =>
    routes[route].path.replace(/:(\w+)/g, (_, key) => ({ ...params, ...given })[key]);
  const stateNow = () =>
    send(server.url, 'GET', `/groups/${group.id}`, { token: people[1].token }).then(
      ({ body }) => body,
    );
  return { owner, bodies, queries, pathOf, stateNow };
}

describe.each(Object.keys(routes) as RouteName[])('%s', (name) => {
  const { method, path } = routes[name];

  it('answers malformed input with a reason, never fails, and changes nothing when it refuses', async () => {
    const { owner, bodies, queries, pathOf, stateNow } = await setUp();
    const goodQuery = queries[name] ?? {};
    const good = { path: pathOf(name), query: goodQuery, body: bodies[name] };
    const requests = fc.oneof(
      ...(path.match(/(?<=:)\w+/g) ?? []).map((key) =>
        anyUrlPart.map((part) => ({ ...good, path: pathOf(name, { [key]: part }) })),
      ),
      ...[...Object.keys(goodQuery), 'other'].map((key) =>
        anyUrlPart.map((part) => ({ ...good, query: { ...goodQuery, [key]: part } })),
      ),
      ...(method === 'GET'
        ? []
        : [
            {
              arbitrary: spoiled(good.body).map((body) => ({ ...good, body })),
              weight: good.body ? 12 : 1,
            },
          ]),
    );

    let before = await stateNow();
    for (const request of await fc.sample(requests, {
      seed: SEED,
      numRuns: good.body ? 150 : 30,
    })) {
      const query = Object.entries(request.query)
        .map((pair) => pair.join('='))
        .join('&');
      const { status, body } = await owner.call(method, `${request.path}?${query}`, request.body);
      const after = await stateNow();
      const sent = JSON.stringify(request).slice(0, 500);
      expect(status, sent).toBeLessThan(500);
      if (status !== 200) {
        expect(ERROR_STATUS[body.code], sent).toBe(status);
        expect(body.message, sent).toMatch(/\w/);
        expect(after, sent).toEqual(before);
      }
      before = after;
    }
  });
});
