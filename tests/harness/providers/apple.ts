import { hash, randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createKeyRing } from './key-ring.ts';
import {
  asPem,
  BUNDLE_ID,
  newEcKey,
  serveOnLoopback,
  TEAM_ID,
  type Behaviour,
  type Reply,
} from './loopback.ts';

const ISSUER = 'https://appleid.apple.com';
const KEY_ID = 'SIGNIN1234';
const LONGEST_SECRET_SECONDS = 15_777_000;
export const SERVICES_ID = 'app.tripspan.web';

const refuse = (error: string): Reply => ({ status: 400, json: { error } });

/** Sign in with Apple: its keys, its code exchange and its revocation. */
export async function startApple() {
  const keys = createKeyRing();
  const clientKey = newEcKey();
  const codes = new Map<string, { sub: string; aud: string }>();
  /** The refresh tokens that have not been revoked. */
  const grants = new Map<string, { sub: string; aud: string }>();
  /** By path, what to do instead of answering properly. */
  const faults = new Map<string, Behaviour>();

  async function isOurClient(form: URLSearchParams) {
    const verified = await jwtVerify(form.get('client_secret') ?? '', clientKey.publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      audience: ISSUER,
      subject: form.get('client_id') ?? 'none',
      requiredClaims: ['iat', 'exp'],
    }).catch(() => null);
    return (
      verified?.protectedHeader.kid === KEY_ID &&
      verified.payload.exp! - Date.now() / 1000 <= LONGEST_SECRET_SECONDS
    );
  }

  async function exchangeCode(form: URLSearchParams): Promise<Reply> {
    if (form.get('grant_type') !== 'authorization_code') return refuse('unsupported_grant_type');
    const grant = codes.get(form.get('code')!);
    codes.delete(form.get('code')!);
    if (grant?.aud !== form.get('client_id')) return refuse('invalid_grant');
    if (form.has('redirect_uri') !== (grant.aud === SERVICES_ID)) return refuse('invalid_grant');
    const refreshToken = `refresh-${randomUUID()}`;
    grants.set(refreshToken, grant);
    return {
      status: 200,
      json: { refresh_token: refreshToken, id_token: await keys.sign({ iss: ISSUER, ...grant }) },
    };
  }

  function revoke(form: URLSearchParams): Reply {
    if (form.get('token_type_hint') !== 'refresh_token') return refuse('invalid_request');
    if (grants.get(form.get('token')!)?.aud === form.get('client_id'))
      grants.delete(form.get('token')!);
    return { status: 200 };
  }

  const { url, stop } = await serveOnLoopback(async ({ method, path, headers, body }) => {
    if (faults.has(path)) return faults.get(path)!;
    if (path === '/auth/keys') return keys.published();
    const isForm =
      method === 'POST' && headers['content-type']?.startsWith('application/x-www-form-urlencoded');
    if (!isForm) return refuse('invalid_request');
    const form = new URLSearchParams(body);
    if (!(await isOurClient(form))) return refuse('invalid_client');
    if (path === '/auth/token') return exchangeCode(form);
    return path === '/auth/revoke' ? revoke(form) : { status: 404 };
  });

  return {
    env: {
      APPLE_URL: url,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_KEY_ID: KEY_ID,
      APPLE_PRIVATE_KEY: asPem(clientKey.privateKey),
      APPLE_SERVICES_ID: SERVICES_ID,
    },
    keys,
    faults,
    refreshTokensOf: (sub: string) =>
      [...grants].filter(([, grant]) => grant.sub === sub).map(([token]) => token),
    /** What a device sends to `/auth/exchange` once its user has approved. */
    async approve(
      {
        sub = randomUUID() as string,
        aud = BUNDLE_ID,
        ...claims
      }: Record<string, unknown> & { sub?: string; aud?: string } = {},
      forgery = {},
    ) {
      const nonce = randomUUID();
      const authorizationCode = randomUUID();
      codes.set(authorizationCode, { sub, aud });
      const token = await keys.sign(
        { iss: ISSUER, aud, sub, nonce: hash('sha256', nonce), ...claims },
        forgery,
      );
      return { provider: 'apple' as const, token, nonce, authorizationCode };
    },
    stop,
  };
}
