import { addDays, spanFrom, statusAt, type Day, type DayStatus, type Span } from '@tripspan/core';

/** A member's marks as stretches of like days. `days` begins on `firstDay`. */
export function markedRuns(firstDay: Day, days: string): (Span & { status: DayStatus })[] {
  return [...days.matchAll(/(.)\1*/g)]
    .map(({ index, 0: run }) => ({
      ...spanFrom(addDays(firstDay, index), run.length),
      status: statusAt(days, index),
    }))
    .filter(({ status }) => status !== 'free');
}
