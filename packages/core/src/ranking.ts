import { attendance, countPeople, DAY_CHARS } from './availability.ts';
import {
  daysBetween,
  daysOf,
  spansOverlap,
  weekdayOf,
  type Day,
  type Span,
  type Weekday,
} from './days.ts';
import type { Candidate, CompactMember, GroupSettings } from './model.ts';

/** What ranking reads of a compact snapshot. */
export interface Rankable {
  group: Pick<GroupSettings, 'windowStart' | 'windowEnd' | 'tripLength' | 'minHeadcount'> &
    Partial<Pick<GroupSettings, 'startWeekdays'>>;
  members: readonly (Pick<CompactMember, 'userId' | 'days'> &
    Partial<Pick<CompactMember, 'partySize' | 'required'>>)[];
}

const { unavailable: UNAVAILABLE, maybe: MAYBE } = DAY_CHARS;

/** Every span that starts today or later on an allowed weekday, best first. */
export function rankCandidates({ group, members }: Rankable, today: Day): Candidate[] {
  const { tripLength, minHeadcount, startWeekdays } = group;
  const firstDay = group.windowStart > today ? group.windowStart : today;
  const pastDays = daysBetween(group.windowStart, firstDay);
  const days = daysOf({ start: firstDay, end: group.windowEnd });
  const people = countPeople(members);
  const firstWeekday = weekdayOf(firstDay);
  const trails = members.map(({ userId, days: marks, partySize = 1, required = false }) => ({
    userId,
    marks,
    partySize,
    required,
    lastUnavailable: -1,
    lastMaybe: -1,
  }));

  // One pass over the days: a member's latest marks touch the span that ends here unless they lie before its start.
  const candidates: Candidate[] = [];
  const missing: string[] = [];
  for (let last = 0; last < days.length; last++) {
    const first = last - tripLength + 1;
    const offset = pastDays + last;
    let missingCount = 0;
    let availableCount = people;
    let maybeCount = 0;
    let hasRequired = true;
    for (let index = 0; index < trails.length; index++) {
      const trail = trails[index]!;
      const mark = trail.marks[offset];
      if (mark === UNAVAILABLE) trail.lastUnavailable = last;
      else if (mark === MAYBE) trail.lastMaybe = last;

      if (trail.lastUnavailable >= first) {
        missing[missingCount++] = trail.userId;
        availableCount -= trail.partySize;
        if (trail.required) hasRequired = false;
      } else if (trail.lastMaybe >= first) {
        maybeCount += trail.partySize;
      }
    }

    if (first < 0) continue;
    const weekday = (((firstWeekday + first - 1) % 7) + 1) as Weekday;
    if (startWeekdays && !startWeekdays.includes(weekday)) continue;
    const meetsHeadcount = availableCount >= minHeadcount;
    candidates.push({
      start: days[first]!,
      end: days[last]!,
      availableCount,
      maybeCount,
      unavailableUserIds: missing.slice(0, missingCount),
      meetsHeadcount,
      qualifies: meetsHeadcount && hasRequired,
    });
  }
  return candidates.sort(byRank);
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
