import type { User } from '@tripspan/core';
import { keys } from '../keys.ts';
import type { Storage } from '../ports.ts';

/** A request that ends the token has been sent, and its answer may be lost. */
export interface Ending {
  by: 'merge' | 'deletion';
  atMs: number;
}

/** What the token in the vault stands for. `signedOut` lasts until the server has been told. */
export type Account = { tokenEnd: string; userId: string; ending?: Ending } & (
  { state: 'active'; user: User } | { state: 'expired' | 'signedOut' }
);

/** Time for the answer to come, or for the user to try again. */
const ENDING_TAKES_MS = 120_000;

/** Enough to tell tokens apart, since vault and storage are not written together. */
export const endOf = (token: string) => token.slice(-6);

export const activeAccount = (token: string, user: User): Account => ({
  tokenEnd: endOf(token),
  userId: user.id,
  state: 'active',
  user,
});

export const signedOut = ({ tokenEnd, userId }: Account): Account => ({
  tokenEnd,
  userId,
  state: 'signedOut',
});

export const endingUnderWay = ({ ending }: Account, nowMs: number) =>
  ending && nowMs - ending.atMs < ENDING_TAKES_MS ? ending : undefined;

/** What a 401 means. Every tab may meet one, so the cause is read from the shared record. */
export function afterUnauthorized(account: Account, nowMs: number): Account {
  const { tokenEnd, userId, ending } = account;
  if (ending?.by === 'deletion') return signedOut(account);
  return endingUnderWay(account, nowMs) ? account : { tokenEnd, userId, ending, state: 'expired' };
}

export async function isSignedOut(storage: Storage, userId: string): Promise<boolean> {
  const account = await storage.get<Account>(keys.account);
  return account?.userId !== userId || account.state === 'signedOut';
}
