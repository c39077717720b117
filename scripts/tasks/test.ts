import { resolve } from 'node:path';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import { build } from '../build.ts';
import { installChromium } from '../chromium.ts';
import { start, succeeded } from '../shell.ts';

type Checks = Record<string, string>;

const PROJECTS = ['packages/core', 'packages/client', 'apps/server', 'apps/app', '.'];

const TYPES: Checks = { types: PROJECTS.map((project) => `tsc -p ${project}`).join(' && ') };

const FAST: Checks = {
  'rules and API': 'vitest run --project unit --project sqlite tests/api packages apps',
};

const STATIC: Checks = {
  format: 'prettier --check --log-level warn .',
  'import rules': 'depcruise packages apps/server/src apps/app/src',
  'unused code': 'knip',
};

const SUITES: Checks = {
  'rules, server, simulation, phones and package': 'vitest run',
  'screens on iOS and Android': 'jest --config apps/app/jest.config.js',
  browser: 'playwright test',
};

const results = new Map<string, boolean>();

/** Each of these tools keeps to one core, so several run side by side and print when they end. */
async function runQuietly(checks: Checks): Promise<void> {
  for (const [name, command] of Object.entries(checks)) {
    const child = start(`(${command}) 2>&1`, { stdio: ['ignore', 'pipe', 'inherit'] });
    const [output, passed] = await Promise.all([text(child.stdout!), succeeded(child)]);
    console.log(`\n▶ ${name}\n${output.trim() || 'clean'}`);
    results.set(name, passed);
  }
}

async function runInTurn(checks: Checks): Promise<void> {
  for (const [name, command] of Object.entries(checks)) {
    console.log(`\n▶ ${name}`);
    results.set(name, await succeeded(start(command)));
  }
}

// The suites start the server and the tools hundreds of times.
process.env.NODE_COMPILE_CACHE = resolve('.cache/node');

const { fast } = parseArgs({ options: { fast: { type: 'boolean' } } }).values;
if (fast) {
  await Promise.all([runQuietly(TYPES), runQuietly(FAST)]);
} else {
  await Promise.all([installChromium(), build()]);
  await Promise.all([
    runQuietly({ lint: 'eslint --max-warnings 0 .' }),
    runQuietly({ ...TYPES, ...STATIC }),
  ]);
  await runInTurn(SUITES);
}

console.log();
for (const [name, passed] of results) console.log(`${passed ? '✓' : '✗'} ${name}`);
const failed = [...results.values()].filter((passed) => !passed).length;
console.log(`checks: ${results.size - failed} passed, ${failed} failed`);
process.exitCode = failed ? 1 : 0;
