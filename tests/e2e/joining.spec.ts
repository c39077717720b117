import { signIn } from '../harness/api.ts';
import { createTrip, seedTrip, snapshotOf } from '../harness/seed.ts';
import { expect, test } from './support/fixtures.ts';
import { button } from './support/screens.ts';

const namesIn = async ({ owner, group }) =>
  (await snapshotOf(owner, group)).members.map(({ displayName }) => displayName);

const expectCalendar = (page) => expect(button(page, 'Quick fill')).toBeVisible();

test('a link names its trip, questions a name that is taken, and brings a member back', async ({
  open,
  server,
}) => {
  const trip = await seedTrip(server.url);
  const page = await open(trip.group.inviteLink);
  await expect(page.getByRole('heading', { name: 'Ski week' })).toBeVisible();
  await button(page, 'Join').click();
  await expect(page.getByLabel('Your name')).toHaveAccessibleDescription('Enter a name.');

  await page.getByLabel('Your name').fill('ana');
  await button(page, 'Join').click();
  await button(page, 'That’s me').click();
  expect(await namesIn(trip)).toEqual(['Sam', 'Ana']);
  await button(page, 'Join').click();
  await button(page, 'I’m someone else').click();
  await expectCalendar(page);

  await page.goto(trip.group.inviteLink);
  await expectCalendar(page);
  expect(await namesIn(trip)).toEqual(['Sam', 'Ana', 'ana']);
});

test('with guests off, the link survives signing in and choosing a name', async ({
  open,
  server,
  mailbox,
}) => {
  const trip = await seedTrip(server.url, { settings: { guestsAllowed: false } });
  const page = await open(trip.group.inviteLink);
  await expect(page.getByText('This trip doesn’t take guests')).toBeVisible();
  await button(page, 'Sign in').click();
  await page.getByLabel('Email').fill('zoe@example.com');
  await button(page, 'Continue').click();
  await page.getByLabel('Code').fill(await mailbox.codeFor('zoe@example.com'));
  await page.getByLabel('Your name').fill('🎿 Zoë');
  await button(page, 'Continue').click();
  await button(page, 'Join as 🎿 Zoë').click();
  await expectCalendar(page);
});

test('a replaced link says so, and a code alone reveals nothing', async ({ open, server }) => {
  const { group, owner, path } = await seedTrip(server.url);
  const withoutSecret = await open(`/join/${group.inviteCode}`);
  await expect(withoutSecret.getByLabel('Email')).toBeVisible();
  await expect(withoutSecret.getByText('Ski week')).toHaveCount(0);

  await owner.must('POST', `${path}/invite`);
  const page = await open(group.inviteLink);
  await expect(page.getByText('This link no longer works')).toBeVisible();
});

test('a full trip says so, by link and by code', async ({ open, server }) => {
  const { group } = await seedTrip(server.url, { members: 50 });
  await expect((await open(group.inviteLink)).getByText('This trip is full')).toBeVisible();
  const page = await open(`/join/${group.inviteCode}`, { as: await signIn(server.url, 'Zoë') });
  await button(page, 'Join').click();
  await expect(page.getByLabel('Invite code')).toHaveAccessibleDescription(/This trip is full/);
});

test('a pasted message joins, once there is a connection', async ({ open, server }) => {
  const group = await createTrip(await signIn(server.url, 'Sam'));
  const page = await open('/join', { as: await signIn(server.url, 'Ana') });
  await page.getByLabel('Invite code').fill(`Come skiing! ${group.inviteLink} See you.`);
  await expect(page.getByLabel('Invite code')).toHaveValue(group.inviteCode);
  await page.context().setOffline(true);
  await button(page, 'Join').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await page.context().setOffline(false);
  await button(page, 'Retry').click();
  await expectCalendar(page);
});
