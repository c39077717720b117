import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { initialOf, type Snapshot } from '@tripspan/core';
import { StyleSheet } from 'react-native';
import { useToday } from '../../state/useClient';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { listMembers, listNames } from '../../trip/name-list';
import { useMembership } from '../../trip/useMembership';
import { Avatar } from '../../ui/Avatar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { typefaces } from '../../ui/typefaces';
import { useIsNarrow } from '../../ui/useIsNarrow';

/** Whom the group is waiting for, and until when. */
export function WaitingCard({ snapshot, onNudge }: { snapshot: Snapshot; onNudge: () => void }) {
  const { t } = useLingui();
  const format = useDateFormat();
  const isNarrow = useIsNarrow();
  const today = useToday();
  const { me, isOwner } = useMembership(snapshot);
  const { status, expectedNames, answerBy } = snapshot.group;
  const silent = snapshot.members.filter((member) => !member.answered && member !== me);
  const awaited = [...silent.map(({ displayName }) => displayName), ...expectedNames];
  const waitsForMe = me && !me.answered && snapshot.members.length > 1;
  if (status === 'confirmed' || (awaited.length === 0 && !waitsForMe)) return null;

  const names = listMembers(silent);
  const friends = listNames(expectedNames);
  const day = answerBy ? format.dayWithWeekday(answerBy) : '';
  const sentences = [
    silent.length > 0 &&
      plural(silent.length, {
        one: `${names} hasn’t answered and counts as free.`,
        other: `${names} haven’t answered and count as free.`,
      }),
    expectedNames.length > 0 &&
      plural(expectedNames.length, {
        one: `${friends} hasn’t joined yet.`,
        other: `${friends} haven’t joined yet.`,
      }),
    awaited.length === 0 && t`Only your answer is missing. Finish My calendar with “I’m done”.`,
  ];

  return (
    <Card style={styles.card}>
      {!isNarrow && (
        <Inline gap="xs">
          {(awaited.length > 0 ? awaited.slice(0, 2) : [me?.displayName ?? '']).map(
            (name, index) => (
              <Avatar key={index} dashed size={30} initial={initialOf(name)} />
            ),
          )}
        </Inline>
      )}
      <Stack style={styles.words}>
        <Text variant="small" tone="secondary">
          {sentences.filter(Boolean).join(' ')}
        </Text>
        {answerBy && (
          <Text variant="smallStrong">
            {answerBy < today ? t`Answers were due ${day}` : t`Answer by ${day}`}
          </Text>
        )}
      </Stack>
      {isOwner && awaited.length > 0 && <Button kind="plain" label={t`Nudge`} onPress={onNudge} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.s,
    paddingLeft: space.m,
    paddingRight: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: typefaces.scaled(110) },
});
