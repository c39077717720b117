import ICAL from 'ical.js';
import type { RawEvent } from './scan.ts';

export interface Property {
  params: { tzid?: string; range?: string };
  value: string;
}

// With no types declared, ical.js leaves each value as it was written instead of refusing a sloppy one.
const UNTYPED = { name: 'untyped', value: {}, param: {}, property: {}, propertyGroups: false };

/** Exporters leave a zone such as `(UTC+01:00) Amsterdam` or `GMT+05:30` unquoted, although it holds a colon. */
const UNQUOTED_ZONE = /;TZID=(\([^:"]*:\d\d\)[^:"]*|(?:UTC|GMT)[+-]\d\d?:\d\d):/i;

function parseProperty(line: string): Property {
  const mended = line.replace(UNQUOTED_ZONE, ';TZID="$1":');
  const [, params, , value] = ICAL.parse.property(mended, UNTYPED) as [
    name: string,
    params: Property['params'],
    type: string,
    value: string,
  ];
  return { params, value: value.trim() };
}

/** An event's properties of one name. Those without a value, such as `RRULE:`, count as absent. */
export function propertiesOf({ lines }: RawEvent, name: string): Property[] {
  return (lines.get(name) ?? []).map(parseProperty).filter(({ value }) => value !== '');
}

/** The first value of a name, without the cost of parsing its parameters. Never fails. */
export function rawValueOf({ lines }: RawEvent, name: string): string {
  return (lines.get(name)?.[0] ?? '').replace(/^[^:"]*(?:"[^"]*"[^:"]*)*:/, '').trim();
}

export function keywordOf(event: RawEvent, name: string): string | null {
  return rawValueOf(event, name).toUpperCase() || null;
}

export function unescapeText(value: string): string {
  return value.replace(/\\([\\,;]|n)/gi, (_, char: string) => (/n/i.test(char) ? ' ' : char));
}

export function titleOf(event: RawEvent): string {
  return unescapeText(rawValueOf(event, 'SUMMARY')).trim();
}
