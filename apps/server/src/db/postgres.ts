import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { withKeptStatements } from './postgres-statements.ts';
import type { Database } from './tables/index.ts';

export const POOL_SIZE = 10;
/** After a failover, connections to the old database stay silent for a quarter of an hour. */
const ANSWER_WITHIN_MS = 15_000;

// Versions, instants and counts all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectionSettings(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    query_timeout: ANSWER_WITHIN_MS,
    keepAlive: true,
    // The system's own delay is two hours, for which a vanished database would look merely quiet.
    keepAliveInitialDelayMillis: 10_000,
    application_name: 'tripspan',
  };
}

export function openPool(url: string, max: number, { patient = false } = {}): pg.Pool {
  const pool = new pg.Pool({
    ...connectionSettings(url),
    ...(patient && { query_timeout: undefined }),
    max,
    pipeline: true,
    idleTimeoutMillis: 300_000,
    // A node that vanishes inside a transaction must not keep its locks.
    // eslint-disable-next-line @typescript-eslint/no-misused-promises -- the pool awaits it, although its types do not say so
    onConnect: (client) => client.query("set idle_in_transaction_session_timeout = '30s'"),
  });
  // A lost connection fails the query that is using it. Unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function openPostgres(url: string, options: { patient: boolean }): Database {
  const pool = withKeptStatements(openPool(url, POOL_SIZE, options));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}
