import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { readConfig } from '../../apps/server/src/config.ts';
import { serve } from '../../apps/server/src/serve.ts';
import { createDatabase } from './postgres.ts';

export type Env = Record<string, string>;

export const onPostgres = process.env.TEST_DATABASE === 'postgres';

let scratch: string | undefined;

/** A new folder that goes when this process ends. */
export function scratchDir(): string {
  if (!scratch) {
    const root = (scratch = mkdtempSync(join(tmpdir(), 'tripspan-test-')));
    process.on('exit', () => rmSync(root, { recursive: true, force: true }));
  }
  return mkdtempSync(join(scratch, 'data-'));
}

/** Settings for a server on empty data. Servers that share them share their data, as nodes do. */
export async function freshEnv(
  postgresUrl = onPostgres ? process.env.TEST_POSTGRES_URL : undefined,
): Promise<Env> {
  return {
    PORT: '0',
    TEST_MODE: '1',
    LOG_LEVEL: 'error',
    DATA_DIR: scratchDir(),
    WEB_DIR: resolve(process.env.WEB_DIR ?? 'dist/web'),
    ...(postgresUrl && {
      DATABASE_URL: await createDatabase(postgresUrl),
      SECRET: 'the secret that every test node shares',
    }),
  };
}

/** The real server, in this process. For a second node or a restart, pass an earlier server's `env`. */
export async function startServer({
  env: given = {},
  now,
}: { env?: Env; now?: () => number } = {}) {
  const env = given.DATA_DIR ? given : { ...(await freshEnv()), ...given };
  return { ...(await serve(readConfig(env), now)), env };
}

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real server as a process of its own, which can be killed. */
export async function spawnServer(
  env: Env,
  [program, ...args] = [process.execPath, 'apps/server/src/main.ts'],
) {
  const { PATH, NODE_COMPILE_CACHE } = process.env;
  const child = spawn(program!, args, { env: { PATH, NODE_COMPILE_CACHE, ...env } });
  const exited = once(child, 'close').then(([code]) => code as number | null);
  let output = '';
  const url = await new Promise<string>((found, failed) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        const [, address] = /Tripspan is at ([^\s,]+)[\s,]/.exec(output) ?? [];
        if (address) found(address);
      });
    }
    void exited.then(() => failed(new Error(`The server ended: ${output}`)));
  });
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited);
  const onOutput = (listener: (text: string) => void) =>
    child.stdout.on('data', (chunk) => listener(String(chunk)));
  return { url, env, pid: child.pid!, output: () => output, onOutput, stop };
}
