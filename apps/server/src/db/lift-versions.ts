import { sql } from 'kysely';
import type { Database } from './tables/index.ts';

/** After a restore, devices hold versions from after the backup, and would ignore lower ones for good. */
export async function liftVersions(sqlite: Database, nowMs: number): Promise<void> {
  await sqlite
    .updateTable('groups')
    .set({ version: sql`max(version + 1, ${nowMs})` })
    .execute();
}
