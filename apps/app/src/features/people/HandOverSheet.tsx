import { useLingui } from '@lingui/react/macro';
import type { Member, Snapshot } from '@tripspan/core';
import { useState } from 'react';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { useMembership } from '../../trip/useMembership';
import { Dialog } from '../../ui/Dialog';
import { showToast } from '../../ui/toast';
import { MemberChoice } from './MemberChoice';

export function HandOverSheet({ snapshot, onClose }: { snapshot: Snapshot; onClose: () => void }) {
  const { t } = useLingui();
  const client = useClient();
  const { me } = useMembership(snapshot);
  const [heirId, setHeirId] = useState<string>();
  const heir = snapshot.members.find(({ userId }) => userId === heirId);

  const handOver = useAction(async ({ userId, displayName }: Member) => {
    await client.members.handOver(snapshot.group.id, userId);
    showToast({ text: t`${displayName} now organises this trip.` });
    onClose();
  });

  return (
    <Dialog
      title={t`Hand over the trip`}
      message={t`The new organiser edits, confirms and deletes it. You stay as a member.`}
      confirmLabel={t`Hand over`}
      confirmDisabled={!heir}
      pending={handOver.pending}
      onConfirm={() => heir && handOver.run(heir)}
      onClose={onClose}
    >
      <MemberChoice
        label={t`New organiser`}
        members={snapshot.members.filter((member) => member !== me)}
        userId={heirId}
        onChange={setHeirId}
      />
    </Dialog>
  );
}
