import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';

let home;
beforeEach(() => {
  home = mkdtempSync(join(tmpdir(), 'tripspan-launcher-'));
  mkdirSync(join(home, 'bin'));
  writeFileSync(
    join(home, 'entry.mjs'),
    'console.log(process.versions.node, ...process.argv.slice(2)); process.exitCode = 7;',
  );
  writeFileSync(
    join(home, 'old-node.mjs'),
    `import { launch } from ${JSON.stringify(resolve('bin/launcher.js'))};
     Object.defineProperty(process.versions, 'node', { value: '20.1.0' });
     launch(new URL('./entry.mjs', import.meta.url));`,
  );
});
afterEach(() => rmSync(home, { recursive: true }));

const launchUnderOldNode = () =>
  spawnSync(process.execPath, [join(home, 'old-node.mjs'), 'backup', 'my file'], {
    encoding: 'utf8',
    env: { PATH: join(home, 'bin'), XDG_CACHE_HOME: home },
  });

/** Stands in for micromamba: `create` runs this shell code, with the prefix in `$5`. */
function installMicromamba(create) {
  const script = `#!/bin/sh\nPATH=/usr/bin:/bin\n[ "$1" = create ] || exit 0\necho "$@" >> ${home}/calls\n${create}\n`;
  writeFileSync(join(home, 'bin/micromamba'), script, { mode: 0o755 });
}

test('an old Node without micromamba is told what to install', () => {
  const { status, stderr } = launchUnderOldNode();
  expect(status).toBe(1);
  expect(stderr).toMatch(/needs Node 24 or newer, and this is Node 20\.1\.0.*\nInstall Node 24/);
  expect(stderr).not.toMatch(/\n\s+at /);
});

test('with micromamba, Node 24 is fetched once and gets the arguments and the exit code', () => {
  installMicromamba(
    `mkdir -p $5/bin $5/conda-meta; ln -s ${process.execPath} $5/bin/node; touch $5/conda-meta/history`,
  );
  for (const { status, stdout } of [launchUnderOldNode(), launchUnderOldNode()]) {
    expect([status, stdout]).toEqual([7, `${process.versions.node} backup my file\n`]);
  }
  expect(readFileSync(join(home, 'calls'), 'utf8')).toMatch(/^create .* conda-forge nodejs=24\n$/);
});

test('a fetch that fails says so, and its remains are not trusted later', () => {
  installMicromamba('mkdir -p $5/bin; touch $5/bin/node; exit 1');
  expect(launchUnderOldNode().stderr).toContain('micromamba could not fetch it');
  expect(existsSync(join(home, 'tripspan/node-24/bin/node'))).toBe(true);
  expect(launchUnderOldNode().stderr).toContain('micromamba could not fetch it');
});
