import { sha256 } from '@noble/hashes/sha2.js';
import { SignInCancelled, type AuthProvider } from '@tripspan/client';
import { random, toHex } from '../ports/common';
import { fullName } from './full-name';

const SCRIPT =
  'https://appleid.cdn-apple.com/appleauth/static/jsapi/appleid/1/en_US/appleid.auth.js';
const CANCELLED = [
  'popup_closed_by_user',
  'user_cancelled_authorize',
  'user_trigger_new_signin_flow',
];

interface AppleAuth {
  init(options: Record<string, string | boolean>): void;
  signIn(): Promise<{
    authorization: { id_token: string; code: string };
    /** Only on the first authorization. */
    user?: { name?: { firstName?: string; lastName?: string } };
  }>;
}

const loadedAuth = () => (window as { AppleID?: { auth: AppleAuth } }).AppleID?.auth;

let loading: Promise<AppleAuth> | undefined;

function loadAuth(): Promise<AppleAuth> {
  loading ??= new Promise((resolve, reject) => {
    const script = Object.assign(document.createElement('script'), { src: SCRIPT });
    script.onload = script.onerror = () => {
      const auth = loadedAuth();
      if (auth) return resolve(auth);
      loading = undefined;
      script.remove();
      reject(new Error('Apple’s sign-in could not be loaded'));
    };
    document.head.append(script);
  });
  return loading;
}

export function appleProvider(client: { servicesId: string; redirectUri: string }): AuthProvider {
  // A window may open only during the press, so the script has to be there by then.
  // If it is not, the press loads it again and reports the failure.
  loadAuth().catch(() => {});

  return {
    async signIn() {
      const auth = loadedAuth() ?? (await loadAuth());
      const nonce = random.id();
      auth.init({
        clientId: client.servicesId,
        redirectURI: client.redirectUri,
        scope: 'name email',
        nonce: toHex(sha256(new TextEncoder().encode(nonce))),
        usePopup: true,
      });
      const { authorization, user } = await auth.signIn().catch((cause: { error?: string }) => {
        if (CANCELLED.includes(cause.error ?? '')) throw new SignInCancelled();
        throw new Error(`Apple refused the sign-in: ${cause.error}`, { cause });
      });
      return {
        provider: 'apple',
        token: authorization.id_token,
        authorizationCode: authorization.code,
        nonce,
        name: fullName(user?.name?.firstName, user?.name?.lastName),
      };
    },
  };
}
