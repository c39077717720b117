const app = require('../../../apps/app/metro.config.js');

/** The VM has no native modules. */
const NEEDS_A_PHONE = ['react-native', './NativeBlobModule'];

module.exports = {
  ...app,
  watchFolders: [...app.watchFolders, __dirname],
  serializer: { ...app.serializer, getModulesRunBeforeMainModule: () => [] },
  resolver: {
    ...app.resolver,
    resolveRequest: (context, name, platform) =>
      NEEDS_A_PHONE.includes(name)
        ? { type: 'sourceFile', filePath: `${__dirname}/native-modules.js` }
        : context.resolveRequest(context, name, platform),
  },
};
