import { Refusal } from '@tripspan/core';
import type { RateLimiterAbstract, RateLimiterRes } from 'rate-limiter-flexible';
import type { Secrets } from '../secrets.ts';

/** So many uses per key in so many seconds. `what` completes "Too many …". */
export interface Limit {
  name: string;
  what: string;
  points: number;
  seconds: number;
}

export interface RateLimits {
  /** Counts a use, or throws `rate_limited`. Never call it inside a transaction. */
  consume(limit: Limit, key: string, points?: number): Promise<void>;
  /** Gives back a use that turned out to be no wrong guess. */
  refund(limit: Limit, key: string): Promise<void>;
  forget(limit: Limit, key: string): Promise<void>;
}

export type OpenCounter = (limit: Limit) => RateLimiterAbstract;

export const NO_RATE_LIMITS: RateLimits = {
  consume: () => Promise.resolve(),
  refund: () => Promise.resolve(),
  forget: () => Promise.resolve(),
};

/** Keys are stored as keyed hashes, so that the counters hold no address and no id. */
export function createRateLimits(openCounter: OpenCounter, secrets: Secrets): RateLimits {
  const counters = new Map<string, RateLimiterAbstract>();

  function counterFor(limit: Limit): RateLimiterAbstract {
    const counter = counters.get(limit.name) ?? openCounter(limit);
    counters.set(limit.name, counter);
    return counter;
  }

  return {
    async consume(limit, key, points = 1) {
      try {
        await counterFor(limit).consume(secrets.hash(key), points);
      } catch (refusal) {
        if (refusal instanceof Error) throw refusal;
        const retryAfterSeconds = Math.max(
          1,
          Math.ceil((refusal as RateLimiterRes).msBeforeNext / 1000),
        );
        throw new Refusal(
          'rate_limited',
          `Too many ${limit.what}. Try again in ${retryAfterSeconds} seconds`,
          { retryAfterSeconds },
        );
      }
    },
    refund: async (limit, key) => void (await counterFor(limit).reward(secrets.hash(key))),
    forget: async (limit, key) => void (await counterFor(limit).delete(secrets.hash(key))),
  };
}
