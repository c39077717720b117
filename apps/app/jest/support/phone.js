// Makes Node look like a phone, then loads the app's own polyfills as index.js does.
const { NativeModules } = require('react-native');

const HERMES_INTL = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL.includes(name)) delete Intl[name];
}
for (const { prototype } of [Intl.DateTimeFormat, Intl.NumberFormat]) {
  delete prototype.formatRange;
  delete prototype.formatRangeToParts;
}
for (const name of ['BroadcastChannel', 'crypto', 'structuredClone']) delete global[name];

NativeModules.RNGetRandomValues = {
  getRandomBase64: (length) => require('node:crypto').randomBytes(length).toString('base64'),
};
// Otherwise the random-values polyfill takes this for a browser's debugger.
global.nativeCallSyncHook = () => {};

// The library's own JavaScript runs, on top of this.
NativeModules.RNCPushNotificationIOS = require('../vendors/push-ios');

require('../../src/platform/polyfills');
