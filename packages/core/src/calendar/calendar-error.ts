import { LIMITS } from '../limits.ts';

const CAUSES = {
  too_large: `The file is larger than ${LIMITS.calendarFileBytes / 2 ** 20} MB`,
  zip: 'The file is a zip archive: unpack it and choose the .ics file inside',
  not_calendar: 'The file is not a calendar: it has no BEGIN:VCALENDAR line',
  cut_short: 'The file is cut short: it has no END:VCALENDAR line',
  endless_rule: 'An event repeats too often to be read',
  too_many_events: 'The calendar has too many repeating events to be read',
};

/** The file as a whole is refused. */
export class CalendarError extends Error {
  override readonly name = 'CalendarError';
  readonly reason: keyof typeof CAUSES;
  /** The event at fault, if it is one event. */
  readonly title: string;

  constructor(reason: keyof typeof CAUSES, title = '') {
    super(title ? `${CAUSES[reason]}: ${title}` : CAUSES[reason]);
    this.reason = reason;
    this.title = title;
  }
}
