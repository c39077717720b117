import { appleAuth } from '@invertase/react-native-apple-authentication';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { SignInCancelled } from '@tripspan/client';
import { Platform } from 'react-native';
import { GOOGLE_IOS_URL_SCHEME } from '../../phone-settings';
import { signInOptions } from '../../src/platform/sign-in';
import { appleProvider } from '../../src/platform/sign-in/apple';

const apple = { native: true, web: null };
const google = {
  webClientId: 'web.apps.googleusercontent.com',
  iosClientId: GOOGLE_IOS_URL_SCHEME.split('.').reverse().join('.'),
};
const offered = (signIn) => signInOptions({ signIn }).map(({ name }) => name);
const on = (byPlatform) => byPlatform[Platform.OS];

test('a provider shows only where the server and this build both have it', () => {
  expect(offered({ apple: null, google: null })).toEqual([]);
  expect(offered({ apple, google })).toEqual(on({ ios: ['apple', 'google'], android: ['google'] }));
  for (const iosClientId of [null, 'other.apps.googleusercontent.com']) {
    expect(offered({ apple: { native: false }, google: { ...google, iosClientId } })).toEqual(
      on({ ios: [], android: ['google'] }),
    );
  }
});

describe('Apple', () => {
  const answer = { identityToken: 'jwt', authorizationCode: 'code' };

  test('gives the token, the code, the name and the fresh nonce that it asked with', async () => {
    appleAuth.performRequest
      .mockResolvedValueOnce({ ...answer, fullName: { givenName: 'Zoë', familyName: 'Li' } })
      .mockResolvedValueOnce({ ...answer, fullName: { givenName: null, familyName: null } });

    const [first, second] = [await appleProvider.signIn(), await appleProvider.signIn()];

    const { nonce } = appleAuth.performRequest.mock.calls[0][0];
    expect(first).toEqual({
      provider: 'apple',
      token: 'jwt',
      authorizationCode: 'code',
      name: 'Zoë Li',
      nonce,
    });
    expect(second.nonce).not.toBe(nonce);
    expect(second.name).toBeUndefined();
  });

  test('tells cancelling from failing', async () => {
    const failure = (code) => Object.assign(new Error(`Error ${code}`), { code });
    appleAuth.performRequest
      .mockRejectedValueOnce(failure('1001'))
      .mockRejectedValueOnce(failure('1004'));

    await expect(appleProvider.signIn()).rejects.toBeInstanceOf(SignInCancelled);
    await expect(appleProvider.signIn()).rejects.toThrow('Error 1004');
  });
});

describe('Google', () => {
  const [{ provider }] = signInOptions({ signIn: { apple: null, google } });

  test('forgets the last account, then gives an ID token for the server’s client', async () => {
    GoogleSignin.signIn.mockImplementationOnce(async () => {
      expect(GoogleSignin.signOut).toHaveBeenCalled();
      return { type: 'success', data: { idToken: 'jwt', user: { name: 'Sam' } } };
    });

    expect(await provider.signIn()).toEqual({ provider: 'google', token: 'jwt', name: 'Sam' });
    expect(GoogleSignin.configure).toHaveBeenCalledWith(google);
  });

  test('tells cancelling from an answer with no token', async () => {
    GoogleSignin.signIn
      .mockResolvedValueOnce({ type: 'cancelled', data: null })
      .mockResolvedValueOnce({ type: 'success', data: { idToken: null, user: {} } });

    await expect(provider.signIn()).rejects.toBeInstanceOf(SignInCancelled);
    await expect(provider.signIn()).rejects.toThrow('no ID token');
  });
});
