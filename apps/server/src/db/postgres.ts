import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Database } from './tables/index.ts';

const POOL_SIZE = 10;

// Versions, instants and counts all fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export function connectionSettings(url: string): pg.ClientConfig {
  return {
    connectionString: url,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // The system's own delay is two hours, for which a vanished database would look merely quiet.
    keepAliveInitialDelayMillis: 10_000,
    application_name: 'tripspan',
  };
}

export function openPool(url: string, max: number): pg.Pool {
  const pool = new pg.Pool({
    ...connectionSettings(url),
    max,
    idleTimeoutMillis: 300_000,
    // A node that vanishes inside a transaction must not keep its locks.
    onConnect: (client) => client.query("set idle_in_transaction_session_timeout = '30s'"),
  });
  // A lost connection fails the query that is using it. Unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function openPostgres(url: string): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool: openPool(url, POOL_SIZE) }) });
}
