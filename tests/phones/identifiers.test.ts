import { expect, test } from 'vitest';
import { readAccountSettings } from '../../apps/server/src/auth/settings.ts';
import { androidAssociation, appleAssociation } from '../../apps/server/src/pages/associations.ts';
import { matches, read, ROOT, settings } from './app.ts';

const CERTIFICATE = Array(32).fill('AB').join(':');
const TEAM = 'ABCDE12345';

/** The server as docs/phones.md has a shipper set it up. */
const server = readAccountSettings({
  IOS_BUNDLE_ID: settings.APP_ID,
  ANDROID_PACKAGE: settings.APP_ID,
  APPLE_TEAM_ID: settings.APPLE_TEAM_ID || TEAM,
  ANDROID_CERT_SHA256: CERTIFICATE,
});

test('the settings have forms that Xcode, Gradle and both stores accept', () => {
  expect(settings).toEqual({
    SERVER_HOST: expect.stringMatching(/^[a-z0-9-]+(\.[a-z0-9-]+)+$/),
    APP_ID: expect.stringMatching(/^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/i),
    APP_NAME: expect.stringMatching(/^[^"\\/<&]{1,30}$/),
    APP_VERSION: expect.stringMatching(/^\d+(\.\d+){1,2}$/),
    APP_BUILD: expect.stringMatching(/^[1-9]\d{0,8}$/),
    APPLE_TEAM_ID: expect.stringMatching(/^([A-Z0-9]{10})?$/),
    GOOGLE_IOS_URL_SCHEME: expect.stringMatching(/^com\.googleusercontent\.apps\.[\w-]+$/),
  });
});

test('a server with no settings expects the identifier of the Android namespace', () => {
  const { ios, android } = readAccountSettings({});
  const [namespace] = matches(read('android/app/build.gradle'), /namespace "(.+)"/g);

  expect([ios.bundleId, android.packageName]).toEqual([namespace, namespace]);
});

test('both association files name this app, and both systems claim the same links', () => {
  const [{ appIDs, components }] = appleAssociation(server).applinks.details;
  const prefixes = matches(read('android/app/src/main/AndroidManifest.xml'), /pathPrefix="(.+)"/g);

  expect(appIDs).toEqual([`${server.ios.teamId}.${settings.APP_ID}`]);
  expect(androidAssociation(server)[0].target.package_name).toBe(settings.APP_ID);
  expect(components.map((it) => it['/'])).toEqual(prefixes.map((prefix) => `${prefix}*`));
});

test('Swift and Kotlin start the component that the app registers', () => {
  const { name } = JSON.parse(read('app.json'));
  const started = [
    ...matches(read('ios/Tripspan/SceneDelegate.swift'), /withModuleName: "(\w+)"/g),
    ...matches(read('android/app/src/main/java/app/tripspan/MainActivity.kt'), /String = "(\w+)"/g),
  ];

  expect(started).toEqual([name, name, name]);
});

test('the server pushes to the Android channel that the app creates', () => {
  const [created] = matches(read('src/platform/push/system.android.ts'), /id: '(\w+)', name/g);
  const firebase = JSON.parse(read('firebase.json'))['react-native'];

  expect(firebase.messaging_android_notification_channel_id).toBe(created);
  expect(read(ROOT, 'apps/server/src/notify/channels/fcm.ts')).toContain(`CHANNEL = '${created}'`);
});

test('titles ask for the bundled font by the name that both systems know it under', () => {
  const [family] = matches(read('src/ui/typefaces.ts'), /fontFamily: '(.+?)'/g);
  // Android goes by the file's name, and iOS by the PostScript name inside, which is UTF-16.
  const font = read(`assets/fonts/${family}.ttf`);

  expect(font).toContain([...family].join('\0'));
});
