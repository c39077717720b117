import { daysOf, weekdayOf, windowOf } from '@tripspan/core';
import { button, dayAt } from '../support/screens.ts';
import { expect, marked, test, watchBatches } from './fixtures.ts';

const LONGER_THAN_A_DOUBLE_TAP_MS = 1000;

/** A sheet that is still rising can make a scripted tap miss, and the second try would count. */
const STILL = { reducedMotion: 'reduce' } as const;

/** The text under every touch from now on. */
async function watchTaps(page) {
  await page.evaluate(() => {
    window.taps = [];
    addEventListener('touchstart', ({ target }) => window.taps.push(target.textContent), true);
  });
  return () => page.evaluate(() => window.taps);
}

async function joinByTouch(page) {
  await expect(page.getByRole('textbox')).toBeFocused();
  await page.keyboard.type('Sam');
  await button(page, /^Join/).tap();
}

test('"all but these 5 days" takes 7 taps from the link', async ({ createTrip, open }) => {
  const trip = await createTrip();
  const page = await open(trip.inviteLink, STILL);
  const taps = await watchTaps(page);
  const days = ['2027-03-02', '2027-03-09', '2027-03-13', '2027-03-24', '2027-03-31'];

  await joinByTouch(page);
  for (const day of days) await dayAt(page, day).tap();
  await button(page, 'I’m done').tap();

  await expect.poll(trip.memberNamed).toMatchObject({ answered: true });
  expect(await trip.marksOf()).toEqual(marked(days));
  expect(await taps()).toHaveLength(7);
});

test('"only at weekends" for a year takes 4 taps from the link', async ({ createTrip, open }) => {
  const trip = await createTrip({ windowEnd: '2028-02-28' });
  const page = await open(trip.inviteLink, STILL);
  const taps = await watchTaps(page);
  const batches = watchBatches(page);

  await joinByTouch(page);
  await button(page, 'Quick fill').tap();
  await button(page, 'Weekends only').tap();
  await button(page, 'I’m done').tap();

  const weekdays = daysOf(windowOf(trip)).filter((day) => weekdayOf(day) <= 5);
  await expect.poll(trip.memberNamed).toMatchObject({ answered: true });
  expect(await trip.marksOf()).toEqual(marked(weekdays));
  expect(batches[0]).toHaveLength(weekdays.length);
  expect(await taps()).toEqual(['Join', 'Quick fill', 'Weekends only', 'I’m done']);
});

test('past days and days outside the window cannot be marked', async ({
  createTrip,
  openCalendar,
}) => {
  const page = await openCalendar(
    await createTrip({ windowStart: '2026-11-10', windowEnd: '2027-02-10' }),
  );
  await expect(dayAt(page, '2027-01-20')).toBeInViewport();
  await expect(button(page, 'Wednesday 20 January, free')).toBeEnabled();
  await expect(button(page, 'Tuesday 19 January, free, in the past')).toBeDisabled();
  await expect(button(page, 'Thursday 11 February, outside the trip’s dates')).toBeDisabled();
});

test('an answer can be taken back, and a wider window asks about its new days', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip();
  const page = await openCalendar(trip);
  await button(page, 'I’m done').tap();
  await expect.poll(trip.memberNamed).toMatchObject({ answered: true });
  await page.clock.fastForward(LONGER_THAN_A_DOUBLE_TAP_MS);
  await button(page, /^Answered/).tap();
  await expect.poll(trip.memberNamed).toMatchObject({ answered: false });
  await page.clock.fastForward(LONGER_THAN_A_DOUBLE_TAP_MS);
  await button(page, 'I’m done').tap();
  await expect.poll(trip.memberNamed).toMatchObject({ answered: true });

  await trip.owner.must('PATCH', `/groups/${trip.id}`, { windowEnd: '2027-04-18' });
  await expect(page.getByText('New days: 12 – 18 Apr.')).toBeVisible();
  await expect(button(page, 'Monday 12 April, free, newly added')).toBeEnabled();
  await page.clock.fastForward(LONGER_THAN_A_DOUBLE_TAP_MS);
  await button(page, 'I’m done').tap();
  await expect.poll(trip.memberNamed).toMatchObject({ answered: true });
  await expect(page.getByText('New days')).toBeHidden();
});

test('the one person in the way is told which day to free', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip({ windowEnd: '2027-03-04' });
  const page = await openCalendar(trip);
  await dayAt(page, '2027-03-02').tap();
  await expect(page.getByText('Free 2 March and everyone can go')).toBeVisible();
  await button(page, 'Free it').tap();
  await expect(button(page, 'Tuesday 2 March, free')).toBeVisible();
  await expect(button(page, 'Best so far Mon 1 – Wed 3 Mar')).toBeVisible();
});

test('marks made offline are said to be safe and go out later, and no day moves', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip();
  const page = await openCalendar(trip);
  const place = await dayAt(page, '2027-03-02').boundingBox();
  await page.context().setOffline(true);
  await dayAt(page, '2027-03-02').tap();
  await dayAt(page, '2027-03-03').tap();
  await expect(page.getByText('2 changes saved here')).toBeVisible();
  await expect(page.getByText("You're offline")).toBeVisible();
  expect(await dayAt(page, '2027-03-02').boundingBox()).toEqual(place);
  await page.context().setOffline(false);
  await expect.poll(trip.marksOf).toEqual(marked(['2027-03-02', '2027-03-03']));
});

test('the grid is one tab stop, and keys reach and mark any day', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip();
  const page = await openCalendar(trip);
  await button(page, 'Quick fill').focus();
  await page.keyboard.press('Tab');
  await expect(dayAt(page, '2027-03-01')).toBeFocused();
  for (const key of [
    'ArrowLeft',
    'ArrowRight',
    'ArrowDown',
    'Enter',
    'PageDown',
    'Space',
    'Space',
  ]) {
    await page.keyboard.press(key);
  }
  await expect.poll(trip.marksOf).toEqual({ '2027-03-09': 'unavailable', '2027-04-09': 'maybe' });
  await page.keyboard.press('Tab');
  await expect(button(page, /^Best so far/)).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await expect(dayAt(page, '2027-04-09')).toBeFocused();

  await dayAt(page, '2027-03-03').click();
  await page.keyboard.press('Tab');
  await expect(button(page, /^Best so far/)).toBeFocused();
});

test('holidays of a chosen region show on their days, and stay chosen', async ({
  createTrip,
  openCalendar,
}) => {
  const page = await openCalendar(await createTrip());
  await button(page, 'Quick fill').tap();
  await button(page, 'Public holidays').tap();
  await expect(button(page, 'United Kingdom')).toBeInViewport();
  await page.getByLabel('Search countries').fill('germ');
  await button(page, 'Germany').tap();
  await button(page, 'Berlin').tap();
  await button(page, 'Done').tap();

  await expect(button(page, 'Friday 26 March, free, Good Friday')).toBeVisible();
  await page.reload();
  await expect(button(page, /^Monday 8 March, free, .*Women/)).toBeVisible();
  await expect(page.getByTestId('months').getByRole('link', { name: /CC BY-SA/ })).toBeAttached();
});
