import type { Span } from '@tripspan/core';
import { useMemo } from 'react';
import { useClient } from '../../../state/useClient';
import { ownStatus } from '../own-marks';
import { useBulkChange } from '../../../trip/useBulkChange';
import { createBrush, type Brush } from './brush';

/** A brush that paints the user's own marks. */
export function useBrush(groupId: string, markable: Span | null, store: Brush['store']): Brush {
  const client = useClient();
  const apply = useBulkChange(groupId);
  return useMemo(
    () =>
      createBrush(
        {
          markable,
          statusOf: (day) => ownStatus(client.store.getState(), groupId, day),
          cycle: (day) => client.marks.cycle(groupId, day),
          apply,
        },
        store,
      ),
    [apply, client, groupId, markable, store],
  );
}
