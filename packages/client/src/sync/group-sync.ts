import { fillPath, HEARTBEAT_MS, streams, type Snapshot, type Versioned } from '@tripspan/core';
import type { Context } from '../context.ts';
import { createJob } from '../job.ts';
import { keys } from '../keys.ts';
import { isRefusal, type Api } from '../net/api.ts';
import { openStream, type Stream } from '../net/stream.ts';
import type { GroupState } from '../types.ts';
import {
  nextBatch,
  unsentEntries,
  withAcknowledgement,
  withoutEntry,
  withSnapshot,
} from './record.ts';
import { createReplica } from './replica.ts';

/** Between two fetches of one burst of changes. */
const BURST_REST_MS = 50;
/** How long the user waits for a queue while the server is known not to answer. */
const OFFLINE_PATIENCE_MS = 2000;

export interface SignIn {
  userId: string;
  token: string;
  api: Api;
  isSignedOut: () => Promise<boolean>;
}

/** Keeps one group's record and the server in step. docs/sync.md argues each step. */
export function createGroupSync(
  context: Context,
  { userId, token, api, isSignedOut }: SignIn,
  groupId: string,
  publish: (state: GroupState) => void,
) {
  const { ports, store, emit } = context;
  const params = { id: groupId };
  let status: GroupState['status'] = 'loading';
  let heardVersion = 0;
  let offered = '';
  let fetchWanted = false;
  let leaving = false;
  let watched = false;
  let stopped = false;
  let stream: Stream | null = null;

  const replica = createReplica(context, keys.group(userId, groupId), {
    onChange() {
      const record = replica.record();
      if (record && status !== 'failed') status = 'ready';
      show();
      // Only a new entry starts a pass, so that a failing one waits for its retry.
      const newest = `${record?.clientId} ${record?.nextSeq}`;
      if (newest !== offered) void sender.run();
      offered = newest;
      for (const { acknowledgedAt = 0 } of Object.values(record?.pending ?? {}))
        hear(acknowledgedAt);
    },
    isSignedOut,
    onEnded({ snapshot }, lostCount) {
      status = 'gone';
      if (leaving) return;
      emit({ type: 'membershipEnded', groupId, groupName: snapshot.group.name, lostCount });
      // The user may have joined again on another device.
      void refresh();
    },
  });
  const loaded = replica.reload().catch(() => emit({ type: 'storageFailed' }));
  const heldVersion = () => replica.record()?.snapshot.version ?? 0;

  function show(): void {
    publish({ snapshot: replica.view(), unsentCount: replica.unsentCount(), status });
    if (watched && status !== 'gone') {
      stream ??= openStream<Versioned>(ports, {
        path: fillPath(streams.group, params),
        token,
        silenceMs: 2.5 * HEARTBEAT_MS,
        onMessage: ({ version }) => hear(version),
        onRefused: () => void refresh(),
      });
    } else {
      stream?.close();
      stream = null;
    }
  }

  function hear(version: number): void {
    if (version <= heardVersion) return;
    heardVersion = version;
    if (version > heldVersion()) void fetcher.run();
  }

  function refresh(): Promise<Error | null> {
    fetchWanted = true;
    return fetcher.run();
  }

  /** Like any answer, `forbidden` applies only to the membership that it was asked under. */
  async function end(askedUnder: string | undefined): Promise<void> {
    await replica.update((stored) => (stored?.membershipId === askedUnder ? undefined : stored));
    if (replica.record()) return;
    status = 'gone';
    show();
  }

  async function fetchSnapshot(): Promise<void> {
    const askedUnder = replica.record()?.membershipId;
    try {
      const snapshot = (await api('getGroup', { params, query: { view: 'compact' } })) as Snapshot;
      const { membershipId } = snapshot.members.find((member) => member.userId === userId)!;
      if (status === 'failed') status = 'loading';
      await replica.update((stored) =>
        stored?.membershipId === askedUnder
          ? withSnapshot(stored, snapshot, membershipId, () => ports.random.id())
          : stored,
      );
    } catch (error) {
      if (!isRefusal(error, 'not_a_member')) throw error;
      await end(askedUnder);
    }
  }

  const fetcher = createJob(
    ports,
    async () => {
      await loaded;
      const wantedVersion = heardVersion;
      const behind = () => status !== 'gone' && heldVersion() < Math.max(wantedVersion, 1);
      if (!fetchWanted && !behind()) return;
      fetchWanted = false;
      await fetchSnapshot().catch((error: unknown) => {
        fetchWanted = true;
        if (status !== 'gone') status = 'failed';
        show();
        throw error;
      });
      if (behind()) throw new Error('The snapshot is older than a version that was heard of');
    },
    BURST_REST_MS,
  );

  const sender = createJob(ports, async () => {
    await loaded;
    while (!stopped) {
      const record = replica.record();
      const batch = record && nextBatch(record);
      if (!batch) return;
      if (record.inherited) return void refresh();
      try {
        const { version } = await api('sendMarks', { params, body: batch });
        await replica.update((stored) => stored && withAcknowledgement(stored, batch, version));
      } catch (error) {
        if (isRefusal(error, 'not_a_member')) return end(batch.membershipId);
        const refused =
          isRefusal(error, 'invalid') &&
          unsentEntries(record).find(({ seq }) => seq === error.problem.seq);
        if (!refused) throw error;
        // An answer that outlived its session or its record drops nothing, and is no news.
        let dropped = false;
        await replica.update((stored) => {
          dropped = stored?.clientId === batch.clientId;
          return stored && dropped ? withoutEntry(stored, refused) : stored;
        });
        if (!dropped) continue;
        emit({
          type: 'markRefused',
          groupId,
          date: 'date' in refused.tap ? refused.tap.date : null,
          problem: error.problem,
        });
      }
    }
  });

  return {
    replica,
    refresh,
    /** Resolves once the snapshot shows this version, or a fetch for it has failed. */
    async catchUp(version: number): Promise<void> {
      heardVersion = Math.max(heardVersion, version);
      await fetcher.run();
    },
    /** One attempt to save and send every tap. */
    async flush(): Promise<void> {
      await loaded;
      await replica.save();
      await new Promise<unknown>((resolve) => {
        void sender.run().then(resolve);
        if (!store.getState().online) ports.clock.after(OFFLINE_PATIENCE_MS, () => resolve(null));
      });
    },
    /** After a reconnect or a return to the foreground. */
    wake(): void {
      void sender.run();
      stream?.reconnect();
      if (watched) void refresh();
    },
    setWatched(watching: boolean): void {
      watched = watching;
      void loaded.then(show);
      if (watching) void refresh();
    },
    /** Ends the membership by the user's own request, of which they need no telling. */
    async leaveBy(request: () => Promise<unknown>): Promise<void> {
      const askedUnder = replica.record()?.membershipId;
      leaving = true;
      try {
        // After a lost answer, the retry finds the membership already ended.
        await request().catch((error: unknown) => {
          if (!isRefusal(error, 'not_a_member')) throw error;
        });
        await end(askedUnder);
      } finally {
        leaving = false;
      }
    },
    stop(): void {
      stopped = true;
      watched = false;
      stream?.close();
      for (const part of [replica, fetcher, sender]) part.stop();
    },
  };
}

export type GroupSync = ReturnType<typeof createGroupSync>;
