/** The providers' own pages and script are stand-ins here; the tokens are checked by the real server. */
import { startApple, SERVICES_ID } from '../harness/providers/apple.ts';
import { startGoogle, WEB_CLIENT_ID } from '../harness/providers/google.ts';
import { startServer } from '../harness/server.ts';
import { expect, LAPTOP, test as base } from './support/fixtures.ts';
import { button } from './support/screens.ts';

const APPLE_SCRIPT = `window.AppleID = { auth: {
  init(options) { this.options = options; },
  async signIn() {
    const answer = await window.askApple(this.options, navigator.userActivation.isActive);
    if (answer.error) throw answer;
    return answer;
  },
} };`;

const test = base.extend({
  async scene({ browser }, use) {
    const [apple, google] = [await startApple(), await startGoogle()];
    const server = await startServer({ env: { ...apple.env, ...google.env } });
    const context = await browser.newContext({ ...LAPTOP, locale: 'en-GB' });
    await context.route(/^https:/, (route) => route.abort());
    await context.route('https://appleid.cdn-apple.com/**', (route) =>
      route.fulfill({ contentType: 'text/javascript', body: APPLE_SCRIPT }),
    );
    await context.route('https://accounts.google.com/**', (route) =>
      route.fulfill({ contentType: 'text/html', body: '<title>Choose an account</title>' }),
    );
    const page = await context.newPage();
    await page.goto(server.url);
    const users = () => server.context.db.selectFrom('users').select('authProvider').execute();

    await use({ page, apple, google, users });

    await context.close();
    await Promise.all([server, apple, google].map((it) => it.stop()));
  },
});

/** Presses a button, and gives Google's window with what was asked of it and a way to answer. */
async function openGoogle(page, name = 'Continue with Google') {
  const [popup] = await Promise.all([page.waitForEvent('popup'), button(page, name).click()]);
  await popup.waitForURL('https://accounts.google.com/**');
  const asked = Object.fromEntries(new URL(popup.url()).searchParams);
  const answer = (fields) =>
    popup.evaluate(
      (url) => void location.assign(url),
      `${asked.redirect_uri}#${new URLSearchParams({ state: asked.state, ...fields })}`,
    );
  return { popup, asked, answer };
}

test('Google: closing its window is silent, a refusal offers Retry, and a token signs in', async ({
  scene,
}) => {
  const { page, google, users } = scene;
  await (await openGoogle(page)).popup.close();
  await expect(button(page, 'Continue with Google')).not.toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await (await openGoogle(page)).answer({ error: 'server_error' });
  await expect(button(page, 'Retry')).toBeVisible();
  expect(await users()).toEqual([]);

  const { popup, asked, answer } = await openGoogle(page, 'Retry');
  expect(asked).toMatchObject({ client_id: WEB_CLIENT_ID, response_type: 'id_token' });
  await answer({ id_token: (await google.approve({ nonce: asked.nonce })).token });

  await expect(page.getByLabel('Your name')).toBeVisible();
  expect(await users()).toEqual([{ authProvider: 'google' }]);
  await expect.poll(() => popup.isClosed()).toBe(true);
});

test('Google: an answer to another request signs nobody in', async ({ scene }) => {
  const { page, google, users } = scene;
  const { answer } = await openGoogle(page);

  await answer({ state: 'another', id_token: (await google.approve()).token });

  await expect(button(page, 'Continue with Google')).not.toHaveAttribute('aria-busy', 'true');
  expect(await users()).toEqual([]);
});

test('Apple: cancelling is silent, and approving signs in and offers the name', async ({
  scene,
}) => {
  const { page, apple, users } = scene;
  const requests = [];
  await page.exposeFunction('askApple', async (options, duringPress) => {
    if (requests.push({ ...options, duringPress }) === 1) return { error: 'popup_closed_by_user' };
    const { token, authorizationCode } = await apple.approve({
      aud: options.clientId,
      nonce: options.nonce,
    });
    return {
      authorization: { id_token: token, code: authorizationCode },
      user: { name: { firstName: 'Zoë', lastName: 'Li' } },
    };
  });

  await button(page, 'Continue with Apple').click();
  await expect
    .poll(() => requests)
    .toMatchObject([{ clientId: SERVICES_ID, usePopup: true, duringPress: true }]);
  await expect(button(page, 'Continue with Apple')).not.toHaveAttribute('aria-busy', 'true');
  await expect(page.getByRole('alert')).toHaveCount(0);

  await button(page, 'Continue with Apple').click();
  await expect(page.getByLabel('Your name')).toHaveValue('Zoë Li');
  expect(await users()).toEqual([{ authProvider: 'apple' }]);
});
