import type { Candidate, Day, Span } from '@tripspan/core';

export interface GridMetrics {
  nameWidth: number;
  columnWidth: number;
  rowHeight: number;
  datesHeight: number;
  countHeight: number;
  /** The dates, the counts and the ribbon. */
  headerHeight: number;
}

/**
 * The grid is drawn in blocks of this many days and members, and only those in view exist: Android
 * gives each drawing a bitmap of its full size.
 */
export const BLOCK_COLUMNS = 10;
export const BLOCK_ROWS = 10;

const RIBBON_ROOM = 14;

export function gridMetrics(width: number, textScale: number): GridMetrics {
  const datesHeight = Math.round(36 * textScale);
  const countHeight = Math.round(14 + 16 * textScale);
  return {
    nameWidth: Math.round(Math.min(width * 0.36, (width > 500 ? 136 : 92) * textScale)),
    columnWidth: Math.round(11 + 18 * textScale),
    rowHeight: Math.round(24 + 20 * textScale),
    datesHeight,
    countHeight,
    headerHeight: datesHeight + countHeight + RIBBON_ROOM,
  };
}

/** The blocks that a viewport touches once it has scrolled into block `first`, and one before. */
export function blocksAround(first: number, viewport: number, blockSize: number, count: number) {
  const from = Math.max(0, first - 1);
  const to = Math.min(count - 1, first + Math.ceil(viewport / blockSize));
  return Array.from({ length: Math.max(0, to - from + 1) }, (_, index) => from + index);
}

/** The span that a tap on a day means: the last to start by that day if it holds it, else the next. */
export function spanAt(candidates: readonly Candidate[], day: Day): Span | undefined {
  let before: Candidate | undefined;
  let after: Candidate | undefined;
  for (const candidate of candidates) {
    if (candidate.start > day) {
      if (!after || candidate.start < after.start) after = candidate;
    } else if (!before || candidate.start > before.start) before = candidate;
  }
  return before && before.end >= day ? before : (after ?? before);
}
