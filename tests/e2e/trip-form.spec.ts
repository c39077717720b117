import { signIn } from '../harness/api.ts';
import { createTrip } from '../harness/seed.ts';
import { expect, test } from './support/fixtures.ts';
import { button, pickDay } from './support/screens.ts';

test.use({ startsAt: '2027-01-20T12:00:00Z' });

const field = (page, name) => page.getByRole('textbox', { name });

async function pickWindow(page, start, end) {
  await button(page, /^Date window/).click();
  await pickDay(page, start);
  await pickDay(page, end);
  await button(page, /^Use /).click();
}

test('each fault is shown at its field, and the options are saved', async ({ open, server }) => {
  const sam = await signIn(server.url, 'Sam');
  const page = await open('/trips/new', { as: sam });
  await pickWindow(page, '2027-03-05', '2027-03-06');
  await field(page, 'Minimum headcount').fill('51');
  await button(page, 'Save').click();
  await expect(field(page, 'Trip name')).toHaveAccessibleDescription('Give the trip a name.');
  await expect(field(page, 'Trip length')).toHaveAccessibleDescription(/longer than the window/);
  await expect(field(page, 'Minimum headcount')).toHaveAccessibleDescription(/from 1 to 50/);

  await field(page, 'Trip name').fill('  Cousins 🎿 ');
  await pickWindow(page, '2027-03-05', '2027-04-30');
  await field(page, 'Minimum headcount').fill('4');
  await button(page, 'More options').click();
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await button(page, /^Answer by/).click();
  await pickDay(page, '2027-02-10');
  await field(page, 'Friends you expect').fill('Ana, Ben');
  await page.getByRole('switch', { name: 'Allow guests' }).click();
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'Cousins 🎿' })).toBeVisible();
  expect((await sam.must('GET', '/groups')).groups).toMatchObject([
    {
      windowStart: '2027-03-05',
      windowEnd: '2027-04-30',
      minHeadcount: 4,
      startWeekdays: [5],
      answerBy: '2027-02-10',
      expectedNames: ['Ana', 'Ben'],
      guestsAllowed: false,
    },
  ]);
});

test('what was typed survives being offline, and is not left without a question', async ({
  open,
  server,
}) => {
  const page = await open('/trips/new', { as: await signIn(server.url, 'Sam') });
  await field(page, 'Trip name').fill('Lisbon');
  await page.context().setOffline(true);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText("You're offline");
  await page.context().setOffline(false);

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Trip name')).toHaveValue('Lisbon');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('No trips yet')).toBeVisible();
});

test('an edit that loses the confirmed dates asks first, and only the owner can edit', async ({
  open,
  server,
}) => {
  const [sam, ana] = [await signIn(server.url, 'Sam'), await signIn(server.url, 'Ana')];
  const { id } = await createTrip(sam, { windowStart: '2027-03-01', windowEnd: '2027-03-31' }, [
    ana,
  ]);
  await sam.must('POST', `/groups/${id}/confirm`, { start: '2027-03-19', end: '2027-03-21' });
  const member = await open(`/trips/${id}/edit`, { as: ana });
  await expect(member.getByText('Not yours to edit')).toBeVisible();

  const page = await open(`/trips/${id}/edit`, { as: sam });
  await pickWindow(page, '2027-03-01', '2027-03-20');
  await button(page, 'Save').click();
  await expect(page.getByText('Fri 19 – Sun 21 Mar is not inside the new window')).toBeVisible();
  await button(page, 'Save anyway').click();
  await expect(page.getByText('Planning', { exact: true })).toBeVisible();
});
