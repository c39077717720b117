import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  addDays,
  assessSpan,
  confirmProblem,
  daysOf,
  rankCandidates,
  spanFrom,
  windowOf,
  withoutOverlaps,
} from './index.ts';
import { arbitraryTrip } from './testing/arbitrary-trips.ts';
import { plainRanking } from './testing/plain-ranking.ts';

const forTrips = (withOptions, check) =>
  fc.assert(fc.property(arbitraryTrip(withOptions), check), { seed: 4280, numRuns: 1000 });

const trip = (windowStart, windowEnd, ...marks) => ({
  group: { windowStart, windowEnd, tripLength: 3, minHeadcount: 1 },
  members: marks.map((days, index) => ({ userId: `user${index}`, days })),
});

describe('rankCandidates', () => {
  test.each([
    ['no options', false],
    ['households, must-come people and start weekdays', true],
  ])('equals a day-by-day reading of the rules, with %s', async (_, withOptions) => {
    await forTrips(withOptions, ({ snapshot, today }) => {
      expect(rankCandidates(snapshot, today)).toEqual(plainRanking(snapshot, today));
    });
  });

  test('equals it for 50 members over 365 days', async () => {
    const days = fc.string({
      unit: fc.constantFrom(...'.......uum'),
      minLength: 365,
      maxLength: 365,
    });
    const snapshot = trip(
      '2027-06-01',
      '2028-05-30',
      ...(await fc.sample(days, { seed: 1, numRuns: 50 })),
    );
    expect(rankCandidates(snapshot, '2027-06-10')).toEqual(plainRanking(snapshot, '2027-06-10'));
  });

  test('a clock change adds and loses no span', () => {
    const starts = rankCandidates(trip('2027-10-29', '2027-11-02', '.....'), '2027-01-01').map(
      ({ start }) => start,
    );
    expect(starts).toEqual(['2027-10-29', '2027-10-30', '2027-10-31']);
  });

  test("spans cross the year's end", () => {
    const ranked = rankCandidates(trip('2027-12-27', '2028-01-03', '....u...'), '2027-01-01');
    expect(ranked.map(({ start, availableCount }) => [start, availableCount])).toEqual([
      ['2027-12-27', 1],
      ['2027-12-28', 1],
      ['2028-01-01', 1],
      ['2027-12-29', 0],
      ['2027-12-30', 0],
      ['2027-12-31', 0],
    ]);
  });
});

test('assessSpan gives each candidate the counts that ranking gave it', async () => {
  await forTrips(true, ({ snapshot, today }) => {
    const ranked = rankCandidates(snapshot, today);
    expect(ranked.map((span) => assessSpan(snapshot, span))).toEqual(ranked);
  });
});

test('exactly the qualifying candidates can be confirmed', async () => {
  await forTrips(true, ({ snapshot, today }) => {
    const { group } = snapshot;
    const planning = { ...snapshot, group: { ...group, status: 'planning' } };
    const confirmable = [addDays(group.windowStart, -1), ...daysOf(windowOf(group))]
      .flatMap((start) => [0, 1].map((extra) => spanFrom(start, group.tripLength + extra)))
      .filter((span) => confirmProblem(planning, span, today) === null);
    const qualifying = plainRanking(snapshot, today).filter(({ qualifies }) => qualifies);
    expect(confirmable.map(({ start }) => start)).toEqual(
      qualifying.map(({ start }) => start).sort(),
    );
  });
});

test('withoutOverlaps keeps spans that share no day, and drops only those that meet a better one', async () => {
  await forTrips(true, ({ snapshot, today }) => {
    const ranked = rankCandidates(snapshot, today);
    const kept = withoutOverlaps(ranked);
    const taken = new Set();
    for (const span of ranked) {
      expect(kept.includes(span)).toBe(daysOf(span).every((day) => !taken.has(day)));
      if (kept.includes(span)) daysOf(span).forEach((day) => taken.add(day));
    }
  });
});
