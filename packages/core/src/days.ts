/** A calendar date, `YYYY-MM-DD`. Two days compare correctly as strings. */
export type Day = string;

/** Days since 1970-01-01: the form in which dates are counted. */
export type DayNumber = number;

/** ISO weekday: 1 is Monday, 7 is Sunday. */
export type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;

/** Consecutive days, both ends included. */
export interface Span {
  start: Day;
  end: Day;
}

export const MS_PER_DAY = 86_400_000;
const MS_PER_HOUR = 3_600_000;

export function toDayNumber(day: Day): DayNumber {
  return Date.parse(`${day}T00:00:00Z`) / MS_PER_DAY;
}

export function toDay(dayNumber: DayNumber): Day {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** True for a date that exists, in the years 1000–2999. The round trip refuses 30 February, which parsers roll over. */
export function isDay(value: unknown): value is Day {
  if (typeof value !== 'string' || !/^[12]\d{3}-\d{2}-\d{2}$/.test(value)) return false;
  const dayNumber = toDayNumber(value);
  return Number.isInteger(dayNumber) && toDay(dayNumber) === value;
}

export function addDays(day: Day, count: number): Day {
  return toDay(toDayNumber(day) + count);
}

/** How many days `to` lies after `from`; negative when it lies before. */
export function daysBetween(from: Day, to: Day): number {
  return toDayNumber(to) - toDayNumber(from);
}

export function spanLength({ start, end }: Span): number {
  return daysBetween(start, end) + 1;
}

export function spanFrom(start: Day, length: number): Span {
  return { start, end: addDays(start, length - 1) };
}

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => String(index + 1).padStart(2, '0'));

/** Goes month by month, since formatting a Date is slow. */
export function daysOf(span: Span): Day[] {
  const days: Day[] = [];
  const [first, length] = [toDayNumber(span.start), spanLength(span)];
  while (days.length < length) {
    const date = new Date((first + days.length) * MS_PER_DAY);
    const month = date.toISOString().slice(0, 8);
    const monthEnd = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, 0));
    const rest = DAYS_OF_MONTH.slice(date.getUTCDate() - 1, monthEnd.getUTCDate());
    for (const dayOfMonth of rest.slice(0, length - days.length)) days.push(month + dayOfMonth);
  }
  return days;
}

export function spanHas(span: Span, day: Day): boolean {
  return span.start <= day && day <= span.end;
}

export function spanCovers(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

export function spansOverlap(a: Span, b: Span): boolean {
  return a.start <= b.end && b.start <= a.end;
}

/** The span from one day to another, whichever comes first. */
export function spanBetween(a: Day, b: Day): Span {
  return a <= b ? { start: a, end: b } : { start: b, end: a };
}

/** The day itself if the span has it, else the span's nearer end. */
export function nearestDayIn(span: Span, day: Day): Day {
  if (day < span.start) return span.start;
  return day > span.end ? span.end : day;
}

export function weekdayOf(day: Day): Weekday {
  // Day number 0 was a Thursday.
  return (((((toDayNumber(day) + 3) % 7) + 7) % 7) + 1) as Weekday;
}

/** The date at an instant, on a clock that runs `utcOffsetMinutes` ahead of UTC. */
export function dayAt(instantMs: number, utcOffsetMinutes: number): Day {
  return toDay(Math.floor((instantMs + utcOffsetMinutes * 60_000) / MS_PER_DAY));
}

/** Today in the last zone to reach it (UTC−12): every earlier day is past for everyone. */
export function earliestToday(instantMs: number): Day {
  return dayAt(instantMs - 12 * MS_PER_HOUR, 0);
}
