import type { Locator, Page } from '@playwright/test';
import { newAddress } from '../account/steps.ts';
import { expect, LAPTOP, test } from '../support/fixtures.ts';
import { button, dayAt } from '../support/screens.ts';
import { sheet, TODAY } from '../trip/ski-week.ts';

test.use({ startsAt: TODAY });

const MOST_TABS = 40;

/** Presses Tab until the focus is on or in the target, where it must show. */
async function tabTo(target: Locator): Promise<void> {
  await target.waitFor();
  const hasFocus = () => target.evaluate((element) => element.contains(document.activeElement));
  for (let tabs = 0; !(await hasFocus()); tabs++) {
    expect(tabs, `Tab reaches ${target}`).toBeLessThan(MOST_TABS);
    await target.page().keyboard.press('Tab');
  }
  const focused = target.page().locator(':focus');
  await expect(focused).toBeInViewport();
  await expect(focused).toHaveCSS('outline-style', 'solid');
}

async function activate(target: Locator): Promise<void> {
  await tabTo(target);
  await target.page().keyboard.press('Enter');
}

async function type(page: Page, field: string, text: string): Promise<void> {
  await tabTo(page.getByRole('textbox', { name: field, exact: true }));
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type(text);
}

async function press(page: Page, ...keys: string[]): Promise<void> {
  for (const key of keys) await page.keyboard.press(key);
}

test('a whole trip is planned by keyboard alone', async ({ open, mailbox }) => {
  const sam = await open('/', { ...LAPTOP, permissions: ['clipboard-read', 'clipboard-write'] });
  const email = newAddress();
  await type(sam, 'Email', `${email}\n`);
  await type(sam, 'Code', await mailbox.codeFor(email));
  await type(sam, 'Your name', 'Sam\n');

  await activate(button(sam, 'Create'));
  await type(sam, 'Trip name', 'Ski week');
  await activate(button(sam, /^Date window/));
  await tabTo(
    sheet(sam)
      .getByRole('button', { name: /\d (January|February)/ })
      .and(sam.locator('[tabindex="0"]')),
  );
  await press(sam, 'PageDown', 'Home');
  const first = (await sam.locator(':focus').getAttribute('id'))!.slice(-10);
  await press(sam, 'Enter', 'ArrowRight', 'ArrowRight', 'ArrowRight', 'ArrowRight', 'Enter');
  await activate(button(sam, /^Use /));
  await expect(button(sam, /^Date window: Mon .* Fri /)).toBeFocused();
  await type(sam, 'Trip length', '3');
  await type(sam, 'Minimum headcount', '2');
  await activate(button(sam, 'Save'));

  await activate(button(sam, /^Share invite code/));
  await activate(button(sheet(sam), 'Copy link'));
  const link = await sam.evaluate(() => navigator.clipboard.readText());
  await press(sam, 'Escape');
  await expect(button(sam, /^Share invite code/)).toBeFocused();

  const ana = await open(link, LAPTOP);
  await expect(ana.getByRole('textbox', { name: 'Your name' })).toBeFocused();
  await ana.keyboard.type('Ana\n');
  await tabTo(dayAt(ana, first));
  await press(ana, 'Enter', 'ArrowRight', 'Space', 'Space');
  await expect(dayAt(ana, first)).toHaveAccessibleName(/^Monday.*unavailable/);
  await expect(ana.locator(':focus')).toHaveAccessibleName(/^Tuesday.*maybe/);
  await activate(button(ana, 'I’m done'));

  await tabTo(sam.getByRole('tab', { name: 'Best dates' }));
  await press(sam, 'ArrowRight');
  await expect(sam.getByTestId('member-row')).toHaveText([/You/, /Ana/]);
  await press(sam, 'ArrowLeft');
  const best = sam.getByTestId('span-row').first();
  await expect(best).toHaveText(/Wed .* Fri .*2\/2/);
  await activate(best);
  await activate(button(sheet(sam), 'Confirm'));
  await expect(ana.getByText('Confirmed', { exact: true }).first()).toBeVisible();
});
