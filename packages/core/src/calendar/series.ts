import { MS_PER_DAY, type DayNumber } from '../days.ts';
import type { CalendarEvent, Timing } from './events.ts';
import { UTC, type IntlZone } from './intl-zone.ts';
import { repeats, type Budget } from './repeats.ts';
import type { Rule } from './rules.ts';
import {
  dayNamedBy,
  dayNumberOf,
  instantOf,
  timeOfDayMs,
  totalMs,
  wallTimeIn,
  type Stamp,
} from './stamps.ts';
import type { EventDetails } from './types.ts';

export interface Instance extends Timing {
  details: EventDetails;
  yearly: boolean;
}

export interface Scope {
  viewer: IntlZone;
  /** The view in wall time, widened by more than any two zones differ. */
  fromMs: number;
  toMs: number;
  budget: Budget;
}

/** Whether something may touch the view, judged without the cost of converting between zones. */
export function isNear(
  { start, length }: Timing,
  { fromMs, toMs }: Pick<Scope, 'fromMs' | 'toMs'>,
): boolean {
  return start.wallMs <= toMs && start.wallMs + totalMs(length) >= fromMs;
}

/** The instances near the view of one event, with those that `changes` replace. */
export function instancesOf(
  series: CalendarEvent,
  changes: readonly CalendarEvent[],
  scope: Scope,
): Instance[] {
  const yearly = series.rules.some(
    ({ recur }) => recur.freq === 'YEARLY' || (recur.freq === 'MONTHLY' && recur.interval === 12),
  );
  const keyOf = (stamp: Stamp) => instanceKey(stamp, series.start, scope.viewer);
  const removed = new Set(series.removed.map(keyOf));
  const replaced = new Map(changes.map((change) => [keyOf(change.replaces!.instance), change]));
  const shifts = shiftsOf(changes, series.start, scope.viewer);

  const instances: Omit<Instance, 'yearly'>[] = [...replaced].flatMap(([key, change]) =>
    removed.has(key) ? [] : [change],
  );
  const seen = new Set<string>();
  for (const timing of timingsOf(series, shifts, scope)) {
    const { start } = timing;
    const keys = [keyOf({ ...start, isDate: true })];
    if (!start.isDate) keys.unshift(String(instantOf(start)));
    if (seen.has(keys[0]!) || keys.some((key) => removed.has(key) || replaced.has(key))) continue;
    seen.add(keys[0]!);

    const shift = shifts.find(({ sinceMs }) => sinceMs <= start.wallMs);
    instances.push(
      shift
        ? { ...shift.change, start: { ...shift.change.start, wallMs: start.wallMs + shift.byMs } }
        : { ...timing, details: series.details },
    );
  }
  return instances
    .filter((instance) => isNear(instance, scope))
    .map(({ start, length, details }) => ({
      start,
      length,
      // Outlook leaves the title out of an instance that was only moved.
      details: details.title ? details : { ...details, title: series.details.title },
      yearly,
    }));
}

/** Someone invited to single instances gets their changes without the series. The last revision of each counts. */
export function loneInstances(changes: readonly CalendarEvent[], scope: Scope): Instance[] {
  const latest = new Map(changes.map((change) => [instantOf(change.replaces!.instance), change]));
  return [...latest.values()]
    .filter((change) => isNear(change, scope))
    .map((change) => ({ ...change, yearly: false }));
}

/**
 * Exporters name an instance by its day, by that day's midnight, or by its instant in any zone. This is
 * the day, or null for an instant.
 */
function instanceDay(stamp: Stamp, seriesStart: Stamp, viewer: IntlZone): DayNumber | null {
  if (stamp.isDate || seriesStart.isDate) return dayNamedBy(stamp, viewer);
  const isMidnightOfDay =
    stamp.zone !== UTC &&
    stamp.zone === seriesStart.zone &&
    timeOfDayMs(stamp.wallMs) === 0 &&
    timeOfDayMs(seriesStart.wallMs) !== 0;
  return isMidnightOfDay ? dayNumberOf(stamp.wallMs) : null;
}

function instanceKey(stamp: Stamp, seriesStart: Stamp, viewer: IntlZone): string {
  const day = instanceDay(stamp, seriesStart, viewer);
  return day === null ? String(instantOf(stamp)) : `day ${day}`;
}

/** Both times are on the series' own clock, so that a clock change moves no later instance. */
interface Shift {
  sinceMs: number;
  byMs: number;
  change: CalendarEvent;
}

/** "This and all later" changes, the latest first. */
function shiftsOf(
  changes: readonly CalendarEvent[],
  seriesStart: Stamp,
  viewer: IntlZone,
): Shift[] {
  return changes
    .flatMap((change) => {
      if (!change.replaces?.andLater) return [];
      const { instance } = change.replaces;
      const day = instanceDay(instance, seriesStart, viewer);
      const sinceMs =
        day === null
          ? wallTimeIn(seriesStart.zone, instance)
          : day * MS_PER_DAY + timeOfDayMs(seriesStart.wallMs);
      return [{ sinceMs, byMs: change.start.wallMs - sinceMs, change }];
    })
    .sort((a, b) => b.sinceMs - a.sinceMs);
}

/** The starts that the series itself gives: its first, its rules' and its added dates. */
function timingsOf(series: CalendarEvent, shifts: readonly Shift[], scope: Scope): Timing[] {
  const { start, length, details } = series;
  let [fromMs, toMs] = [scope.fromMs - totalMs(length), scope.toMs];
  for (const { byMs, change } of shifts) {
    fromMs = Math.min(fromMs, scope.fromMs - byMs - totalMs(change.length));
    toMs = Math.max(toMs, scope.toMs - byMs);
  }

  const repeated = series.rules.flatMap((rule) => {
    const lastMs = Math.min(toMs, (rule.until?.wallMs ?? Infinity) + 2 * MS_PER_DAY);
    if (start.wallMs > lastMs || lastMs < fromMs) return [];
    return repeats(rule, start, [fromMs, lastMs], scope.budget, details.title)
      .map((wallMs) => ({ start: { ...start, wallMs }, length }))
      .filter((timing) => !isOver(rule, timing.start, scope.viewer));
  });
  return [...series.added, { start, length }, ...repeated].filter((timing) =>
    isNear(timing, { fromMs, toMs }),
  );
}

function isOver({ until }: Rule, start: Stamp, viewer: IntlZone): boolean {
  if (!until) return false;
  if (start.isDate || until.isDate) return dayNumberOf(start.wallMs) > dayNamedBy(until, viewer);
  return instantOf(start) > instantOf(until);
}
