import {
  candidateProblem,
  earliestToday,
  LIMITS,
  Refusal,
  spanFrom,
  windowOf,
  type BodyOf,
  type Day,
  type Member,
  type Versioned,
} from '@tripspan/core';
import { refuseIf, type MemberChange } from '../groups/change.ts';
import { loadSnapshots } from '../groups/snapshots.ts';
import { toGroup } from '../groups/views.ts';
import { namedMember, ownerOnly, saveMembership } from './access.ts';
import { recordAnswer } from './answers.ts';

/** `required` is the owner's to set, and the rest that member's own. */
export async function updateMember(
  change: MemberChange,
  userId: string,
  { required, ...own }: BodyOf<'updateMember'>,
): Promise<Member & Versioned> {
  const { db, context, group, membership } = change;
  if (required !== undefined && membership.userId !== group.ownerId) throw ownerOnly();
  const [field] = Object.keys(own);
  if (field && membership.userId !== userId)
    throw new Refusal('forbidden', `${field} can be set only by that member`, { field });

  const before = await namedMember(db, { groupId: group.id, userId });
  const { answered, partySize = before.partySize, note = before.note } = own;
  await saveMembership(db, before, {
    required: Number(required ?? before.required),
    partySize,
    note,
  });
  if (answered !== undefined) await recordAnswer(change, answered ? windowOf(group) : null);

  const [snapshot] = await loadSnapshots(db, [group.id], context.origin());
  const { days, ...member } = snapshot!.members.find((one) => one.userId === userId)!;
  return { ...member, version: group.version };
}

export async function removeHeart(
  { db, group, membership }: MemberChange,
  firstDay: Day,
): Promise<void> {
  await db
    .deleteFrom('hearts')
    .where('groupId', '=', group.id)
    .where('userId', '=', membership.userId)
    .where('firstDay', '=', firstDay)
    .execute();
}

export async function addHeart(change: MemberChange, firstDay: Day): Promise<void> {
  const { db, context, group } = change;
  const { groupId, userId } = change.membership;
  const settings = toGroup(group, context.origin());
  const today = earliestToday(context.now());
  const span = spanFrom(firstDay, group.tripLength);
  refuseIf(candidateProblem(settings, span, today));

  await removeHeart(change, firstDay);
  const hearts = await db
    .selectFrom('hearts')
    .select(['firstDay as start', 'lastDay as end'])
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .execute();
  if (hearts.length >= LIMITS.heartsPerMember) {
    // One that an edit or the passing of time has hidden makes room first.
    const hidden = hearts.find((heart) => candidateProblem(settings, heart, today));
    if (!hidden)
      throw new Refusal('conflict', `A member can heart ${LIMITS.heartsPerMember} spans`, {
        reason: 'too_many_hearts',
      });
    await removeHeart(change, hidden.start);
  }
  await db.insertInto('hearts').values({ groupId, userId, firstDay, lastDay: span.end }).execute();
}
