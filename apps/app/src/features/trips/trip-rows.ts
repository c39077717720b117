import type { Day, GroupSummary } from '@tripspan/core';

export interface TripRow {
  trips: GroupSummary[];
  isPast: boolean;
  startsPast: boolean;
}

const lastDayOf = ({ confirmedEnd, windowEnd }: GroupSummary) => confirmedEnd ?? windowEnd;
const firstDayOf = ({ confirmedStart, windowStart }: GroupSummary) => confirmedStart ?? windowStart;
const compare = (a: string, b: string) => Number(a > b) - Number(a < b);

/** Trips ahead, the soonest first, and then finished ones, the latest first; so many to a row. */
export function tripRows(trips: readonly GroupSummary[], today: Day, perRow: number): TripRow[] {
  const ahead = trips
    .filter((trip) => lastDayOf(trip) >= today)
    .sort((a, b) => compare(firstDayOf(a), firstDayOf(b)) || compare(a.createdAt, b.createdAt));
  const past = trips
    .filter((trip) => lastDayOf(trip) < today)
    .sort((a, b) => compare(lastDayOf(b), lastDayOf(a)) || compare(b.createdAt, a.createdAt));

  const inRows = (section: GroupSummary[], isPast: boolean) =>
    Array.from({ length: Math.ceil(section.length / perRow) }, (_, row) => ({
      trips: section.slice(row * perRow, (row + 1) * perRow),
      isPast,
      startsPast: isPast && row === 0,
    }));
  return [...inRows(ahead, false), ...inRows(past, true)];
}
