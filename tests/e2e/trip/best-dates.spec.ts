import { snapshotOf } from '../../harness/seed.ts';
import { expect, test } from '../support/fixtures.ts';
import { button, openTab } from '../support/screens.ts';
import { sheet, skiWeek, spanRow, TODAY } from './ski-week.ts';

test.use({ startsAt: TODAY });

test('ten spans show by default, with a way to all of them and to distinct ones', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url, { windowEnd: '2027-03-15' });
  const page = await open(trip.path, { as: trip.ana });
  const rows = (await openTab(page, 'Best dates')).getByTestId('span-row');
  await expect(rows).toHaveCount(10);
  await expect(spanRow(page, 'Mon 1 – Wed 3 Mar')).toContainText('No maybes · 3 not answered');

  await button(page, 'Show all 13').click();
  await expect(async () => {
    await rows.last().scrollIntoViewIfNeeded();
    await expect(spanRow(page, 'Sat 13 – Mon 15 Mar')).toBeVisible({ timeout: 500 });
  }).toPass();

  await page.getByRole('checkbox', { name: 'Hide overlapping' }).click();
  await expect(rows).toHaveCount(5);
  await expect(spanRow(page, 'Thu 4 – Sat 6 Mar')).toBeVisible();
});

test('a span without someone who must come is greyed, says why, and cannot be confirmed', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  await trip.answer(trip.ben, [1]);
  await trip.sam.must('PATCH', `${trip.api}/members/${trip.ben.id}`, { required: true });
  const page = await open(trip.path, { as: trip.sam });
  await openTab(page, 'Best dates');

  await expect(page.getByRole('heading', { name: 'Not enough people' })).toBeVisible();
  const row = spanRow(page, 'Mon 1 – Wed 3 Mar');
  await expect(row).toContainText('Ben must come');
  await expect(row).toContainText('Ben misses only Monday');
  await row.click();
  await expect(sheet(page)).toContainText('Ben must come, but is unavailable on these dates.');
  await expect(button(sheet(page), 'Confirm')).toBeDisabled();
});

test('near misses go to whom they concern, and one tap frees the day in the way', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  await trip.answer(trip.ben, [3, 4, 5, 6, 7, 8, 9, 10]);
  const [ana, ben] = [
    await open(trip.path, { as: trip.ana }),
    await open(trip.path, { as: trip.ben }),
  ];
  const [anas, bens] = [await openTab(ana, 'Best dates'), await openTab(ben, 'Best dates')];

  await expect(anas).toContainText('One day shorter and all 3 can go');
  await expect(anas).not.toContainText('everyone can go');
  await expect(bens).toContainText('Free 3 March and everyone can go');
  await button(ben, 'Free it').click();
  await expect(spanRow(ana, 'Mon 1 – Wed 3 Mar')).toContainText('3/3');
  await expect(anas).not.toContainText('One day shorter');
});

test('a heart shows for everyone, changes no rank, and can be taken back', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  const [sam, ana] = [
    await open(trip.path, { as: trip.sam }),
    await open(trip.path, { as: trip.ana }),
  ];
  await openTab(sam, 'Best dates');
  await openTab(ana, 'Best dates');
  await spanRow(ana, 'Tue 2 – Thu 4 Mar').click();
  await expect(button(sheet(ana), 'Confirm')).toHaveCount(0);
  const heart = ana.getByRole('checkbox', { name: 'I prefer these' });
  await heart.click();

  const shown = spanRow(sam, 'Tue 2 – Thu 4 Mar').getByRole('img', { name: '1 heart' });
  await expect(shown).toBeVisible();
  await expect(sheet(ana)).toContainText('Ana prefers these dates');
  await expect(sam.getByTestId('span-row').first()).toContainText('Mon 1 – Wed 3 Mar');
  await heart.click();
  await expect(shown).toHaveCount(0);
});

test('the owner nudges the silent once a day, and gets text for the chat', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url, { expectedNames: ['Gus'], answerBy: '2027-01-29' });
  await trip.answer(trip.ana);
  const page = await open(trip.path, {
    as: trip.sam,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const tab = await openTab(page, 'Best dates');
  await expect(tab).toContainText('Ben hasn’t answered and counts as free. Gus hasn’t joined yet.');
  await expect(tab).toContainText('Answer by Fri 29 Jan');

  await button(page, 'Nudge').click();
  await button(page, 'Share this message').click();
  const copied = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(copied).toContain('Ben and Gus: we’re waiting');
  expect(await copied()).toContain(trip.group.inviteLink);

  await button(page, 'Send a reminder').click();
  await expect(button(page, 'Send a reminder')).toBeDisabled();
  expect((await snapshotOf(trip.sam, trip.group)).group.nudgedAt).not.toBeNull();
});

test('when no span fits, the tab says why', async ({ server, open }) => {
  const trip = await skiWeek(server.url, { windowEnd: '2027-03-04', startWeekdays: [6] });
  const tab = await openTab(await open(trip.path, { as: trip.sam }), 'Best dates');
  await expect(tab).toContainText('No dates fit the window');
  await expect(tab).toContainText('one of the chosen weekdays');
});
