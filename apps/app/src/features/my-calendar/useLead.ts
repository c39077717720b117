import { confirmedSpanOf, type Span } from '@tripspan/core';
import { useMemo } from 'react';
import { useRanking } from '../../trip/useRanking';

interface Lead extends Span {
  standing: 'confirmed' | 'best' | 'closest';
}

/** The confirmed span, else the top-ranked one, which is only `closest` if it does not qualify. */
export function useLead(groupId: string): Lead | null {
  const ranking = useRanking(groupId);
  const confirmed = ranking && confirmedSpanOf(ranking.snapshot.group);
  const top = ranking?.ranked[0];
  const { start, end } = confirmed ?? top ?? {};
  const standing = confirmed ? 'confirmed' : top?.qualifies ? 'best' : 'closest';
  return useMemo(() => (start && end ? { start, end, standing } : null), [start, end, standing]);
}
