const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');
const settings = require('./phone-settings');

const workspace = path.resolve(__dirname, '../..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['node_modules', 'packages'].map((folder) => path.join(workspace, folder)),
  // Babel writes the settings into the code, which Metro's cache cannot know.
  cacheVersion: JSON.stringify(settings),
  server: {
    // Debug builds get one bundle too: Metro's address for a lazy part in packages/ leads nowhere.
    rewriteRequestUrl: (url) => url.replace(/([?&])lazy=true/, '$1lazy=false'),
  },
});
