import type { NoticeType } from '@tripspan/core';
import { newId } from '../db/ids.ts';
import type { OutboxRow } from '../db/tables/outbox.ts';
import type { Transaction } from '../db/transaction.ts';
import { isMailed, reachOf } from './audience.ts';

/** Keeps under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 1000;

type Message = Pick<OutboxRow, 'lane' | 'type'> &
  Partial<Pick<OutboxRow, 'userId' | 'groupId' | 'aboutUserId' | 'signInId' | 'text' | 'dueAt'>>;

interface NewNotice {
  type: NoticeType;
  groupId: string;
  userIds: readonly string[];
  /** The member whom the text names. */
  aboutUserId?: string;
  /** The device that made the change. */
  exceptSignInId?: string;
  /** Until then it can be withdrawn. */
  dueAt?: number;
}

/** Rows are written with the change that they tell of, and delivered once it has been committed. */
export async function enqueue(tx: Transaction, messages: Message[]): Promise<void> {
  if (messages.length === 0) return;
  const now = tx.context.now();
  const rows = messages.map((message) => ({
    dueAt: now,
    ...message,
    id: newId(),
    attempts: 0,
    createdAt: now,
  }));
  while (rows.length > 0)
    await tx.db.insertInto('outbox').values(rows.splice(0, ROWS_PER_STATEMENT)).execute();
  tx.afterCommit(() => tx.context.bus.publish({ type: 'outboxWork' }));
}

/** Writes one row for each destination, so that each succeeds or is retried by itself. */
export async function enqueueNotices(tx: Transaction, notices: NewNotice[]): Promise<void> {
  const recipients = [...new Set(notices.flatMap(({ userIds }) => userIds))];
  if (recipients.length === 0) return;
  const reaches = await reachOf(tx, recipients);
  const messages: Message[] = [];
  for (const { userIds, exceptSignInId, ...notice } of notices) {
    for (const { userId, devices, byMail } of reaches) {
      if (!userIds.includes(userId)) continue;
      messages.push({ ...notice, userId, lane: 'stream', signInId: exceptSignInId });
      for (const { signInId, service } of devices) {
        if (signInId !== exceptSignInId)
          messages.push({ ...notice, userId, lane: service, signInId });
      }
      if (byMail && isMailed(notice.type)) messages.push({ ...notice, userId, lane: 'mail' });
    }
  }
  await enqueue(tx, messages);
}

/** The one row that outlives an account. It names no user. */
export function enqueueRevocation(tx: Transaction, appleGrant: string): Promise<void> {
  return enqueue(tx, [{ lane: 'apple', type: 'revocation', text: appleGrant }]);
}

export async function withdrawNotices(
  { db }: Transaction,
  type: NoticeType,
  groupId: string,
  aboutUserId: string,
): Promise<void> {
  await db
    .deleteFrom('outbox')
    .where('aboutUserId', '=', aboutUserId)
    .where('groupId', '=', groupId)
    .where('type', '=', type)
    .execute();
}
