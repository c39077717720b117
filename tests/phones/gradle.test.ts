import { XMLParser } from 'fast-xml-parser';
import { globSync } from 'node:fs';
import { expect, test } from 'vitest';
import { LOCALES } from '../../packages/core/src/index.ts';
import { inApp, linkedLibraries, matches, missing, read, settings } from './app.ts';

const MAIN = inApp('android/app/src/main');
const gradle = read('android/app/build.gradle');

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (name) => ['uses-permission', 'locale'].includes(name),
});
const xml = (file) => parser.parse(read(MAIN, file), true);
const { manifest } = xml('AndroidManifest.xml');

test.each([
  ['android/settings.gradle', 5],
  ['android/build.gradle', 1],
  ['android/app/build.gradle', 10],
])('every path in %s exists', (script, atLeast) => {
  const paths = matches(read(script), /"(\.\.\/[^"]*|debug\.keystore|[\w-]+\.pro)"/g);

  expect(paths.length).toBeGreaterThanOrEqual(atLeast);
  expect(missing(paths.map((file) => inApp(script, '..', file)))).toEqual([]);
});

test('every resource that the XML, the Kotlin or the app names exists', () => {
  const xmlFiles = globSync('**/*.xml', { cwd: MAIN });
  xmlFiles.forEach(xml);
  const texts = [...xmlFiles.map((file) => read(MAIN, file)), read('firebase.json')].join('\n');
  const used = [
    // The abc_ drawables are AppCompat's.
    ...matches(texts, /@((?:color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+)/g),
    ...matches(read(MAIN, 'java/app/tripspan/MainActivity.kt'), /R\.(style\.\w+)/g),
    `drawable/${matches(read('src/platform/push/system.android.ts'), /smallIcon: '(\w+)'/g)}`,
  ].map((name) => name.replace('.', '/'));
  const defined = [
    ...globSync('*/*', { cwd: `${MAIN}/res` }).map((file) =>
      file.replace(/-[\w-]+(?=\/)|\.\w+$/g, ''),
    ),
    ...['color', 'style'].flatMap((kind) =>
      matches(read(MAIN, `res/values/${kind}s.xml`), new RegExp(`<${kind} name="(\\w+)"`, 'g')).map(
        (name) => `${kind}/${name}`,
      ),
    ),
  ];

  expect(used.filter((name) => !defined.includes(name))).toEqual([]);
});

test('the manifest names classes that exist, and our Kotlin imports one that its library has', async () => {
  const [namespace] = matches(gradle, /namespace "(.+)"/g);
  const { application } = manifest;
  const ours = [application, application.activity].map(
    (it) => `${MAIN}/java/${(namespace + it['android:name']).replaceAll('.', '/')}.kt`,
  );
  const screens = (await linkedLibraries('android')).find(
    (it) => it.name === 'react-native-screens',
  );
  const [factory] = matches(read(ours[1]), /import (com\.swmansion\S+)/g);

  expect(
    missing([...ours, `${screens.sourceDir}/src/main/java/${factory.replaceAll('.', '/')}.kt`]),
  ).toEqual([]);
});

test('identity and version come from the settings file', () => {
  const placeholders = matches(read(MAIN, 'AndroidManifest.xml'), /\$\{(\w+)\}/g);

  expect(gradle).toContain('applicationId setting("APP_ID")');
  expect(gradle).toContain('[appName: setting("APP_NAME"), serverHost: setting("SERVER_HOST")]');
  // React Native's plugin fills the one about cleartext.
  expect(placeholders.sort()).toEqual(['appName', 'serverHost', 'usesCleartextTraffic']);
  expect(Object.keys(settings)).toEqual(
    expect.arrayContaining(matches(gradle, /setting\("(\w+)"\)/g)),
  );
});

test('once the libraries’ manifests are merged in, only the permissions in use are left', async () => {
  const nameOf = (permission) => permission['android:name'].replace('android.permission.', '');
  const ours = manifest['uses-permission'];
  const removed = ours.filter((it) => it['tools:node'] === 'remove').map(nameOf);
  const theirs = (await linkedLibraries('android'))
    .flatMap(({ sourceDir }) => globSync(`${sourceDir}/src/main/AndroidManifest*.xml`))
    .flatMap((file) => xml(file).manifest['uses-permission'] ?? []);
  const asked = new Set([...ours, ...theirs].map(nameOf));

  expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
  expect(theirs.map(nameOf)).toEqual(expect.arrayContaining(removed));
});

test('nothing goes into a backup or over to a new phone', () => {
  const rules = xml('res/xml/data_extraction_rules.xml')['data-extraction-rules'];

  expect(manifest.application).toMatchObject({
    'android:allowBackup': 'false',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(rules[way].exclude.map(({ domain }) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
    ]);
  }
});

test('the system offers the languages that the app speaks', () => {
  const { locale } = xml('res/xml/locales.xml')['locale-config'];

  expect(locale.map((it) => it['android:name'])).toEqual(LOCALES);
});
