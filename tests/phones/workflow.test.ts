import { existsSync, globSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import which from 'which';
import { ROOT, run } from './app.ts';

async function findActionlint() {
  const onPath = await which('actionlint', { nothrow: true });
  if (onPath) return onPath;
  const prefix = path.join(ROOT, '.cache/actionlint');
  const installed = path.join(prefix, 'bin/actionlint');
  if (existsSync(installed)) return installed;
  if (!(await which('micromamba', { nothrow: true }))) {
    throw new Error('Install actionlint, or micromamba so that this test can fetch it.');
  }
  await run('micromamba', ['create', '-qy', '-p', prefix, '-c', 'conda-forge', 'actionlint']);
  return installed;
}

test('the workflows are clean under actionlint', async () => {
  const workflows = globSync('.github/workflows/*.yml', { cwd: ROOT });
  const findings = await run(await findActionlint(), workflows, ROOT).catch((error) => {
    throw new Error(error.stdout || error.message);
  });

  expect(workflows).not.toEqual([]);
  expect(findings).toBe('');
});
