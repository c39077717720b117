import { LIMITS, Refusal, spanCovers, spanLength } from '@tripspan/core';
import type { Handlers } from '../http/handlers.ts';

/** The years that the data's lunar calendars cover. */
const KNOWN_DAYS = { start: '1972-01-01', end: '2076-12-31' };

// Loaded on first use: the data is large, and many servers are never asked.
const library = () => import('./holidays.ts');

export const holidayHandlers = {
  holidayPlaces: async (_context, { query }) => ({
    places: (await library()).placesIn(query.country, query.locale ?? 'en'),
  }),
  async holidays(_context, { params, query }) {
    const days = spanLength(query);
    if (days < 1 || days > LIMITS.windowDays) {
      throw new Refusal('invalid', `end must make a span of 1 to ${LIMITS.windowDays} days`, {
        reason: 'out_of_range',
        field: 'end',
      });
    }
    if (!spanCovers(KNOWN_DAYS, query)) {
      throw new Refusal(
        'invalid',
        `start and end must lie from ${KNOWN_DAYS.start} to ${KNOWN_DAYS.end}`,
        { reason: 'out_of_range', field: 'start' },
      );
    }
    return {
      holidays: (await library()).holidaysWithin(params.place, query, query.locale ?? 'en'),
    };
  },
} satisfies Handlers<'holidayPlaces' | 'holidays'>;
