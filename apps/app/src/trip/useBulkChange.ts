import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { MarkChange } from '@tripspan/core';
import { useCallback } from 'react';
import { useClient } from '../state/useClient';
import { showToast } from '../ui/toast';

/** Applies changes as one batch, says how many days they changed, and offers Undo. */
export function useBulkChange(groupId: string): (changes: readonly MarkChange[]) => void {
  const { t } = useLingui();
  const { marks } = useClient();
  return useCallback(
    (changes) => {
      const undo = marks.apply(groupId, changes);
      const count = undo.length;
      if (count === 0) return showToast({ text: t`Those days were already that way` });
      showToast({
        text: t`${plural(count, { one: '# day changed', other: '# days changed' })}`,
        action: { label: t`Undo`, onPress: () => void marks.apply(groupId, undo) },
      });
    },
    [groupId, marks, t],
  );
}
