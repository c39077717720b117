import type { NoticeType } from '@tripspan/core';
import type { PushService } from '../db/tables/accounts.ts';
import type { Transaction } from '../db/transaction.ts';

/** The notices that would be missed by someone who has no app to be pushed to. */
const MAILED = ['confirmed', 'reopened', 'nudge', 'reminder'] as const satisfies NoticeType[];

type MailedType = (typeof MAILED)[number];

export function isMailed(type: string): type is MailedType {
  return (MAILED as readonly string[]).includes(type);
}

interface Reach {
  userId: string;
  /** Devices on a push service that this server has. */
  devices: { signInId: string; service: PushService }[];
  /** True only with no such device. */
  byMail: boolean;
}

/** How each of these users can be reached while the app is closed. */
export async function reachOf(
  { context, db }: Transaction,
  userIds: readonly string[],
): Promise<Reach[]> {
  const settings = context.config.accounts;
  const rows = await db
    .selectFrom('users')
    .leftJoin('signIns', (join) =>
      join
        .onRef('signIns.userId', '=', 'users.id')
        .on('pushToken', 'is not', null)
        .on('expiresAt', '>', context.now()),
    )
    .select(['users.id', 'email', 'emailNotices', 'signIns.id as signInId', 'pushService'])
    .where('users.id', 'in', userIds)
    .execute();

  return [...Map.groupBy(rows, ({ id }) => id)].map(([userId, own]) => {
    const devices = own.flatMap(({ signInId, pushService: service }) =>
      signInId && service && settings[service] ? [{ signInId, service }] : [],
    );
    const takesMail = own.some(({ email, emailNotices }) => email && emailNotices);
    return { userId, devices, byMail: devices.length === 0 && takesMail && settings.mail !== null };
  });
}
