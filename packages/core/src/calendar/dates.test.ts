import { describe, expect, test } from 'vitest';
import { calendarText } from '../testing/calendar-text.ts';
import { readCalendar } from './index.ts';

const VIEW = { start: '2027-03-01', end: '2027-04-30', timeZone: 'Europe/Berlin' };

/** Occurrences as "03-05" or "03-05..03-07". Each event is given as its lines, with `|` between them. */
function daysOf(events, view = {}, zones = []) {
  const lines = [events].flat().map((event) => event.split('|'));
  const occurrences = readCalendar(calendarText(lines, zones), { ...VIEW, ...view });
  expect(occurrences.problems).toEqual([]);
  return occurrences
    .map(({ firstDay, lastDay }) => [...new Set([firstDay.slice(5), lastDay.slice(5)])].join('..'))
    .join(' ');
}

describe('one event', () => {
  test.each([
    ['an exclusive end', 'DTSTART;VALUE=DATE:20270305|DTEND;VALUE=DATE:20270308', '03-05..03-07'],
    ['no end', 'DTSTART;VALUE=DATE:20270305', '03-05'],
    ['bare dates, equal, and an empty rule', 'DTSTART:20270305|DTEND:20270305|RRULE:', '03-05'],
    ['an end before the start', 'DTSTART:20270305|DTEND:20270301', '03-05'],
    ['a zone on a date', 'DTSTART;TZID=Asia/Tokyo;VALUE=DATE:20270305', '03-05'],
    ['an end at midnight', 'DTSTART:20270305T200000|DTEND:20270306T000000', '03-05'],
    ['UTC that is tomorrow here', 'DTSTART:20270305T233000Z', '03-06'],
    ['days as a duration', 'DTSTART;VALUE=DATE:20270305|DURATION:P3D', '03-05..03-07'],
    ['a week behind the T', 'DTSTART;VALUE=DATE:20270305|DURATION:PT1W', '03-05..03-11'],
    ['a day across a clock change', 'DTSTART:20270328T000000|DURATION:P1D', '03-28'],
    ['24 hours across a clock change', 'DTSTART:20270328T000000|DURATION:PT24H', '03-28..03-29'],
    ['a start long before', 'DTSTART:20250601|DTEND:20270303', '06-01..03-02'],
    ['an end that stands for never', 'DTSTART:20270305|DTEND:99991231', '03-05..12-30'],
    ['an offset as its zone', 'DTSTART;TZID=GMT+05:30:20270305T042900', '03-04'],
    ['an end just before', 'DTSTART:20270220|DTEND:20270301', ''],
    ['Exchange’s name for UTC', 'DTSTART;TZID="tzone://Microsoft/Utc":20270305T233000', '03-06'],
    [
      'a flight between zones',
      'DTSTART;TZID=America/New_York:20270305T170000|DTEND;TZID=Asia/Tokyo:20270306T210000',
      '03-05..03-06',
    ],
    [
      'an alarm with a duration of its own',
      'DTSTART:20270305|BEGIN:VALARM|DURATION:P5D|END:VALARM',
      '03-05',
    ],
    [
      'Outlook’s all-day event as two midnights',
      'DTSTART;TZID=Tokyo Standard Time:20270305T000000|DTEND;TZID=Tokyo Standard Time:20270306T000000|X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
      '03-05',
    ],
  ])('with %s', (_, event, expected) => expect(daysOf(event)).toBe(expected));

  test('that ends at a midnight which the clocks skip stays on its day', () => {
    const event = 'DTSTART:20270313T200000|DTEND:20270314T000000';
    expect(daysOf(event, { timeZone: 'America/Havana' })).toBe('03-13');
  });

  test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'dates and floating times stay put in %s',
    (timeZone) => {
      expect(daysOf(['DTSTART:20270305', 'DTSTART:20270307T233000'], { timeZone })).toBe(
        '03-05 03-07',
      );
    },
  );
});

describe('zones', () => {
  // In Los Angeles, 15:30 is 00:30 in Berlin in winter and summer, but 23:30 between their clock changes.
  const weekly = (tzid) => `DTSTART;TZID=${tzid}:20270310T153000|RRULE:FREQ=WEEKLY;COUNT=4`;
  const expected = '03-11 03-17 03-24 04-01';

  test.each([
    'America/Los_Angeles',
    'US/Pacific',
    'Pacific Standard Time',
    '"Pacific Standard Time"',
    'Pacific Daylight Time',
    'Pacific Time (US & Canada)',
    '/mozilla.org/20070129_1/America/Los_Angeles',
    '"(UTC-08:00) Pacific Time (US & Canada)"',
    '(GMT-08:00) Tijuana, Baja California',
  ])('%s needs no definition', (tzid) => expect(daysOf(weekly(tzid))).toBe(expected));

  const definition = (tzid, ...parts) =>
    [`BEGIN:VTIMEZONE|TZID:${tzid}`, ...parts, 'END:VTIMEZONE'].flatMap((lines) =>
      lines.split('|'),
    );
  const part = (name, from, to, start) =>
    `BEGIN:${name}|TZOFFSETFROM:${from}|TZOFFSETTO:${to}|DTSTART:${start}|END:${name}`;

  test.each([
    ['a comma in its name', 'Our office\\, west', '"Our office, west"', ''],
    ['an empty name', '', '""', ''],
    ['the hour in its rules', 'Pacific', 'Pacific', ';BYHOUR=2;BYMINUTE=0'],
  ])(
    'a zone that only the file defines, with %s, follows its clock changes',
    (_, name, tzid, more) => {
      const yearly = `16010101T020000|RRULE:FREQ=YEARLY${more}`;
      const zone = definition(
        name,
        part('STANDARD', '-0700', '-0800', `${yearly};BYDAY=1SU;BYMONTH=11`),
        part('DAYLIGHT', '-0800', '-0700', `${yearly};BYDAY=2SU;BYMONTH=3`),
      );
      expect(daysOf(weekly(tzid), {}, zone)).toBe(expected);
    },
  );

  test('a time before a definition’s first change has the offset that it changes from', () => {
    const zone = definition('West', part('DAYLIGHT', '-0800', '-0700', '20270314T020000'));
    expect(daysOf(weekly('West'), {}, zone)).toBe(expected);
  });

  test('joined calendars each keep their own zone of one name', () => {
    const text = ['-0800', '+0100'].map((offset) =>
      calendarText(
        [['DTSTART;TZID=Custom:20270310T200000']],
        definition('Custom', part('STANDARD', offset, offset, '16010101T000000')),
      ),
    );
    const days = readCalendar(text.join(''), VIEW).map(({ firstDay }) => firstDay);
    expect(days).toEqual(['2027-03-10', '2027-03-11']);
  });
});

describe('a series', () => {
  test.each([
    ['from years ago', '20100106', 'WEEKLY;INTERVAL=3', '03-17 04-07 04-28'],
    ['counted from years ago', '20250101', 'DAILY;COUNT=791', '03-01 03-02'],
    ['that has run out', '20250101', 'WEEKLY;COUNT=20', ''],
    ['until a date, inclusive', '20270301T200000', 'DAILY;UNTIL=20270302', '03-01 03-02'],
    ['until an instant', '20270301T003000', 'DAILY;UNTIL=20270301T233000Z', '03-01 03-02'],
    ['until Outlook’s midnight', '20270301', 'DAILY;UNTIL=20270301T230000Z', '03-01 03-02'],
    ['until a last second', '20270301', 'DAILY;UNTIL=20270302T235959Z', '03-01 03-02'],
    ['until the year 9999', '20270301', 'MONTHLY;UNTIL=99991231T235959Z', '03-01 04-01'],
    ['written loosely', '20270301', 'daily;count=2;', '03-01 03-02'],
    ['on the 31st', '20260131', 'MONTHLY', '03-31'],
    ['on the last Friday', '20260130', 'MONTHLY;BYDAY=-1FR', '03-26 04-30'],
    [
      'on the 30th or the month’s end',
      '20260130',
      'MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
      '03-30 04-30',
    ],
    ['on a leap day, in another year', '20240229', 'YEARLY', ''],
    ['since 1604, as Apple starts birthdays', '16040412', 'YEARLY', '04-12'],
    ['on a date that does not exist', '20270301', 'YEARLY;BYMONTH=4;BYMONTHDAY=31', '03-01'],
    ['on some months’ last days', '20200229', 'YEARLY;BYMONTH=2,3,4;BYMONTHDAY=-1', '03-31 04-30'],
    ['on each month’s last day', '20200131', 'DAILY;BYMONTHDAY=-1', '03-31 04-30'],
    ['on the last working day', '19900131', 'MONTHLY;BYDAY=MO,TU,WE,TH;BYSETPOS=-1', '03-31 04-29'],
    ['on spring’s sixth Sunday', '20200405', 'YEARLY;BYMONTH=3,4;BYDAY=SU;BYSETPOS=6', '04-11'],
    [
      'on one day a week of two',
      '20270305',
      'WEEKLY;BYDAY=TU,FR;BYSETPOS=2;COUNT=2',
      '03-05 03-12',
    ],
    ['on the year’s tenth Monday', '20200309', 'YEARLY;BYDAY=10MO', '03-08'],
    ['in numbered weeks', '20200302', 'YEARLY;BYWEEKNO=10,-40;BYDAY=MO', '03-08 03-29'],
    ['in weeks from Monday', '20270302', 'WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=2', '03-02 03-07'],
    [
      'in weeks from Sunday',
      '20270302',
      'WEEKLY;INTERVAL=2;BYDAY=TU,SU;COUNT=2;WKST=SU',
      '03-02 03-14',
    ],
    ['in every fifth month since 1965', '19650315', 'MONTHLY;INTERVAL=5', '04-15'],
    ['counted without the short months', '20261031', 'MONTHLY;COUNT=4', '03-31'],
    [
      'twice on its day',
      '20270304T090000',
      'MONTHLY;BYDAY=1TH;BYHOUR=15,9;COUNT=3',
      '03-04 03-04 04-01',
    ],
    [
      'at some hours only',
      '20270301T090000',
      'HOURLY;INTERVAL=9;BYHOUR=9,12;COUNT=3',
      '03-01 03-02 03-04',
    ],
    ['of whole days, whatever hour it names', '20270301', 'DAILY;BYHOUR=9;COUNT=2', '03-01 03-02'],
    ['whose rule never meets its start', '20270301', 'DAILY;INTERVAL=7;BYDAY=TU', '03-01'],
  ])('%s', (_, start, rule, expected) => {
    expect(daysOf(`DTSTART:${start}|RRULE:FREQ=${rule}`)).toBe(expected);
  });

  test('whose instance began before the view', () => {
    expect(daysOf('DTSTART:20200215|DTEND:20200306|RRULE:FREQ=YEARLY')).toBe('02-15..03-06');
  });

  const nightly = 'UID:a|DTSTART;TZID=Europe/Berlin:20270301T003000|RRULE:FREQ=DAILY;COUNT=3';
  const daily = 'UID:a|DTSTART;VALUE=DATE:20270301|RRULE:FREQ=DAILY;COUNT=3';

  test.each([
    [nightly, 'EXDATE;TZID=Europe/Berlin:20270302T003000'],
    [nightly, 'EXDATE:20270301T233000Z'],
    [nightly, 'EXDATE:20270302T003000'],
    [nightly, 'EXDATE;VALUE=DATE:20270302'],
    [nightly, 'EXDATE:20260101,20270302,'],
    [nightly, 'EXDATE:202703  \r\n 02'],
    [daily, 'EXDATE;TZID=Tokyo Standard Time:20270302T000000'],
    [daily, 'EXDATE:20270301T230000Z'],
    [daily, 'EXDATE:20270302T000000Z'],
  ])('%s without %s', (series, exdate) =>
    expect(daysOf(`${series}|${exdate}`)).toBe('03-01 03-03'),
  );

  test('with added dates and periods', () => {
    const added = [
      'RDATE:20270301T100000Z,20270308T100000Z',
      'RDATE;VALUE=PERIOD:20270310T100000Z/P2D,20270320T100000Z/20270321T100000Z',
    ];
    expect(daysOf(['DTSTART:20270301T100000Z', ...added].join('|'))).toBe(
      '03-01 03-08 03-10..03-12 03-20..03-21',
    );
  });

  test.each([
    [nightly, 'RECURRENCE-ID:20270301T233000Z|DTSTART:20270310T120000Z', '03-01 03-03 03-10'],
    [nightly, 'RECURRENCE-ID:20270301T233000Z|DTSTART:20280310T120000Z', '03-01 03-03'],
    [
      daily,
      'RECURRENCE-ID;TZID=Tokyo Standard Time:20270302T000000|DTSTART:20270310',
      '03-01 03-03 03-10',
    ],
    [daily, 'RECURRENCE-ID:20270302|DTSTART:20270310|RRULE:FREQ=DAILY', '03-01 03-03 03-10'],
    [`${daily}|EXDATE:20270302`, 'RECURRENCE-ID:20270302|DTSTART:20270310', '03-01 03-03'],
    [daily.replace('2027', '2026'), 'RECURRENCE-ID:20260302|DTSTART:20270310', '03-10'],
    [
      daily,
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270302|DTSTART:20270310|DURATION:P2D',
      '03-01 03-10..03-11 03-11..03-12',
    ],
    [
      daily.replace('0301', '0101'),
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270102|DTSTART:20270310',
      '03-10 03-11',
    ],
    [
      nightly.replace('0301', '0327'),
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270326T233000Z|DTSTART;TZID=Europe/Berlin:20270410T003000',
      '04-10 04-11 04-12',
    ],
    [
      nightly,
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270302|DTSTART:20270310T234500',
      '03-01 03-10 03-11',
    ],
    [
      daily,
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270301T230000Z|DTSTART:20270310|DTEND:20270311',
      '03-01 03-10 03-11',
    ],
  ])('%s changed by %s', (series, change, expected) => {
    expect(daysOf([series, `UID:a|${change}`])).toBe(expected);
    expect(daysOf([`UID:a|${change}`, series])).toBe(expected);
  });

  test('is not changed by an instance of another, which stands alone', () => {
    expect(daysOf([daily, 'UID:b|RECURRENCE-ID:20270302|DTSTART:20270310'])).toBe(
      '03-01 03-02 03-03 03-10',
    );
  });

  test('that is missing leaves only the last revision of an instance', () => {
    const revision = (sequence, day) =>
      `UID:a|RECURRENCE-ID:20270302|SEQUENCE:${sequence}|DTSTART:${day}`;
    expect(daysOf([revision(2, '20270310'), revision(1, '20270305')])).toBe('03-10');
  });

  test('that starts at midnight loses only that instance to an EXDATE', () => {
    const series = 'DTSTART:20270301T000000|RRULE:FREQ=HOURLY;INTERVAL=12;COUNT=4';
    expect(daysOf(`${series}|EXDATE:20270302T000000`)).toBe('03-01 03-01 03-02');
  });

  test('lends its title to a moved instance that has none', () => {
    const text = calendarText([
      [...daily.split('|'), 'SUMMARY:Course'],
      ['UID:a', 'RECURRENCE-ID:20270302', 'DTSTART:20270310'],
      ['UID:a', 'RECURRENCE-ID:20270303', 'DTSTART:20270311', 'SUMMARY:Exam'],
    ]);
    expect(readCalendar(text, VIEW).map(({ title }) => title)).toEqual([
      'Course',
      'Course',
      'Exam',
    ]);
  });

  test('is replaced by its later revision', () => {
    expect(daysOf(['UID:a|SEQUENCE:2|DTSTART:20270310', daily])).toBe('03-10');
  });

  test('lists a cancelled instance as cancelled', () => {
    const text = calendarText([
      daily.split('|'),
      ['UID:a', 'RECURRENCE-ID:20270302', 'STATUS:CANCELLED'],
    ]);
    expect(readCalendar(text, VIEW).map(({ status }) => status)).toEqual([null, 'CANCELLED', null]);
  });
});
