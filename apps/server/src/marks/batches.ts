import { Refusal, type MarkBatch } from '@tripspan/core';
import type { MemberChange } from '../groups/change.ts';
import { notAMember } from '../members/access.ts';
import { recordAnswer } from '../members/answers.ts';
import { setMarks } from './marks.ts';

const DEVICES_PER_MEMBER = 100;

/** Applies each of a device's entries at most once, so that a retry cannot erase another device's newer mark. */
export async function applyBatch(
  change: MemberChange,
  { membershipId, clientId, changes, answer }: MarkBatch,
): Promise<void> {
  const { db, group, membership } = change;
  if (membershipId !== membership.id) throw notAMember();
  const { groupId, userId } = membership;

  const cursors = await db
    .selectFrom('syncCursors')
    .select(['clientId', 'seq'])
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .orderBy('version')
    .execute();
  const applied = cursors.find((cursor) => cursor.clientId === clientId)?.seq ?? -1;
  const isNew = ({ seq }: { seq: number }) => seq > applied;

  await setMarks(
    change,
    changes.filter(isNew).sort((a, b) => a.seq - b.seq),
  );
  if (answer && isNew(answer)) {
    if (answer.window && answer.window.end < answer.window.start) {
      throw new Refusal('invalid', 'answer.window must end on or after its start', {
        reason: 'window_reversed',
        field: 'answer',
        seq: answer.seq,
      });
    }
    await recordAnswer(change, answer.window);
  }

  const cursor = {
    seq: Math.max(applied, answer?.seq ?? -1, ...changes.map(({ seq }) => seq)),
    version: group.version,
  };
  await db
    .insertInto('syncCursors')
    .values({ groupId, userId, clientId, ...cursor })
    .onConflict((key) => key.columns(['groupId', 'userId', 'clientId']).doUpdateSet(cursor))
    .execute();

  const others = cursors.filter((other) => other.clientId !== clientId);
  if (others.length >= DEVICES_PER_MEMBER) {
    await db
      .deleteFrom('syncCursors')
      .where('groupId', '=', groupId)
      .where('userId', '=', userId)
      .where('clientId', '=', others[0]!.clientId)
      .execute();
  }
}
