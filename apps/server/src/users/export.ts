import type { Context } from '../context.ts';
import { timestamp } from '../groups/views.ts';
import { membershipsForExport } from '../members/account.ts';
import { readUser } from './profile.ts';

/** All that is stored about one user, but for the secrets that would let a reader act as them. */
export async function exportUser(
  context: Context,
  userId: string,
): Promise<Record<string, unknown>> {
  const { db } = context;
  const signIns = await db
    .selectFrom('signIns')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();

  return {
    exportedAt: timestamp(context.now()),
    user: await readUser(context, userId),
    identities: await db
      .selectFrom('identities')
      .select(['provider', 'subject'])
      .where('userId', '=', userId)
      .execute(),
    signIns: signIns.map(({ createdAt, expiresAt, pushService, pushToken }) => ({
      createdAt: timestamp(createdAt),
      expiresAt: timestamp(expiresAt),
      pushService,
      pushToken,
    })),
    trips: await membershipsForExport(context, userId),
  };
}
