import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { seedTrip, windowOfDays } from '../../harness/seed.ts';
import { expect, LAPTOP, test } from '../support/fixtures.ts';
import { button, dayAt, openTab } from '../support/screens.ts';
import { fromMenu, sheet, skiWeek, TODAY } from './ski-week.ts';

test.use({ startsAt: TODAY });

const largeTrip = (url: string) =>
  seedTrip(url, {
    members: 50,
    marked: 0.3,
    answered: 40,
    settings: windowOfDays(365, '2027-02-01'),
  });

async function swipe(page: Page, x: number, y: number, dx: number, dy: number) {
  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let step = 1; step <= 10; step++) {
    const touchPoints = [{ x: x + (dx * step) / 10, y: y + (dy * step) / 10 }];
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('rows speak for themselves, list their days, and any span can be confirmed', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  await trip.answer(trip.ben, [2, 3, 6]);
  await trip.answer(trip.ana, [2], 'maybe');
  await trip.sam.must('POST', `${trip.api}/transfer`, { userId: trip.ana.id });
  const page = await open(trip.path, { as: trip.ana });
  const tab = await openTab(page, 'Everyone');

  await expect(tab.getByTestId('member-row')).toHaveText(['You', 'Sam', 'Ben']);
  await expect(button(tab, 'Sam, 0 days unavailable, 0 maybes, Not answered')).toBeVisible();
  await expect(button(tab, 'Tuesday 2 March, 1 free')).toBeVisible();
  await button(tab, 'Ben, 3 days unavailable, 0 maybes').click();
  await expect(sheet(page)).toContainText(/Tue 2 – Wed 3 Mar.*Sat 6 Mar/);
  await button(page, 'Close').click();

  const downloading = page.waitForEvent('download');
  await button(tab, 'Export as CSV').click();
  expect(await readFile(await (await downloading).path(), 'utf8')).toContain('Ben');

  const friday = (await button(tab, /^Friday 5 March/).boundingBox())!;
  await page.touchscreen.tap(friday.x + friday.width / 2, friday.y + friday.height + 60);
  await expect(tab.getByRole('status')).toContainText(
    'Fri 5 – Sun 7 Mar · 2/3Ben misses only Saturday',
  );
  await button(tab, 'Review').click();
  await button(page, 'Confirm').click();
  await expect(button(page, /^Fri 5 – Sun 7 Mar 2 going/)).toBeVisible();
});

test('in a full trip, swipes scroll the grid, the names stay level, and the last day is reached', async ({
  server,
  open,
}) => {
  const { group, owner } = await largeTrip(server.url);
  const page = await open(`/trips/${group.id}`, { as: owner });
  const tab = await openTab(page, 'Everyone');
  const [days, marks] = [tab.getByTestId('days'), tab.getByTestId('marks')];
  await expect(button(tab, /^You/)).toBeInViewport();
  const picked = await tab.getByRole('status').innerText();
  const before = await days.evaluate(({ scrollLeft }) => scrollLeft);

  await swipe(page, 350, 450, -200, 0);
  await expect.poll(() => days.evaluate(({ scrollLeft }) => scrollLeft)).toBeGreaterThan(before);
  await swipe(page, 150, 450, 200, 0);
  await expect(page.getByRole('tab', { name: 'Everyone' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  expect(await tab.getByRole('status').innerText()).toBe(picked);

  await marks.evaluate((scroller) => (scroller.scrollTop = scroller.scrollHeight));
  await expect(button(tab, /^Ivo N\./)).toBeInViewport();
  const bottomOf = async (selector) => {
    const { y, height } = await selector.boundingBox();
    return Math.round(y + height);
  };
  await expect
    .poll(async () => (await bottomOf(button(tab, /^Ivo N\./))) - (await bottomOf(marks)))
    .toBe(0);

  await expect(async () => {
    await button(tab, 'Next month')
      .click({ timeout: 500 })
      .catch(() => undefined);
    await expect(button(tab, /^Monday 31 January/)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
  expect(await marks.locator('svg').count()).toBeLessThanOrEqual(16);

  await fromMenu(page, /^People/);
  await expect(sheet(page)).toContainText('50 members · This trip is full');
  await expect(button(sheet(page), 'Invite friends')).toHaveCount(0);
});

test('the tabs and the grid are one tab stop each, and a hidden tab has none', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  const page = await open(trip.path, { as: trip.sam });
  await page.getByRole('tab', { name: 'My calendar' }).press('End');
  await expect(page.getByRole('tab', { name: 'Everyone' })).toBeFocused();
  await button(page, 'Export as CSV').focus();

  for (const [key, name] of [
    ['Tab', 'Next month'],
    ['Tab', /^Monday 1 March/],
    ['ArrowRight', /^Tuesday 2 March/],
    ['ArrowDown', /^You/],
    ['End', /^Ben/],
    ['Tab', 'Review'],
  ] as const) {
    await page.keyboard.press(key);
    await expect(button(page, name)).toBeFocused();
  }
  await expect(button(page, 'Quick fill')).toHaveCount(0);
});

test('a hidden tab holds still during taps, and catches up when it is shown', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  const page = await open(trip.path, { as: trip.sam });
  await expect((await openTab(page, 'Best dates')).getByTestId('span-row')).toHaveCount(8);
  await openTab(page, 'My calendar');
  const firstRow = page.getByTestId('span-row').first();
  await dayAt(page, '2027-03-01').tap();
  await expect.poll(async () => (await trip.read()).members[0]!.days).toBe('u.........');
  await expect(firstRow).toContainText('Mon 1 – Wed 3 Mar');
  await openTab(page, 'Best dates');
  await expect(firstRow).toContainText('Tue 2 – Thu 4 Mar');
});

test('the grid follows the best dates until it is scrolled', async ({ server, open }) => {
  const trip = await skiWeek(server.url, { windowEnd: '2027-04-30' });
  const tab = await openTab(await open(trip.path, { as: trip.sam }), 'Everyone');
  await expect(button(tab, /^Monday 1 March/)).toBeInViewport();
  await trip.answer(trip.ben, [3, 6, 9, 12, 15, 18, 21]);
  await expect(button(tab, /^Monday 22 March/)).toBeInViewport();

  await button(tab, 'Next month').click();
  await expect(tab.getByRole('heading')).toHaveText('April 2027');
  await trip.answer(trip.ben, [3], null);
  await expect(tab.getByRole('status')).toContainText('Mon 1 – Wed 3 Mar');
  await expect(button(tab, /^Thursday 1 April/)).toBeInViewport();
});

test('a wide screen shows the ranking change beside the calendar', async ({ server, open }) => {
  const trip = await skiWeek(server.url);
  const page = await open(trip.path, { as: trip.sam, ...LAPTOP });
  await dayAt(page, '2027-03-01').click();
  await expect(page.getByTestId('span-row').first()).toContainText('Tue 2 – Thu 4 Mar');
  await expect(page.getByRole('tab')).toHaveText(['Best dates', 'Everyone']);
});
