import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ClientEvent } from '@tripspan/client';
import { useEffect, useEffectEvent } from 'react';
import { useClient } from '../state/useClient';
import { useFailureText } from '../state/useFailureText';
import { showToast, type ToastContent } from '../ui/toast';

interface Trips {
  isOpen: (groupId: string) => boolean;
  open: (groupId: string) => void;
}

/** Tells the user what the client reports, wherever they are in the app. */
export function useClientEvents(trips: Trips): void {
  const { t } = useLingui();
  const client = useClient();
  const failureText = useFailureText();

  function toastFor(event: ClientEvent): ToastContent {
    switch (event.type) {
      case 'notice': {
        const { groupId, title, body } = event.notice;
        if (trips.isOpen(groupId)) return { text: body };
        return {
          text: t`${title}: ${body}`,
          action: { label: t`Open`, onPress: () => trips.open(groupId) },
        };
      }
      case 'markRefused': {
        const cause = failureText(event.problem);
        return { kind: 'error', text: t`A change to your calendar wasn’t saved. ${cause}` };
      }
      case 'membershipEnded': {
        const { groupName, lostCount } = event;
        return {
          text: plural(lostCount, {
            0: `You’re no longer in “${groupName}”.`,
            one: `You’re no longer in “${groupName}”, so # change wasn’t sent.`,
            other: `You’re no longer in “${groupName}”, so # changes weren’t sent.`,
          }),
        };
      }
      case 'signInExpired':
        return { kind: 'error', text: t`Please sign in again. Your unsent marks are kept.` };
      case 'storageFailed':
        return {
          kind: 'error',
          text: t`This device can’t save right now. Stay online until your marks are sent.`,
        };
    }
  }

  const tell = useEffectEvent((event: ClientEvent) => showToast(toastFor(event)));
  useEffect(() => client.onEvent((event) => tell(event)), [client]);
}
