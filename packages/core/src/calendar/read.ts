import { MS_PER_DAY, toDay, toDayNumber } from '../days.ts';
import { CalendarError } from './calendar-error.ts';
import { parseEvent, type CalendarEvent } from './events.ts';
import { intlZone, type IntlZone } from './intl-zone.ts';
import { rawValueOf, titleOf } from './properties.ts';
import { scanCalendar, type RawEvent } from './scan.ts';
import { instancesOf, isNear, loneInstances, type Instance, type Scope } from './series.ts';
import { dayNumberOf, instantOf, totalMs } from './stamps.ts';
import type { CalendarReading, CalendarView, EventProblem, Occurrence } from './types.ts';
import { groupByUid } from './uids.ts';
import { createZoneFinder } from './zones.ts';

const STEPS_PER_FILE = 300_000;
const ZONE_MARGIN_MS = 2 * MS_PER_DAY;
/** Scanning takes about this share of the time. */
const SCAN_SHARE = 0.5;

/**
 * Reads a calendar in small steps, each of which yields the share done, from 0 to 1. Throws a
 * `CalendarError` for a file that cannot be used at all.
 */
export function* readCalendarInSteps(
  text: string,
  view: CalendarView,
): Generator<number, CalendarReading> {
  const scan = scanCalendar(text);
  let scanned = scan.next();
  for (; !scanned.done; scanned = scan.next()) yield scanned.value * SCAN_SHARE;

  const viewer = intlZone(view.timeZone);
  const findZone = createZoneFinder();
  const scope: Scope = {
    viewer,
    fromMs: toDayNumber(view.start) * MS_PER_DAY - ZONE_MARGIN_MS,
    toMs: (toDayNumber(view.end) + 1) * MS_PER_DAY + ZONE_MARGIN_MS,
    budget: { steps: STEPS_PER_FILE },
  };
  const occurrences: Occurrence[] = [];
  const problems: EventProblem[] = [];
  const report = (reason: EventProblem['reason'], raw: RawEvent) =>
    problems.push({ reason, title: titleOf(raw), line: raw.line });

  /** One bad event costs only itself. */
  function attempt<Result>(raw: RawEvent, work: () => Result[]): Result[] {
    try {
      return work();
    } catch (error) {
      if (error instanceof CalendarError) throw error;
      report('unreadable', raw);
      return [];
    }
  }

  function parse(raw: RawEvent): CalendarEvent[] {
    let knowsZones = true;
    const zoneNamed = (tzid: string) => {
      const zone = findZone(tzid, raw.zones);
      knowsZones &&= zone !== null;
      return zone ?? viewer;
    };
    const event = parseEvent(raw, { viewer, zoneNamed });
    if (!knowsZones && (event.rules.length > 0 || isNear(event, scope)))
      report('unknown_zone', raw);
    return [event];
  }

  function add(instances: readonly Instance[]) {
    for (const instance of instances) {
      const occurrence = occurrenceOf(instance, viewer);
      if (occurrence.firstDay <= view.end && occurrence.lastDay >= view.start) {
        occurrences.push(occurrence);
      }
    }
  }

  // Most of a calendar is single events that ended long ago, which their text alone can show.
  const longAgo = toDay(dayNumberOf(scope.fromMs)).replaceAll('-', '');
  const isBefore = (value: string) => /^\d{8}/.test(value) && value < longAgo;
  const isPlainlyOver = (raw: RawEvent) =>
    !raw.lines.has('RRULE') &&
    !raw.lines.has('RDATE') &&
    isBefore(rawValueOf(raw, 'DTEND')) &&
    isBefore(rawValueOf(raw, 'DTSTART'));

  const groups = groupByUid(scanned.value);
  for (const [index, group] of groups.entries()) {
    const share = SCAN_SHARE + ((1 - SCAN_SHARE) * index) / groups.length;
    const changes: CalendarEvent[] = [];
    for (const raw of group.changes) {
      changes.push(...attempt(raw, () => parse(raw)));
      yield share;
    }
    if (group.series.length === 0) add(loneInstances(changes, scope));
    for (const raw of group.series) {
      if (changes.length > 0 || !isPlainlyOver(raw)) {
        add(attempt(raw, () => parse(raw).flatMap((one) => instancesOf(one, changes, scope))));
      }
      yield share;
    }
  }
  occurrences.sort((a, b) => Number(a.firstDay > b.firstDay) - Number(a.firstDay < b.firstDay));
  return { occurrences, problems };
}

const LAST_DAY = toDayNumber('9999-12-31');

function occurrenceOf({ start, length, details, yearly }: Instance, viewer: IntlZone): Occurrence {
  const endMs = start.wallMs + length.wallMs;
  // An end is exclusive, so one at midnight does not touch that day.
  const [firstMs, lastMs] = start.isDate
    ? [start.wallMs, endMs + length.elapsedMs - 1]
    : [
        viewer.toWall(instantOf(start)),
        viewer.toWall(start.zone.toInstant(endMs) + length.elapsedMs - 1),
      ];
  return {
    firstDay: toDay(dayNumberOf(firstMs)),
    lastDay: toDay(Math.min(dayNumberOf(Math.max(firstMs, lastMs)), LAST_DAY)),
    allDay: start.isDate,
    ...details,
    lengthMs: totalMs(length),
    yearly,
  };
}
