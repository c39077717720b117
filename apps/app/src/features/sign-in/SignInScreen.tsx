import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { OfflineBanner } from '../../state/OfflineBanner';
import { useAction } from '../../state/useAction';
import { useClient, useUser } from '../../state/useClient';
import { useServerPage } from '../../state/useServerPage';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useSystemBack } from '../../ui/useSystemBack';
import { CodeStep } from './CodeStep';
import { Providers } from './Providers';
import { Welcome } from './Welcome';

/** The app's front door or, with a way back, a step that a guest or an invited friend has chosen. */
export function SignInScreen({ onBack }: { onBack?: () => void }) {
  const { t } = useLingui();
  const client = useClient();
  const isGuest = useUser()?.authProvider === 'guest';
  const openPage = useServerPage();
  const [email, setEmail] = useState('');
  const [sentTo, setSentTo] = useState<string | null>(null);

  const send = useAction(
    async () => {
      await client.auth.sendEmailCode(email);
      setSentTo(email.trim());
    },
    { fields: ['email'] },
  );

  const changeAddress = () => setSentTo(null);
  useSystemBack(sentTo ? changeAddress : onBack);

  if (sentTo) return <CodeStep email={sentTo} onBack={changeAddress} />;
  return (
    <Screen
      centered={!onBack}
      header={onBack && <Header title={isGuest ? t`Add a sign-in` : t`Sign in`} onBack={onBack} />}
    >
      <Stack gap="l" style={!onBack && styles.narrow}>
        {!onBack && <Welcome />}
        {isGuest && (
          <Text tone="secondary">
            {t`Your trips and marks come with you, also if you already have an account. You can then use any device, and start trips of your own.`}
          </Text>
        )}
        <OfflineBanner />
        <Providers />
        <TextField
          label={t`Email`}
          hint={t`We’ll send you a code. No password needed.`}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          value={email}
          onChangeText={setEmail}
          onSubmitEditing={() => send.run()}
          error={send.errors.email}
        />
        <Button label={t`Continue`} pending={send.pending} onPress={() => send.run()} />
        <Inline wrap style={styles.pages}>
          <Button kind="plain" role="link" label={t`Terms`} onPress={() => openPage('terms')} />
          <Button kind="plain" role="link" label={t`Privacy`} onPress={() => openPage('privacy')} />
        </Inline>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrow: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  pages: { justifyContent: 'center' },
});
