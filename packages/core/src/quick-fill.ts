import { statusOn } from './availability.ts';
import { daysOf, weekdayOf, type Day, type Span, type Weekday } from './days.ts';
import type { GroupBasics, MarkChange } from './model.ts';
import { windowOf } from './settings.ts';

type Windowed = Pick<GroupBasics, 'windowStart' | 'windowEnd'>;
type Status = MarkChange['status'];

/** One member's marks in one trip. */
export interface OwnMarks {
  group: Windowed;
  days: string;
}

/** The days that two spans share; null if there are none. */
export function sharedSpan(a: Span, b: Span): Span | null {
  const start = a.start > b.start ? a.start : b.start;
  const end = a.end < b.end ? a.end : b.end;
  return start <= end ? { start, end } : null;
}

/** The part of a window that is not past; null once all of it is. */
export function markableSpan(window: Span, today: Day): Span | null {
  return sharedSpan(window, { start: today, end: window.end });
}

export function fillSpan(span: Span, status: Status): MarkChange[] {
  return daysOf(span).map((date) => ({ date, status }));
}

/** "Never Monday to Thursday". The other weekdays stay as they are. */
export function fillWeekdays(
  span: Span,
  weekdays: readonly Weekday[],
  status: Status,
): MarkChange[] {
  return fillSpan(span, status).filter(({ date }) => weekdays.includes(weekdayOf(date)));
}

/** "I can only do these days": they become Free, and all the others Unavailable. */
export function onlyTheseDays(span: Span, possible: ReadonlySet<Day>): MarkChange[] {
  return daysOf(span).map((date) => ({ date, status: possible.has(date) ? null : 'unavailable' }));
}

/** Drops a Maybe that would fall on an Unavailable day: a broad doubt does not undo a firm no. */
export function keepingFirmMarks(
  { group, days }: OwnMarks,
  changes: readonly MarkChange[],
): MarkChange[] {
  return changes.filter(
    ({ date, status }) => status !== 'maybe' || statusOn(group, days, date) !== 'unavailable',
  );
}

/** The marks of another trip that fall within `span`. Its free days say nothing, so they clear nothing. */
export function marksToCopy(span: Span, from: OwnMarks): MarkChange[] {
  const shared = sharedSpan(span, windowOf(from.group));
  return (shared ? daysOf(shared) : []).flatMap((date) => {
    const status = statusOn(from.group, from.days, date);
    return status === 'free' ? [] : [{ date, status }];
  });
}
