import { once } from 'node:events';
import { createSecureServer, type Http2Session } from 'node:http2';
import type { AddressInfo } from 'node:net';
import { jwtVerify } from 'jose';
import { generate } from 'selfsigned';
import { attempt, createDevices, MAX_PAYLOAD_BYTES } from './devices.ts';
import {
  asPem,
  BUNDLE_ID,
  listenerFor,
  newEcKey,
  TEAM_ID,
  type Behaviour,
  type Call,
  type Reply,
} from './loopback.ts';

const KEY_ID = 'PUSHKEY123';

export const apnsError = (status: number, reason: string): Reply => ({ status, json: { reason } });

/** Apple's push service: HTTP/2 only, over TLS, with provider tokens. */
export async function startApns() {
  const providerKey = newEcKey();
  const devices = createDevices();
  const expiredTokens = new Set<string>();
  const providerTokens = new Set<string>();

  async function answer({ method, path, headers, body }: Call): Promise<Behaviour> {
    const providerToken = headers.authorization?.replace(/^bearer /, '') ?? '';
    const verified = await jwtVerify(providerToken, providerKey.publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      maxTokenAge: '1h',
    }).catch(() => null);
    if (verified?.protectedHeader.kid !== KEY_ID) return apnsError(403, 'InvalidProviderToken');
    if (expiredTokens.has(providerToken)) return apnsError(403, 'ExpiredProviderToken');
    providerTokens.add(providerToken);

    const token = /^\/3\/device\/([^/]+)$/.exec(path)?.[1];
    if (method !== 'POST' || !token) return apnsError(404, 'BadPath');
    if (headers['apns-topic'] !== BUNDLE_ID) return apnsError(400, 'DeviceTokenNotForTopic');
    if (headers['apns-push-type'] !== 'alert') return apnsError(400, 'InvalidPushType');
    if (Buffer.byteLength(body) > MAX_PAYLOAD_BYTES) return apnsError(413, 'PayloadTooLarge');
    const device = devices.find(token);
    if (!device) return apnsError(400, 'BadDeviceToken');

    const { aps, ...payload } = JSON.parse(body);
    return attempt(
      device,
      { ...payload, ...aps?.alert, replaces: headers['apns-collapse-id'] },
      { status: 200 },
    );
  }

  const tls = await generate([{ name: 'commonName', value: 'APNs stand-in' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const sessions = new Set<Http2Session>();
  const server = createSecureServer({ key: tls.private, cert: tls.cert }, listenerFor(answer));
  server.on('session', (session) => sessions.add(session));
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    env: {
      APNS_URL: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
      APNS_CA: tls.cert,
      APNS_KEY_ID: KEY_ID,
      APNS_PRIVATE_KEY: asPem(providerKey.privateKey),
      APPLE_TEAM_ID: TEAM_ID,
    },
    addDevice: devices.add,
    /** Every provider token that has been accepted. */
    providerTokens,
    expireProviderTokens: () => providerTokens.forEach((token) => expiredTokens.add(token)),
    stop() {
      server.close();
      for (const session of sessions) session.destroy();
    },
  };
}
