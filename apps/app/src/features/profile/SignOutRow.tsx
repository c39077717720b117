import { useLingui } from '@lingui/react/macro';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Row } from '../../ui/Row';

export function SignOutRow({
  isGuest,
  onAddSignIn,
}: {
  isGuest: boolean;
  onAddSignIn: () => void;
}) {
  const { t } = useLingui();
  const client = useClient();
  const [question, ask] = useState<'guest' | 'unsentMarks' | null>(null);
  const signOut = useAction(async (discard: boolean) => {
    const outcome = await client.auth.signOut({ discard });
    ask(outcome === 'unsentMarks' ? outcome : null);
  });
  const dialog = {
    destructive: true,
    cancelLabel: t`Stay`,
    pending: signOut.pending,
    onClose: () => ask(null),
  };

  return (
    <>
      <Row
        icon={LogOut}
        label={t`Sign out`}
        onPress={() => (isGuest ? ask('guest') : signOut.run(false))}
      />
      {question === 'guest' && (
        <Dialog
          {...dialog}
          title={t`Sign out and lose your trips?`}
          message={t`A guest has no way to sign back in. Your name and marks would stay in your trips, where you could no longer change them.`}
          confirmLabel={t`Sign out`}
          onConfirm={() => signOut.run(false)}
        >
          <Button
            label={t`Add a sign-in first`}
            onPress={() => {
              ask(null);
              onAddSignIn();
            }}
          />
        </Dialog>
      )}
      {question === 'unsentMarks' && (
        <Dialog
          {...dialog}
          title={t`Some marks haven’t been sent`}
          message={t`Stay signed in and they go as soon as the server can be reached. Signing out now discards them.`}
          confirmLabel={t`Discard`}
          onConfirm={() => signOut.run(true)}
        />
      )}
    </>
  );
}
