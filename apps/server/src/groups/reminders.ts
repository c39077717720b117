import { earliestToday, MS_PER_DAY, Refusal } from '@tripspan/core';
import type { Context } from '../context.ts';
import { inTransaction } from '../db/transaction.ts';
import { membershipsOf } from '../members/access.ts';
import { silentUserIds } from '../members/answers.ts';
import { lockGroup, saveGroup, tell, type Change } from './change.ts';

export async function nudge(change: Change): Promise<number> {
  const { context, group } = change;
  if (group.status === 'confirmed') {
    throw new Refusal('conflict', 'The trip is confirmed, so nobody needs to answer', {
      reason: 'already_confirmed',
    });
  }
  const waitMs = (group.nudgedAt ?? 0) + MS_PER_DAY - context.now();
  if (waitMs > 0) {
    throw new Refusal('rate_limited', 'A group can be nudged once a day', {
      reason: 'nudged_today',
      retryAfterSeconds: Math.ceil(waitMs / 1000),
    });
  }

  const silent = (await silentUserIds(change)).filter((userId) => userId !== group.ownerId);
  if (silent.length > 0) {
    await saveGroup(change, { nudgedAt: context.now() });
    await tell(change, 'nudge', silent, group.ownerId);
  }
  return silent.length;
}

/** Reminds the silent once, from noon UTC on the day before the answer-by date. */
export async function sendDueReminders(context: Context): Promise<void> {
  const today = earliestToday(context.now());
  const due = await context.db
    .selectFrom('groups')
    .select('id')
    .where('remindOn', '<=', today)
    .execute();
  for (const { id } of due) {
    await inTransaction(context, async (tx) => {
      const change = await lockGroup(tx, id);
      // Another node may have been here first.
      if (!change?.group.remindOn || change.group.remindOn > today) return;
      const { status, answerBy } = change.group;
      const isWanted = status === 'planning' && answerBy !== null && answerBy >= today;
      // Kept for the friends who are about to join.
      if (isWanted && (await membershipsOf(tx.db, id)).length === 1) return;
      await saveGroup(change, { remindOn: null });
      if (isWanted) await tell(change, 'reminder', await silentUserIds(change));
    });
  }
}
