import { addDays, daysOf, windowOf } from '@tripspan/core';
import { signIn } from '../harness/api.ts';
import { createTrip, seedTrip, windowOfDays } from '../harness/seed.ts';
import { expect, test } from './support/fixtures.ts';
import { button, dayAt, openTab, pickDay } from './support/screens.ts';

const spanRows = async (page) => (await openTab(page, 'Best dates')).getByTestId('span-row');
const tripPath = (group) => `/trips/${group.id}`;

async function marksIn({ owner, path }) {
  const { marks } = await owner.must('GET', path);
  return marks.map(({ date, status }) => `${date} ${status}`).sort();
}

async function joinWith(page, code) {
  await button(page, 'Join').click();
  await page.getByLabel('Invite code').fill(code);
  await button(page, 'Join').click();
}

test('1. a new user signs in by email, sets a name and has no trips yet', async ({
  open,
  mailbox,
}) => {
  const page = await open('/');
  await page.getByLabel('Email').fill('Sam@Example.com ');
  await button(page, 'Continue').click();
  await page.getByLabel('Code').fill(await mailbox.codeFor('sam@example.com'));
  await page.getByLabel('Your name').fill('Sam');
  await button(page, 'Continue').click();
  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('2. a new group has a code, and 8 spans of 3 days in its 10', async ({ open, server }) => {
  const page = await open('/', { as: await signIn(server.url, 'Sam') });
  const { windowStart, windowEnd } = windowOfDays(10);
  await button(page, 'Create').click();
  await page.getByLabel('Trip name').fill('Ski week');
  await button(page, /^Date window/).click();
  await pickDay(page, windowStart);
  await pickDay(page, windowEnd);
  await button(page, /^Use /).click();
  await page.getByRole('textbox', { name: 'Trip length' }).fill('3');
  await page.getByRole('textbox', { name: 'Minimum headcount' }).fill('2');
  await button(page, 'Save').click();

  await expect(button(page, /^Share invite code/)).toHaveText(
    /^[A-HJ-NP-Z2-9]{3}\s?[A-HJ-NP-Z2-9]{3}$/,
  );
  await expect(await spanRows(page)).toHaveCount(8);
});

test('3. a code in lower case joins, and Everyone has 2 rows', async ({ open, server }) => {
  const group = await createTrip(await signIn(server.url, 'Sam'));
  const page = await open('/', { as: await signIn(server.url, 'Ana') });
  await joinWith(page, group.inviteCode.toLowerCase());
  const everyone = await openTab(page, 'Everyone');
  await expect(everyone.getByTestId('member-row')).toHaveText([/You/, /Sam/]);
});

test('4. an unknown code is not found, and joins nothing', async ({ open, server }) => {
  const ana = await signIn(server.url, 'Ana');
  const page = await open('/', { as: ana });
  await joinWith(page, 'ZZZZZZ');
  await expect(page.getByText('Code not found')).toBeVisible();
  expect(await ana.must('GET', '/groups')).toEqual({ groups: [] });
});

test('5. three taps cycle a day and leave no mark', async ({ open, server }) => {
  const trip = await seedTrip(server.url);
  const date = trip.group.windowStart;
  const day = dayAt(await open(tripPath(trip.group), { as: trip.owner }), date);
  for (const status of ['unavailable', 'maybe', 'free']) {
    await day.tap();
    await expect(day).toHaveAccessibleName(new RegExp(`, ${status}$`));
    await expect.poll(() => marksIn(trip)).toEqual(status === 'free' ? [] : [`${date} ${status}`]);
  }
});

test('6. one member’s marks reorder the other’s best dates', async ({ open, server }) => {
  const { group, people } = await seedTrip(server.url);
  const rows = await spanRows(await open(tripPath(group), { as: people[0] }));
  const ana = await open(tripPath(group), { as: people[1] });
  const days = daysOf(windowOf(group));
  for (const day of [days[0], days[4], days[4]]) await dayAt(ana, day).tap();

  const startingOn = (index) => new RegExp(`^\\w+,? ${Number(days[index].slice(8))}\\b`);
  await expect(rows).toHaveText([1, 5, 6, 7, 2, 3, 4, 0].map(startingOn));
  await expect(rows.first()).toContainText('2/2');
  await expect(rows.first()).not.toContainText(/\d maybe/);
  await expect(rows.nth(4)).toContainText('1 maybe');
  await expect(rows.last()).toContainText('1/2');
});

test('7. below the headcount, every span is "Not enough people" and cannot be confirmed', async ({
  open,
  server,
}) => {
  const { group, owner } = await seedTrip(server.url, { settings: { minHeadcount: 3 } });
  const page = await open(tripPath(group), { as: owner });
  const rows = await spanRows(page);
  await expect(rows.first()).toBeVisible();
  const heading = await page.getByRole('heading', { name: 'Not enough people' }).boundingBox();
  expect(heading.y).toBeLessThan((await rows.first().boundingBox()).y);
  await expect(rows).toHaveCount(8);
  await expect(page.getByText('Meets headcount')).toHaveCount(0);
  await rows.first().click();
  await expect(button(page, 'Confirm')).toBeDisabled();
});

test('8. confirming shows on both devices, and the member gets a push', async ({
  open,
  server,
}) => {
  const { group, people } = await seedTrip(server.url);
  const ana = await open('/healthz', { as: people[1], permissions: ['notifications'] });
  const stream = ana.waitForEvent('websocket', (socket) =>
    socket.url().endsWith('/users/me/stream'),
  );
  const pushes = [];
  const listening = stream.then((socket) => {
    socket.on('framereceived', ({ payload }) => pushes.push(JSON.parse(payload)));
  });
  await ana.goto('/');
  await listening;
  await expect(ana.getByText('Planning')).toBeVisible();

  const sam = await open(tripPath(group), { as: people[0] });
  await (await spanRows(sam)).first().click();
  await button(sam, 'Confirm').click();

  await expect(ana.getByRole('alert')).toContainText('Ski week');
  expect(pushes).toContainEqual(expect.objectContaining({ type: 'confirmed', groupId: group.id }));
  for (const page of [sam, ana]) {
    await expect(page.getByText('Confirmed', { exact: true }).first()).toBeVisible();
  }
});

test('9. a member’s menu has no Edit, Confirm or Delete', async ({ open, server }) => {
  const { group, people } = await seedTrip(server.url);
  const page = await open(tripPath(group), { as: people[1] });
  await button(page, 'Trip menu').click();
  await expect(button(page, 'Leave trip')).toBeVisible();
  await expect(button(page, /Edit|Confirm|Delete/)).toHaveCount(0);
});

test('10. marks made offline reach the other member within 10 seconds', async ({
  open,
  server,
}) => {
  const { group, people } = await seedTrip(server.url);
  const sam = await open(tripPath(group), { as: people[0] });
  const anasRow = button(await openTab(sam, 'Everyone'), /^Ana\b/);
  const ana = await open(tripPath(group), { as: people[1] });
  await dayAt(ana, group.windowEnd).waitFor();

  await ana.context().setOffline(true);
  await expect(ana.getByText("You're offline")).toBeVisible();
  for (const day of [group.windowStart, addDays(group.windowStart, 1)]) await dayAt(ana, day).tap();
  await expect(anasRow).toHaveAccessibleName(/0 days unavailable/);
  await ana.context().setOffline(false);
  await expect(anasRow).toHaveAccessibleName(/2 days unavailable/, { timeout: 10_000 });
});

test('11. deleting the owner’s account hands the group on and takes their marks', async ({
  open,
  server,
}) => {
  const trip = await seedTrip(server.url);
  const [sam, ana] = trip.people;
  await sam.must('PUT', `${trip.path}/marks/${trip.group.windowStart}`, { status: 'unavailable' });
  const page = await open('/', { as: sam });
  await button(page, 'Profile').click();
  await button(page, 'Delete account').click();
  await expect(button(page, 'Delete')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete').click();

  await expect(page.getByLabel('Email', { exact: true })).toBeVisible();
  expect(await ana.must('GET', trip.path)).toMatchObject({
    group: { ownerId: ana.id },
    members: [{ userId: ana.id, role: 'owner' }],
    marks: [],
  });
});
