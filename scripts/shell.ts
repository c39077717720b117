import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, dirname, join } from 'node:path';

export const ROOT = dirname(import.meta.dirname);

/** A failure that has been explained already, and needs no stack trace. */
export class CommandFailed extends Error {}

/** Starts a command line in the checkout, with its installed tools on the path. */
export function start(command: string, options: SpawnOptions = {}): ChildProcess {
  const PATH = join(ROOT, 'node_modules/.bin') + delimiter + process.env.PATH;
  return spawn(command, {
    cwd: ROOT,
    shell: true,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, PATH, ...options.env },
  });
}

export async function succeeded(child: ChildProcess): Promise<boolean> {
  const [code] = await once(child, 'close');
  return code === 0;
}

/** Set-up work prints to stderr, which leaves stdout to the task: `npm pack` prints a name there. */
export async function run(command: string, env?: NodeJS.ProcessEnv): Promise<void> {
  const child = start(command, { env, stdio: ['ignore', process.stderr, process.stderr] });
  if (!(await succeeded(child))) throw new CommandFailed(`This failed: ${command}`);
}
