import { nextStatus, statusOn, withChanges } from '@tripspan/core';
import { expect, test } from 'vitest';
import { createBrush, previewOf } from './brush';

const group = { windowStart: '2027-03-01' };
const day = (date) => `2027-03-0${date}`;

/** A window from 1 to 9 March, whose first day is past. */
function setUp(days = '.........') {
  const calendar = { days, batches: 0 };
  const statusOf = (date) => statusOn(group, calendar.days, date);
  const change = (changes) => (calendar.days = withChanges(group, calendar.days, changes));
  const brush = createBrush({
    markable: { start: day(2), end: day(9) },
    statusOf,
    cycle: (date) => change([{ date, status: nextStatus(statusOf(date)) }]),
    apply(changes) {
      change(changes);
      calendar.batches++;
    },
  });
  return { brush, calendar };
}

test('a drag previews, may turn back, stops short of the past, and lands as one batch', () => {
  const { brush, calendar } = setUp();
  brush.press(day(4));
  brush.dragTo(day(8));
  expect(previewOf(brush.store.getState(), day(6))).toBe('unavailable');
  expect(calendar.days).toBe('.........');
  brush.dragTo(day(1));
  brush.lift();
  expect(calendar).toEqual({ days: '.uuu.....', batches: 1 });
});

test('a drag takes its status from its first day, and one that goes nowhere is a tap', () => {
  const { brush, calendar } = setUp('.muu.u...');
  brush.press(day(2));
  brush.dragTo(day(4));
  brush.lift();
  brush.press(day(6));
  brush.lift();
  expect(calendar).toEqual({ days: '.....m...', batches: 1 });
});

test('a drag that is cancelled, or that starts in the past, marks nothing', () => {
  const { brush, calendar } = setUp();
  brush.press(day(2));
  brush.dragTo(day(4));
  brush.dropStroke();
  expect(brush.press(day(1))).toBe(false);
  brush.dragTo(day(4));
  brush.lift();
  expect(calendar.days).toBe('.........');
});

test('Shift extends the last tap, with the status that it left', () => {
  const { brush, calendar } = setUp();
  brush.tap(day(3));
  brush.tap(day(3));
  brush.tap(day(6), true);
  expect(calendar).toEqual({ days: '..mmmm...', batches: 1 });
});

test('two taps make a range, slow ones too, and then taps cycle again', () => {
  const { brush, calendar } = setUp();
  brush.pickRange();
  brush.press(day(6));
  brush.lift();
  brush.tap(day(4));
  brush.tap(day(9));
  expect(calendar).toEqual({ days: '...uuu..u', batches: 1 });
});

test('"only these days" changes nothing until it is saved', () => {
  const { brush, calendar } = setUp('m..m.....');
  brush.pickOnlyDays();
  brush.tap(day(3));
  brush.tap(day(6), true);
  brush.tap(day(5));
  expect(calendar.days).toBe('m..m.....');
  brush.saveOnlyDays();
  expect(calendar).toEqual({ days: 'mu..u.uuu', batches: 1 });
});
