import { chmodSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { daysOf, windowOf } from '@tripspan/core';
import { expect, test } from 'vitest';
import { backup, restore } from '../../apps/server/src/cli/backup.ts';
import { readConfig } from '../../apps/server/src/config.ts';
import { openSqlite } from '../../apps/server/src/db/sqlite.ts';
import { OperatorError } from '../../apps/server/src/operator-error.ts';
import { seedTrip, snapshotOf } from '../harness/seed.ts';
import { freshEnv, onPostgres, scratchDir } from '../harness/server.ts';
import { at, databaseOf, started, tripspan } from './operator.ts';

const newFile = () => join(scratchDir(), 'backup.db');
const envFor = (kind) => freshEnv(kind === 'sqlite' ? '' : undefined);

async function backedUp(shape = {}, env?) {
  const server = await started({ env });
  const trip = await seedTrip(server.url, shape);
  const file = newFile();
  await backup(readConfig(server.env), file);
  return { ...trip, server, file };
}

async function restoredFrom(file, env?) {
  env ??= await freshEnv();
  await restore(readConfig(env), file);
  return started({ env });
}

const MOVES = onPostgres
  ? [
      ['postgres', 'postgres'],
      ['postgres', 'sqlite'],
      ['sqlite', 'postgres'],
    ]
  : [['sqlite', 'sqlite']];

test.each(MOVES)('everything moves from %s to %s, and people stay signed in', async (from, to) => {
  // Enough marks for several pages.
  const shape = { members: 6, days: 365, marked: 0.6, answered: 3 };
  const { owner, path, file } = await backedUp(shape, await envFor(from));
  const before = await owner.must('GET', path);

  const after = await at(await restoredFrom(file, await envFor(to)), owner).must('GET', path);

  const inviteLink = expect.stringContaining(new URL(before.group.inviteLink).hash);
  expect(after).toEqual({
    ...before,
    version: expect.any(Number),
    group: { ...before.group, inviteLink },
  });
  expect(after.marks.length).toBeGreaterThan(1000);
});

test('a device that has seen later changes goes on syncing after a restore', async () => {
  const { owner, group, path, file } = await backedUp();
  const [{ membershipId }] = (await snapshotOf(owner, group)).members;
  const days = daysOf(windowOf(group));
  const send = (person, seq) =>
    person.must('POST', `${path}/marks`, {
      membershipId,
      clientId: 'the-id-of-one-of-sams-phones',
      changes: [{ seq, date: days[seq], status: 'unavailable' }],
    });
  await send(owner, 1);
  const seen = await send(owner, 2);

  const again = at(await restoredFrom(file), owner);

  expect((await snapshotOf(again, group)).version).toBeGreaterThan(seen.version);
  const { version } = await send(again, 3);
  expect(await snapshotOf(again, group)).toMatchObject({
    version,
    members: [{ days: '...u......' }, {}],
  });
});

test('the command backs up one instant of a server that is being written to', async () => {
  const server = await started();
  const { owner, group, path } = await seedTrip(server.url, { members: 1, days: 365 });
  const days = daysOf(windowOf(group));
  const file = newFile();
  let result;
  void tripspan(server.env, 'backup', file).then((ended) => (result = ended));
  const history = new Map([[(await snapshotOf(owner, group)).version, 0]]);
  for (let count = 0; !result; count++) {
    // Each write adds or clears one mark, so a version says how many there are.
    const status = Math.floor(count / days.length) % 2 ? null : 'maybe';
    const { version } = await owner.must('PUT', `${path}/marks/${days[count % days.length]}`, {
      status,
    });
    history.set(version, [...history.values()].at(-1) + (status ? 1 : -1));
  }

  expect(result).toEqual({ code: 0, output: `Wrote ${file} (users: 1, trips: 1)` });
  expect(readdirSync(join(file, '..'))).toEqual(['backup.db']);
  expect(statSync(file).mode & 0o777).toBe(0o600);
  const copy = openSqlite(file);
  const [{ version }] = await copy.selectFrom('groups').select('version').execute();
  expect(await copy.selectFrom('dayMarks').selectAll().execute()).toHaveLength(
    history.get(version),
  );
  await copy.destroy();
});

test('neither command overwrites anything', async () => {
  const { server, owner, group, file } = await backedUp();
  const [bytes, snapshot] = [readFileSync(file), await snapshotOf(owner, group)];

  await expect(backup(readConfig(server.env), file)).rejects.toThrow('exists. Name a new file');
  expect(await tripspan(server.env, 'restore', file)).toEqual({
    code: 1,
    output: expect.stringContaining('already has data, which is untouched'),
  });
  chmodSync(file, 0o400);
  await restoredFrom(file);

  expect(readFileSync(file).equals(bytes)).toBe(true);
  expect(await snapshotOf(owner, group)).toEqual(snapshot);
});

test('with no data or no folder, backup says so and leaves no file', async () => {
  const [config, folder] = [readConfig(await freshEnv()), scratchDir()];
  await expect(backup(config, join(folder, 'a.db'))).rejects.toThrow('There is no Tripspan data');

  const { env } = await started();
  await expect(backup(readConfig(env), join(folder, 'missing/a.db'))).rejects.toThrow(
    /No backup was written.*ENOENT/,
  );
  expect(readdirSync(folder)).toEqual([]);
});

test('a missing, foreign or cut-off file restores nothing, and a good one still can', async () => {
  const { file, owner, path } = await backedUp({ members: 3, days: 365, marked: 0.9 });
  const env = await freshEnv();
  const whole = readFileSync(file);

  for (const content of [
    null,
    '',
    'name,date\n'.repeat(100),
    whole.subarray(0, whole.length - 20_000),
  ]) {
    const bad = newFile();
    if (content !== null) writeFileSync(bad, content);
    const error = await restore(readConfig(env), bad).catch((thrown) => thrown);
    expect(error).toBeInstanceOf(OperatorError);
    expect(error.message).toContain(`Nothing was restored from ${bad}: `);
  }

  expect((await at(await restoredFrom(file, env), owner).call('GET', path)).status).toBe(200);
});

test('restoring under another secret says what that costs', async () => {
  const SECRET = 'the secret of the first server, 32 long';
  const server = await started({ env: { SECRET } });
  const { owner } = await seedTrip(server.url);
  const appleGrant = await server.context.secrets.encrypt('a refresh token');
  await (
    await databaseOf(server.env)
  )
    .insertInto('identities')
    .values({ provider: 'apple', subject: '001', userId: owner.id, appleGrant })
    .execute();
  const file = newFile();
  await backup(readConfig(server.env), file);

  expect(await restore(readConfig(await freshEnv()), file)).toContain('Set SECRET');
  expect(await restore(readConfig({ ...(await freshEnv()), SECRET }), file)).not.toContain(
    'SECRET',
  );
  expect(readFileSync(file).includes(SECRET)).toBe(false);
});
