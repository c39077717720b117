import { expect, test } from 'vitest';
import { readConfig } from './config.ts';

const SMTP_URL = 'smtp://mail.example.com';

test('with no settings, or blank ones, it listens on loopback and keeps its data elsewhere', () => {
  const config = readConfig({ PORT: ' ', HOST: '', DATABASE_URL: '' });

  expect(config).toMatchObject({
    port: 4280,
    host: '127.0.0.1',
    databaseUrl: null,
    testMode: false,
  });
  expect(config.dataDir.startsWith(process.cwd())).toBe(false);
});

test('an address is taken as people type it', () => {
  const { publicUrl } = readConfig({ PUBLIC_URL: ' HTTPS://Trips.Example.com/ ', SMTP_URL });

  expect(publicUrl).toBe('https://trips.example.com');
});

test.each([
  [{ PORT: '70000' }, 'PORT must be a number from 0 to 65535.'],
  [{ PUBLIC_URL: 'trips.example.com', SMTP_URL }, 'PUBLIC_URL must be an address without a path'],
  [
    { PUBLIC_URL: 'https://example.com/trips', SMTP_URL },
    'PUBLIC_URL must be an address without a path',
  ],
  [{ PUBLIC_URL: 'https://trips.example.com' }, 'PUBLIC_URL needs SMTP_URL'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must be like postgres://'],
  [{ DATABASE_URL: 'postgres://db/trips' }, 'DATABASE_URL needs SECRET'],
  [{ SECRET: 'short' }, 'SECRET must be 32 characters or more'],
  [{ TRUSTED_PROXIES: '10.0.0.0/8, proxy' }, 'TRUSTED_PROXIES must be addresses or ranges'],
  [{ TEST_MODE: '1', HOST: '0.0.0.0' }, 'TEST_MODE lets anyone sign in'],
  [{ TEST_MODE: '1', NODE_ENV: 'production' }, 'TEST_MODE lets anyone sign in'],
  [
    { TEST_MODE: '1', PUBLIC_URL: 'https://trips.example.com', SMTP_URL },
    'TEST_MODE lets anyone sign in',
  ],
  [{ PORT: 'x', LOG_LEVEL: 'loud' }, /^PORT must be .*\nLOG_LEVEL must be one of debug/],
])('%o is refused, naming the fix', (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});
