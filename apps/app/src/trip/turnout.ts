import {
  answerCovers,
  assessSpan,
  attendance,
  countPeople,
  spanLength,
  type Candidate,
  type CompactMember,
  type Snapshot,
  type Span,
} from '@tripspan/core';
import type { TileStatus } from './status-shapes';

/** Who can go on a span, as every screen tells it. Counts are of people. */
export interface Turnout extends Candidate {
  peopleCount: number;
  /** Those who count as available only because they have not said otherwise. */
  silentCount: number;
  members: Record<TileStatus, CompactMember[]>;
  missingRequired: CompactMember[];
  heartedBy: CompactMember[];
}

export const TURNOUT_ORDER = ['free', 'maybe', 'silent', 'unavailable'] as const;

/** When the window widens, an answer still holds for the days that it was given for. */
export function isSilentOn(span: Span, member: CompactMember): boolean {
  return !answerCovers(member.answeredFor, span);
}

export function turnoutOf(snapshot: Snapshot, span: Span): Turnout {
  const { free, maybe, unavailable } = attendance(snapshot, span);
  const isSilent = (member: CompactMember) => isSilentOn(span, member);
  const silent = free.filter(isSilent);
  const takesHearts = spanLength(span) === snapshot.group.tripLength;
  return {
    ...assessSpan(snapshot, span),
    peopleCount: countPeople(snapshot.members),
    silentCount: countPeople(silent) + countPeople(maybe.filter(isSilent)),
    members: { free: free.filter((member) => !isSilent(member)), maybe, silent, unavailable },
    missingRequired: unavailable.filter(({ required }) => required),
    heartedBy: snapshot.members.filter(({ hearts }) => takesHearts && hearts.includes(span.start)),
  };
}
