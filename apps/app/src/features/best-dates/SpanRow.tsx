import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type Snapshot, type Span } from '@tripspan/core';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import type { HolidayNames } from '../../trip/dates/useHolidays';
import { turnoutOf } from '../../trip/turnout';
import { absences, daysOff, doubts, factLine, shortfall } from '../../trip/turnout-words';
import { TurnoutStrip } from '../../trip/TurnoutStrip';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { typefaces } from '../../ui/typefaces';

interface Props {
  snapshot: Snapshot;
  span: Span;
  isBest: boolean;
  holidays: HolidayNames | null;
  width: number;
  onPress: (span: Span) => void;
}

export function SpanRow({ snapshot, span, isBest, holidays, width, onPress }: Props) {
  const { t } = useLingui();
  const format = useDateFormat();
  const { confirmedStart, confirmedEnd, minHeadcount } = snapshot.group;
  const turnout = turnoutOf(snapshot, span);
  const { availableCount, peopleCount, qualifies, heartedBy } = turnout;
  const tone = qualifies ? 'text' : 'secondary';
  const isConfirmed = span.start === confirmedStart && span.end === confirmedEnd;
  const missing = absences(snapshot, turnout, format);
  const reason = shortfall(turnout, minHeadcount);

  return (
    <Card
      testID="span-row"
      highlighted={confirmedStart ? isConfirmed : isBest && qualifies}
      muted={!qualifies}
      onPress={() => onPress({ start: span.start, end: span.end })}
      style={styles.card}
    >
      <Inline gap="m">
        <Stack grow>
          <Text variant="heading" tone={tone}>
            {format.spanWithWeekdays(span)}
          </Text>
        </Stack>
        {heartedBy.length > 0 && <Hearts count={heartedBy.length} />}
        <Text variant="strong" tone={tone}>{`${availableCount}/${peopleCount}`}</Text>
      </Inline>
      <TurnoutStrip turnout={turnout} width={width - 2 * (space.l + 1)} />
      <Inline wrap spread style={styles.foot}>
        <Text variant="small" tone="secondary" style={styles.facts}>
          {factLine(doubts(turnout), daysOff(span, holidays))}
        </Text>
        {reason ? (
          <Badge kind="muted" label={reason} />
        ) : (
          <Badge
            kind={isConfirmed ? 'solid' : 'soft'}
            label={isConfirmed ? t`Chosen` : t`Meets headcount`}
          />
        )}
        {missing && (
          <Text variant="small" tone={tone} style={styles.missing}>
            {missing}
          </Text>
        )}
      </Inline>
    </Card>
  );
}

function Hearts({ count }: { count: number }) {
  return (
    <Inline role="img" aria-label={plural(count, { one: '# heart', other: '# hearts' })} gap="xs">
      <Icon glyph={Heart} tone="danger" size={16} filled />
      <Text variant="smallStrong" tone="secondary">
        {count}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginBottom: 10 },
  foot: { rowGap: space.xs },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: typefaces.scaled(110) },
  missing: { width: '100%' },
});
