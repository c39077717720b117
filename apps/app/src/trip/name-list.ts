import { plural, t } from '@lingui/core/macro';
import type { Member } from '@tripspan/core';

const MOST_NAMED = 3;

/** "Ben", "Ben and Emi", "Ben, Emi and 4 others". Hermes has no Intl.ListFormat. */
export function listNames(all: readonly string[], most = MOST_NAMED): string {
  if (all.length > most) {
    const names = all.slice(0, most - 1).join(', ');
    const rest = all.length - most + 1;
    return plural(rest, { one: `${names} and # other`, other: `${names} and # others` });
  }
  const names = all.slice(0, -1).join(', ');
  const last = all[all.length - 1] ?? '';
  return names ? t`${names} and ${last}` : last;
}

export function listMembers(members: readonly Pick<Member, 'displayName'>[]): string {
  return listNames(members.map(({ displayName }) => displayName));
}
