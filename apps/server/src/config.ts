import { resolve } from 'node:path';
import envPaths from 'env-paths';
import Joi from 'joi';
import { readAccountSettings, type AccountSettings } from './auth/settings.ts';
import { OperatorError } from './operator-error.ts';

export interface Config {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | null;
  publicUrl: string | null;
  /** Null when it is to be kept in `dataDir`. */
  secret: string | null;
  testMode: boolean;
  /** Addresses and ranges of proxies, besides loopback, whose forwarded address is believed. */
  trustedProxies: string[];
  metricsToken: string | null;
  logLevel: string;
  webDir: string;
  accounts: AccountSettings;
}

interface Settings {
  PORT: number;
  HOST: string;
  DATA_DIR?: string;
  DATABASE_URL?: string;
  PUBLIC_URL?: string;
  SECRET?: string;
  TEST_MODE: boolean;
  TRUSTED_PROXIES?: string;
  METRICS_TOKEN?: string;
  LOG_LEVEL: string;
  WEB_DIR?: string;
}

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];
const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/i;

const text = Joi.string().trim();
const listOf = (value = '') => value.split(/[\s,]+/).filter(Boolean);

/** A setting that is blank counts as not set. Any fault in it gets the one message that names the fix. */
const setting = (schema: Joi.Schema, fix: string) =>
  schema.empty(Joi.string().trim().valid('')).error((errors) => {
    for (const error of errors) error.message = `${error.path.join()} must be ${fix}.`;
    return errors.slice(0, 1);
  });

const schema = Joi.object<Settings>({
  PORT: setting(Joi.number().port().default(4280), 'a number from 0 to 65535'),
  HOST: setting(text.hostname().default('127.0.0.1'), 'an address to listen on, such as 0.0.0.0'),
  DATA_DIR: setting(text, 'a folder'),
  DATABASE_URL: setting(
    text.pattern(/^postgres(ql)?:\/\//),
    'like postgres://user:password@host/database',
  ),
  PUBLIC_URL: setting(
    text.pattern(/^https?:\/\/[^/?#@]+\/?$/i).custom((address: string) => new URL(address).origin),
    'an address without a path, such as https://trips.example.com',
  ),
  SECRET: setting(text.min(32), '32 characters or more; `openssl rand -hex 32` makes one'),
  TEST_MODE: setting(Joi.boolean().truthy('1').falsy('0').default(false), '1 or 0'),
  TRUSTED_PROXIES: setting(
    text.custom((list: string) =>
      listOf(list)
        .map((address) => Joi.attempt(address, text.ip({ version: ['ipv4', 'ipv6'] })))
        .join(),
    ),
    'addresses or ranges with commas between them, such as 10.0.0.0/8',
  ),
  METRICS_TOKEN: setting(text.min(16), '16 characters or more'),
  LOG_LEVEL: setting(
    text
      .lowercase()
      .valid(...LOG_LEVELS)
      .default('info'),
    `one of ${LOG_LEVELS.join(', ')}`,
  ),
  WEB_DIR: setting(text, 'a folder'),
}).unknown();

function conflicts(settings: Settings, env: NodeJS.ProcessEnv): string[] {
  const { DATABASE_URL, SECRET, PUBLIC_URL, TEST_MODE, HOST } = settings;
  const exposed = !LOOPBACK.test(HOST) || PUBLIC_URL || env.NODE_ENV === 'production';
  return [
    DATABASE_URL &&
      !SECRET &&
      'DATABASE_URL needs SECRET, the same on every node; `openssl rand -hex 32` makes one.',
    PUBLIC_URL &&
      !env.SMTP_URL?.trim() &&
      'PUBLIC_URL needs SMTP_URL, so that sign-in codes reach people.',
    TEST_MODE &&
      exposed &&
      'TEST_MODE lets anyone sign in. Unset it, or use a loopback HOST without PUBLIC_URL and NODE_ENV=production.',
  ].filter((fault) => typeof fault === 'string' && fault !== '') as string[];
}

/** Throws an `OperatorError` that lists what to change. */
export function readConfig(env: NodeJS.ProcessEnv): Config {
  const result = schema.validate({ ...env }, { abortEarly: false });
  if (result.error)
    throw new OperatorError(result.error.details.map(({ message }) => message).join('\n'));
  const settings = result.value;
  const faults = conflicts(settings, env);
  if (faults.length > 0) throw new OperatorError(faults.join('\n'));

  return {
    port: settings.PORT,
    host: settings.HOST,
    dataDir: resolve(settings.DATA_DIR ?? envPaths('tripspan', { suffix: '' }).data),
    databaseUrl: settings.DATABASE_URL ?? null,
    publicUrl: settings.PUBLIC_URL ?? null,
    secret: settings.SECRET ?? null,
    testMode: settings.TEST_MODE,
    trustedProxies: listOf(settings.TRUSTED_PROXIES),
    metricsToken: settings.METRICS_TOKEN ?? null,
    logLevel: settings.LOG_LEVEL,
    webDir: resolve(settings.WEB_DIR ?? resolve(import.meta.dirname, '../web')),
    accounts: accountSettings(env),
  };
}

function accountSettings(env: NodeJS.ProcessEnv): AccountSettings {
  try {
    return readAccountSettings(env);
  } catch (error) {
    throw new OperatorError((error as Error).message);
  }
}
