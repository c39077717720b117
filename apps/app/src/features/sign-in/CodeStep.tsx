import { useLingui } from '@lingui/react/macro';
import Terminal from 'lucide-react-native/icons/terminal';
import { useState } from 'react';
import { useAction } from '../../state/useAction';
import { useClient, useClientState } from '../../state/useClient';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';

const CODE_DIGITS = 6;

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useLingui();
  const client = useClient();
  const inTerminal = useClientState(({ config }) => config?.signIn.email === 'terminal');
  const [code, setCode] = useState('');

  const verify = useAction(
    (digits: string) => client.auth.signIn(client.auth.emailProvider(email, digits)),
    { fields: ['code'] },
  );
  const resend = useAction(async () => {
    await client.auth.sendEmailCode(email);
    setCode('');
    verify.clearErrors();
    showToast({ text: t`A new code is on its way.` });
  });

  function type(text: string) {
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_DIGITS);
    setCode(digits);
    verify.clearErrors();
    if (digits.length === CODE_DIGITS && digits !== code) verify.run(digits);
  }

  return (
    <Screen header={<Header title={t`Enter your code`} onBack={onBack} />}>
      {inTerminal ? (
        <Banner
          icon={Terminal}
          text={t`This server sends no email. The code for ${email} is in the terminal where it runs.`}
        />
      ) : (
        <Text tone="secondary">{t`We sent six digits to ${email}. It can take a minute.`}</Text>
      )}
      <TextField
        code
        autoFocus
        label={t`Code`}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={type}
        onSubmitEditing={() => verify.run(code)}
        error={verify.errors.code}
      />
      <Button label={t`Sign in`} pending={verify.pending} onPress={() => verify.run(code)} />
      <Inline wrap spread>
        <Button
          kind="plain"
          label={t`Send again`}
          pending={resend.pending}
          onPress={() => resend.run()}
        />
        <Button kind="plain" label={t`Change address`} onPress={onBack} />
      </Inline>
    </Screen>
  );
}
