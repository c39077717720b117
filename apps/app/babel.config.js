const { SERVER_HOST, GOOGLE_IOS_URL_SCHEME } = require('./phone-settings');

// For Metro and Jest. The web build has its own set-up in vite.config.ts.
module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    '@lingui/babel-plugin-lingui-macro',
    '@babel/plugin-transform-class-static-block',
    ['transform-define', { __PHONE_SETTINGS__: { SERVER_HOST, GOOGLE_IOS_URL_SCHEME } }],
  ],
};
