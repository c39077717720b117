import { Refusal } from '@tripspan/core';
import type { UserRow } from '../db/tables/accounts.ts';
import type { Transaction } from '../db/transaction.ts';

export function accountGone(): Refusal {
  return new Refusal('unauthorized', 'This account no longer exists');
}

/**
 * Holds the user's row until the transaction ends. Users are locked before groups, and both in id
 * order. The column is not a key, so others can still insert rows that refer to the user.
 */
export function tryLockUser({ db }: Transaction, userId: string): Promise<UserRow | undefined> {
  return db
    .updateTable('users')
    .set((row) => ({ locale: row.ref('locale') }))
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirst();
}

export async function lockUser(tx: Transaction, userId: string): Promise<UserRow> {
  const user = await tryLockUser(tx, userId);
  if (!user) throw accountGone();
  return user;
}
