import {
  DAY_CHARS,
  daysOf,
  spanCovers,
  spanLength,
  windowOf,
  type DayMark,
  type FullSnapshot,
  type Snapshot,
} from '@tripspan/core';
import { sql } from 'kysely';
import type { GroupRow, MemberKey } from '../db/tables/groups.ts';
import type { Database } from '../db/tables/index.ts';
import { toGroup, toMember } from './views.ts';

const DAY_LENGTH = 'YYYY-MM-DD'.length;

const keyOf = ({ groupId, userId }: MemberKey) => `${groupId} ${userId}`;

/** Each member's marks as one string of date and status letter, since moving thousands of rows is what costs. */
const packedMarks = sql<string | null>`(
  select string_agg(date || case status when 'maybe' then ${sql.lit(DAY_CHARS.maybe)} else ${sql.lit(DAY_CHARS.unavailable)} end, '')
  from "dayMarks" where "groupId" = memberships."groupId" and "userId" = memberships."userId")`;

function unpackerFor(group: GroupRow): (packed: string) => string {
  const offsets = new Map(daysOf(windowOf(group)).map((day, offset) => [day, offset]));
  return (packed) => {
    const days = Buffer.alloc(offsets.size, DAY_CHARS.free);
    for (let at = 0; at < packed.length; at += DAY_LENGTH + 1) {
      const offset = offsets.get(packed.slice(at, at + DAY_LENGTH));
      if (offset !== undefined) days[offset] = packed.charCodeAt(at + DAY_LENGTH);
    }
    return days.toString('latin1');
  };
}

/** Three queries for any number of groups. Run it in a consistent read or under the group's lock. */
export async function loadSnapshots(
  db: Database,
  groupIds: string[],
  origin: string,
): Promise<Snapshot[]> {
  const groups = await db.selectFrom('groups').selectAll().where('id', 'in', groupIds).execute();
  const memberships = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .selectAll('memberships')
    .select(['displayName', packedMarks.as('marks')])
    .where('groupId', 'in', groupIds)
    .orderBy('joinedAt')
    .execute();
  const hearts = Map.groupBy(
    await db
      .selectFrom('hearts')
      .selectAll()
      .where('groupId', 'in', groupIds)
      .orderBy('firstDay')
      .execute(),
    keyOf,
  );
  const membersByGroup = Map.groupBy(memberships, ({ groupId }) => groupId);

  return groups.map((group) => {
    const unpack = unpackerFor(group);
    // Hearts, like marks, are kept through an edit and show again if it is undone.
    const heartsOf = (member: MemberKey) =>
      (hearts.get(keyOf(member)) ?? [])
        .map(({ firstDay, lastDay }) => ({ start: firstDay, end: lastDay }))
        .filter(
          (span) => spanLength(span) === group.tripLength && spanCovers(windowOf(group), span),
        )
        .map(({ start }) => start);
    return {
      version: group.version,
      group: toGroup(group, origin),
      members: (membersByGroup.get(group.id) ?? []).map((row) => ({
        ...toMember(group, row, heartsOf(row)),
        days: unpack(row.marks ?? ''),
      })),
    };
  });
}

/** The same snapshot with every mark as a record, those outside the window included. */
export async function withMarkRecords(
  db: Database,
  { version, group, members }: Snapshot,
): Promise<FullSnapshot> {
  const rows = await db
    .selectFrom('dayMarks')
    .selectAll()
    .where('groupId', '=', group.id)
    .orderBy('userId')
    .orderBy('date')
    .execute();
  const membershipIds = new Map(members.map(({ userId, membershipId }) => [userId, membershipId]));
  const marks = rows.map((row): DayMark => ({
    id: `${group.id}.${membershipIds.get(row.userId)}.${row.date}`,
    ...row,
  }));
  return { version, group, members: members.map(({ days, ...member }) => member), marks };
}
