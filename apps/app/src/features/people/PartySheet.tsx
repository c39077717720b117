import { useLingui } from '@lingui/react/macro';
import { cleanLine, LIMITS, type Snapshot } from '@tripspan/core';
import { useState } from 'react';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { useMembership } from '../../trip/useMembership';
import { Stepper } from '../../ui/Stepper';
import { TextField } from '../../ui/TextField';
import { FormSheet } from './FormSheet';

export function PartySheet({ snapshot, onClose }: { snapshot: Snapshot; onClose: () => void }) {
  const { t } = useLingui();
  const client = useClient();
  const { me } = useMembership(snapshot);
  const [partySize, setPartySize] = useState(me?.partySize ?? 1);
  const [note, setNote] = useState(me?.note ?? '');

  const save = useAction(
    async () => {
      const change = { partySize, note: cleanLine(note) || null };
      if (me) await client.members.update(snapshot.group.id, me.userId, change);
      onClose();
    },
    { fields: ['partySize', 'note'] },
  );

  return (
    <FormSheet
      title={t`Party size and note`}
      subtitle={t`Everyone in the trip sees these.`}
      submitLabel={t`Save`}
      pending={save.pending}
      hasDraft={note !== (me?.note ?? '') || partySize !== me?.partySize}
      onSubmit={() => save.run()}
      onClose={onClose}
    >
      <Stepper
        label={t`Party size`}
        hint={t`The people you answer for, including you`}
        min={1}
        max={LIMITS.partySize}
        value={partySize}
        onChange={setPartySize}
        error={save.errors.partySize}
      />
      <TextField
        label={t`Note`}
        placeholder={t`Can arrive late on Friday`}
        returnKeyType="done"
        value={note}
        onChangeText={setNote}
        onSubmitEditing={() => save.run()}
        error={save.errors.note}
      />
    </FormSheet>
  );
}
