import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Snapshot } from '@tripspan/core';
import Crown from 'lucide-react-native/icons/crown';
import Download from 'lucide-react-native/icons/download';
import Flag from 'lucide-react-native/icons/flag';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useClientState } from '../../state/useClient';
import { useCsvExport } from '../../trip/useCsvExport';
import { useMembership } from '../../trip/useMembership';
import { Row, RowGroup } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { DeleteDialog } from './DeleteDialog';
import { HandOverSheet } from './HandOverSheet';
import { LeaveDialog } from './LeaveDialog';
import { PartySheet } from './PartySheet';
import { PeopleSheet } from './PeopleSheet';
import { ReportSheet } from './ReportSheet';

interface Props {
  snapshot: Snapshot;
  onClose: () => void;
  onInvite: () => void;
  onEdit: () => void;
  /** The user has left or deleted the group. */
  onGone: () => void;
}

type Choice = 'people' | 'party' | 'handOver' | 'report' | 'leave' | 'delete';

export function MenuSheet({ snapshot, onClose, onInvite, onEdit, onGone }: Props) {
  const { t } = useLingui();
  const { isOwner } = useMembership(snapshot);
  const takesReports = useClientState(({ config }) => Boolean(config?.contactEmail));
  const csv = useCsvExport(snapshot.group);
  const [choice, choose] = useState<Choice | null>(null);
  const memberCount = snapshot.members.length;
  const hasOthers = memberCount > 1;

  const props = { snapshot, onClose };
  if (choice === 'people') return <PeopleSheet {...props} onInvite={onInvite} />;
  if (choice === 'party') return <PartySheet {...props} />;
  if (choice === 'handOver') return <HandOverSheet {...props} />;
  if (choice === 'report') return <ReportSheet {...props} />;
  if (choice === 'delete') return <DeleteDialog {...props} onGone={onGone} />;
  if (choice === 'leave') return <LeaveDialog {...props} onGone={onGone} />;

  return (
    <Sheet title={snapshot.group.name} onClose={onClose}>
      <RowGroup>
        <Row icon={UserPlus} label={t`Invite friends`} onPress={onInvite} />
        <Row
          icon={Users}
          label={t`People`}
          detail={plural(memberCount, { one: '# member', other: '# members' })}
          onPress={() => choose('people')}
        />
        <Row icon={MessageSquare} label={t`Party size and note`} onPress={() => choose('party')} />
        <Row icon={Download} label={t`Export as CSV`} onPress={() => csv.run()} />
      </RowGroup>
      {isOwner && (
        <RowGroup>
          <Row icon={Pencil} label={t`Edit trip`} onPress={onEdit} />
          {hasOthers && (
            <Row icon={Crown} label={t`Hand over`} onPress={() => choose('handOver')} />
          )}
        </RowGroup>
      )}
      <RowGroup>
        {takesReports && <Row icon={Flag} label={t`Report`} onPress={() => choose('report')} />}
        {hasOthers && (
          <Row destructive icon={LogOut} label={t`Leave trip`} onPress={() => choose('leave')} />
        )}
        {isOwner && (
          <Row destructive icon={Trash} label={t`Delete trip`} onPress={() => choose('delete')} />
        )}
      </RowGroup>
    </Sheet>
  );
}
