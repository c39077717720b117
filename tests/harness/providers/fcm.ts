import { randomUUID } from 'node:crypto';
import { jwtVerify } from 'jose';
import { attempt, createDevices, MAX_PAYLOAD_BYTES } from './devices.ts';
import {
  asPem,
  newRsaKey,
  serveOnLoopback,
  type Behaviour,
  type Call,
  type Reply,
} from './loopback.ts';

const PROJECT = 'tripspan-test';
const CLIENT_EMAIL = `push@${PROJECT}.iam.gserviceaccount.com`;
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

export const fcmError = (status: number, errorCode: string, headers = {}): Reply => ({
  status,
  headers,
  json: {
    error: {
      code: status,
      details: [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }],
    },
  },
});

/** Firebase Cloud Messaging's HTTP v1 API, with Google's OAuth endpoint for service accounts. */
export async function startFcm() {
  const accountKey = newRsaKey();
  const devices = createDevices();
  const accessTokens = new Set<string>();

  async function grantAccess(form: URLSearchParams): Promise<Reply> {
    const verified = await jwtVerify(form.get('assertion') ?? '', accountKey.publicKey, {
      algorithms: ['RS256'],
      issuer: CLIENT_EMAIL,
      audience: `${url}/token`,
      maxTokenAge: '1h',
    }).catch(() => null);
    if (
      form.get('grant_type') !== 'urn:ietf:params:oauth:grant-type:jwt-bearer' ||
      verified?.payload.scope !== SCOPE
    ) {
      return { status: 400, json: { error: 'invalid_grant' } };
    }
    const token = randomUUID();
    accessTokens.add(`Bearer ${token}`);
    return { status: 200, json: { access_token: token, expires_in: 3599, token_type: 'Bearer' } };
  }

  function send({ headers, body }: Call): Behaviour {
    if (!accessTokens.has(headers.authorization ?? '')) return fcmError(401, 'UNAUTHENTICATED');
    const { token, data, notification, android } = JSON.parse(body).message;
    const device = devices.find(token);
    const wellFormed =
      Object.values(data).every((value) => typeof value === 'string') &&
      Buffer.byteLength(JSON.stringify({ data, notification })) <= MAX_PAYLOAD_BYTES;
    if (!device || !wellFormed) return fcmError(400, 'INVALID_ARGUMENT');
    const success = { status: 200, json: { name: `projects/${PROJECT}/messages/1` } };
    return attempt(
      device,
      { ...data, ...notification, replaces: android?.notification?.tag },
      success,
    );
  }

  const { url, stop } = await serveOnLoopback((call): Behaviour | Promise<Behaviour> => {
    if (call.method !== 'POST') return { status: 405 };
    if (call.path === '/token') return grantAccess(new URLSearchParams(call.body));
    return call.path === `/v1/projects/${PROJECT}/messages:send` ? send(call) : { status: 404 };
  });

  const account = {
    type: 'service_account',
    project_id: PROJECT,
    client_email: CLIENT_EMAIL,
    private_key: asPem(accountKey.privateKey),
    token_uri: `${url}/token`,
  };
  return {
    env: { FCM_URL: url, FCM_SERVICE_ACCOUNT: JSON.stringify(account) },
    addDevice: devices.add,
    accessTokens,
    stop,
  };
}
