import { inTransaction } from '../db/transaction.ts';
import type { Handlers } from '../http/handlers.ts';
import { sendCode, verifyCode } from './email-codes.ts';
import { exchange } from './exchange.ts';
import { joinAsGuest } from './guests.ts';
import { EXCHANGES, GUEST_JOINS } from './limits.ts';
import { serverConfig } from './server-config.ts';
import { endSignIn } from './sign-ins.ts';

export const authHandlers: Handlers<
  'config' | 'startEmail' | 'verifyEmail' | 'exchange' | 'joinAsGuest' | 'signOut'
> = {
  config: serverConfig,

  async startEmail(context, { body, ip }) {
    await sendCode(context, body.email, ip, body.locale);
    return {};
  },

  async verifyEmail(context, { body, ip }) {
    return { token: await verifyCode(context, body.email, body.code, ip) };
  },

  async exchange(context, { body, caller, bearer, ip }) {
    await context.limits.consume(EXCHANGES, ip);
    return exchange(context, body, caller, bearer);
  },

  async joinAsGuest(context, { body, ip }) {
    await context.limits.consume(GUEST_JOINS, ip);
    return joinAsGuest(context, body);
  },

  async signOut(context, { caller }) {
    await inTransaction(context, (tx) => endSignIn(tx, caller.signInId));
    return {};
  },
};
