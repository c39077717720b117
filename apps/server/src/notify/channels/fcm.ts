import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import type { AccountSettings, ServiceAccount } from '../../auth/settings.ts';
import { DONE, type PushOutcome } from '../outcome.ts';
import { PUSH_LIFETIME_SECONDS, replacementKey, type PushSender } from './push-sender.ts';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** The notification channel that the Android app creates. */
const ANDROID_CHANNEL = 'trips';
const THROTTLED_WAIT_MS = 60_000;
const RENEW_EARLY_SECONDS = 300;

interface AccessToken {
  value: string;
  renewAt: number;
}

interface ErrorAnswer {
  error?: { status?: string; details?: { errorCode?: string }[] };
}

async function fetchAccessToken(account: ServiceAccount, timeoutMs: number): Promise<AccessToken> {
  const assertion = await new SignJWT({ scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(createPrivateKey(account.private_key));
  const response = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(timeoutMs),
  });
  if (!response.ok) throw new Error(`Google answered ${response.status} to FCM_SERVICE_ACCOUNT`);
  const granted = (await response.json()) as { access_token: string; expires_in: number };
  return {
    value: granted.access_token,
    renewAt: Date.now() + (granted.expires_in - RENEW_EARLY_SECONDS) * 1000,
  };
}

function outcomeOf({ ok, status, headers }: Response, { error }: ErrorAnswer): PushOutcome {
  if (ok) return DONE;
  const reason = error?.details?.find(({ errorCode }) => errorCode)?.errorCode ?? error?.status;
  const cause = `FCM: ${status} ${reason}`;
  // A wrong project id is a 404 too, and must not cost everyone their token.
  if (status === 404 && reason === 'UNREGISTERED') return { result: 'unregistered' };
  if (status === 429) {
    return {
      result: 'retry',
      cause,
      afterMs: Number(headers.get('retry-after')) * 1000 || THROTTLED_WAIT_MS,
    };
  }
  return { result: status >= 500 ? 'retry' : 'refused', cause };
}

export function connectFcm(
  { url, account }: NonNullable<AccountSettings['fcm']>,
  timeoutMs: number,
): PushSender {
  let access: AccessToken | null = null;
  let renewal: Promise<AccessToken> | null = null;

  async function accessToken(): Promise<string> {
    if (!access || Date.now() >= access.renewAt) {
      renewal ??= fetchAccessToken(account, timeoutMs).finally(() => (renewal = null));
      access = await renewal;
    }
    return access.value;
  }

  return {
    async send(token, notice) {
      const { type, groupId, title, body } = notice;
      const message = {
        token,
        notification: { title, body },
        data: { type, groupId },
        android: {
          priority: 'HIGH',
          ttl: `${PUSH_LIFETIME_SECONDS}s`,
          notification: { channel_id: ANDROID_CHANNEL, tag: replacementKey(notice) },
        },
      };
      const response = await fetch(`${url}/v1/projects/${account.project_id}/messages:send`, {
        method: 'POST',
        headers: {
          authorization: `Bearer ${await accessToken()}`,
          'content-type': 'application/json',
        },
        body: JSON.stringify({ message }),
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (response.status === 401) access = null;
      // A proxy's error page is no JSON, and its status alone decides.
      return outcomeOf(response, (await response.json().catch(() => ({}))) as ErrorAnswer);
    },
  };
}
