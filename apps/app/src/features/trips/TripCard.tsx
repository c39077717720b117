import { plural } from '@lingui/core/macro';
import { useLingui as useLanguage } from '@lingui/react';
import { useLingui } from '@lingui/react/macro';
import { confirmedSpanOf, windowOf, type GroupSummary } from '@tripspan/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../state/useClient';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { StatusBadge } from '../../trip/StatusBadge';
import { factLine, notAnswered } from '../../trip/turnout-words';
import { Card } from '../../ui/Card';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { typefaces } from '../../ui/typefaces';
import { Outlook } from './Outlook';

interface Props {
  trip: GroupSummary;
  isPast: boolean;
  width: number;
  onOpen: (groupId: string) => void;
}

export const TripCard = memo(function TripCard({ trip, isPast, width, onOpen }: Props) {
  // `plural` does not follow a change of language by itself.
  useLanguage();
  const format = useDateFormat();
  const confirmed = confirmedSpanOf(trip);
  const { tripLength } = trip;
  const going = trip.lead?.availableCount ?? 0;
  return (
    <Card testID="trip-card" muted={isPast} onPress={() => onOpen(trip.id)} style={styles.card}>
      <Stack>
        <Inline wrap spread style={styles.top}>
          <Text variant="heading" tone={isPast ? 'secondary' : 'text'} style={styles.fill}>
            {trip.name}
          </Text>
          <StatusBadge status={trip.status} />
        </Inline>
        <Text variant="small" tone="secondary">
          {factLine(
            format.span(windowOf(trip)),
            plural(tripLength, { one: '# day', other: '# days' }),
          )}
        </Text>
      </Stack>
      {confirmed ? (
        <Stack>
          <Text variant="title" tone={isPast ? 'secondary' : 'accent'}>
            {format.spanWithWeekdays(confirmed)}
          </Text>
          <Text variant="small" tone="secondary">
            {factLine(
              isPast
                ? plural(going, { one: '# person went', other: '# people went' })
                : plural(going, { one: '# person going', other: '# people going' }),
              notAnswered(trip.memberCount - trip.answeredCount),
            )}
          </Text>
        </Stack>
      ) : (
        !isPast && <Progress trip={trip} width={width - 2 * space.l} />
      )}
    </Card>
  );
});

function Progress({ trip, width }: Pick<Props, 'trip' | 'width'>) {
  const { t } = useLingui();
  const format = useDateFormat();
  const { lead, answered, answeredCount, memberCount, answerBy, outlook } = trip;
  const today = useToday();
  const day = answerBy && answerBy >= today ? format.dayWithWeekday(answerBy) : '';
  // Until someone has answered or marked a day, the first dates are the best only by default.
  const hasNews = answeredCount > 0 || /[^9]/.test(outlook);
  return (
    <>
      {hasNews && (
        <>
          <Outlook {...{ outlook, lead, width }} window={windowOf(trip)} />
          <Inline wrap spread style={styles.top}>
            {lead ? (
              <Text variant="small" style={styles.fill}>
                {lead.qualifies ? t`Best so far` : t`Closest so far`}{' '}
                <Text variant="smallStrong">{format.span(lead)}</Text>
              </Text>
            ) : (
              <Text variant="small">{t`No dates fit the window`}</Text>
            )}
            <Text
              variant="small"
              tone="secondary"
            >{t`${answeredCount} of ${memberCount} answered`}</Text>
          </Inline>
        </>
      )}
      {!answered && (
        <Text variant="smallStrong" tone="accent">
          {day ? t`Your turn: answer by ${day}` : t`Your turn: cross out the days you can’t go`} ›
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, minWidth: 0, gap: 10 },
  top: { rowGap: 0 },
  fill: { flexGrow: 1, flexShrink: 1, flexBasis: typefaces.scaled(150) },
});
