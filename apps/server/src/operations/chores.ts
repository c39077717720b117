import { sql } from 'kysely';
import { deleteExpired } from '../auth/expiry.ts';
import type { Context } from '../context.ts';
import { sendDueReminders } from '../groups/reminders.ts';

const EVERY_MS = 10 * 60_000;

async function deleteExpiredCounters({ db }: Context): Promise<void> {
  await sql`delete from "rateLimits" where expire < ${Date.now()}`.execute(db);
}

/** Each is safe to run on every node at once. */
async function runChores(context: Context): Promise<void> {
  for (const chore of [sendDueReminders, deleteExpired, deleteExpiredCounters]) {
    await chore(context).catch((err: unknown) =>
      context.log.warn({ err, chore: chore.name }, 'A chore failed'),
    );
  }
}

export function startChores(context: Context): { stop(): Promise<void> } {
  let running = runChores(context);
  const timer = setInterval(() => {
    running = running.then(() => runChores(context));
  }, EVERY_MS).unref();
  return {
    stop() {
      clearInterval(timer);
      return running;
    },
  };
}
