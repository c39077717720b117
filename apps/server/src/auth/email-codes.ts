import { randomInt } from 'node:crypto';
import { Refusal, type Locale } from '@tripspan/core';
import type { Context } from '../context.ts';
import { inTransaction, type Transaction } from '../db/transaction.ts';
import { sendMail } from '../notify/channels/smtp.ts';
import { languageOf } from '../notify/wording/language.ts';
import { CODES_SENT, WRONG_CODES, type EmailLimits } from './limits.ts';
import { issueEmailToken } from './providers/email.ts';

const LIFETIME_MINUTES = 10;
const TRIES = 5;

const addressHashOf = ({ secrets }: Context, email: string) => secrets.hash(`address ${email}`);
const codeHashOf = ({ secrets }: Context, email: string, code: string) =>
  secrets.hash(`code ${email} ${code}`);
const senderKey = (email: string, ip: string) => `${email} ${ip}`;

/** The sender's share comes before the address's, so that what is refused there costs the owner nothing. */
async function count(
  { limits }: Context,
  { bySender, byNetwork, byEmail }: EmailLimits,
  email: string,
  ip: string,
): Promise<void> {
  await limits.consume(bySender, senderKey(email, ip));
  await limits.consume(byNetwork, ip);
  await limits.consume(byEmail, email);
}

async function mailCode(
  context: Context,
  email: string,
  code: string,
  locale: Locale,
): Promise<void> {
  const { say } = languageOf(locale);
  const outcome = await sendMail(
    context.config.accounts,
    { to: email },
    {
      locale,
      subject: say('codeSubject', { code }),
      heading: say('codeHeading'),
      code,
      paragraphs: [say('codeBody', { minutes: LIFETIME_MINUTES })],
      footnote: say('codeNotYou'),
    },
  );
  if (outcome.result === 'done') return;
  context.log.warn({ cause: outcome.cause }, 'A sign-in code could not be mailed');
  throw outcome.result === 'refused'
    ? new Refusal('invalid', 'email was refused by the mail server', {
        field: 'email',
        reason: 'malformed',
      })
    : new Refusal('unavailable', 'The code could not be mailed. Try again in a moment');
}

/** Never looks at accounts, so that its answer cannot tell who has one. */
export async function sendCode(
  context: Context,
  email: string,
  ip: string,
  locale: Locale = 'en',
): Promise<void> {
  await count(context, CODES_SENT, email, ip);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: codeHashOf(context, email, code),
    triesLeft: TRIES,
    expiresAt: context.now() + LIFETIME_MINUTES * 60_000,
  };
  await context.db
    .insertInto('emailCodes')
    .values({ addressHash: addressHashOf(context, email), ...fresh })
    .onConflict((conflict) => conflict.column('addressHash').doUpdateSet(fresh))
    .execute();

  if (context.config.accounts.mail) await mailCode(context, email, code, locale);
  else console.log(`Sign-in code for ${email}: ${code}`);
}

/** Answers a token for `/auth/exchange`. */
export async function verifyCode(
  context: Context,
  email: string,
  code: string,
  ip: string,
): Promise<string> {
  // Counted before it is checked, so that guesses sent at once cannot outrun the count.
  await count(context, WRONG_CODES, email, ip);
  const addressHash = addressHashOf(context, email);

  const token = await inTransaction(context, async (tx) => {
    const sent = await tx.db
      .updateTable('emailCodes')
      .set((row) => ({ triesLeft: row('triesLeft', '-', 1) }))
      .where('addressHash', '=', addressHash)
      .where('triesLeft', '>', 0)
      .where('expiresAt', '>', context.now())
      .returning('codeHash')
      .executeTakeFirst();
    if (!sent) {
      throw new Refusal('unauthorized', 'code has expired or is used up; ask for a new one', {
        field: 'code',
        reason: 'code_expired',
      });
    }
    // Throwing here would give the try back.
    if (sent.codeHash !== codeHashOf(context, email, code)) return null;
    await tx.db.deleteFrom('emailCodes').where('addressHash', '=', addressHash).execute();
    return issueEmailToken(tx, email);
  });
  if (!token)
    throw new Refusal('unauthorized', 'code is not the one that was sent', {
      field: 'code',
      reason: 'wrong_code',
    });

  await Promise.all([
    context.limits.refund(WRONG_CODES.byEmail, email),
    context.limits.refund(WRONG_CODES.byNetwork, ip),
    // This sender is the owner.
    ...[WRONG_CODES, CODES_SENT].map(({ bySender }) =>
      context.limits.forget(bySender, senderKey(email, ip)),
    ),
  ]);
  return token;
}

/** Removes the codes and tokens that are waiting for an address. */
export async function forgetCodes({ context, db }: Transaction, email: string): Promise<void> {
  await db
    .deleteFrom('emailCodes')
    .where('addressHash', '=', addressHashOf(context, email))
    .execute();
  await db.deleteFrom('emailTokens').where('email', '=', email).execute();
}
