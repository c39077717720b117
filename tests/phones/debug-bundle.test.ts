import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { BUNDLING_TIMEOUT_MS, inApp, matches, ROOT, TOOL_ENV } from './app.ts';

/** Metro by itself, since `react-native start` would also download a debugger. */
async function startMetro() {
  const port = await getPort();
  const cli = path.join(ROOT, 'node_modules/metro/src/cli.js');
  const metro = spawn(process.execPath, [cli, 'serve', '--host=127.0.0.1', `--port=${port}`], {
    cwd: inApp(),
    env: TOOL_ENV,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const ended = once(metro, 'exit');
  onTestFinished(async () => {
    metro.kill();
    await ended;
  });
  const url = `http://127.0.0.1:${port}`;
  await vi.waitUntil(() => metro.exitCode !== null || fetch(url).catch(() => false), {
    timeout: BUNDLING_TIMEOUT_MS,
  });
  return url;
}

test(
  'Metro gives a debug build all its code, also what is imported on demand',
  async () => {
    const url = await startMetro();
    const wanted = new Set(['/index.bundle?platform=android&dev=true&lazy=true&minify=false']);
    let code = '';

    for (const part of wanted) {
      const answer = await fetch(url + part);
      expect(answer.status, part).toBe(200);
      const text = await answer.text();
      matches(text, /"(\/[^"]+\.bundle\?[^"]+)"/g).forEach((next) => wanted.add(next));
      code += text;
    }

    const onDemand = ['packages/core/src/schemas/index.ts"', 'import/ImportSheet.tsx"'];
    expect(onDemand.filter((file) => !code.includes(file))).toEqual([]);
  },
  BUNDLING_TIMEOUT_MS,
);
