import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { SAFEGUARDS } from './safeguards.ts';

function run(...args: string[]) {
  return new Promise<{ passed: boolean; output: string }>((resolve) =>
    execFile(process.execPath, [join(import.meta.dirname, 'run.ts'), ...args], (error, out, err) =>
      resolve({ passed: !error, output: out + err }),
    ),
  );
}

test('sync keeps its promise on 500 seeds', { timeout: 300_000 }, async () => {
  expect(await run('--seeds', '500', '--workers', '2')).toEqual({
    passed: true,
    output: '500 of 500 seeds passed\n',
  });
});

test('a seed plays the same way every time, whatever ran before it', async () => {
  const trace = async (from: string, seeds: string) =>
    (await run('--from', from, '--seeds', seeds, '--workers', '1', '--trace')).output.replace(
      /.*passed\n/,
      '',
    );
  const alone = await trace('7', '1');
  expect(alone).toContain('sendMarks');
  expect((await trace('5', '3')).slice(-alone.length)).toBe(alone);
});

test.each(Object.keys(SAFEGUARDS))('it fails without the safeguard %s', async (name) => {
  const { passed, output } = await run('--without', name, '--seeds', '2000', '--workers', '1');
  expect(output).toMatch(/^Seed \d+ failed: AssertionError/);
  expect(passed).toBe(false);
});

test.each([
  ['a refusal that outlives its sign-in tells of no dropped mark', '5885'],
  ['a membership that ends as its sign-in expires is still told', '45209'],
])('%s', async (_, seed) => {
  expect((await run('--from', seed, '--seeds', '1')).output).toBe('1 of 1 seeds passed\n');
});
