import { expect, test } from 'vitest';
import { settingsProblems } from './index.ts';

const today = '2027-03-10';
const valid = {
  windowStart: '2027-03-01',
  windowEnd: '2027-03-10',
  tripLength: 10,
  answerBy: null,
};
const faults = (change, before) =>
  settingsProblems({ ...valid, ...change }, today, before).map(({ field, reason }) => [
    field,
    reason,
  ]);

test.each([
  [{}, []],
  [{ windowEnd: '2028-02-28' }, []],
  [{ windowEnd: '2028-02-29' }, [['windowEnd', 'window_too_long']]],
  [{ windowEnd: '2027-02-28' }, [['windowEnd', 'window_reversed']]],
  [{ windowEnd: '2027-03-09' }, [['windowEnd', 'window_past']]],
  [{ tripLength: 11 }, [['tripLength', 'trip_longer_than_window']]],
  [{ answerBy: '2027-03-09' }, [['answerBy', 'answer_by_past']]],
  [{ answerBy: '2027-03-11' }, [['answerBy', 'answer_by_after_window']]],
])('%j has the faults %j', (change, expected) => expect(faults(change)).toEqual(expected));

test('dates that have merely grown old do not block an edit', () => {
  const old = { ...valid, windowEnd: '2027-03-05', answerBy: '2027-03-02', tripLength: 3 };
  expect(faults({ ...old, tripLength: 2 }, old)).toEqual([]);
});

test('a window cannot be pulled in before the answer-by date', () => {
  const before = { ...valid, windowEnd: '2027-03-30', answerBy: '2027-03-20' };
  expect(faults({ ...before, windowEnd: '2027-03-15' }, before)).toEqual([
    ['answerBy', 'answer_by_after_window'],
  ]);
});
