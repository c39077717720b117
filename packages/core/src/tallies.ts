import { countPeople, DAY_CHARS } from './availability.ts';
import {
  addDays,
  daysBetween,
  spanFrom,
  weekdayOf,
  type Day,
  type Span,
  type Weekday,
} from './days.ts';
import type { Candidate, Rankable } from './model.ts';

/** A candidate without the cost of its dates. `offset` is its start within the window. */
interface Tally extends Omit<Candidate, keyof Span> {
  offset: number;
}

const { unavailable: UNAVAILABLE, maybe: MAYBE } = DAY_CHARS;

/** The counts of every span that starts today or later on an allowed weekday, by date. */
export function tallySpans({ group, members }: Rankable, today: Day): Tally[] {
  const { windowStart, windowEnd, tripLength, minHeadcount, startWeekdays } = group;
  const windowDays = daysBetween(windowStart, windowEnd) + 1;
  const firstWeekday = weekdayOf(windowStart);
  const people = countPeople(members);
  const cursors = members.map(({ userId, days, partySize = 1, required = false }) => ({
    userId,
    // With a mark of each kind past the window's end, every search finds one.
    marks: days.padEnd(windowDays) + UNAVAILABLE + MAYBE,
    partySize,
    required,
    nextUnavailable: -1,
    nextMaybe: -1,
  }));

  const tallies: Tally[] = [];
  const missing: string[] = [];
  const pastDays = Math.max(0, daysBetween(windowStart, today));
  for (let offset = pastDays; offset + tripLength <= windowDays; offset++) {
    const weekday = (((firstWeekday + offset - 1) % 7) + 1) as Weekday;
    if (startWeekdays && !startWeekdays.includes(weekday)) continue;

    const until = offset + tripLength;
    let missingCount = 0;
    let availableCount = people;
    let maybeCount = 0;
    let hasRequired = true;
    for (let index = 0; index < cursors.length; index++) {
      const cursor = cursors[index]!;
      // A member's next mark is looked for again only once the start has passed it.
      if (cursor.nextUnavailable < offset)
        cursor.nextUnavailable = cursor.marks.indexOf(UNAVAILABLE, offset);
      if (cursor.nextUnavailable < until) {
        missing[missingCount++] = cursor.userId;
        availableCount -= cursor.partySize;
        if (cursor.required) hasRequired = false;
      } else {
        if (cursor.nextMaybe < offset) cursor.nextMaybe = cursor.marks.indexOf(MAYBE, offset);
        if (cursor.nextMaybe < until) maybeCount += cursor.partySize;
      }
    }

    const meetsHeadcount = availableCount >= minHeadcount;
    tallies.push({
      offset,
      availableCount,
      maybeCount,
      unavailableUserIds: missing.slice(0, missingCount),
      meetsHeadcount,
      qualifies: meetsHeadcount && hasRequired,
    });
  }
  return tallies;
}

export function byRank(a: Tally, b: Tally): number {
  if (a.qualifies !== b.qualifies) return a.qualifies ? -1 : 1;
  // The start is compared too, since sorting is not stable on every Hermes.
  return b.availableCount - a.availableCount || a.maybeCount - b.maybeCount || a.offset - b.offset;
}

/** The span that ranks first, at a fraction of the cost of ranking them all. */
export function bestSpan(snapshot: Rankable, today: Day): Span | null {
  const { windowStart, tripLength } = snapshot.group;
  const tallies = tallySpans(snapshot, today);
  if (tallies.length === 0) return null;
  const { offset } = tallies.reduce((best, other) => (byRank(other, best) < 0 ? other : best));
  return spanFrom(addDays(windowStart, offset), tripLength);
}
