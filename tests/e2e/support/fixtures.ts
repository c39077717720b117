import { expect, test as base, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Person } from '../../harness/api.ts';
import { startMailbox, type Mailbox } from '../../harness/mailbox.ts';
import { startServer, type TestServer } from '../../harness/server.ts';
import { storeSignIn } from './stored-sign-in.ts';

export { expect };

export const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };
export const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false, isMobile: false };

export interface Device extends BrowserContextOptions {
  /** Signed in as this person; otherwise a fresh install. */
  as?: Person;
}

interface Fixtures {
  /** Opens a path or link on a new device: by default a phone in Berlin, set to British English. */
  open(path: string, device?: Device): Promise<Page>;
}

interface WorkerFixtures {
  /** An instant to which the clocks of the server and the browsers are set, for tests that name dates. */
  startsAt: string | null;
  mailbox: Mailbox;
  server: TestServer;
}

/** A test fails on any page error or content security violation, on any of its devices. */
export const test = base.extend<Fixtures, WorkerFixtures>({
  startsAt: [null, { scope: 'worker', option: true }],

  mailbox: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const mailbox = await startMailbox();
      await use(mailbox);
      await mailbox.stop();
    },
    { scope: 'worker' },
  ],

  server: [
    async ({ mailbox, startsAt }, use) => {
      const shiftMs = startsAt ? Date.parse(startsAt) - Date.now() : 0;
      const server = await startServer({
        env: { SMTP_URL: mailbox.url, MAIL_FROM: 'Tripspan <trips@example.com>' },
        now: () => Date.now() + shiftMs,
      });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  async open({ browser, server, startsAt }, use) {
    const pages: Page[] = [];
    const faults: string[] = [];
    await use(async (path, { as, ...device } = {}) => {
      const context = await browser.newContext({
        ...PHONE,
        baseURL: server.url,
        locale: 'en-GB',
        timezoneId: 'Europe/Berlin',
        ...device,
      });
      context.on('weberror', (fault) => faults.push(fault.error().stack ?? String(fault.error())));
      context.on('console', (message) => {
        if (/Content.Security.Policy/i.test(message.text())) faults.push(message.text());
      });
      if (startsAt) await context.clock.setSystemTime(server.context.now());
      const page = await context.newPage();
      pages.push(page);
      if (as) await storeSignIn(page, as.token);
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(faults).toEqual([]);
  },
});
