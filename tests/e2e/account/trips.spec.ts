import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { signIn } from '../../harness/api.ts';
import { createTrip, snapshotOf } from '../../harness/seed.ts';
import { scratchDir, startServer } from '../../harness/server.ts';
import { expect, test } from '../support/fixtures.ts';
import { button, dayAt } from '../support/screens.ts';
import { skiWeek, TODAY } from '../trip/ski-week.ts';

test.use({ startsAt: TODAY });

test('cards tell how each trip stands from one request, and finished ones move to Past', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  await trip.answer(trip.ben, [1]);
  const lisbon = await createTrip(trip.sam, {
    name: 'Lisbon',
    windowStart: '2027-01-21',
    windowEnd: '2027-01-31',
    minHeadcount: 1,
  });
  await trip.sam.must('POST', `/groups/${lisbon.id}/confirm`, {
    start: '2027-01-22',
    end: '2027-01-24',
  });
  const page = await open('/', { as: trip.sam });
  const cards = page.getByTestId('trip-card');

  await expect(cards).toHaveText([
    /Lisbon.*Confirmed.*21 – 31 Jan · 3 days.*Fri 22 – Sun 24 Jan.*1 person going/,
    /Ski week.*Planning.*Best so far 2 – 4 Mar.*1 of 3 answered.*Your turn/,
  ]);
  await expect(page.getByRole('heading', { name: 'Past' })).toHaveCount(0);

  const asked: string[] = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await page.clock.setSystemTime('2027-01-25T12:00:00Z');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Past' })).toBeVisible();
  await expect(cards).toHaveText([/Ski week/, /Lisbon.*1 person went/]);
  expect(asked.filter((path) => path.startsWith('/groups/'))).toEqual([]);
});

test('the address follows the screen, and the browser’s Back goes back', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  const page = await open('/', { as: trip.sam });
  await page.getByTestId('trip-card').click();
  await expect(page).toHaveURL(trip.path);
  await expect(page).toHaveTitle('Ski week · Tripspan');
  await page.goBack();
  await expect(button(page, 'Create')).toBeVisible();
  await page.goForward();
  await expect(button(page, 'Trip menu')).toBeVisible();
});

test('the installed app opens offline, and updates itself without losing a queued mark', async ({
  server: usual,
  open,
}) => {
  const webDir = scratchDir();
  cpSync(usual.env.WEB_DIR!, webDir, { recursive: true });
  const server = await startServer({ env: { WEB_DIR: webDir }, now: usual.context.now });
  const sam = await signIn(server.url, 'Sam');
  const group = await createTrip(sam, { windowStart: '2027-03-01', windowEnd: '2027-03-05' });
  const page = await open(`/trips/${group.id}`, { as: sam, baseURL: server.url });
  const day = dayAt(page, '2027-03-02');
  await expect(day).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByText("You're offline")).toBeVisible();
  await day.tap();
  await expect(day).toHaveAccessibleName(/unavailable/);

  const rewrite = (name: string, from: RegExp, to: string) =>
    writeFileSync(join(webDir, name), readFileSync(join(webDir, name), 'utf8').replace(from, to));
  rewrite('index.html', /<body>/, '<body data-release="next">');
  rewrite('sw.js', /(?<=url:"index.html",revision:")/, 'next');
  await page.context().route('**/marks', (route) => route.fulfill({ status: 503 }));
  await page.context().setOffline(false);
  await page.reload();
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await expect(day).toHaveAccessibleName(/unavailable/);

  await page.context().unroute('**/marks');
  await expect.poll(async () => (await snapshotOf(sam, group)).members[0]!.days).toBe('.u...');
  await page.goto('about:blank');
  await server.stop();
});
