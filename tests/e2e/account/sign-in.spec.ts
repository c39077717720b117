import { expect, test } from '../support/fixtures.ts';
import { button, dayAt } from '../support/screens.ts';
import { skiWeek, TODAY } from '../trip/ski-week.ts';
import { newAddress, signInByEmail } from './steps.ts';

test.use({ startsAt: TODAY });

test('mistakes show at their field, and any spelling of an address is one user', async ({
  mailbox,
  open,
}) => {
  const email = newAddress();
  const page = await open('/');
  const address = page.getByRole('textbox', { name: 'Email' });
  await address.fill('sam@');
  await button(page, 'Continue').click();
  await expect(address).toHaveAccessibleDescription(/Enter an email address/);
  await expect(button(page, /Apple|Google/)).toHaveCount(0);

  await address.fill(`${email.toUpperCase()} `);
  await address.press('Enter');
  const code = await mailbox.codeFor(email);
  const field = page.getByRole('textbox', { name: 'Code' });
  await field.fill(code === '000000' ? '111111' : '000000');
  await expect(field).toHaveAccessibleDescription(/That code isn’t right/);
  await field.fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  const name = page.getByRole('textbox', { name: 'Your name' });
  await name.fill('🎿'.repeat(31));
  await name.press('Enter');
  await expect(name).toHaveAccessibleDescription('Use at most 30 characters.');
  await name.fill('🎿 Zoë');
  await name.press('Enter');
  await expect(button(page, 'Profile')).toHaveText('🎿');

  const laptop = await open('/profile');
  await signInByEmail(laptop, mailbox, email);
  await expect(laptop.getByRole('textbox', { name: 'Your name' })).toHaveValue('🎿 Zoë');
});

test('a guest is warned before signing out, and brings their marks into an existing account', async ({
  server,
  mailbox,
  open,
}) => {
  const email = newAddress();
  const laptop = await open('/');
  await signInByEmail(laptop, mailbox, email, 'Gus');
  await expect(laptop.getByText('No trips yet')).toBeVisible();

  const trip = await skiWeek(server.url);
  const phone = await open(trip.group.inviteLink);
  await phone.getByRole('textbox', { name: 'Your name' }).fill('Gus');
  await phone.keyboard.press('Enter');
  await dayAt(phone, '2027-03-02').tap();
  await button(phone, 'Back').click();
  await expect(phone.getByTestId('trip-card')).toContainText('Ski week');
  await expect(button(phone, /Create|Join/)).toHaveCount(0);

  await button(phone, 'Profile').click();
  await button(phone, 'Sign out').click();
  await button(phone, 'Add a sign-in first').click();
  await signInByEmail(phone, mailbox, email);
  await expect(phone.getByText('Signed in by email')).toBeVisible();

  await button(laptop, 'Refresh').click();
  await laptop.getByTestId('trip-card').click();
  await expect(dayAt(laptop, '2027-03-02')).toHaveAccessibleName(/unavailable/);
  expect((await trip.read()).members).toHaveLength(4);
});

test('signing out asks about unsent marks, and leaves nothing for the next person', async ({
  server,
  mailbox,
  open,
}) => {
  const trip = await skiWeek(server.url);
  const page = await open('/', { as: trip.ana, serviceWorkers: 'block' });
  await page.route('**/marks', (route) => route.fulfill({ status: 500 }));
  await page.getByTestId('trip-card').click();
  await dayAt(page, '2027-03-02').tap();
  await button(page, 'Back').click();
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await button(page, 'Stay').click();
  await button(page, 'Sign out').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await page.unroute('**/marks');

  await signInByEmail(page, mailbox, newAddress(), 'Bea');
  await expect(page.getByText('No trips yet')).toBeVisible();
  await page.goto(trip.path);
  await expect(page.getByText('You’re not in this trip')).toBeVisible();
  expect((await trip.sam.must('GET', trip.api)).marks).toEqual([]);
});
