import type { Context } from '../context.ts';
import type { MembershipRow } from '../db/tables/groups.ts';
import type { Transaction } from '../db/transaction.ts';
import { lockGroupsOf, saveGroup, type Change } from '../groups/change.ts';
import { answeredForOf, timestamp } from '../groups/views.ts';
import { writeMarks } from '../marks/marks.ts';
import { findMembership, saveMembership } from './access.ts';
import { tellIfAllAnswered } from './answers.ts';
import { strikeOffMembers } from './expected.ts';
import { endMemberships } from './leaving.ts';

/** After a rename, which every snapshot of theirs shows. */
export async function touchGroupsOf(tx: Transaction, userId: string): Promise<void> {
  for (const change of await lockGroupsOf(tx, userId)) {
    // Under their new name, they may be the last friend whom the owner was waiting for.
    if (await strikeOffMembers(change)) await tellIfAllAnswered(change);
  }
}

export async function endAllMemberships(tx: Transaction, userId: string): Promise<void> {
  await endMemberships(tx, await lockGroupsOf(tx, userId), userId);
}

/** The account's membership stays, since its other devices hold queues for it. What the guest said wins. */
async function absorb({ db }: Change, own: MembershipRow, guest: MembershipRow): Promise<void> {
  const { groupId, userId } = own;
  const marks = await db
    .selectFrom('dayMarks')
    .selectAll()
    .where('groupId', '=', groupId)
    .where('userId', '=', guest.userId)
    .execute();
  await writeMarks(db, own, marks);
  for (const heart of await db
    .selectFrom('hearts')
    .selectAll()
    .where('groupId', '=', groupId)
    .where('userId', '=', guest.userId)
    .execute()) {
    await db
      .insertInto('hearts')
      .values({ ...heart, userId })
      .onConflict((key) => key.doNothing())
      .execute();
  }
  const { answeredStart, answeredEnd } = guest.answeredStart ? guest : own;
  await saveMembership(db, own, {
    answeredStart,
    answeredEnd,
    joinedAt: Math.min(own.joinedAt, guest.joinedAt),
    required: own.required || guest.required,
    partySize: guest.partySize > 1 ? guest.partySize : own.partySize,
    note: guest.note ?? own.note,
  });
  await db
    .deleteFrom('memberships')
    .where('groupId', '=', groupId)
    .where('userId', '=', guest.userId)
    .execute();
}

/** Moves a guest's trips to an account. Both users' rows are locked. */
export async function mergeMemberships(
  tx: Transaction,
  guestId: string,
  userId: string,
): Promise<void> {
  for (const change of await lockGroupsOf(tx, guestId)) {
    const groupId = change.group.id;
    const guest = await findMembership(tx.db, { groupId, userId: guestId });
    if (!guest) continue;
    const own = await findMembership(tx.db, { groupId, userId });
    await (own ? absorb(change, own, guest) : saveMembership(tx.db, guest, { userId }));
    if (change.group.ownerId === guestId) await saveGroup(change, { ownerId: userId });
    await strikeOffMembers(change);
    await tellIfAllAnswered(change);
  }
}

/** The user's own part of each trip, and nothing of other members'. */
export async function membershipsForExport({ db }: Context, userId: string) {
  const memberships = await db
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .selectAll('memberships')
    .select([
      'name',
      'ownerId',
      'windowStart',
      'windowEnd',
      'tripLength',
      'minHeadcount',
      'status',
      'confirmedStart',
      'confirmedEnd',
    ])
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .execute();
  const groupIds = db.selectFrom('memberships').select('groupId').where('userId', '=', userId);
  const byGroup = <Row extends { groupId: string }>(rows: Row[]) =>
    Map.groupBy(rows, ({ groupId }) => groupId);
  const marks = byGroup(
    await db
      .selectFrom('dayMarks')
      .selectAll()
      .where('groupId', 'in', groupIds)
      .where('userId', '=', userId)
      .orderBy('date')
      .execute(),
  );
  const hearts = byGroup(
    await db
      .selectFrom('hearts')
      .selectAll()
      .where('groupId', 'in', groupIds)
      .where('userId', '=', userId)
      .execute(),
  );

  return memberships.map((row) => {
    const {
      groupId,
      name,
      windowStart,
      windowEnd,
      tripLength,
      minHeadcount,
      status,
      confirmedStart,
      confirmedEnd,
      partySize,
      note,
    } = row;
    return {
      group: {
        id: groupId,
        name,
        windowStart,
        windowEnd,
        tripLength,
        minHeadcount,
        status,
        confirmedStart,
        confirmedEnd,
      },
      role: row.ownerId === userId ? 'owner' : 'member',
      joinedAt: timestamp(row.joinedAt),
      answeredFor: answeredForOf(row),
      required: row.required === 1,
      partySize,
      note,
      marks: (marks.get(groupId) ?? []).map((mark) => ({ date: mark.date, status: mark.status })),
      hearts: (hearts.get(groupId) ?? []).map(({ firstDay, lastDay }) => ({
        start: firstDay,
        end: lastDay,
      })),
    };
  });
}
