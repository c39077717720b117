import { expect, test } from 'vitest';
import { createDateFormat } from './date-format';

const april = { start: '2027-04-03', end: '2027-04-05' };

test.each([
  ['en-GB', '3 – 5 Apr', 'Sat 3 – Mon 5 Apr'],
  ['en-US', 'Apr 3 – 5', 'Sat, Apr 3 – Mon, Apr 5'],
  ['fr-FR', '3 – 5 avr.', 'sam. 3 – lun. 5 avr.'],
  ['de-DE', '3. – 5. Apr.', 'Sa., 3. – Mo., 5. Apr.'],
])('%s writes a span in its own order', (locale, plain, withWeekdays) => {
  const format = createDateFormat(locale, '2027');
  expect(format.span(april)).toBe(plain);
  expect(format.spanWithWeekdays(april)).toBe(withWeekdays);
});

test('a month is a word even where its short form is a number', () => {
  expect(createDateFormat('pt-PT', '2027').span(april)).toBe('3 – 5 de abril');
});

test.each([
  ['2027-03-27', '2027-04-02', '27 Mar – 2 Apr'],
  ['2027-04-03', '2027-04-03', '3 Apr'],
  ['2027-12-27', '2028-01-03', '27 Dec 2027 – 3 Jan 2028'],
  ['2028-03-27', '2028-04-02', '27 Mar – 2 Apr 2028'],
])('%s to %s names the year only when it is another', (start, end, expected) => {
  expect(createDateFormat('en-GB', '2027').span({ start, end })).toBe(expected);
});

test('a year adds no comma to one end of a span', () => {
  expect(createDateFormat('en-GB', '2026').spanWithWeekdays(april)).toBe('Sat 3 – Mon 5 Apr 2027');
});

test.each(['th-TH', 'fa-IR', 'ar-SA'])('%s stays in the Gregorian calendar', (locale) => {
  const format = createDateFormat(locale, '2026');
  expect(format.day('2027-05-15').match(/\d+/g)).toEqual(['15', '2027']);
});

test('weekdays count from Monday', () => {
  const format = createDateFormat('en-GB', '2027');
  expect([format.weekday(1), format.weekday(7, 'short')]).toEqual(['Monday', 'Sun']);
});
