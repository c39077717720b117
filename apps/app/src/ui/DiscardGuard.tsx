import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardDialog } from './DiscardDialog';

/** Asks before changes are lost, however the user leaves: a button, a swipe or the system's Back. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <DiscardDialog
        onDiscard={() => navigation.dispatch(leaving)}
        onKeep={() => setLeaving(null)}
      />
    )
  );
}
