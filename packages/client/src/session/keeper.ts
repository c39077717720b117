import { Refusal, type SignedIn, type User } from '@tripspan/core';
import type { Context } from '../context.ts';
import { createJob, createTurns } from '../job.ts';
import { keys } from '../keys.ts';
import { isRefusal } from '../net/api.ts';
import { stable } from '../sync/view.ts';
import { createSession, type Session } from './session.ts';
import { inheritQueues, wipeOthersCaches, wipeUser } from './user-records.ts';

/** What the token in the vault stands for. `signedOut` lasts until the server has been told. */
type Account = { tokenEnd: string } & (
  { state: 'active'; user: User } | { state: 'expired' | 'signedOut' }
);

/** Enough to tell tokens apart, since vault and storage are not written together. */
const endOf = (token: string) => token.slice(-6);

export const SIGNED_OUT = {
  user: null,
  groups: {},
  list: { groups: null, status: 'loading' },
} as const;

/** Keeps one session running for whoever the device's storage says is signed in, in every tab. */
export function createKeeper(context: Context, onSession: (session: Session) => void) {
  const { ports, store, emit, apiFor } = context;
  const { storage, vault } = ports;
  const inTurn = createTurns();
  let session: Session | null = null;
  let ending = 0;
  let stopped = false;

  const saveAccount = (account: Account | undefined) => storage.update(keys.account, () => account);

  async function read(): Promise<{ token: string | null; account?: Account }> {
    const [token, account] = await Promise.all([vault.read(), storage.get<Account>(keys.account)]);
    return token && account?.tokenEnd === endOf(token) ? { token, account } : { token };
  }

  async function endSession(): Promise<void> {
    await session?.stop();
    session = null;
  }

  async function follow(): Promise<void> {
    const { token, account } = await read();
    const user = account?.state === 'active' ? account.user : null;
    if (!token || !user || stopped) {
      await endSession();
      store.setState(SIGNED_OUT);
    } else if (session?.token === token) {
      store.setState({ user: stable(user, store.getState().user) });
    } else {
      await endSession();
      session = createSession(context, user.id, token, {
        onUser: saveUser,
        onUnauthorized: () => void expire(token),
      });
      store.setState({ ...(user.id !== store.getState().user?.id && SIGNED_OUT), user });
      onSession(session);
      await session.start();
    }
    if (token && (!account || account.state === 'signedOut')) void looseEnds.run();
  }

  /** Changes the account record if it is still this token's. */
  function changeAccount(token: string, next: Account | undefined): Promise<unknown> {
    return storage.update<Account>(keys.account, (stored) =>
      stored?.tokenEnd === endOf(token) && stored.state === 'active' ? next : stored,
    );
  }

  function saveUser(user: User): Promise<void> {
    return inTurn(async () => {
      if (session?.userId !== user.id) return;
      await changeAccount(session.token, { tokenEnd: endOf(session.token), state: 'active', user });
      await follow();
    });
  }

  /** The queues stay, and resume if the same user signs in again. */
  function expire(token: string): Promise<void> {
    return inTurn(async () => {
      if (ending > 0 || session?.token !== token) return;
      await changeAccount(token, { tokenEnd: endOf(token), state: 'expired' });
      await follow();
      if (!session) emit({ type: 'signInExpired' });
    }).catch(() => emit({ type: 'storageFailed' }));
  }

  /** Finishes a sign-out that was made offline, or a sign-in that was cut short before its user was stored. */
  const looseEnds = createJob(ports, async () => {
    const { token, account } = await read();
    if (!token || (account && account.state !== 'signedOut')) return;
    const unlessEnded = (error: unknown) => {
      if (!isRefusal(error, 'unauthorized')) throw error;
    };
    const user = account
      ? void (await apiFor(token)('signOut').catch(unlessEnded))
      : await apiFor(token)('getMe').catch(unlessEnded);
    await inTurn(async () => {
      if ((await vault.read()) !== token) return;
      if (!user) await vault.write(null);
      await saveAccount(user ? { tokenEnd: endOf(token), state: 'active', user } : undefined);
      await follow();
    });
  });

  /** Runs a request that ends the current token, whose 401s meanwhile are no news. */
  async function whileEnding(work: () => Promise<void>): Promise<void> {
    ending++;
    await work().finally(() => ending--);
  }

  const stopHearingTabs = storage.onOutsideChange((key) => {
    if (key === keys.account) inTurn(follow).catch(() => {});
  });

  return {
    start: () => inTurn(follow),
    current: () => session,
    saveUser,
    require(): Session {
      if (!session) throw new Refusal('unauthorized', 'Nobody is signed in');
      return session;
    },

    signInBy: (request: () => Promise<SignedIn>) =>
      whileEnding(async () => {
        const { sessionToken, user } = await request();
        await looseEnds.run();
        await inTurn(async () => {
          const before = store.getState().user;
          await endSession();
          await vault.write(sessionToken);
          if (before?.authProvider === 'guest' && before.id !== user.id)
            await inheritQueues(storage, before.id, user.id);
          await saveAccount({ tokenEnd: endOf(sessionToken), state: 'active', user });
          await wipeOthersCaches(storage, user.id);
          await follow();
        });
      }),

    /** Wipes everything of the user's once `request`, if there is one, has succeeded. */
    signOutAfter: (request?: () => Promise<unknown>) =>
      whileEnding(async () => {
        await request?.();
        await inTurn(async () => {
          if (!session) return;
          const { userId, token } = session;
          await endSession();
          await saveAccount({ tokenEnd: endOf(token), state: 'signedOut' });
          await wipeUser(storage, userId);
          await follow();
        });
      }),

    stop(): void {
      stopped = true;
      stopHearingTabs();
      looseEnds.stop();
      void inTurn(endSession);
    },
  };
}

export type Keeper = ReturnType<typeof createKeeper>;
