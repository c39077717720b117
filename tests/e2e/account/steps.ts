import type { Page } from '@playwright/test';
import type { Mailbox } from '../../harness/mailbox.ts';
import { button } from '../support/screens.ts';

export const newAddress = () => `${crypto.randomUUID()}@example.com`;

export async function signInByEmail(page: Page, mailbox: Mailbox, email: string, name?: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await button(page, 'Continue').click();
  await page.getByRole('textbox', { name: 'Code', exact: true }).fill(await mailbox.codeFor(email));
  if (!name) return;
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await button(page, 'Continue').click();
}
