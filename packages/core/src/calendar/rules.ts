import ICAL from 'ical.js';
import type { Zone } from './intl-zone.ts';
import { parseStamp, type Stamp } from './stamps.ts';

/** A rule repeats the wall time. UNTIL is kept apart from it, since it may be in another zone. */
export interface Rule {
  recur: ICAL.Recur;
  until: Stamp | null;
}

const UNDERSTOOD_PART =
  /^(?:$|X-|RSCALE=GREGORIAN|SKIP=OMIT|(?:FREQ|INTERVAL|COUNT|UNTIL|WKST|BY(?:SECOND|MINUTE|HOUR|DAY|MONTHDAY|YEARDAY|WEEKNO|MONTH|SETPOS))=)/;

export function parseRule(value: string, zone: Zone): Rule {
  const parts = value.toUpperCase().replace(/\s/g, '').split(';');
  const until = parts.find((part) => /^UNTIL=./.test(part))?.slice('UNTIL='.length);
  const known = parts.filter((part) => /^(FREQ|INTERVAL|COUNT|WKST|BY[A-Z]+)=[^=]/.test(part));
  const recur = ICAL.Recur.fromString(known.join(';'));
  if (!recur.freq) throw new RangeError(`${value} is no rule`);
  // Wrong dates are worse than an event that is reported as unread.
  if (!parts.every((part) => UNDERSTOOD_PART.test(part))) {
    throw new RangeError(`${value} is not supported`);
  }
  if (recur.count !== null && recur.count < 1) recur.count = null;
  return { recur, until: until ? parseStamp(until, zone) : null };
}
