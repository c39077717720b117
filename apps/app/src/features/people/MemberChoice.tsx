import type { Member } from '@tripspan/core';
import { Chip } from '../../ui/Chip';
import { Inline } from '../../ui/Stack';

interface Props {
  label: string;
  members: readonly Member[];
  userId: string | undefined;
  onChange: (userId: string) => void;
}

export function MemberChoice({ label, members, userId, onChange }: Props) {
  return (
    <Inline wrap role="radiogroup" aria-label={label}>
      {members.map((member) => (
        <Chip
          key={member.userId}
          role="radio"
          label={member.displayName}
          selected={member.userId === userId}
          onPress={() => onChange(member.userId)}
        />
      ))}
    </Inline>
  );
}
