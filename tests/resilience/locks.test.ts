import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { inTransaction } from '../../apps/server/src/db/transaction.ts';
import { endAllMemberships } from '../../apps/server/src/members/account.ts';
import { removeUser } from '../../apps/server/src/users/deletion.ts';
import { lockUser } from '../../apps/server/src/users/lock.ts';
import { eventually } from '../harness/accounts.ts';
import { startMailbox } from '../harness/mailbox.ts';
import { seedTrip } from '../harness/seed.ts';
import { onPostgres } from '../harness/server.ts';
import { started } from './operator.ts';

/** Sends a request while a transaction is open, which commits only once the request waits for it. */
async function overtaken({ context }, { before, request }) {
  const waiters = sql`select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  const { answer } = await inTransaction(context, async (tx) => {
    await before(tx);
    const answer = request();
    // On SQLite it waits for the one connection.
    if (onPostgres)
      await eventually(async () => (await waiters.execute(context.db)).rows).not.toEqual([]);
    return { answer };
  });
  return answer;
}

async function quietTrip(env = {}) {
  const server = await started({ env });
  const trip = await seedTrip(server.url);
  await eventually(() => server.context.db.selectFrom('outbox').selectAll().execute()).toEqual([]);
  return { ...trip, server, ana: trip.people[1] };
}

test('a change that waited while its sender was removed is refused', async () => {
  const { server, ana, group, path } = await quietTrip();
  const answer = await overtaken(server, {
    before: (tx) => endAllMemberships(tx, ana.id),
    request: () => ana.call('PUT', `${path}/marks/${group.windowStart}`, { status: 'maybe' }),
  });
  expect(answer).toMatchObject({ status: 403, body: { reason: 'not_a_member' } });
});

test('a report about someone whose account is being deleted finds them gone', async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.stop);
  const { server, owner, ana, path } = await quietTrip({
    SMTP_URL: mailbox.url,
    CONTACT_EMAIL: 'operator@example.com',
  });
  const answer = await overtaken(server, {
    async before(tx) {
      await endAllMemberships(tx, ana.id);
      await removeUser(tx, ana.id);
    },
    request: () => owner.call('POST', `${path}/report`, { message: 'Rude', userId: ana.id }),
  });
  expect(answer).toMatchObject({ status: 404, body: { field: 'userId' } });
});

test('of two transactions in deadlock, the one that is ended runs again and takes effect once', async () => {
  const { server, owner, ana } = await quietTrip();
  const [holding, committed] = [new Set(), []];
  const lockBoth = (first, second) =>
    inTransaction(server.context, async (tx) => {
      tx.afterCommit(() => committed.push(first.id));
      holding.add((await lockUser(tx, first.id)).id);
      if (onPostgres) await eventually(() => holding.size).toBe(2);
      await lockUser(tx, second.id);
    });

  await Promise.all([lockBoth(owner, ana), lockBoth(ana, owner)]);
  expect(committed.sort()).toEqual([owner.id, ana.id].sort());
});
