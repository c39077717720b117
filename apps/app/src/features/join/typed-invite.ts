import { cleanInviteCode, hasInviteCodeShape, parseInviteLink, type Invite } from '@tripspan/core';

/** The invite in whatever was typed or pasted: a code, a link, or a message that holds either. */
export function inviteIn(text: string): Invite {
  const typed = cleanInviteCode(text);
  const inMessage = /\b[A-Z2-9]{3} ?[A-Z2-9]{3}\b/.exec(text)?.[0];
  const code = hasInviteCodeShape(typed) || !inMessage ? typed : cleanInviteCode(inMessage);
  return parseInviteLink(text) ?? { code, secret: null };
}
