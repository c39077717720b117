import { t } from '@lingui/core/macro';
import type { Member } from '@tripspan/core';
import { factLine } from './turnout-words';

export function memberName({ userId, displayName }: Member, ownId: string | undefined): string {
  return userId === ownId ? t`${displayName} (you)` : displayName;
}

/** "Party of 4 · Must come" */
export function memberTraits({ partySize, required }: Member): string {
  return factLine(partySize > 1 && t`Party of ${partySize}`, required && t`Must come`);
}

export function quotedNote({ note }: Member): string | null {
  return note && t`“${note}”`;
}
