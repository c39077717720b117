import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { readAccountSettings } from '../../apps/server/src/auth/settings.ts';
import { send } from '../harness/api.ts';
import { scratchDir, startServer } from '../harness/server.ts';

async function pagesWith(env = {}) {
  const server = await startServer({ env });
  onTestFinished(() => server.stop());
  return (path: string) => send(server.url, 'GET', path);
}

test('the standard pages name the operator, as text, and lead to deletion', async () => {
  const get = await pagesWith({
    OPERATOR_NAME: '<Ski> & Co',
    CONTACT_EMAIL: 'help@example.com',
    SMTP_URL: 'smtp://127.0.0.1:1',
  });
  for (const path of ['/privacy', '/terms', '/delete-account']) {
    const { status, headers, body } = await get(path);
    expect([status, headers.get('content-type')]).toEqual([200, 'text/html; charset=utf-8']);
    expect(body).toContain('&lt;Ski&gt; &amp; Co');
    expect(body).toContain('mailto:help@example.com');
  }
  expect((await get('/delete-account')).body).toContain('href="/profile"');
  expect((await get('/pages.css')).headers.get('content-type')).toMatch(/^text\/css/);
});

test('the operator can replace one page and keep the others', async () => {
  const folder = scratchDir();
  writeFileSync(join(folder, 'privacy.html'), '<h1>Our own policy</h1>');
  const get = await pagesWith({ PAGES_DIR: folder });
  expect((await get('/privacy')).body).toContain('<main><h1>Our own policy</h1></main>');
  expect((await get('/terms')).body).toContain('<h1>Terms</h1>');
});

test('both association files come from the settings, and claim nothing without them', async () => {
  const files = async (env) => {
    const get = await pagesWith(env);
    return [
      (await get('/.well-known/apple-app-site-association')).body,
      (await get('/.well-known/assetlinks.json')).body,
    ];
  };
  expect(await files({})).toEqual([{ applinks: { details: [] } }, []]);
  expect(
    await files({ APPLE_TEAM_ID: 'TEAM123456', ANDROID_CERT_SHA256: 'ab'.repeat(32) }),
  ).toEqual([
    {
      applinks: {
        details: [
          {
            appIDs: ['TEAM123456.app.tripspan'],
            components: [{ '/': '/join/*' }, { '/': '/trips/*' }],
          },
        ],
      },
    },
    [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.tripspan',
          sha256_cert_fingerprints: [Array(32).fill('AB').join(':')],
        },
      },
    ],
  ]);
});

test.each([
  [{ SMTP_URL: 'mail.example.com' }, 'SMTP_URL must be like smtps://'],
  [{ CONTACT_EMAIL: 'help@example.com' }, 'CONTACT_EMAIL is set, so set SMTP_URL too'],
  [{ APNS_KEY_ID: 'PUSHKEY123' }, 'APNS_KEY_ID is set, so set APNS_PRIVATE_KEY too'],
  [{ APPLE_PRIVATE_KEY: '-----BEGIN hush' }, 'APPLE_PRIVATE_KEY must be a .p8 key'],
  [
    { FCM_SERVICE_ACCOUNT: '{"private_key":"hush"}' },
    "FCM_SERVICE_ACCOUNT must be a service account's JSON key",
  ],
  [{ ANDROID_CERT_SHA256: 'AB:CD' }, 'ANDROID_CERT_SHA256 must be SHA-256 fingerprints'],
])('a wrong setting names its fix and never its value: %o', (env, fix) => {
  expect(() => readAccountSettings(env)).toThrow(fix);
  expect(() => readAccountSettings(env)).not.toThrow('hush');
});
