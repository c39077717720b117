import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayInTheWay, oneDayMisses, rankCandidates, shorterTrip } from './index.ts';
import { arbitraryTrip } from './testing/arbitrary-trips.ts';
import { plainDates, plainRanking } from './testing/plain-ranking.ts';

/** The check returns whether the trip had a near miss, so that the property cannot pass by never meeting one. */
async function forTrips(check) {
  let found = 0;
  await fc.assert(
    fc.property(arbitraryTrip(true), ({ snapshot, today }) => {
      if (check(snapshot, today)) found++;
    }),
    { seed: 4280, numRuns: 1000 },
  );
  expect(found).toBeGreaterThan(20);
}

const freeing = (snapshot, userId, offset) => ({
  ...snapshot,
  members: snapshot.members.map((member) =>
    member.userId === userId
      ? { ...member, days: [...member.days].with(offset, '.').join('') }
      : member,
  ),
});

const hasEveryone = ({ unavailableUserIds, qualifies }) =>
  qualifies && unavailableUserIds.length === 0;

test('"miss only Friday" names exactly those whom freeing that day brings in', async () => {
  await forTrips((snapshot, today) => {
    const span = plainRanking(snapshot, today).at(-1);
    if (!span) return false;
    const expected = plainDates(snapshot.group)
      .map((day, offset) => ({
        day,
        userIds: span.unavailableUserIds.filter((userId) => {
          const after = plainRanking(freeing(snapshot, userId, offset), today).find(
            ({ start }) => start === span.start,
          );
          return !after.unavailableUserIds.includes(userId);
        }),
      }))
      .filter(({ userIds }) => userIds.length > 0 && snapshot.group.tripLength > 1);
    expect(oneDayMisses(snapshot, span)).toEqual(expected);
    return expected.length > 0;
  });
});

test('"one day shorter" is offered exactly when it lets more people go on a span that qualifies', async () => {
  await forTrips((snapshot, today) => {
    const { tripLength } = snapshot.group;
    const qualifying = (length) =>
      plainRanking({ ...snapshot, group: { ...snapshot.group, tripLength: length } }, today).filter(
        ({ qualifies }) => qualifies,
      );
    const mostNow = Math.max(
      0,
      ...qualifying(tripLength).map(({ availableCount }) => availableCount),
    );
    const better =
      tripLength > 1 &&
      qualifying(tripLength - 1).find(({ availableCount }) => availableCount > mostNow);
    expect(shorterTrip(snapshot, rankCandidates(snapshot, today), today)).toEqual(better || null);
    return better;
  });
});

test('"free this day and everyone can go" is offered exactly when some day would do it', async () => {
  await forTrips((snapshot, today) => {
    const spansWithEveryone = (trip) =>
      plainRanking(trip, today)
        .filter(hasEveryone)
        .map(({ start }) => start);
    const ways =
      spansWithEveryone(snapshot).length > 0
        ? []
        : plainDates(snapshot.group).flatMap((day, offset) =>
            spansWithEveryone(freeing(snapshot, 'user0', offset)).map((start) => [day, start]),
          );
    const offered = dayInTheWay(snapshot, rankCandidates(snapshot, today), 'user0');
    if (ways.length === 0) expect(offered).toBeNull();
    else expect(ways).toContainEqual([offered.day, offered.span.start]);
    return offered;
  });
});
