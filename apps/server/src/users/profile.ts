import type { ProfileChange, User } from '@tripspan/core';
import type { Context } from '../context.ts';
import { newId } from '../db/ids.ts';
import type { UserRow } from '../db/tables/accounts.ts';
import { inTransaction, type Transaction } from '../db/transaction.ts';
import { timestamp } from '../groups/views.ts';
import { touchGroupsOf } from '../members/account.ts';
import { accountGone, lockUser } from './lock.ts';

export function toUser({ emailNotices, createdAt, ...row }: UserRow): User {
  return { ...row, emailNotices: emailNotices === 1, createdAt: timestamp(createdAt) };
}

type NewUser = Pick<UserRow, 'authProvider'> &
  Partial<Pick<UserRow, 'id' | 'displayName' | 'locale'>>;

export async function createUser(
  tx: Transaction,
  { id = newId(), displayName = null, locale = 'en', authProvider }: NewUser,
): Promise<UserRow | undefined> {
  return tx.db
    .insertInto('users')
    .values({
      id,
      displayName,
      email: null,
      authProvider,
      locale,
      emailNotices: 1,
      createdAt: tx.context.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}

export async function readUser({ db }: Context, userId: string): Promise<User> {
  const row = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!row) throw accountGone();
  return toUser(row);
}

export function updateProfile(
  context: Context,
  userId: string,
  change: ProfileChange,
): Promise<User> {
  return inTransaction(context, async (tx) => {
    const before = await lockUser(tx, userId);
    const after = {
      displayName: change.displayName ?? before.displayName,
      locale: change.locale ?? before.locale,
      emailNotices: Number(change.emailNotices ?? before.emailNotices),
    };
    await tx.db.updateTable('users').set(after).where('id', '=', userId).execute();
    if (after.displayName !== before.displayName) await touchGroupsOf(tx, userId);
    return toUser({ ...before, ...after });
  });
}
