import { addDays, weekdayOf, windowOf } from '@tripspan/core';
import { signIn } from '../../harness/api.ts';
import { seedTrip, windowOfDays } from '../../harness/seed.ts';
import { expect, test } from '../support/fixtures.ts';
import { button, openTab } from '../support/screens.ts';

test('a Retry goes once the save has worked, so it cannot make a second trip', async ({
  open,
  server,
}) => {
  const page = await open('/trips/new', {
    as: await signIn(server.url, 'Sam'),
    serviceWorkers: 'block',
  });
  await page.getByRole('textbox', { name: 'Trip name' }).fill('Lisbon');
  await page.route('/groups', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await button(page, 'Save').click();
  await expect(button(page, 'Retry')).toBeVisible();

  await page.unrouteAll();
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Lisbon' })).toBeVisible();
  expect(await button(page, 'Retry').count()).toBe(0);
});

test('after the window widens, only spans with new days count people as silent', async ({
  open,
  server,
}) => {
  const { owner, path, group } = await seedTrip(server.url, { days: 3, answered: 2 });
  await owner.must('PATCH', path, { windowEnd: addDays(group.windowEnd, 1) });
  const rows = (
    await openTab(await open(`/trips/${group.id}`, { as: owner }), 'Best dates')
  ).getByTestId('span-row');
  await expect(rows).toHaveCount(2);
  await expect(rows.filter({ hasText: '2 not answered' })).toHaveCount(1);
});

test('a confirmed trip with no other span left shows its dates, and who never answered', async ({
  open,
  server,
}) => {
  const { owner, path, group } = await seedTrip(server.url, { days: 3, answered: 1 });
  await owner.must('POST', `${path}/confirm`, windowOf(group));
  const otherWeekday = weekdayOf(group.windowEnd);
  await owner.must('PATCH', path, { startWeekdays: [otherWeekday] });

  const page = await open(`/trips/${group.id}`, { as: owner });
  await expect(button(page, /2 going · 1 not answered/)).toBeVisible();
  await expect((await openTab(page, 'Best dates')).getByTestId('span-row')).toHaveCount(1);
});

test('a span that an edit leaves outside the window no longer says who can go', async ({
  open,
  server,
}) => {
  const { owner, path, group } = await seedTrip(server.url);
  const page = await open(`/trips/${group.id}`, { as: owner });
  await (await openTab(page, 'Best dates')).getByTestId('span-row').first().click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('2 of 2 can go');

  await owner.must('PATCH', path, windowOfDays(10, addDays(group.windowEnd, 1)));
  await expect(sheet).toContainText('outside the trip’s window');
  await expect(sheet).not.toContainText('can go');
  await expect(button(sheet, 'Confirm')).toHaveCount(0);
});
