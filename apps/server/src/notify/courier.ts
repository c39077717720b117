import type { Notice } from '@tripspan/core';
import { revokeAppleGrant } from '../auth/providers/apple.ts';
import type { Context } from '../context.ts';
import type { PushService } from '../db/tables/accounts.ts';
import type { OutboxRow } from '../db/tables/outbox.ts';
import { inTransaction } from '../db/transaction.ts';
import { tryLockUser } from '../users/lock.ts';
import { NO_PUSH_TARGET } from '../users/push-target.ts';
import { isMailed, reachOf } from './audience.ts';
import { connectApns } from './channels/apns.ts';
import { connectFcm } from './channels/fcm.ts';
import type { PushSender } from './channels/push-sender.ts';
import { enqueue } from './outbox.ts';
import { DONE, type Outcome } from './outcome.ts';
import { mailReport } from './reports.ts';
import type { FindSituation } from './situation.ts';
import { mailNotice } from './notice-mail.ts';
import { wordNotice } from './wording/notice.ts';

/** Carries one outbox row to its destination. */
export function createCourier(context: Context) {
  const { apns, fcm, ios, providerTimeoutMs } = context.config.accounts;
  const senders: Record<PushService, PushSender | null> = {
    apns: apns && connectApns(apns, ios.bundleId, providerTimeoutMs),
    fcm: fcm && connectFcm(fcm, providerTimeoutMs),
  };

  /** Under the user's lock, so that when several tokens go at once only the last brings a mail. */
  function dropToken(userId: string, pushToken: string, { type, groupId }: Notice): Promise<void> {
    return inTransaction(context, async (tx) => {
      await tryLockUser(tx, userId);
      await tx.db
        .updateTable('signIns')
        .set(NO_PUSH_TARGET)
        .where('userId', '=', userId)
        .where('pushToken', '=', pushToken)
        .execute();
      const [reach] = await reachOf(tx, [userId]);
      if (reach?.byMail && isMailed(type))
        await enqueue(tx, [{ lane: 'mail', type, groupId, userId }]);
    });
  }

  async function push(
    service: PushService,
    signInId: string | null,
    notice: Notice,
  ): Promise<Outcome> {
    const device = await context.db
      .selectFrom('signIns')
      .select(['userId', 'pushToken'])
      .where('id', '=', signInId)
      .where('pushService', '=', service)
      .executeTakeFirst();
    const sender = senders[service];
    if (!device?.pushToken) return DONE;
    if (!sender) return { result: 'retry', cause: 'This node has no key for the service' };

    const outcome = await sender.send(device.pushToken, notice);
    if (outcome.result !== 'unregistered') return outcome;
    await dropToken(device.userId, device.pushToken, notice);
    return DONE;
  }

  return {
    async deliver(row: OutboxRow, findSituation: FindSituation): Promise<Outcome> {
      const { lane, type, signInId } = row;
      if (lane === 'apple' || type === 'revocation') return revokeAppleGrant(context, row.text!);
      if (type === 'report') return mailReport(context, row);

      const situation = await findSituation({ ...row, type });
      if (!situation) return DONE;
      if (lane === 'mail') return mailNotice(context, situation);
      const notice = wordNotice(situation);
      if (lane !== 'stream') return push(lane, signInId, notice);
      context.bus.publish({
        type: 'notice',
        userId: situation.recipient.id,
        notice,
        exceptSignInId: signInId,
      });
      return DONE;
    },
    close: () => senders.apns?.close?.(),
  };
}
