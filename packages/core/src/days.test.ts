import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayAt, daysOf, earliestToday, isDay, toDay, toDayNumber, weekdayOf } from './index.ts';

test.each([
  '2027-02-30',
  '2027-02-29',
  '2027-13-01',
  '2027-00-10',
  '2027-1-1',
  '0000-01-01',
  '2027-01-01T00:00',
  '',
  20270101,
  null,
])('%j is no day', (value) => expect(isDay(value)).toBe(false));

test('days and their numbers convert both ways, in the same order, with the right weekday', async () => {
  await fc.assert(
    fc.property(fc.integer({ min: -30_000, max: 60_000 }), (number) => {
      const day = toDay(number);
      expect(isDay(day)).toBe(true);
      expect(toDayNumber(day)).toBe(number);
      expect(toDay(number + 1) > day).toBe(true);
      expect(weekdayOf(day)).toBe(new Date(day).getUTCDay() || 7);
    }),
    { seed: 4280, numRuns: 2000 },
  );
});

test('a span lists each of its days once, and none if it is reversed', async () => {
  await fc.assert(
    fc.property(fc.nat(60_000), fc.integer({ min: -2, max: 400 }), (first, length) => {
      expect(daysOf({ start: toDay(first), end: toDay(first + length - 1) })).toEqual(
        Array.from({ length }, (_, offset) => toDay(first + offset)),
      );
    }),
    { seed: 4280 },
  );
});

test('a day is past for the server only when it has ended in every zone', () => {
  const noon = Date.parse('2027-07-02T12:00:00Z');
  expect(earliestToday(noon - 1)).toBe('2027-07-01');
  expect(earliestToday(noon)).toBe('2027-07-02');
  expect(dayAt(noon, 14 * 60)).toBe('2027-07-03');
});
