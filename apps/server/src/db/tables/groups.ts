import type { Day, Group, MarkStatus } from '@tripspan/core';

export interface GroupRow {
  id: string;
  /** Raised by every change that a snapshot shows. */
  version: number;
  name: string;
  ownerId: string;
  inviteCode: string;
  inviteSecret: string;
  guestsAllowed: number;
  windowStart: Day;
  windowEnd: Day;
  tripLength: number;
  minHeadcount: number;
  /** JSON arrays. */
  startWeekdays: string | null;
  expectedNames: string;
  answerBy: Day | null;
  /** The day before `answerBy`, until its one reminder has gone. */
  remindOn: Day | null;
  nudgedAt: number | null;
  /** Whether the owner has heard that everyone has answered. */
  toldAllAnswered: number;
  status: Group['status'];
  confirmedStart: Day | null;
  confirmedEnd: Day | null;
  /** Rises with each confirmation and rename, by which calendars tell the newer event. */
  eventRevision: number;
  createdAt: number;
  updatedAt: number;
}

export interface MemberKey {
  groupId: string;
  userId: string;
}

export interface MembershipRow extends MemberKey {
  /** The group's version at joining, in base 36: short, and never the same for someone who rejoins. */
  id: string;
  joinedAt: number;
  answeredStart: Day | null;
  answeredEnd: Day | null;
  required: number;
  partySize: number;
  note: string | null;
}

export interface GroupTables {
  groups: GroupRow;
  memberships: MembershipRow;
  dayMarks: MemberKey & { date: Day; status: MarkStatus };
  hearts: MemberKey & { firstDay: Day; lastDay: Day };
  /** The highest seq applied from each of a member's devices, and the version that it made. */
  syncCursors: MemberKey & { clientId: string; seq: number; version: number };
}
