import { useLingui } from '@lingui/react/macro';
import type { Member, Snapshot } from '@tripspan/core';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { Dialog } from '../../ui/Dialog';
import { Row, RowGroup } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { showToast } from '../../ui/toast';
import { Toggle } from '../../ui/Toggle';

interface Props {
  snapshot: Snapshot;
  member: Member;
  onClose: () => void;
}

/** What the owner decides about one member. */
export function MemberSheet({ snapshot: { group }, member, onClose }: Props) {
  const { t } = useLingui();
  const client = useClient();
  const [isRemoving, setRemoving] = useState(false);
  const { userId, displayName } = member;

  const mustCome = useAction((required: boolean) =>
    client.members.update(group.id, userId, { required }),
  );
  const removal = useAction(async () => {
    await client.members.remove(group.id, userId);
    showToast({ text: t`${displayName} was removed. The trip has a new code and link.` });
    onClose();
  });

  return isRemoving ? (
    <Dialog
      destructive
      title={t`Remove ${displayName}?`}
      message={t`Their marks go too. The code and link are replaced, so that the old ones can’t be used to come back.`}
      confirmLabel={t`Remove`}
      pending={removal.pending}
      onConfirm={() => removal.run()}
      onClose={() => setRemoving(false)}
    />
  ) : (
    <Sheet title={displayName} onClose={onClose}>
      <Toggle
        label={t`Must come`}
        hint={t`Dates without ${displayName} can’t be confirmed.`}
        value={member.required}
        onChange={(required) => mustCome.run(required)}
      />
      {member.role !== 'owner' && (
        <RowGroup>
          <Row
            destructive
            icon={UserMinus}
            label={t`Remove from trip`}
            onPress={() => setRemoving(true)}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
