import { parseInviteLink, Refusal, type AnswerOf, type GuestRequest } from '@tripspan/core';
import type { Context } from '../context.ts';
import type { UserRow } from '../db/tables/accounts.ts';
import { inTransaction, type Transaction } from '../db/transaction.ts';
import { admit } from '../members/admission.ts';
import { lockUser } from '../users/lock.ts';
import { createUser, toUser } from '../users/profile.ts';
import { findSignedIn, newToken, startSignIn } from './sign-ins.ts';

/** A new guest, or the one whom an earlier try of this request made. */
async function guestFor(
  tx: Transaction,
  sessionToken: string,
  { displayName, locale }: GuestRequest,
): Promise<UserRow> {
  const made = await createUser(tx, { authProvider: 'guest', displayName, locale });
  if (made && (await startSignIn(tx, made.id, sessionToken))) return made;

  if (made) await tx.db.deleteFrom('users').where('id', '=', made.id).execute();
  const earlier = await findSignedIn(tx, sessionToken);
  if (!earlier)
    throw new Refusal('conflict', 'requestId belongs to a sign-in that has just ended', {
      field: 'requestId',
    });
  return lockUser(tx, earlier.id);
}

/** One transaction, so that a refusal leaves no guest behind. */
export function joinAsGuest(
  context: Context,
  request: GuestRequest,
): Promise<AnswerOf<'joinAsGuest'>> {
  const { inviteLink, requestId, displayName, allowSameName = false } = request;
  // Tries of one request ask for the same token, and a token's uniqueness lets only one make a guest.
  const sessionToken = requestId ? context.secrets.hash(`guest ${requestId}`) : newToken();

  return inTransaction(context, async (tx) => {
    const guest = await guestFor(tx, sessionToken, request);
    const joiner = { ...guest, displayName: guest.displayName ?? displayName };
    const groupId = await admit(tx, joiner, parseInviteLink(inviteLink)!, { allowSameName });
    return { sessionToken, user: toUser(guest), groupId };
  });
}
