import { Refusal, type Group } from '@tripspan/core';
import type { GroupRow, MembershipRow } from '../db/tables/groups.ts';
import type { Transaction } from '../db/transaction.ts';
import { deleteGroups, saveGroup, tell, type Change, type MemberChange } from '../groups/change.ts';
import { replaceInvite } from '../groups/invites.ts';
import { enqueueNotices } from '../notify/outbox.ts';
import { membershipsOf, namedMember } from './access.ts';
import { tellIfAllAnswered } from './answers.ts';
import { isGoing } from './drop-outs.ts';

export async function handOver(change: Change, userId: string): Promise<Group> {
  await namedMember(change.db, { groupId: change.group.id, userId });
  if (userId !== change.group.ownerId)
    await tell(change, 'ownership', [userId], change.group.ownerId);
  return saveGroup(change, { ownerId: userId });
}

/** Passes each of these groups to its earliest-joined member, who is told. */
async function bequeath(tx: Transaction, groups: GroupRow[]): Promise<void> {
  if (groups.length === 0) return;
  const byId = new Map(groups.map((group) => [group.id, group]));
  const inherited = await tx.db
    .updateTable('groups')
    .set((group) => ({
      ownerId: group
        .selectFrom('memberships')
        .select('userId')
        .whereRef('groupId', '=', 'groups.id')
        .orderBy('joinedAt')
        .limit(1),
      updatedAt: tx.context.now(),
    }))
    .where('id', 'in', [...byId.keys()])
    .returning(['id', 'ownerId', 'updatedAt'])
    .execute();
  for (const row of inherited) Object.assign(byId.get(row.id)!, row);
  await enqueueNotices(
    tx,
    inherited.map(({ id, ownerId }) => ({ type: 'ownership', groupId: id, userIds: [ownerId] })),
  );
}

/**
 * The one way out of groups, whether by leaving, removal or account deletion. An owner's group
 * passes on, or goes if nobody is left. The groups share their statements, since there may be hundreds.
 */
export async function endMemberships(
  tx: Transaction,
  changes: Change[],
  userId: string,
  { byOwner = false } = {},
): Promise<void> {
  if (changes.length === 0) return;
  const groupIds = changes.map(({ group }) => group.id);
  const membersByGroup = Map.groupBy(
    await membershipsOf(tx.db, ...groupIds),
    ({ groupId }) => groupId,
  );

  const emptied: string[] = [];
  const remaining: { change: Change; others: MembershipRow[]; dropsOut: boolean }[] = [];
  for (const change of changes) {
    const groupId = change.group.id;
    const members = membersByGroup.get(groupId) ?? [];
    const others = members.filter((member) => member.userId !== userId);
    if (others.length === 0) emptied.push(groupId);
    else if (others.length < members.length)
      remaining.push({
        change,
        others,
        dropsOut: !byOwner && (await isGoing(change, { groupId, userId })),
      });
  }

  await deleteGroups(tx, emptied);
  await tx.db
    .deleteFrom('memberships')
    .where('groupId', 'in', groupIds)
    .where('userId', '=', userId)
    .execute();
  await bequeath(
    tx,
    remaining.map(({ change }) => change.group).filter(({ ownerId }) => ownerId === userId),
  );

  for (const { change, others, dropsOut } of remaining) {
    const { id: groupId, ownerId } = change.group;
    if (dropsOut) await tell(change, 'dropped_out', [ownerId], userId);
    await tellIfAllAnswered(change, others);
    tx.afterCommit(() => tx.context.bus.publish({ type: 'membershipEnded', groupId, userId }));
  }
}

function refuseOwner({ group }: Change, userId: string): void {
  if (group.ownerId !== userId) return;
  throw new Refusal('conflict', 'The owner must hand the group over first, or delete it', {
    reason: 'owner_must_hand_over',
  });
}

export async function leave(change: MemberChange): Promise<void> {
  refuseOwner(change, change.membership.userId);
  await endMemberships(change, [change], change.membership.userId);
}

/** The invite is replaced too, or the member could come straight back. */
export async function removeMember(change: Change, userId: string): Promise<void> {
  refuseOwner(change, userId);
  await namedMember(change.db, { groupId: change.group.id, userId });
  await endMemberships(change, [change], userId, { byOwner: true });
  await replaceInvite(change);
}
