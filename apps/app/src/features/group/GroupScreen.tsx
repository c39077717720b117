import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DoorOpen from 'lucide-react-native/icons/door-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAction } from '../../state/useAction';
import { useClient, useClientState, useOnline } from '../../state/useClient';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { useTextScale } from '../../ui/useTextScale';

interface Props {
  groupId: string;
  onBack: () => void;
  /** Shown, like the children, once the group is there. */
  header: ReactNode;
  children: ReactNode;
}

/** The least room, at the usual text size, in which each tab is usable. */
const TABS_HEIGHT = 420;

export function GroupScreen({ groupId, onBack, header, children }: Props) {
  const { t } = useLingui();
  const minHeight = TABS_HEIGHT * useTextScale();
  const isLoaded = useClientState(({ groups }) => Boolean(groups[groupId]?.snapshot));
  const listedName = useClientState(
    ({ list }) => list.groups?.find(({ id }) => id === groupId)?.name,
  );
  return isLoaded ? (
    <Screen wide scroll={false}>
      {/* With large text or on a phone held sideways, the header scrolls away to make room. */}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {header}
        <View style={[styles.tabs, { minHeight }]}>{children}</View>
      </ScrollView>
    </Screen>
  ) : (
    <Screen wide header={<Header title={listedName ?? t`Trip`} onBack={onBack} />}>
      <MissingGroup groupId={groupId} onBack={onBack} />
    </Screen>
  );
}

function MissingGroup({ groupId, onBack }: Pick<Props, 'groupId' | 'onBack'>) {
  const { t } = useLingui();
  const client = useClient();
  const online = useOnline();
  const status = useClientState(({ groups }) => groups[groupId]?.status);
  const retry = useAction(() => client.groups.load(groupId));

  if (status === 'gone') {
    return (
      <EmptyState
        icon={DoorOpen}
        title={t`You’re not in this trip`}
        message={t`It may have been deleted, or you are no longer a member. To join, ask for an invite link.`}
      >
        <Button label={t`Go to your trips`} onPress={onBack} />
      </EmptyState>
    );
  }
  if (!online) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t`You're offline`}
        message={t`This trip isn’t on this device yet. It will open as soon as you’re connected.`}
      />
    );
  }
  if (status !== 'failed') return <Loading />;
  return (
    <EmptyState
      icon={CircleAlert}
      title={t`This trip didn’t load`}
      message={t`The server isn’t answering. Nothing is lost, and we’ll keep trying.`}
    >
      <Button label={t`Retry`} pending={retry.pending} onPress={() => retry.run()} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // Its own height counts for nothing, so that the lists inside do their own scrolling.
  tabs: { flexGrow: 1, height: 0 },
});
