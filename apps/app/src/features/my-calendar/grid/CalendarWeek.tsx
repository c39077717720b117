import type { Day, Holiday } from '@tripspan/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import type { Week } from '../../../trip/month-grid/months';
import { WeekRow } from '../../../trip/month-grid/WeekRow';
import { useCalendar } from './calendar-context';
import { CalendarDay } from './CalendarDay';
import { DayTile, RIBBON_LANE } from './DayTile';
import { useDayLooks } from './useDayLooks';

interface Props {
  week: Week;
  holidays: readonly Holiday[];
  /** Null when the tab stop is in another week. */
  tabStop: Day | null;
}

/** One drawing with the week's tiles, and a button over each. */
export const CalendarWeek = memo(function CalendarWeek({ week, holidays, tabStop }: Props) {
  const { cellWidth, rowHeight } = useCalendar().metrics;
  const days = week.filter((day) => day !== null);
  const looks = useDayLooks(days, holidays);
  return (
    <WeekRow
      week={week}
      style={[styles.week, { height: rowHeight }]}
      renderDay={(day) => (
        <CalendarDay key={day} {...looks[days.indexOf(day)]!} isTabStop={day === tabStop} />
      )}
    >
      <Svg aria-hidden width={Math.ceil(7 * cellWidth)} height={rowHeight} style={styles.tiles}>
        {looks.map(
          (look) =>
            look.place !== 'outside' && (
              <DayTile key={look.day} {...look} column={week.indexOf(look.day)} />
            ),
        )}
      </Svg>
    </WeekRow>
  );
});

const styles = StyleSheet.create({
  week: { paddingBottom: RIBBON_LANE, zIndex: 0 },
  tiles: { position: 'absolute', top: 0, left: 0, zIndex: -1, pointerEvents: 'none' },
});
