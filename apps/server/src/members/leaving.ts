import { Refusal, type Group } from '@tripspan/core';
import { deleteGroup, saveGroup, tell, type Change, type MemberChange } from '../groups/change.ts';
import { replaceInvite } from '../groups/invites.ts';
import { membershipsOf, namedMember } from './access.ts';
import { tellIfAllAnswered } from './answers.ts';
import { isGoing } from './drop-outs.ts';

export async function handOver(change: Change, userId: string): Promise<Group> {
  await namedMember(change.db, { groupId: change.group.id, userId });
  if (userId !== change.group.ownerId)
    await tell(change, 'ownership', [userId], change.group.ownerId);
  return saveGroup(change, { ownerId: userId });
}

/**
 * The one way out of a group, whether by leaving, removal or account deletion. An owner's group
 * passes to the earliest-joined member, or goes if there is none.
 */
export async function endMembership(
  change: Change,
  userId: string,
  { byOwner = false } = {},
): Promise<void> {
  const { db, context, group } = change;
  const groupId = group.id;
  if (group.ownerId === userId) {
    const heir = (await membershipsOf(db, groupId)).find((member) => member.userId !== userId);
    if (!heir) return deleteGroup(change);
    await handOver(change, heir.userId);
  }
  if (!byOwner && (await isGoing(change, { groupId, userId })))
    await tell(change, 'dropped_out', [group.ownerId], userId);

  await db
    .deleteFrom('memberships')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .execute();
  await tellIfAllAnswered(change);
  change.afterCommit(() => context.bus.publish({ type: 'membershipEnded', groupId, userId }));
}

function refuseOwner({ group }: Change, userId: string): void {
  if (group.ownerId !== userId) return;
  throw new Refusal('conflict', 'The owner must hand the group over first, or delete it', {
    reason: 'owner_must_hand_over',
  });
}

export async function leave(change: MemberChange): Promise<void> {
  refuseOwner(change, change.membership.userId);
  await endMembership(change, change.membership.userId);
}

/** The invite is replaced too, or the member could come straight back. */
export async function removeMember(change: Change, userId: string): Promise<void> {
  refuseOwner(change, userId);
  await namedMember(change.db, { groupId: change.group.id, userId });
  await endMembership(change, userId, { byOwner: true });
  await replaceInvite(change);
}
