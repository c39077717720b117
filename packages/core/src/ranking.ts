import { attendance, countPeople, DAY_CHARS } from './availability.ts';
import { daysBetween, daysOf, spansOverlap, weekdayOf, type Day, type Span } from './days.ts';
import type { Candidate, CompactMember, GroupSettings } from './model.ts';

/** What ranking reads of a compact snapshot. */
export interface Rankable {
  group: Pick<GroupSettings, 'windowStart' | 'windowEnd' | 'tripLength' | 'minHeadcount'> &
    Partial<Pick<GroupSettings, 'startWeekdays'>>;
  members: readonly (Pick<CompactMember, 'userId' | 'days'> &
    Partial<Pick<CompactMember, 'partySize' | 'required'>>)[];
}

const UNAVAILABLE = DAY_CHARS.unavailable.charCodeAt(0);
const MAYBE = DAY_CHARS.maybe.charCodeAt(0);

/** Every span that starts today or later on an allowed weekday, best first. */
export function rankCandidates({ group, members }: Rankable, today: Day): Candidate[] {
  const { tripLength, minHeadcount, startWeekdays } = group;
  const firstDay = group.windowStart > today ? group.windowStart : today;
  const pastDays = daysBetween(group.windowStart, firstDay);
  const days = daysOf({ start: firstDay, end: group.windowEnd });
  const people = countPeople(members);

  const candidates = days.slice(tripLength - 1).map((end, index): Candidate => ({
    start: days[index]!,
    end,
    availableCount: people,
    maybeCount: 0,
    unavailableUserIds: [],
    meetsHeadcount: false,
    qualifies: true,
  }));

  // One pass per member: a mark touches the span that ends here unless it lies before its start.
  for (const { userId, days: marks, partySize = 1, required = false } of members) {
    let lastUnavailable = -1;
    let lastMaybe = -1;
    for (let last = 0; last < days.length; last++) {
      const mark = marks.charCodeAt(pastDays + last);
      if (mark === UNAVAILABLE) lastUnavailable = last;
      else if (mark === MAYBE) lastMaybe = last;

      const first = last - tripLength + 1;
      if (first < 0) continue;
      const candidate = candidates[first]!;
      if (lastUnavailable >= first) {
        candidate.availableCount -= partySize;
        candidate.unavailableUserIds.push(userId);
        if (required) candidate.qualifies = false;
      } else if (lastMaybe >= first) {
        candidate.maybeCount += partySize;
      }
    }
  }

  for (const candidate of candidates) {
    candidate.meetsHeadcount = candidate.availableCount >= minHeadcount;
    candidate.qualifies &&= candidate.meetsHeadcount;
  }
  const allowed = startWeekdays
    ? candidates.filter(({ start }) => startWeekdays.includes(weekdayOf(start)))
    : candidates;
  return allowed.sort(byRank);
}

function byRank(a: Candidate, b: Candidate): number {
  // The start is compared too, since sorting is not stable on every Hermes.
  return (
    Number(b.qualifies) - Number(a.qualifies) ||
    b.availableCount - a.availableCount ||
    a.maybeCount - b.maybeCount ||
    (a.start < b.start ? -1 : 1)
  );
}

/** The counts for one span inside the window, whatever its length: a confirmed one keeps its own. */
export function assessSpan(snapshot: Rankable, span: Span): Candidate {
  const { free, maybe, unavailable } = attendance(snapshot, span);
  const availableCount = countPeople(free) + countPeople(maybe);
  const meetsHeadcount = availableCount >= snapshot.group.minHeadcount;
  return {
    start: span.start,
    end: span.end,
    availableCount,
    maybeCount: countPeople(maybe),
    unavailableUserIds: unavailable.map(({ userId }) => userId),
    meetsHeadcount,
    qualifies: meetsHeadcount && !unavailable.some(({ required }) => required),
  };
}

/** Distinct options: each span that shares no day with a better one that was kept. */
export function withoutOverlaps(ranked: readonly Candidate[]): Candidate[] {
  const kept: Candidate[] = [];
  for (const candidate of ranked) {
    if (!kept.some((better) => spansOverlap(better, candidate))) kept.push(candidate);
  }
  return kept;
}
