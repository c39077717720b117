import { LIMITS } from '../limits.ts';
import { CalendarError } from './calendar-error.ts';

/** The lines of each VTIMEZONE of one VCALENDAR. */
export type RawZones = string[][];

/** An event's unfolded lines, by property name in upper case, without those of its alarms. */
export interface RawEvent {
  line: number;
  lines: Map<string, string[]>;
  zones: RawZones;
}

const PROPERTIES =
  /^(UID|SEQUENCE|SUMMARY|STATUS|TRANSP|DTSTART|DTEND|DURATION|RRULE|RDATE|EXDATE|RECURRENCE-ID|X-MICROSOFT-CDO-(?:BUSYSTATUS|ALLDAYEVENT))[;:]/i;
const BOUNDARY = /^(BEGIN|END):\s*([\w-]+)$/i;
const LINES_PER_STEP = 2000;

/**
 * Cuts a file into events and zones, yielding the share done. ical.js would parse all of it in one go and
 * give up at the first bad line, so it gets single lines, and only those that matter.
 */
export function* scanCalendar(text: string): Generator<number, RawEvent[]> {
  if (text.length > LIMITS.calendarFileBytes) throw new CalendarError('too_large');
  if (text.startsWith('PK\u0003\u0004')) throw new CalendarError('zip');
  if (!/^\uFEFF*[ \t]*BEGIN:VCALENDAR/im.test(text)) throw new CalendarError('not_calendar');

  const collector = createCollector();
  const physicalLine = /([^\r\n]*)(?:\r*\n|\r+|$)/y;
  let unfolded = '';
  let unfoldedFrom = 0;
  for (let number = 1; physicalLine.lastIndex < text.length; number++) {
    const line = physicalLine.exec(text)![1]!;
    if (line[0] === ' ' || line[0] === '\t') {
      unfolded += line.slice(1);
    } else if (line) {
      collector.add(unfolded, unfoldedFrom);
      unfolded = line;
      unfoldedFrom = number;
    }
    if (number % LINES_PER_STEP === 0) yield physicalLine.lastIndex / text.length;
  }
  collector.add(unfolded, unfoldedFrom);
  return collector.finish();
}

function createCollector() {
  const events: RawEvent[] = [];
  let zones: RawZones = [];
  let event: RawEvent | null = null;
  let zone: string[] | null = null;
  /** A part of the event, such as an alarm, whose own DURATION and SUMMARY are not the event's. */
  let part: string | null = null;
  let isClosed = false;

  function begin(name: string, line: number) {
    if (name === 'VCALENDAR') {
      isClosed = false;
      zones = [];
    } else if (name === 'VTIMEZONE') zones.push((zone = []));
    else if (name !== 'VEVENT') part ??= name;
    else {
      events.push((event = { line, lines: new Map(), zones }));
      zone = part = null;
    }
  }

  function end(name: string) {
    if (name === 'VCALENDAR') isClosed = true;
    else if (name === 'VTIMEZONE') zone = null;
    else if (name === 'VEVENT') event = null;
    else if (name === part) part = null;
  }

  return {
    add(untrimmed: string, number: number) {
      // A byte-order mark counts as white space, also where two files were joined.
      const line = untrimmed.trim();
      const [, edge, component] = BOUNDARY.exec(line) ?? [];
      if (edge?.toUpperCase() === 'BEGIN') begin(component!.toUpperCase(), number);
      zone?.push(line);
      if (edge?.toUpperCase() === 'END') end(component!.toUpperCase());
      if (!event || part) return;

      const name = PROPERTIES.exec(line)?.[1]?.toUpperCase();
      if (!name) return;
      const lines = event.lines.get(name);
      if (lines) lines.push(line);
      else event.lines.set(name, [line]);
    },
    finish(): RawEvent[] {
      if (!isClosed) throw new CalendarError('cut_short');
      return events;
    },
  };
}
