import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import { intlZone, type Zone } from './intl-zone.ts';
import { unescapeText } from './properties.ts';

const REGIONS = ['Europe', 'America', 'Asia', 'Australia', 'Africa', 'Pacific', 'Atlantic'];
/** The only rules that a real zone has. ical.js would expand any other without a limit. */
const ZONE_RULE =
  /^RRULE:(?=.*FREQ=YEARLY)(?=.*BYMONTH=)(?:(?:FREQ|INTERVAL|UNTIL|COUNT|WKST|BYMONTH|BYDAY|BYMONTHDAY)=[^;]*;?)+$/i;
const LAST_EXPANDED_MS = Date.UTC(2200, 0);

/** Finds the zone that a TZID means; null if nothing in the name or the file says. */
export function createZoneFinder(definitions: readonly string[][]): (tzid: string) => Zone | null {
  const defined = new Map(definitions.map((lines) => [nameOf(lines), lines]));
  const found = new Map<string, Zone | null>();

  function find(name: string): Zone | null {
    // Exporters trim their definitions to a few years, so the device's own data comes first.
    const path = /[^/]+\/[^/]+$/.exec(name)?.[0];
    const threePartPath = /[^/]+\/[^/]+\/[^/]+$/.exec(name)?.[0];
    return (
      firstKnown([threePartPath, path]) ??
      definedZone(defined.get(name.toLowerCase())) ??
      firstKnown([...findIana(name), name.replace('tzone://Microsoft/', '')]) ??
      describedZone(name)
    );
  }

  return (tzid) => {
    if (!found.has(tzid)) found.set(tzid, find(unescapeText(tzid).trim()));
    return found.get(tzid) ?? null;
  };
}

function nameOf(lines: readonly string[]): string {
  const line = lines.find((line) => /^TZID[;:]/i.test(line)) ?? '';
  return unescapeText(line.slice(line.indexOf(':') + 1))
    .replaceAll('"', '')
    .trim()
    .toLowerCase();
}

function firstKnown(names: readonly (string | undefined)[]): Zone | null {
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
  const needed = lines?.filter((line) => /^(BEGIN|END|DTSTART|TZOFFSET|RRULE:.|RDATE)/i.test(line));
  if (!needed || needed.some((line) => /^RRULE/i.test(line) && !ZONE_RULE.test(line))) return null;
  try {
    const zone = new ICAL.Timezone(ICAL.Component.fromString(needed.join('\n').toUpperCase()));
    const toInstant = (wallMs: number) => {
      const wall = ICAL.Time.fromJSDate(new Date(Math.min(wallMs, LAST_EXPANDED_MS)), true);
      return wallMs - zone.utcOffset(wall) * 1000;
    };
    // The first use expands the definition, and shows whether it holds anything.
    toInstant(0);
    return zone.changes.length > 0 ? { toInstant } : null;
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
    firstKnown(findIana(places.replace(/Time \(.*/, 'Standard Time').trim())) ??
    firstKnown(cities.flatMap((city) => REGIONS.map((region) => `${region}/${city}`))) ?? {
      toInstant: (wallMs) => wallMs - offsetMs,
    }
  );
}
