import { Refusal } from '@tripspan/core';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../context.ts';

/** `/healthz` says that the process runs, `/readyz` that its database answers too. */
export function serveProbes(app: FastifyInstance, { db }: Context): void {
  app.get('/healthz', () => ({ ok: true }));
  app.get('/readyz', async () => {
    await sql`select 1`.execute(db).catch(() => {
      throw new Refusal('unavailable', 'The database does not answer');
    });
    return { ok: true };
  });
}
