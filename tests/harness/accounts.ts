import { randomUUID } from 'node:crypto';
import { addDays, spanFrom, type NewGroup } from '@tripspan/core';
import { sql } from 'kysely';
import { expect, onTestFinished, vi } from 'vitest';
import { apiAs, openStream, personOf, type Person } from './api.ts';
import { startMailbox } from './mailbox.ts';
import { createTrip } from './seed.ts';
import { startServer, type Env, type TestServer } from './server.ts';

type Failure = { lane?: string; retryAt: number };

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

export const eventually = <Value>(read: () => Value) =>
  expect.poll(read, { timeout: 30_000, interval: 20 });

export const newEmail = (domain = 'example.com') => `${randomUUID().slice(0, 8)}@${domain}`;

/** A server with a mailbox and a clock that can be moved on. */
export async function startMailServer(env: Env = {}) {
  const mailbox = await startMailbox();
  let aheadMs = 0;
  let heldAt: number | null = null;
  const server = await startServer({
    env: { SMTP_URL: mailbox.url, LOG_LEVEL: 'silent', PROVIDER_TIMEOUT_MS: '60000', ...env },
    now: () => (heldAt ?? Date.now()) + aheadMs,
  });
  const { url, context } = server;
  const warnings = vi.spyOn(context.log, 'warn');
  const outbox = () => context.db.selectFrom('outbox').selectAll().execute();

  /** The body of an exchange, for an address whose code has been typed. */
  async function proveEmail(email: string, api = apiAs(url)) {
    await api.must('POST', '/auth/email/start', { email });
    const { token } = await api.must('POST', '/auth/email/verify', {
      email,
      code: await mailbox.codeFor(email),
    });
    return { provider: 'email', token };
  }

  async function exchange(credential: object, displayName?: string) {
    const person = personOf(url, await apiAs(url).must('POST', '/auth/exchange', credential));
    if (displayName) await person.must('PATCH', '/users/me', { displayName });
    return person;
  }

  return {
    ...server,
    mailbox,
    nobody: apiAs(url),
    outbox,
    proveEmail,
    exchange,
    async signInByEmail(displayName?: string, email = newEmail()) {
      return { ...(await exchange(await proveEmail(email), displayName)), email };
    },
    /** Until the test ends, only `skipAhead` moves the clock. */
    holdClock() {
      heldAt = Date.now();
      onTestFinished(() => void (heldAt = null));
    },
    /** Moves the clock on until the test ends. */
    skipAhead(ms: number) {
      aheadMs += ms;
      onTestFinished(async () => {
        // A row written ahead would not be due once the clock is back.
        await eventually(outbox).toEqual([]);
        aheadMs = 0;
      });
      context.bus.publish({ type: 'outboxWork' });
    },
    /** Waits until a failed attempt is back in the outbox, and gives its row with the wait that was set. */
    async nextRetry(lane: string) {
      const failure = () =>
        warnings.mock.calls
          .map(([details]) => details as Failure)
          .find((details) => details.lane === lane);
      await eventually(failure).toBeDefined();
      const { retryAt } = failure()!;
      const waiting = async () => (await outbox()).find(({ dueAt }) => dueAt === retryAt);
      await eventually(waiting).toBeDefined();
      warnings.mockClear();
      const row = (await waiting())!;
      return { ...row, waitMs: row.dueAt - row.createdAt };
    },
    async delivered() {
      await eventually(outbox).toEqual([]);
      warnings.mockClear();
    },
    async stop() {
      await server.stop();
      await mailbox.stop();
    },
  };
}

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;

/** A ten-day window in which any three days can be confirmed. */
export async function tripOf(
  owner: Person,
  members: Person[] = [],
  settings: Partial<NewGroup> = {},
) {
  const group = await createTrip(owner, { minHeadcount: 1, ...settings }, members);
  const path = `/groups/${group.id}`;
  return {
    ...group,
    path,
    /** The nth day of the window, from 0. */
    day: (offset: number) => addDays(group.windowStart, offset),
    confirm: (start = group.windowStart) =>
      owner.must('POST', `${path}/confirm`, spanFrom(start, group.tripLength)),
    reopen: () => owner.must('POST', `${path}/reopen`),
  };
}

export async function joinAsGuest(
  url: string,
  inviteLink: string,
  displayName: string,
  more = {},
): Promise<Person> {
  return personOf(
    url,
    await apiAs(url).must('POST', '/auth/guest', { inviteLink, displayName, ...more }),
  );
}

/** Every row of every table, as text. */
export async function dumpOf({
  context: { db },
}: Pick<TestServer, 'context'>): Promise<Record<string, string[]>> {
  const dump = {};
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    dump[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return dump;
}

/** A user's stream, once it is sure to be listening. */
export async function listenForNotices(
  { url, context }: Pick<TestServer, 'url' | 'context'>,
  person: Person,
) {
  const { messages } = await openStream(url, '/users/me/stream', person.token);
  const notices = () => messages.filter(({ groupId }) => groupId !== 'probe');

  /** Sends a probe down the stream, behind whatever is already on its way. */
  async function catchUp() {
    const notice = { type: 'nudge', groupId: 'probe', title: randomUUID(), body: '' } as const;
    await eventually(() => {
      const arrived = messages.some(({ title }) => title === notice.title);
      if (!arrived)
        context.bus.publish({ type: 'notice', userId: person.id, exceptSignInId: null, notice });
      return arrived;
    }).toBe(true);
  }

  await catchUp();
  return {
    notices,
    types: () => notices().map(({ type }) => type),
    /** Takes every notice that has been delivered so far. */
    async drain() {
      await catchUp();
      const taken = notices();
      messages.length = 0;
      return taken;
    },
  };
}
