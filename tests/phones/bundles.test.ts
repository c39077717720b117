import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, expect, test } from 'vitest';
import {
  BUNDLING_TIMEOUT_MS,
  hermesTool,
  linkedLibraries,
  PLATFORMS,
  reactNative,
  read,
  run,
  settings,
} from './app.ts';

const BYTECODE_MAGIC = 'c61fbc03c103191f';

const out = mkdtempSync(path.join(tmpdir(), 'tripspan-bundles-'));
afterAll(() => rmSync(out, { recursive: true }));

const NOT_IN = {
  ios: /@react-native-firebase|notify-kit|\.android\.ts/,
  android: /push-notification-ios/,
};

test.each(PLATFORMS)(
  'the release bundle for %s builds, and compiles to Hermes bytecode',
  async (platform) => {
    const [bundle, map, bytecode] = ['js', 'map', 'hbc'].map((it) => `${out}/${platform}.${it}`);
    // As in Xcode and Gradle, minifying is left to Hermes.
    await reactNative(
      ...['bundle', '--platform', platform, '--dev', 'false', '--minify', 'false'],
      ...['--entry-file', 'index.js', '--bundle-output', bundle, '--sourcemap-output', map],
    );
    const hermesc = hermesTool('hermes-compiler/hermesc', 'hermesc');
    await run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, bundle]);

    expect(readFileSync(bytecode).toString('hex', 0, 8)).toBe(BYTECODE_MAGIC);
    const code = read(bundle);
    // English has no catalog, so a release that dropped the messages' text would show their ids.
    expect([settings.SERVER_HOST, 'No trips yet'].filter((it) => !code.includes(it))).toEqual([]);

    const sources = JSON.parse(read(map)).sections.flatMap((section) => section.map.sources);
    const having = (pattern) => sources.filter((source) => pattern.test(source));
    expect(having(/\/src\/.*\.web\.tsx?$|react-native-web|react-dom|idb-keyval/)).toEqual([]);
    expect(having(NOT_IN[platform])).toEqual([]);
    expect(having(/node_modules\/joi\//)).toEqual([expect.stringContaining('joi-browser')]);
    expect(having(/lucide-react-native/).length).toBeLessThan(100);

    const unused = (await linkedLibraries(platform)).filter(
      ({ name }) => !sources.some((source) => source.includes(`node_modules/${name}/`)),
    );
    expect(unused.map(({ name }) => name)).toEqual([]);
  },
  BUNDLING_TIMEOUT_MS,
);
