import { randomUUID } from 'node:crypto';
import { createKeyRing } from './key-ring.ts';
import { serveOnLoopback, type Behaviour } from './loopback.ts';

const KEYS_PATH = '/oauth2/v3/certs';
export const WEB_CLIENT_ID = 'web.apps.googleusercontent.com';
export const IOS_CLIENT_ID = 'ios.apps.googleusercontent.com';

/** Google's sign-in: ID tokens, and the keys that verify them. */
export async function startGoogle() {
  const keys = createKeyRing();
  /** By path, what to do instead of answering properly. */
  const faults = new Map<string, Behaviour>();
  const { url, stop } = await serveOnLoopback(
    ({ path }) => faults.get(path) ?? (path === KEYS_PATH ? keys.published() : { status: 404 }),
  );

  return {
    env: {
      GOOGLE_KEYS_URL: url + KEYS_PATH,
      GOOGLE_WEB_CLIENT_ID: WEB_CLIENT_ID,
      GOOGLE_IOS_CLIENT_ID: IOS_CLIENT_ID,
    },
    keys,
    faults,
    /** What a device sends to `/auth/exchange` once its user has approved. */
    async approve(claims = {}, forgery = {}) {
      const standard = {
        iss: 'https://accounts.google.com',
        aud: WEB_CLIENT_ID,
        azp: 'android.apps.googleusercontent.com',
        sub: randomUUID(),
      };
      return {
        provider: 'google' as const,
        token: await keys.sign({ ...standard, ...claims }, forgery),
      };
    },
    stop,
  };
}
