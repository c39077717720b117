import { daysBetween, spanCovers, spanLength, type Day, type Span } from './days.ts';
import type { CompactMember, DayStatus, GroupBasics, MarkChange, Member } from './model.ts';

type Windowed = Pick<GroupBasics, 'windowStart'>;
type Party = Partial<Pick<Member, 'partySize'>>;

/** The characters of a compact member's `days`. */
export const DAY_CHARS = { free: '.', unavailable: 'u', maybe: 'm' } as const;

/** The status at an offset into the window. Beyond its ends, days are free. */
export function statusAt(days: string, offset: number): DayStatus {
  const char = days[offset];
  if (char === DAY_CHARS.unavailable) return 'unavailable';
  return char === DAY_CHARS.maybe ? 'maybe' : 'free';
}

export function statusOn(group: Windowed, days: string, day: Day): DayStatus {
  return statusAt(days, daysBetween(group.windowStart, day));
}

/** `days` with changes applied; those outside the window are passed over. */
export function withChanges(group: Windowed, days: string, changes: Iterable<MarkChange>): string {
  const chars = days.split('');
  for (const { date, status } of changes) {
    const offset = daysBetween(group.windowStart, date);
    if (offset >= 0 && offset < chars.length) chars[offset] = DAY_CHARS[status ?? 'free'];
  }
  return chars.join('');
}

/** What a tap makes of a day. */
export function nextStatus(status: DayStatus): MarkChange['status'] {
  return ({ free: 'unavailable', unavailable: 'maybe', maybe: null } as const)[status];
}

/** The part of `days` that a span inside the window covers. */
export function daysDuring(group: Windowed, days: string, span: Span): string {
  const from = daysBetween(group.windowStart, span.start);
  return days.slice(from, from + spanLength(span));
}

/** Members by what a span is to them, each list in the members' order. */
export function attendance<Who extends Pick<CompactMember, 'days'>>(
  { group, members }: { group: Windowed; members: readonly Who[] },
  span: Span,
): Record<DayStatus, Who[]> {
  const from = daysBetween(group.windowStart, span.start);
  const to = from + spanLength(span);
  const sorted: Record<DayStatus, Who[]> = { free: [], maybe: [], unavailable: [] };
  for (const member of members) {
    const during = member.days.slice(from, to);
    if (during.includes(DAY_CHARS.unavailable)) sorted.unavailable.push(member);
    else sorted[during.includes(DAY_CHARS.maybe) ? 'maybe' : 'free'].push(member);
  }
  return sorted;
}

export function countPeople(members: readonly Party[]): number {
  return members.reduce((people, { partySize = 1 }) => people + partySize, 0);
}

/** For each window day, the people who are Free, without the maybes. */
export function freeCounts(members: readonly (Party & Pick<CompactMember, 'days'>)[]): number[] {
  const counts = new Array<number>(members[0]?.days.length ?? 0).fill(0);
  for (const { days, partySize = 1 } of members) {
    for (let offset = 0; offset < counts.length; offset++) {
      if (days[offset] === DAY_CHARS.free) counts[offset]! += partySize;
    }
  }
  return counts;
}

/** An answer counts while the window stays inside the one that it was given for. */
export function answerCovers(answeredFor: Span | null, window: Span): boolean {
  return answeredFor !== null && spanCovers(answeredFor, window);
}
