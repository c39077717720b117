import type { Context } from '../context.ts';
import type { Database } from './tables/index.ts';

export interface Transaction {
  context: Context;
  db: Database;
  /** Runs once the transaction has been committed, and not at all if it is rolled back. */
  afterCommit(action: () => void): void;
}

const DEADLOCK = '40P01';
const TRIES = 3;

/**
 * The order of locks rules out deadlock over users and groups, but not over the outbox rows that go
 * with an account. PostgreSQL then rolls one side back, so `work` must be safe to run again.
 */
export async function inTransaction<Result>(
  context: Context,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    const actions: (() => void)[] = [];
    try {
      const result = await context.db
        .transaction()
        .execute((db) => work({ context, db, afterCommit: (action) => void actions.push(action) }));
      for (const action of actions) action();
      return result;
    } catch (error) {
      if (tries === TRIES || (error as { code?: string }).code !== DEADLOCK) throw error;
    }
  }
}

/** Several reads that all see the database at one instant. SQLite's always do. */
export function inConsistentRead<Result>(
  { db }: Pick<Context, 'db'>,
  read: (db: Database) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}
