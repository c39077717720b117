import type { LegendListRef } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import {
  countPeople,
  daysBetween,
  daysOf,
  freeCounts,
  spanLength,
  windowOf,
  type Day,
  type Snapshot,
  type Span,
} from '@tripspan/core';
import { useCallback, useMemo, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { Ribbon } from '../../trip/Ribbon';
import { STATUS_NAMES } from '../../trip/status-names';
import { useMembership } from '../../trip/useMembership';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useTextScale } from '../../ui/useTextScale';
import { DayHeading } from './DayHeading';
import { BLOCK_COLUMNS, gridMetrics } from './grid-metrics';
import { Marks } from './Marks';
import { MemberNames } from './MemberNames';
import { MonthBar } from './MonthBar';
import { useDayScroll } from './useDayScroll';
import { dayId, useGridFocus } from './useGridFocus';
import { useLinkedScroll } from './useLinkedScroll';

interface Props {
  snapshot: Snapshot;
  picked: Span | undefined;
  width: number;
  onPick: (day: Day) => void;
  onOpenMember: (userId: string) => void;
}

type Scroller = ComponentRef<typeof ScrollView>;

const SCROLLBAR_ROOM = 16;

// The list's own type for this names a class that React Native does not export.
const scrollerOf = (list: LegendListRef | null) =>
  list?.getNativeScrollRef() as Scroller | undefined;

/**
 * Dates and marks share one sideways scroller, so they cannot drift apart. The names stand beside
 * it, and are kept level with the marks.
 */
export function Grid({ snapshot, picked, width, onPick, onOpenMember }: Props) {
  const { t } = useLingui();
  const format = useDateFormat();
  const textScale = useTextScale();
  const metrics = useMemo(() => gridMetrics(width, textScale), [width, textScale]);
  const { nameWidth, columnWidth, rowHeight, headerHeight, datesHeight, countHeight } = metrics;
  const { me } = useMembership(snapshot);
  const { group } = snapshot;

  const days = useMemo(() => daysOf(windowOf(group)), [group]);
  const counts = useMemo(() => freeCounts(snapshot.members), [snapshot.members]);
  const members = useMemo(
    () => (me ? [me, ...snapshot.members.filter((member) => member !== me)] : snapshot.members),
    [me, snapshot.members],
  );
  const peopleCount = countPeople(members);
  const pickedColumn = picked ? daysBetween(group.windowStart, picked.start) : 0;
  const band = picked && {
    left: pickedColumn * columnWidth,
    width: spanLength(picked) * columnWidth,
  };

  const viewport = width - nameWidth;
  const { scroller, openingX, contentWidth, onScroll, blocks, monthBar } = useDayScroll({
    window: windowOf(group),
    followed: picked,
    columnWidth,
    viewport,
  });
  const { gridId, focus, keyProps } = useGridFocus(pickedColumn, days.length, members.length);
  const [bodyHeight, setBodyHeight] = useState<number>();

  const names = useRef<LegendListRef>(null);
  const marks = useRef<Scroller>(null);
  const link = useLinkedScroll();
  const followNames = useCallback(
    (y: number) => link('names', () => marks.current?.scrollTo({ y, animated: false })),
    [link],
  );
  const followMarks = (y: number) =>
    link('marks', () => scrollerOf(names.current)?.scrollTo({ y, animated: false }));

  return (
    <>
      <MonthBar group={group} {...monthBar} />
      <View
        {...keyProps}
        role="group"
        aria-label={t`Everyone’s days`}
        style={[
          styles.grid,
          { flexBasis: headerHeight + members.length * rowHeight + SCROLLBAR_ROOM },
        ]}
      >
        <View style={{ width: nameWidth, maxHeight: bodyHeight && headerHeight + bodyHeight }}>
          <View style={[styles.corner, { height: headerHeight, paddingTop: datesHeight }]}>
            <View style={[styles.countLabel, { height: countHeight }]}>
              <Text variant="caption" tone="secondary" numberOfLines={1}>
                {t(STATUS_NAMES.free)}
              </Text>
            </View>
          </View>
          <MemberNames
            {...{ gridId, members, metrics }}
            ref={names}
            focusedRow={focus.row}
            onScroll={followNames}
            onPress={onOpenMember}
          />
        </View>
        <ScrollView
          ref={scroller}
          horizontal
          tabIndex={-1}
          testID="days"
          contentOffset={{ x: openingX, y: 0 }}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.x)}
          style={styles.days}
        >
          <View style={{ width: contentWidth }}>
            <View style={{ height: headerHeight }}>
              {days.map(
                (day, column) =>
                  (blocks.includes(Math.floor(column / BLOCK_COLUMNS)) ||
                    column === focus.column) && (
                    <DayHeading
                      key={day}
                      {...{ day, column, peopleCount, metrics, format }}
                      id={dayId(gridId, column)}
                      freeCount={counts[column] ?? 0}
                      isTabStop={focus.row === null && column === focus.column}
                      onPress={onPick}
                    />
                  ),
              )}
              {band && (
                <Ribbon style={[styles.ribbon, { left: band.left + 1.5, width: band.width - 3 }]} />
              )}
            </View>
            <Marks
              {...{ members, band, metrics }}
              ref={marks}
              windowStart={group.windowStart}
              columnBlocks={blocks}
              height={bodyHeight ?? 1}
              onHeight={setBodyHeight}
              onScroll={followMarks}
              onTap={(column) => onPick(days[column] ?? group.windowEnd)}
            />
          </View>
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexShrink: 1 },
  corner: { paddingLeft: space.l },
  countLabel: { justifyContent: 'center' },
  days: { flex: 1 },
  ribbon: { position: 'absolute', bottom: 5 },
});
