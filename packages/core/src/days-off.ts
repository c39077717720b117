import { daysOf, weekdayOf, type Day, type Span } from './days.ts';

const FRIDAY = 5;

/** The leave that a span costs someone who works Monday to Friday, except on public holidays. */
export function daysOffNeeded(span: Span, holidays: { has(day: Day): boolean }): number {
  return daysOf(span).filter((day) => weekdayOf(day) <= FRIDAY && !holidays.has(day)).length;
}
