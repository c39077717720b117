import { MS_PER_DAY } from '../days.ts';
import type { IntlZone, Zone } from './intl-zone.ts';
import { keywordOf, propertiesOf, titleOf, type Property } from './properties.ts';
import { parseRule, type Rule } from './rules.ts';
import type { RawEvent } from './scan.ts';
import {
  dayNamedBy,
  lengthBetween,
  NO_LENGTH,
  parseLength,
  parseStamp,
  timeOfDayMs,
  totalMs,
  type Length,
  type Stamp,
} from './stamps.ts';
import type { EventDetails } from './types.ts';

export interface Timing {
  start: Stamp;
  length: Length;
}

export interface CalendarEvent extends Timing {
  details: EventDetails;
  rules: Rule[];
  added: Timing[];
  removed: Stamp[];
  /** Set on an event that stands in for one instance of a series, or for that one and all later. */
  replaces: { instance: Stamp; andLater: boolean } | null;
}

export interface Clocks {
  viewer: IntlZone;
  zoneNamed(tzid: string): Zone;
}

/** Throws if a date, length or rule cannot be understood. */
export function parseEvent(raw: RawEvent, clocks: Clocks): CalendarEvent {
  const zoneOf = ({ params, value }: Property, floating: Zone) =>
    params.tzid !== undefined && /T/i.test(value) ? clocks.zoneNamed(params.tzid) : floating;
  const stampOf = (property: Property | undefined, floating: Zone) =>
    property && parseStamp(property.value, zoneOf(property, floating));
  const listOf = (name: string, floating: Zone) =>
    propertiesOf(raw, name).flatMap((property) =>
      property.value
        .split(',')
        .filter((value) => value.trim())
        .map((value) => ({ value, zone: zoneOf(property, floating) })),
    );

  const [recurrenceId] = propertiesOf(raw, 'RECURRENCE-ID');
  let start = stampOf(propertiesOf(raw, 'DTSTART')[0] ?? recurrenceId, clocks.viewer);
  if (!start) throw new RangeError('The event has no start');
  const { zone } = start;
  let end = stampOf(propertiesOf(raw, 'DTEND')[0], zone);

  if (keywordOf(raw, 'X-MICROSOFT-CDO-ALLDAYEVENT') === 'TRUE') {
    start = asDate(start, clocks.viewer);
    end &&= asDate(end, clocks.viewer);
  }
  const written = end
    ? lengthBetween(start, end)
    : parseLength(keywordOf(raw, 'DURATION') ?? 'P0D');
  const length = totalMs(written) > 0 ? written : NO_LENGTH;

  return {
    start,
    length,
    details: {
      title: titleOf(raw),
      transparent: keywordOf(raw, 'TRANSP') === 'TRANSPARENT',
      status: keywordOf(raw, 'STATUS'),
      busyStatus: keywordOf(raw, 'X-MICROSOFT-CDO-BUSYSTATUS'),
    },
    rules: propertiesOf(raw, 'RRULE').map(({ value }) => parseRule(value, zone)),
    added: listOf('RDATE', zone).map(({ value, zone }) =>
      parseAdded(value, zone, { start, length }, clocks.viewer),
    ),
    removed: listOf('EXDATE', zone).map(({ value, zone }) => parseStamp(value, zone)),
    replaces: recurrenceId
      ? {
          instance: stampOf(recurrenceId, zone)!,
          andLater: recurrenceId.params.range?.toUpperCase() === 'THISANDFUTURE',
        }
      : null,
  };
}

function asDate(stamp: Stamp, viewer: IntlZone): Stamp {
  return { wallMs: dayNamedBy(stamp, viewer) * MS_PER_DAY, isDate: true, zone: viewer };
}

/** An RDATE is a period with a length of its own, or another start for the usual length. */
function parseAdded(value: string, zone: Zone, usual: Timing, viewer: IntlZone): Timing {
  const [from = '', until] = value.split('/');
  const start = parseStamp(from, zone);
  if (until) {
    const isLength = /P/i.test(until);
    return {
      start,
      length: isLength ? parseLength(until) : lengthBetween(start, parseStamp(until, zone)),
    };
  }
  if (usual.start.isDate) return { ...usual, start: asDate(start, viewer) };
  if (!start.isDate) return { ...usual, start };
  const wallMs = start.wallMs + timeOfDayMs(usual.start.wallMs);
  return { ...usual, start: { ...usual.start, wallMs } };
}
