import type { Span } from '@tripspan/core';
import { memo, useMemo, useState } from 'react';
import { GroupHeader } from '../features/group/GroupHeader';
import { GroupNotices } from '../features/group/GroupNotices';
import { GroupScreen } from '../features/group/GroupScreen';
import { GroupTabs } from '../features/group/GroupTabs';
import type { Tab } from '../features/group/tabs';
import { createCalendarMemory } from '../features/my-calendar/calendar-memory';
import { MyCalendar } from '../features/my-calendar/MyCalendar';
import { useGroup, useSnapshot } from '../state/useGroup';
import {
  BestDates,
  Everyone,
  InviteSheet,
  MenuSheet,
  NudgeSheet,
  PartySheet,
  ReopenDialog,
  SpanSheet,
  usePrefetchedParts,
} from './group-parts';

interface Props {
  groupId: string;
  onBack: () => void;
  onEdit: () => void;
  onAddSignIn: () => void;
  /** The user has left or deleted the group. */
  onGone: () => void;
}

type OpenSheet = 'menu' | 'invite' | 'party' | 'nudge' | 'reopen' | Span;
type Open = (sheet: OpenSheet | null) => void;

export function GroupRoute({ groupId, onBack, onEdit, onAddSignIn, onGone }: Props) {
  useGroup(groupId);
  const [sheet, open] = useState<OpenSheet | null>(null);
  const onInvite = () => open('invite');
  return (
    <GroupScreen
      {...{ groupId, onBack }}
      header={
        <>
          <GroupHeader {...{ groupId, onBack, onInvite }} onMenu={() => open('menu')} />
          <GroupNotices
            {...{ groupId, onInvite, onAddSignIn }}
            onOpenSpan={open}
            onReopen={() => open('reopen')}
          />
        </>
      }
    >
      <Tabs {...{ groupId, open, onEdit }} />
      {sheet && <Sheets {...{ groupId, sheet, open, onEdit, onGone }} />}
    </GroupScreen>
  );
}

const Calendar = memo(MyCalendar);

const Tabs = memo(function Tabs({
  groupId,
  open,
  onEdit,
}: Pick<Props, 'groupId' | 'onEdit'> & { open: Open }) {
  usePrefetchedParts();
  const [tab, setTab] = useState<Tab>('calendar');
  const [memory] = useState(createCalendarMemory);
  const { onNudge, ...calendarActions } = useMemo(
    () => ({
      onNudge: () => open('nudge'),
      onOpenParty: () => open('party'),
      onOpenBest: () => setTab('best'),
    }),
    [open],
  );
  return (
    <GroupTabs
      current={tab}
      onChange={setTab}
      renderTab={(key, width) => {
        if (key === 'calendar')
          return <Calendar {...{ groupId, width, memory }} {...calendarActions} />;
        if (key === 'everyone') return <Everyone {...{ groupId, width }} onOpenSpan={open} />;
        return <BestDates {...{ groupId, width, onNudge, onEdit }} onOpenSpan={open} />;
      }}
    />
  );
});

function Sheets({
  groupId,
  sheet,
  open,
  onEdit,
  onGone,
}: Pick<Props, 'groupId' | 'onEdit' | 'onGone'> & { sheet: OpenSheet; open: Open }) {
  const snapshot = useSnapshot(groupId, (snapshot) => snapshot);
  if (!snapshot) return null;
  const props = { snapshot, onClose: () => open(null) };
  switch (sheet) {
    case 'menu':
      return (
        <MenuSheet
          {...props}
          onInvite={() => open('invite')}
          onGone={onGone}
          onEdit={() => {
            open(null);
            onEdit();
          }}
        />
      );
    case 'invite':
      return <InviteSheet {...props} />;
    case 'party':
      return <PartySheet {...props} />;
    case 'nudge':
      return <NudgeSheet {...props} />;
    case 'reopen':
      return <ReopenDialog {...props} />;
    default:
      return <SpanSheet {...props} span={sheet} />;
  }
}
