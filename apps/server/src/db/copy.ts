import { sql, type Kysely } from 'kysely';
import type { Database } from './tables/index.ts';

type Row = Record<string, unknown>;
type AnyDatabase = Kysely<Record<string, Row>>;

/** With the widest table's columns, this stays under both databases' limits on parameters. */
const ROWS_AT_ONCE = 500;

/** Each database keeps these for itself. */
const NOT_DATA = ['migrations', 'migrationLock', 'rateLimits'];

/** A SQLite database's tables in the order they were made, so that each follows those it refers to. */
export async function dataTablesOf(sqlite: Database): Promise<string[]> {
  const { rows } = await sql<{
    name: string;
  }>`select name from sqlite_master where type = 'table' order by rowid`.execute(sqlite);
  return rows.map(({ name }) => name).filter((name) => !NOT_DATA.includes(name));
}

async function* pagesInSqlite(db: AnyDatabase, table: string): AsyncGenerator<Row[]> {
  let page: Row[] = [];
  for await (const row of db.selectFrom(table).selectAll().stream()) {
    if (page.push(row) < ROWS_AT_ONCE) continue;
    yield page;
    page = [];
  }
  if (page.length > 0) yield page;
}

async function* pagesInPostgres(db: AnyDatabase, table: string): AsyncGenerator<Row[]> {
  await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_AT_ONCE)} from copying`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copying`.execute(db);
}

const PAGES = { sqlite: pagesInSqlite, postgres: pagesInPostgres };

/** Copies between two databases of one schema, a page at a time. PostgreSQL is read in a transaction. */
export async function copyTables(
  tables: readonly string[],
  from: { db: Database; kind: keyof typeof PAGES },
  to: Database,
): Promise<void> {
  for (const table of tables) {
    for await (const rows of PAGES[from.kind](from.db as unknown as AnyDatabase, table)) {
      await (to as unknown as AnyDatabase).insertInto(table).values(rows).execute();
    }
  }
}
