import { useLingui } from '@lingui/react/macro';
import type { Snapshot } from '@tripspan/core';
import { useState } from 'react';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { TextField } from '../../ui/TextField';
import { showToast } from '../../ui/toast';
import { FormSheet } from './FormSheet';

interface Props {
  snapshot: Snapshot;
  onClose: () => void;
}

export function ReportSheet({ snapshot, onClose }: Props) {
  const { t } = useLingui();
  const client = useClient();
  const [message, setMessage] = useState('');
  const { id, name } = snapshot.group;

  const send = useAction(
    async () => {
      await client.groups.report(id, { message });
      showToast({ text: t`Your report has been sent.` });
      onClose();
    },
    { fields: ['message'] },
  );

  return (
    <FormSheet
      title={t`Report “${name}”`}
      subtitle={t`This goes to whoever runs this server. Nobody in the trip is told.`}
      submitLabel={t`Send report`}
      pending={send.pending}
      hasDraft={message.trim() !== ''}
      onSubmit={() => send.run()}
      onClose={onClose}
    >
      <TextField
        multiline
        label={t`What’s wrong?`}
        value={message}
        onChangeText={setMessage}
        error={send.errors.message}
      />
    </FormSheet>
  );
}
