import type { Span } from '@tripspan/core';
import type { MembershipRow } from '../db/tables/groups.ts';
import { saveGroup, tell, type Change, type MemberChange } from '../groups/change.ts';
import { expectedNamesOf, hasAnswered } from '../groups/views.ts';
import { membershipsOf, saveMembership } from './access.ts';

export async function silentUserIds({ db, group }: Change): Promise<string[]> {
  const members = await membershipsOf(db, group.id);
  return members.filter((member) => !hasAnswered(group, member)).map(({ userId }) => userId);
}

async function everyoneHasAnswered(
  { db, group }: Change,
  members?: MembershipRow[],
): Promise<boolean> {
  if (expectedNamesOf(group).length > 0) return false;
  members ??= await membershipsOf(db, group.id);
  return members.length > 1 && members.every((member) => hasAnswered(group, member));
}

/** Tells the owner once, so that taking an answer back and giving it again is no news. */
export async function tellIfAllAnswered(change: Change, members?: MembershipRow[]): Promise<void> {
  const { group } = change;
  if (group.status !== 'planning' || group.toldAllAnswered) return;
  if (!(await everyoneHasAnswered(change, members))) return;
  await saveGroup(change, { toldAllAnswered: 1 });
  await tell(change, 'all_answered', [group.ownerId]);
}

/** After an edit that leaves someone to hear from, the last answer is news again. */
export async function askAgain(change: Change): Promise<void> {
  if (change.group.toldAllAnswered && !(await everyoneHasAnswered(change)))
    await saveGroup(change, { toldAllAnswered: 0 });
}

export async function recordAnswer(change: MemberChange, window: Span | null): Promise<void> {
  await saveMembership(change.db, change.membership, {
    answeredStart: window?.start ?? null,
    answeredEnd: window?.end ?? null,
  });
  await tellIfAllAnswered(change);
}
