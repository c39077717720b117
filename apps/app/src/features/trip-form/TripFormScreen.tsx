import { useLingui } from '@lingui/react/macro';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useUser } from '../../state/useClient';
import { useGroup, useSnapshot } from '../../state/useGroup';
import { MissingGroup } from '../../trip/MissingGroup';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { TripForm } from './TripForm';

interface Props {
  /** The trip to edit; without one, a new trip is made. */
  groupId?: string;
  onSaved: (groupId: string) => void;
  onBack: () => void;
}

export function TripFormScreen({ groupId, ...props }: Props) {
  const { t } = useLingui();
  const isGuest = useUser()?.authProvider === 'guest';
  if (groupId) return <EditTrip groupId={groupId} {...props} />;
  if (!isGuest) return <TripForm {...props} />;
  return (
    <NoForm title={t`New trip`} onBack={props.onBack}>
      <EmptyState
        icon={Lock}
        title={t`Add a sign-in first`}
        message={t`Guests can’t create trips. Add a sign-in in Profile: your trips and marks come with you.`}
      />
    </NoForm>
  );
}

function EditTrip({ groupId, ...props }: Required<Props>) {
  const { t } = useLingui();
  useGroup(groupId);
  const group = useSnapshot(groupId, (snapshot) => snapshot.group);
  const userId = useUser()?.id;
  if (group && group.ownerId === userId) return <TripForm group={group} {...props} />;
  return (
    <NoForm title={t`Edit trip`} onBack={props.onBack}>
      {group ? (
        <EmptyState
          icon={Lock}
          title={t`Not yours to edit`}
          message={t`Only a trip’s organiser can change its settings.`}
        />
      ) : (
        <MissingGroup groupId={groupId} onBack={props.onBack} />
      )}
    </NoForm>
  );
}

function NoForm({
  title,
  onBack,
  children,
}: {
  title: string;
  onBack: () => void;
  children: ReactNode;
}) {
  return <Screen header={<Header title={title} onBack={onBack} />}>{children}</Screen>;
}
