import { daysOf, windowOf } from '@tripspan/core';
import { signIn } from '../../harness/api.ts';
import { seededRandom } from '../../harness/random.ts';
import { sendMarks } from '../../harness/seed.ts';
import { button, dayAt } from '../support/screens.ts';
import { expect, marked, test } from './fixtures.ts';

/** Notes each day's tile and button that React renders, through the hook that its developer tools use. */
function watchRenders() {
  const DID_RENDER = 1;
  // Everyone has days too, which mount in the background at a moment of their own.
  function visit(fiber, inCalendar = false) {
    const before = fiber.alternate;
    const { day, status, isTabStop, testID } = fiber.memoizedProps ?? {};
    if (inCalendar && day && status && (!before || fiber.flags & DID_RENDER))
      window.rendered[isTabStop === undefined ? 'tiles' : 'buttons'].push(day);
    if (before?.child === fiber.child) return;
    for (let child = fiber.child; child; child = child.sibling)
      visit(child, inCalendar || testID === 'months');
  }
  window.rendered = { tiles: [], buttons: [] };
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (_, root) => visit(root.current),
  };
}

test('with 50 members and 365 days, 20 quick taps each show at once and render only their day', async ({
  server,
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip({ windowEnd: '2028-02-28' });
  const days = daysOf(windowOf(trip));
  const random = seededRandom(4280);
  for (let count = 2; count < 50; count++) {
    const friend = await signIn(server.url, `Friend ${count}`);
    await friend.must('POST', '/groups/join', { code: trip.inviteCode });
    const away = days.filter(() => random() < 0.3);
    await sendMarks(
      friend,
      trip,
      away.map((date) => ({ date, status: 'unavailable' })),
    );
  }
  const page = await openCalendar(trip);
  await page.addInitScript(watchRenders);
  await page.reload();
  await expect(dayAt(page, trip.windowEnd)).toBeAttached();
  const takeRenders = (part) => page.evaluate((part) => window.rendered[part].splice(0), part);
  expect(new Set(await takeRenders('buttons')).size).toBe(366);
  expect(new Set(await takeRenders('tiles')).size).toBe(365);

  const tapped = days.slice(0, 20);
  const labels = await page.evaluate(async (tapped) => {
    const labels = [];
    for (const day of tapped) {
      const cell = document.querySelector(`[id$="${day}"]`);
      cell.click();
      await Promise.resolve();
      labels.push(cell.ariaLabel);
    }
    return labels;
  }, tapped);
  expect(labels).toEqual(tapped.map(() => expect.stringMatching(/unavailable$/)));
  await expect.poll(trip.marksOf).toEqual(marked(tapped));

  await button(page, 'Monday 28 February, free').tap();
  await expect.poll(trip.marksOf).toEqual(marked([...tapped, trip.windowEnd]));
  for (const part of ['buttons', 'tiles'])
    expect(await takeRenders(part)).toEqual([...tapped, trip.windowEnd]);
});
