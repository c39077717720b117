import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { SignInCancelled, type AuthProvider } from '@tripspan/client';

export function googleProvider(ids: { webClientId: string; iosClientId?: string }): AuthProvider {
  return {
    async signIn() {
      GoogleSignin.configure(ids);
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // Otherwise Android picks the last account unasked, and repeats a token that is used up.
      await GoogleSignin.signOut();
      const answer = await GoogleSignin.signIn();
      if (answer.type === 'cancelled') throw new SignInCancelled();
      const { idToken, user } = answer.data;
      if (!idToken) throw new Error('Google gave no ID token');
      return { provider: 'google', token: idToken, name: user.name ?? undefined };
    },
  };
}
