import type { ExpressionBuilder } from 'kysely';
import type { Context } from '../context.ts';
import type { Tables } from '../db/tables/index.ts';

/** Nothing depends on when this runs: whatever reads these rows checks their time itself. */
export async function deleteExpired(context: Context): Promise<void> {
  for (const table of ['signIns', 'emailCodes', 'emailTokens', 'usedTokens'] as const) {
    await context.db.deleteFrom(table).where('expiresAt', '<=', context.now()).execute();
  }
  // A guest who cannot sign in again is kept only as long as a trip shows their answer.
  const hasNone =
    (table: 'signIns' | 'memberships') => (user: ExpressionBuilder<Tables, 'users'>) =>
      user.not(
        user.exists(user.selectFrom(table).select('userId').whereRef('userId', '=', 'users.id')),
      );
  await context.db
    .deleteFrom('users')
    .where('authProvider', '=', 'guest')
    .where(hasNone('signIns'))
    .where(hasNone('memberships'))
    .execute();
}
