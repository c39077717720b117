import { readCalendarInSteps } from './read.ts';
import type { CalendarView, EventProblem, Occurrence } from './types.ts';

export { CalendarError } from './calendar-error.ts';
export * from './proposals.ts';
export { readCalendarInSteps } from './read.ts';
export type * from './types.ts';

/**
 * Every occurrence in an iCalendar text that touches the view, by first day. The array's `problems` lists
 * the events that could not be read. Throws a `CalendarError` for a file that cannot be used at all.
 */
export function readCalendar(
  text: string,
  view: CalendarView,
): Occurrence[] & { readonly problems: EventProblem[] } {
  const steps = readCalendarInSteps(text, view);
  let step = steps.next();
  while (!step.done) step = steps.next();
  const { occurrences, problems } = step.value;
  return Object.defineProperty(Object.assign(occurrences, { problems }), 'problems', {
    enumerable: false,
  });
}
