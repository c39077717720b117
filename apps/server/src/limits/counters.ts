import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Limit, OpenCounter } from './rate-limits.ts';

const optionsOf = ({ name, points, seconds }: Limit) => ({
  keyPrefix: name,
  points,
  duration: seconds,
});

/** One node counts in memory; several count in their database. */
export async function openCounters(
  databaseUrl: string | null,
): Promise<{ open: OpenCounter; close: () => Promise<void> }> {
  if (!databaseUrl)
    return {
      open: (limit) => new RateLimiterMemory(optionsOf(limit)),
      close: () => Promise.resolve(),
    };

  // A pool of its own, so that counting never waits behind the requests that it would refuse.
  const pool = (await import('../db/postgres.ts')).openPool(databaseUrl, 3);
  return {
    open: (limit) =>
      new RateLimiterPostgres({
        ...optionsOf(limit),
        storeClient: pool,
        storeType: 'pool',
        tableName: 'rateLimits',
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),
    close: () => pool.end(),
  };
}
