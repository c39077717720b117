const notOn = (platform) => ({ platforms: { [platform]: null } });

// Each system has one library in charge of its notifications, and iOS needs no Firebase.
module.exports = {
  dependencies: {
    '@invertase/react-native-apple-authentication': notOn('android'),
    '@react-native-community/push-notification-ios': notOn('android'),
    '@react-native-firebase/app': notOn('ios'),
    '@react-native-firebase/messaging': notOn('ios'),
    'react-native-notify-kit': notOn('ios'),
  },
};
