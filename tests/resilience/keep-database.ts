/** Run once for each released schema: `node tests/resilience/keep-database.ts`. */
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { spanFrom, weekdayOf } from '@tripspan/core';
import { backup } from '../../apps/server/src/cli/backup.ts';
import { appliedMigrations } from '../../apps/server/src/db/migrate.ts';
import { createTrip, daysFromNow, seedTrip } from '../harness/seed.ts';
import { scratchDir, startServer } from '../harness/server.ts';

const server = await startServer();
const settings = { startWeekdays: [weekdayOf(daysFromNow(7))], expectedNames: ['Zoë'] };
const shape = { members: 4, days: 40, marked: 0.2, answered: 2, settings };
const { owner, people, group, path } = await seedTrip(server.url, shape);
await owner.must('PATCH', `${path}/members/${owner.id}`, {
  partySize: 3,
  required: true,
  note: 'Late 🎿',
});
await owner.must('PUT', `${path}/hearts/${group.windowStart}`);
const lisbon = await createTrip(owner, { name: 'Lisbon' }, [people[1]]);
await owner.must('POST', `/groups/${lisbon.id}/confirm`, spanFrom(lisbon.windowStart, 3));

const answers = {};
for (const route of ['/users/me', path, `/groups/${lisbon.id}`])
  answers[route] = await owner.must('GET', route);

const name = join(
  import.meta.dirname,
  'databases',
  (await appliedMigrations(server.context.db)).at(-1),
);
const file = join(scratchDir(), 'kept.db');
await backup(server.context.config, file);
await server.stop();

const facts = { madeAt: Date.now(), token: owner.token, answers };
writeFileSync(`${name}.db.gz`, gzipSync(readFileSync(file)), { flag: 'wx' });
writeFileSync(`${name}.json`, JSON.stringify(facts).replaceAll(server.url, '<origin>'));
