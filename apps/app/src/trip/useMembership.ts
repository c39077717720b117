import type { CompactMember, Snapshot } from '@tripspan/core';
import { useUser } from '../state/useClient';

/** The signed-in user's place in a group. */
export function useMembership({ group, members }: Snapshot): {
  me: CompactMember | undefined;
  isOwner: boolean;
} {
  const ownId = useUser()?.id;
  return { me: members.find(({ userId }) => userId === ownId), isOwner: group.ownerId === ownId };
}
