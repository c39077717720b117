import { LRUCache } from 'lru-cache';
import type { Limit, RateLimits } from './rate-limits.ts';

const BY_USER: Limit = { name: 'user', what: 'requests', points: 3000, seconds: 60 };
const BY_ADDRESS: Limit = {
  name: 'address',
  what: 'requests from this address',
  points: 3000,
  seconds: 60,
};

/** Requests are counted this many at a time, which spares most of them a write to the shared counter. */
const BLOCK = 20;

/** Counts every request: by account, so that friends behind one router do not add up, or else by address. */
export function createRequestLimit(limits: RateLimits) {
  const prepaid = new LRUCache<string, { left: number }>({ max: 20_000, ttl: 60_000 });
  return async (userId: string | undefined, address: string): Promise<void> => {
    const key = userId ?? address;
    const block = prepaid.get(key);
    if (block && block.left-- > 0) return;
    // Set first, so that requests which arrive together pay once.
    prepaid.set(key, { left: BLOCK - 1 });
    await limits.consume(userId ? BY_USER : BY_ADDRESS, key, BLOCK).catch((error: unknown) => {
      prepaid.delete(key);
      throw error;
    });
  };
}

export type RequestLimit = ReturnType<typeof createRequestLimit>;

export function forgetRequests(limits: RateLimits, userId: string): Promise<void> {
  return limits.forget(BY_USER, userId);
}
