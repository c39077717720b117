import { readFile } from 'node:fs/promises';
import { createTrip, snapshotOf } from '../../harness/seed.ts';
import { expect, test } from '../support/fixtures.ts';
import { button, openTab } from '../support/screens.ts';
import { sheet, skiWeek, spanRow, TODAY } from './ski-week.ts';

test.use({ startsAt: TODAY });

test('Confirm says what the headcount rests on, and needs a connection', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url, { minHeadcount: 3 });
  await trip.answer(trip.sam);
  await trip.answer(trip.ana, [1, 2, 3, 4, 5, 6, 7, 8, 9, 10], 'maybe');
  const page = await open(trip.path, { as: trip.sam });
  await openTab(page, 'Best dates');
  await spanRow(page, 'Mon 1 – Wed 3 Mar').click();
  await expect(sheet(page)).toContainText(
    'The headcount rests on 1 maybe and 1 person who hasn’t answered.',
  );
  await expect(sheet(page).getByRole('group', { name: 'Maybe' })).toContainText('Ana');
  await expect(sheet(page).getByRole('group', { name: 'Not answered' })).toContainText('Ben');

  await page.context().setOffline(true);
  await button(page, 'Confirm').click();
  await expect(sheet(page).getByRole('alert')).toContainText("You're offline");
  await page.context().setOffline(false);
  await expect(sheet(page).getByRole('status').filter({ hasText: 'offline' })).toHaveCount(0);
  await button(page, 'Retry').click();
  await expect(page.getByText('Confirmed', { exact: true })).toBeVisible();
  expect((await trip.read()).group.confirmedStart).toBe('2027-03-01');
});

test('only the owner is warned when the dates stop qualifying, and can reopen', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url, { minHeadcount: 3 });
  await trip.confirm();
  const [sam, ana] = [
    await open(trip.path, { as: trip.sam }),
    await open(trip.path, { as: trip.ana }),
  ];
  await expect(button(sam, /Fri 5 – Sun 7 Mar 3 going/)).toBeVisible();

  await trip.answer(trip.ben, [6]);
  await expect(sam.getByText('below the headcount: 2 can go, and you need 3')).toBeVisible();
  await expect(button(ana, /2 going/)).toBeVisible();
  await expect(ana.getByText('below the headcount')).toHaveCount(0);
  await expect(button(ana, 'Reopen')).toHaveCount(0);

  await button(sam, 'Reopen').click();
  await button(sheet(sam), 'Reopen').click();
  await expect(ana.getByText('Planning', { exact: true })).toBeVisible();
  await expect(sam.getByText('below the headcount')).toHaveCount(0);
});

test('confirmed dates go to a calendar, and block those days in another trip', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  const lisbon = await createTrip(trip.ana, {
    name: 'Lisbon',
    windowStart: '2027-03-06',
    windowEnd: '2027-03-10',
  });
  await trip.confirm();
  const page = await open(trip.path, { as: trip.ana });
  await button(page, /Save and share/).click();

  const downloading = page.waitForEvent('download');
  await button(page, /^Add to calendar/).click();
  const file = await downloading;
  expect(file.suggestedFilename()).toBe('Ski-week.ics');
  expect(await readFile(await file.path(), 'utf8')).toContain('DTEND;VALUE=DATE:20270308');

  const daysInLisbon = async () => (await snapshotOf(trip.ana, lisbon)).members[0]!.days;
  await button(page, 'Block in Lisbon').click();
  await expect.poll(daysInLisbon).toBe('uu...');
  await button(page, 'Undo in Lisbon').click();
  await expect.poll(daysInLisbon).toBe('.....');
});
