import { signIn } from '../../harness/api.ts';
import { createTrip } from '../../harness/seed.ts';
import { expect, test } from '../support/fixtures.ts';
import { button, dismissToast, openTab } from '../support/screens.ts';
import { fromMenu, sheet, skiWeek, spanRow, TODAY } from './ski-week.ts';

test.use({ startsAt: TODAY });

test('a member leaves, and their marks go with them', async ({ server, open }) => {
  const trip = await skiWeek(server.url);
  await trip.answer(trip.ben, [1]);
  const page = await open(trip.path, { as: trip.ben });
  await fromMenu(page, 'Leave trip');
  await button(page, 'Leave').click();
  await expect(page.getByText('No trips yet')).toBeVisible();
  const { members, marks } = await trip.sam.must('GET', trip.api);
  expect(members.map(({ displayName }) => displayName)).toEqual(['Sam', 'Ana']);
  expect(marks).toEqual([]);
});

test('the owner leaves only by naming a successor', async ({ server, open }) => {
  const trip = await skiWeek(server.url);
  const page = await open(trip.path, { as: trip.sam });
  await fromMenu(page, 'Leave trip');
  await expect(button(page, 'Hand over and leave')).toBeDisabled();
  await page.getByRole('radio', { name: 'Ben' }).click();
  await button(page, 'Hand over and leave').click();
  await expect(page.getByText('No trips yet')).toBeVisible();
  const { group, members } = await trip.read(trip.ana);
  expect([group.ownerId, members.length]).toEqual([trip.ben.id, 2]);
});

test('handing over moves the owner’s choices, and deleting asks first', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  const [sam, ana] = [
    await open(trip.path, { as: trip.sam }),
    await open(trip.path, { as: trip.ana }),
  ];
  await fromMenu(sam, 'Hand over');
  await sam.getByRole('radio', { name: 'Ana' }).click();
  await button(sam, 'Hand over').click();
  await expect(sheet(sam)).toHaveCount(0);
  await button(sam, 'Trip menu').click();
  await expect(button(sam, 'Leave trip')).toBeVisible();
  await expect(button(sam, /Edit|Delete/)).toHaveCount(0);

  await fromMenu(ana, 'Delete trip');
  await expect(sheet(ana)).toContainText('Delete “Ski week”?');
  await button(ana, 'Delete').click();
  await expect(ana.getByText('No trips yet')).toBeVisible();
  await expect(sam.getByText('You’re not in this trip')).toBeVisible();
});

test('the owner sets who must come, lists friends, and removes a member', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  const page = await open(trip.path, { as: trip.sam });
  await fromMenu(page, /^People/);
  await page.getByLabel('Who else do you expect?').fill('Finn, Gus , finn');
  await button(page, 'Add').click();
  await button(page, 'Remove Gus').click();
  await expect(button(page, 'Remove Gus')).toHaveCount(0);

  await button(sheet(page), /^Ana/).click();
  await page.getByRole('switch', { name: /Must come/ }).click();
  await expect(page.getByRole('switch')).toBeChecked();
  await button(page, 'Close').click();
  await button(sheet(page), /^Ben/).click();
  await button(page, 'Remove from trip').click();
  await button(page, 'Remove').click();
  await expect(sheet(page)).toContainText('2 members');

  const { group, members } = await trip.read();
  expect(group.expectedNames).toEqual(['Finn']);
  expect(group.inviteCode).not.toBe(trip.group.inviteCode);
  expect(members.map(({ required }) => required)).toEqual([false, true]);
});

test('a party counts as its people, and bad values are refused at their field', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  const page = await open(trip.path, { as: trip.ana });
  await fromMenu(page, 'Party size and note');
  const [size, note] = [
    page.getByRole('textbox', { name: 'Party size' }),
    page.getByRole('textbox', { name: 'Note' }),
  ];
  await size.fill('11');
  await button(page, 'Save').click();
  await expect(size).toHaveAccessibleDescription('Choose a number from 1 to 10.');
  await size.fill('4');
  await note.fill('x'.repeat(121));
  await button(page, 'Save').click();
  await expect(note).toHaveAccessibleDescription('Use at most 120 characters.');

  await note.fill('Late on <b>Friday</b>');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await openTab(page, 'Best dates');
  await expect(spanRow(page, 'Mon 1 – Wed 3 Mar')).toContainText('6/6');
  await spanRow(page, 'Mon 1 – Wed 3 Mar').click();
  await expect(sheet(page)).toContainText('Party of 4 · “Late on <b>Friday</b>”');
});

test('an owner who is alone is asked to invite, and controls the link', async ({
  server,
  open,
}) => {
  const sam = await signIn(server.url, 'Sam');
  const group = await createTrip(sam, { windowStart: '2027-03-01', windowEnd: '2027-03-10' });
  const page = await open(`/trips/${group.id}`, {
    as: sam,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(button(page, /^Share invite code/)).toHaveText(group.inviteCode);
  await button(page, 'Invite friends').click();
  await expect(page.getByRole('img', { name: 'QR code of the invite link' })).toBeVisible();
  await button(page, 'Share').click();
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain(`${group.inviteLink}\nOr enter the code ${group.inviteCode}`);
  await dismissToast(page);

  await page.getByRole('switch', { name: /Allow guests/ }).click();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await button(page, 'Replace code and link').click();
  await button(page, 'Replace').click();
  await expect(button(page, 'Copy link')).toBeVisible();
  const { group: now } = await sam.must('GET', `/groups/${group.id}`);
  expect(now.guestsAllowed).toBe(false);
  expect(now.inviteLink).not.toBe(group.inviteLink);
  await expect(sheet(page)).toContainText(now.inviteLink);
});
