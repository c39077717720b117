import type { ClientState } from '@tripspan/client';
import {
  statusOn,
  type CompactMember,
  type Day,
  type DayStatus,
  type OwnMarks,
} from '@tripspan/core';

/** The signed-in user, as a member of a group that is loaded. */
export function ownMember(
  { groups, user }: ClientState,
  groupId: string,
): CompactMember | undefined {
  return groups[groupId]?.snapshot?.members.find(({ userId }) => userId === user?.id);
}

export function ownMarks(state: ClientState, groupId: string): OwnMarks | null {
  const group = state.groups[groupId]?.snapshot?.group;
  const member = ownMember(state, groupId);
  return group && member ? { group, days: member.days } : null;
}

export function ownStatus(state: ClientState, groupId: string, day: Day): DayStatus {
  const marks = ownMarks(state, groupId);
  return marks ? statusOn(marks.group, marks.days, day) : 'free';
}
