import { addDays, daysOf, weekdayOf, type Day, type Span, type Weekday } from '@tripspan/core';

/** The whole month in which a day lies, or the one that is `ahead` months later. */
export function monthOf(day: Day, ahead = 0): Span {
  const firstDay = (count: number) => {
    const index = Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1 + count;
    return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}-01`;
  };
  return { start: firstDay(ahead), end: addDays(firstDay(ahead + 1), -1) };
}

/** Every month that a span touches. */
export function monthsOf(span: Span): Span[] {
  const months: Span[] = [];
  for (let month = monthOf(span.start); month.start <= span.end; month = monthOf(month.start, 1)) {
    months.push(month);
  }
  return months;
}

/** The seven weekdays in the order of a calendar's columns. */
export function weekdaysFrom(weekStart: Weekday): Weekday[] {
  return Array.from({ length: 7 }, (_, column) => (((weekStart - 1 + column) % 7) + 1) as Weekday);
}

/** From 0 to 6. */
export function columnOf(day: Day, weekStart: Weekday): number {
  return (weekdayOf(day) - weekStart + 7) % 7;
}

export type Week = (Day | null)[];

/** A month as rows of seven, with null before its first day and after its last. */
export function weeksOf(month: Span, weekStart: Weekday): Week[] {
  const days = daysOf(month);
  const blanks = columnOf(month.start, weekStart);
  return Array.from({ length: Math.ceil((blanks + days.length) / 7) }, (_, row) =>
    Array.from({ length: 7 }, (_, column) => days[row * 7 + column - blanks] ?? null),
  );
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}
