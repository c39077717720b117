import type { Provider, ResponseFailure } from '@parse/node-apn';
import type { AccountSettings } from '../../auth/settings.ts';
import { DONE, type PushOutcome } from '../outcome.ts';
import { PUSH_LIFETIME_SECONDS, replacementKey, type PushSender } from './push-sender.ts';

const THROTTLED_WAIT_MS = 60_000;
const OUTAGE_WAIT_MS = 15 * 60_000;

function outcomeOf({ status, response, error }: ResponseFailure): PushOutcome {
  const code = Number(status);
  const reason = response?.reason ?? error?.message;
  const cause = `APNs: ${status ?? 'no answer'} ${reason}`;
  if (code === 410) return { result: 'unregistered' };
  // The library has already made a new provider token.
  if (reason === 'ExpiredProviderToken') return { result: 'retry', cause, afterMs: 0 };
  if (code === 429) return { result: 'retry', cause, afterMs: THROTTLED_WAIT_MS };
  if (code >= 500) return { result: 'retry', cause, afterMs: OUTAGE_WAIT_MS };
  // A wrong environment or topic also answers BadDeviceToken, so that token is kept.
  if (code >= 400) return { result: 'refused', cause };
  return { result: 'retry', cause };
}

export function connectApns(
  { url, key, ca }: NonNullable<AccountSettings['apns']>,
  bundleId: string,
  timeoutMs: number,
): PushSender {
  const { hostname, port } = new URL(url);
  let provider: Provider | undefined;

  return {
    async send(deviceToken, notice) {
      // Loaded on first use, since most servers never push.
      const { default: apn } = await import('@parse/node-apn');
      provider ??= new apn.Provider({
        token: { key: key.privateKey, keyId: key.keyId, teamId: key.teamId },
        address: hostname,
        port: Number(port || 443),
        ...(ca && { ca: [ca] }),
        requestTimeout: timeoutMs,
        // The library would retry at once; the outbox waits as Apple asks.
        connectionRetryLimit: 0,
      });
      const { type, groupId, title, body } = notice;
      const notification = new apn.Notification({
        topic: bundleId,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        threadId: groupId,
        collapseId: replacementKey(notice),
        expiry: Math.floor(Date.now() / 1000) + PUSH_LIFETIME_SECONDS,
        payload: { type, groupId },
      });
      const { failed } = await provider.send(notification, encodeURIComponent(deviceToken));
      return failed[0] ? outcomeOf(failed[0]) : DONE;
    },
    close: async () => provider?.shutdown(),
  };
}
