import type { User } from '@tripspan/core';
import type { Context } from '../context.ts';
import { createJob } from '../job.ts';
import { keys } from '../keys.ts';
import { isRefusal, type Api } from '../net/api.ts';
import { createGroupSync, type GroupSync, type SignIn } from '../sync/group-sync.ts';
import { awaitedVersion } from '../sync/record.ts';
import type { GroupState } from '../types.ts';
import { isSignedOut } from './account.ts';
import { createList } from './list.ts';
import { createNotices } from './notices.ts';

interface Listeners {
  onUser: (user: User) => Promise<void>;
  onUnauthorized: () => void;
  /** Storage no longer holds this sign-in. If the browser cleared it, no other tab says so. */
  onSignedOut: () => void;
}

/** All that runs for one sign-in. Stopping it leaves the stored records as they are. */
export function createSession(
  context: Context,
  userId: string,
  token: string,
  { onUser, onUnauthorized, onSignedOut }: Listeners,
) {
  const { ports, store } = context;
  const syncs = new Map<string, GroupSync>();
  const groupPrefix = keys.group(userId);
  let stopped = false;

  const call = context.apiFor(token);
  const api: Api = (name, input) =>
    call(name, input).catch((error: unknown) => {
      if (isRefusal(error, 'unauthorized') && !stopped) onUnauthorized();
      throw error;
    });
  const signIn: SignIn = {
    userId,
    token,
    api,
    isSignedOut: async () => {
      const signedOut = await isSignedOut(ports.storage, userId);
      if (signedOut && !stopped) onSignedOut();
      return signedOut;
    },
  };
  const list = createList(context, signIn, {
    awaitedVersion: (groupId) => awaitedVersion(syncs.get(groupId)?.replica.record()),
    recheck: (groupId) => void group(groupId).refresh(),
  });
  const notices = createNotices(context, signIn, () => void list.refresh());

  function publish(groupId: string, state: GroupState): void {
    const { groups } = store.getState();
    const before = groups[groupId];
    const same =
      before?.snapshot === state.snapshot &&
      before.status === state.status &&
      before.unsentCount === state.unsentCount;
    if (stopped || same) return;
    store.setState({ groups: { ...groups, [groupId]: state } });
    if (state.status === 'gone') list.drop(groupId);
    else list.showSoon();
  }

  function group(groupId: string): GroupSync {
    if (!syncs.has(groupId))
      syncs.set(
        groupId,
        createGroupSync(context, signIn, groupId, (state) => publish(groupId, state)),
      );
    const sync = syncs.get(groupId)!;
    if (stopped) sync.stop();
    return sync;
  }

  /** Every stored queue is sent, whether or not its group is on screen. */
  async function openStoredGroups(): Promise<void> {
    for (const key of await ports.storage.keys()) {
      if (key.startsWith(groupPrefix)) group(key.slice(groupPrefix.length));
    }
  }

  const profile = createJob(ports, async () => {
    const asked = store.getState().user;
    const locale = ports.locale();
    const user = await api('getMe');
    const current = user.locale === locale ? user : await api('updateMe', { body: { locale } });
    // A change that was saved meanwhile is newer than this answer.
    if (!stopped && store.getState().user === asked) await onUser(current);
  });

  function refresh(): void {
    void list.refresh();
    void profile.run();
    notices.register();
  }

  return {
    ...signIn,
    list,
    notices,
    group,
    async start(): Promise<void> {
      await list.load();
      openStoredGroups().catch(() => context.emit({ type: 'storageFailed' }));
      refresh();
    },
    /** Takes up a record that another tab has changed. */
    async reload(key: string): Promise<void> {
      if (key.startsWith(groupPrefix)) await group(key.slice(groupPrefix.length)).replica.reload();
    },
    wake(): void {
      for (const sync of syncs.values()) sync.wake();
      notices.reconnect();
      refresh();
    },
    /** One attempt to send every queue. Resolves with the number of taps still unsent. */
    async flush(): Promise<number> {
      await openStoredGroups();
      await Promise.all([...syncs.values()].map((sync) => sync.flush()));
      return [...syncs.values()].reduce((sum, { replica }) => sum + replica.unsentCount(), 0);
    },
    /** Taps that are on their way into storage get there first. */
    async stop(): Promise<void> {
      stopped = true;
      for (const part of [list, notices, profile]) part.stop();
      await Promise.all([...syncs.values()].map(({ replica }) => replica.save()));
      for (const sync of syncs.values()) sync.stop();
    },
  };
}

export type Session = ReturnType<typeof createSession>;
