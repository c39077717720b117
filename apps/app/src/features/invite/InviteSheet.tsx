import { useLingui } from '@lingui/react/macro';
import type { Snapshot } from '@tripspan/core';
import Copy from 'lucide-react-native/icons/copy';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { copy, invitationText, share } from '../../trip/sharing';
import { useMembership } from '../../trip/useMembership';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { IconButton } from '../../ui/IconButton';
import { Row, RowGroup } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { showToast } from '../../ui/toast';
import { Toggle } from '../../ui/Toggle';
import { QrCode } from './QrCode';

interface Props {
  snapshot: Snapshot;
  onClose: () => void;
}

export function InviteSheet({ snapshot, onClose }: Props) {
  const { t } = useLingui();
  const client = useClient();
  const { isOwner } = useMembership(snapshot);
  const { group } = snapshot;
  const [isReplacing, setReplacing] = useState(false);
  const sharing = useAction(() => share(invitationText(group)));
  const copying = useAction(copy);
  const guests = useAction((guestsAllowed: boolean) =>
    client.groups.update(group.id, { guestsAllowed }),
  );

  if (isReplacing) return <ReplaceInvite groupId={group.id} onClose={() => setReplacing(false)} />;
  return (
    <Sheet
      title={t`Invite friends`}
      subtitle={
        group.guestsAllowed
          ? t`With the link, they need only a name.`
          : t`Friends sign in before they join.`
      }
      onClose={onClose}
      footer={
        <>
          <Button
            grow
            kind="secondary"
            icon={Link}
            label={t`Copy link`}
            onPress={() => copying.run(group.inviteLink)}
          />
          <Button grow icon={Share} label={t`Share`} onPress={() => sharing.run()} />
        </>
      }
    >
      <Card style={styles.card}>
        <QrCode text={group.inviteLink} label={t`QR code of the invite link`} />
        <Inline wrap gap="xs" style={styles.codeLine}>
          <Text selectable variant="display" style={styles.code}>
            {group.inviteCode}
          </Text>
          <IconButton
            label={t`Copy code`}
            icon={Copy}
            tone="secondary"
            onPress={() => copying.run(group.inviteCode)}
          />
        </Inline>
        <Text selectable variant="caption" tone="secondary" centered style={styles.link}>
          {group.inviteLink}
        </Text>
      </Card>
      {isOwner && (
        <>
          <Toggle
            label={t`Allow guests`}
            hint={t`Anyone with the link can answer without signing in.`}
            value={group.guestsAllowed}
            onChange={(allowed) => guests.run(allowed)}
          />
          <RowGroup>
            <Row
              icon={RefreshCw}
              label={t`Replace code and link`}
              onPress={() => setReplacing(true)}
            />
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}

function ReplaceInvite({ groupId, onClose }: { groupId: string; onClose: () => void }) {
  const { t } = useLingui();
  const client = useClient();
  const replace = useAction(async () => {
    await client.groups.replaceInvite(groupId);
    showToast({ text: t`The old code and link no longer work.` });
    onClose();
  });
  return (
    <Dialog
      title={t`Replace code and link?`}
      message={t`Everyone who has joined stays. Anyone else will need the new code or link.`}
      confirmLabel={t`Replace`}
      pending={replace.pending}
      onConfirm={() => replace.run()}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 4 },
  codeLine: { justifyContent: 'center' },
  code: { letterSpacing: 3 },
  link: { maxWidth: '100%' },
});
