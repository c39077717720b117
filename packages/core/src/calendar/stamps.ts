import ICAL from 'ical.js';
import { MS_PER_DAY, type DayNumber } from '../days.ts';
import { UTC, type IntlZone, type Zone } from './intl-zone.ts';

/** A date, or a time on some zone's clock. */
export interface Stamp {
  wallMs: number;
  isDate: boolean;
  zone: Zone;
}

/** Days pass on the clock, so that a clock change does not move an event's end; hours really pass. */
export interface Length {
  wallMs: number;
  elapsedMs: number;
}

export const NO_LENGTH: Length = { wallMs: 0, elapsedMs: 0 };

const LONGEST_SECONDS = 1000 * 365 * 86_400;
const STAMP = /^([1-9]\d{3})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?(?:\.\d+)?)?(Z)?$/i;

/** The value's own shape decides whether it is a date: exporters omit or misuse `VALUE=DATE`. */
export function parseStamp(value: string, zone: Zone): Stamp {
  const [, year, month, day, hour, minute = 0, second = 0, utc] =
    STAMP.exec(value.replace(/\s/g, '')) ?? [];
  const dateMs = Date.UTC(Number(year), Number(month) - 1, Number(day));
  const clockMs = ((Number(hour ?? 0) * 60 + Number(minute)) * 60 + Number(second)) * 1000;
  // 30 February rolls over into another month.
  if (new Date(dateMs).getUTCMonth() + 1 !== Number(month) || clockMs > MS_PER_DAY) {
    throw new RangeError(`${value} is not a date`);
  }
  return { wallMs: dateMs + clockMs, isDate: hour === undefined, zone: utc ? UTC : zone };
}

export function parseLength(value: string): Length {
  // Some exporters put weeks and days behind the T.
  const mended = value.toUpperCase().replace(/PT(\d+[WD])/, 'P$1T');
  const duration = ICAL.Duration.fromString(mended);
  if (duration.isNegative) return NO_LENGTH;
  if (duration.toSeconds() > LONGEST_SECONDS) throw new RangeError(`${value} is too long`);
  const wallMs = (duration.weeks * 7 + duration.days) * MS_PER_DAY;
  return { wallMs, elapsedMs: duration.toSeconds() * 1000 - wallMs };
}

export function instantOf({ wallMs, zone }: Stamp): number {
  return zone.toInstant(wallMs);
}

/** What another zone's clock shows at a stamp. Near a clock change, the first correction can be an hour out. */
export function wallTimeIn(zone: Zone, stamp: Stamp): number {
  const corrected = (wallMs: number) => wallMs + instantOf(stamp) - zone.toInstant(wallMs);
  return corrected(corrected(stamp.wallMs));
}

export function lengthBetween(start: Stamp, end: Stamp): Length {
  return start.isDate || end.isDate || start.zone === end.zone
    ? { wallMs: end.wallMs - start.wallMs, elapsedMs: 0 }
    : { wallMs: 0, elapsedMs: instantOf(end) - instantOf(start) };
}

export function totalMs({ wallMs, elapsedMs }: Length): number {
  return wallMs + elapsedMs;
}

export function dayNumberOf(wallMs: number): DayNumber {
  return Math.floor(wallMs / MS_PER_DAY);
}

export function timeOfDayMs(wallMs: number): number {
  return wallMs - dayNumberOf(wallMs) * MS_PER_DAY;
}

/**
 * The day that a stamp stands for in an all-day series. Outlook writes the organiser's midnight in UTC,
 * and others the last second before one, so a UTC time means the midnight that is nearest to it.
 */
export function dayNamedBy({ wallMs, isDate, zone }: Stamp, viewer: IntlZone): DayNumber {
  if (isDate || zone !== UTC) return dayNumberOf(wallMs);
  const isLastSecond = (wallMs + 1000) % 60_000 === 0;
  const midnightMs = isLastSecond ? wallMs + 1000 : wallMs;
  const viewerMs = viewer.toWall(midnightMs);
  const day =
    viewerMs % MS_PER_DAY === 0 ? viewerMs / MS_PER_DAY : Math.ceil(midnightMs / MS_PER_DAY - 0.5);
  return isLastSecond ? day - 1 : day;
}
