import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { copyTables, dataTablesOf } from '../../apps/server/src/db/copy.ts';
import { appliedMigrations, migrate } from '../../apps/server/src/db/migrate.ts';
import { SQLITE_FILE } from '../../apps/server/src/db/open.ts';
import { openSqlite } from '../../apps/server/src/db/sqlite.ts';
import { apiAs } from '../harness/api.ts';
import { seedTrip } from '../harness/seed.ts';
import { freshEnv, onPostgres, scratchDir } from '../harness/server.ts';
import { databaseOf, started, tripspan } from './operator.ts';

const FOLDER = join(import.meta.dirname, 'databases');
const KEPT = globSync(`${FOLDER}/*.json`).map((file) => basename(file, '.json'));

/** Data as the release with that schema left it. For PostgreSQL, its rows go into the same schema there. */
async function dataOf(schema: string) {
  const env = await freshEnv();
  const file = join(env.DATA_DIR, SQLITE_FILE);
  writeFileSync(file, gunzipSync(readFileSync(`${FOLDER}/${schema}.db.gz`)));
  if (onPostgres) {
    const [db, postgres] = [openSqlite(file), await databaseOf(env)];
    await migrate(postgres, 'postgres', schema);
    await copyTables(await dataTablesOf(db), { db, kind: 'sqlite' }, postgres);
    await db.destroy();
  }
  return env;
}

test.each(KEPT)('a database of schema %s opens whole', async (schema) => {
  const facts = readFileSync(`${FOLDER}/${schema}.json`, 'utf8');
  const server = await started({ env: await dataOf(schema), now: () => JSON.parse(facts).madeAt });
  const { token, answers } = JSON.parse(facts.replaceAll('<origin>', server.url));

  for (const [route, answer] of Object.entries(answers)) {
    expect(await apiAs(server.url, token).must('GET', route)).toMatchObject(answer);
  }
});

test('the current schema has a kept database, with the tables and columns of a new one', async () => {
  const { db } = (await started()).context;
  const current = (await appliedMigrations(db)).at(-1);
  const shapeOf = async (handle) =>
    (await handle.introspection.getTables()).map(({ name, columns }) => [name, columns]);

  expect(KEPT, 'Run node tests/resilience/keep-database.ts').toContain(current);
  expect(await shapeOf(await databaseOf(await dataOf(current)))).toEqual(await shapeOf(db));
});

test('a database from a newer version is refused, untouched', async () => {
  const server = await started();
  await seedTrip(server.url);
  await server.stop();
  const db = await databaseOf(server.env);
  await sql`insert into migrations values ('999-future', '2099-01-01T00:00:00.000Z')`.execute(db);
  const contents = async () => {
    const tables = await db.introspection.getTables();
    return Promise.all(tables.map(({ name }) => db.selectFrom(name).selectAll().execute()));
  };
  const before = await contents();

  for (const command of [[], ['backup', join(scratchDir(), 'backup.db')]]) {
    expect(await tripspan(server.env, ...command)).toEqual({
      code: 1,
      output: expect.stringMatching(/^This database was made by a newer Tripspan \(999-future\)/),
    });
  }
  expect(await contents()).toEqual(before);
});
