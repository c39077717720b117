import type { Page } from '@playwright/test';

/** Puts a token where the app keeps it, from a page of the same origin that does not start the app. */
export async function storeSignIn(page: Page, token: string): Promise<void> {
  await page.goto('/healthz');
  await page.evaluate(
    (token) =>
      new Promise((stored, failed) => {
        const opening = indexedDB.open('tripspan-vault');
        opening.onupgradeneeded = () =>
          opening.result.createObjectStore('secrets').put(token, 'sessionToken');
        opening.onsuccess = () => stored(opening.result.close());
        opening.onerror = () => failed(opening.error);
      }),
    token,
  );
}
