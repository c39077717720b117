import { useLingui } from '@lingui/react/macro';
import { confirmedSpanOf, type Span } from '@tripspan/core';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '../../state/useClient';
import { useSnapshot } from '../../state/useGroup';
import { Banner } from '../../ui/Banner';
import { space } from '../../ui/tokens';
import { ConfirmedDates } from './ConfirmedDates';

interface Props {
  groupId: string;
  onOpenSpan: (span: Span) => void;
  onReopen: () => void;
  onInvite: () => void;
  onAddSignIn: () => void;
}

/** What holds on every tab: the confirmed dates, and at most one thing to do. */
export function GroupNotices({ groupId, onOpenSpan, onReopen, ...actions }: Props) {
  const group = useSnapshot(groupId, ({ group }) => group);
  const isConfirmed = group && confirmedSpanOf(group);
  return (
    <>
      {isConfirmed && (
        <ConfirmedDates {...{ groupId, onOpenSpan, onReopen }} style={styles.notice} />
      )}
      <NextStep groupId={groupId} {...actions} />
    </>
  );
}

function NextStep({ groupId, onInvite, onAddSignIn }: Omit<Props, 'onOpenSpan' | 'onReopen'>) {
  const { t } = useLingui();
  const user = useUser();
  const [dismissed, setDismissed] = useState(false);
  const isOwner = useSnapshot(groupId, ({ group }) => group.ownerId === user?.id);
  const isAlone = useSnapshot(
    groupId,
    ({ group, members }) => members.length === 1 && group.status === 'planning',
  );
  const hasAnswered = useSnapshot(groupId, ({ members }) =>
    members.some(({ userId, answered }) => answered && userId === user?.id),
  );
  const isGuest = user?.authProvider === 'guest';
  const addSignIn = { label: t`Add a sign-in`, onPress: onAddSignIn };

  if (isGuest && isOwner) {
    return (
      <Banner
        kind="warning"
        icon={KeyRound}
        text={t`You now organise this trip. Without a sign-in, losing this device would leave nobody to confirm it.`}
        action={addSignIn}
        style={styles.notice}
      />
    );
  }
  if (isAlone) {
    return (
      <Banner
        icon={UserPlus}
        text={t`It’s just you so far.`}
        action={{ label: t`Invite friends`, onPress: onInvite }}
        style={styles.notice}
      />
    );
  }
  // A guest is asked only after answering, so that nothing stands between the link and the calendar.
  if (!isGuest || !hasAnswered || dismissed) return null;
  return (
    <Banner
      text={t`Keep this trip on all your devices.`}
      action={addSignIn}
      onDismiss={() => setDismissed(true)}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: space.s, marginHorizontal: space.l },
});
