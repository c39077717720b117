import { Refusal } from '@tripspan/core';
import { createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey } from 'jose';
import { tokenRefused, type Proof } from '../proof.ts';
import { hashToken } from '../sign-ins.ts';

/** How soon an unknown key id may fetch the keys again: soon after a rotation, but never in a flood. */
const KEY_REFETCH_PAUSE_MS = 1000;
const CLOCK_TOLERANCE_SECONDS = 30;

interface Issuer {
  name: string;
  issuers: string[];
  audiences: string[];
  keysUrl: string;
  timeoutMs: number;
}

interface VerifiedToken extends Pick<Proof, 'spend'> {
  subject: string;
  claims: JWTPayload;
  /** The address in the token, if the provider has verified it at some time. */
  email: string | null;
}

export function providerUnavailable(name: string): Refusal {
  return new Refusal('unavailable', `${name} did not answer. Try again in a moment`);
}

const keySets = new Map<string, JWTVerifyGetKey>();

function keysOf({ name, keysUrl, timeoutMs }: Issuer): JWTVerifyGetKey {
  const keys =
    keySets.get(keysUrl) ??
    createRemoteJWKSet(new URL(keysUrl), {
      timeoutDuration: timeoutMs,
      cooldownDuration: KEY_REFETCH_PAUSE_MS,
    });
  keySets.set(keysUrl, keys);
  return async (header, token) => {
    try {
      return await keys(header, token);
    } catch (error) {
      const tokenAtFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw tokenAtFault ? error : providerUnavailable(name);
    }
  };
}

export async function verifyIdentityToken(
  issuer: Issuer,
  token: string,
  nowMs: number,
): Promise<VerifiedToken> {
  const { payload: claims } = await jwtVerify(token, keysOf(issuer), {
    algorithms: ['RS256'],
    issuer: issuer.issuers,
    audience: issuer.audiences,
    currentDate: new Date(nowMs),
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
  }).catch((error: unknown) => {
    throw error instanceof errors.JOSEError ? tokenRefused(error.message) : error;
  });
  const { sub, exp, email, email_verified: verified } = claims;
  if (!sub || !exp) throw tokenRefused('it lacks a subject or an expiry');

  return {
    subject: sub,
    claims,
    // Apple sends the flag as a boolean or as a string.
    email:
      typeof email === 'string' && String(verified) === 'true' ? email.trim().toLowerCase() : null,
    async spend({ db }) {
      // A signature has several spellings, so only the signed part can tell a replay.
      const tokenHash = hashToken(token.slice(0, token.lastIndexOf('.')));
      const firstUse = await db
        .insertInto('usedTokens')
        .values({ tokenHash, expiresAt: Math.ceil(exp + CLOCK_TOLERANCE_SECONDS) * 1000 })
        .onConflict((conflict) => conflict.doNothing())
        .returning('tokenHash')
        .executeTakeFirst();
      return firstUse !== undefined;
    },
  };
}
