import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { MS_PER_DAY, type Snapshot } from '@tripspan/core';
import Bell from 'lucide-react-native/icons/bell';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useAction } from '../../state/useAction';
import { useClient, useToday } from '../../state/useClient';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { listMembers, listNames } from '../../trip/name-list';
import { share } from '../../trip/sharing';
import { useMembership } from '../../trip/useMembership';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Sheet } from '../../ui/Sheet';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

export function NudgeSheet({ snapshot, onClose }: { snapshot: Snapshot; onClose: () => void }) {
  const { t } = useLingui();
  const client = useClient();
  const format = useDateFormat();
  const today = useToday();
  const { me } = useMembership(snapshot);
  const [openedAt] = useState(Date.now);
  const { id, name, inviteLink, expectedNames, answerBy, nudgedAt } = snapshot.group;
  const silent = snapshot.members.filter((member) => !member.answered && member !== me);
  const hasNudged = nudgedAt !== null && openedAt - Date.parse(nudgedAt) < MS_PER_DAY;

  const awaited = [...silent.map(({ displayName }) => displayName), ...expectedNames];
  const friends = listNames(awaited, Infinity);
  const day = answerBy && answerBy >= today ? format.longDay(answerBy) : '';
  const chatText = [
    day
      ? t`${friends}: we’re waiting for your dates for “${name}”. Cross out the days you can’t go by ${day}.`
      : t`${friends}: we’re waiting for your dates for “${name}”. Cross out the days you can’t go.`,
    inviteLink,
  ].join('\n');

  const nudge = useAction(() => client.groups.nudge(id));
  const sharing = useAction(() => share(chatText));
  const names = listMembers(silent);

  if (awaited.length === 0) {
    return <Sheet title={t`Nudge`} subtitle={t`Everyone else has answered.`} onClose={onClose} />;
  }
  return (
    <Sheet title={t`Nudge`} onClose={onClose}>
      <Stack gap="s">
        <Text level={3} variant="smallStrong" tone="secondary">
          {t`In your group chat`}
        </Text>
        <Card>
          <Text selectable>{chatText}</Text>
        </Card>
        <Button icon={Share} label={t`Share this message`} onPress={() => sharing.run()} />
      </Stack>
      {silent.length > 0 && (
        <Stack gap="s">
          <Text level={3} variant="smallStrong" tone="secondary">
            {t`From Tripspan`}
          </Text>
          <Text role="status" variant="small" tone="secondary">
            {hasNudged
              ? t`Reminder sent. You can send one a day.`
              : plural(silent.length, {
                  one: `Only ${names} gets it. You can send one a day.`,
                  other: `Only ${names} get it. You can send one a day.`,
                })}
          </Text>
          <Button
            kind="secondary"
            icon={Bell}
            label={t`Send a reminder`}
            disabled={hasNudged}
            pending={nudge.pending}
            onPress={() => nudge.run()}
          />
        </Stack>
      )}
    </Sheet>
  );
}
