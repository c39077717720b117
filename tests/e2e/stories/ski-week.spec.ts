import type { Page } from '@playwright/test';
import { daysOf } from '@tripspan/core';
import { signIn } from '../../harness/api.ts';
import { expect, LAPTOP, test } from '../support/fixtures.ts';
import { button, dayAt, openTab, pickDay } from '../support/screens.ts';
import { fromMenu, sheet, spanRow, TODAY } from '../trip/ski-week.ts';

test.use({ startsAt: TODAY });

/** Crosses out stretches of days on a laptop, gives the party's size, and says "I'm done". */
async function answer(page: Page, partySize: number, stretches: [string, string][]) {
  for (const [start, end] of stretches) {
    await dayAt(page, start).click();
    await dayAt(page, end).click({ modifiers: ['Shift'] });
    await expect(dayAt(page, daysOf({ start, end })[1]!)).toHaveAccessibleName(/unavailable/);
  }
  await fromMenu(page, 'Party size and note');
  await page.getByRole('textbox', { name: 'Party size' }).fill(String(partySize));
  await button(page, 'Save').click();
  await button(page, 'I’m done').click();
}

test('the ski week: three households, one driver and two silent friends find their week', async ({
  server,
  open,
}) => {
  test.slow();
  const organiser = await signIn(server.url, 'Sam');
  const sam = await open('/trips/new', { as: organiser, ...LAPTOP });

  await test.step('Sam sets up a week from Saturday, for at least eight', async () => {
    await sam.getByRole('textbox', { name: 'Trip name' }).fill('Ski week');
    await button(sam, /^Date window/).click();
    await pickDay(sam, '2027-02-06');
    await pickDay(sam, '2027-03-19');
    await button(sam, /^Use /).click();
    await sam.getByRole('textbox', { name: 'Trip length' }).fill('7');
    await sam.getByRole('textbox', { name: 'Minimum headcount' }).fill('8');
    await button(sam, /^More options/).click();
    await sam.getByRole('checkbox', { name: /^Sat/ }).click();
    await button(sam, 'Save').click();
    await expect(sam.getByTestId('span-row')).toHaveCount(6);
  });

  const [{ inviteLink }] = (await organiser.must('GET', '/groups')).groups;
  async function join(name: string) {
    const page = await open(inviteLink, LAPTOP);
    await page.getByRole('textbox', { name: 'Your name' }).fill(name);
    await page.keyboard.press('Enter');
    await expect(button(page, 'I’m done')).toBeVisible();
    return page;
  }
  const [ana, ben, dev] = [await join('Ana'), await join('Ben'), await join('Dev')];
  for (const silent of ['Finn', 'Gus']) await (await join(silent)).goto('about:blank');
  const top = sam.getByTestId('span-row').first();

  await test.step('before anyone answers, the top span admits it', async () => {
    await expect(top).toContainText(/6\/6.*6 not answered/);
  });

  await test.step('each household crosses out its school weeks', async () => {
    await answer(sam, 4, [
      ['2027-02-08', '2027-02-12'],
      ['2027-02-22', '2027-02-26'],
    ]);
    await answer(ana, 4, [
      ['2027-02-08', '2027-02-12'],
      ['2027-03-01', '2027-03-05'],
    ]);
    await answer(ben, 3, [
      ['2027-03-01', '2027-03-05'],
      ['2027-03-08', '2027-03-19'],
    ]);
    await answer(dev, 1, [
      ['2027-02-13', '2027-02-26'],
      ['2027-03-15', '2027-03-17'],
    ]);
    await expect(sam.getByText('4 of 6 answered')).toBeVisible();
    await expect(top).toContainText(/Sat 13 – Fri 19 Feb.*13\/14.*Without Dev/);
  });

  await test.step('once the only driver must come, the week that works is first', async () => {
    await fromMenu(sam, /^People/);
    await button(sheet(sam), /^Dev/).click();
    await sam.getByRole('switch', { name: /Must come/ }).click();
    await expect(sam.getByRole('switch')).toBeChecked();
    await button(sam, 'Close').click();
    await button(sam, 'Close').click();

    await expect(top).toContainText(
      /Sat 6 – Fri 12 Mar.*11\/14.*2 not answered.*Meets headcount.*Without Ben/,
    );
    await expect(spanRow(sam, 'Sat 13 – Fri 19 Feb')).toContainText('Dev must come');
  });

  await test.step('Sam nudges the silent two, Ana gives a heart, and Sam confirms', async () => {
    await expect(await openTab(sam, 'Best dates')).toContainText('Finn and Gus haven’t answered');
    await button(sam, 'Nudge').click();
    await button(sam, 'Send a reminder').click();
    await expect(sheet(sam)).toContainText('Reminder sent');
    await button(sam, 'Close').click();

    await spanRow(ana, 'Sat 6 – Fri 12 Mar').click();
    await ana.getByRole('checkbox', { name: 'I prefer these' }).click();
    await top.click();
    await expect(sheet(sam)).toContainText('Ana prefers these dates');
    await button(sam, 'Confirm').click();
    await expect(button(dev, /^Sat 6 – Fri 12 Mar 11 going/)).toBeVisible();
  });
});
