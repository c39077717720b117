import { cleanLine, LIMITS, lineFault, Refusal } from '@tripspan/core';
import type { Context } from '../context.ts';
import { Offline } from '../failures.ts';
import { keys } from '../keys.ts';
import { isRefusal } from '../net/api.ts';
import { checked } from '../net/checked.ts';
import type { Credential } from '../ports.ts';
import type { Keeper } from '../session/keeper.ts';
import type { Client } from '../types.ts';

export function authActions({ ports, store, apiFor }: Context, keeper: Keeper): Client['auth'] {
  const api = apiFor(null);
  /** A code works once, so after a lost answer a retry must reuse the token that it was traded for. */
  const verified = new Map<string, Credential>();

  /** The same for every try at one link, across reloads too, so that a retry makes no second guest. */
  async function guestRequestId(inviteLink: string): Promise<string> {
    const request = await ports.storage.update<{ inviteLink: string; id: string }>(
      keys.guestRequest,
      (stored) =>
        stored?.inviteLink === inviteLink ? stored : { inviteLink, id: ports.random.id() },
    );
    return request!.id;
  }

  return {
    async sendEmailCode(email) {
      await api('startEmail', {
        body: await checked('startEmail', { email, locale: ports.locale() }),
      });
    },

    emailProvider: (email, code) => ({
      async signIn() {
        const body = await checked('verifyEmail', { email, code });
        const key = `${body.email} ${body.code}`;
        if (!verified.has(key))
          verified.set(key, {
            provider: 'email',
            token: (await api('verifyEmail', { body })).token,
          });
        return verified.get(key)!;
      },
    }),

    async signIn(source) {
      // First, since a browser opens a provider's window only during the press.
      const { provider, token, nonce, authorizationCode, name } = await source.signIn();
      const guest = store.getState().user?.authProvider === 'guest' ? keeper.current() : null;
      const body = { provider, token, nonce, authorizationCode, locale: ports.locale() };
      store.setState({ suggestedName: name ?? null });
      if (guest) {
        // Only a lost connection stops the merge: a queue that the server refuses is carried over.
        if ((await guest.flush()) > 0 && !store.getState().online) throw new Offline();
        await keeper.expectEnd('merge');
      }
      const exchange = apiFor(await keeper.mergingToken())('exchange', { body });
      const answer = await exchange.catch((error: unknown) => {
        if (isRefusal(error, 'unauthorized')) verified.clear();
        throw error;
      });
      await keeper.signIn(answer);
      verified.clear();
    },

    previewInvite: (inviteLink) => api('previewInvite', { body: { inviteLink } }),

    async joinAsGuest({ inviteLink, allowSameName, displayName: typed }) {
      // Checked without joi, which would be a fifth of all that this path downloads.
      const displayName = cleanLine(typed);
      const reason = lineFault(displayName, LIMITS.displayNameChars);
      if (reason)
        throw new Refusal(
          'invalid',
          `displayName must be 1 to ${LIMITS.displayNameChars} characters`,
          { reason, field: 'displayName' },
        );

      const body = {
        inviteLink,
        displayName,
        allowSameName,
        requestId: await guestRequestId(inviteLink),
        locale: ports.locale(),
      };
      const answer = await api('joinAsGuest', { body });
      await keeper.signIn(answer);
      await ports.storage.update(keys.guestRequest, () => undefined);
      return answer.groupId;
    },

    async signOut({ discard } = { discard: false }) {
      if (!discard && ((await keeper.current()?.flush()) ?? 0) > 0) return 'unsentMarks';
      await keeper.signOut();
      return 'signedOut';
    },
  };
}
