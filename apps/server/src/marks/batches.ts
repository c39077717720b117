import { Refusal, type MarkBatch } from '@tripspan/core';
import type { MemberChange } from '../groups/change.ts';
import { notAMember } from '../members/access.ts';
import { recordAnswer } from '../members/answers.ts';
import { moveCursor } from './cursors.ts';
import { setMarks } from './marks.ts';

/** Applies each of a device's entries at most once, so that a retry cannot erase another device's newer mark. */
export async function applyBatch(
  change: MemberChange,
  { membershipId, clientId, changes, answer }: MarkBatch,
): Promise<void> {
  const { membership } = change;
  if (membershipId !== membership.id) throw notAMember();

  const seqs = [...changes, ...(answer ? [answer] : [])].map(({ seq }) => seq);
  const applied = await moveCursor(change, clientId, seqs);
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
}
