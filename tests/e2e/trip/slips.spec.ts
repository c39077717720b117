import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/fixtures.ts';
import { button, centreOf } from '../support/screens.ts';
import { fromMenu, sheet, skiWeek, TODAY } from './ski-week.ts';

test.use({ startsAt: TODAY });

async function stopClock(page: Page) {
  const now = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await page.clock.setSystemTime(now);
}

/** Two touches on one spot. The page's clock stands still, so a busy machine cannot part them. */
async function doubleTap(target: Locator, afterFirst: Locator) {
  const page = target.page();
  const { x, y, width, height } = (await target.boundingBox())!;
  const tap = () => page.touchscreen.tap(x + width * 0.75, y + height / 2);
  await stopClock(page);
  await tap();
  await expect(afterFirst).toBeVisible();
  await tap();
  await page.clock.resume();
}

test('a double tap neither takes an answer back nor deletes the trip', async ({ server, open }) => {
  const trip = await skiWeek(server.url);
  const page = await open(trip.path, { as: trip.sam, reducedMotion: 'reduce' });
  await button(page, 'Trip menu').click();
  await doubleTap(button(page, 'Delete trip'), button(page, 'Delete'));
  await button(page, 'Cancel').click();

  await doubleTap(button(page, 'I’m done'), button(page, /^Answered/));
  await expect(button(page, /^Answered/)).toBeVisible();
  await expect.poll(async () => (await trip.read()).members[0]!.answered).toBe(true);
});

test('text typed in a sheet is not lost without a question', async ({ server, open }) => {
  const trip = await skiWeek(server.url);
  const page = await open('/', { as: trip.sam });
  await page.getByTestId('trip-card').click();
  await fromMenu(page, /^People/);
  const friends = page.getByLabel('Who else do you expect?');
  await friends.fill('Finn');
  await button(sheet(page), /^Ana/).click();
  await button(page, 'Close').click();
  await expect(friends).toHaveValue('Finn');
  await button(page, 'Close').click();
  await button(page, 'Discard').click();

  await fromMenu(page, 'Party size and note');
  const note = page.getByRole('textbox', { name: 'Note' });
  await note.fill('Late on Friday');
  await Promise.all([
    page.waitForEvent('dialog').then((question) => question.dismiss()),
    page.evaluate(() => location.reload()),
  ]);
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(note).toHaveValue('Late on Friday');
  await expect(page).toHaveURL(trip.path);
  await page.goBack();
  await button(page, 'Discard').click();
  await expect(button(page, 'Create')).toBeVisible();
});

test('a sheet does not follow the browser’s Forward to another screen', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  const page = await open(trip.path, { as: trip.sam });
  await fromMenu(page, 'Edit trip');
  await expect(page).toHaveURL(`${trip.path}/edit`);
  await page.goBack();
  await button(page, 'Trip menu').click();
  await expect(sheet(page)).toBeVisible();
  await page.goForward();
  await expect(page.getByLabel('Trip name')).toBeVisible();
  await expect(sheet(page)).toHaveCount(0);
});

test('an arriving toast never covers the button below it', async ({ server, open }) => {
  const trip = await skiWeek(server.url);
  const page = await open(trip.path, { as: trip.sam });
  const done = button(page, 'I’m done');
  const { y, height } = (await done.boundingBox())!;
  const centre = await centreOf(done);
  await stopClock(page);
  await page.touchscreen.tap(centre.x, centre.y);
  const toast = page.getByRole('alert');
  for (let frame = 0; frame < 20; frame++) {
    const box = (await toast.boundingBox())!;
    expect(box.y >= y + height || box.y + box.height <= y, `frame ${frame}`).toBe(true);
    await page.clock.runFor(16);
  }
  await expect(toast).toBeInViewport();
});
