import type { Context } from '../context.ts';

/** Nothing depends on when this runs: whatever reads these rows checks their time itself. */
export async function deleteExpired(context: Context): Promise<void> {
  for (const table of ['signIns', 'emailCodes', 'emailTokens', 'usedTokens'] as const) {
    await context.db.deleteFrom(table).where('expiresAt', '<=', context.now()).execute();
  }
  // A guest who cannot sign in again is kept only as long as a trip shows their answer.
  await context.db
    .deleteFrom('users')
    .where('authProvider', '=', 'guest')
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('signIns').select('userId').whereRef('userId', '=', 'users.id'))),
    )
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('memberships').select('userId').whereRef('userId', '=', 'users.id'))),
    )
    .execute();
}
