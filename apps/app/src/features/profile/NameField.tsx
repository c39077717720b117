import { useLingui } from '@lingui/react/macro';
import { cleanLine } from '@tripspan/core';
import { useState } from 'react';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { Button } from '../../ui/Button';
import { DiscardGuard } from '../../ui/DiscardGuard';
import { Stack } from '../../ui/Stack';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';

/** Saves when the field is left. A phone's Back does not leave it, so that asks first. */
export function NameField({ savedName }: { savedName: string }) {
  const { t } = useLingui();
  const client = useClient();
  const [typed, setTyped] = useState<string | null>(null);
  const displayName = typed ?? savedName;
  const isChanged = cleanLine(displayName) !== savedName;

  const save = useAction(
    async () => {
      if (!isChanged) return;
      await client.account.update({ displayName });
      setTyped((now) => (now === displayName ? null : now));
      showToast({ text: t`Name saved` });
    },
    { fields: ['displayName'] },
  );

  return (
    <Stack gap="s">
      <TextField
        label={t`Your name`}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
        value={displayName}
        onChangeText={setTyped}
        onBlur={() => save.run()}
        error={save.errors.displayName}
      />
      {isChanged && <Button label={t`Save`} pending={save.pending} onPress={() => save.run()} />}
      <DiscardGuard hasChanges={isChanged && !save.pending} />
    </Stack>
  );
}
