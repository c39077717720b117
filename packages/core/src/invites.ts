/** A–Z and 2–9, without the look-alikes O and I. */
export const INVITE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const INVITE_CODE_LENGTH = 6;

export interface Invite {
  code: string;
  /** What admits a guest. It sits in the link's fragment, which browsers never send. */
  secret: string | null;
}

/** A code as it is stored, whatever its case, spaces and dashes. */
export function cleanInviteCode(typed: string): string {
  return typed.replace(/[\s\-\u2010-\u2015]/g, '').toUpperCase();
}

/** Look-alikes pass, since "Code not found" tells the user more than a list of letters. */
export function hasInviteCodeShape(code: string): boolean {
  return code.length === INVITE_CODE_LENGTH && /^[A-Z0-9]+$/.test(code);
}

export function inviteLinkFor(origin: string, code: string, secret: string): string {
  return `${origin}/join/${code}#${secret}`;
}

/** Finds the invite in a link, a bare path, or a pasted message that holds one. */
export function parseInviteLink(text: string): Invite | null {
  const [, code, secret] =
    /\/join\/([a-z0-9]{6})(?![a-z0-9])\/?(?:\?[^#\s]*)?(?:#([\w-]+))?/i.exec(text) ?? [];
  return code ? { code: code.toUpperCase(), secret: secret ?? null } : null;
}
