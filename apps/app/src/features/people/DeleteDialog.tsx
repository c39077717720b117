import { useLingui } from '@lingui/react/macro';
import type { Snapshot } from '@tripspan/core';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { Dialog } from '../../ui/Dialog';
import { showToast } from '../../ui/toast';

interface Props {
  snapshot: Snapshot;
  onClose: () => void;
  onGone: () => void;
}

export function DeleteDialog({ snapshot, onClose, onGone }: Props) {
  const { t } = useLingui();
  const client = useClient();
  const { id, name } = snapshot.group;
  const deletion = useAction(async () => {
    await client.groups.delete(id);
    showToast({ text: t`You deleted “${name}”.` });
    onGone();
  });
  return (
    <Dialog
      destructive
      title={t`Delete “${name}”?`}
      message={t`The trip and all its marks go, for everyone. This can’t be undone.`}
      confirmLabel={t`Delete`}
      pending={deletion.pending}
      onConfirm={() => deletion.run()}
      onClose={onClose}
    />
  );
}
