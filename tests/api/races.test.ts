import { LIMITS, spanFrom, type Snapshot } from '@tripspan/core';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { apiAs, signIn, type Person } from '../harness/api.ts';
import { createTrip, sampleName, seedTrip, snapshotOf } from '../harness/seed.ts';
import { onPostgres, startServer, type TestServer } from '../harness/server.ts';

type Answer = Awaited<ReturnType<Person['call']>>;

/** Two nodes on PostgreSQL; SQLite has only ever one. */
const nodes: TestServer[] = [];

beforeAll(async () => {
  nodes.push(await startServer());
  if (onPostgres) nodes.push(await startServer({ env: nodes[0].env }));
});
afterAll(() => Promise.all(nodes.map((node) => node.stop())));

const urlOf = (turn: number) => nodes[turn % nodes.length].url;
const via = (turn: number, person: Person) => apiAs(urlOf(turn), person.token);
const crowd = (size: number) =>
  Promise.all(Array.from({ length: size }, (_, index) => signIn(urlOf(index), sampleName(index))));

function outcomes(answers: Answer[]): Record<string, number> {
  const kinds = Map.groupBy(answers, ({ status, body }) => (status === 200 ? 'ok' : body.code));
  return Object.fromEntries([...kinds].map(([kind, { length }]) => [kind, length]));
}

describe('racing for a limit', () => {
  it('gives 49 seats to exactly 49 of 60 people, with accounts or as guests', async () => {
    const [owner, ...people] = await crowd(41);
    const group = await createTrip(owner);
    const answers = await Promise.all([
      ...people.map((person, turn) =>
        via(turn, person).call('POST', '/groups/join', { code: group.inviteCode }),
      ),
      ...Array.from({ length: 20 }, (_, turn) =>
        apiAs(urlOf(turn)).call('POST', '/auth/guest', {
          inviteLink: group.inviteLink,
          displayName: `Guest ${turn}`,
        }),
      ),
    ]);

    expect(outcomes(answers)).toEqual({ ok: 49, full: 11 });
    expect((await snapshotOf(owner, group)).members).toHaveLength(LIMITS.members);
  });

  it('gives the last seat to one of two', async () => {
    const { group } = await seedTrip(urlOf(0), { members: 49 });
    const late = await crowd(2);
    const answers = await Promise.all(
      late.map((person, turn) =>
        via(turn, person).call('POST', '/groups/join', { code: group.inviteCode }),
      ),
    );
    expect(outcomes(answers)).toEqual({ ok: 1, full: 1 });
  });

  it('makes one membership of a join that is sent ten times at once', async () => {
    const [owner, friend] = await crowd(2);
    const group = await createTrip(owner);
    const answers = await Promise.all(
      Array.from({ length: 10 }, (_, turn) =>
        via(turn, friend).call('POST', '/groups/join', { code: group.inviteCode }),
      ),
    );
    expect(outcomes(answers)).toEqual({ ok: 10 });
    expect((await snapshotOf(owner, group)).members).toHaveLength(2);
  });
});

describe('racing over one group', () => {
  it('refuses a confirm that lands after a mark that breaks the headcount', async () => {
    for (let round = 0; round < 10; round++) {
      const { group, owner, people, path } = await seedTrip(urlOf(0));
      const { version } = await snapshotOf(owner, group);
      const acts = [
        () =>
          via(0, owner).call(
            'POST',
            `${path}/confirm`,
            spanFrom(group.windowStart, group.tripLength),
          ),
        () =>
          via(1, people[1]).call('PUT', `${path}/marks/${group.windowStart}`, {
            status: 'unavailable',
          }),
      ];
      const [confirm, mark] =
        round % 2
          ? await Promise.all(acts.map((act) => act()))
          : (await Promise.all(acts.toReversed().map((act) => act()))).toReversed();

      const markCameFirst = mark.body.version === version + 1;
      expect(outcomes([confirm])).toEqual(markCameFirst ? { below_headcount: 1 } : { ok: 1 });
    }
  });

  it('confirms one of several spans', async () => {
    const { group, owner, path } = await seedTrip(urlOf(0));
    const span = spanFrom(group.windowStart, group.tripLength);
    const answers = await Promise.all(
      [0, 1, 2, 3].map((turn) =>
        via(turn, owner).call(
          'POST',
          `${path}/confirm`,
          turn % 2 ? span : spanFrom(span.end, group.tripLength),
        ),
      ),
    );

    expect(outcomes(answers)).toEqual({ ok: 1, conflict: 3 });
    const winner = answers.find(({ status }) => status === 200)!.body;
    expect((await snapshotOf(owner, group)).group.confirmedStart).toBe(winner.confirmedStart);
  });

  it("keeps one mark for a day that a person's four devices write at once: the last", async () => {
    const { group, owner, path } = await seedTrip(urlOf(0));
    const statuses = ['maybe', 'unavailable', 'maybe', 'unavailable'];
    const answers = await Promise.all(
      statuses.map((status, turn) =>
        via(turn, owner).must('PUT', `${path}/marks/${group.windowStart}`, { status }),
      ),
    );

    const versions = answers.map(({ version }) => version);
    expect(new Set(versions).size).toBe(4);
    const { marks } = await owner.must('GET', path);
    expect(marks).toMatchObject([{ status: statuses[versions.indexOf(Math.max(...versions))] }]);
  });
});

describe('confirming, leaving, handing over and deleting at once', () => {
  const PEOPLE = 4;
  const GROUPS = 3;
  const act = fc.record({
    kind: fc.constantFrom(
      'confirm',
      'reopen',
      'leave',
      'join',
      'transfer',
      'remove',
      'rename',
      'mark',
      'deleteGroup',
      'deleteAccount',
      'list',
    ),
    // The owner may do most, and so is asked most.
    byOwner: fc.boolean(),
    who: fc.nat(PEOPLE - 1),
    whom: fc.nat(PEOPLE - 1),
    where: fc.nat(GROUPS - 1),
  });

  it('never fails, deadlocks or leaves a group without an owner', async () => {
    for (const acts of await fc.sample(fc.array(act, { minLength: 24, maxLength: 24 }), {
      seed: 4280,
      numRuns: 40,
    })) {
      const people = await crowd(PEOPLE);
      const groups = await Promise.all(
        people.slice(0, GROUPS).map((owner) =>
          createTrip(
            owner,
            { minHeadcount: 1 },
            people.filter((person) => person !== owner),
          ),
        ),
      );

      const answers = await Promise.all(
        acts.map(({ kind, byOwner, who, whom, where }, turn) => {
          const { id, inviteCode, windowStart, tripLength } = groups[where];
          const { call } = via(turn, people[byOwner ? where : who]);
          const path = `/groups/${id}`;
          const userId = people[whom].id;
          return {
            confirm: () => call('POST', `${path}/confirm`, spanFrom(windowStart, tripLength)),
            reopen: () => call('POST', `${path}/reopen`),
            leave: () => call('POST', `${path}/leave`),
            join: () => call('POST', '/groups/join', { code: inviteCode }),
            transfer: () => call('POST', `${path}/transfer`, { userId }),
            remove: () => call('DELETE', `${path}/members/${userId}`),
            rename: () => call('PATCH', '/users/me', { displayName: `Name ${turn}` }),
            mark: () => call('PUT', `${path}/marks/${windowStart}`, { status: 'unavailable' }),
            deleteGroup: () => call('DELETE', path),
            deleteAccount: () => call('DELETE', '/users/me'),
            list: () => call('GET', '/groups'),
          }[kind]();
        }),
      );
      // PostgreSQL ends a deadlock by failing one side, which would show here.
      expect(
        answers.filter(({ status }) => status >= 500),
        JSON.stringify(acts),
      ).toEqual([]);

      const left = await nodes[0].context.db
        .selectFrom('groups')
        .select(['id', 'ownerId'])
        .where(
          'id',
          'in',
          groups.map(({ id }) => id),
        )
        .execute();
      for (const group of left) {
        const { members }: Snapshot = await snapshotOf(
          people.find(({ id }) => id === group.ownerId)!,
          group,
        );
        expect(members.filter(({ role }) => role === 'owner')).toMatchObject([
          { userId: group.ownerId },
        ]);
      }
    }
  });
});
