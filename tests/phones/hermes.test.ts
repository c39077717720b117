import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { BUNDLING_TIMEOUT_MS, hermesTool, reactNative, run } from './app.ts';
import { scenarios } from './hermes/scenarios.ts';

const out = mkdtempSync(path.join(tmpdir(), 'tripspan-hermes-'));
afterAll(() => rmSync(out, { recursive: true }));

let onHermes;

beforeAll(async () => {
  const bundle = path.join(out, 'scenarios.js');
  const here = (file) => path.join(import.meta.dirname, 'hermes', file);
  await reactNative(
    ...['bundle', '--platform', 'ios', '--dev', 'false', '--minify', 'false'],
    ...['--config', here('metro.config.cjs'), '--entry-file', here('entry.js')],
    // The only VM on npm is older than React Native's, and needs classes compiled away.
    ...['--unstable-transform-profile', 'default', '--bundle-output', bundle],
  );
  onHermes = JSON.parse(await run(hermesTool('hermes-engine-cli', 'hermes'), ['-w', bundle]));
}, BUNDLING_TIMEOUT_MS);

test.each(Object.keys(scenarios))('%s: Hermes gives what Node gives', async (name) => {
  expect(onHermes[name]).toEqual(await scenarios[name]());
});

test('what both give is right', () => {
  expect(onHermes.client).toMatchObject({
    refusal: { field: 'email' },
    shown: '.m......',
    changes: [{ date: '2027-12-28' }],
  });
  expect(onHermes.ranking.ranked[0]).toMatchObject({ start: '2027-12-28', availableCount: 4 });
  expect(onHermes.validation[0]).toEqual({ email: 'sam@example.com', code: '123456' });
  expect(onHermes.calendar.map(({ title, firstDay }) => `${title} ${firstDay}`)).toEqual([
    'Choir 2027-08-02',
    'Away 2027-08-14',
    'Choir 2027-08-16',
    'Ferry 2027-08-19',
  ]);
});
