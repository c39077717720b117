import { addDays, LIMITS, Refusal, spanHas, type MarkChange } from '@tripspan/core';
import type { MemberKey } from '../db/tables/groups.ts';
import type { Database } from '../db/tables/index.ts';
import type { MemberChange } from '../groups/change.ts';
import { watchingForDropOut } from '../members/drop-outs.ts';

/** At most two statements, however many days change. Each date may come once. */
export async function writeMarks(
  db: Database,
  { groupId, userId }: MemberKey,
  changes: readonly MarkChange[],
): Promise<void> {
  const freed = changes.filter(({ status }) => !status).map(({ date }) => date);
  const marked = changes.flatMap(({ date, status }) =>
    status ? { groupId, userId, date, status } : [],
  );
  if (freed.length > 0) {
    await db
      .deleteFrom('dayMarks')
      .where('groupId', '=', groupId)
      .where('userId', '=', userId)
      .where('date', 'in', freed)
      .execute();
  }
  if (marked.length > 0) {
    await db
      .insertInto('dayMarks')
      .values(marked)
      .onConflict((key) =>
        key
          .columns(['groupId', 'userId', 'date'])
          .doUpdateSet((row) => ({ status: row.ref('excluded.status') })),
      )
      .execute();
  }
}

/** Days that became past, or left the window, while they were queued are stored like any other. */
export async function setMarks(
  change: MemberChange,
  inOrder: readonly (MarkChange & { seq?: number })[],
): Promise<void> {
  const { db, group, membership } = change;
  const near = {
    start: addDays(group.windowStart, -LIMITS.markDaysFromWindow),
    end: addDays(group.windowEnd, LIMITS.markDaysFromWindow),
  };
  const far = inOrder.find(({ date }) => !spanHas(near, date));
  if (far) {
    throw new Refusal('invalid', `date ${far.date} is over a year from the group's window`, {
      reason: 'far_from_window',
      field: 'date',
      seq: far.seq,
    });
  }

  const lastPerDay = [...new Map(inOrder.map((mark) => [mark.date, mark])).values()];
  await watchingForDropOut(change, lastPerDay, () => writeMarks(db, membership, lastPerDay));
}
