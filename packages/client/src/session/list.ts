import { standingOf, type Day, type GroupSummary, type Snapshot } from '@tripspan/core';
import type { Context } from '../context.ts';
import { createJob } from '../job.ts';
import { keys } from '../keys.ts';
import type { SignIn } from '../sync/group-sync.ts';
import { stable } from '../sync/view.ts';
import type { ClientState } from '../types.ts';

/** The list lies under the open trip, so it need not be worked out again on every tap. */
const SETTLE_MS = 400;

interface Groups {
  /** The version of the taps that have their answer but are in no snapshot yet. */
  awaitedVersion: (groupId: string) => number;
  recheck: (groupId: string) => void;
}

/** The Groups list: the server's, with what this device knows better on top. */
export function createList(
  { ports, store }: Context,
  { userId, api }: SignIn,
  { awaitedVersion, recheck }: Groups,
) {
  const summaries = new WeakMap<Snapshot, { today: Day; summary: GroupSummary }>();
  let listed: GroupSummary[] | null = null;
  let status: ClientState['list']['status'] = 'loading';
  let stopped = false;
  let cancelSettling = () => {};

  function summaryOf(snapshot: Snapshot, today: Day): GroupSummary {
    if (summaries.get(snapshot)?.today !== today) {
      const { membershipId, answered } = snapshot.members.find(
        (member) => member.userId === userId,
      )!;
      const summary = {
        ...snapshot.group,
        ...standingOf(snapshot, today),
        version: snapshot.version,
        membershipId,
        answered,
      };
      summaries.set(snapshot, { today, summary });
    }
    return summaries.get(snapshot)!.summary;
  }

  function show(): void {
    cancelSettling();
    if (stopped) return;
    const { groups, list, today } = store.getState();
    const byId = new Map(listed?.map((summary) => [summary.id, summary]));
    for (const [id, { snapshot, unsentCount, status: groupStatus }] of Object.entries(groups)) {
      const ownVersion = Math.max(snapshot?.version ?? 0, awaitedVersion(id));
      if (groupStatus === 'gone') byId.delete(id);
      else if (snapshot && (unsentCount > 0 || ownVersion > (byId.get(id)?.version ?? 0)))
        byId.set(id, summaryOf(snapshot, today));
    }
    const shown = new Map(list.groups?.map((summary) => [summary.id, summary]));
    const next = [...byId.values()]
      .map((summary) => stable(summary, shown.get(summary.id)))
      .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
    const unchanged =
      next.length === list.groups?.length &&
      next.every((summary, index) => summary === list.groups?.[index]);
    if (!unchanged || status !== list.status)
      store.setState({ list: { groups: listed || next.length > 0 ? next : null, status } });
  }

  const save = () =>
    ports.storage
      .update(keys.list(userId), (stored) => (stopped ? stored : listed))
      .catch(() => {});

  const job = createJob(ports, async () => {
    try {
      listed = (await api('listGroups', { query: { today: store.getState().today } })).groups;
      status = 'ready';
    } catch (error) {
      status = 'failed';
      throw error;
    } finally {
      show();
    }
    void save();
    // The list may be older than a join or a leave, so only the group's own answer settles a difference.
    for (const [id, group] of Object.entries(store.getState().groups)) {
      if (listed.some((summary) => summary.id === id) === (group.status === 'gone')) recheck(id);
    }
  });

  return {
    show,
    refresh: () => job.run(),
    async load(): Promise<void> {
      const stored = await ports.storage
        .get<GroupSummary[] | null>(keys.list(userId))
        .catch(() => null);
      listed ??= stored ?? null;
      show();
    },
    showSoon(): void {
      cancelSettling();
      cancelSettling = ports.clock.after(SETTLE_MS, show);
    },
    drop(groupId: string): void {
      listed &&= listed.filter(({ id }) => id !== groupId);
      show();
      void save();
    },
    stop(): void {
      stopped = true;
      cancelSettling();
      job.stop();
    },
  };
}
