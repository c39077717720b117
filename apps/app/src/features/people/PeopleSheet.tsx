import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { countPeople, initialOf, LIMITS, type Snapshot } from '@tripspan/core';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { memberName, memberTraits, quotedNote } from '../../trip/member-words';
import { STATUS_NAMES } from '../../trip/status-names';
import { factLine } from '../../trip/turnout-words';
import { useMembership } from '../../trip/useMembership';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Row, RowGroup } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { useDiscardQuestion } from '../../ui/useDiscardQuestion';
import { ExpectedFriends } from './ExpectedFriends';
import { MemberSheet } from './MemberSheet';

interface Props {
  snapshot: Snapshot;
  onClose: () => void;
  onInvite: () => void;
}

export function PeopleSheet({ snapshot, onClose, onInvite }: Props) {
  const { t } = useLingui();
  const { me, isOwner } = useMembership(snapshot);
  const [openId, setOpenId] = useState<string | null>(null);
  const [typed, setTyped] = useState('');
  const { question, askBefore } = useDiscardQuestion(typed.trim() !== '');
  const { members, group } = snapshot;
  const peopleCount = countPeople(members);
  const isFull = members.length >= LIMITS.members;

  if (question) return question;
  const open = members.find(({ userId }) => userId === openId);
  if (open)
    return <MemberSheet snapshot={snapshot} member={open} onClose={() => setOpenId(null)} />;

  return (
    <Sheet
      title={t`People`}
      subtitle={factLine(
        plural(members.length, { one: '# member', other: '# members' }),
        peopleCount > members.length && plural(peopleCount, { one: '# person', other: '# people' }),
        isFull && t`This trip is full`,
      )}
      onClose={() => askBefore(onClose)}
      footer={
        !isFull && (
          <Button
            grow
            kind="secondary"
            icon={UserPlus}
            label={t`Invite friends`}
            onPress={() => askBefore(onInvite)}
          />
        )
      }
    >
      <RowGroup>
        {members.map((member) => (
          <Row
            key={member.userId}
            leading={<Avatar initial={initialOf(member.displayName)} dashed={!member.answered} />}
            label={memberName(member, me?.userId)}
            detail={factLine(
              member.role === 'owner' && t`Organiser`,
              !member.answered && t(STATUS_NAMES.silent),
              memberTraits(member),
              quotedNote(member),
            )}
            trailing={isOwner && <Icon glyph={ChevronRight} tone="secondary" size={18} />}
            onPress={isOwner ? () => setOpenId(member.userId) : undefined}
          />
        ))}
      </RowGroup>
      <ExpectedFriends {...{ group, typed, setTyped }} canEdit={isOwner} />
    </Sheet>
  );
}
