import type { ExchangeRequest } from '@tripspan/core';
import type { Context } from '../../context.ts';
import { tokenRefused, type Proof } from '../proof.ts';
import { verifyIdentityToken } from './identity-token.ts';

export async function proveWithGoogle(
  context: Context,
  { token }: ExchangeRequest,
): Promise<Proof> {
  const { google, providerTimeoutMs } = context.config.accounts;
  if (!google) throw tokenRefused('this server has no Google sign-in');

  const { subject, claims, email, spend } = await verifyIdentityToken(
    {
      name: 'Google',
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      audiences: [google.webClientId, google.iosClientId].filter((id) => id !== null),
      keysUrl: google.keysUrl,
      timeoutMs: providerTimeoutMs,
    },
    token,
    context.now(),
  );
  // Any address that Google does not host may have changed hands since it was verified.
  const emailProven = email !== null && (email.endsWith('@gmail.com') || Boolean(claims.hd));
  return { identity: { provider: 'google', subject }, email, emailProven, spend };
}
