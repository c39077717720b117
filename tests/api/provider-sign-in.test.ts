import { randomUUID } from 'node:crypto';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import {
  eventually,
  HOUR,
  MINUTE,
  newEmail,
  startMailServer,
  type MailServer,
} from '../harness/accounts.ts';
import { SERVICES_ID, startApple } from '../harness/providers/apple.ts';
import { IOS_CLIENT_ID, startGoogle, WEB_CLIENT_ID } from '../harness/providers/google.ts';
import { newRsaKey } from '../harness/providers/loopback.ts';

const [apple, google] = await Promise.all([startApple(), startGoogle()]);
let server: MailServer;
beforeAll(async () => void (server = await startMailServer({ ...apple.env, ...google.env })));
afterEach(() => [apple, google].forEach(({ faults }) => faults.clear()));
afterAll(() => Promise.all([server.stop(), apple.stop(), google.stop()]));

const exchange = (credential, at = server) => at.nobody.call('POST', '/auth/exchange', credential);
const userOf = async (credential) =>
  (await server.nobody.must('POST', '/auth/exchange', await credential)).user;
const usersOf = (at: MailServer) => at.context.db.selectFrom('users').select('id').execute();

async function expectRefused(
  credential,
  problem: object = { code: 'unauthorized', reason: 'token_refused' },
  at = server,
) {
  const before = await usersOf(at);
  expect((await exchange(await credential, at)).body).toMatchObject(problem);
  expect(await usersOf(at)).toHaveLength(before.length);
}

test('the configuration names both providers', async () => {
  expect((await server.nobody.must('GET', '/config')).signIn).toEqual({
    email: 'mail',
    apple: { native: true, web: { servicesId: SERVICES_ID, redirectUri: `${server.url}/` } },
    google: { webClientId: WEB_CLIENT_ID, iosClientId: IOS_CLIENT_ID },
  });
});

describe.each([
  ['apple', apple, startApple, '/auth/keys'],
  ['google', google, startGoogle, '/oauth2/v3/certs'],
] as const)('%s', (name, provider, startProvider, keysPath) => {
  test('a second sign-in with the subject alone is the same user, name and address kept', async () => {
    const [sub, email] = [randomUUID(), newEmail()];
    const { id } = await server.exchange(
      await provider.approve({ sub, email, email_verified: 'true' }),
      'Sam',
    );
    expect(await userOf(provider.approve({ sub }))).toMatchObject({
      id,
      displayName: 'Sam',
      email,
      authProvider: name,
    });
  });

  test('a subject that signs in from four devices at once is one user', async () => {
    const sub = randomUUID();
    const users = await Promise.all([1, 2, 3, 4].map(() => userOf(provider.approve({ sub }))));
    expect(new Set(users.map(({ id }) => id)).size).toBe(1);
  });

  test.each([
    ['another audience', { aud: 'com.example.other' }],
    ['another issuer', { iss: 'https://example.com' }],
    ['an expiry in the past', { exp: Math.floor(Date.now() / 1000) - 120 }],
    ['no expiry', { exp: undefined }],
    ['an empty subject', { sub: '' }],
  ])('a token with %s is refused', (_, claims) => expectRefused(provider.approve(claims)));

  test('another algorithm, another key, no signature and no token at all are refused', async () => {
    await expectRefused(provider.approve({}, { alg: 'PS256' }));
    await expectRefused(
      provider.approve(
        {},
        { alg: 'HS256', key: provider.keys.publicKey().export({ type: 'spki', format: 'der' }) },
      ),
    );
    await expectRefused(provider.approve({}, { key: newRsaKey().privateKey }));
    const good = await provider.approve();
    await expectRefused({ ...good, token: new UnsecuredJWT(decodeJwt(good.token)).encode() });
    await expectRefused({ ...good, token: 'test:sam' });
  });

  test('a token works once, however its signature is spelled', async () => {
    const credential = await provider.approve();
    await userOf(credential);
    const replay = { ...credential, authorizationCode: undefined };
    await expectRefused(replay);
    await expectRefused({ ...replay, token: `${replay.token}==` });
  });

  test('rotated keys are fetched, and the old ones stop working', async () => {
    await userOf(provider.approve());
    const signedBefore = await provider.approve();
    provider.keys.rotate();
    await eventually(async () => (await exchange(await provider.approve())).status).toBe(200);
    await expectRefused(signedBefore);
  });

  test('keys that hang or fail give 503 and no account; the other provider is off', async () => {
    const ailing = await startProvider();
    const impatient = await startMailServer({ ...ailing.env, PROVIDER_TIMEOUT_MS: '200' });
    onTestFinished(async () => void (await Promise.all([impatient.stop(), ailing.stop()])));
    for (const fault of ['hang', { status: 500 }] as const) {
      ailing.faults.set(keysPath, fault);
      await expectRefused(ailing.approve(), { code: 'unavailable' }, impatient);
    }
    await expectRefused((name === 'apple' ? google : apple).approve(), undefined, impatient);
  });
});

describe('Apple', () => {
  test('the nonce must be the one whose hash the token carries', async () => {
    const credential = await apple.approve();
    await expectRefused({ ...credential, nonce: 'another' });
    await expectRefused({ ...credential, nonce: undefined });
    await expectRefused({ ...credential, nonce: decodeJwt(credential.token).nonce });
    await expectRefused(apple.approve({ nonce: undefined }));
  });

  test("a wrong authorization code, or someone else's, is refused", async () => {
    await expectRefused({ ...(await apple.approve()), authorizationCode: 'wrong' });
    await expectRefused({
      ...(await apple.approve()),
      authorizationCode: (await apple.approve()).authorizationCode,
    });
  });

  test('an outage at the code exchange leaves no account, and the same request works after it', async () => {
    const credential = await apple.approve();
    apple.faults.set('/auth/token', { status: 503 });
    await expectRefused(credential, { code: 'unavailable' });
    apple.faults.clear();
    expect(await userOf(credential)).toMatchObject({ authProvider: 'apple' });
  });

  test.each([{}, { aud: SERVICES_ID }])(
    'deleting the account revokes the refresh token, which was stored encrypted (%o)',
    async (claims) => {
      const sub = randomUUID();
      const person = await server.exchange(await apple.approve({ sub, ...claims }));
      const [refreshToken] = apple.refreshTokensOf(sub);
      expect(refreshToken).toMatch(/^refresh-/);
      expect(
        JSON.stringify(await server.context.db.selectFrom('identities').selectAll().execute()),
      ).not.toContain(refreshToken);

      await person.must('DELETE', '/users/me');
      await eventually(() => apple.refreshTokensOf(sub)).toEqual([]);
      await server.delivered();
    },
  );

  test.each([
    ['is retried once Apple is back', MINUTE, 0],
    ['is given up within a day', 24 * HOUR, 1],
  ])('deletion does not wait for Apple, and the revocation %s', async (_, laterMs, tokensLeft) => {
    const sub = randomUUID();
    const person = await server.exchange(await apple.approve({ sub }));
    apple.faults.set('/auth/revoke', { status: 503 });
    await person.must('DELETE', '/users/me');
    expect(await server.nextRetry('apple')).toMatchObject({ type: 'revocation', userId: null });

    apple.faults.clear();
    server.skipAhead(laterMs);
    await server.delivered();
    expect(apple.refreshTokensOf(sub)).toHaveLength(tokensLeft);
  });
});

describe('Google', () => {
  test.each([{ iss: 'accounts.google.com' }, { aud: IOS_CLIENT_ID }])(
    'a token with %o is accepted',
    async (claims) => {
      expect(await userOf(google.approve(claims))).toMatchObject({ authProvider: 'google' });
    },
  );
});

describe('linking by address', () => {
  describe.each([
    ['Gmail', true, google, 'gmail.com', { email_verified: true }],
    ['Google Workspace', true, google, 'example.com', { email_verified: true, hd: 'example.com' }],
    [
      'unverified Google Workspace',
      false,
      google,
      'example.com',
      { email_verified: false, hd: 'example.com' },
    ],
    ['Google with an outside address', false, google, 'example.com', { email_verified: true }],
    ['Apple', false, apple, 'gmail.com', { email_verified: 'true' }],
  ] as const)('%s: %s', (_, links, provider, domain, claims) => {
    test('after an email sign-in', async () => {
      const { id, email } = await server.signInByEmail('Sam', newEmail(domain));
      expect(
        (await userOf(provider.approve({ email: email.toUpperCase(), ...claims }))).id === id,
      ).toBe(links);
    });

    test('before an email sign-in', async () => {
      const email = newEmail(domain);
      const { id } = await userOf(provider.approve({ email, ...claims }));
      expect((await server.signInByEmail('Sam', email)).id === id).toBe(links);
    });
  });

  test('an address beside the token, or one marked "false", is ignored', async () => {
    const { id, email } = await server.signInByEmail('Sam', newEmail('gmail.com'));
    const users = [
      await userOf({ ...(await google.approve()), email }),
      await userOf(apple.approve({ email, email_verified: 'false' })),
    ];
    expect(users.map((user) => [user.id === id, user.email])).toEqual([
      [false, null],
      [false, null],
    ]);
  });
});
