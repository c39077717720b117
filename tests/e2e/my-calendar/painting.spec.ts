import { setTimeout } from 'node:timers/promises';
import { daysOf } from '@tripspan/core';
import { LAPTOP } from '../support/fixtures.ts';
import { button, centreOf, dayAt } from '../support/screens.ts';
import { expect, marked, quickFill, test, watchBatches } from './fixtures.ts';

const LONGER_THAN_A_HOLD_MS = 500;

const march = (from, to) => daysOf({ start: '2027-03-01', end: '2027-03-31' }).slice(from - 1, to);

/** Real touches, which the browser may take for scrolling. */
async function fingerOn(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    /** Sent without waiting in between, since on a busy machine a wait would turn it into a hold. */
    async swipe(from, to) {
      const steps = [0.25, 0.5, 0.75, 1].map((share) => ({
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
      }));
      await Promise.all([
        send('touchStart', from),
        ...steps.map((step) => send('touchMove', step)),
      ]);
      await setTimeout(LONGER_THAN_A_HOLD_MS);
      await send('touchEnd');
    },
    /** Down and up at once, with any number of fingers. */
    dab: (...points) => Promise.all([send('touchStart', ...points), send('touchEnd')]),
    async hold(day) {
      await send('touchStart', await centreOf(dayAt(page, day)));
      await expect(dayAt(page, day)).toHaveAccessibleName(/unavailable/);
    },
    moveTo: (point) => send('touchMove', point),
    lift: () => send('touchEnd'),
  };
}

const scrollTopOf = (page) => page.getByTestId('months').evaluate((list) => list.scrollTop);

test('hold and drag paints a range as one batch, which Undo takes back', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip();
  const page = await openCalendar(trip);
  await dayAt(page, '2027-03-12').tap();
  await dayAt(page, '2027-03-12').tap();
  await expect.poll(trip.marksOf).toEqual({ '2027-03-12': 'maybe' });
  const batches = watchBatches(page);
  const finger = await fingerOn(page);

  await finger.hold('2027-03-25');
  await finger.moveTo(await centreOf(dayAt(page, '2027-03-17')));
  await finger.moveTo(await centreOf(dayAt(page, '2027-03-09')));
  await finger.lift();
  await expect.poll(trip.marksOf).toEqual(marked(march(9, 25)));
  expect(batches).toHaveLength(1);
  expect(await scrollTopOf(page)).toBe(0);

  await button(page, 'Undo').tap();
  await expect.poll(trip.marksOf).toEqual({ '2027-03-12': 'maybe' });
});

test('a slow tap cycles once', async ({ createTrip, openCalendar }) => {
  const trip = await createTrip();
  const page = await openCalendar(trip);
  const finger = await fingerOn(page);
  await finger.hold('2027-03-09');
  await finger.lift();
  await dayAt(page, '2027-03-10').tap();
  await expect.poll(trip.marksOf).toEqual(marked(march(9, 10)));
});

test('a drag that rests at the edge scrolls on, up to the last day', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip({ windowEnd: '2027-06-15' });
  const page = await openCalendar(trip);
  const finger = await fingerOn(page);
  const list = await page.getByTestId('months').boundingBox();
  await finger.hold('2027-03-29');
  await finger.moveTo({ x: 200, y: list.y + list.height - 2 });
  await expect(dayAt(page, '2027-06-15')).toHaveAccessibleName(/unavailable/);
  await finger.lift();
  await expect
    .poll(trip.marksOf)
    .toEqual(marked(daysOf({ start: '2027-03-29', end: '2027-06-15' })));
});

test('scrolling and swiping never mark', async ({ createTrip, openCalendar }) => {
  const trip = await createTrip({ windowEnd: '2027-09-30' });
  const page = await openCalendar(trip);
  const finger = await fingerOn(page);
  const from = await centreOf(dayAt(page, '2027-03-25'));
  await finger.swipe(from, { x: from.x - 120, y: from.y });
  await finger.swipe(from, { x: from.x, y: from.y - 200 });
  await expect.poll(() => scrollTopOf(page)).toBeGreaterThan(100);

  await button(page, 'I’m done').tap();
  await expect.poll(trip.memberNamed).toMatchObject({ answered: true });
  expect(await trip.marksOf()).toEqual({});
});

test('a pinch marks nothing, and a tap marks once whether or not the list has just moved', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip({ windowEnd: '2027-09-30' });
  const page = await openCalendar(trip);
  const finger = await fingerOn(page);
  const [ninth, eleventh] = await Promise.all(
    ['2027-03-09', '2027-03-11'].map((day) => centreOf(dayAt(page, day))),
  );
  await finger.dab(ninth, eleventh);
  await finger.dab(eleventh);
  await page.getByTestId('months').evaluate((list) => {
    list.scrollTop = 5;
    return new Promise((scrolled) => list.addEventListener('scroll', scrolled));
  });
  await finger.dab(ninth);

  await button(page, 'I’m done').tap();
  await expect.poll(trip.memberNamed).toMatchObject({ answered: true });
  expect(await trip.marksOf()).toEqual(marked(['2027-03-09', '2027-03-11']));
});

test('a mouse drags or shift-clicks, and Escape drops a drag', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip();
  const page = await openCalendar(trip, LAPTOP);
  async function dragOver(from, to) {
    await dayAt(page, from).hover();
    await page.mouse.down();
    await dayAt(page, to).hover();
  }
  await dragOver('2027-03-02', '2027-03-10');
  await page.mouse.up();
  await dragOver('2027-03-12', '2027-03-14');
  await page.keyboard.press('Escape');
  await page.mouse.up();
  await dayAt(page, '2027-03-20').dblclick();
  await dayAt(page, '2027-03-23').click({ modifiers: ['Shift'] });
  await expect
    .poll(trip.marksOf)
    .toEqual({ ...marked(march(2, 10)), ...marked(march(20, 23), 'maybe') });
});

test('two taps mark a range without any drag', async ({ createTrip, openCalendar }) => {
  const trip = await createTrip();
  const page = await openCalendar(trip);
  await quickFill(page, 'A range of days');
  await dayAt(page, '2027-03-05').tap();
  await expect(page.getByText('From 5 March. Now tap the last day.')).toBeVisible();
  await dayAt(page, '2027-03-16').tap();
  await expect.poll(trip.marksOf).toEqual(marked(march(5, 16)));
});

test('"I can only do these days" crosses out the rest, once saved', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip({ windowEnd: '2027-03-10' });
  const page = await openCalendar(trip);
  const batches = watchBatches(page);
  await quickFill(page, 'I can only do these days');
  for (const day of march(4, 6)) await dayAt(page, day).tap();
  await button(page, 'Save 3 days').tap();
  await expect.poll(trip.marksOf).toEqual(marked([...march(1, 3), ...march(7, 10)]));
  expect(batches).toHaveLength(1);
});

test('picked days and the place in the list outlast a turned tablet and an edit', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip({ windowEnd: '2027-09-29' });
  const page = await openCalendar(trip, { viewport: { width: 820, height: 1180 } });
  await quickFill(page, 'I can only do these days');
  const day = dayAt(page, '2027-06-15');
  await day.evaluate((element) => element.scrollIntoView());
  await day.tap();

  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(page.getByRole('tab')).toHaveCount(2);
  await expect(button(page, 'Save 1 day')).toBeVisible();
  await expect(day).toBeInViewport();

  await trip.owner.must('PATCH', `/groups/${trip.id}`, { windowEnd: '2027-09-30' });
  await expect(dayAt(page, '2027-09-30')).toBeEnabled();
  await button(page, 'Save 1 day').tap();
  const all = daysOf({ start: trip.windowStart, end: '2027-09-30' });
  await expect.poll(trip.marksOf).toEqual(marked(all.filter((other) => other !== '2027-06-15')));
});

test('months and weekdays are filled, and Clear all can be undone', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip();
  const page = await openCalendar(trip);
  await quickFill(page, 'Whole months');
  await page.getByRole('checkbox', { name: 'March 2027' }).tap();
  await button(page, 'Apply').tap();
  await quickFill(page, 'Certain weekdays');
  await page.getByRole('checkbox', { name: 'Friday' }).tap();
  await page.getByRole('radio', { name: 'Maybe' }).tap();
  await button(page, 'Apply').tap();
  const filled = { ...marked(march(1, 31)), ...marked(['2027-04-02', '2027-04-09'], 'maybe') };
  await expect.poll(trip.marksOf).toEqual(filled);

  await quickFill(page, 'Clear all');
  await expect.poll(trip.marksOf).toEqual({});
  await button(page, 'Undo').tap();
  await expect.poll(trip.marksOf).toEqual(filled);
});

test('marks are copied from another trip that shares days', async ({
  createTrip,
  openCalendar,
}) => {
  const lisbon = await createTrip({ name: 'Lisbon', windowStart: '2027-02-20' });
  const trip = await createTrip();
  const page = await openCalendar(lisbon);
  for (const day of ['2027-02-27', '2027-03-02']) await dayAt(page, day).tap();
  await expect.poll(lisbon.marksOf).toEqual(marked(['2027-02-27', '2027-03-02']));

  await page.goto(trip.inviteLink);
  await button(page, /^Join/).tap();
  await quickFill(page, 'Copy from another trip');
  await button(page, /^Lisbon/).tap();
  await expect.poll(trip.marksOf).toEqual(marked(['2027-03-02']));
});
