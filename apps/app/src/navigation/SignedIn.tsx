import type { ReactNode } from 'react';
import { useUser } from '../state/useClient';
import { ProfileSetupScreen, SignInScreen } from './screens';

/** Asks for a sign-in and a name in the place of a screen, so that any link survives signing in. */
export function SignedIn({ children, onBack }: { children: ReactNode; onBack?: () => void }) {
  const user = useUser();
  if (!user) return <SignInScreen onBack={onBack} />;
  return user.displayName === null ? <ProfileSetupScreen /> : children;
}
