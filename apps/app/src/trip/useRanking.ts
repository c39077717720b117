import { rankCandidates, type Candidate, type Day, type Snapshot } from '@tripspan/core';
import { startTransition, use, useEffect, useState } from 'react';
import { useClient, useToday } from '../state/useClient';
import { TabInViewContext } from './tab-in-view';

export interface Ranking {
  /** The snapshot that was ranked, which may be a moment behind the newest. */
  snapshot: Snapshot;
  today: Day;
  ranked: readonly Candidate[];
}

const rankings = new WeakMap<Snapshot, Ranking>();

function rankingOf(snapshot: Snapshot, today: Day): Ranking {
  const known = rankings.get(snapshot);
  if (known?.today === today) return known;
  const ranking = { snapshot, today, ranked: rankCandidates(snapshot, today) };
  rankings.set(snapshot, ranking);
  return ranking;
}

/**
 * One ranking per snapshot, shared by all who ask. It follows the group in transitions, so a tap is
 * painted before it is ranked. In a hidden tab it holds still.
 */
export function useRanking(groupId: string): Ranking | null {
  const { store } = useClient();
  const isInView = use(TabInViewContext);
  const [snapshot, setSnapshot] = useState(() => store.getState().groups[groupId]?.snapshot);

  useEffect(() => {
    if (!isInView) return;
    function follow() {
      const newest = store.getState().groups[groupId]?.snapshot;
      // The server's answer to a tap brings a new version, and nothing else.
      if (newest && (newest.members !== snapshot?.members || newest.group !== snapshot.group))
        startTransition(() => setSnapshot(newest));
    }
    follow();
    return store.subscribe(follow);
  }, [store, groupId, isInView, snapshot]);

  const today = useToday();
  return snapshot ? rankingOf(snapshot, today) : null;
}
