import { Refusal, type Group, type NoticeType, type Problem } from '@tripspan/core';
import type { Caller } from '../auth/sign-ins.ts';
import type { Context } from '../context.ts';
import type { GroupRow, MembershipRow } from '../db/tables/groups.ts';
import { inTransaction, type Transaction } from '../db/transaction.ts';
import { findMembership, membershipsOf, notAMember, ownerOnly } from '../members/access.ts';
import { enqueueNotice } from '../notify/outbox.ts';
import { toGroup } from './views.ts';

/** A group under its lock. `group.version` is already the one that this change makes. */
export interface Change extends Transaction {
  group: GroupRow;
  /** The device that asked, which needs no notice of its own act. */
  signInId?: string;
}

export interface MemberChange extends Change {
  membership: MembershipRow;
}

/** Every change to a group starts here. Raising the version is the lock that orders them. */
export async function lockGroup(tx: Transaction, groupId: string): Promise<Change | null> {
  const group = await tx.db
    .updateTable('groups')
    .set((row) => ({ version: row('version', '+', 1) }))
    .where('id', '=', groupId)
    .returningAll()
    .executeTakeFirst();
  if (!group) return null;
  tx.afterCommit(() =>
    tx.context.bus.publish({ type: 'groupChanged', groupId, version: group.version }),
  );
  return { ...tx, group };
}

/** A change that a member asks for, with their right to it checked under the lock. */
export function changeGroup<Result>(
  context: Context,
  { userId, signInId }: Caller,
  groupId: string,
  role: 'member' | 'owner',
  work: (change: MemberChange) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, async (tx) => {
    const change = await lockGroup(tx, groupId);
    const membership = await findMembership(tx.db, { groupId, userId });
    if (!change || !membership) throw notAMember();
    if (role === 'owner' && change.group.ownerId !== userId) throw ownerOnly();
    return work({ ...change, signInId, membership });
  });
}

export async function saveGroup(
  { db, group, context }: Change,
  fields: Partial<GroupRow>,
): Promise<Group> {
  const changed = { ...fields, updatedAt: context.now() };
  await db.updateTable('groups').set(changed).where('id', '=', group.id).execute();
  return toGroup(Object.assign(group, changed), context.origin());
}

export async function deleteGroup(change: Change): Promise<void> {
  const { db, context, group } = change;
  await db.deleteFrom('groups').where('id', '=', group.id).execute();
  change.afterCommit(() => context.bus.publish({ type: 'groupDeleted', groupId: group.id }));
}

export function tell(
  change: Change,
  type: NoticeType,
  userIds: string[],
  aboutUserId?: string,
): Promise<void> {
  return enqueueNotice(change, {
    type,
    groupId: change.group.id,
    userIds,
    aboutUserId,
    exceptSignInId: change.signInId,
  });
}

export async function tellEveryone(change: Change, type: NoticeType): Promise<void> {
  const members = await membershipsOf(change.db, change.group.id);
  await tell(
    change,
    type,
    members.map(({ userId }) => userId),
  );
}

export function refuseIf(problem: Problem | null | undefined): void {
  if (problem) throw new Refusal(problem.code, problem.message, problem);
}
