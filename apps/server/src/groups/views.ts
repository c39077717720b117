import {
  answerCovers,
  inviteLinkFor,
  windowOf,
  type Day,
  type Group,
  type Member,
  type Span,
  type Weekday,
} from '@tripspan/core';
import type { GroupRow, MembershipRow } from '../db/tables/groups.ts';

export const timestamp = (instantMs: number) => new Date(instantMs).toISOString();

export function expectedNamesOf(row: GroupRow): string[] {
  return JSON.parse(row.expectedNames) as string[];
}

export function toGroup(row: GroupRow, origin: string): Group {
  return {
    id: row.id,
    name: row.name,
    ownerId: row.ownerId,
    inviteCode: row.inviteCode,
    inviteLink: inviteLinkFor(origin, row.inviteCode, row.inviteSecret),
    guestsAllowed: row.guestsAllowed === 1,
    windowStart: row.windowStart,
    windowEnd: row.windowEnd,
    tripLength: row.tripLength,
    minHeadcount: row.minHeadcount,
    startWeekdays: row.startWeekdays === null ? null : (JSON.parse(row.startWeekdays) as Weekday[]),
    answerBy: row.answerBy,
    expectedNames: expectedNamesOf(row),
    status: row.status,
    confirmedStart: row.confirmedStart,
    confirmedEnd: row.confirmedEnd,
    nudgedAt: row.nudgedAt === null ? null : timestamp(row.nudgedAt),
    createdAt: timestamp(row.createdAt),
    updatedAt: timestamp(row.updatedAt),
  };
}

export function answeredForOf({
  answeredStart: start,
  answeredEnd: end,
}: MembershipRow): Span | null {
  return start && end ? { start, end } : null;
}

export function hasAnswered(group: GroupRow, membership: MembershipRow): boolean {
  return answerCovers(answeredForOf(membership), windowOf(group));
}

export function toMember(
  group: GroupRow,
  row: MembershipRow & { displayName: string | null },
  hearts: Day[],
): Member {
  return {
    membershipId: row.id,
    userId: row.userId,
    displayName: row.displayName ?? '',
    joinedAt: timestamp(row.joinedAt),
    role: row.userId === group.ownerId ? 'owner' : 'member',
    answered: hasAnswered(group, row),
    answeredFor: answeredForOf(row),
    required: row.required === 1,
    partySize: row.partySize,
    note: row.note,
    hearts,
  };
}
