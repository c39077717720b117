import * as fc from 'fast-check';
import { addDays, type Weekday } from '../days.ts';

const member = (days: number, withOptions: boolean) =>
  fc.record({
    days: fc.string({
      unit: fc.constantFrom('.', '.', '.', '.', '.', 'u', 'm'),
      minLength: days,
      maxLength: days,
    }),
    ...(withOptions && {
      partySize: fc.integer({ min: 1, max: 4 }),
      required: fc.nat(4).map((draw) => draw === 0),
    }),
  });

/** Small trips across leap days and year ends, with today before, inside or after the window. */
export const arbitraryTrip = (withOptions: boolean) =>
  fc.integer({ min: 1, max: 24 }).chain((days) =>
    fc
      .record({
        windowStart: fc.nat(500).map((offset) => addDays('2027-01-01', offset)),
        todayOffset: fc.oneof(fc.constant(-3), fc.integer({ min: -1, max: days })),
        tripLength: fc.integer({ min: 1, max: Math.min(days, 6) }),
        minHeadcount: fc.integer({ min: 1, max: 6 }),
        startWeekdays: fc.option(fc.subarray<Weekday>([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }), {
          freq: 2,
        }),
        members: fc.array(member(days, withOptions), { minLength: 1, maxLength: 6 }),
      })
      .map(({ todayOffset, members, startWeekdays, ...group }) => ({
        today: addDays(group.windowStart, todayOffset),
        snapshot: {
          group: {
            ...group,
            windowEnd: addDays(group.windowStart, days - 1),
            ...(withOptions && { startWeekdays }),
          },
          members: members.map((fields, index) => ({ ...fields, userId: `user${index}` })),
        },
      })),
  );
