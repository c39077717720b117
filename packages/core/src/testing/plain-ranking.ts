import type { Day } from '../days.ts';
import type { Candidate, Rankable } from '../model.ts';

/** The window's dates, found by stepping a calendar rather than by the arithmetic under test. */
export function plainDates({ windowStart, windowEnd }: Rankable['group']): Day[] {
  const dates = [];
  for (
    const date = new Date(windowStart);
    date <= new Date(windowEnd);
    date.setUTCDate(date.getUTCDate() + 1)
  ) {
    dates.push(date.toISOString().slice(0, 10));
  }
  return dates;
}

/** The ranking rules read day by day, with no thought for speed. */
export function plainRanking({ group, members }: Rankable, today: Day): Candidate[] {
  const dates = plainDates(group);
  const people = (some: Rankable['members']) =>
    some.reduce((sum, one) => sum + (one.partySize ?? 1), 0);
  const candidates: Candidate[] = [];

  for (const [index, start] of dates.entries()) {
    const span = dates.slice(index, index + group.tripLength);
    const weekday = new Date(start).getUTCDay() || 7;
    if (span.length < group.tripLength || start < today) continue;
    if (group.startWeekdays && !group.startWeekdays.some((allowed) => allowed === weekday))
      continue;

    const marked = (mark: string) =>
      members.filter(({ days }) => span.some((date) => days[dates.indexOf(date)] === mark));
    const unavailable = marked('u');
    const availableCount = people(members.filter((one) => !unavailable.includes(one)));
    const meetsHeadcount = availableCount >= group.minHeadcount;
    candidates.push({
      start,
      end: span.at(-1)!,
      availableCount,
      maybeCount: people(marked('m').filter((one) => !unavailable.includes(one))),
      unavailableUserIds: unavailable.map(({ userId }) => userId),
      meetsHeadcount,
      qualifies: meetsHeadcount && unavailable.every(({ required }) => !required),
    });
  }

  // Stable sorts, from the weakest rule to the strongest; the list is already by start.
  return candidates
    .sort((a, b) => a.maybeCount - b.maybeCount)
    .sort((a, b) => b.availableCount - a.availableCount)
    .sort((a, b) => Number(b.qualifies) - Number(a.qualifies));
}
