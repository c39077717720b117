import { expect, test } from 'vitest';
import { standingOf } from './index.ts';

const group = {
  windowStart: '2027-03-01',
  windowEnd: '2027-03-05',
  tripLength: 2,
  minHeadcount: 2,
};
const members = [
  { userId: 'a', days: 'uu...', partySize: 2, answered: true },
  { userId: 'b', days: 'u.m..', partySize: 1, answered: false },
];

test('a trip in planning leads with its best span', () => {
  expect(standingOf({ group, members }, '2027-01-01')).toEqual({
    memberCount: 2,
    peopleCount: 3,
    answeredCount: 1,
    lead: { start: '2027-03-04', end: '2027-03-05', availableCount: 3, qualifies: true },
    outlook: '03699',
  });
});

test('a confirmed trip leads with its own dates, even when they no longer qualify', () => {
  const confirmed = { ...group, confirmedStart: '2027-03-02', confirmedEnd: '2027-03-04' };
  expect(standingOf({ group: confirmed, members }, '2027-06-01').lead).toEqual({
    start: '2027-03-02',
    end: '2027-03-04',
    availableCount: 1,
    qualifies: false,
  });
});

test("a year's outlook has 48 steps", () => {
  const year = {
    group: { ...group, windowEnd: '2028-02-28' },
    members: [{ userId: 'a', days: '.'.repeat(365) }],
  };
  expect(standingOf(year, '2027-01-01').outlook).toBe('9'.repeat(48));
});
