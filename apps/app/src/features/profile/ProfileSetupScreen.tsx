import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useAction } from '../../state/useAction';
import { useClient, useClientState } from '../../state/useClient';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

export function ProfileSetupScreen() {
  const { t } = useLingui();
  const client = useClient();
  const suggestedName = useClientState(({ suggestedName }) => suggestedName);
  const [displayName, setDisplayName] = useState(suggestedName ?? '');
  const save = useAction(() => client.account.update({ displayName }), { fields: ['displayName'] });
  const signOut = useAction(() => client.auth.signOut());
  return (
    <Screen centered>
      <Text level={1} variant="display">{t`What should friends call you?`}</Text>
      <TextField
        autoFocus
        label={t`Your name`}
        hint={t`It’s all that the others in your trips see of you.`}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
        value={displayName}
        onChangeText={setDisplayName}
        onSubmitEditing={() => save.run()}
        error={save.errors.displayName}
      />
      <Button label={t`Continue`} pending={save.pending} onPress={() => save.run()} />
      <Button kind="plain" label={t`Use another account`} onPress={() => signOut.run()} />
    </Screen>
  );
}
