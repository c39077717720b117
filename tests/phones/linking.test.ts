import { globSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { linkedLibraries, missing, PLATFORMS, reactNative, read, ROOT } from './app.ts';

const ONLY_ON = {
  ios: [
    '@invertase/react-native-apple-authentication',
    '@react-native-community/push-notification-ios',
  ],
  android: [
    '@react-native-firebase/app',
    '@react-native-firebase/messaging',
    'react-native-notify-kit',
  ],
};

const nativeDependencies = Object.keys(JSON.parse(read('package.json')).dependencies).filter(
  (name) =>
    name !== 'react-native' &&
    globSync('*.podspec', { cwd: path.join(ROOT, 'node_modules', name) }).length > 0,
);

const generated = mkdtempSync(path.join(tmpdir(), 'tripspan-codegen-'));
beforeAll(() => reactNative('codegen', '--platform', 'all', '--outputPath', generated));
afterAll(() => rmSync(generated, { recursive: true }));

describe.each(PLATFORMS)('%s', (platform) => {
  test('links every native dependency but those of the other system', async () => {
    const others = ONLY_ON[platform === 'ios' ? 'android' : 'ios'];
    const libraries = await linkedLibraries(platform);

    expect(libraries.map(({ name }) => name).sort()).toEqual(
      nativeDependencies.filter((name) => !others.includes(name)).sort(),
    );
    expect(missing(libraries.map((it) => it.podspecPath ?? it.sourceDir))).toEqual([]);
  });

  test('codegen writes the interface of every library that needs one', async () => {
    const specs = (await linkedLibraries(platform))
      .map(({ root }) => JSON.parse(read(root, 'package.json')).codegenConfig)
      .filter((config) => config && !config.includesGeneratedCode)
      .map(({ name }) => name);
    const folder = platform === 'ios' ? 'build/generated/ios' : 'android';
    const headers = globSync('**/*.h', { cwd: path.join(generated, folder) });

    expect(specs).toContain('rnsvg');
    expect(specs.filter((spec) => !headers.some((file) => file.includes(spec)))).toEqual([]);
  });
});

test('iOS registers no class of a library that only Android links', () => {
  const providers = globSync(`${generated}/build/generated/ios/**/RCT*Provider*.mm`)
    .map((file) => read(file))
    .join('\n');

  expect(providers).toContain('RNSVGPath');
  expect(providers).not.toMatch(/RNFB|Notifee/);
});
