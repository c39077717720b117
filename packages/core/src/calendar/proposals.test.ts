import { expect, test } from 'vitest';
import { calendarText } from '../testing/calendar-text.ts';
import { planImport, proposeMarks, readCalendar } from './index.ts';

const WINDOW = { start: '2027-08-10', end: '2027-08-19' };
const group = { windowStart: WINDOW.start, windowEnd: WINDOW.end };

function propose(...events) {
  const text = calendarText(events.map((event) => event.split('|')));
  return proposeMarks(readCalendar(text, { ...WINDOW, timeZone: 'Europe/Berlin' }), WINDOW);
}

test.each([
  ['an all-day event', 'DTSTART:20270812', 'unavailable', true],
  ['a transparent one', 'DTSTART:20270812|TRANSP:TRANSPARENT', 'unavailable', true],
  ['a weekend with times', 'DTSTART:20270813T180000|DTEND:20270815T120000', 'unavailable', true],
  ['a yearly week away', 'DTSTART:20200812|DURATION:P1W|RRULE:FREQ=YEARLY', 'unavailable', true],
  ['a tentative one', 'DTSTART:20270812|STATUS:TENTATIVE', 'maybe', true],
  [
    'Outlook’s tentative one',
    'DTSTART:20270812|STATUS:CONFIRMED|X-MICROSOFT-CDO-BUSYSTATUS:TENTATIVE',
    'maybe',
    true,
  ],
  ['a birthday', 'DTSTART:19900812|RRULE:FREQ=YEARLY', 'unavailable', false],
  ['a meeting', 'DTSTART:20270812T090000|DURATION:PT1H', 'unavailable', false],
  ['a tentative meeting', 'DTSTART:20270812T090000|DURATION:PT1H|STATUS:TENTATIVE', 'maybe', false],
  ['a party past midnight', 'DTSTART:20270812T210000|DURATION:PT5H', 'unavailable', false],
])('%s', (_, event, status, suggested) => {
  expect(propose(event)).toMatchObject([{ status, suggested }]);
});

test('a cancelled event proposes nothing', () => {
  expect(propose('DTSTART:20270812|STATUS:CANCELLED')).toEqual([]);
});

test('a plan stays inside the window, lets Unavailable win, and sets existing marks apart', () => {
  const proposals = propose(
    'SUMMARY:Away|DTSTART:20270801|DTEND:20270813',
    'SUMMARY:Perhaps|DTSTART:20270812|DTEND:20270815|STATUS:TENTATIVE',
  );
  expect(planImport(proposals, { group, days: 'um..u.....' })).toEqual({
    additions: [
      { date: '2027-08-12', status: 'unavailable' },
      { date: '2027-08-13', status: 'maybe' },
    ],
    replacements: [
      { date: '2027-08-11', status: 'unavailable' },
      { date: '2027-08-14', status: 'maybe' },
    ],
  });
});
