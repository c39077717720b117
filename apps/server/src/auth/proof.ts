import { Refusal } from '@tripspan/core';
import type { IdentityRow } from '../db/tables/accounts.ts';
import type { Transaction } from '../db/transaction.ts';

export type Identity = Pick<IdentityRow, 'provider' | 'subject'>;

/** What a checked sign-in token shows about whoever holds it. */
export interface Proof {
  identity: Identity;
  /** Where notices can go. */
  email: string | null;
  /** Whether `email` is known to be this person's now, so that it may link accounts. */
  emailProven: boolean;
  appleGrant?: string;
  /** Uses the token up. Answers false if it has been used before. */
  spend: (tx: Transaction) => Promise<boolean>;
}

export function tokenRefused(cause: string): Refusal {
  return new Refusal('unauthorized', `The sign-in token was refused: ${cause}`, {
    reason: 'token_refused',
  });
}
