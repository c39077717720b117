import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  eventually,
  HOUR,
  listenForNotices,
  MINUTE,
  startMailServer,
  tripOf,
} from '../harness/accounts.ts';
import { signIn } from '../harness/api.ts';
import { apnsError, startApns } from '../harness/providers/apns.ts';
import { fcmError, startFcm } from '../harness/providers/fcm.ts';
import type { Behaviour } from '../harness/providers/loopback.ts';

const services = { apns: await startApns(), fcm: await startFcm() };
const env = { ...services.apns.env, ...services.fcm.env };
const server = await startMailServer(env);
afterAll(async () => {
  for (const service of Object.values(services)) service.stop();
  await server.stop();
});

type Channel = keyof typeof services;

async function addPhone(person, channel: Channel, ...script: Behaviour[]) {
  const device = services[channel].addDevice(...script);
  await person.must('PUT', '/users/me/push-token', { channel, token: device.token });
  return device;
}

/** Confirms a trip whose other member has one phone, for which the service plays a script. */
async function confirmFor(channel: Channel, script: Behaviour[], at = server) {
  const ana = await at.signInByEmail('Ana');
  const phone = await addPhone(ana, channel, ...script);
  const trip = await tripOf(await signIn(at.url, 'Sam'), [ana]);
  await trip.confirm();
  const storedToken = async () => (await ana.must('GET', '/users/me/export')).signIns[0].pushToken;
  const noticeMails = () => at.mailbox.sentTo(ana.email).slice(1);
  return { phone, trip, storedToken, noticeMails };
}

describe.each(['apns', 'fcm'] as const)('%s', (channel) => {
  test('a push has the payload and readable text, replaces the one before, and spares the email', async () => {
    const { phone, trip, noticeMails } = await confirmFor(channel, []);
    await server.delivered();
    await trip.reopen();
    await server.delivered();

    const common = { groupId: trip.id, title: 'Ski week', replaces: `dates-${trip.id}` };
    expect(phone.shown).toEqual([
      { ...common, type: 'confirmed', body: expect.stringMatching(/^The dates are set: \w+ \d/) },
      { ...common, type: 'reopened', body: expect.stringMatching(/^The dates are open again/) },
    ]);
    expect(noticeMails()).toEqual([]);
  });

  test('the device that confirmed is left out, and the owner’s other one is not', async () => {
    const sam = await signIn(server.url, 'Sam');
    const phones = [
      await addPhone(sam, channel),
      await addPhone(await signIn(server.url, null, sam.id), channel),
    ];
    await (await tripOf(sam)).confirm();
    await server.delivered();
    expect(phones.map(({ shown }) => shown.length)).toEqual([0, 1]);
  });

  test('the longest names fit', async () => {
    const name = `a${'\u{1D165}'.repeat(511)}`;
    const sam = await signIn(server.url, 'Sam');
    const phone = await addPhone(sam, channel);
    await tripOf(sam, [await signIn(server.url, name)], { name });
    await server.delivered();
    expect(phone.shown).toMatchObject([
      { type: 'joined', body: expect.stringMatching(/… joined the trip\.$/) },
    ]);
  });

  test.each(['signs out', 'never could sign out'])(
    'a shared phone gets nothing for someone who %s',
    async (how) => {
      const [sam, ana, ben] = await Promise.all(
        ['Sam', 'Ana', 'Ben'].map((name) => signIn(server.url, name)),
      );
      const trip = await tripOf(sam, [ana]);
      const phone = await addPhone(ana, channel);
      await (how === 'signs out'
        ? ana.must('POST', '/auth/sign-out')
        : ben.must('PUT', '/users/me/push-token', { channel, token: phone.token }));
      await trip.confirm();
      await server.delivered();
      expect(phone.attempts).toBe(0);
    },
  );

  test('a request that is never answered times out and is retried', async () => {
    const impatient = await startMailServer({ ...env, PROVIDER_TIMEOUT_MS: '2000' });
    onTestFinished(() => impatient.stop());
    const { phone } = await confirmFor(channel, ['hang'], impatient);
    await impatient.nextRetry(channel);
    impatient.skipAhead(MINUTE);
    await impatient.delivered();
    expect(phone.shown).toHaveLength(1);
  });
});

test('each service’s credential is reused', async () => {
  const issued = () => [services.apns.providerTokens.size, services.fcm.accessTokens.size];
  const pushToBoth = async () => (
    await confirmFor('apns', []),
    await confirmFor('fcm', []),
    server.delivered()
  );
  await pushToBoth();
  const before = issued();
  await pushToBoth();
  expect(issued()).toEqual(before);
});

test('an expired APNs provider token is replaced, and the push goes', async () => {
  await confirmFor('apns', []);
  await server.delivered();
  const before = services.apns.providerTokens.size;
  services.apns.expireProviderTokens();
  const { phone } = await confirmFor('apns', []);
  await server.delivered();
  expect(phone.shown).toHaveLength(1);
  expect(services.apns.providerTokens.size).toBe(before + 1);
});

test.each([
  ['apns', apnsError(410, 'Unregistered')],
  ['fcm', fcmError(404, 'UNREGISTERED')],
] as const)(
  '%s: an unregistered token is dropped, and the notice goes by email',
  async (channel, error) => {
    const { phone, storedToken, noticeMails } = await confirmFor(channel, [error]);
    await server.delivered();
    expect([phone.attempts, await storedToken(), noticeMails().length]).toEqual([1, null, 1]);
  },
);

test.each([
  ['apns', 400, apnsError(400, 'BadDeviceToken')],
  ['apns', 400, apnsError(400, 'DeviceTokenNotForTopic')],
  ['apns', 403, apnsError(403, 'InvalidProviderToken')],
  ['apns', 413, apnsError(413, 'PayloadTooLarge')],
  ['fcm', 400, fcmError(400, 'INVALID_ARGUMENT')],
  ['fcm', 401, fcmError(401, 'THIRD_PARTY_AUTH_ERROR')],
  ['fcm', 403, fcmError(403, 'SENDER_ID_MISMATCH')],
  ['fcm', 404, { status: 404 }],
] as const)('%s: %i is not retried, and keeps the token (%#)', async (channel, _, error) => {
  const { phone, storedToken } = await confirmFor(channel, [error]);
  await server.delivered();
  expect([phone.attempts, await storedToken()]).toEqual([1, phone.token]);
});

test.each([
  ['apns', 429, MINUTE, apnsError(429, 'TooManyRequests')],
  ['apns', 500, 15 * MINUTE, apnsError(500, 'InternalServerError')],
  ['apns', 503, 15 * MINUTE, apnsError(503, 'ServiceUnavailable')],
  ['fcm', 429, 10 * MINUTE, fcmError(429, 'QUOTA_EXCEEDED', { 'retry-after': '600' })],
  ['fcm', 429, MINUTE, fcmError(429, 'QUOTA_EXCEEDED')],
  ['fcm', 500, 10_000, fcmError(500, 'INTERNAL')],
  ['fcm', 503, 10_000, fcmError(503, 'UNAVAILABLE')],
] as const)('%s: %i is retried, no sooner than after %i ms', async (channel, _, leastMs, error) => {
  server.holdClock();
  const { phone } = await confirmFor(channel, [error]);
  expect((await server.nextRetry(channel)).waitMs).toBeGreaterThanOrEqual(leastMs);
  expect(phone.attempts).toBe(1);

  server.skipAhead(HOUR);
  await server.delivered();
  expect([phone.attempts, phone.shown.length]).toEqual([2, 1]);
});

// Last, since its requests hang until the services stop.
test('while both services hang, Confirm answers and everyone else is told', async () => {
  const [sam, ...members] = await Promise.all(
    ['Sam', 'Ana', 'Ben', 'Dev', 'Emi'].map((name) => server.signInByEmail(name)),
  );
  const stuck = [
    await addPhone(members[0], 'apns', 'hang'),
    await addPhone(members[1], 'fcm', 'hang'),
  ];
  const working = [await addPhone(members[2], 'apns'), await addPhone(members[3], 'fcm')];
  const heard = await listenForNotices(server, members[0]);
  const trip = await tripOf(sam, members);
  await trip.confirm();

  await server.mailbox.waitFor(sam.email, ({ subject }) => subject.includes('is confirmed'));
  await eventually(() => stuck.map(({ attempts }) => attempts)).toEqual([1, 1]);
  await eventually(() => working.map(({ shown }) => shown.length)).toEqual([1, 1]);
  await trip.reopen();
  await eventually(() => working.map(({ shown }) => shown.length)).toEqual([2, 2]);
  await eventually(heard.types).toEqual(['confirmed', 'reopened']);
  await eventually(async () => (await server.outbox()).map(({ lane }) => lane).sort()).toEqual([
    'apns',
    'fcm',
  ]);
});
