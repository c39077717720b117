import { addDays, LIMITS, type Snapshot } from '@tripspan/core';
import { expect, test } from 'vitest';
import { nextBatch, withAcknowledgement, withSnapshot, withTaps } from './record.ts';

const at = (version: number) => ({ version }) as Snapshot;
const mark = (offset: number) => ({
  date: addDays('2031-01-01', offset),
  status: 'maybe' as const,
});
const empty = withSnapshot(undefined, at(1), 'first', () => 'phone');

test('"I\'m done" waits behind marks that fill more than one batch', () => {
  const marks = Array.from({ length: LIMITS.batchChanges + 1 }, (_, offset) => mark(offset));
  const window = { start: '2031-01-01', end: '2031-01-10' };
  const record = withTaps(empty, [...marks, { window }]);
  const first = nextBatch(record)!;
  expect([first.changes.length, first.answer]).toEqual([LIMITS.batchChanges, undefined]);
  expect(nextBatch(withAcknowledgement(record, first, 2))).toMatchObject({
    changes: [marks.at(-1)],
    answer: { window },
  });
});

test('an entry goes once it has both its answer and its snapshot, in either order', () => {
  const record = withTaps(empty, [mark(0)]);
  const answered = (before) => withAcknowledgement(before, nextBatch(record)!, 2);
  const fetched = (before) => withSnapshot(before, at(2), 'first', () => 'unused');
  const left = [
    answered(record),
    fetched(record),
    fetched(answered(record)),
    answered(fetched(record)),
  ];
  expect(left.map(({ pending }) => Object.keys(pending).length)).toEqual([1, 1, 0, 0]);
});

test("a new membership starts empty, but for what a guest's record passes on", () => {
  const record = withTaps(empty, [mark(0)]);
  const next = (before) => nextBatch(withSnapshot(before, at(2), 'second', () => 'new'));
  expect(next(record)).toBeNull();
  expect(next({ ...record, inherited: true })).toEqual({
    membershipId: 'second',
    clientId: 'new',
    changes: [{ seq: 1, ...mark(0) }],
  });
});
