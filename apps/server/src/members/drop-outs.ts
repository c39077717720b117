import { confirmedSpanOf, earliestToday, spanHas, type MarkChange } from '@tripspan/core';
import type { MemberKey } from '../db/tables/groups.ts';
import type { Change, MemberChange } from '../groups/change.ts';
import { enqueueNotices, withdrawNotices } from '../notify/outbox.ts';

/** A day passes through Unavailable on its way to Maybe, and that is no news. */
const SECOND_THOUGHTS_MS = 4000;

/** Whether the trip is confirmed, not yet over, and this member is counted on for it. */
export async function isGoing(
  { db, context, group }: Change,
  { groupId, userId }: MemberKey,
): Promise<boolean> {
  const span = confirmedSpanOf(group);
  if (!span || span.end < earliestToday(context.now())) return false;
  const objection = await db
    .selectFrom('dayMarks')
    .select('date')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .where('date', '>=', span.start)
    .where('date', '<=', span.end)
    .where('status', '=', 'unavailable')
    .executeTakeFirst();
  return !objection;
}

/** Runs `write`, and tells the owner if its marks take this member out of the confirmed span. */
export async function watchingForDropOut(
  change: MemberChange,
  marks: readonly MarkChange[],
  write: () => Promise<void>,
): Promise<void> {
  const { context, group, membership } = change;
  const { groupId, userId } = membership;
  const span = confirmedSpanOf(group);
  if (!span || userId === group.ownerId || !marks.some(({ date }) => spanHas(span, date)))
    return write();

  const wasGoing = await isGoing(change, membership);
  await write();
  if (wasGoing === (await isGoing(change, membership))) return;
  if (!wasGoing) return withdrawNotices(change, 'dropped_out', groupId, userId);
  const dueAt = context.now() + SECOND_THOUGHTS_MS;
  await enqueueNotices(change, [
    { type: 'dropped_out', groupId, userIds: [group.ownerId], aboutUserId: userId, dueAt },
  ]);
}
