const preset = require('@react-native/jest-preset');

/** Libraries with native code, and the files that stand in for them. */
const VENDORS = {
  '@invertase/react-native-apple-authentication': 'apple',
  '@react-native-async-storage/async-storage': 'async-storage',
  '@react-native-clipboard/clipboard': 'clipboard',
  '@react-native-community/netinfo': 'netinfo',
  '@react-native-documents/picker': 'picker',
  '@react-native-firebase/(app|messaging)': 'firebase',
  '@react-native-google-signin/google-signin': 'google',
  'react-native-haptic-feedback': 'haptics',
  'react-native-keychain': 'keychain',
  'react-native-localize': 'localize',
  'react-native-notify-kit': 'notify-kit',
  'react-native-pager-view': 'pager-view',
  'react-native-safe-area-context': 'safe-area',
  'react-native-share': 'share',
};

/** Packages that ship only modules, JSX or Flow. */
const NEED_BABEL = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@formatjs',
  '@legendapp',
  '@lingui',
  '@messageformat',
  'immer',
  'lucide-react-native',
  'standard-navigation',
  'pure-rand',
  'uqr',
];

const project = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  rootDir: __dirname,
  roots: ['<rootDir>/jest'],
  testRegex: `\\.test(\\.${platform})?\\.(js|tsx)$`,
  haste: { ...preset.haste, defaultPlatform: platform },
  cacheDirectory: '<rootDir>/../../.cache/jest',
  // Babel would not look for the app's configuration from the workspace's root.
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { cwd: __dirname, plugins: ['@babel/plugin-transform-dynamic-import'] },
    ],
  },
  transformIgnorePatterns: [`node_modules/(?!(${NEED_BABEL.join('|')})/)`],
  moduleNameMapper: Object.fromEntries(
    Object.entries(VENDORS).map(([name, file]) => [`^${name}$`, `<rootDir>/jest/vendors/${file}`]),
  ),
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest/support/phone.js'],
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // Jest would leave one core idle, which is half of a small machine.
  maxWorkers: '100%',
  testTimeout: 180_000,
};
