import { useLingui } from '@lingui/react/macro';
import { Dialog } from './Dialog';

export function DiscardDialog({
  onDiscard,
  onKeep,
}: {
  onDiscard: () => void;
  onKeep: () => void;
}) {
  const { t } = useLingui();
  return (
    <Dialog
      destructive
      title={t`Discard your changes?`}
      message={t`What you entered here hasn’t been saved.`}
      confirmLabel={t`Discard`}
      cancelLabel={t`Keep editing`}
      onConfirm={onDiscard}
      onClose={onKeep}
    />
  );
}
