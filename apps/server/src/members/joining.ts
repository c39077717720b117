import { parseInviteLink, Refusal, type BodyOf, type InvitePreview } from '@tripspan/core';
import type { Context } from '../context.ts';
import { inTransaction } from '../db/transaction.ts';
import type { Limit } from '../limits/rate-limits.ts';
import { membershipsOf } from './access.ts';
import { admit, findByLink, lockJoiner, refuseGuest } from './admission.ts';

const what = 'wrong invite codes';
export const GUESSES_BY_USER: Limit = { name: 'inviteUser', what, points: 20, seconds: 600 };
/** Each join is a notice to an owner, so right codes have a limit too. */
export const JOINS: Limit = { name: 'joins', what: 'tries to join', points: 100, seconds: 3600 };
const GUESSES_BY_ADDRESS: Limit = { name: 'inviteAddress', what, points: 300, seconds: 600 };

/** Counts first, so that guesses sent together cannot slip through, and gives back all but wrong ones. */
async function countingWrongGuesses<Result>(
  { limits }: Context,
  counters: [Limit, string][],
  attempt: () => Promise<Result>,
): Promise<Result> {
  for (const [limit, key] of counters) await limits.consume(limit, key);
  const refund = () => Promise.all(counters.map(([limit, key]) => limits.refund(limit, key)));
  const result = await attempt().catch(async (error: unknown) => {
    if (!(error instanceof Refusal && error.problem.code === 'not_found')) await refund();
    throw error;
  });
  await refund();
  return result;
}

export async function join(
  context: Context,
  userId: string,
  ip: string,
  { code, secret }: BodyOf<'joinGroup'>,
): Promise<string> {
  await context.limits.consume(JOINS, userId);
  return countingWrongGuesses(
    context,
    [
      [GUESSES_BY_USER, userId],
      [GUESSES_BY_ADDRESS, ip],
    ],
    () =>
      inTransaction(context, async (tx) => {
        const user = await lockJoiner(tx, userId);
        if (!secret) refuseGuest(user, 'join by code');
        return admit(tx, user, { code, secret: secret ?? null });
      }),
  );
}

/** A link's secret is too long to guess, so the limit on requests is guard enough. */
export async function previewInvite(context: Context, inviteLink: string): Promise<InvitePreview> {
  const group = await findByLink(context, context.db, parseInviteLink(inviteLink)!);
  const { name, windowStart, windowEnd, tripLength } = group;
  const memberCount = (await membershipsOf(context.db, group.id)).length;
  return {
    name,
    windowStart,
    windowEnd,
    tripLength,
    memberCount,
    guestsAllowed: group.guestsAllowed === 1,
  };
}
