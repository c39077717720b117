import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { MS_PER_DAY } from '@tripspan/core';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { deleteExpired } from '../../apps/server/src/auth/expiry.ts';
import { MINUTE, newEmail, startMailServer, type MailServer } from '../harness/accounts.ts';
import { apiAs, openStream, signIn } from '../harness/api.ts';
import { startServer } from '../harness/server.ts';

let server: MailServer;
beforeAll(async () => void (server = await startMailServer()));
afterAll(() => server.stop());

const start = (email, locale?) =>
  server.nobody.call('POST', '/auth/email/start', { email, locale });
const verify = (email, code) => server.nobody.call('POST', '/auth/email/verify', { email, code });
const exchange = (credential) => server.nobody.call('POST', '/auth/exchange', credential);

async function codeSentTo(email) {
  await start(email);
  return server.mailbox.codeFor(email);
}

describe('codes', () => {
  test('any spelling of an address and a pasted code reach one user', async () => {
    const first = await server.signInByEmail('Sam', 'Sam@Example.com ');
    const code = await codeSentTo('sam@example.com');
    const { token } = (await verify('sam@example.com', `${code.slice(0, 3)} ${code.slice(3)}`))
      .body;

    expect((await exchange({ provider: 'email', token })).body.user).toMatchObject({
      id: first.id,
      displayName: 'Sam',
      email: 'sam@example.com',
      authProvider: 'email',
    });
  });

  test.each(['\u202A%s\u202C', '\u200E %s', '%s\u200B', '\uD800%s'])(
    'invisible marks around a pasted address count for nothing, case %#',
    async (pattern) => {
      const email = newEmail();
      await start(pattern.replace('%s', email));
      expect((await verify(email, await server.mailbox.codeFor(email))).status).toBe(200);
    },
  );

  test('asking tells nothing about accounts, makes none, and stores neither address nor code', async () => {
    const known = await server.signInByEmail();
    const email = newEmail();
    expect([(await start(known.email)).body, (await start(email)).body]).toEqual([{}, {}]);

    const { db } = server.context;
    expect(await db.selectFrom('users').selectAll().where('email', '=', email).execute()).toEqual(
      [],
    );
    const stored = (await db.selectFrom('emailCodes').selectAll().execute()).flatMap(Object.values);
    expect(stored).not.toContain(email);
    expect(stored).not.toContain(await server.mailbox.codeFor(email));
  });

  test('a code and its token each work once, even when sent twice at once', async () => {
    const email = newEmail();
    const code = await codeSentTo(email);
    const verified = await Promise.all([verify(email, code), verify(email, code)]);
    expect(verified.map(({ status }) => status).sort()).toEqual([200, 401]);

    const credential = {
      provider: 'email',
      token: verified.find(({ status }) => status === 200).body.token,
    };
    const exchanged = await Promise.all([exchange(credential), exchange(credential)]);
    expect(exchanged.map(({ status }) => status).sort()).toEqual([200, 401]);
  });

  test('a code allows five tries, however fast they come', async () => {
    const email = newEmail();
    const code = await codeSentTo(email);
    const wrong = code === '000000' ? '000001' : '000000';
    const answers = await Promise.all(Array.from({ length: 8 }, () => verify(email, wrong)));

    expect(answers.filter(({ body }) => body.reason === 'wrong_code')).toHaveLength(5);
    expect((await verify(email, code)).body).toMatchObject({
      code: 'unauthorized',
      reason: 'code_expired',
    });
    expect((await verify(email, await codeSentTo(email))).status).toBe(200);
  });

  test('codes and tokens expire', async () => {
    const email = newEmail();
    const code = await codeSentTo(email);
    const credential = await server.proveEmail(newEmail());
    server.skipAhead(10 * MINUTE + 1);

    expect((await verify(email, code)).body.reason).toBe('code_expired');
    expect((await exchange(credential)).body.reason).toBe('token_refused');
  });

  test('the mail is in the language asked for, as text and as HTML', async () => {
    const email = newEmail();
    await start(email, 'de');
    const { subject, text, html } = await server.mailbox.waitFor(email);
    const [, code] = /^(\d{6}) ist dein Tripspan-Code$/.exec(subject);
    expect([text, html]).toEqual([expect.stringContaining(code), expect.stringContaining(code)]);
    expect(html).toContain('lang="de"');
  });

  test.each([
    [550, { code: 'invalid', field: 'email' }],
    [451, { code: 'unavailable' }],
  ])('the user hears when the mail server answers %i', async (smtpCode, problem) => {
    const email = newEmail();
    server.mailbox.refuse(email, smtpCode);
    expect((await start(email)).body).toMatchObject(problem);
  });

  test('a mail server that never greets is given up on', async () => {
    const mute = createServer().listen(0, '127.0.0.1');
    await once(mute, 'listening');
    const { port } = mute.address() as AddressInfo;
    const impatient = await startMailServer({
      SMTP_URL: `smtp://127.0.0.1:${port}`,
      PROVIDER_TIMEOUT_MS: '100',
    });
    onTestFinished(() => (mute.close(), impatient.stop()));
    expect(
      (await impatient.nobody.call('POST', '/auth/email/start', { email: newEmail() })).status,
    ).toBe(503);
  });

  test('without a mail server the code goes to the terminal, and the app is told', async () => {
    const bare = await startServer();
    const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
    onTestFinished(() => (printed.mockRestore(), bare.stop()));
    const api = apiAs(bare.url);

    expect(await api.must('GET', '/config')).toEqual({
      signIn: { email: 'terminal', apple: null, google: null },
      push: { apns: false, fcm: false },
      contactEmail: null,
    });
    expect(await api.must('POST', '/auth/email/start', { email: 'sam@example.com' })).toEqual({});
    const [code] = /\d{6}/.exec(printed.mock.lastCall[0]);
    await api.must('POST', '/auth/email/verify', { email: 'sam@example.com', code });
  });
});

describe('sign-ins', () => {
  const rowOf = ({ id }) =>
    server.context.db.selectFrom('signIns').selectAll().where('userId', '=', id).executeTakeFirst();

  test('a token is stored hashed, renewed at most daily, and expires unused', async () => {
    const [regular, absent] = [await signIn(server.url, null), await signIn(server.url, null)];
    const before = await rowOf(regular);
    expect(JSON.stringify(before)).not.toContain(regular.token);
    await regular.must('GET', '/users/me');
    expect(await rowOf(regular)).toEqual(before);

    server.skipAhead(300 * MS_PER_DAY);
    await regular.must('GET', '/users/me');
    server.skipAhead(300 * MS_PER_DAY);
    expect((await absent.call('GET', '/users/me')).status).toBe(401);
    await deleteExpired(server.context);
    expect(await rowOf(absent)).toBeUndefined();
    await regular.must('GET', '/users/me');
  });

  test('signing out ends one device and its socket', async () => {
    const phone = await signIn(server.url, 'Sam');
    const laptop = await signIn(server.url, null, phone.id);
    const stream = await openStream(server.url, '/users/me/stream', phone.token);
    await phone.must('POST', '/auth/sign-out');

    expect(await stream.closed).toBe(4401);
    expect((await phone.call('GET', '/users/me')).status).toBe(401);
    expect((await laptop.must('GET', '/users/me')).displayName).toBe('Sam');
  });

  test('a fifty-first sign-in ends the oldest', async () => {
    const oldest = await signIn(server.url, null);
    server.skipAhead(MINUTE);
    const others = [];
    while (others.length < 50) others.push(await signIn(server.url, null, oldest.id));

    expect((await oldest.call('GET', '/users/me')).status).toBe(401);
    await others[0].must('GET', '/users/me');
  });

  test('the stand-in makes its own users, and never signs in as a real one', async () => {
    const twice = await Promise.all([
      signIn(server.url, null, 'u_22'),
      signIn(server.url, null, 'u_22'),
    ]);
    expect(twice.map(({ id }) => id)).toEqual(['u_22', 'u_22']);

    const real = await server.signInByEmail();
    expect((await exchange({ provider: 'email', token: `test:${real.id}` })).status).toBe(401);
  });
});
