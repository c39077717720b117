import { useLingui } from '@lingui/react/macro';
import { confirmedSpanOf, type Day, type Span } from '@tripspan/core';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { Legend } from '../../trip/Legend';
import { turnoutOf } from '../../trip/turnout';
import { absences, doubts, factLine } from '../../trip/turnout-words';
import { useRanking, type Ranking } from '../../trip/useRanking';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { typefaces } from '../../ui/typefaces';
import { Grid } from './Grid';
import { spanAt } from './grid-metrics';
import { MemberDaysSheet } from './MemberDaysSheet';

interface Props {
  width: number;
  onOpenSpan: (span: Span) => void;
}

export function Everyone({ groupId, ...props }: Props & { groupId: string }) {
  const ranking = useRanking(groupId);
  return ranking && <Overview ranking={ranking} {...props} />;
}

const Overview = memo(function Overview({
  ranking,
  width,
  onOpenSpan,
}: Props & { ranking: Ranking }) {
  const { snapshot, ranked } = ranking;
  const [pickedDay, setPickedDay] = useState<Day>();
  const [openId, setOpenId] = useState<string>();
  const openMember = snapshot.members.find(({ userId }) => userId === openId);
  const picked =
    (pickedDay ? spanAt(ranked, pickedDay) : undefined) ??
    confirmedSpanOf(snapshot.group) ??
    ranked[0];

  return (
    <>
      <Stack grow style={styles.body}>
        <Grid {...{ snapshot, picked, width }} onPick={setPickedDay} onOpenMember={setOpenId} />
        <Legend silent style={styles.key} />
      </Stack>
      {picked && <PickedSpan ranking={ranking} span={picked} onReview={onOpenSpan} />}
      {openMember && (
        <MemberDaysSheet
          snapshot={snapshot}
          member={openMember}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
});

interface PickedProps {
  ranking: Ranking;
  span: Span;
  onReview: (span: Span) => void;
}

function PickedSpan({ ranking: { snapshot }, span: { start, end }, onReview }: PickedProps) {
  const { t } = useLingui();
  const format = useDateFormat();
  const turnout = turnoutOf(snapshot, { start, end });
  const { availableCount, peopleCount } = turnout;
  const missing = absences(snapshot, turnout, format);
  return (
    <Footer>
      <Stack role="status" style={styles.words}>
        <Text variant="smallStrong">
          {factLine(format.spanWithWeekdays(turnout), `${availableCount}/${peopleCount}`)}
        </Text>
        {missing && <Text variant="small">{missing}</Text>}
        <Text variant="small" tone="secondary">
          {doubts(turnout)}
        </Text>
      </Stack>
      <Button label={t`Review`} onPress={() => onReview({ start, end })} />
    </Footer>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 0 },
  key: { flexShrink: 0, paddingHorizontal: space.l, paddingVertical: space.s },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: typefaces.scaled(140) },
});
