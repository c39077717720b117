import { sql } from 'kysely';
import type { Config } from '../config.ts';
import { dataFile } from '../data-dir.ts';
import { OperatorError } from '../operator-error.ts';
import type { Database } from './tables/index.ts';

export const SQLITE_FILE = 'tripspan.db';

export const kindOf = ({ databaseUrl }: Config) => (databaseUrl ? 'postgres' : 'sqlite');

/** Only the driver in use is loaded. A migration or a backup may take any time; a request may not. */
export async function openDatabase(config: Config, { patient = true } = {}): Promise<Database> {
  if (!config.databaseUrl) {
    const path = dataFile(config, SQLITE_FILE);
    const { openSqlite } = await import('./sqlite.ts');
    try {
      return openSqlite(path);
    } catch (error) {
      throw new OperatorError(
        `${path} could not be opened: ${(error as Error).message}. Check DATA_DIR and its free space.`,
      );
    }
  }

  const db = (await import('./postgres.ts')).openPostgres(config.databaseUrl, { patient });
  try {
    await sql`select 1`.execute(db);
  } catch (error) {
    await db.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `PostgreSQL could not be reached: ${message || code}. Check DATABASE_URL.`,
    );
  }
  return db;
}
