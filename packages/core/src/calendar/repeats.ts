import type ICAL from 'ical.js';
import { MS_PER_DAY } from '../days.ts';
import { CalendarError } from './calendar-error.ts';
import { createDayPicker, weekStartOf } from './rule-days.ts';
import type { Rule } from './rules.ts';
import { dayNumberOf, timeOfDayMs, type Stamp } from './stamps.ts';

/** The steps that all of a file's rules may still take. A step is a repeat, or a period without one. */
export interface Budget {
  steps: number;
}

/** More than an hourly event needs for a year. */
const STEPS_PER_RULE = 20_000;
const PERIOD_MS: Record<string, number> = {
  SECONDLY: 1000,
  MINUTELY: 60_000,
  HOURLY: 3_600_000,
  DAILY: MS_PER_DAY,
  WEEKLY: 7 * MS_PER_DAY,
};
const CLOCK_PARTS = [
  { name: 'BYHOUR', unitMs: 3_600_000 },
  { name: 'BYMINUTE', unitMs: 60_000 },
  { name: 'BYSECOND', unitMs: 1000 },
] as const;

/**
 * The wall times from `fromMs` to `toMs` at which a rule repeats `start`. The iterator of ical.js is not
 * used: it cannot skip years or be stopped, and it gives wrong dates for several kinds of rule.
 */
export function repeats(
  { recur }: Rule,
  start: Stamp,
  [fromMs, toMs]: [number, number],
  budget: Budget,
  title: string,
): number[] {
  if (latestByCount(recur, start.wallMs) < fromMs) return [];
  const { interval, count, parts } = recur;
  const { numberAt, startOf } = periodsOf(recur);
  const pickDays = createDayPicker(recur, dayNumberOf(start.wallMs));

  // A series from decades ago need not be walked through. One with a COUNT must be.
  let period = numberAt(start.wallMs);
  if (!count) period += Math.max(0, Math.ceil((numberAt(fromMs) - period) / interval)) * interval;

  const found: number[] = [];
  let left = count ?? Infinity;
  for (let stepsLeft = STEPS_PER_RULE; left > 0 && startOf(period) <= toMs; period += interval) {
    const days = pickDays(dayNumberOf(startOf(period)), dayNumberOf(startOf(period + 1) - 1));
    const clock =
      start.isDate || days.length === 0 ? [0] : timesOfDay(recur, start, startOf(period));
    const steps = Math.max(1, days.length * clock.length);
    if ((stepsLeft -= steps) < 0) throw new CalendarError('endless_rule', title);
    if ((budget.steps -= steps) < 0) throw new CalendarError('too_many_events');

    const times = days.flatMap((day) => clock.map((ms) => day * MS_PER_DAY + ms));
    times.forEach((wallMs, index) => {
      const isPicked = parts.BYSETPOS?.some(
        (at) => at === index + 1 || at === index - times.length,
      );
      if (isPicked === false || wallMs < start.wallMs || left === 0) return;
      left--;
      if (wallMs >= fromMs && wallMs <= toMs) found.push(wallMs);
    });
  }
  return found;
}

/** Numbers the years, months, weeks or shorter periods by which a rule goes. */
function periodsOf(recur: ICAL.Recur) {
  const periodMs = PERIOD_MS[recur.freq];
  if (periodMs) {
    const originMs = weekStartOf(recur) * MS_PER_DAY;
    return {
      numberAt: (wallMs: number) => Math.floor((wallMs - originMs) / periodMs),
      startOf: (period: number) => originMs + period * periodMs,
    };
  }
  const months = recur.freq === 'YEARLY' ? 12 : 1;
  const monthOf = (date: Date) => (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
  return {
    numberAt: (wallMs: number) => Math.floor(monthOf(new Date(wallMs)) / months),
    startOf: (period: number) => Date.UTC(1970, period * months),
  };
}

/** A part that is finer than the period adds times to it; any other can only rule the period out. */
function timesOfDay({ freq, parts }: ICAL.Recur, start: Stamp, periodStartMs: number): number[] {
  let times = [0];
  for (const { name, unitMs } of CLOCK_PARTS) {
    const isFiner = unitMs < (PERIOD_MS[freq] ?? Infinity);
    const own = Math.floor(timeOfDayMs(isFiner ? start.wallMs : periodStartMs) / unitMs) % 60;
    const values = parts[name]?.filter((value) => isFiner || value === own);
    const sorted = values ? [...new Set(values)].sort((a, b) => a - b) : [own];
    times = times.flatMap((ms) => sorted.map((value) => ms + value * unitMs));
  }
  return times;
}

/** A time by which a rule's COUNT has surely run out, where that is plain without walking through it. */
function latestByCount({ freq, interval, count, parts }: ICAL.Recur, startMs: number): number {
  const matchesEveryPeriod = Object.keys(parts).every(
    (part) => freq === 'WEEKLY' && part === 'BYDAY',
  );
  const periodMs = (PERIOD_MS[freq] ?? Infinity) * interval;
  return count && matchesEveryPeriod ? startMs + (count + 1) * periodMs : Infinity;
}
