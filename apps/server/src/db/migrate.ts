import { sql, type Kysely } from 'kysely';
import { Migrator } from 'kysely/migration';
import { OperatorError } from '../operator-error.ts';
import * as accounts from './migrations/001-accounts.ts';
import * as groups from './migrations/002-groups.ts';
import * as outbox from './migrations/003-outbox.ts';
import * as rateLimits from './migrations/004-rate-limits.ts';
import type { Database } from './tables/index.ts';

const MIGRATIONS = {
  '001-accounts': accounts,
  '002-groups': groups,
  '003-outbox': outbox,
  '004-rate-limits': rateLimits,
};

const MIGRATION_TABLE = 'migrations';

/** Brings the schema up to date, or to the migration named. Nodes that start together take turns. */
export async function migrate(
  db: Database,
  kind: 'sqlite' | 'postgres',
  upTo?: string,
): Promise<void> {
  await refuseNewer(db);
  const schema = kind === 'postgres' ? await writableSchema(db) : undefined;
  const run = async (handle: Kysely<never>) => {
    const migrator = new Migrator({
      db: handle,
      provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
      migrationTableName: MIGRATION_TABLE,
      migrationTableSchema: schema,
      migrationLockTableName: 'migrationLock',
    });
    const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
    if (error) throw error as Error;
  };
  // One transaction on both databases, so that a crash leaves the schema as it was.
  await db.transaction().execute(async (tx) => {
    if (kind === 'postgres') await sql`select pg_advisory_xact_lock(4280)`.execute(tx);
    await run(tx as unknown as Kysely<never>);
  });
}

async function writableSchema(db: Database): Promise<string> {
  const { rows } = await sql<{ name: string }>`
    select current_schema() as name where has_schema_privilege(current_schema(), 'create')`.execute(
    db,
  );
  if (rows[0]) return rows[0].name;
  throw new OperatorError(
    'The user in DATABASE_URL may not create tables. Run: ALTER DATABASE name OWNER TO user',
  );
}

export async function appliedMigrations(db: Database): Promise<string[]> {
  const tables = await db.introspection.getTables();
  const namesakes = tables.filter(({ name }) => name === MIGRATION_TABLE);
  // Hosted PostgreSQL comes with other schemas, which have tables of this name.
  const own =
    namesakes[0]?.schema &&
    (await sql<{ name: string }>`select current_schema() as name`.execute(db)).rows[0]?.name;
  if (!namesakes.some(({ schema }) => schema === own)) return [];
  const { rows } = await sql<{
    name: string;
  }>`select name from ${sql.table(MIGRATION_TABLE)} order by name`.execute(db);
  return rows.map(({ name }) => name);
}

export async function refuseNewer(db: Database): Promise<void> {
  const unknown = (await appliedMigrations(db)).filter((name) => !(name in MIGRATIONS));
  if (unknown.length > 0) {
    throw new OperatorError(
      `This database was made by a newer Tripspan (${unknown.join(', ')}). It is untouched: upgrade Tripspan to open it.`,
    );
  }
}
