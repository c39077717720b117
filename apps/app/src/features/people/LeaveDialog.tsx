import { useLingui } from '@lingui/react/macro';
import type { Snapshot } from '@tripspan/core';
import { useState } from 'react';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { useMembership } from '../../trip/useMembership';
import { Dialog } from '../../ui/Dialog';
import { showToast } from '../../ui/toast';
import { MemberChoice } from './MemberChoice';

interface Props {
  snapshot: Snapshot;
  onClose: () => void;
  onGone: () => void;
}

/** An owner picks a successor in the same step. */
export function LeaveDialog({ snapshot, onClose, onGone }: Props) {
  const { t } = useLingui();
  const client = useClient();
  const { me, isOwner } = useMembership(snapshot);
  const [heirId, setHeirId] = useState<string>();
  const { id, name } = snapshot.group;

  const leave = useAction(async () => {
    await client.members.leave(id);
    showToast({ text: t`You left “${name}”.` });
    onGone();
  });
  const handOver = useAction(async (userId: string) => {
    await client.members.handOver(id, userId);
    leave.run();
  });

  return (
    <Dialog
      destructive
      title={t`Leave “${name}”?`}
      message={
        isOwner
          ? t`A trip needs an organiser, so choose who takes over. Your marks are removed.`
          : t`Your marks are removed. To come back, you’ll need the code or link.`
      }
      confirmLabel={isOwner ? t`Hand over and leave` : t`Leave`}
      confirmDisabled={isOwner && !heirId}
      pending={handOver.pending || leave.pending}
      onConfirm={() => (isOwner && heirId ? handOver.run(heirId) : leave.run())}
      onClose={onClose}
    >
      {isOwner && (
        <MemberChoice
          label={t`New organiser`}
          members={snapshot.members.filter((member) => member !== me)}
          userId={heirId}
          onChange={setHeirId}
        />
      )}
    </Dialog>
  );
}
