import { createHash } from 'node:crypto';
import { existsSync, globSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { run } from './shell.ts';

const SHARED_SOURCES = [
  'package.json',
  'package-lock.json',
  'scripts/build.ts',
  'packages/core/src/**',
];

/** Builds into `dist/` the parts whose source has changed. */
export async function build(): Promise<void> {
  await Promise.all([
    buildIfChanged('server', ['apps/server/src/**'], bundleServer),
    buildIfChanged('web', ['apps/app/*.*', 'apps/app/{src,web}/**', 'packages/client/src/**'], () =>
      run('vite build apps/app --logLevel warn', { NODE_ENV: 'production' }),
    ),
  ]);
}

async function buildIfChanged(
  part: string,
  sources: string[],
  make: () => Promise<void>,
): Promise<void> {
  const output = `dist/${part}`;
  const stamp = `${output}.sha256`;
  const fingerprint = hashFiles([...SHARED_SOURCES, ...sources]);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint)
    return;

  console.error(`Building the ${part === 'web' ? 'web app' : part} …`);
  for (const stale of [stamp, output]) rmSync(stale, { recursive: true, force: true });
  await make();
  writeFileSync(stamp, fingerprint);
}

function hashFiles(patterns: string[]): string {
  const hash = createHash('sha256');
  for (const path of globSync(patterns).sort()) {
    if (!path.includes('.test.') && statSync(path).isFile())
      hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** One bundle, so that the package needs nothing at run time but SQLite's binary. */
async function bundleServer(): Promise<void> {
  const esbuild = await import('esbuild');
  await esbuild.build({
    entryPoints: ['apps/server/src/main.ts'],
    outdir: 'dist/server',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node24',
    external: ['better-sqlite3', 'pg-native'],
    minifyWhitespace: true,
    lineLimit: 200,
    legalComments: 'linked',
    logLevel: 'warning',
    // Bundled CommonJS libraries still call `require` for Node's own modules.
    banner: {
      js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
    },
  });
}
