const { getConfig } = require('@lingui/conf');
const { SERVER_HOST, GOOGLE_IOS_URL_SCHEME } = require('./phone-settings');

// For Metro and Jest. The web build has its own set-up in vite.config.mts.
module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // English has no catalog, so release builds keep each message's text.
    [
      '@lingui/babel-plugin-lingui-macro',
      { descriptorFields: 'message', linguiConfig: getConfig({ cwd: __dirname }) },
    ],
    '@babel/plugin-transform-class-static-block',
    ['transform-define', { __PHONE_SETTINGS__: { SERVER_HOST, GOOGLE_IOS_URL_SCHEME } }],
  ],
};
