import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('outbox')
    .addColumn('id', 'text', (column) => column.notNull().primaryKey())
    .addColumn('lane', 'text', (column) => column.notNull())
    .addColumn('type', 'text', (column) => column.notNull())
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    // A group or sign-in that has gone is noticed at delivery, so neither needs a foreign key.
    .addColumn('groupId', 'text')
    .addColumn('aboutUserId', 'text', (column) =>
      column.references('users.id').onDelete('set null'),
    )
    .addColumn('signInId', 'text')
    .addColumn('text', 'text')
    .addColumn('attempts', 'integer', (column) => column.notNull())
    .addColumn('dueAt', 'bigint', (column) => column.notNull())
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .execute();

  await schema.createIndex('outboxByDue').on('outbox').columns(['lane', 'dueAt']).execute();
  await schema.createIndex('outboxByUser').on('outbox').column('userId').execute();
  await schema.createIndex('outboxByAboutUser').on('outbox').column('aboutUserId').execute();
}
