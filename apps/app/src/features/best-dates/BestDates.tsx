import { LegendList } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import {
  confirmedSpanOf,
  windowOf,
  withoutOverlaps,
  type Candidate,
  type Span,
} from '@tripspan/core';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHolidays } from '../../trip/dates/useHolidays';
import { useRanking, type Ranking } from '../../trip/useRanking';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { NearMisses } from './NearMisses';
import { NoSpans } from './NoSpans';
import { SpanRow } from './SpanRow';
import { WaitingCard } from './WaitingCard';

interface Props {
  width: number;
  onOpenSpan: (span: Span) => void;
  onNudge: () => void;
  onEdit: () => void;
}

const SHORTLIST = 10;
const ROW_HEIGHT = 136;
const WHOLE_SHORTLIST = { top: SHORTLIST };

export function BestDates({ groupId, ...props }: Props & { groupId: string }) {
  const ranking = useRanking(groupId);
  if (!ranking) return null;
  return ranking.ranked.length > 0 || ranking.snapshot.group.status === 'confirmed' ? (
    <SpanList ranking={ranking} {...props} />
  ) : (
    <NoSpans ranking={ranking} onEdit={props.onEdit} />
  );
}

const SpanList = memo(function SpanList({
  ranking,
  width,
  onOpenSpan,
  onNudge,
  onEdit,
}: Props & { ranking: Ranking }) {
  const { t } = useLingui();
  const { snapshot, ranked } = ranking;
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const holidays = useHolidays(windowOf(snapshot.group));
  const [distinct, setDistinct] = useState(false);
  const [showsAll, setShowsAll] = useState(false);

  const options = useMemo(() => (distinct ? withoutOverlaps(ranked) : ranked), [distinct, ranked]);
  const spans = useMemo(
    () => (showsAll ? options : options.slice(0, SHORTLIST)),
    [showsAll, options],
  );
  const confirmed = confirmedSpanOf(snapshot.group);
  const leadsAnyway = confirmed?.start === ranked[0]?.start && confirmed?.end === ranked[0]?.end;
  const total = options.length;

  const renderItem = useMemo(
    () =>
      function renderSpan({ item, index }: { item: Candidate; index: number }) {
        const startsSection = !item.qualifies && spans[index - 1]?.qualifies !== false;
        return (
          <>
            {startsSection && (
              <Text level={2} variant="smallStrong" tone="secondary" style={styles.section}>
                {t`Not enough people`}
              </Text>
            )}
            <SpanRow
              {...{ snapshot, holidays }}
              span={item}
              isBest={index === 0}
              width={width - 2 * space.l}
              onPress={onOpenSpan}
            />
          </>
        );
      },
    [spans, snapshot, holidays, width, onOpenSpan, t],
  );

  return (
    <LegendList
      recycleItems
      data={spans}
      extraData={renderItem}
      renderItem={renderItem}
      // Rows are places in the ranking: when spans trade places, the list holds still.
      keyExtractor={(_, index) => String(index)}
      maintainVisibleContentPosition={false}
      estimatedItemSize={ROW_HEIGHT}
      estimatedListSize={{ width, height }}
      alwaysRender={showsAll ? undefined : WHOLE_SHORTLIST}
      style={styles.list}
      contentContainerStyle={{
        paddingLeft: space.l,
        paddingRight: space.l,
        paddingBottom: space.l + bottom,
      }}
      ListHeaderComponent={
        <Stack style={styles.header}>
          {confirmed && !leadsAnyway && (
            <SpanRow
              {...{ snapshot, holidays }}
              span={confirmed}
              isBest={false}
              width={width - 2 * space.l}
              onPress={onOpenSpan}
            />
          )}
          <WaitingCard snapshot={snapshot} onNudge={onNudge} />
          <NearMisses ranking={ranking} onEdit={onEdit} />
          {ranked.length > 1 && (
            <Inline wrap>
              <Chip
                label={t`Hide overlapping`}
                selected={distinct}
                onPress={() => setDistinct(!distinct)}
              />
              {total > SHORTLIST && (
                <Button
                  kind="pill"
                  label={showsAll ? t`Show top ten` : t`Show all ${total}`}
                  onPress={() => setShowsAll(!showsAll)}
                />
              )}
            </Inline>
          )}
        </Stack>
      }
    />
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { gap: 10, paddingTop: space.m, paddingBottom: 10 },
  section: { paddingTop: space.s, paddingBottom: space.s, paddingLeft: space.xs },
});
