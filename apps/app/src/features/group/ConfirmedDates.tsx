import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { confirmedSpanOf, type Span } from '@tripspan/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useToday, useUser } from '../../state/useClient';
import { useSnapshot } from '../../state/useGroup';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { listMembers } from '../../trip/name-list';
import { turnoutOf, type Turnout } from '../../trip/turnout';
import { factLine, notAnswered } from '../../trip/turnout-words';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { typefaces } from '../../ui/typefaces';

interface Props {
  groupId: string;
  onOpenSpan: (span: Span) => void;
  onReopen: () => void;
  style: StyleProp<ViewStyle>;
}

export function ConfirmedDates({ groupId, onOpenSpan, onReopen, style }: Props) {
  const { t } = useLingui();
  const styles = useStyles();
  const format = useDateFormat();
  const today = useToday();
  const ownId = useUser()?.id;
  const snapshot = useSnapshot(groupId, (snapshot) => snapshot);
  const span = snapshot && confirmedSpanOf(snapshot.group);
  if (!span) return null;

  const turnout = turnoutOf(snapshot, span);
  const { availableCount } = turnout;
  const isOwner = snapshot.group.ownerId === ownId;
  const isOver = span.end < today;
  return (
    <>
      <View style={[styles.card, style]}>
        <Touchable onPress={() => onOpenSpan(span)} style={styles.dates} hoverStyle={styles.hover}>
          <Text variant="heading" tone="accent">
            {format.spanWithWeekdays(span)}
          </Text>
          <Inline wrap style={styles.details}>
            <Text variant="small" tone="secondary" style={styles.words}>
              {factLine(
                isOver
                  ? plural(availableCount, { one: '# person went', other: '# people went' })
                  : plural(availableCount, { one: '# going', other: '# going' }),
                notAnswered(turnout.silentCount),
              )}
            </Text>
            <Text variant="smallStrong" tone="accent" style={styles.words}>
              {isOver ? t`Details` : t`Save and share`} ›
            </Text>
          </Inline>
        </Touchable>
        {isOwner && (
          <Button kind="pill" label={t`Reopen`} onPress={onReopen} style={styles.reopen} />
        )}
      </View>
      {isOwner && !isOver && !turnout.qualifies && (
        <Warning turnout={turnout} minHeadcount={snapshot.group.minHeadcount} style={style} />
      )}
    </>
  );
}

function Warning({
  turnout: { meetsHeadcount, availableCount, missingRequired },
  minHeadcount,
  style,
}: Pick<Props, 'style'> & { turnout: Turnout; minHeadcount: number }) {
  const { t } = useLingui();
  const names = listMembers(missingRequired);
  const text = meetsHeadcount
    ? plural(missingRequired.length, {
        one: `${names} must come, but can no longer make these dates.`,
        other: `${names} must come, but can no longer make these dates.`,
      })
    : t`These dates are now below the headcount: ${availableCount} can go, and you need ${minHeadcount}.`;
  return <Banner kind="warning" icon={TriangleAlert} text={text} style={style} />;
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.free,
  },
  dates: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: typefaces.scaled(180),
    paddingLeft: space.l,
    paddingVertical: 10,
    borderRadius: radius.card,
  },
  details: { rowGap: 0 },
  words: { flexShrink: 1 },
  hover: { opacity: 0.85 },
  reopen: { margin: space.s },
}));
