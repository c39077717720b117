import type { MarkChange, Span } from '@tripspan/core';

/** What every sheet that Quick fill leads to is given. */
export interface PageProps {
  groupId: string;
  markable: Span;
  /** Applies the changes as one batch with Undo, and closes Quick fill. */
  onApply: (changes: readonly MarkChange[]) => void;
  onClose: () => void;
}
