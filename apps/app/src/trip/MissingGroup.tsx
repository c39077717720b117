import { useLingui } from '@lingui/react/macro';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import DoorOpen from 'lucide-react-native/icons/door-open';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useAction } from '../state/useAction';
import { useClient, useClientState, useOnline } from '../state/useClient';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Loading } from '../ui/Loading';

/** Stands in for a trip that is still loading, cannot be loaded, or is not the user's. */
export function MissingGroup({ groupId, onBack }: { groupId: string; onBack: () => void }) {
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
