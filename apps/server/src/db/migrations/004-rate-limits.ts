import type { Kysely } from 'kysely';

/** The table that rate-limiter-flexible expects. Only nodes on PostgreSQL count in it. */
export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('rateLimits')
    .addColumn('key', 'text', (column) => column.notNull().primaryKey())
    .addColumn('points', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('expire', 'bigint')
    .execute();
}
