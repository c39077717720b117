import { Platform } from 'react-native';
import { settings } from './settings';
import { appleProvider } from './sign-in/apple';
import { googleProvider } from './sign-in/google';
import type { SignInOption, SignInOptions } from './types';

/** Google's iOS library fails unless the build has the URL scheme: its client id, backwards. */
const hasUrlSchemeFor = (iosClientId: string | null) =>
  iosClientId?.split('.').reverse().join('.') === settings.GOOGLE_IOS_URL_SCHEME;

export const signInOptions: SignInOptions = ({ signIn: { apple, google } }) => {
  const isIos = Platform.OS === 'ios';
  const options: SignInOption[] = [];
  if (isIos && apple?.native) options.push({ name: 'apple', provider: appleProvider });
  if (google && (!isIos || hasUrlSchemeFor(google.iosClientId))) {
    const ids = { webClientId: google.webClientId, iosClientId: google.iosClientId ?? undefined };
    options.push({ name: 'google', provider: googleProvider(ids) });
  }
  return options;
};
