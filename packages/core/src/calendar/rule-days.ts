import ICAL from 'ical.js';
import { MS_PER_DAY, type DayNumber } from '../days.ts';

/** From Thursday, the weekday of day number 0. */
const WEEKDAYS = ['TH', 'FR', 'SA', 'SU', 'MO', 'TU', 'WE'];

/** A month or a year: its first day, and the first of the next. */
type Stretch = [from: DayNumber, until: DayNumber];

const dateOf = (day: DayNumber) => new Date(day * MS_PER_DAY);
const daysIntoWeek = (days: number) => ((days % 7) + 7) % 7;

function monthsFrom(year: number, month: number, count: number): Stretch {
  return [Date.UTC(year, month) / MS_PER_DAY, Date.UTC(year, month + count) / MS_PER_DAY];
}

/** Whether a day falls in the nth day or week of a stretch. A negative nth counts from its end. */
function isNth(nth: number, day: DayNumber, [from, until]: Stretch, unitDays: 1 | 7): boolean {
  return Math.abs(nth) === Math.ceil((nth > 0 ? day - from + 1 : until - day) / unitDays);
}

/** The number of a day on which one of the rule's weeks begins. */
export function weekStartOf({ wkst }: ICAL.Recur): DayNumber {
  return wkst - ICAL.Time.THURSDAY;
}

/** What a rule leaves unsaid is as on the day that it starts. */
function partsOf({ freq, parts }: ICAL.Recur, start: DayNumber): ICAL.Recur['parts'] {
  if (freq === 'WEEKLY' || parts.BYWEEKNO) {
    return { BYDAY: [WEEKDAYS[daysIntoWeek(start)]!], ...parts };
  }
  if (parts.BYDAY || parts.BYYEARDAY) return parts;
  const monthly = { BYMONTHDAY: [dateOf(start).getUTCDate()], ...parts };
  if (freq === 'YEARLY') return { BYMONTH: [dateOf(start).getUTCMonth() + 1], ...monthly };
  return freq === 'MONTHLY' ? monthly : parts;
}

/** Gives the days from `first` to `last` that a rule's BY parts allow. */
export function createDayPicker(
  recur: ICAL.Recur,
  start: DayNumber,
): (first: DayNumber, last: DayNumber) => DayNumber[] {
  const { BYMONTH, BYMONTHDAY, BYYEARDAY, BYWEEKNO, BYDAY } = partsOf(recur, start);
  const weekdays = BYDAY?.map((code) => ({
    weekday: WEEKDAYS.indexOf(code.slice(-2)),
    nth: Number(code.slice(0, -2)),
  }));
  const countsInYear = recur.freq === 'YEARLY' && !BYMONTH;

  /** A week belongs to the year that has its middle day. */
  function isInWeek(nth: number, day: DayNumber): boolean {
    const middle = day - daysIntoWeek(day - weekStartOf(recur)) + 3;
    return isNth(nth, middle, monthsFrom(dateOf(middle).getUTCFullYear(), 0, 12), 7);
  }

  const allows = (day: DayNumber, month: Stretch, year: Stretch) =>
    (!BYMONTHDAY || BYMONTHDAY.some((nth) => isNth(nth, day, month, 1))) &&
    (!BYYEARDAY || BYYEARDAY.some((nth) => isNth(nth, day, year, 1))) &&
    (!BYWEEKNO || BYWEEKNO.some((nth) => isInWeek(nth, day))) &&
    (!weekdays ||
      weekdays.some(
        ({ weekday, nth }) =>
          weekday === daysIntoWeek(day) &&
          (!nth || isNth(nth, day, countsInYear ? year : month, 7)),
      ));

  return (first, last) => {
    const days: DayNumber[] = [];
    for (let day = first; day <= last;) {
      const date = dateOf(day);
      const year = monthsFrom(date.getUTCFullYear(), 0, 12);
      const month = monthsFrom(date.getUTCFullYear(), date.getUTCMonth(), 1);
      const until = Math.min(month[1], last + 1);
      if (BYMONTH && !BYMONTH.includes(date.getUTCMonth() + 1)) day = until;
      for (; day < until; day++) if (allows(day, month, year)) days.push(day);
    }
    return days;
  };
}
