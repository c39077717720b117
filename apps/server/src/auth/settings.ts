import { createPrivateKey } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import Joi from 'joi';

const APP_ID = 'app.tripspan';

interface AppleKey {
  teamId: string;
  keyId: string;
  privateKey: string;
}

export interface ServiceAccount {
  project_id: string;
  client_email: string;
  private_key: string;
  token_uri: string;
}

/** Mail, sign-in providers, push services and store pages. Whatever is null is switched off. */
export interface AccountSettings {
  mail: { smtpUrl: string; from: string } | null;
  contactEmail: string | null;
  operatorName: string | null;
  pagesDir: string | null;
  ios: { bundleId: string; teamId: string | null };
  android: { packageName: string; certificates: string[] };
  apple: { url: string; key: AppleKey; servicesId: string | null } | null;
  google: { keysUrl: string; webClientId: string; iosClientId: string | null } | null;
  apns: { url: string; key: AppleKey; ca: string | null } | null;
  fcm: { url: string; account: ServiceAccount } | null;
  providerTimeoutMs: number;
}

/** A key given in the setting itself, or the path of the file that holds it. */
function contentsOf(value: string): string {
  if (value.startsWith('{')) return value;
  return value.startsWith('-----') ? value.replaceAll('\\n', '\n') : readFileSync(value, 'utf8');
}

function readAppleKey(value: string): string {
  const pem = contentsOf(value);
  if (createPrivateKey(pem).asymmetricKeyType !== 'ec') throw new Error('Not an EC key');
  return pem;
}

function readServiceAccount(value: string): ServiceAccount {
  const field = Joi.string().required();
  const account = Joi.attempt(
    JSON.parse(contentsOf(value)),
    Joi.object<ServiceAccount>({
      project_id: field,
      client_email: field,
      private_key: field,
      token_uri: Joi.string().uri().default('https://oauth2.googleapis.com/token'),
    }),
    { stripUnknown: true },
  );
  createPrivateKey(account.private_key);
  return account;
}

function readFingerprints(value: string): string[] {
  return value.split(',').map((fingerprint) => {
    const digits = fingerprint.replace(/[\s:]/g, '').toUpperCase();
    if (!/^[0-9A-F]{64}$/.test(digits)) throw new Error('Not a SHA-256');
    return digits.replace(/..(?!$)/g, '$&:');
  });
}

function readFolder(path: string): string {
  if (!statSync(path).isDirectory()) throw new Error('Not a folder');
  return path;
}

const text = Joi.string().trim().empty('');

/** One message for every fault of a setting, which never repeats its value: that may be a key. */
const expecting = (shape: string, schema: Joi.Schema) =>
  schema.messages({ '*': `{#label} must be ${shape}` });

const appleId = expecting(
  'the ten letters and digits from Apple',
  text.uppercase().alphanum().length(10),
);
const appleKey = expecting('a .p8 key from Apple, or the path to one', text.custom(readAppleKey));
const baseUrl = (standard: string) =>
  expecting(
    'an http(s) address',
    text
      .replace(/\/+$/, '')
      .uri({ scheme: ['http', 'https'] })
      .default(standard),
  );

const variables = {
  SMTP_URL: expecting(
    'like smtps://user:password@mail.example.com:465',
    text.uri({ scheme: ['smtp', 'smtps'] }),
  ),
  MAIL_FROM: expecting('like Tripspan <trips@example.com>', text.pattern(/^[^\r\n]+@[^\r\n]+$/)),
  CONTACT_EMAIL: expecting('an email address', text.email({ tlds: false })),
  OPERATOR_NAME: text,
  PAGES_DIR: expecting('a folder that exists', text.custom(readFolder)),
  IOS_BUNDLE_ID: text.default(APP_ID),
  ANDROID_PACKAGE: text.default(APP_ID),
  ANDROID_CERT_SHA256: expecting(
    'SHA-256 fingerprints, separated by commas',
    text.custom(readFingerprints),
  ),
  APPLE_TEAM_ID: appleId,
  APPLE_KEY_ID: appleId,
  APPLE_PRIVATE_KEY: appleKey,
  APPLE_SERVICES_ID: text,
  APPLE_URL: baseUrl('https://appleid.apple.com'),
  GOOGLE_WEB_CLIENT_ID: text,
  GOOGLE_IOS_CLIENT_ID: text,
  GOOGLE_KEYS_URL: baseUrl('https://www.googleapis.com/oauth2/v3/certs'),
  APNS_KEY_ID: appleId,
  APNS_PRIVATE_KEY: appleKey,
  APNS_URL: baseUrl('https://api.push.apple.com'),
  APNS_CA: expecting('a PEM certificate, or the path to one', text.custom(contentsOf)),
  FCM_SERVICE_ACCOUNT: expecting(
    "a service account's JSON key, or the path to one",
    text.custom(readServiceAccount),
  ),
  FCM_URL: baseUrl('https://fcm.googleapis.com'),
  PROVIDER_TIMEOUT_MS: expecting(
    '100 to 60000 milliseconds',
    Joi.number().empty('').min(100).max(60_000).default(6000),
  ),
};

type Defaulted =
  'IOS_BUNDLE_ID' | 'ANDROID_PACKAGE' | 'APPLE_URL' | 'GOOGLE_KEYS_URL' | 'APNS_URL' | 'FCM_URL';

interface Parsed {
  ANDROID_CERT_SHA256?: string[];
  FCM_SERVICE_ACCOUNT?: ServiceAccount;
  PROVIDER_TIMEOUT_MS: number;
}

type Variables = Parsed &
  Record<Defaulted, string> &
  Partial<Record<Exclude<keyof typeof variables, keyof Parsed>, string>>;

const schema = Joi.object<Variables>(variables)
  .with('CONTACT_EMAIL', 'SMTP_URL')
  .with('APPLE_KEY_ID', 'APPLE_PRIVATE_KEY')
  .with('APPLE_PRIVATE_KEY', ['APPLE_KEY_ID', 'APPLE_TEAM_ID'])
  .with('APPLE_SERVICES_ID', 'APPLE_PRIVATE_KEY')
  .with('GOOGLE_IOS_CLIENT_ID', 'GOOGLE_WEB_CLIENT_ID')
  .with('APNS_KEY_ID', 'APNS_PRIVATE_KEY')
  .with('APNS_PRIVATE_KEY', ['APNS_KEY_ID', 'APPLE_TEAM_ID'])
  .messages({ 'object.with': '{#main} is set, so set {#peer} too' })
  .prefs({ abortEarly: false, stripUnknown: true, errors: { wrap: { label: false } } });

/** Throws an error whose message names each setting at fault, and its fix, on a line of its own. */
export function readAccountSettings(
  env: Readonly<Record<string, string | undefined>>,
): AccountSettings {
  const result = schema.validate({ ...env });
  if (result.error)
    throw new Error([...new Set(result.error.details.map(({ message }) => message))].join('\n'));
  const set = result.value;

  const teamId = set.APPLE_TEAM_ID ?? null;
  const keyOf = (keyId?: string, privateKey?: string) =>
    teamId && keyId && privateKey ? { teamId, keyId, privateKey } : null;
  const signInKey = keyOf(set.APPLE_KEY_ID, set.APPLE_PRIVATE_KEY);
  const pushKey = keyOf(set.APNS_KEY_ID, set.APNS_PRIVATE_KEY);
  const mailHost = URL.parse(env.PUBLIC_URL ?? '')?.hostname ?? 'localhost';

  return {
    mail: set.SMTP_URL
      ? { smtpUrl: set.SMTP_URL, from: set.MAIL_FROM ?? `Tripspan <tripspan@${mailHost}>` }
      : null,
    contactEmail: set.CONTACT_EMAIL ?? null,
    operatorName: set.OPERATOR_NAME ?? null,
    pagesDir: set.PAGES_DIR ?? null,
    ios: { bundleId: set.IOS_BUNDLE_ID, teamId },
    android: { packageName: set.ANDROID_PACKAGE, certificates: set.ANDROID_CERT_SHA256 ?? [] },
    apple: signInKey && {
      url: set.APPLE_URL,
      key: signInKey,
      servicesId: set.APPLE_SERVICES_ID ?? null,
    },
    google: set.GOOGLE_WEB_CLIENT_ID
      ? {
          keysUrl: set.GOOGLE_KEYS_URL,
          webClientId: set.GOOGLE_WEB_CLIENT_ID,
          iosClientId: set.GOOGLE_IOS_CLIENT_ID ?? null,
        }
      : null,
    apns: pushKey && { url: set.APNS_URL, key: pushKey, ca: set.APNS_CA ?? null },
    fcm: set.FCM_SERVICE_ACCOUNT ? { url: set.FCM_URL, account: set.FCM_SERVICE_ACCOUNT } : null,
    providerTimeoutMs: set.PROVIDER_TIMEOUT_MS,
  };
}
