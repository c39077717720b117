/** A backup is a SQLite database of Tripspan's own schema, whichever database it came from. */
import { existsSync } from 'node:fs';
import { chmod, copyFile, mkdtempDisposable, rename } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import type { Config } from '../config.ts';
import { secretOf } from '../data-dir.ts';
import { copyTables, dataTablesOf } from '../db/copy.ts';
import { liftVersions } from '../db/lift-versions.ts';
import { appliedMigrations, migrate, refuseNewer } from '../db/migrate.ts';
import { kindOf, openDatabase, SQLITE_FILE } from '../db/open.ts';
import { openSqlite } from '../db/sqlite.ts';
import type { Database } from '../db/tables/index.ts';
import { inConsistentRead } from '../db/transaction.ts';
import { OperatorError } from '../operator-error.ts';
import { createSecrets } from '../secrets.ts';

const close = (db: Database) => db.destroy();

const placeOf = (config: Config) => (config.databaseUrl ? 'PostgreSQL' : config.dataDir);

async function countOf(db: Database, table: 'users' | 'groups'): Promise<number> {
  const query = db.selectFrom(table).select(({ fn }) => fn.countAll<number>().as('rows'));
  return (await query.executeTakeFirstOrThrow()).rows;
}

const contentsOf = async (db: Database) =>
  `users: ${await countOf(db, 'users')}, trips: ${await countOf(db, 'groups')}`;

/** A full disk, a missing folder or a damaged file is the operator's to put right. */
const failing = (what: string) => (error: Error) => {
  throw error instanceof OperatorError ? error : new OperatorError(`${what}: ${error.message}`);
};

export function backup(config: Config, file: string): Promise<string> {
  return writeBackup(config, file).catch(failing(`No backup was written to ${file}`));
}

export function restore(config: Config, file: string): Promise<string> {
  return loadBackup(config, file).catch(failing(`Nothing was restored from ${file}`));
}

async function writeBackup(config: Config, file: string): Promise<string> {
  if (existsSync(file)) throw new OperatorError(`${file} exists. Name a new file.`);
  const noData = new OperatorError(
    `There is no Tripspan data in ${placeOf(config)}. Use the server's DATA_DIR or DATABASE_URL.`,
  );
  if (!config.databaseUrl && !existsSync(join(config.dataDir, SQLITE_FILE))) throw noData;

  await using open = new AsyncDisposableStack();
  const source = open.adopt(await openDatabase(config), close);
  await refuseNewer(source);
  // The source may be older than this program, as it is just before an upgrade, and stays so.
  const schema = (await appliedMigrations(source)).at(-1);
  if (!schema) throw noData;

  // The file gets its name only once it is whole.
  const folder = open.use(await mkdtempDisposable(join(dirname(file), '.tripspan-backup-')));
  const draft = join(folder.path, SQLITE_FILE);
  const copy = open.adopt(openSqlite(draft), close);
  await migrate(copy, 'sqlite', schema);
  const tables = await dataTablesOf(copy);
  await inConsistentRead({ db: source }, (db) =>
    copy.transaction().execute((to) => copyTables(tables, { db, kind: kindOf(config) }, to)),
  );
  const contents = await contentsOf(copy);
  // Leaving WAL mode puts everything into the one file.
  await sql`pragma journal_mode = delete`.execute(copy);
  await close(copy);
  await rename(draft, file);
  return `Wrote ${file} (${contents})`;
}

async function loadBackup(config: Config, file: string): Promise<string> {
  await using open = new AsyncDisposableStack();
  // An older backup is brought up to date in a copy, so that the file itself never changes.
  const folder = open.use(await mkdtempDisposable(join(tmpdir(), 'tripspan-restore-')));
  const path = join(folder.path, SQLITE_FILE);
  await copyFile(file, path);
  await chmod(path, 0o600);
  const source = open.adopt(openSqlite(path), close);
  if ((await appliedMigrations(source)).length === 0) throw new Error('it is no Tripspan backup');
  await migrate(source, 'sqlite');
  await liftVersions(source, Date.now());

  const target = open.adopt(await openDatabase(config), close);
  if ((await appliedMigrations(target)).length > 0 && (await countOf(target, 'users')) > 0) {
    throw new OperatorError(
      `${placeOf(config)} already has data, which is untouched. Restore into an empty DATA_DIR or database.`,
    );
  }
  await migrate(target, kindOf(config));
  const tables = await dataTablesOf(source);
  await target
    .transaction()
    .execute((to) => copyTables(tables, { db: source, kind: 'sqlite' }, to));

  const restored = `Restored into ${placeOf(config)} (${await contentsOf(source)})`;
  return (await opensAppleGrants(config, source))
    ? restored
    : `${restored}\nSet SECRET to the old server's, or deleting an account cannot revoke its Apple sign-in.`;
}

/** They are all that lasts and is encrypted. */
async function opensAppleGrants(config: Config, db: Database): Promise<boolean> {
  const identity = await db
    .selectFrom('identities')
    .select('appleGrant')
    .where('appleGrant', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  if (!identity?.appleGrant) return true;
  return createSecrets(secretOf(config))
    .decrypt(identity.appleGrant)
    .then(Boolean, () => false);
}
