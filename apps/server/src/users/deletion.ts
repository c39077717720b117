import { forgetCodes } from '../auth/email-codes.ts';
import { CODES_SENT, WRONG_CODES } from '../auth/limits.ts';
import type { Context } from '../context.ts';
import { inTransaction, type Transaction } from '../db/transaction.ts';
import { forgetRequests } from '../limits/requests.ts';
import { endAllMemberships } from '../members/account.ts';
import { GUESSES_BY_USER, JOINS } from '../members/joining.ts';
import { enqueueRevocation } from '../notify/outbox.ts';
import { CONFIRMATIONS, EXPORTS, REPORTS } from './limits.ts';
import { lockUser } from './lock.ts';

/** Removes a locked user who is in no group, with their identities, sign-ins and waiting notices. */
export async function removeUser(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
  tx.afterCommit(() => tx.context.bus.publish({ type: 'signInsEnded', userId }));
}

function forgetCounts({ limits }: Context, userId: string, emails: string[]): Promise<unknown> {
  return Promise.all([
    forgetRequests(limits, userId),
    ...[CONFIRMATIONS, EXPORTS, REPORTS, GUESSES_BY_USER, JOINS].map((limit) =>
      limits.forget(limit, userId),
    ),
    ...emails.flatMap((email) =>
      [CODES_SENT, WRONG_CODES].map(({ byEmail }) => limits.forget(byEmail, email)),
    ),
  ]);
}

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const emails = await inTransaction(context, async (tx) => {
    await lockUser(tx, userId);
    await endAllMemberships(tx, userId);

    const identities = await tx.db
      .selectFrom('identities')
      .selectAll()
      .where('userId', '=', userId)
      .execute();
    const emails = identities
      .filter(({ provider }) => provider === 'email')
      .map(({ subject }) => subject);
    for (const email of emails) await forgetCodes(tx, email);
    for (const { appleGrant } of identities)
      if (appleGrant) await enqueueRevocation(tx, appleGrant);
    await removeUser(tx, userId);
    return emails;
  });
  // The account is gone whatever happens here, and the counters expire by themselves.
  await forgetCounts(context, userId, emails).catch((err: unknown) =>
    context.log.warn({ err }, "A deleted account's counters were left to expire"),
  );
}
