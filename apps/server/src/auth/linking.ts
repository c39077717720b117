import type { Locale } from '@tripspan/core';
import type { UserRow } from '../db/tables/accounts.ts';
import type { Transaction } from '../db/transaction.ts';
import { mergeMemberships } from '../members/account.ts';
import { removeUser } from '../users/deletion.ts';
import { tryLockUser } from '../users/lock.ts';
import { createUser } from '../users/profile.ts';
import { tokenRefused, type Identity, type Proof } from './proof.ts';

/** Another request made or deleted the account meanwhile, so the transaction must start again. */
export class AccountChanged extends Error {}

interface Parties {
  /** Whom the proof belongs to, if it is known here. */
  account?: UserRow;
  guest?: UserRow;
  /** What the proof adds to the account. */
  newIdentities: Identity[];
}

function ownerOf({ db }: Transaction, { provider, subject }: Identity) {
  return db
    .selectFrom('identities')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .executeTakeFirst();
}

/** An identity finds its account by itself, or else through an address that both have proven. */
async function findAccount(tx: Transaction, { identity, email, emailProven }: Proof) {
  const candidates = [identity];
  if (email && emailProven && identity.provider !== 'email')
    candidates.push({ provider: 'email', subject: email });

  for (const [index, candidate] of candidates.entries()) {
    const owner = await ownerOf(tx, candidate);
    if (owner) return { accountId: owner.userId, newIdentities: candidates.slice(0, index) };
  }
  return { accountId: undefined, newIdentities: candidates };
}

/** Locks the proof's account and the caller, who matters only as a guest. */
export async function lockParties(
  tx: Transaction,
  proof: Proof,
  callerId?: string,
): Promise<Parties> {
  const { accountId, newIdentities } = await findAccount(tx, proof);
  const locked: (UserRow | undefined)[] = [];
  for (const id of [accountId, callerId].filter((id) => id !== undefined).sort())
    locked.push(await tryLockUser(tx, id));

  const account = locked.find((user) => user && user.id === accountId);
  if (accountId && !account) throw new AccountChanged();
  return { account, guest: locked.find((user) => user?.authProvider === 'guest'), newIdentities };
}

async function recordIdentities(
  { db }: Transaction,
  userId: string,
  added: Identity[],
  { identity, appleGrant }: Proof,
): Promise<void> {
  for (const { provider, subject } of added) {
    const { numInsertedOrUpdatedRows } = await db
      .insertInto('identities')
      .values({ provider, subject, userId })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    if (!numInsertedOrUpdatedRows) throw new AccountChanged();
  }
  if (!appleGrant) return;
  await db
    .updateTable('identities')
    .set({ appleGrant })
    .where('provider', '=', identity.provider)
    .where('subject', '=', identity.subject)
    .execute();
}

/** The user who signs in: the known account, with the guest merged in; or the guest; or a new one. */
export async function settleUser(
  tx: Transaction,
  { account, guest, newIdentities }: Parties,
  proof: Proof,
  locale?: Locale,
): Promise<UserRow> {
  const { provider, subject } = proof.identity;
  const authProvider = provider === 'test' ? 'email' : provider;
  const id = provider === 'test' ? subject : undefined;
  const user = account ?? guest ?? (await createUser(tx, { id, authProvider, locale }));
  if (!user) {
    throw (await ownerOf(tx, proof.identity))
      ? new AccountChanged()
      : tokenRefused('the stand-in cannot sign in as a real user');
  }
  await recordIdentities(tx, user.id, newIdentities, proof);

  const settled = {
    authProvider: account?.authProvider ?? authProvider,
    displayName: user.displayName ?? guest?.displayName ?? null,
    email: user.email ?? proof.email,
    locale: locale ?? user.locale,
  };
  await tx.db.updateTable('users').set(settled).where('id', '=', user.id).execute();

  if (account && guest) {
    await mergeMemberships(tx, guest.id, account.id);
    await removeUser(tx, guest.id);
  }
  return { ...user, ...settled };
}
