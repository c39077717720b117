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
  const blocks = new LRUCache<string, { left: number; paid: Promise<void> }>({
    max: 20_000,
    ttl: 60_000,
  });
  return (userId: string | undefined, address: string): Promise<void> => {
    const key = userId ?? address;
    const open = blocks.get(key);
    // Requests that arrive together wait for the same payment, and are refused with it.
    if (open && open.left-- > 0) return open.paid;
    const paid = limits.consume(userId ? BY_USER : BY_ADDRESS, key, BLOCK);
    blocks.set(key, { left: BLOCK - 1, paid });
    paid.catch(() => blocks.delete(key));
    return paid;
  };
}

export function forgetRequests(limits: RateLimits, userId: string): Promise<void> {
  return limits.forget(BY_USER, userId);
}
