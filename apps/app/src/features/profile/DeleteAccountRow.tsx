import { useLingui } from '@lingui/react/macro';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';

const word = 'DELETE';

export function DeleteAccountRow() {
  const { t } = useLingui();
  const client = useClient();
  const [typed, setTyped] = useState<string | null>(null);
  const isTyped = typed?.trim() === word;
  const deletion = useAction(async () => {
    await client.account.delete();
    showToast({ text: t`Your account has been deleted.` });
  });
  return (
    <>
      <Row destructive icon={Trash} label={t`Delete account`} onPress={() => setTyped('')} />
      {typed !== null && (
        <Dialog
          destructive
          title={t`Delete your account?`}
          message={t`You leave every trip, and all your marks go. A trip that you organise passes to whoever joined it first, or is deleted if you’re alone in it. This can’t be undone.`}
          confirmLabel={t`Delete`}
          confirmDisabled={!isTyped}
          pending={deletion.pending}
          onConfirm={() => deletion.run()}
          onClose={() => setTyped(null)}
        >
          <TextField
            label={t`Type ${word} to confirm`}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => isTyped && deletion.run()}
          />
        </Dialog>
      )}
    </>
  );
}
