import type { Context } from '../context.ts';
import type { Lane, OutboxRow } from '../db/tables/outbox.ts';

/** How long the rows of a node that has crashed stay untouched. */
export const LEASE_MS = 15_000;

/** Those of these lanes that have a row to deliver now. */
export async function lanesWithWork(context: Context, lanes: Lane[]): Promise<Lane[]> {
  const rows = await context.db
    .selectFrom('outbox')
    .select('lane')
    .distinct()
    .where('lane', 'in', lanes)
    .where('dueAt', '<=', context.now())
    .execute();
  return rows.map(({ lane }) => lane);
}

/** Takes a lane's oldest due rows. Of several nodes that ask at once, only one gets each row. */
export async function lease(
  context: Context,
  lane: Lane,
  count: number,
  alreadyHeld: string[],
): Promise<OutboxRow[]> {
  const now = context.now();
  const due = context.db
    .selectFrom('outbox')
    .select('id')
    .where('lane', '=', lane)
    .where('dueAt', '<=', now)
    .$if(alreadyHeld.length > 0, (query) => query.where('id', 'not in', alreadyHeld))
    .orderBy('dueAt')
    .limit(count)
    // SQLite has one writer, and so no row locks.
    .$if(Boolean(context.config.databaseUrl), (query) => query.forUpdate().skipLocked());
  const rows = await context.db
    .with(
      (cte) => cte('due').materialized(),
      () => due,
    )
    .updateTable('outbox')
    .set((row) => ({ dueAt: now + LEASE_MS, attempts: row('attempts', '+', 1) }))
    .where('id', 'in', (query) => query.selectFrom('due').select('due.id'))
    .returningAll()
    .execute();
  return rows.sort((a, b) => a.createdAt - b.createdAt);
}

export async function postpone(context: Context, ids: string[], dueAt: number): Promise<void> {
  if (ids.length === 0) return;
  await context.db.updateTable('outbox').set({ dueAt }).where('id', 'in', ids).execute();
}

export async function remove(context: Context, ids: string[]): Promise<void> {
  if (ids.length > 0) await context.db.deleteFrom('outbox').where('id', 'in', ids).execute();
}
