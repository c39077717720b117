import { useLingui } from '@lingui/react/macro';
import type { Snapshot } from '@tripspan/core';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { Dialog } from '../../ui/Dialog';

export function ReopenDialog({ snapshot, onClose }: { snapshot: Snapshot; onClose: () => void }) {
  const { t } = useLingui();
  const client = useClient();
  const reopen = useAction(async () => {
    await client.groups.reopen(snapshot.group.id);
    onClose();
  });
  return (
    <Dialog
      title={t`Reopen this trip?`}
      message={t`The dates are cleared and everyone is told. All marks stay as they are.`}
      confirmLabel={t`Reopen`}
      pending={reopen.pending}
      onConfirm={() => reopen.run()}
      onClose={onClose}
    />
  );
}
