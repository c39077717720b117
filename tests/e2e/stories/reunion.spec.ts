import { readFile } from 'node:fs/promises';
import { addDays, type MarkChange } from '@tripspan/core';
import { seedTrip, sendMarks, windowOfDays } from '../../harness/seed.ts';
import { expect, test } from '../support/fixtures.ts';
import { button, dayAt, openTab } from '../support/screens.ts';
import { sheet, TODAY } from '../trip/ski-week.ts';

test.use({ startsAt: TODAY });

const FRIDAYS = Array.from({ length: 52 }, (_, week) => addDays('2027-02-05', 7 * week));
const THE_FRIDAY = '2027-10-15';

test('the reunion: forty people and a whole year come down to one Friday', async ({
  server,
  open,
}) => {
  const { group, people } = await seedTrip(server.url, {
    members: 40,
    settings: {
      name: 'Cousins’ reunion',
      ...windowOfDays(365, '2027-02-01'),
      minHeadcount: 30,
      startWeekdays: [5],
    },
  });
  // Everyone is away on one Saturday in five, but on the weekend in October only Emi is, on its Friday.
  const [sam, emi] = [people[0]!, people[5]!];
  for (const [index, person] of people.entries()) {
    const away = FRIDAYS.filter(
      (friday, week) => week % 5 === index % 5 && friday !== THE_FRIDAY,
    ).map((friday) => addDays(friday, 1));
    const marks = [...away, ...(person === emi ? [THE_FRIDAY] : [])].map((date): MarkChange => ({
      date,
      status: 'unavailable',
    }));
    await sendMarks(person, group, marks, { done: true });
  }
  const path = `/trips/${group.id}`;
  const [sams, emis] = [await open(path, { as: sam }), await open(path, { as: emi })];
  const best = await openTab(sams, 'Best dates');
  const rows = best.getByTestId('span-row');

  await test.step('only weekends are offered, and the best names who is missing', async () => {
    await expect(rows).toHaveText(Array(10).fill(/^Fri .* – Sun /));
    await expect(button(best, 'Show all 52')).toBeVisible();
    await expect(rows.first()).toContainText(/Fri 15 – Sun 17 Oct.*39\/40.*Emi misses only Friday/);
  });

  await test.step('Emi alone is asked about her day, and frees it', async () => {
    await expect(best).not.toContainText('everyone can go');
    await expect(await openTab(emis, 'Best dates')).toContainText(
      'Free 15 October and everyone can go',
    );
    await button(emis, 'Free it').click();
    await expect(rows.first()).toContainText('40/40');
  });

  await test.step('Sam looks at the next weekend on Everyone, and confirms the best', async () => {
    const everyone = await openTab(sams, 'Everyone');
    await button(everyone, /^Saturday 23 October/).click();
    await expect(everyone.getByRole('status')).toContainText('Fri 22 – Sun 24 Oct · 32/40');
    await button(everyone, /^Friday 15 October/).click();
    await button(everyone, 'Review').click();
    await expect(sheet(sams)).toContainText('40 of 40 can go');
    await button(sams, 'Confirm').click();
  });

  await test.step('Emi saves the dates, and Sam hears when she drops out', async () => {
    await button(emis, /^Fri 15 – Sun 17 Oct 40 going/).click();
    const downloading = emis.waitForEvent('download');
    await button(emis, /^Add to calendar/).click();
    expect(await readFile(await (await downloading).path(), 'utf8')).toContain(
      'DTSTART;VALUE=DATE:20271015',
    );
    await button(emis, 'Close').click();

    await openTab(emis, 'My calendar');
    await dayAt(emis, THE_FRIDAY).click();
    await expect(sams.getByRole('alert')).toContainText('Emi');
    await expect(button(sams, /39 going/)).toBeVisible();
  });
});
