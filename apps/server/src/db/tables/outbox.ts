import type { NoticeType } from '@tripspan/core';
import type { PushService } from './accounts.ts';

/** Where a row goes. Each lane is worked apart from the others. */
export type Lane = 'stream' | PushService | 'mail' | 'apple';

/** One message to one destination. */
export interface OutboxRow {
  id: string;
  lane: Lane;
  type: NoticeType | 'report' | 'revocation';
  /** A notice's recipient, or a report's author. Only a revocation has none. */
  userId: string | null;
  groupId: string | null;
  aboutUserId: string | null;
  /** On a push lane, the device to reach; on the stream, the device to leave out. */
  signInId: string | null;
  /** A report's message, or the encrypted grant to revoke. */
  text: string | null;
  attempts: number;
  /** When the row may next be taken. Taking it moves this forward, which is the lease. */
  dueAt: number;
  createdAt: number;
}

export interface OutboxTables {
  outbox: OutboxRow;
}
