import { daysOf, windowOf } from '@tripspan/core';
import { DefaultQueryCompiler } from 'kysely';
import { afterAll, expect, test, vi } from 'vitest';
import { inTransaction } from '../../apps/server/src/db/transaction.ts';
import { endAllMemberships } from '../../apps/server/src/members/account.ts';
import { signIn } from '../harness/api.ts';
import { createTrip, seedTrip, snapshotOf } from '../harness/seed.ts';
import { startServer } from '../harness/server.ts';

const server = await startServer();
const small = await seedTrip(server.url, { members: 8, days: 30, marked: 0.3 });
const large = await seedTrip(server.url, { members: 50, days: 365, marked: 0.3, answered: 40 });
afterAll(() => server.stop());

/** How many statements the work takes, leaving out the outbox's own polling and delivery. */
async function queriesIn(work: () => Promise<unknown>): Promise<number> {
  await expect
    .poll(() => server.context.db.selectFrom('outbox').select('id').execute(), { timeout: 30_000 })
    .toEqual([]);
  using compile = vi.spyOn(DefaultQueryCompiler.prototype, 'compileQuery');
  await work();
  return compile.mock.results.filter(({ value }) => !value.sql.includes('from "outbox"')).length;
}

test('a large group is under 6 kB on the wire, even when its marks are pure noise', async () => {
  const headers = { authorization: `Bearer ${large.owner.token}`, 'accept-encoding': 'gzip, br' };
  const response = await fetch(`${server.url}${large.path}?view=compact`, { headers });
  expect((await response.json()).members).toHaveLength(50);
  expect(Number(response.headers.get('content-length'))).toSatisfy(
    (bytes) => bytes > 0 && bytes <= 6000,
  );
});

test.each([
  ['small', small],
  ['large', large],
])(
  'a %s group takes the same few statements to change and to read',
  async (_, { owner, people, group, path }) => {
    const mark = (status) => owner.must('PUT', `${path}/marks/${group.windowStart}`, { status });
    expect(await queriesIn(() => mark('maybe'))).toBe(3);
    expect(await queriesIn(() => snapshotOf(owner, group))).toBe(5);
    expect(await queriesIn(() => snapshotOf(people[1], group))).toBe(2);

    // Everyone asks at once after a change, and one load serves them all.
    await mark(null);
    expect(
      await queriesIn(() => Promise.all(people.map((person) => snapshotOf(person, group)))),
    ).toBe(2 * people.length + 3);

    const { membershipId } = (await snapshotOf(owner, group)).members[0];
    const sendWindow = (firstSeq: number) => () =>
      owner.must('POST', `${path}/marks`, {
        membershipId,
        clientId: 'phone',
        changes: daysOf(windowOf(group)).map((date, index) => ({
          seq: firstSeq + index,
          date,
          status: index % 2 ? 'maybe' : null,
        })),
      });
    // Only a device's first batch has to make its cursor.
    expect([await queriesIn(sendWindow(0)), await queriesIn(sendWindow(1000))]).toEqual([7, 5]);
  },
);

test('the list of forty trips takes five statements, and two once they are known', async () => {
  const sam = await signIn(server.url, 'Sam');
  for (let count = 0; count < 40; count++) await createTrip(sam);
  const list = () => sam.must('GET', '/groups');
  expect([await queriesIn(list), await queriesIn(list)]).toEqual([5, 2]);
});

test('leaving forty trips takes as few statements as leaving four, and each gets its own heir', async () => {
  const counts = [];
  for (const size of [4, 40]) {
    const [sam, ana, ben] = await Promise.all(
      ['Sam', 'Ana', 'Ben'].map((name) => signIn(server.url, name)),
    );
    const rosters = [[sam], [sam, ana, ben], [sam, ben, ana], [ben, ana, sam]];
    const owners = {};
    for (let index = 0; index < size; index++) {
      const [owner, ...joiners] = rosters[index % rosters.length];
      const { id } = await createTrip(owner, {}, joiners);
      if (joiners.length > 0) owners[id] = (owner === sam ? joiners[0] : owner).id;
    }

    // Counted inside the transaction, before the notices that it leaves are delivered.
    await inTransaction(server.context, async (tx) => {
      const transformResult = vi.fn(({ result }) => result);
      const db = tx.db.withPlugin({ transformQuery: ({ node }) => node, transformResult });
      await endAllMemberships({ ...tx, db }, sam.id);
      counts.push(transformResult.mock.calls.length);
    });
    const { groups } = await ana.must('GET', '/groups');
    expect(Object.fromEntries(groups.map(({ id, ownerId }) => [id, ownerId]))).toEqual(owners);
  }
  expect(counts).toEqual([8, 8]);
});
