import { useLingui } from '@lingui/react/macro';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Dialog } from '../../ui/Dialog';

/** Asks before changes are lost, however the user leaves: a button, a swipe or the system's Back. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <Dialog
        destructive
        title={t`Discard your changes?`}
        message={t`What you entered here hasn’t been saved.`}
        confirmLabel={t`Discard`}
        cancelLabel={t`Keep editing`}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
