import type { ExchangeRequest } from '@tripspan/core';
import type { Context } from '../../context.ts';
import type { Transaction } from '../../db/transaction.ts';
import { tokenRefused, type Proof } from '../proof.ts';
import { hashToken, newToken } from '../sign-ins.ts';

const LIFETIME_MS = 5 * 60_000;
const STAND_IN = /^test:([\w.:@-]{1,128})$/;

/** For an address whose code was right: a token that is good for one exchange. */
export async function issueEmailToken(
  { context, db }: Transaction,
  email: string,
): Promise<string> {
  const token = newToken();
  await db
    .insertInto('emailTokens')
    .values({ tokenHash: hashToken(token), email, expiresAt: context.now() + LIFETIME_MS })
    .execute();
  return token;
}

export async function proveWithEmail(context: Context, { token }: ExchangeRequest): Promise<Proof> {
  const subject = context.config.testMode && STAND_IN.exec(token)?.[1];
  if (subject) {
    return {
      identity: { provider: 'test', subject },
      email: null,
      emailProven: false,
      spend: () => Promise.resolve(true),
    };
  }

  const tokenHash = hashToken(token);
  const issued = await context.db
    .selectFrom('emailTokens')
    .select('email')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', context.now())
    .executeTakeFirst();
  if (!issued) throw tokenRefused('it is unknown, used or expired');

  return {
    identity: { provider: 'email', subject: issued.email },
    email: issued.email,
    emailProven: true,
    async spend({ db }) {
      const { numDeletedRows } = await db
        .deleteFrom('emailTokens')
        .where('tokenHash', '=', tokenHash)
        .executeTakeFirst();
      return numDeletedRows > 0;
    },
  };
}
