import type { Context } from '../context.ts';
import type { Database } from './tables/index.ts';

export interface Transaction {
  context: Context;
  db: Database;
  /** Runs once the transaction has been committed, and not at all if it is rolled back. */
  afterCommit(action: () => void): void;
}

export async function inTransaction<Result>(
  context: Context,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  const actions: (() => void)[] = [];
  const result = await context.db
    .transaction()
    .execute((db) => work({ context, db, afterCommit: (action) => void actions.push(action) }));
  for (const action of actions) action();
  return result;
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
