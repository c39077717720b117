import { button, dayAt, openTab } from '../support/screens.ts';
import { expect, marked, test, watchBatches } from './fixtures.ts';

const enabledDays = (page) => page.getByTestId('months').getByRole('button', { disabled: false });

const spansListed = async (page) => (await openTab(page, 'Best dates')).getByTestId('span-row');

test('a day marked in Berlin is the same day in every zone', async ({
  createTrip,
  openCalendar,
}) => {
  const trip = await createTrip({ windowStart: '2027-07-01', windowEnd: '2027-07-10' });
  const berlin = await openCalendar(trip);
  await button(berlin, 'Friday 2 July, free').tap();
  await expect.poll(trip.marksOf).toEqual(marked(['2027-07-02']));

  for (const timezoneId of ['America/Los_Angeles', 'Pacific/Kiritimati', 'Pacific/Pago_Pago']) {
    const page = await openCalendar(trip, { timezoneId }, timezoneId);
    await button(page, 'Friday 2 July, free').tap();
    await expect.poll(() => trip.marksOf(timezoneId)).toEqual(marked(['2027-07-02']));
    await expect(button(page, 'Friday 2 July, unavailable')).toHaveText('2');
    await expect(button(page, 'Best so far Sat 3 – Mon 5 Jul')).toBeVisible();
    await page.close();
  }
});

test('a clock change neither adds a day nor loses one', async ({ createTrip, openCalendar }) => {
  const page = await openCalendar(
    await createTrip({ windowStart: '2027-10-29', windowEnd: '2027-11-02' }),
  );
  await expect(enabledDays(page)).toHaveText(['29', '30', '31', '1', '2']);
  await expect(await spansListed(page)).toHaveText([
    /Fri 29 – Sun 31 Oct/,
    /Sat 30 Oct – Mon 1 Nov/,
    /Sun 31 Oct – Tue 2 Nov/,
  ]);
});

test('a window runs across the year’s end', async ({ createTrip, openCalendar }) => {
  const page = await openCalendar(
    await createTrip({ windowStart: '2027-12-27', windowEnd: '2028-01-03' }),
  );
  await expect(enabledDays(page)).toHaveCount(8);
  await expect(page.getByRole('heading', { name: 'January 2028' })).toBeAttached();
  await button(page, 'Friday 31 December, free').tap();
  await expect(await spansListed(page)).toHaveText([
    /Mon 27.*2\/2/,
    /Tue 28.*2\/2/,
    /Sat 1.*2\/2/,
    /Wed 29.*1\/2/,
    /Thu 30.*1\/2/,
    /Fri 31.*1\/2/,
  ]);
});

for (const [locale, column] of [
  ['de-DE', 7],
  ['en-US', 1],
] as const) {
  test(`in ${locale}, 1 August 2027 is in column ${column}`, async ({
    createTrip,
    openCalendar,
  }) => {
    const trip = await createTrip({ windowStart: '2027-08-01', windowEnd: '2027-08-31' });
    const first = dayAt(await openCalendar(trip, { locale }), '2027-08-01');
    const { x, width } = await first.boundingBox();
    expect(Math.floor(x / width) + 1).toBe(column);
    await first.tap();
    await expect.poll(trip.marksOf).toEqual(marked(['2027-08-01']));
  });
}

for (const [locale, span] of [
  ['en-GB', 'Sat 3 – Mon 5 Apr'],
  ['fr-FR', 'sam. 3 – lun. 5 avr.'],
  ['en-US', 'Sat, Apr 3 – Mon, Apr 5'],
]) {
  test(`${locale} writes dates in its own order`, async ({ createTrip, openCalendar }) => {
    const page = await openCalendar(await createTrip({ windowStart: '2027-04-03' }), { locale });
    await expect(page.getByText(span, { exact: true })).toBeVisible();
  });
}

test('a Thai device shows and sends Gregorian dates', async ({ createTrip, openCalendar }) => {
  const trip = await createTrip({ windowStart: '2027-05-01', windowEnd: '2027-05-31' });
  const page = await openCalendar(trip, { locale: 'th-TH' });
  const batches = watchBatches(page);
  await expect(page.getByRole('heading', { name: /พฤษภาคม.* 2027/ })).toBeVisible();
  await page.getByRole('button', { name: /15 พฤษภาคม/ }).tap();
  await expect.poll(() => batches).toMatchObject([[{ date: '2027-05-15' }]]);
});
