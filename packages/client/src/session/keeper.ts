import { Refusal, type SignedIn, type User } from '@tripspan/core';
import type { Context } from '../context.ts';
import { createJob, createTurns } from '../job.ts';
import { keys } from '../keys.ts';
import { isRefusal } from '../net/api.ts';
import { stable } from '../sync/view.ts';
import {
  activeAccount,
  afterUnauthorized,
  endingUnderWay,
  endOf,
  signedOut,
  type Account,
  type Ending,
} from './account.ts';
import { createSession, type Session } from './session.ts';
import { inheritQueues, wipeOthersCaches, wipeUser } from './user-records.ts';

export const SIGNED_OUT = {
  user: null,
  groups: {},
  list: { groups: null, status: 'loading' },
} as const;

/** Keeps one session running for whoever the device's storage says is signed in, in every tab. */
export function createKeeper(context: Context, onSession: (session: Session) => void) {
  const { ports, store, emit, apiFor } = context;
  const { storage, vault, clock } = ports;
  const inTurn = createTurns();
  let session: Session | null = null;
  let stopped = false;

  /** `account` is the stored record, if it is this token's. */
  async function read() {
    const [token, stored] = await Promise.all([vault.read(), storage.get<Account>(keys.account)]);
    return { token, stored, account: token && stored?.tokenEnd === endOf(token) ? stored : null };
  }

  async function endSession(): Promise<void> {
    const ended = session;
    session = null;
    await ended?.stop();
  }

  async function follow(): Promise<void> {
    const { token, stored, account } = await read();
    const user = account?.state === 'active' ? account.user : null;
    if (!token || !user || stopped) {
      // Each tab wipes once it has stopped writing, even if the record has already gone.
      const leaver = stored ? stored.state === 'signedOut' && stored.userId : session?.userId;
      // The calendar goes first, since it would take no taps while the last ones are being saved.
      store.setState(SIGNED_OUT);
      await endSession();
      if (leaver) await wipeUser(storage, leaver);
    } else if (session?.token === token) {
      store.setState({ user: stable(user, store.getState().user) });
    } else {
      await endSession();
      session = createSession(context, user.id, token, {
        onUser: saveUser,
        onUnauthorized: () => void expire(token),
        onSignedOut: () => void inTurn(follow).catch(() => emit({ type: 'storageFailed' })),
      });
      store.setState({ ...(user.id !== store.getState().user?.id && SIGNED_OUT), user });
      onSession(session);
      await session.start();
    }
    if (token && (!account || account.state === 'signedOut')) void looseEnds.run();
  }

  /** Changes the account record if it is still this token's. */
  function changeAccount(token: string, change: (account: Account) => Account) {
    return storage.update<Account>(keys.account, (stored) =>
      stored?.tokenEnd === endOf(token) && stored.state === 'active' ? change(stored) : stored,
    );
  }

  function saveUser(user: User): Promise<void> {
    return inTurn(async () => {
      if (session?.userId !== user.id) return;
      await changeAccount(session.token, (account) => ({
        ...account,
        user,
        ending: endingUnderWay(account, clock.nowMs()),
      }));
      await follow();
    });
  }

  /** The queues stay, and resume if the same user signs in again. */
  function expire(token: string): Promise<void> {
    return inTurn(async () => {
      if (session?.token !== token) return;
      const next = await changeAccount(token, (now) => afterUnauthorized(now, clock.nowMs()));
      await follow();
      if (next?.state === 'expired') emit({ type: 'signInExpired' });
    }).catch(() => emit({ type: 'storageFailed' }));
  }

  /** Makes the token in the vault this user's, with what a guest who became them left unsent. */
  async function adopt(token: string, user: User): Promise<void> {
    const { stored } = await read();
    const guestId = stored?.ending?.by === 'merge' && stored.userId !== user.id && stored.userId;
    try {
      await endSession();
      if (guestId) await inheritQueues(storage, guestId, user.id);
      await storage.update(keys.account, () => activeAccount(token, user));
      if (guestId) await wipeUser(storage, guestId);
      await wipeOthersCaches(storage, user.id);
    } finally {
      await follow();
    }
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
      const now = await read();
      // The tab that is signing in may have finished meanwhile.
      if (now.token !== token || now.account?.state !== account?.state) return;
      if (user) return adopt(token, user);
      await vault.write(null);
      await storage.update<Account>(keys.account, (stored) =>
        stored?.tokenEnd === endOf(token) ? undefined : stored,
      );
    });
  });

  // In turn, so that records which a sign-out wipes are not taken for ended memberships.
  const stopHearingTabs = storage.onOutsideChange((key) => {
    inTurn(async () => (key === keys.account ? follow() : session?.reload(key))).catch(() => {});
  });

  return {
    start: () => inTurn(follow),
    current: () => session,
    saveUser,
    require(): Session {
      if (!session) throw new Refusal('unauthorized', 'Nobody is signed in');
      return session;
    },

    /** Comes before a request that ends the current token. */
    async expectEnd(by: Ending['by']): Promise<void> {
      const ending = { by, atMs: clock.nowMs() };
      if (session) await changeAccount(session.token, (account) => ({ ...account, ending }));
    },

    /** The token of a guest whose merge has been asked for, even if that has ended it. */
    async mergingToken(): Promise<string | null> {
      const { token, account } = await read();
      return account?.ending?.by === 'merge' ? token : null;
    },

    async signIn({ sessionToken, user }: SignedIn): Promise<void> {
      await looseEnds.run();
      await inTurn(async () => {
        await vault.write(sessionToken);
        await adopt(sessionToken, user);
      });
    },

    /** Wipes everything of the user's, also when their sign-in has expired. */
    signOut: () =>
      inTurn(async () => {
        await storage.update<Account>(keys.account, (stored) => stored && signedOut(stored));
        await follow();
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
