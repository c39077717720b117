import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import { intlZone, type Zone } from './intl-zone.ts';
import { unescapeText } from './properties.ts';
import type { RawZones } from './scan.ts';

const REGIONS = ['Europe', 'America', 'Asia', 'Australia', 'Africa', 'Pacific', 'Atlantic'];
/** The only rules that a real zone has. ical.js would expand any other without a limit. */
const ZONE_RULE =
  /^RRULE:(?=.*FREQ=YEARLY)(?=.*BYMONTH=)(?:(?:FREQ|INTERVAL|UNTIL|COUNT|WKST|BYMONTH|BYDAY|BYMONTHDAY)=[^;]*;?)+$/i;
/** Lotus Notes repeats in the rule the time of day that DTSTART already gives. */
const TIME_PARTS = /;BY(?:HOUR|MINUTE|SECOND)=\d+/gi;
const LAST_EXPANDED_MS = Date.UTC(2200, 0);

/** Finds the zone that a TZID means in one calendar; null if neither the name nor a definition says. */
export function createZoneFinder(): (tzid: string, definitions: RawZones) => Zone | null {
  // Joined files may repeat one definition for every event, or each have a "Customized Time Zone".
  const byCalendar = new Map<RawZones, Map<string, Zone | null>>();
  const byDefinition = new Map<string, Zone | null>();

  function find(name: string, definitions: RawZones): Zone | null {
    const lines = definitions.find((lines) => nameOf(lines) === name.toLowerCase());
    const key = `${name}\n${lines?.join()}`;
    if (!byDefinition.has(key)) byDefinition.set(key, zoneOf(name, lines));
    return byDefinition.get(key) ?? null;
  }

  return (tzid, definitions) => {
    const found = byCalendar.get(definitions) ?? new Map<string, Zone | null>();
    byCalendar.set(definitions, found);
    if (!found.has(tzid)) found.set(tzid, find(unescapeText(tzid).trim(), definitions));
    return found.get(tzid) ?? null;
  };
}

function zoneOf(name: string, definition: readonly string[] | undefined): Zone | null {
  // Exporters trim their definitions to a few years, so the device's own data comes first.
  const path = name.split('/');
  return (
    firstKnown([3, 2].filter((n) => n <= path.length).map((n) => path.slice(-n).join('/'))) ??
    definedZone(definition) ??
    firstKnown([...ianaNamesOf(name), name.replace('tzone://Microsoft/', '')]) ??
    describedZone(name)
  );
}

/** For a Windows name, also as its menus and its summers have it: `Eastern Time (US & Canada)`. */
function ianaNamesOf(name: string): string[] {
  const standard = name.replace(/(?:Standard |Daylight )?Time(?: \(.*)?$/, 'Standard Time');
  return [...findIana(name), ...findIana(standard)];
}

function nameOf(lines: readonly string[]): string {
  const line = lines.find((line) => /^TZID[;:]/i.test(line)) ?? '';
  return unescapeText(line.slice(line.indexOf(':') + 1))
    .replaceAll('"', '')
    .trim()
    .toLowerCase();
}

function firstKnown(names: readonly string[]): Zone | null {
  for (const name of names) {
    try {
      if (name) return intlZone(name);
    } catch {
      // Intl has no other way to say that it does not know a name.
    }
  }
  return null;
}

function definedZone(lines: readonly string[] | undefined): Zone | null {
  const needed = lines
    ?.filter((line) => /^(BEGIN|END|DTSTART|TZOFFSET|RRULE:.|RDATE)/i.test(line))
    .map((line) => line.replace(TIME_PARTS, ''));
  if (!needed || needed.some((line) => /^RRULE/i.test(line) && !ZONE_RULE.test(line))) return null;
  try {
    const zone = new ICAL.Timezone(ICAL.Component.fromString(needed.join('\n').toUpperCase()));
    // Before the first change that a trimmed definition lists, ical.js would take the zone for UTC.
    const [first] = zone.component
      .getAllSubcomponents()
      .map((part) => ({
        start: part.getFirstPropertyValue('dtstart') as ICAL.Time,
        before: part.getFirstPropertyValue('tzoffsetfrom') as ICAL.UtcOffset,
      }))
      .sort((a, b) => a.start.compare(b.start));
    const toInstant = (wallMs: number) => {
      const wall = ICAL.Time.fromJSDate(new Date(Math.min(wallMs, LAST_EXPANDED_MS)), true);
      const isBefore = first && wall.compare(first.start) < 0;
      return wallMs - (isBefore ? first.before.toSeconds() : zone.utcOffset(wall)) * 1000;
    };
    // The first use expands the definition, and shows whether it holds anything.
    zone.utcOffset(ICAL.Time.epochTime);
    return first?.before && zone.changes.length > 0 ? { toInstant } : null;
  } catch {
    return null;
  }
}

/** A label from a Windows menu, such as `(UTC+01:00) Amsterdam, Berlin`: by its cities, else its offset. */
function describedZone(name: string): Zone | null {
  const match = /^\(?(?:UTC|GMT)\s*(?:([+-])(\d\d?)[:.]?(\d\d)?)?(?:\)(.*))?$/i.exec(name);
  if (!match) return null;
  const [, sign = '+', hours = 0, minutes = 0, places = ''] = match;
  const cities = places.split(/[,/]/).map((city) => city.trim().replaceAll(' ', '_'));
  const offsetMs = Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)) * 60_000;
  return (
    firstKnown(ianaNamesOf(places.trim())) ??
    firstKnown(cities.flatMap((city) => REGIONS.map((region) => `${region}/${city}`))) ?? {
      toInstant: (wallMs) => wallMs - offsetMs,
    }
  );
}
