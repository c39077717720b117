import type { Locale, Provider, PushChannelName, User } from '@tripspan/core';

export interface UserRow {
  id: string;
  displayName: string | null;
  /** Where notices go. Signing in never looks here: proven addresses are identities. */
  email: string | null;
  authProvider: User['authProvider'];
  locale: Locale;
  emailNotices: number;
  createdAt: number;
}

export interface IdentityRow {
  /** `test` is the stand-in's own kind, so that it can never name a real user. */
  provider: Provider | 'test';
  subject: string;
  userId: string;
  /** Apple's refresh token and the client that it belongs to, encrypted. */
  appleGrant: string | null;
}

/** The kinds of push target that the server sends to. */
export type PushService = Exclude<PushChannelName, 'local'>;

interface SignInRow {
  id: string;
  userId: string;
  tokenHash: string;
  pushService: PushService | null;
  pushToken: string | null;
  createdAt: number;
  expiresAt: number;
}

interface EmailCodeRow {
  addressHash: string;
  codeHash: string;
  triesLeft: number;
  expiresAt: number;
}

/** An address whose code was right, until its token is exchanged. */
interface EmailTokenRow {
  tokenHash: string;
  email: string;
  expiresAt: number;
}

/** An Apple or Google token that has been exchanged, until it would have expired anyway. */
interface UsedTokenRow {
  tokenHash: string;
  expiresAt: number;
}

export interface AccountTables {
  users: UserRow;
  identities: IdentityRow;
  signIns: SignInRow;
  emailCodes: EmailCodeRow;
  emailTokens: EmailTokenRow;
  usedTokens: UsedTokenRow;
}
