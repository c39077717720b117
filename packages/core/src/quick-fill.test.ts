import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  daysOf,
  fillSpan,
  fillWeekdays,
  keepingFirmMarks,
  LIMITS,
  markableSpan,
  marksToCopy,
  onlyTheseDays,
  spanHas,
  statusOn,
  windowOf,
  withChanges,
} from './index.ts';

const anyDay = fc.integer({ min: 0, max: 200 }).map((offset) => addDays('2027-11-01', offset));
const anyMarks = fc
  .record({
    windowStart: anyDay,
    days: fc.string({
      unit: fc.constantFrom('.', 'u', 'm'),
      minLength: 1,
      maxLength: LIMITS.windowDays,
      size: 'max',
    }),
  })
  .map(({ windowStart, days }) => ({
    group: { windowStart, windowEnd: addDays(windowStart, days.length - 1) },
    days,
  }));
const anyStatus = fc.constantFrom('unavailable', 'maybe', null);
const runs = { seed: 4280, numRuns: 100 };

function expectEveryDay({ group, days }, changes, expected) {
  const after = withChanges(group, days, changes);
  const window = daysOf(windowOf(group));
  expect(window.map((day) => statusOn(group, after, day))).toEqual(
    window.map((day) => expected(day, statusOn(group, days, day))),
  );
  expect(changes.every(({ date }) => spanHas(windowOf(group), date))).toBe(true);
  expect(changes.length).toBeLessThanOrEqual(LIMITS.batchChanges);
}

test('a fill reaches every day that is not past, and no other', async () => {
  await fc.assert(
    fc.property(anyMarks, anyDay, anyStatus, (marks, today, status) => {
      const span = markableSpan(windowOf(marks.group), today);
      expectEveryDay(marks, span ? fillSpan(span, status) : [], (day, before) =>
        day < today ? before : (status ?? 'free'),
      );
    }),
    runs,
  );
});

test('a weekday pattern changes its weekdays only, and its Maybe spares an Unavailable', async () => {
  const anyWeekdays = fc.subarray([1, 2, 3, 4, 5, 6, 7]);
  await fc.assert(
    fc.property(anyMarks, anyWeekdays, anyStatus, (marks, weekdays, status) => {
      const changes = fillWeekdays(windowOf(marks.group), weekdays, status);
      expectEveryDay(marks, keepingFirmMarks(marks, changes), (day, before) => {
        if (!weekdays.includes(new Date(day).getUTCDay() || 7)) return before;
        return status === 'maybe' && before === 'unavailable' ? before : (status ?? 'free');
      });
    }),
    runs,
  );
});

test('"only these days" leaves exactly those days possible', async () => {
  await fc.assert(
    fc.property(anyMarks, fc.array(anyDay), (marks, possible) => {
      expectEveryDay(marks, onlyTheseDays(windowOf(marks.group), new Set(possible)), (day) =>
        possible.includes(day) ? 'free' : 'unavailable',
      );
    }),
    runs,
  );
});

test('copying gives each date the stronger of its two marks, whatever the two windows', async () => {
  await fc.assert(
    fc.property(anyMarks, anyMarks, (marks, other) => {
      const changes = keepingFirmMarks(marks, marksToCopy(windowOf(marks.group), other));
      expectEveryDay(marks, changes, (day, before) => {
        const both = [before, statusOn(other.group, other.days, day)];
        return ['unavailable', 'maybe', 'free'].find((status) => both.includes(status));
      });
    }),
    runs,
  );
});
