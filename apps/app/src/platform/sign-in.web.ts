import { appleProvider } from './sign-in/apple.web';
import { googleProvider } from './sign-in/google.web';
import type { SignInOption, SignInOptions } from './types';

export const signInOptions: SignInOptions = ({ signIn: { apple, google } }) => {
  const options: SignInOption[] = [];
  if (apple?.web) options.push({ name: 'apple', provider: appleProvider(apple.web) });
  if (google) options.push({ name: 'google', provider: googleProvider(google.webClientId) });
  return options;
};
