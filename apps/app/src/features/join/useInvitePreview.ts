import { inviteLinkFor, Refusal, type InvitePreview } from '@tripspan/core';
import { useEffect, useState } from 'react';
import { useClient, useOnline } from '../../state/useClient';

interface Invitation {
  inviteLink: string;
  /** Null while it loads, and if it cannot: joining does not wait for it. */
  preview: InvitePreview | null;
  /** The link was replaced, or its trip is gone. */
  isDead: boolean;
}

export function useInvitePreview(code: string, secret: string): Invitation {
  const client = useClient();
  const online = useOnline();
  const inviteLink = inviteLinkFor('', code, secret);
  const [known, setKnown] = useState<Invitation | null>(null);

  useEffect(() => {
    client.auth.previewInvite(inviteLink).then(
      (preview) => setKnown({ inviteLink, preview, isDead: false }),
      (error: unknown) => {
        const isDead =
          error instanceof Refusal && ['not_found', 'invalid'].includes(error.problem.code);
        if (isDead) setKnown({ inviteLink, preview: null, isDead });
      },
    );
  }, [client, inviteLink, online]);

  return known?.inviteLink === inviteLink ? known : { inviteLink, preview: null, isDead: false };
}
