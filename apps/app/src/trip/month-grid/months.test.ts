import { expect, test } from 'vitest';
import { dayAfterKey } from './day-keys';
import { monthOf, monthsOf, weeksOf } from './months';

test('a span touches whole months, across a year’s end and a leap day', () => {
  expect(monthsOf({ start: '2027-12-27', end: '2028-02-01' })).toEqual([
    { start: '2027-12-01', end: '2027-12-31' },
    { start: '2028-01-01', end: '2028-01-31' },
    { start: '2028-02-01', end: '2028-02-29' },
  ]);
});

test.each([
  [1, 6, 6],
  [7, 0, 5],
  [6, 1, 5],
])('with weeks from weekday %i, 1 August 2027 is in column %i', (weekStart, column, rows) => {
  const weeks = weeksOf(monthOf('2027-08-15'), weekStart);
  expect(weeks[0].indexOf('2027-08-01')).toBe(column);
  expect(weeks).toHaveLength(rows);
  expect(weeks.flat().filter(Boolean)).toHaveLength(31);
});

test.each([
  ['ArrowRight', '2027-04-01'],
  ['ArrowUp', '2027-03-24'],
  ['Home', '2027-03-29'],
  ['End', '2027-04-04'],
  ['PageUp', '2027-02-28'],
  ['PageDown', '2027-04-30'],
  ['Enter', null],
])('%s leads from 31 March to %s', (key, expected) => {
  expect(dayAfterKey('2027-03-31', key, 1)).toBe(expected);
});
