import type { Snapshot } from '@tripspan/core';
import { useEffect } from 'react';
import { useClient, useClientState } from './useClient';

/** Keeps a group loaded and live while the caller is mounted. */
export function useGroup(groupId: string): void {
  const client = useClient();
  // A guest who adds a sign-in may become another user, who has to ask anew.
  const userId = useClientState(({ user }) => user?.id);
  useEffect(() => (userId ? client.groups.watch(groupId) : undefined), [client, groupId, userId]);
}

/** A part of a group's snapshot, or null while the group is not loaded. */
export function useSnapshot<Selection>(
  groupId: string,
  select: (snapshot: Snapshot) => Selection,
): Selection | null {
  return useClientState(({ groups }) => {
    const snapshot = groups[groupId]?.snapshot;
    return snapshot ? select(snapshot) : null;
  });
}
