import { closeSync, existsSync, openSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database } from './tables/index.ts';

class Driver extends SqliteDriver {
  // A writer takes its lock at the start, where it can wait for another process instead of failing.
  override async beginTransaction(
    connection: DatabaseConnection,
    settings?: TransactionSettings,
  ): Promise<void> {
    await connection.executeQuery(
      CompiledQuery.raw(settings?.accessMode === 'read only' ? 'begin' : 'begin immediate'),
    );
  }
}

/** SQLite can roll a schema change back, although Kysely assumes that it cannot. */
class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** Preparing a statement costs more than running it. */
function withStatementCache(sqlite: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: 200_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => sqlite.prepare(sql),
  });
  return {
    // On a full disk SQLite has rolled back by itself, and a second rollback would hide the cause.
    prepare: (sql) =>
      statements.memo(sql === 'rollback' && !sqlite.inTransaction ? 'select 1' : sql),
    close: () => void sqlite.close(),
  };
}

function enterWalMode(sqlite: Sqlite.Database, triesLeft = 10): void {
  try {
    sqlite.pragma('journal_mode = WAL');
  } catch (error) {
    if ((error as { code?: string }).code !== 'SQLITE_BUSY' || triesLeft === 0) throw error;
    // Unlike a transaction, this change does not wait for another process that is making it too.
    sqlite.exec('begin immediate; rollback');
    enterWalMode(sqlite, triesLeft - 1);
  }
}

export function openSqlite(path: string): Database {
  // SQLite gives its journal files the mode of this one. Closing a file that this process has open
  // already would drop its locks.
  if (path !== ':memory:' && !existsSync(path)) closeSync(openSync(path, 'a', 0o600));
  const sqlite = new Sqlite(path);
  enterWalMode(sqlite);
  // A reopened WAL database would fall back to NORMAL, which can lose the last commits.
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  sqlite.pragma('secure_delete = FAST');

  const config = { database: withStatementCache(sqlite) };
  const dialect = new SqliteDialect(config);
  dialect.createDriver = () => new Driver(config);
  dialect.createAdapter = () => new Adapter();
  return new Kysely({ dialect });
}
