import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';
import { NO_ANSWER, STALE_STATEMENT } from './outage.ts';

/** Lists of every length make statements of their own, and each one kept costs the database memory. */
const KEPT_PER_CONNECTION = 200;
const LONGEST_KEPT_CHARS = 1000;

type Query = (text: string, values: unknown[]) => Promise<Pick<pg.QueryResult, 'rows'>>;

/**
 * Sends `begin` in one packet with the statement that follows it, since a round trip costs more
 * than either. It can fail only with its connection, and that statement then fails too.
 */
function withoutWaitingForBegin(client: pg.PoolClient, query: Query): Query {
  let begin: string | null = null;
  return async (text, values) => {
    if (/^(begin|start transaction)\b/.test(text)) {
      begin = text;
      return { rows: [] };
    }
    if (!begin) return query(text, values);
    client.connection.stream.cork();
    const both = Promise.all([query(begin, []), query(text, values)]);
    client.connection.stream.uncork();
    begin = null;
    return (await both)[1];
  };
}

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
      throw error;
    }
  }
  return {
    query: withoutWaitingForBegin(client, query) as unknown as PostgresPoolClient['query'],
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
