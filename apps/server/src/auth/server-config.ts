import type { ServerConfig } from '@tripspan/core';
import type { Context } from '../context.ts';
import { appleRedirectUri } from './providers/apple.ts';

/** What works on this server, so that the app shows no button that does not. */
export function serverConfig(context: Context): ServerConfig {
  const { mail, apple, google, apns, fcm, contactEmail } = context.config.accounts;
  return {
    signIn: {
      email: mail ? 'mail' : 'terminal',
      apple: apple && {
        native: true,
        web: apple.servicesId
          ? { servicesId: apple.servicesId, redirectUri: appleRedirectUri(context) }
          : null,
      },
      google: google && { webClientId: google.webClientId, iosClientId: google.iosClientId },
    },
    push: { apns: apns !== null, fcm: fcm !== null },
    contactEmail,
  };
}
