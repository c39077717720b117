import { sameName } from '@tripspan/core';
import { saveGroup, type Change } from '../groups/change.ts';
import { expectedNamesOf } from '../groups/views.ts';

/**
 * Nobody waits for a friend who is already here, whether they joined, were renamed or were listed
 * late. Answers whether any name went.
 */
export async function strikeOffMembers(change: Change): Promise<boolean> {
  const expected = expectedNamesOf(change.group);
  if (expected.length === 0) return false;
  const members = await change.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select('displayName')
    .where('groupId', '=', change.group.id)
    .execute();
  const absent = expected.filter(
    (name) => !members.some(({ displayName }) => sameName(name, displayName ?? '')),
  );
  if (absent.length === expected.length) return false;
  await saveGroup(change, { expectedNames: JSON.stringify(absent) });
  return true;
}
