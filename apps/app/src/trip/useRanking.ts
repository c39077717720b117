import { rankCandidates, type Candidate, type Day, type Snapshot } from '@tripspan/core';
import { use, useDeferredValue, useState } from 'react';
import { useClient, useClientState, useToday } from '../state/useClient';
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
 * One ranking per snapshot, shared by all who ask, and worked out after a tap has been painted. The
 * caller renders on every change to the group, so keep it small and pass the result to a `memo`.
 * In a hidden tab it holds still.
 */
export function useRanking(groupId: string): Ranking | null {
  const { store } = useClient();
  const isInView = use(TabInViewContext);
  const live = useClientState(({ groups }) => (isInView ? groups[groupId]?.snapshot : null));
  const [seen, setSeen] = useState(() => store.getState().groups[groupId]?.snapshot);
  if (live && live !== seen) setSeen(live);

  const snapshot = useDeferredValue(seen);
  const today = useToday();
  return snapshot ? rankingOf(snapshot, today) : null;
}
