import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('users.id').onDelete('cascade');

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('displayName', 'text')
    .addColumn('email', 'text')
    .addColumn('authProvider', 'text', required)
    .addColumn('locale', 'text', required)
    .addColumn('emailNotices', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await schema
    .createTable('identities')
    .addColumn('provider', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('userId', 'text', owner)
    .addColumn('appleGrant', 'text')
    .addPrimaryKeyConstraint('identitiesKey', ['provider', 'subject'])
    .execute();

  await schema
    .createTable('signIns')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', owner)
    .addColumn('tokenHash', 'text', (column) => column.notNull().unique())
    .addColumn('pushService', 'text')
    .addColumn('pushToken', 'text')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('emailCodes')
    .addColumn('addressHash', 'text', key)
    .addColumn('codeHash', 'text', required)
    .addColumn('triesLeft', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('emailTokens')
    .addColumn('tokenHash', 'text', key)
    .addColumn('email', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('usedTokens')
    .addColumn('tokenHash', 'text', key)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  for (const [name, table, column] of [
    ['identitiesByUser', 'identities', 'userId'],
    ['signInsByUser', 'signIns', 'userId'],
    ['signInsByPushToken', 'signIns', 'pushToken'],
    ['signInsByExpiry', 'signIns', 'expiresAt'],
  ] as const) {
    await schema.createIndex(name).on(table).column(column).execute();
  }
}
