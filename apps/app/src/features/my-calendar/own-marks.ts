import type { ClientState } from '@tripspan/client';
import {
  statusOn,
  type CompactMember,
  type Day,
  type DayStatus,
  type OwnMarks,
} from '@tripspan/core';

// Every day of the calendar asks at every change, so the search is done once.
const found = new WeakMap<object, CompactMember | undefined>();

/** The signed-in user, as a member of a group that is loaded. */
export function ownMember(
  { groups, user }: ClientState,
  groupId: string,
): CompactMember | undefined {
  const members = groups[groupId]?.snapshot?.members;
  if (!members || !user) return undefined;
  if (found.get(members)?.userId !== user.id) {
    found.set(
      members,
      members.find(({ userId }) => userId === user.id),
    );
  }
  return found.get(members);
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
