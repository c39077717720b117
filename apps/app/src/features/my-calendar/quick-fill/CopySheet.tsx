import { useLingui } from '@lingui/react/macro';
import { keepingFirmMarks, marksToCopy, spansOverlap, windowOf } from '@tripspan/core';
import Copy from 'lucide-react-native/icons/copy';
import { useEffect } from 'react';
import { useAction } from '../../../state/useAction';
import { useClient, useClientState, useUser } from '../../../state/useClient';
import { useDateFormat } from '../../../trip/dates/useDateFormat';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { Loading } from '../../../ui/Loading';
import { Row, RowGroup } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { showToast } from '../../../ui/toast';
import { ownMarks } from '../own-marks';
import type { PageProps } from './page';

export function CopySheet({ groupId, markable, onApply, onClose }: PageProps) {
  const { t } = useLingui();
  const format = useDateFormat();
  const client = useClient();
  const userId = useUser()?.id;
  const list = useClientState((state) => state.list);
  useEffect(() => void client.groups.refreshList(), [client]);

  const copy = useAction(async (otherId: string) => {
    const { group, members } = await client.groups.load(otherId);
    const days = members.find((member) => member.userId === userId)?.days ?? '';
    const changes = marksToCopy(markable, { group, days });
    const marks = ownMarks(client.store.getState(), groupId);
    if (changes.length === 0) showToast({ text: t`You marked none of these days in that trip` });
    else if (marks) onApply(keepingFirmMarks(marks, changes));
  });

  const others = list.groups?.filter(
    (group) => group.id !== groupId && spansOverlap(windowOf(group), markable),
  );

  return (
    <Sheet
      title={t`Copy from another trip`}
      subtitle={t`Adds the days you marked there to those you marked here.`}
      onClose={onClose}
    >
      {copy.pending || (!others?.length && list.status === 'loading') ? (
        <Loading />
      ) : others?.length ? (
        <RowGroup>
          {others.map((group) => (
            <Row
              key={group.id}
              label={group.name}
              detail={format.span(windowOf(group))}
              onPress={() => copy.run(group.id)}
            />
          ))}
        </RowGroup>
      ) : others ? (
        <EmptyState
          icon={Copy}
          title={t`Nothing to copy yet`}
          message={t`None of your other trips shares any days with this one.`}
        />
      ) : (
        <EmptyState
          title={t`Your trips didn’t load`}
          message={t`Check your connection and try again.`}
        >
          <Button label={t`Retry`} onPress={() => void client.groups.refreshList()} />
        </EmptyState>
      )}
    </Sheet>
  );
}
