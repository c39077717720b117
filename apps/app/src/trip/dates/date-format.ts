import { MS_PER_DAY, toDayNumber, type Day, type Span, type Weekday } from '@tripspan/core';

export interface DateFormat {
  /** "12 Mar", with the year unless it is this one. */
  day(day: Day): string;
  /** "Fri 12 Mar", with the year unless it is this one. */
  dayWithWeekday(day: Day): string;
  /** "12 March" */
  dayAndMonth(day: Day): string;
  /** "Friday 12 March" */
  longDay(day: Day): string;
  /** "12 – 18 Mar" */
  span(span: Span): string;
  /** "Fri 12 – Thu 18 Mar" */
  spanWithWeekdays(span: Span): string;
  /** "March" */
  month(day: Day): string;
  /** "March 2027" */
  monthAndYear(day: Day): string;
  weekday(weekday: Weekday, width?: 'long' | 'short' | 'narrow'): string;
}

type Options = Intl.DateTimeFormatOptions;

const SAMPLE_DAY = '2024-03-12';
/** Day number 3 was a Sunday, so this plus an ISO weekday falls on that weekday. */
const DAY_BEFORE_A_MONDAY = 3;

/** Dates as a locale writes them: always Gregorian, and in UTC, since a day has no time zone. */
export function createDateFormat(locale: string, thisYear: string): DateFormat {
  // Building a formatter costs about a hundred times as much as using one.
  const formatters = new Map<string, Intl.DateTimeFormat>();
  function formatNumber(dayNumber: number, options: Options): string {
    const key = JSON.stringify(options);
    const formatter =
      formatters.get(key) ??
      new Intl.DateTimeFormat(locale, {
        ...options,
        calendar: 'gregory',
        numberingSystem: 'latn',
        timeZone: 'UTC',
      });
    formatters.set(key, formatter);
    return formatter.format(dayNumber * MS_PER_DAY);
  }
  const format = (day: Day, options: Options) => formatNumber(toDayNumber(day), options);

  const sample = format(SAMPLE_DAY, { day: 'numeric', month: 'short' });
  const dayComesFirst = sample.startsWith('12');
  const dayHasDot = sample.startsWith('12.');
  // Some locales shorten a month to its number, which readers elsewhere would take for the day.
  const month = /\d[./-]\d/.test(sample) ? 'long' : 'short';

  const yearOf = (day: Day): Options => (day.startsWith(thisYear) ? {} : { year: 'numeric' });
  function dated(day: Day, weekday: Options, year = yearOf(day)): string {
    const plain = format(day, { ...weekday, day: 'numeric', month });
    if (!year.year) return plain;
    const full = format(day, { ...weekday, day: 'numeric', month, ...year });
    // British English puts a comma after the weekday only beside a year, which looks odd in a span.
    return dayComesFirst && !plain.includes(',') ? full.replace(',', '') : full;
  }

  // Hermes has no formatRange.
  function range({ start, end }: Span, weekday: Options): string {
    if (start === end) return dated(start, weekday);
    const withoutMonth: Options = { ...weekday, day: 'numeric' };
    const withMonth: Options = { ...withoutMonth, month };
    if (start.slice(0, 7) === end.slice(0, 7)) {
      if (dayComesFirst) {
        const from = format(start, withoutMonth).replace(/\.?$/, dayHasDot ? '.' : '$&');
        return `${from} – ${dated(end, weekday)}`;
      }
      if (!weekday.weekday && end.startsWith(thisYear)) {
        return `${format(start, withMonth)} – ${format(end, withoutMonth)}`;
      }
    }
    if (start.slice(0, 4) === end.slice(0, 4))
      return `${format(start, withMonth)} – ${dated(end, weekday)}`;
    return [start, end].map((day) => dated(day, weekday, { year: 'numeric' })).join(' – ');
  }

  return {
    day: (day) => dated(day, {}),
    dayWithWeekday: (day) => dated(day, { weekday: 'short' }),
    dayAndMonth: (day) => format(day, { day: 'numeric', month: 'long' }),
    longDay: (day) => format(day, { weekday: 'long', day: 'numeric', month: 'long' }),
    span: (span) => range(span, {}),
    spanWithWeekdays: (span) => range(span, { weekday: 'short' }),
    month: (day) => format(day, { month: 'long' }),
    monthAndYear: (day) => format(day, { month: 'long', year: 'numeric' }),
    weekday: (weekday, width = 'long') =>
      formatNumber(DAY_BEFORE_A_MONDAY + weekday, { weekday: width }),
  };
}
