import { expect, test } from '../support/fixtures.ts';
import { button, dayAt } from '../support/screens.ts';
import { skiWeek, TODAY } from '../trip/ski-week.ts';

test.use({ startsAt: TODAY });

for (const [locale, lang, tab, day, facts] of [
  ['de-AT', 'de', 'Mein Kalender', /^Dienstag, 2\. März, frei/, '3 Tage'],
  ['es-MX', 'es', 'Mi calendario', /^martes, 2 de marzo, libre/, '3 días'],
  ['fr-CA', 'fr', 'Mon agenda', /^mardi 2 mars, libre/, '3 jours'],
  ['pt-BR', 'pt', 'Minha agenda', /^terça-feira, 2 de março, livre/, '3 dias'],
] as const) {
  test(`a device set to ${locale} gets its own words and dates`, async ({ server, open }) => {
    const trip = await skiWeek(server.url);
    const page = await open(trip.path, { as: trip.ana, locale });
    await expect(page.getByRole('tab', { name: tab })).toBeVisible();
    await expect(dayAt(page, '2027-03-02')).toHaveAccessibleName(day);
    await expect(page.getByText(facts).first()).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', lang);
  });
}

test('a language chosen in Profile is fetched then, shows at once, and stays', async ({
  server,
  open,
}) => {
  const { sam } = await skiWeek(server.url);
  const page = await open('/profile', { as: sam, serviceWorkers: 'block' });
  const catalogs: string[] = [];
  page.on('request', (request) =>
    catalogs.push(...(request.url().match(/(?<=\/)(de|es|fr|pt)(?=-)/g) ?? [])),
  );
  await page.reload();
  await expect(page.getByText('model-translated')).toBeVisible();
  expect(catalogs).toEqual([]);

  await page.getByRole('radio', { name: 'Deutsch' }).click();
  await expect(button(page, 'Abmelden')).toBeVisible();
  await expect(page).toHaveTitle('Profil · Tripspan');
  expect(catalogs).toEqual(['de']);
  await expect.poll(async () => (await sam.must('GET', '/users/me')).locale).toBe('de');

  await page.goto('/');
  await expect(page.getByTestId('trip-card')).toHaveText(/In Planung.*3 Tage.*Du bist dran/);
});
