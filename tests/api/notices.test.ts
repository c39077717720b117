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
import { startServer } from '../harness/server.ts';

const OPERATOR = 'operator@example.com';
const server = await startMailServer({ CONTACT_EMAIL: OPERATOR });
const { url, mailbox } = server;
afterAll(() => server.stop());

const subjectsTo = ({ email }) =>
  mailbox
    .sentTo(email)
    .map(({ subject }) => subject)
    .filter((subject) => !subject.endsWith('Tripspan code'));
const isConfirmation = ({ attachments }) => attachments.length > 0;

describe('on the stream', () => {
  test('a join reaches the owner; confirm and reopen reach every device but the one that did it', async () => {
    const [phone, ana] = [await signIn(url, 'Sam'), await signIn(url, 'Ana')];
    const [onPhone, onLaptop, atAna] = await Promise.all(
      [phone, await signIn(url, null, phone.id), ana].map((person) =>
        listenForNotices(server, person),
      ),
    );
    const trip = await tripOf(phone, [ana]);
    await server.delivered();
    await trip.confirm();
    await server.delivered();
    await trip.reopen();

    await eventually(onLaptop.types).toEqual(['joined', 'confirmed', 'reopened']);
    await eventually(atAna.types).toEqual(['confirmed', 'reopened']);
    expect(onPhone.notices()).toEqual([
      { type: 'joined', groupId: trip.id, title: 'Ski week', body: 'Ana joined the trip.' },
    ]);
  });

  test('each member reads it in their own language', async () => {
    const [sam, ana] = [await signIn(url, 'Sam'), await signIn(url, 'Ana')];
    await ana.must('PATCH', '/users/me', { locale: 'de' });
    const heard = await listenForNotices(server, ana);
    await (
      await tripOf(sam, [ana], { windowStart: '2097-08-14', windowEnd: '2097-08-20' })
    ).confirm();
    await eventually(() => heard.notices()[0]?.body).toMatch(
      /^Der Termin steht: 14\..+16\. August 2097\.$/,
    );
  });
});

describe('by email', () => {
  test('a member with no push target gets the dates with a calendar file, until they turn it off', async () => {
    const [sam, ana] = [await signIn(url, 'Sam'), await server.signInByEmail('Ana')];
    await ana.must('PUT', '/users/me/push-token', { channel: 'local', token: 'browser' });
    const trip = await tripOf(sam, [ana]);
    await trip.confirm();

    const mail = await mailbox.waitFor(ana.email, isConfirmation);
    expect(mail.subject).toMatch(/^Ski week is confirmed: /);
    expect(mail.text).toContain(`${url}/trips/${trip.id}`);
    expect(mail.attachments[0].content.toString()).toBe(
      await ana.must('GET', `${trip.path}/trip.ics`),
    );
    await trip.reopen();
    await server.delivered();
    await sam.must('POST', `${trip.path}/nudge`);
    await server.delivered();

    expect((await ana.must('PATCH', '/users/me', { emailNotices: false })).emailNotices).toBe(
      false,
    );
    await trip.confirm();
    await server.delivered();
    expect(subjectsTo(ana)).toEqual([
      mail.subject,
      'Ski week: the dates are open again',
      'Ski week: when can you go?',
    ]);
  });

  test('a token for a service that this server lacks is no push target', async () => {
    const sam = await server.signInByEmail('Sam');
    await sam.must('PUT', '/users/me/push-token', { channel: 'apns', token: 'abc' });
    await (await tripOf(sam)).confirm();
    expect((await mailbox.waitFor(sam.email, isConfirmation)).recipients).toEqual([sam.email]);
  });

  test('names stay text', async () => {
    const sam = await server.signInByEmail('Sam');
    await (await tripOf(sam, [], { name: '<b>{dates}</b>\r\nBcc: x@example.com' })).confirm();
    const { subject, html, recipients } = await mailbox.waitFor(sam.email, isConfirmation);

    expect(subject).toMatch(/^<b>\{dates\}<\/b> Bcc: x@example.com is confirmed/);
    expect(html).toContain('&lt;b&gt;{dates}&lt;/b&gt;');
    expect(html).not.toContain('<b>');
    expect(recipients).toEqual([sam.email]);
  });
});

describe('when the mail server refuses', () => {
  async function confirmationHeldUp(smtpCode = 451) {
    const [sam, ana] = [await signIn(url, 'Sam'), await server.signInByEmail('Ana')];
    const trip = await tripOf(sam, [ana]);
    server.holdClock();
    mailbox.refuse(ana.email, smtpCode);
    await trip.confirm();
    return { ana, trip };
  }

  async function afterRecovery(ana, laterMs = HOUR) {
    mailbox.refuse(ana.email, 0);
    server.skipAhead(laterMs);
    await server.delivered();
    return subjectsTo(ana);
  }

  test('for now, the mail is retried with a growing wait', async () => {
    const { ana } = await confirmationHeldUp();
    expect((await server.nextRetry('mail')).waitMs).toBeGreaterThanOrEqual(10_000);
    server.skipAhead(MINUTE);
    expect((await server.nextRetry('mail')).waitMs).toBeGreaterThanOrEqual(MINUTE + 20_000);
    expect(await afterRecovery(ana)).toEqual([expect.stringContaining('is confirmed')]);
  });

  test('for good, it is not retried', async () => {
    const { ana } = await confirmationHeldUp(550);
    await server.delivered();
    expect(await afterRecovery(ana)).toEqual([]);
  });

  test('a confirmation that has been reopened meanwhile is never sent', async () => {
    const { ana, trip } = await confirmationHeldUp();
    await server.nextRetry('mail');
    await trip.reopen();
    await server.nextRetry('mail');
    expect(await afterRecovery(ana)).toEqual(['Ski week: the dates are open again']);
  });

  test('someone who has left meanwhile hears nothing', async () => {
    const { ana, trip } = await confirmationHeldUp();
    await server.nextRetry('mail');
    await ana.must('POST', `${trip.path}/leave`);
    expect(await afterRecovery(ana)).toEqual([]);
  });
});

test('with two nodes at work, each mail goes once', async () => {
  const second = await startServer({ env: server.env });
  onTestFinished(() => second.stop());
  const members = await Promise.all(
    Array.from({ length: 20 }, (_, index) => server.signInByEmail(`Member ${index}`)),
  );
  await (await tripOf(await signIn(second.url, 'Sam'), members)).confirm();
  await server.delivered();
  expect(members.map((member) => subjectsTo(member).length)).toEqual(Array(20).fill(1));
});

test('a row that a crashed node had taken is delivered when its lease ends', async () => {
  const sam = await server.signInByEmail('Sam');
  const trip = await tripOf(sam);
  const now = server.context.now();
  await server.context.db
    .insertInto('outbox')
    .values({
      id: 'leased',
      lane: 'mail',
      type: 'nudge',
      userId: sam.id,
      groupId: trip.id,
      attempts: 1,
      dueAt: now + HOUR,
      createdAt: now,
    })
    .execute();
  await tripOf(await signIn(url, 'Ana'), [sam]);
  await eventually(server.outbox).toMatchObject([{ id: 'leased', attempts: 1 }]);

  server.skipAhead(HOUR);
  await server.delivered();
  expect(subjectsTo(sam)).toEqual(['Ski week: when can you go?']);
});

describe('reports', () => {
  test('a report reaches the operator, as text, and can be replied to', async () => {
    const [rude, ana] = [await signIn(url, '<i>Rude</i>'), await server.signInByEmail('Ana')];
    const trip = await tripOf(rude, [ana]);
    await ana.must('POST', `${trip.path}/report`, {
      message: 'Look at\nthis name',
      userId: rude.id,
    });

    const { text, html, replyTo } = await mailbox.waitFor(OPERATOR);
    for (const fact of [trip.id, ana.id, `<i>Rude</i> (${rude.id})`, 'this name'])
      expect(text).toContain(fact);
    expect(html).not.toContain('<i>');
    expect(replyTo.text).toBe(ana.email);
    expect(
      (await ana.call('POST', `${trip.path}/report`, { message: 'Hm', userId: 'nobody' })).body,
    ).toMatchObject({ code: 'not_found', field: 'userId' });
  });

  test('a server without a contact address says so', async () => {
    const bare = await startServer();
    onTestFinished(() => bare.stop());
    const sam = await signIn(bare.url, 'Sam');
    expect(
      (await sam.call('POST', `${(await tripOf(sam)).path}/report`, { message: 'Hello' })).status,
    ).toBe(409);
  });
});
