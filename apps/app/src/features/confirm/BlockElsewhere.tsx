import { useLingui } from '@lingui/react/macro';
import {
  fillSpan,
  spansOverlap,
  windowOf,
  type GroupSummary,
  type MarkChange,
  type Span,
} from '@tripspan/core';
import { useEffect, useState } from 'react';
import { useAction } from '../../state/useAction';
import { useClient, useClientState, useToday } from '../../state/useClient';
import { Button } from '../../ui/Button';
import { Row, RowGroup } from '../../ui/Row';

/** Offers to mark the confirmed days Unavailable in each other trip that is still looking for dates. */
export function BlockElsewhere({ groupId, span }: { groupId: string; span: Span }) {
  const { t } = useLingui();
  const client = useClient();
  const today = useToday();
  const trips = useClientState(({ list }) => list.groups);
  useEffect(() => void client.groups.refreshList(), [client]);

  const clashing = trips?.filter(
    (trip) =>
      trip.id !== groupId &&
      trip.status === 'planning' &&
      trip.windowEnd >= today &&
      spansOverlap(windowOf(trip), span),
  );
  if (!clashing?.length || span.end < today) return null;
  return (
    <RowGroup title={t`Block these days in your other trips`}>
      {clashing.map((trip) => (
        <OtherTrip key={trip.id} trip={trip} span={span} />
      ))}
    </RowGroup>
  );
}

function OtherTrip({ trip, span }: { trip: GroupSummary; span: Span }) {
  const { t } = useLingui();
  const client = useClient();
  const [undo, setUndo] = useState<MarkChange[] | null>(null);
  const { id, name } = trip;

  const toggle = useAction(async () => {
    await client.groups.load(id);
    const reverse = client.marks.apply(id, undo ?? fillSpan(span, 'unavailable'));
    setUndo(undo ? null : reverse);
  });

  return (
    <Row
      label={name}
      detail={undo ? t`Marked unavailable` : undefined}
      trailing={
        undo?.length !== 0 && (
          <Button
            kind="plain"
            label={undo ? t`Undo` : t`Block`}
            aria-label={undo ? t`Undo in ${name}` : t`Block in ${name}`}
            pending={toggle.pending}
            onPress={() => toggle.run()}
          />
        )
      }
    />
  );
}
