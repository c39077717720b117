import type { Config } from '../config.ts';
import { serve } from '../serve.ts';

const GRACE_MS = 10_000;

export async function serveUntilStopped(config: Config): Promise<void> {
  // A log that cannot be written, as on a full disk, is no reason to stop serving.
  process.stdout.on('error', () => {});
  const server = await serve(config);

  // A terminal and the launcher both pass on one Ctrl-C.
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => {
      // Whatever is cut off here was never acknowledged, or is still in the outbox.
      setTimeout(() => process.exit(0), GRACE_MS).unref();
      stopping ??= server.stop().then(() => process.exit(0));
    });
  }

  console.log(`Tripspan is at ${server.url}${config.publicUrl ? `, for ${config.publicUrl}` : ''}`);
  console.log(`Data is in ${config.databaseUrl ? 'PostgreSQL' : config.dataDir}`);
  if (!config.accounts.mail)
    console.log('Sign-in codes will be printed here. Set SMTP_URL to mail them.');
}
