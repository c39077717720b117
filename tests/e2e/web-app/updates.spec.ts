import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { signIn } from '../../harness/api.ts';
import { createTrip, snapshotOf } from '../../harness/seed.ts';
import { scratchDir, startServer } from '../../harness/server.ts';
import { test as base, expect } from '../support/fixtures.ts';
import { button, dayAt } from '../support/screens.ts';

/** A server with a copy of the web app, of which it can release a next version. */
const test = base.extend<{ site: { url: string; release(): void } }>({
  async site({ server: usual }, use) {
    const webDir = scratchDir();
    cpSync(usual.env.WEB_DIR!, webDir, { recursive: true });
    const server = await startServer({ env: { WEB_DIR: webDir } });
    const rewrite = (name: string, from: RegExp, to: string) =>
      writeFileSync(join(webDir, name), readFileSync(join(webDir, name), 'utf8').replace(from, to));
    await use({
      url: server.url,
      release() {
        rewrite('index.html', /<body>/, '<body data-release="next">');
        rewrite('sw.js', /(?<=url:"index.html",revision:")/, 'next');
      },
    });
    await server.stop();
  },
});

const installed = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

/** A page under test is always in front, so it is only told that it is not. */
function setHidden(page: Page, hidden: boolean): Promise<unknown> {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'hidden', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, hidden);
}

/** A new worker may wait for the old one to fall asleep, which Chromium won't allow under a debugger. */
async function expectNextRelease(page: Page): Promise<void> {
  const debugging = await page.context().newCDPSession(page);
  await debugging.send('ServiceWorker.enable');
  await expect(async () => {
    const isWaiting = await page.evaluate(
      async () => (await navigator.serviceWorker.ready).waiting !== null,
    );
    if (isWaiting) await debugging.send('ServiceWorker.stopAllWorkers');
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next', { timeout: 3000 });
  }).toPass({ timeout: 60_000 });
}

test('the installed app opens offline, and updates itself without losing a queued mark', async ({
  site,
  open,
}) => {
  const sam = await signIn(site.url, 'Sam');
  const group = await createTrip(sam);
  const page = await open(`/trips/${group.id}`, { as: sam, baseURL: site.url });
  const day = dayAt(page, group.windowStart);
  await expect(day).toBeVisible();
  await installed(page);

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await day.tap();
  await expect(page.getByText('1 change saved here')).toBeVisible();

  site.release();
  await page.context().route('**/marks', (route) => route.fulfill({ status: 503 }));
  await page.context().setOffline(false);
  await page.reload();
  await expectNextRelease(page);
  await expect(day).toHaveAccessibleName(/unavailable/);

  await page.context().unroute('**/marks');
  await expect.poll(async () => (await snapshotOf(sam, group)).members[0]!.days).toBe('u.........');
});

test('a new version waits until a form is saved and the user is away', async ({ site, open }) => {
  const page = await open('/trips/new', { as: await signIn(site.url, 'Sam'), baseURL: site.url });
  await installed(page);
  const name = page.getByRole('textbox', { name: 'Trip name' });
  await name.fill('Ski week');

  site.release();
  await setHidden(page, false);
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await setHidden(page, true);
  await setHidden(page, false);
  await expect(name).toHaveValue('Ski week');
  await button(page, 'Save').click();
  await expect(button(page, 'Quick fill')).toBeVisible();
  await expect(page.locator('body')).not.toHaveAttribute('data-release');

  await setHidden(page, true);
  await expectNextRelease(page);
  await expect(page.getByRole('heading', { name: 'Ski week' })).toBeVisible();
});

test('the worker keeps no answer of the API, and leaves the server’s pages alone', async ({
  server,
  open,
}) => {
  const sam = await signIn(server.url, 'Sam');
  const group = await createTrip(sam);
  const page = await open(`/trips/${group.id}`, { as: sam });
  await installed(page);
  await page.reload();
  await expect(dayAt(page, group.windowStart)).toBeVisible();

  const kept = await page.evaluate(async () => {
    const all = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return all.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(kept).toContain('/index.html');
  expect(kept.filter((path) => !/\.(html|js|css|woff2|svg|png|webmanifest)$/.test(path))).toEqual(
    [],
  );
  await page.goto('/privacy');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(/Privacy/);
});
