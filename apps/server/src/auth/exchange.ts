import type { ExchangeRequest, Provider, SignedIn } from '@tripspan/core';
import type { Context } from '../context.ts';
import { inTransaction, type Transaction } from '../db/transaction.ts';
import { toUser } from '../users/profile.ts';
import { AccountChanged, lockParties, settleUser } from './linking.ts';
import { tokenRefused, type Proof } from './proof.ts';
import { proveWithApple } from './providers/apple.ts';
import { proveWithEmail } from './providers/email.ts';
import { proveWithGoogle } from './providers/google.ts';
import {
  endOldestSignIns,
  endSignIn,
  findSignedIn,
  newToken,
  startSignIn,
  type Caller,
} from './sign-ins.ts';

const REPEATABLE_FOR_MS = 10 * 60_000;

const provers: Record<Provider, (context: Context, request: ExchangeRequest) => Promise<Proof>> = {
  apple: proveWithApple,
  google: proveWithGoogle,
  email: proveWithEmail,
};

/** Trades a provider's token for a sign-in. A guest who does so keeps their trips. */
export async function exchange(
  context: Context,
  request: ExchangeRequest,
  caller: Caller | null,
  bearer: string | null,
): Promise<SignedIn> {
  // A guest's exchange ends both of the tokens that it was asked with. The new token is derived
  // from the two, so that a device which lost the answer can ask again, and nobody else can.
  const guestsNextToken = context.secrets.hash(`exchange ${bearer} ${request.token}`);

  async function earlierAnswer(source: Context | Transaction): Promise<SignedIn | null> {
    const user =
      bearer && (await findSignedIn(source, guestsNextToken, context.now() - REPEATABLE_FOR_MS));
    return user ? { sessionToken: guestsNextToken, user: toUser(user) } : null;
  }

  async function signIn(tx: Transaction, proof: Proof): Promise<SignedIn> {
    const parties = await lockParties(tx, proof, caller?.userId);
    const overtaken = await earlierAnswer(tx);
    if (overtaken) return overtaken;
    if (!(await proof.spend(tx))) throw tokenRefused('it has been used before');

    const user = await settleUser(tx, parties, proof, request.locale);
    const sessionToken = parties.guest ? guestsNextToken : newToken();
    if (parties.guest && caller) await endSignIn(tx, caller.signInId);
    await endOldestSignIns(tx, user.id);
    await startSignIn(tx, user.id, sessionToken);
    return { sessionToken, user: toUser(user) };
  }

  const repeated = await earlierAnswer(context);
  if (repeated) return repeated;

  const proof = await provers[request.provider](context, request);
  for (;;) {
    try {
      return await inTransaction(context, (tx) => signIn(tx, proof));
    } catch (error) {
      if (!(error instanceof AccountChanged)) throw error;
    }
  }
}
