import { confirmedSpanOf, earliestToday, spanHas, type MarkChange } from '@tripspan/core';
import type { MemberKey } from '../db/tables/groups.ts';
import { tell, type Change, type MemberChange } from '../groups/change.ts';
import { saveMembership } from './access.ts';

/** Every third tap on a day passes through Unavailable, and the owner should not hear of each. */
const QUIET_MS = 60 * 60_000;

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

/** Call it before the marks are written. */
export async function tellIfDroppingOut(
  change: MemberChange,
  marks: readonly MarkChange[],
): Promise<void> {
  const { db, context, group, membership } = change;
  const span = confirmedSpanOf(group);
  const objects =
    span && marks.some(({ date, status }) => status === 'unavailable' && spanHas(span, date));
  const toldLately = context.now() - (membership.toldDroppedOutAt ?? 0) < QUIET_MS;
  if (
    !objects ||
    toldLately ||
    membership.userId === group.ownerId ||
    !(await isGoing(change, membership))
  )
    return;
  await saveMembership(db, membership, { toldDroppedOutAt: context.now() });
  await tell(change, 'dropped_out', [group.ownerId], membership.userId);
}
