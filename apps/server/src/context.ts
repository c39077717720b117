import type { FastifyBaseLogger } from 'fastify';
import type { Bus } from './bus/bus.ts';
import type { Config } from './config.ts';
import type { Database } from './db/tables/index.ts';
import type { RateLimits } from './limits/rate-limits.ts';
import type { Secrets } from './secrets.ts';

/** What every service is given. */
export interface Context {
  config: Config;
  /** On SQLite, a query on this handle from inside a transaction waits for ever. */
  db: Database;
  bus: Bus;
  limits: RateLimits;
  secrets: Secrets;
  log: FastifyBaseLogger;
  now: () => number;
  /** Where links point: `PUBLIC_URL` or the server's own address, never a request's Host. */
  origin: () => string;
}
