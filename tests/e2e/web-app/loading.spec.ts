import { signIn } from '../../harness/api.ts';
import { createTrip } from '../../harness/seed.ts';
import { newAddress, signInByEmail } from '../account/steps.ts';
import { expect, test } from '../support/fixtures.ts';
import { button, dayAt } from '../support/screens.ts';

const MOST_SCRIPT_BYTES = 255_000;

test('an invite link reaches the calendar on less than 255 kB of JavaScript', async ({
  server,
  open,
}) => {
  const group = await createTrip(await signIn(server.url, 'Sam'));
  // The worker's download of the rest waits for a timer, which a slow machine could outlast.
  const page = await open(group.inviteLink, { serviceWorkers: 'block' });
  await page.evaluate(() => {
    new MutationObserver((_, observer) => {
      if (!document.querySelector('[data-testid=months] [role=button]')) return;
      performance.mark('calendar');
      observer.disconnect();
    }).observe(document.body, { childList: true, subtree: true });
  });
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana');
  await page.keyboard.press('Enter');
  await expect(dayAt(page, group.windowStart)).toBeVisible();
  await page.waitForLoadState('networkidle');

  const scripts = await page.evaluate(() => {
    const [shown] = performance.getEntriesByName('calendar');
    return (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ name, startTime }) => name.endsWith('.js') && startTime < shown!.startTime)
      .map(({ name, encodedBodySize }) => ({ name, bytes: encodedBodySize }));
  });
  const total = scripts.reduce((sum, { bytes }) => sum + bytes, 0);
  expect(scripts.filter(({ bytes }) => bytes === 0)).toEqual([]);
  expect(total, JSON.stringify(scripts)).toBeLessThan(MOST_SCRIPT_BYTES);
});

test('a screen that fails to load says so, and Retry brings it', async ({ server, open }) => {
  const page = await open('/', { as: await signIn(server.url, 'Sam'), serviceWorkers: 'block' });
  await page.route('**/ProfileScreen-*.js', (route) => route.abort());
  await button(page, 'Profile').click();
  await expect(page.getByRole('heading', { name: 'This didn’t load' })).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(button(page, 'Sign out')).toBeVisible();
  await expect(page).toHaveTitle('Profile · Tripspan');
});

test('an invite link survives a sign-in that has expired', async ({ server, mailbox, open }) => {
  const group = await createTrip(await signIn(server.url, 'Sam'));
  const ana = await signIn(server.url, 'Ana');
  const page = await open('/', { as: ana });
  await expect(page.getByText('No trips yet')).toBeVisible();
  await page.goto('/healthz');
  await ana.must('POST', '/auth/sign-out');

  await page.goto(group.inviteLink);
  await signInByEmail(page, mailbox, newAddress(), 'Ana');
  await button(page, 'Join as Ana').click();
  await expect(page).toHaveURL(`/trips/${group.id}`);
});
