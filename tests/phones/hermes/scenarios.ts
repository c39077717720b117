/** Each of these runs on Hermes and on Node, and must give the same on both. */
import * as core from '@tripspan/core';
import { readCalendar } from '@tripspan/core/calendar';
import { bodySchemas, check, findProblems } from '@tripspan/core/schemas';
import { markADay } from './client.ts';
import { TODAY, trip } from './trip.ts';

const event = (uid, ...lines) => [
  'BEGIN:VEVENT',
  `UID:${uid}`,
  `SUMMARY:${uid}`,
  ...lines,
  'END:VEVENT',
];

const CALENDAR = [
  '\uFEFFBEGIN:VCALENDAR',
  ...['BEGIN:VTIMEZONE', 'TZID:Island', 'BEGIN:STANDARD', 'DTSTART:19700101T000000'],
  ...['TZOFFSETFROM:+1000', 'TZOFFSETTO:+1000', 'END:STANDARD', 'END:VTIMEZONE'],
  ...event('Away', 'DTSTART;VALUE=DATE:20270814', 'DTEND;VALUE=DATE:20270817'),
  ...event(
    'Choir',
    'DTSTART:20270802T180000Z',
    'RRULE:FREQ=WEEKLY;COUNT=3',
    'EXDATE:20270809T180000Z',
  ),
  ...event('Ferry', 'DTSTART;TZID=Island:20270820T060000', 'DURATION:PT1H'),
  'END:VCALENDAR',
].join('\r\n');

export const scenarios = {
  client: markADay,

  ranking() {
    const ranked = core.rankCandidates(trip, TODAY);
    return {
      ranked,
      distinct: core.withoutOverlaps(ranked),
      misses: ranked.map((span) => core.oneDayMisses(trip, span)),
      standing: core.standingOf(trip, TODAY),
    };
  },

  days: () => [
    ['2028-02-29', '2027-02-30'].map(core.isDay),
    core.weekdayOf('2027-08-01'),
    core.daysOf(core.spanFrom('2027-10-30', 3)),
  ],

  names: () => [
    core.initialOf('👩‍👩‍👧 Zoë'),
    [30, 31].map((count) => core.lineFault('🎿'.repeat(count), 30)),
    core.cleanLine(' Zoe\u0308\u202E  🎿 '),
    core.sameName('ZOË', 'zoe'),
    core.parseInviteLink('Come! https://trips.example.com/join/k7m4qx#s3cr3t'),
  ],

  validation: () => [
    check(bodySchemas.verifyEmail, { email: ' Sam@Example.com ', code: '123 456' }),
    check(bodySchemas.startEmail, { email: 'zoë@bücher.example' }),
    findProblems(bodySchemas.startEmail, { email: 'sam@' }),
    findProblems(bodySchemas.createGroup, { name: ' ', windowStart: '2027-02-30', tripLength: 31 }),
  ],

  calendar: () => [
    ...readCalendar(CALENDAR, { start: '2027-08-01', end: '2027-08-31', timeZone: 'UTC' }),
  ],

  plurals: () =>
    [...core.LOCALES, 'en-GB', 'pt-BR'].map((locale) =>
      [0, 1, 2].map((count) => new Intl.PluralRules(locale).select(count)),
    ),
};
