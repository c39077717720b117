import { execFile } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const PLATFORMS = ['ios', 'android'] as const;

export const inApp = (...parts: string[]) => path.resolve(ROOT, 'apps/app', ...parts);
export const read = (...parts: string[]) => readFileSync(inApp(...parts), 'utf8');
export const missing = (files: string[]) => files.filter((file) => !existsSync(file));
export const matches = (text: string, pattern: RegExp) =>
  Array.from(text.matchAll(pattern), (match) => match[1]);

export const settings = createRequire(import.meta.url)(inApp('phone-settings.js'));

/** Vitest's NODE_ENV would make Babel compile for tests. */
export const TOOL_ENV = { ...process.env, NODE_ENV: undefined };

/** Several bundles may be built at once, on two cores and with nothing cached. */
export const BUNDLING_TIMEOUT_MS = 400_000;

export async function run(command: string, args: string[], cwd = inApp()) {
  const options = { cwd, env: TOOL_ENV, maxBuffer: 2 ** 26 };
  const { stdout } = await promisify(execFile)(command, args, options);
  return stdout;
}

export const reactNative = (...args: string[]) =>
  run(process.execPath, [path.join(ROOT, 'node_modules/react-native/cli.js'), ...args]);

const BINARIES = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' };

export const hermesTool = (folder: string, name: string) =>
  path.join(ROOT, 'node_modules', folder, BINARIES[process.platform], name);

let linked;

/** What CocoaPods and Gradle are told to link, by the command that they run themselves. */
export async function linkedLibraries(platform: 'ios' | 'android') {
  linked ??= reactNative('config').then(JSON.parse);
  return Object.values<{ name; root; platforms }>((await linked).dependencies)
    .filter(({ platforms }) => platforms[platform])
    .map(({ name, root, platforms }) => ({ name, root, ...platforms[platform] }));
}
