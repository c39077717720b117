import { execFile } from 'node:child_process';
import { onTestFinished } from 'vitest';
import { readConfig } from '../../apps/server/src/config.ts';
import { openDatabase } from '../../apps/server/src/db/open.ts';
import { apiAs, type Person } from '../harness/api.ts';
import { spawnServer, startServer, type Env } from '../harness/server.ts';

/** Runs the `tripspan` command to its end. */
export function tripspan(env: Env, ...args: string[]) {
  return new Promise<{ code: unknown; output: string }>((resolve) => {
    const options = { env, timeout: 60_000 };
    execFile(process.execPath, ['apps/server/src/main.ts', ...args], options, (error, out, err) =>
      resolve({ code: error ? error.code : 0, output: (out + err).trim() }),
    );
  });
}

// Each of these three ends with the test.

export async function started(options?: Parameters<typeof startServer>[0]) {
  const server = await startServer(options);
  onTestFinished(server.stop);
  return server;
}

export async function spawned(...how: Parameters<typeof spawnServer>) {
  const server = await spawnServer(...how);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export async function databaseOf(env: Env) {
  const db = await openDatabase(readConfig(env));
  onTestFinished(() => db.destroy());
  return db;
}

/** The same sign-in, at another node or after a restart. */
export const at = ({ url }: { url: string }, person: Pick<Person, 'id' | 'token'>): Person => ({
  ...person,
  url,
  ...apiAs(url, person.token),
});
