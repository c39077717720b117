import { Refusal } from '@tripspan/core';
import type { Context } from '../context.ts';
import type { MemberKey, MembershipRow } from '../db/tables/groups.ts';
import type { Database } from '../db/tables/index.ts';

/** A group that does not exist answers like one that is not yours. */
export function notAMember(): Refusal {
  return new Refusal('forbidden', 'You are not a member of this group', { reason: 'not_a_member' });
}

export function ownerOnly(): Refusal {
  return new Refusal('forbidden', "Only the group's owner can do this", { reason: 'owner_only' });
}

export function findMembership(
  db: Database,
  { groupId, userId }: MemberKey,
): Promise<MembershipRow | undefined> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** The member whom a request names. */
export async function namedMember(db: Database, key: MemberKey): Promise<MembershipRow> {
  const membership = await findMembership(db, key);
  if (!membership)
    throw new Refusal('not_found', 'userId is not a member of this group', { field: 'userId' });
  return membership;
}

/** Earliest-joined first. */
export function membershipsOf(db: Database, ...groupIds: string[]): Promise<MembershipRow[]> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('groupId', 'in', groupIds)
    .orderBy('joinedAt')
    .execute();
}

export async function saveMembership(
  db: Database,
  { groupId, userId }: MemberKey,
  fields: Partial<MembershipRow>,
): Promise<void> {
  await db
    .updateTable('memberships')
    .set(fields)
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .execute();
}

/** The check before every read. Gives the group's current version. */
export async function requireMember(
  { db }: Context,
  groupId: string,
  userId: string,
): Promise<{ version: number }> {
  const group = await db
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .select('version')
    .where('groupId', '=', groupId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (!group) throw notAMember();
  return group;
}
