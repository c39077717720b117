import { afterAll, beforeAll, expect, test } from 'vitest';
import { newEmail, startMailServer, tripOf, type MailServer } from '../harness/accounts.ts';
import { apiAs, personOf } from '../harness/api.ts';

let server: MailServer;
beforeAll(
  async () =>
    void (server = await startMailServer({
      TEST_MODE: '0',
      CONTACT_EMAIL: 'operator@example.com',
    })),
);
afterAll(() => server.stop());

const from = (address, token?) => apiAs(server.url, token, { 'x-forwarded-for': address });
const times = (count, act) => Promise.all(Array.from({ length: count }, (_, index) => act(index)));
const refused = (answers) => answers.filter(({ status }) => status === 429).length;

test('the stand-in is off', async () => {
  expect(
    (await server.nobody.call('POST', '/auth/exchange', { provider: 'email', token: 'test:sam' }))
      .status,
  ).toBe(401);
});

test('fifty friends behind one router all get in, by email or as guests', async () => {
  const router = from('192.0.2.1');
  const friends = await times(50, async () =>
    router.must('POST', '/auth/exchange', await server.proveEmail(newEmail(), router)),
  );
  expect(new Set(friends.map(({ user }) => user.id)).size).toBe(50);

  const owner = personOf(server.url, friends[0]);
  await owner.must('PATCH', '/users/me', { displayName: 'Owner' });
  const { inviteLink, path } = await tripOf(owner);
  await times(49, (index) =>
    router.must('POST', '/auth/guest', { inviteLink, displayName: `Guest ${index}` }),
  );
  expect((await owner.must('GET', path)).members).toHaveLength(50);
});

test('a stranger runs out of guesses and mails, while the owner still gets in', async () => {
  const email = newEmail();
  const stranger = from('192.0.2.2');
  const guess = () => stranger.call('POST', '/auth/email/verify', { email, code: '000000' });
  expect(refused(await times(40, guess))).toBe(30);
  expect(
    refused(await times(30, () => stranger.call('POST', '/auth/email/start', { email }))),
  ).toBe(20);
  expect(server.mailbox.sentTo(email)).toHaveLength(10);

  // New codes have not reset the count.
  expect((await guess()).body).toMatchObject({
    code: 'rate_limited',
    retryAfterSeconds: expect.any(Number),
  });
  expect(await server.proveEmail(email, from('192.0.2.3'))).toHaveProperty('token');
});

test('many strangers together get thirty guesses and twenty mails an hour', async () => {
  const email = newEmail();
  const each = (path, body) =>
    times(35, (index) => from(`198.51.100.${index}`).call('POST', path, body));
  expect(refused(await each('/auth/email/verify', { email, code: '000000' }))).toBe(5);
  const mails = await each('/auth/email/start', { email });
  expect(refused(mails)).toBe(15);
  expect(mails.find(({ status }) => status === 429).body.retryAfterSeconds).toBeLessThanOrEqual(
    3600,
  );
});

test('wrong invite codes, reports and downloads are limited by account', async () => {
  const [sam, ana] = [await server.signInByEmail('Sam'), await server.signInByEmail('Ana')];
  const trip = await tripOf(sam);
  expect(refused(await times(22, () => sam.call('POST', '/groups/join', { code: 'ZZZZZZ' })))).toBe(
    2,
  );
  expect(
    refused(await times(7, () => sam.call('POST', `${trip.path}/report`, { message: 'Hello' }))),
  ).toBe(2);
  expect(refused(await times(12, () => sam.call('GET', '/users/me/export')))).toBe(2);
  await ana.must('POST', '/groups/join', { code: trip.inviteCode });
});

test('an owner cannot flood the members with mail by confirming and reopening', async () => {
  const sam = await server.signInByEmail('Sam');
  await sam.must('PATCH', '/users/me', { emailNotices: false });
  const trip = await tripOf(sam);
  for (let round = 0; round < 60; round++) {
    await trip.confirm();
    await trip.reopen();
  }
  await expect(trip.confirm()).rejects.toThrow(/429.*Too many confirmations/);
});
