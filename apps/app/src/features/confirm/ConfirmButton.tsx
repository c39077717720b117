import { useLingui } from '@lingui/react/macro';
import { confirmProblem, type Snapshot, type Span } from '@tripspan/core';
import { StyleSheet } from 'react-native';
import { haptics } from '../../platform/haptics';
import { useAction } from '../../state/useAction';
import { useClient, useOnline, useToday } from '../../state/useClient';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';

interface Props {
  snapshot: Snapshot;
  span: Span;
  onDone: () => void;
}

export function ConfirmButton({ snapshot, span, onDone }: Props) {
  const { t } = useLingui();
  const client = useClient();
  const online = useOnline();
  const problem = confirmProblem(snapshot, span, useToday());
  const confirm = useAction(async () => {
    await client.groups.confirm(snapshot.group.id, span);
    haptics.success();
    showToast({ text: t`The dates are set. We’re telling everyone.` });
    onDone();
  });
  return (
    <>
      {!online && (
        <Text role="status" variant="small" tone="secondary" centered style={styles.note}>
          {t`You're offline`}
        </Text>
      )}
      <Button
        grow
        label={t`Confirm`}
        disabled={problem !== null && !confirm.pending}
        pending={confirm.pending}
        onPress={() => confirm.run()}
      />
    </>
  );
}

const styles = StyleSheet.create({ note: { width: '100%' } });
