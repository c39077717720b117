import { execFile } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import manifest from '../../package.json' with { type: 'json' };
import { apiAs, signIn } from '../harness/api.ts';
import { createTrip, snapshotOf } from '../harness/seed.ts';
import { scratchDir, spawnServer } from '../harness/server.ts';

// Without what the npm that runs these tests has passed down about this checkout.
const outside = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle|config_local)|NODE_ENV|VITEST)/.test(name),
  ),
);

async function run(cwd, program, ...args) {
  return (await promisify(execFile)(program, args, { cwd, env: outside })).stdout.trim();
}

async function install(source) {
  const project = scratchDir();
  writeFileSync(join(project, 'package.json'), '{}');
  await run(project, 'npm', 'install', '--no-audit', '--prefer-offline', source);
  return project;
}

async function expectWorkingCommand(project) {
  const command = join(project, 'node_modules/.bin/tripspan');
  expect(await run(project, command, '--version')).toBe(manifest.version);
  expect(await run(project, command, '--help')).toContain('tripspan backup FILE');
  expect(
    readdirSync(join(project, 'node_modules')).filter((name) =>
      /react|metro|vite|esbuild/.test(name),
    ),
  ).toEqual([]);

  const server = await spawnServer({ PORT: '0', TEST_MODE: '1', DATA_DIR: scratchDir() }, [
    command,
  ]);
  try {
    const page = await apiAs(server.url).must('GET', '/join/K7M4QX');
    const [, script] = /<script[^>]+src="([^"]+)"/.exec(page);
    expect(await apiAs(server.url).must('GET', script)).toContain('import');

    const sam = await signIn(server.url, 'Sam');
    expect((await snapshotOf(sam, await createTrip(sam))).members).toHaveLength(1);
    const { holidays } = await sam.must('GET', '/holidays/FR?start=2027-07-01&end=2027-07-31');
    expect(holidays.map(({ date }) => date)).toEqual(['2027-07-14']);
  } finally {
    expect(await server.stop()).toBe(0);
  }
}

test('the tarball installs elsewhere, and its command serves the app and the API', async () => {
  const folder = scratchDir();
  await run('.', 'npm', 'pack', '--silent', '--pack-destination', folder);
  await expectWorkingCommand(await install(join(folder, `tripspan-${manifest.version}.tgz`)));
});

test('a git URL installs and builds the same command', { timeout: 600_000 }, async () => {
  await expectWorkingCommand(await install(`git+file://${resolve('.')}`));
});

test('the lockfile names no registry', () => {
  expect(readFileSync('package-lock.json', 'utf8')).not.toMatch(/"resolved": "http/);
});
