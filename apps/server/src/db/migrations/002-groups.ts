import type { ColumnDefinitionBuilder, Kysely } from 'kysely';

const notNull = (column: ColumnDefinitionBuilder) => column.notNull();

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('groups')
    .addColumn('id', 'text', (column) => column.notNull().primaryKey())
    .addColumn('version', 'bigint', notNull)
    .addColumn('name', 'text', notNull)
    .addColumn('ownerId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('inviteCode', 'text', (column) => column.notNull().unique())
    .addColumn('inviteSecret', 'text', notNull)
    .addColumn('guestsAllowed', 'integer', notNull)
    .addColumn('windowStart', 'text', notNull)
    .addColumn('windowEnd', 'text', notNull)
    .addColumn('tripLength', 'integer', notNull)
    .addColumn('minHeadcount', 'integer', notNull)
    .addColumn('startWeekdays', 'text')
    .addColumn('expectedNames', 'text', notNull)
    .addColumn('answerBy', 'text')
    .addColumn('remindOn', 'text')
    .addColumn('nudgedAt', 'bigint')
    .addColumn('toldAllAnswered', 'integer', notNull)
    .addColumn('status', 'text', notNull)
    .addColumn('confirmedStart', 'text')
    .addColumn('confirmedEnd', 'text')
    .addColumn('eventRevision', 'integer', notNull)
    .addColumn('createdAt', 'bigint', notNull)
    .addColumn('updatedAt', 'bigint', notNull)
    .execute();
  await schema.createIndex('groupsByOwner').on('groups').column('ownerId').execute();
  await schema.createIndex('groupsByReminder').on('groups').column('remindOn').execute();

  await schema
    .createTable('memberships')
    .addColumn('groupId', 'text', (column) =>
      column.notNull().references('groups.id').onDelete('cascade'),
    )
    .addColumn('userId', 'text', (column) => column.notNull().references('users.id'))
    .addColumn('id', 'text', notNull)
    .addColumn('joinedAt', 'bigint', notNull)
    .addColumn('answeredStart', 'text')
    .addColumn('answeredEnd', 'text')
    .addColumn('required', 'integer', notNull)
    .addColumn('partySize', 'integer', notNull)
    .addColumn('note', 'text')
    .addPrimaryKeyConstraint('membershipsKey', ['groupId', 'userId'])
    .execute();
  await schema.createIndex('membershipsByUser').on('memberships').column('userId').execute();

  // These go with their membership, also when a guest's passes to an account.
  const memberTable = (name: string) =>
    schema
      .createTable(name)
      .addColumn('groupId', 'text', notNull)
      .addColumn('userId', 'text', notNull)
      .addForeignKeyConstraint(
        `${name}Member`,
        ['groupId', 'userId'],
        'memberships',
        ['groupId', 'userId'],
        (key) => key.onDelete('cascade').onUpdate('cascade'),
      );

  await memberTable('dayMarks')
    .addColumn('date', 'text', notNull)
    .addColumn('status', 'text', notNull)
    .addPrimaryKeyConstraint('dayMarksKey', ['groupId', 'userId', 'date'])
    .execute();
  await memberTable('hearts')
    .addColumn('firstDay', 'text', notNull)
    .addColumn('lastDay', 'text', notNull)
    .addPrimaryKeyConstraint('heartsKey', ['groupId', 'userId', 'firstDay', 'lastDay'])
    .execute();
  await memberTable('syncCursors')
    .addColumn('clientId', 'text', notNull)
    .addColumn('seq', 'bigint', notNull)
    .addColumn('version', 'bigint', notNull)
    .addPrimaryKeyConstraint('syncCursorsKey', ['groupId', 'userId', 'clientId'])
    .execute();
}
