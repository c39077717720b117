import { parse as parseProject } from '@bacons/xcode/json';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parse as parsePlist } from 'plist';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';
import { LOCALES } from '../../packages/core/src/index.ts';
import { inApp, linkedLibraries, matches, missing, read, settings } from './app.ts';

const source = read('ios/Tripspan.xcodeproj/project.pbxproj');
const objects = parseProject(source).objects;
const ofKind = (isa) => Object.values(objects).filter((object) => object.isa === isa);
const filesOf = (phase) => ofKind(phase)[0].files.map((id) => objects[objects[id].fileRef].path);
const configurationsOf = (owner) =>
  objects[ofKind(owner)[0].buildConfigurationList].buildConfigurations.map((id) => objects[id]);

const plist = (name) => parsePlist(read('ios/Tripspan', name));
const info = plist('Info.plist');

test('every id in the project and its scheme names an object', () => {
  const scheme = read('ios/Tripspan.xcodeproj/xcshareddata/xcschemes/Tripspan.xcscheme');
  const ids = matches(source + scheme, /\b([0-9A-F]{24})\b/g);

  expect(ids.length).toBeGreaterThan(50);
  expect(ids.filter((id) => !objects[id])).toEqual([]);
});

test('every file that the project names exists, but those that CocoaPods writes', () => {
  const references = ofKind('PBXFileReference')
    .filter((file) => file.sourceTree === '<group>' && !file.path.includes('Pods-'))
    .map((file) => file.path);
  const inSettings = configurationsOf('PBXNativeTarget').flatMap(({ buildSettings }) => [
    buildSettings.INFOPLIST_FILE,
    buildSettings.CODE_SIGN_ENTITLEMENTS,
    buildSettings.SWIFT_OBJC_BRIDGING_HEADER,
  ]);
  const scripts = matches(source, /\$REACT_NATIVE_PATH\/([\w/.-]+)/g).map(
    (script) => `../../../node_modules/react-native/${script}`,
  );

  expect(scripts).toHaveLength(2);
  expect(missing([...references, ...inSettings, ...scripts].map((it) => inApp('ios', it)))).toEqual(
    [],
  );
});

test('the target compiles all our Swift, and bundles the font and the privacy manifest', () => {
  expect(filesOf('PBXSourcesBuildPhase').sort()).toEqual(
    globSync('Tripspan/*.swift', { cwd: inApp('ios') }).sort(),
  );
  expect(filesOf('PBXResourcesBuildPhase').map((file) => path.basename(file))).toEqual(
    expect.arrayContaining([...info.UIAppFonts, 'PrivacyInfo.xcprivacy', 'Images.xcassets']),
  );
});

test('identity, version and signing come from the settings file', () => {
  for (const { baseConfigurationReference } of configurationsOf('PBXProject')) {
    expect(objects[baseConfigurationReference].path).toBe('../phones.xcconfig');
  }
  for (const { buildSettings } of configurationsOf('PBXNativeTarget')) {
    expect(buildSettings).toMatchObject({
      PRODUCT_BUNDLE_IDENTIFIER: '$(APP_ID)',
      DEVELOPMENT_TEAM: '$(APPLE_TEAM_ID)',
      MARKETING_VERSION: '$(APP_VERSION)',
      CURRENT_PROJECT_VERSION: '$(APP_BUILD)',
    });
  }
  expect(info.CFBundleIdentifier).toBe('$(PRODUCT_BUNDLE_IDENTIFIER)');
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['$(GOOGLE_IOS_URL_SCHEME)']);
});

test('every variable in the plist and the entitlements is defined', () => {
  const byXcode = ['EXECUTABLE_NAME', 'PRODUCT_MODULE_NAME'];
  const [{ buildSettings }] = configurationsOf('PBXNativeTarget');
  const defined = [...byXcode, ...Object.keys({ ...buildSettings, ...settings })];
  const used = matches(JSON.stringify([info, plist('Tripspan.entitlements')]), /\$\((\w+)\)/g);

  expect(used.filter((name) => !defined.includes(name))).toEqual([]);
});

test('the app is entitled to push, Apple sign-in and its links, and to nothing else', () => {
  expect(plist('Tripspan.entitlements')).toEqual({
    'aps-environment': 'development',
    'com.apple.developer.applesignin': ['Default'],
    'com.apple.developer.associated-domains': ['applinks:$(SERVER_HOST)'],
  });
  expect(info.UIBackgroundModes).toBeUndefined();
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(info.CFBundleLocalizations).toEqual(LOCALES);
});

/** App Store Connect refuses a build that has one of these classes without its purpose string. */
const GUARDED_CLASSES = {
  NSBluetoothAlwaysUsageDescription: /CBCentralManager/,
  NSCalendarsUsageDescription: /EKEventStore/,
  NSCameraUsageDescription: /AVCaptureDevice/,
  NSContactsUsageDescription: /CNContactStore/,
  NSLocationWhenInUseUsageDescription: /CLLocationManager/,
  NSMicrophoneUsageDescription: /AVAudioRecorder/,
  NSPhotoLibraryUsageDescription: /PHPhotoLibrary/,
  NSUserTrackingUsageDescription: /ATTrackingManager/,
};

test('there is a purpose string for each guarded class that a library names, and no other', async () => {
  const code = (await linkedLibraries('ios'))
    .flatMap(({ root }) => globSync(`${root}/{ios,apple}/**/*.{m,mm,swift}`))
    .map((file) => read(file))
    .join('\n');
  const needed = Object.keys(GUARDED_CLASSES).filter((key) => GUARDED_CLASSES[key].test(code));

  expect(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))).toEqual(
    needed.map((key) => [key, expect.stringMatching(/\w/)]),
  );
});

test('the privacy manifest lists what is stored: linked to the user, and not for tracking', () => {
  const { NSPrivacyCollectedDataTypes, NSPrivacyTracking } = plist('PrivacyInfo.xcprivacy');

  expect(NSPrivacyTracking).toBe(false);
  expect(NSPrivacyCollectedDataTypes).toMatchObject(
    ['Name', 'EmailAddress', 'UserID', 'DeviceID', 'OtherUserContent'].map((kind) => ({
      NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
      NSPrivacyCollectedDataTypeLinked: true,
      NSPrivacyCollectedDataTypeTracking: false,
    })),
  );
});

test('the asset catalog has its pictures, and an icon that the App Store takes', () => {
  const catalog = inApp('ios/Tripspan/Images.xcassets');
  const pictures = globSync(`${catalog}/*/Contents.json`).flatMap((file) =>
    matches(read(file), /"filename": "(.+)"/g).map((name) => path.join(file, '..', name)),
  );
  const { UIColorName, UIImageName } = info.UILaunchScreen;
  const launch = [`${catalog}/${UIColorName}.colorset`, `${catalog}/${UIImageName}.imageset`];
  const { width, height, alpha } = PNG.sync.read(
    readFileSync(`${catalog}/AppIcon.appiconset/icon.png`),
  );

  expect(missing([...pictures, ...launch])).toEqual([]);
  expect({ width, height, alpha }).toEqual({ width: 1024, height: 1024, alpha: false });
});

test('the bridging header imports a header of a linked pod', async () => {
  const [, pod, header] = /#import <(\w+)\/(.+)>/.exec(read('ios/Tripspan/Bridging-Header.h'));
  const pods = await linkedLibraries('ios');
  const { root } = pods.find(({ podspecPath }) => path.basename(podspecPath) === `${pod}.podspec`);

  expect(missing([path.join(root, 'ios', header)])).toEqual([]);
});
