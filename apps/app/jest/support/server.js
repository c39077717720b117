import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** The real server as a process, since Jest cannot load its modules. It prints its sign-in codes. */
export async function startServer() {
  const DATA_DIR = mkdtempSync(path.join(tmpdir(), 'tripspan-jest-'));
  const child = spawn(process.execPath, [path.join(__dirname, '../../../server/src/main.ts')], {
    env: { DATA_DIR, PORT: '0', TEST_MODE: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const ended = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));

  async function printed(pattern) {
    while (!pattern.test(output)) {
      if (child.exitCode !== null) throw new Error(`The server ended: ${output}`);
      await Promise.race([once(child.stdout, 'data'), ended]);
    }
    return pattern.exec(output)[1];
  }

  return {
    url: await printed(/Tripspan is at (\S+)\n/),
    codeFor: (email) => printed(new RegExp(`code for ${email}: (\\d{6})`)),
    async stop() {
      child.kill();
      await ended;
      rmSync(DATA_DIR, { recursive: true });
    },
  };
}
