import type { NoticeType } from '@tripspan/core';
import type { Context } from '../context.ts';
import type { UserRow } from '../db/tables/accounts.ts';
import type { GroupRow } from '../db/tables/groups.ts';
import type { OutboxRow } from '../db/tables/outbox.ts';
import { hasAnswered } from '../groups/views.ts';
import { findMembership } from '../members/access.ts';

/** What a notice is worded from, as it stands at delivery. */
export interface Situation {
  type: NoticeType;
  group: GroupRow;
  recipient: Pick<UserRow, 'id' | 'locale' | 'email' | 'emailNotices'>;
  /** Null when the notice names nobody, or that account has gone. */
  aboutName: string | null;
}

type Facts = Record<'confirmed' | 'owner' | 'answered' | 'hasDeadline' | 'named', boolean>;

const STILL_TRUE: Record<NoticeType, (facts: Facts) => boolean> = {
  confirmed: ({ confirmed }) => confirmed,
  reopened: ({ confirmed }) => !confirmed,
  nudge: ({ confirmed, answered }) => !confirmed && !answered,
  reminder: ({ confirmed, answered, hasDeadline }) => !confirmed && !answered && hasDeadline,
  joined: ({ owner, named }) => owner && named,
  ownership: ({ owner }) => owner,
  all_answered: ({ owner, confirmed }) => owner && !confirmed,
  dropped_out: ({ owner, confirmed }) => owner && confirmed,
};

/** Null when the notice has gone stale and would mislead, or its recipient has left the trip. */
export async function findSituation(
  { db }: Context,
  { type, userId, groupId, aboutUserId }: OutboxRow & { type: NoticeType },
): Promise<Situation | null> {
  if (!userId || !groupId) return null;
  const membership = await findMembership(db, { groupId, userId });
  const users = await db
    .selectFrom('users')
    .selectAll()
    .where('id', 'in', [userId, aboutUserId ?? userId])
    .execute();
  const group = await db
    .selectFrom('groups')
    .selectAll()
    .where('id', '=', groupId)
    .executeTakeFirst();
  const recipient = users.find(({ id }) => id === userId);
  if (!membership || !group || !recipient) return null;

  const aboutName = users.find(({ id }) => id === aboutUserId)?.displayName ?? null;
  const holds = STILL_TRUE[type]({
    confirmed: group.status === 'confirmed',
    owner: group.ownerId === userId,
    answered: hasAnswered(group, membership),
    hasDeadline: group.answerBy !== null,
    named: aboutName !== null,
  });
  return holds ? { type, group, recipient, aboutName } : null;
}
