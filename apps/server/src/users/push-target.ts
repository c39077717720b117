import type { BodyOf } from '@tripspan/core';
import type { Caller } from '../auth/sign-ins.ts';
import type { Context } from '../context.ts';
import { inTransaction } from '../db/transaction.ts';

export const NO_PUSH_TARGET = { pushService: null, pushToken: null };

/** A device on the `local` channel hears only while the app is open, so it is no push target. */
export function setPushTarget(
  context: Context,
  { signInId }: Caller,
  { channel, token }: BodyOf<'setPushToken'>,
): Promise<void> {
  const target = channel === 'local' ? NO_PUSH_TARGET : { pushService: channel, pushToken: token };
  return inTransaction(context, async ({ db }) => {
    // Whoever used this phone before may have signed out while it was offline.
    if (target.pushToken) {
      await db.updateTable('signIns').set(NO_PUSH_TARGET).where('pushToken', '=', token).execute();
    }
    await db.updateTable('signIns').set(target).where('id', '=', signInId).execute();
  });
}
