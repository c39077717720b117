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
    application_name: 'tripspan',
  };
}

export function openPool(url: string, max: number): pg.Pool {
  const pool = new pg.Pool({ ...connectionSettings(url), max, idleTimeoutMillis: 300_000 });
  // A lost connection fails the query that is using it. Unheard, its event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}

export function openPostgres(url: string): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool: openPool(url, POOL_SIZE) }) });
}
