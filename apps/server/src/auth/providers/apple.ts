import { createPrivateKey, hash } from 'node:crypto';
import type { ExchangeRequest } from '@tripspan/core';
import { decodeJwt, SignJWT } from 'jose';
import type { Context } from '../../context.ts';
import { DONE, type Outcome } from '../../notify/outcome.ts';
import { tokenRefused, type Proof } from '../proof.ts';
import { providerUnavailable, verifyIdentityToken } from './identity-token.ts';

const ISSUER = 'https://appleid.apple.com';

/** What it takes to revoke a sign-in. */
interface Grant {
  clientId: string;
  refreshToken: string;
}

interface AppleAnswer {
  status: number;
  error?: string;
  refresh_token?: string;
  id_token?: string;
}

/** The return URL that the operator registers for the Services ID. */
export function appleRedirectUri(context: Context): string {
  return `${context.origin()}/`;
}

function settingsOf({ config }: Context) {
  if (!config.accounts.apple) throw tokenRefused('this server has no Apple sign-in');
  return { ...config.accounts.apple, timeoutMs: config.accounts.providerTimeoutMs };
}

async function postToApple(
  context: Context,
  path: string,
  clientId: string,
  form: Record<string, string>,
): Promise<AppleAnswer> {
  const { url, key, timeoutMs } = settingsOf(context);
  const secret = await new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: key.keyId })
    .setIssuer(key.teamId)
    .setSubject(clientId)
    .setAudience(ISSUER)
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(createPrivateKey(key.privateKey));
  const response = await fetch(url + path, {
    method: 'POST',
    body: new URLSearchParams({ client_id: clientId, client_secret: secret, ...form }),
    signal: AbortSignal.timeout(timeoutMs),
  }).catch(() => {
    throw providerUnavailable('Apple');
  });
  // A revocation is answered with an empty body.
  const answer = (await response.json().catch(() => ({}))) as Partial<AppleAnswer>;
  return { ...answer, status: response.status };
}

/** Trades the one-use code for a refresh token, without which deletion could revoke nothing. */
async function fetchGrant(
  context: Context,
  clientId: string,
  subject: string,
  code: string,
): Promise<string> {
  const onTheWeb = clientId === settingsOf(context).servicesId;
  const {
    status,
    error,
    refresh_token: refreshToken,
    id_token: idToken,
  } = await postToApple(context, '/auth/token', clientId, {
    grant_type: 'authorization_code',
    code,
    ...(onTheWeb && { redirect_uri: appleRedirectUri(context) }),
  });
  if (error === 'invalid_grant') throw tokenRefused('Apple does not accept its authorization code');
  if (!refreshToken || !idToken) {
    context.log.error({ status, error }, 'Apple gave no refresh token. Check the APPLE_ settings');
    throw providerUnavailable('Apple');
  }
  if (decodeJwt(idToken).sub !== subject)
    throw tokenRefused("its authorization code is someone else's");
  return context.secrets.encrypt(JSON.stringify({ clientId, refreshToken } satisfies Grant));
}

export async function proveWithApple(
  context: Context,
  { token, nonce, authorizationCode }: ExchangeRequest,
): Promise<Proof> {
  const { url, servicesId, timeoutMs } = settingsOf(context);
  const audiences = [context.config.accounts.ios.bundleId, servicesId].filter((id) => id !== null);
  const { subject, claims, email, spend } = await verifyIdentityToken(
    { name: 'Apple', issuers: [ISSUER], audiences, keysUrl: `${url}/auth/keys`, timeoutMs },
    token,
    context.now(),
  );
  if (claims.nonce !== (nonce && hash('sha256', nonce)))
    throw tokenRefused('its nonce does not match');

  const appleGrant =
    authorizationCode &&
    (await fetchGrant(context, String(claims.aud), subject, authorizationCode));
  return { identity: { provider: 'apple', subject }, email, emailProven: false, appleGrant, spend };
}

export async function revokeAppleGrant(context: Context, appleGrant: string): Promise<Outcome> {
  const { clientId, refreshToken } = JSON.parse(await context.secrets.decrypt(appleGrant)) as Grant;
  const { status, error } = await postToApple(context, '/auth/revoke', clientId, {
    token: refreshToken,
    token_type_hint: 'refresh_token',
  });
  // A refusal is retried too: it means a wrong key, which the operator has a day to mend.
  return status === 200 ? DONE : { result: 'retry', cause: `Apple: ${status} ${error}` };
}
