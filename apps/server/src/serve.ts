import type { AddressInfo } from 'node:net';
import { buildApp } from './app.ts';
import { createLocalBus } from './bus/bus.ts';
import type { Config } from './config.ts';
import type { Context } from './context.ts';
import { secretOf } from './data-dir.ts';
import { migrate } from './db/migrate.ts';
import { kindOf, openDatabase } from './db/open.ts';
import { openCounters } from './limits/counters.ts';
import { createRateLimits, NO_RATE_LIMITS } from './limits/rate-limits.ts';
import { startDelivery } from './notify/delivery.ts';
import { startChores } from './operations/chores.ts';
import { createLog } from './operations/logging.ts';
import { OperatorError } from './operator-error.ts';
import { createSecrets } from './secrets.ts';

export interface RunningServer {
  /** Where this node listens. */
  url: string;
  context: Context;
  /** Finishes the requests and deliveries under way, then lets go of everything. */
  stop(): Promise<void>;
}

function urlOf(host: string, port: number): string {
  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return `http://${name.includes(':') ? `[${name}]` : name}:${port}`;
}

export async function serve(config: Config, now: () => number = Date.now): Promise<RunningServer> {
  await using started = new AsyncDisposableStack();
  const log = createLog(config.logLevel);
  const secrets = createSecrets(secretOf(config));

  const migrating = await openDatabase(config);
  await migrate(migrating, kindOf(config)).finally(() => migrating.destroy());
  const db = started.adopt(await openDatabase(config, { patient: false }), (open) =>
    open.destroy(),
  );
  const bus = config.databaseUrl
    ? await (await import('./bus/postgres-bus.ts')).openPostgresBus(config.databaseUrl, log)
    : createLocalBus();
  started.defer(() => bus.close());
  const counters = await openCounters(config.databaseUrl);
  started.defer(counters.close);

  let url = '';
  const limits = config.testMode ? NO_RATE_LIMITS : createRateLimits(counters.open, secrets);
  const context: Context = {
    config,
    db,
    bus,
    limits,
    secrets,
    log,
    now,
    origin: () => config.publicUrl ?? url,
  };

  const app = await buildApp(context);
  await app.listen({ host: config.host, port: config.port }).catch(({ message }: Error) => {
    throw new OperatorError(`Cannot listen there (${message}). Set another PORT or HOST.`);
  });
  url = urlOf(config.host, (app.server.address() as AddressInfo).port);

  started.adopt(startDelivery(context), (delivery) => delivery.stop());
  started.adopt(startChores(context), (chores) => chores.stop());
  started.defer(() => app.close());

  const running = started.move();
  return { url, context, stop: () => running.disposeAsync() };
}
