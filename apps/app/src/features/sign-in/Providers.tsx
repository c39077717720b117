import { useLingui } from '@lingui/react/macro';
import { useMemo } from 'react';
import { signInOptions } from '../../platform/sign-in';
import { VendorButton } from '../../platform/sign-in/VendorButton';
import type { SignInOption } from '../../platform/types';
import { useAction } from '../../state/useAction';
import { useClient, useClientState } from '../../state/useClient';
import { Button } from '../../ui/Button';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

/** Apple and Google, where both this device and the server have them. */
export function Providers() {
  const { t } = useLingui();
  const config = useClientState(({ config }) => config);
  const options = useMemo(() => (config ? signInOptions(config) : []), [config]);
  if (options.length === 0) return null;
  return (
    <Stack gap="s">
      {options.map((option) => (
        <ProviderButton key={option.name} {...option} />
      ))}
      <Text variant="small" tone="secondary" centered>
        {t`or`}
      </Text>
    </Stack>
  );
}

function ProviderButton({ name, provider }: SignInOption) {
  const { t } = useLingui();
  const client = useClient();
  const signIn = useAction(() => {
    // A browser opens the provider's window only during the press itself.
    const credential = provider.signIn();
    return credential.then(() => client.auth.signIn({ signIn: () => credential }));
  });
  if (VendorButton) {
    return <VendorButton name={name} pending={signIn.pending} onPress={() => signIn.run()} />;
  }
  return (
    <Button
      kind="secondary"
      label={name === 'apple' ? t`Continue with Apple` : t`Continue with Google`}
      pending={signIn.pending}
      onPress={() => signIn.run()}
    />
  );
}
