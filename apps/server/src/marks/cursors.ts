import type { MemberChange } from '../groups/change.ts';

const DEVICES_PER_MEMBER = 100;
const NOTHING = -1;

/** Moves a device's cursor past these seqs. Those up to the number returned have been applied before. */
export async function moveCursor(
  { db, group, membership }: MemberChange,
  clientId: string,
  seqs: number[],
): Promise<number> {
  if (seqs.length === 0) return NOTHING;
  const member = { groupId: membership.groupId, userId: membership.userId };
  const { version } = group;

  // Nearly every batch is wholly new and from a known device, which one statement settles.
  const { numUpdatedRows } = await db
    .updateTable('syncCursors')
    .set({ seq: Math.max(...seqs), version })
    .where((row) => row.and({ ...member, clientId }))
    .where('seq', '<', Math.min(...seqs))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return NOTHING;

  const cursors = await db
    .selectFrom('syncCursors')
    .select(['clientId', 'seq'])
    .where((row) => row.and(member))
    .orderBy('version')
    .execute();
  const applied = cursors.find((cursor) => cursor.clientId === clientId)?.seq ?? NOTHING;
  const cursor = { seq: Math.max(applied, ...seqs), version };
  await db
    .insertInto('syncCursors')
    .values({ ...member, clientId, ...cursor })
    .onConflict((key) => key.columns(['groupId', 'userId', 'clientId']).doUpdateSet(cursor))
    .execute();

  const others = cursors.filter((other) => other.clientId !== clientId);
  if (others.length >= DEVICES_PER_MEMBER) {
    await db
      .deleteFrom('syncCursors')
      .where((row) => row.and({ ...member, clientId: others[0]!.clientId }))
      .execute();
  }
  return applied;
}
