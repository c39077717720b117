import { appleAuth } from '@invertase/react-native-apple-authentication';
import { SignInCancelled, type AuthProvider } from '@tripspan/client';
import { random } from '../ports/common';
import { fullName } from './full-name';

export const appleProvider: AuthProvider = {
  async signIn() {
    // The library gives Apple the nonce's hash, and the server gets the nonce itself.
    const nonce = random.id();
    const answer = await appleAuth
      .performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
        nonce,
      })
      .catch((error: Error & { code?: unknown }) => {
        throw error.code === appleAuth.Error.CANCELED ? new SignInCancelled() : error;
      });
    if (!answer.identityToken) throw new Error('Apple gave no identity token');
    return {
      provider: 'apple',
      token: answer.identityToken,
      authorizationCode: answer.authorizationCode ?? undefined,
      nonce,
      name: fullName(answer.fullName?.givenName, answer.fullName?.familyName),
    };
  },
};
