import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../limits.ts';
import { calendarText } from '../testing/calendar-text.ts';
import { CalendarError, readCalendar, readCalendarInSteps } from './index.ts';

const VIEW = { start: '2027-03-01', end: '2027-04-30', timeZone: 'Europe/Berlin' };
const SKIING = [
  'UID:skiing',
  'SUMMARY;LANGUAGE=en:Skiing\\, with Zoë: week 1',
  'DTSTART;TZID=Asia/Tokyo:20270306T060000',
  'DTEND;TZID=Asia/Tokyo:20270307T200000',
  'STATUS:CONFIRMED',
  'TRANSP:TRANSPARENT',
  'X-MICROSOFT-CDO-BUSYSTATUS:TENTATIVE',
];
const CLEAN = calendarText([SKIING]);
const EXPECTED = {
  firstDay: '2027-03-05',
  lastDay: '2027-03-07',
  allDay: false,
  title: 'Skiing, with Zoë: week 1',
  transparent: true,
  status: 'CONFIRMED',
  busyStatus: 'TENTATIVE',
  lengthMs: 38 * 3_600_000,
  yearly: false,
};

test.each([
  ['nothing unusual', CLEAN],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['Unix line ends', CLEAN.replaceAll('\r\n', '\n')],
  ['old Mac line ends', CLEAN.replaceAll('\r\n', '\r')],
  ['no last line end', CLEAN.trimEnd()],
  ['blank lines', `\n${CLEAN.replaceAll('\r\n', '\r\n\r\n')}`],
  ['trailing spaces', CLEAN.replaceAll('\r\n', '  \r\n')],
  ['lower-case names', CLEAN.replace(/[A-Z-]{3,}/g, (name) => name.toLowerCase())],
  ['folds in names and values', CLEAN.replace(/(DTST|202703|Ski)/g, '$1\r\n\t')],
  ['a description that was not folded', calendarText([['DESCRIPTION:one', 'two', ...SKIING]])],
  [
    'a task beside the event',
    CLEAN.replace('END:VCAL', 'BEGIN:VTODO\nDTSTART:20270310\nEND:VTODO\n$&'),
  ],
  ['an empty calendar before it', `${calendarText([])}\uFEFF${CLEAN}`],
])('a file with %s reads the same', (_, text) => {
  expect(readCalendar(text, VIEW)).toEqual([EXPECTED]);
});

test('several calendars in one file are all read', () => {
  expect(readCalendar(CLEAN + calendarText([['DTSTART:20270401']]), VIEW)).toHaveLength(2);
});

test('an event that cannot be read is reported, and costs no other', () => {
  const occurrences = readCalendar(
    calendarText([
      ['SUMMARY:No such day', 'DTSTART:20270230'],
      ['SUMMARY:No start'],
      ['SUMMARY:Odd rule', 'DTSTART:20270301', 'RRULE:FREQ=WEEKLY;UNTL=20270310'],
      ['SUMMARY:Elsewhere', 'DTSTART;TZID=Moon base:20270401T120000'],
      SKIING,
    ]),
    VIEW,
  );
  expect(occurrences.map(({ firstDay }) => firstDay)).toEqual(['2027-03-05', '2027-04-01']);
  expect(occurrences.problems).toEqual([
    { reason: 'unreadable', title: 'No such day', line: 3 },
    { reason: 'unreadable', title: 'No start', line: 7 },
    { reason: 'unreadable', title: 'Odd rule', line: 10 },
    { reason: 'unknown_zone', title: 'Elsewhere', line: 15 },
  ]);
});

const repeating = (rule, count = 1) =>
  calendarText(
    Array(count).fill(['SUMMARY:Ping', 'DTSTART:20200101T090000Z', `RRULE:FREQ=${rule}`]),
  );

test.each([
  ['too_large', /larger than 25 MB/, CLEAN.padEnd(LIMITS.calendarFileBytes + 1)],
  ['zip', /zip archive/, `PK\u0003\u0004\u0014\u0000work.ics\n${CLEAN}`],
  ['not_calendar', /not a calendar/, 'Subject,Start Date\nSkiing,3/5/2027'],
  ['not_calendar', /not a calendar/, 'BEGIN:VCARD\nFN:Sam\nEND:VCARD'],
  ['not_calendar', /not a calendar/, ''],
  ['cut_short', /cut short/, CLEAN.slice(0, 150)],
  ['endless_rule', /too often.*Ping/, repeating('SECONDLY')],
  ['endless_rule', /too often.*Ping/, repeating('MINUTELY;BYMONTH=12')],
  ['endless_rule', /too often.*Ping/, repeating('SECONDLY;BYMONTH=2;BYMONTHDAY=30')],
  ['too_many_events', /too many/, repeating('DAILY;BYDAY=MO;COUNT=2000', 130)],
])('a file is refused as %s', (reason, message, text) => {
  expect(() => readCalendar(text, VIEW)).toThrow(
    expect.objectContaining({ reason, message: expect.stringMatching(message) }),
  );
});

test('an address book of birthdays that Apple starts in 1604 is not too much', () => {
  const birthdays = Array(1000).fill(['DTSTART;VALUE=DATE:16040412', 'RRULE:FREQ=YEARLY']);
  expect(readCalendar(calendarText(birthdays), VIEW)).toHaveLength(1000);
});

test.each([
  ['single events', ['DTSTART:20270305']],
  ['events of long ago', ['DTSTART:20170305', 'DTEND:20170306']],
  ['instances without their series', ['RECURRENCE-ID:20270305']],
])('reading %s in steps reports progress that only rises', (_, lines) => {
  const events = Array.from({ length: 1000 }, (_, index) => [`UID:${index}`, ...lines]);
  const progress = [...readCalendarInSteps(calendarText(events), VIEW)];
  expect(progress.length).toBeGreaterThan(100);
  expect(progress).toEqual(progress.toSorted((a, b) => a - b));
  expect(progress.at(-1)).toBeCloseTo(1, 2);
});

test('a damaged file is read or refused with a cause, and never fails otherwise', async () => {
  const text = calendarText([
    [...SKIING, 'RRULE:FREQ=WEEKLY;BYDAY=SA;UNTIL=20270401T000000Z', 'EXDATE:20270313'],
    [
      'UID:skiing',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270320',
      'DTSTART:20270321',
      'DURATION:P2D',
    ],
  ]);
  const edit = fc.tuple(
    fc.nat(text.length),
    fc.nat(6),
    fc.string({ unit: fc.constantFrom(...'09:;=,"T\n -') }),
  );
  await fc.assert(
    fc.property(fc.array(edit, { maxLength: 4 }), (edits) => {
      const damaged = edits.reduce(
        (text, [at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut),
        text,
      );
      try {
        for (const { firstDay, lastDay } of readCalendar(damaged, VIEW)) {
          expect(firstDay <= lastDay && firstDay <= VIEW.end && lastDay >= VIEW.start).toBe(true);
        }
      } catch (error) {
        expect(error).toBeInstanceOf(CalendarError);
      }
    }),
    { seed: 4280, numRuns: 1000 },
  );
});
