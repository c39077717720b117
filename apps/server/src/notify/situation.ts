import type { NoticeType } from '@tripspan/core';
import type { Context } from '../context.ts';
import type { UserRow } from '../db/tables/accounts.ts';
import type { GroupRow } from '../db/tables/groups.ts';
import type { OutboxRow } from '../db/tables/outbox.ts';
import { hasAnswered } from '../groups/views.ts';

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
export type FindSituation = (row: OutboxRow & { type: NoticeType }) => Promise<Situation | null>;

async function loadRecords({ db }: Context, rows: OutboxRow[]) {
  const idsIn = (...keys: ('userId' | 'aboutUserId' | 'groupId')[]) => [
    ...new Set(rows.flatMap((row) => keys.map((key) => row[key] ?? ''))),
  ];
  return {
    memberships: await db
      .selectFrom('memberships')
      .selectAll()
      .where('groupId', 'in', idsIn('groupId'))
      .where('userId', 'in', idsIn('userId'))
      .execute(),
    users: await db
      .selectFrom('users')
      .selectAll()
      .where('id', 'in', idsIn('userId', 'aboutUserId'))
      .execute(),
    groups: await db.selectFrom('groups').selectAll().where('id', 'in', idsIn('groupId')).execute(),
  };
}

/** Rows that are delivered together share three queries. */
export function situationsOf(context: Context, rows: OutboxRow[]): FindSituation {
  let loading: ReturnType<typeof loadRecords> | undefined;
  return async (row) => situationIn(await (loading ??= loadRecords(context, rows)), row);
}

function situationIn(
  { memberships, users, groups }: Awaited<ReturnType<typeof loadRecords>>,
  { type, userId, groupId, aboutUserId }: OutboxRow & { type: NoticeType },
): Situation | null {
  const membership = memberships.find((one) => one.groupId === groupId && one.userId === userId);
  const group = groups.find(({ id }) => id === groupId);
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
