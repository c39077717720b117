import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { NO_ANSWER, STALE_STATEMENT } from './outage.ts';

/** Lists of every length make statements of their own, and each one kept costs the database memory. */
const KEPT_PER_CONNECTION = 200;
const LONGEST_KEPT_CHARS = 1000;

function keepingStatements(client: pg.PoolClient): PostgresPoolClient {
  const names = new Map<string, string>();
  let spoiled = false;

  async function query(text: string, values: unknown[]) {
    const worthKeeping = values.length > 0 && text.length <= LONGEST_KEPT_CHARS;
    if (worthKeeping && names.size < KEPT_PER_CONNECTION && !names.has(text))
      names.set(text, `s${names.size}`);
    try {
      return await client.query({ name: names.get(text), text, values });
    } catch (error) {
      const { code, message } = error as pg.DatabaseError;
      spoiled ||= code === STALE_STATEMENT || message === NO_ANSWER;
      // Or the rollback would wait as long again.
      if (message === NO_ANSWER) client.connection.stream.destroy();
      throw error;
    }
  }
  return {
    query: query as unknown as PostgresPoolClient['query'],
    release: (discard) => client.release(discard || spoiled),
  };
}

/** Planning a query costs more than running it, so each connection prepares a statement once. */
export function withKeptStatements(pool: pg.Pool): PostgresPool {
  const wrapped = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    options: pool.options,
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      if (!wrapped.has(client)) wrapped.set(client, keepingStatements(client));
      return wrapped.get(client)!;
    },
  };
}
