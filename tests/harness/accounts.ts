import { randomUUID } from 'node:crypto';
import { addDays, spanFrom, type NewGroup } from '@tripspan/core';
import { expect, onTestFinished, vi } from 'vitest';
import { apiAs, personOf, type Person } from './api.ts';
import { startMailbox } from './mailbox.ts';
import { createTrip } from './seed.ts';
import { startServer, type Env } from './server.ts';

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
  const server = await startServer({
    env: { SMTP_URL: mailbox.url, LOG_LEVEL: 'silent', ...env },
    now: () => Date.now() + aheadMs,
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
    /** Moves the clock on until the test ends. */
    skipAhead(ms: number) {
      aheadMs += ms;
      onTestFinished(() => void (aheadMs = 0));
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
    delivered: () => eventually(outbox).toEqual([]),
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
