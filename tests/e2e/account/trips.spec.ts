import { createTrip } from '../../harness/seed.ts';
import { expect, test } from '../support/fixtures.ts';
import { button } from '../support/screens.ts';
import { skiWeek, TODAY } from '../trip/ski-week.ts';

test.use({ startsAt: TODAY });

test('cards tell how each trip stands from one request, and finished ones move to Past', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  await trip.answer(trip.ben, [1]);
  const lisbon = await createTrip(trip.sam, {
    name: 'Lisbon',
    windowStart: '2027-01-21',
    windowEnd: '2027-01-31',
    minHeadcount: 1,
  });
  await trip.sam.must('POST', `/groups/${lisbon.id}/confirm`, {
    start: '2027-01-22',
    end: '2027-01-24',
  });
  const page = await open('/', { as: trip.sam });
  const cards = page.getByTestId('trip-card');

  await expect(cards).toHaveText([
    /Lisbon.*Confirmed.*21 – 31 Jan · 3 days.*Fri 22 – Sun 24 Jan.*1 person going/,
    /Ski week.*Planning.*Best so far 2 – 4 Mar.*1 of 3 answered.*Your turn/,
  ]);
  await expect(page.getByRole('heading', { name: 'Past' })).toHaveCount(0);

  const asked: string[] = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await page.clock.setSystemTime('2027-01-25T12:00:00Z');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Past' })).toBeVisible();
  await expect(cards).toHaveText([/Ski week/, /Lisbon.*1 person went/]);
  expect(asked.filter((path) => path.startsWith('/groups/'))).toEqual([]);
});

test('the address follows the screen, and the browser’s Back goes back', async ({
  server,
  open,
}) => {
  const trip = await skiWeek(server.url);
  const page = await open('/', { as: trip.sam });
  await page.getByTestId('trip-card').click();
  await expect(page).toHaveURL(trip.path);
  await expect(page).toHaveTitle('Ski week · Tripspan');
  await page.goBack();
  await expect(button(page, 'Create')).toBeVisible();
  await page.goForward();
  await expect(button(page, 'Trip menu')).toBeVisible();
});
