import { readFile } from 'node:fs/promises';
import { signIn } from '../../harness/api.ts';
import { expect, test } from '../support/fixtures.ts';
import { button } from '../support/screens.ts';
import { TODAY } from '../trip/ski-week.ts';

test.use({ startsAt: TODAY });

test('the name saves when its field is left, and choices outlast a reload', async ({
  server,
  open,
}) => {
  const sam = await signIn(server.url, 'Sam');
  const page = await open('/profile', { as: sam });
  await page.getByRole('textbox', { name: 'Your name' }).fill(' Samira ');
  await page.keyboard.press('Enter');
  await expect(page.getByText('Name saved')).toBeVisible();

  const downloading = page.waitForEvent('download');
  await button(page, 'Download my data').click();
  expect(await readFile(await (await downloading).path(), 'utf8')).toContain('"Samira"');

  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect.poll(async () => (await sam.must('GET', '/users/me')).locale).toBe('de');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
  await expect(page.locator('html')).toHaveCSS('color-scheme', 'dark');
});

test('an account is deleted only once DELETE is typed', async ({ server, open }) => {
  const sam = await signIn(server.url, 'Sam');
  const page = await open('/profile', { as: sam });
  await button(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DEL');
  await expect(button(page, 'Delete')).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete').click();
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
  await expect(page).toHaveURL('/');
  expect((await sam.call('GET', '/users/me')).status).toBe(401);
});
