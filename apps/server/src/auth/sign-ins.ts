import { hash, randomBytes } from 'node:crypto';
import { MS_PER_DAY } from '@tripspan/core';
import type { Context } from '../context.ts';
import { newId } from '../db/ids.ts';
import type { UserRow } from '../db/tables/accounts.ts';
import type { Transaction } from '../db/transaction.ts';

/** Longer than any window, since a guest has no other way back into a trip. */
const LIFETIME_MS = 400 * MS_PER_DAY;
const RENEW_EVERY_MS = MS_PER_DAY;
const SIGN_INS_PER_USER = 50;

export interface Caller {
  userId: string;
  signInId: string;
}

export function newToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Tokens are too long to guess, so their hashes need no key. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** One read by a unique key, and at most one write a day. */
export async function authenticate(context: Context, token: string): Promise<Caller | null> {
  const now = context.now();
  const signIn = await context.db
    .selectFrom('signIns')
    .select(['id', 'userId', 'expiresAt'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!signIn || signIn.expiresAt <= now) return null;

  const expiresAt = now + LIFETIME_MS;
  if (expiresAt - signIn.expiresAt > RENEW_EVERY_MS) {
    await context.db
      .updateTable('signIns')
      .set({ expiresAt })
      .where('id', '=', signIn.id)
      .execute()
      // A full disk should not stop anyone from reading.
      .catch((err: unknown) => context.log.warn({ err }, 'A sign-in could not be renewed'));
  }
  return { userId: signIn.userId, signInId: signIn.id };
}

/** Answers false when the token already belongs to a sign-in. */
export async function startSignIn(
  tx: Transaction,
  userId: string,
  token: string,
): Promise<boolean> {
  const now = tx.context.now();
  const started = await tx.db
    .insertInto('signIns')
    .values({
      id: newId(),
      userId,
      tokenHash: hashToken(token),
      createdAt: now,
      expiresAt: now + LIFETIME_MS,
    })
    .onConflict((conflict) => conflict.column('tokenHash').doNothing())
    .returning('id')
    .executeTakeFirst();
  return started !== undefined;
}

/** The user whom this token signed in, if it did so after `sinceMs`. */
export function findSignedIn(
  { db }: Pick<Context, 'db'>,
  token: string,
  sinceMs = 0,
): Promise<UserRow | undefined> {
  return db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .selectAll('users')
    .where('tokenHash', '=', hashToken(token))
    .where('signIns.createdAt', '>', sinceMs)
    .executeTakeFirst();
}

/** Ends a sign-in, and with it the device's push token and sockets. */
export async function endSignIn(tx: Transaction, signInId: string): Promise<void> {
  await tx.db.deleteFrom('signIns').where('id', '=', signInId).execute();
  tx.afterCommit(() => tx.context.bus.publish({ type: 'signInEnded', signInId }));
}

/** Makes room for one more sign-in by ending those that have gone unused for longest. */
export async function endOldestSignIns(tx: Transaction, userId: string): Promise<void> {
  const signIns = await tx.db
    .selectFrom('signIns')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('expiresAt', 'desc')
    .execute();
  for (const { id } of signIns.slice(SIGN_INS_PER_USER - 1)) await endSignIn(tx, id);
}
