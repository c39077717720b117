import { MS_PER_DAY } from '../days.ts';

/** A "wall" time is what a clock shows, counted in milliseconds as if that clock were in UTC. */
export interface Zone {
  toInstant(wallMs: number): number;
}

export interface IntlZone extends Zone {
  toWall(instantMs: number): number;
}

export const UTC: Zone = { toInstant: (wallMs) => wallMs };

/** Throws for an unknown name. It reads offsets from formatted text, which is all that Hermes offers. */
export function intlZone(timeZone: string): IntlZone {
  const formatter = new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    second: 'numeric',
  });

  function askOffset(instantMs: number): number {
    const [month, day, year, hour, minute, second] = formatter
      .format(instantMs)
      .match(/\d+/g)!
      .map(Number);
    const wallMs = Date.UTC(year!, month! - 1, day, hour! % 24, minute, second);
    return wallMs - Math.floor(instantMs / 1000) * 1000;
  }

  // Formatting is slow, and on all but two days a year one offset holds from midnight to midnight.
  const atMidnight = new Map<number, number>();
  function offsetOnDay(dayNumber: number): number {
    const offset = atMidnight.get(dayNumber) ?? askOffset(dayNumber * MS_PER_DAY);
    atMidnight.set(dayNumber, offset);
    return offset;
  }
  function offsetAt(instantMs: number): number {
    const dayNumber = Math.floor(instantMs / MS_PER_DAY);
    const offset = offsetOnDay(dayNumber);
    return offset === offsetOnDay(dayNumber + 1) ? offset : askOffset(instantMs);
  }

  return {
    toWall: (instantMs) => instantMs + offsetAt(instantMs),
    // As RFC 5545 asks, a time that a clock change skips or repeats takes the offset from before it.
    toInstant(wallMs) {
      const before = offsetAt(wallMs - MS_PER_DAY);
      if (offsetAt(wallMs - before) === before) return wallMs - before;
      const after = offsetAt(wallMs + MS_PER_DAY);
      return wallMs - (offsetAt(wallMs - after) === after ? after : before);
    },
  };
}
