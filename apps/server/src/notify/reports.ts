import { Refusal, type BodyOf } from '@tripspan/core';
import type { Context } from '../context.ts';
import type { OutboxRow } from '../db/tables/outbox.ts';
import { inTransaction } from '../db/transaction.ts';
import { findMembership, namedMember, requireMember } from '../members/access.ts';
import { REPORTS } from '../users/limits.ts';
import { lockUser, tryLockUser } from '../users/lock.ts';
import { sendMail } from './channels/smtp.ts';
import { enqueue } from './outbox.ts';
import type { Outcome } from './outcome.ts';

export async function fileReport(
  context: Context,
  userId: string,
  groupId: string,
  { message, userId: aboutUserId }: BodyOf<'report'>,
): Promise<void> {
  await requireMember(context, groupId, userId);
  if (!context.config.accounts.contactEmail)
    throw new Refusal('conflict', 'This server has no CONTACT_EMAIL to report to');
  await context.limits.consume(REPORTS, userId);

  await inTransaction(context, async (tx) => {
    // Neither account may go before the row refers to it.
    for (const id of [userId, aboutUserId ?? userId].sort())
      await (id === userId ? lockUser : tryLockUser)(tx, id);
    if (aboutUserId) await namedMember(tx.db, { groupId, userId: aboutUserId });
    await enqueue(tx, [
      { lane: 'mail', type: 'report', userId, groupId, aboutUserId, text: message },
    ]);
  });
}

/** For the operator, and so in English. It still goes if its author has left the trip since. */
export async function mailReport(
  { db, config }: Context,
  { userId, aboutUserId, groupId, text }: OutboxRow,
): Promise<Outcome> {
  if (!config.accounts.contactEmail)
    return { result: 'retry', cause: 'This node has no CONTACT_EMAIL' };
  const userOf = (id: string | null) =>
    db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  const author = await userOf(userId);
  const reported = await userOf(aboutUserId);
  const group = await db
    .selectFrom('groups')
    .select('name')
    .where('id', '=', groupId)
    .executeTakeFirst();
  const note =
    reported && groupId && (await findMembership(db, { groupId, userId: reported.id }))?.note;

  return sendMail(
    config.accounts,
    {
      to: config.accounts.contactEmail,
      replyTo: author?.email ? { name: '', address: author.email } : undefined,
    },
    {
      locale: 'en',
      subject: `Tripspan report about trip ${groupId}`,
      heading: 'A member has made a report',
      paragraphs: [
        `Trip: ${group?.name ?? 'deleted since'} (${groupId})`,
        `From: ${author?.displayName ?? 'deleted since'} (${userId})`,
        reported && `About: ${reported.displayName} (${reported.id})`,
        note && `Their note: ${note}`,
        ...(text ?? '').split('\n'),
      ].filter((line): line is string => Boolean(line)),
      footnote: author?.email ? 'A reply goes to its author.' : 'Its author has no email address.',
    },
  );
}
