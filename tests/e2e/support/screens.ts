import type { Locator, Page } from '@playwright/test';

export function button(page: Page | Locator, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** A day of My calendar, in any language. */
export function dayAt(page: Page, day: string): Locator {
  return page.getByTestId('months').locator(`[id$="${day}"]`);
}

export async function centreOf(target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

export async function openTab(page: Page, name: 'My calendar' | 'Best dates' | 'Everyone') {
  await page.getByRole('tab', { name }).click();
  return page.getByRole('tabpanel', { name });
}

/** Clears a toast out of the way. On a busy machine it may have gone by itself. */
export async function dismissToast(page: Page): Promise<void> {
  const dismiss = button(page, 'Dismiss');
  await dismiss.evaluateAll((found: HTMLElement[]) => found.forEach((one) => one.click()));
  await dismiss.waitFor({ state: 'detached' });
}

/** Picks a day in an open date picker, turning its months forward as far as needed. */
export async function pickDay(page: Page, day: string): Promise<void> {
  const picker = page.getByRole('dialog');
  const cell = picker.locator(`[id$="${day}"]`);
  await button(picker, 'Next month').waitFor();
  while (!(await cell.isVisible())) await button(picker, 'Next month').click();
  await cell.click();
}
