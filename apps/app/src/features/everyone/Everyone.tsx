import { useLingui } from '@lingui/react/macro';
import { confirmedSpanOf, type Day, type Span } from '@tripspan/core';
import Download from 'lucide-react-native/icons/download';
import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { Legend } from '../../trip/Legend';
import { turnoutOf } from '../../trip/turnout';
import { caveats, factLine, nearMiss, notAnswered } from '../../trip/turnout-words';
import { useCsvExport } from '../../trip/useCsvExport';
import { useRanking, type Ranking } from '../../trip/useRanking';
import { Button } from '../../ui/Button';
import { Footer } from '../../ui/Footer';
import { IconButton } from '../../ui/IconButton';
import { Inline, Stack } from '../../ui/Stack';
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
  const { t } = useLingui();
  const { snapshot, ranked } = ranking;
  const csv = useCsvExport(snapshot.group);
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
        <Inline spread style={styles.key}>
          <Legend silent />
          <IconButton
            label={t`Export as CSV`}
            icon={Download}
            tone="secondary"
            onPress={() => csv.run()}
          />
        </Inline>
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
  const { availableCount, peopleCount, silentCount } = turnout;
  const miss = nearMiss(snapshot, turnout, format);
  return (
    <Footer>
      <Stack role="status" style={styles.words}>
        <Text variant="smallStrong">
          {factLine(format.spanWithWeekdays(turnout), `${availableCount}/${peopleCount}`)}
        </Text>
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {miss ? factLine(miss, notAnswered(silentCount)) : caveats(turnout)}
        </Text>
      </Stack>
      <Button label={t`Review`} onPress={() => onReview({ start, end })} />
    </Footer>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 0 },
  key: { paddingLeft: space.l, paddingRight: space.s },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: typefaces.scaled(140) },
});
