import ICAL from 'ical.js';
import { MS_PER_DAY } from '../days.ts';
import { CalendarError } from './calendar-error.ts';
import type { Zone } from './intl-zone.ts';
import { belongsToRule } from './rule-faults.ts';
import { parseStamp, type Stamp } from './stamps.ts';

/** ical.js repeats the wall time. UNTIL is kept apart from it, since it may be in another zone. */
export interface Rule {
  recur: ICAL.Recur;
  until: Stamp | null;
}

/** The steps that all of a file's rules may still take. */
export interface Budget {
  steps: number;
}

/** More than an hourly event needs for a year. */
const STEPS_PER_RULE = 20_000;
const LONGEST_INTERVAL = 1000;
const UNDERSTOOD_PART =
  /^(?:$|X-|RSCALE=GREGORIAN|(?:FREQ|INTERVAL|COUNT|UNTIL|WKST|BY(?:SECOND|MINUTE|HOUR|DAY|MONTHDAY|YEARDAY|MONTH|SETPOS))=)/;
/** The 20th Monday of the year, which ical.js takes for every Monday. */
const MISREAD_PART = /\d\d(?:MO|TU|WE|TH|FR|SA|SU)/;
const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const PERIOD_MS: Record<string, number> = {
  SECONDLY: 1000,
  MINUTELY: 60_000,
  HOURLY: 3_600_000,
  DAILY: MS_PER_DAY,
  WEEKLY: 7 * MS_PER_DAY,
};

export function parseRule(value: string, zone: Zone): Rule {
  const parts = value.toUpperCase().replace(/\s/g, '').split(';');
  const until = parts.find((part) => /^UNTIL=./.test(part))?.slice('UNTIL='.length);
  const known = parts.filter((part) => /^(FREQ|INTERVAL|COUNT|WKST|BY[A-Z]+)=[^=]/.test(part));
  const recur = ICAL.Recur.fromString(known.join(';'));
  if (!recur.freq || recur.interval > LONGEST_INTERVAL) throw new RangeError(`${value} is no rule`);
  // Wrong dates are worse than an event that is reported as unread.
  if (parts.some((part) => !UNDERSTOOD_PART.test(part) || MISREAD_PART.test(part))) {
    throw new RangeError(`${value} is not supported`);
  }
  if (recur.count !== null && recur.count < 1) recur.count = null;
  for (const name of ['BYMONTH', 'BYMONTHDAY', 'BYHOUR', 'BYMINUTE', 'BYSECOND'] as const) {
    recur.parts[name]?.sort((a, b) => a - b);
  }
  return { recur, until: until ? parseStamp(until, zone) : null };
}

/** The wall times at which a rule repeats `start`, from about `fromMs` and up to `toMs`. */
export function repeats(
  { recur }: Rule,
  start: Stamp,
  [fromMs, toMs]: [number, number],
  budget: Budget,
  title: string,
): number[] {
  if (namesNoDate(recur)) throw new CalendarError('impossible_rule', title);
  if (latestByCount(recur, start.wallMs) < fromMs) return [];

  // The count is kept here, so that a date which does not belong uses none of it up.
  const bounded = Object.assign(recur.clone(), { until: timeAt(toMs), count: null });
  const first = timeAt(skipAhead(recur, start.wallMs, fromMs));
  const iterator = bounded.iterator(first);

  // Its search for the next date has no limit of its own, but asks this at every step.
  const matches = iterator.check_contracting_rules.bind(iterator);
  let steps = 0;
  iterator.check_contracting_rules = () => {
    if (++steps > STEPS_PER_RULE) throw new CalendarError('endless_rule', title);
    if (--budget.steps < 0) throw new CalendarError('too_many_events');
    return wallOf(iterator.last) > toMs || matches();
  };

  const found: number[] = [];
  let left = recur.count ?? Infinity;
  for (let time = iterator.next(); time && left > 0; time = iterator.next()) {
    if (!belongsToRule(recur, first, time)) continue;
    left--;
    if (wallOf(time) >= fromMs) found.push(wallOf(time));
  }
  return found;
}

/** A time by which a rule's COUNT has surely run out, where that is plain without walking through it. */
function latestByCount({ freq, interval, count, parts }: ICAL.Recur, startMs: number): number {
  const matchesEveryPeriod = Object.keys(parts).every(
    (part) => freq === 'WEEKLY' && part === 'BYDAY',
  );
  const periodMs = (PERIOD_MS[freq] ?? Infinity) * interval;
  return count && matchesEveryPeriod ? startMs + (count + 1) * periodMs : Infinity;
}

/** A daily event from ten years ago need not be walked through. One with a COUNT must be. */
function skipAhead({ freq, interval, count }: ICAL.Recur, startMs: number, toMs: number): number {
  const periodMs = (PERIOD_MS[freq] ?? 0) * interval;
  if (count || !periodMs) return startMs;
  return startMs + Math.max(0, Math.floor((toMs - startMs) / periodMs) - 1) * periodMs;
}

function namesNoDate({ parts: { BYMONTH, BYMONTHDAY } }: ICAL.Recur): boolean {
  if (!BYMONTH || !BYMONTHDAY) return false;
  return BYMONTH.every((month) =>
    BYMONTHDAY.every((day) => Math.abs(day) > MONTH_LENGTHS[month - 1]!),
  );
}

function timeAt(wallMs: number): ICAL.Time {
  return ICAL.Time.fromJSDate(new Date(wallMs), true);
}

function wallOf({ year, month, day, hour, minute, second }: ICAL.Time): number {
  return Date.UTC(year, month - 1, day, hour, minute, second);
}
