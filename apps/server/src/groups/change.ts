import { Refusal, type Group, type NoticeType, type Problem } from '@tripspan/core';
import { sql } from 'kysely';
import type { Caller } from '../auth/sign-ins.ts';
import type { Context } from '../context.ts';
import type { GroupRow, MembershipRow } from '../db/tables/groups.ts';
import { inTransaction, type Transaction } from '../db/transaction.ts';
import { findMembership, membershipsOf, notAMember, ownerOnly } from '../members/access.ts';
import { enqueueNotices } from '../notify/outbox.ts';
import { toGroup } from './views.ts';

/** A group under its lock. `group.version` is already the one that this change makes. */
export interface Change extends Transaction {
  group: GroupRow;
  /** The device that asked, which needs no notice of its own act. */
  signInId?: string;
}

export interface MemberChange extends Change {
  membership: Pick<MembershipRow, 'id' | 'groupId' | 'userId'>;
}

const NEXT_VERSION = sql<number>`version + 1`;

/** Every change to a group starts here. Raising the version is the lock that orders them. */
const raisingVersions = ({ db }: Transaction, groupIds: string[]) =>
  db
    .updateTable('groups')
    .set({ version: NEXT_VERSION })
    .where('id', 'in', groupIds)
    .returningAll();

function changeOf(tx: Transaction, group: GroupRow): Change {
  tx.afterCommit(() =>
    tx.context.bus.publish({ type: 'groupChanged', groupId: group.id, version: group.version }),
  );
  return { ...tx, group };
}

export async function lockGroup(tx: Transaction, groupId: string): Promise<Change | null> {
  const group = await raisingVersions(tx, [groupId]).executeTakeFirst();
  return group ? changeOf(tx, group) : null;
}

/**
 * Locks a locked user's groups in id order, which is what keeps two nodes from deadlock. The user
 * may have left one while this waited for it.
 */
export async function lockGroupsOf(tx: Transaction, userId: string): Promise<Change[]> {
  const rows = await tx.db
    .selectFrom('groups')
    .select('id')
    .where(
      'id',
      'in',
      tx.db.selectFrom('memberships').select('groupId').where('userId', '=', userId),
    )
    .orderBy('id')
    // SQLite has one writer, and so no row locks.
    .$if(Boolean(tx.context.config.databaseUrl), (query) => query.forNoKeyUpdate())
    .execute();
  const groupIds = rows.map(({ id }) => id);
  if (groupIds.length === 0) return [];
  return (await raisingVersions(tx, groupIds).execute()).map((group) => changeOf(tx, group));
}

/**
 * Lets the locking statement find the membership too, which saves a round trip. A statement that
 * waited for the lock still sees other tables as they were before, so this gives null unless what
 * it sees is the version that is being raised.
 */
const currentMembershipId = (userId: string) => sql<string | null>`(
  select member.id from memberships member join groups seen on seen.id = member."groupId"
  where member."groupId" = groups.id and member."userId" = ${userId} and seen.version >= groups.version - 1)`;

/** A change that a member asks for, with their right to it checked under the lock. */
export function changeGroup<Result>(
  context: Context,
  { userId, signInId }: Caller,
  groupId: string,
  role: 'member' | 'owner',
  work: (change: MemberChange) => Promise<Result>,
): Promise<Result> {
  return inTransaction(context, async (tx) => {
    const locked = await raisingVersions(tx, [groupId])
      .returning(currentMembershipId(userId).as('membershipId'))
      .executeTakeFirst();
    if (!locked) throw notAMember();
    const { membershipId, ...group } = locked;
    const id = membershipId ?? (await findMembership(tx.db, { groupId, userId }))?.id;
    if (!id) throw notAMember();
    if (role === 'owner' && group.ownerId !== userId) throw ownerOnly();
    return work({ ...changeOf(tx, group), signInId, membership: { id, groupId, userId } });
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

export async function deleteGroups(tx: Transaction, groupIds: string[]): Promise<void> {
  if (groupIds.length === 0) return;
  await tx.db.deleteFrom('groups').where('id', 'in', groupIds).execute();
  for (const groupId of groupIds)
    tx.afterCommit(() => tx.context.bus.publish({ type: 'groupDeleted', groupId }));
}

export function tell(
  change: Change,
  type: NoticeType,
  userIds: string[],
  aboutUserId?: string,
): Promise<void> {
  return enqueueNotices(change, [
    {
      type,
      groupId: change.group.id,
      userIds,
      aboutUserId,
      exceptSignInId: change.signInId,
    },
  ]);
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
