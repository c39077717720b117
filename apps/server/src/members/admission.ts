import { LIMITS, Refusal, sameName, type Invite } from '@tripspan/core';
import type { Context } from '../context.ts';
import type { UserRow } from '../db/tables/accounts.ts';
import type { GroupRow } from '../db/tables/groups.ts';
import type { Database } from '../db/tables/index.ts';
import type { Transaction } from '../db/transaction.ts';
import { lockGroup, saveGroup, tell, type Change } from '../groups/change.ts';
import { findByCode } from '../groups/invites.ts';
import { lockUser } from '../users/lock.ts';
import { findMembership } from './access.ts';
import { strikeOffMembers } from './expected.ts';

type Joiner = Pick<UserRow, 'id' | 'authProvider'> & { displayName: string };

const codeNotFound = () => new Refusal('not_found', 'Code not found');

export async function lockJoiner(tx: Transaction, userId: string): Promise<Joiner> {
  const { id, authProvider, displayName } = await lockUser(tx, userId);
  if (!displayName) {
    throw new Refusal('invalid', 'displayName must be set first, with PATCH /users/me', {
      reason: 'name_needed',
      field: 'displayName',
    });
  }
  return { id, authProvider, displayName };
}

export function refuseGuest({ authProvider }: Joiner, act: string): void {
  if (authProvider !== 'guest') return;
  throw new Refusal('forbidden', `A guest must add a sign-in to ${act}`, {
    reason: 'guest_not_allowed',
  });
}

export async function refuseTooManyGroups({ db }: Transaction, userId: string): Promise<void> {
  const { count } = await db
    .selectFrom('memberships')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (count < LIMITS.groupsPerUser) return;
  throw new Refusal(
    'conflict',
    `You are in ${LIMITS.groupsPerUser} groups, which is the limit. Leave one first`,
    { reason: 'too_many_groups' },
  );
}

/** The group of an invite link. Without the link's secret, a real code looks like an unknown one. */
export async function findByLink(
  { secrets }: Context,
  db: Database,
  { code, secret }: Invite,
): Promise<GroupRow> {
  const group = await findByCode(db, code);
  // Comparing keyed hashes gives away nothing through its timing.
  if (secrets.hash(secret ?? '') !== secrets.hash(group?.inviteSecret ?? '') || !group)
    throw codeNotFound();
  return group;
}

export async function addMember(
  { db, group }: Change,
  userId: string,
  joinedAt: number,
): Promise<void> {
  await db
    .insertInto('memberships')
    .values({
      groupId: group.id,
      userId,
      id: group.version.toString(36),
      joinedAt,
      required: 0,
      partySize: 1,
    })
    .execute();
}

/** Admits a user whose row is locked or new. A guest needs the link's secret. Returns the group's id. */
export async function admit(
  tx: Transaction,
  user: Joiner,
  invite: Invite,
  { allowSameName = true } = {},
): Promise<string> {
  const { context, db } = tx;
  const isGuest = user.authProvider === 'guest';
  const found = isGuest ? await findByLink(context, db, invite) : await findByCode(db, invite.code);
  if (found && (await findMembership(db, { groupId: found.id, userId: user.id }))) return found.id;

  const change = found && (await lockGroup(tx, found.id));
  if (!change || change.group.inviteSecret !== found.inviteSecret) throw codeNotFound();
  const { group } = change;
  if (isGuest && !group.guestsAllowed)
    throw new Refusal('forbidden', 'This trip takes no guests: sign in to join', {
      reason: 'guests_off',
    });

  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['displayName', 'joinedAt'])
    .where('groupId', '=', group.id)
    .execute();
  if (members.length >= LIMITS.members)
    throw new Refusal('full', `This group is full: it has ${LIMITS.members} members`);
  if (
    !allowSameName &&
    members.some(({ displayName }) => sameName(displayName ?? '', user.displayName))
  ) {
    throw new Refusal(
      'conflict',
      'displayName is already in this trip. If that is someone else, send allowSameName',
      { reason: 'name_taken', field: 'displayName' },
    );
  }
  await refuseTooManyGroups(tx, user.id);

  // Strictly later than everyone's, whatever the nodes' clocks say: inheritance goes by this order.
  await addMember(
    change,
    user.id,
    Math.max(context.now(), ...members.map(({ joinedAt }) => joinedAt + 1)),
  );
  await strikeOffMembers(change);
  if (group.toldAllAnswered) await saveGroup(change, { toldAllAnswered: 0 });
  await tell(change, 'joined', [group.ownerId], user.id);
  return group.id;
}
