import { spanHas, type Day, type Span } from '@tripspan/core';
import { memo } from 'react';
import { Platform, View } from 'react-native';
import { MonthGrid } from '../../../trip/month-grid/MonthGrid';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { useCalendar } from './calendar-context';
import { CalendarDay } from './CalendarDay';
import { TILE_INSET } from './DayTile';
import type { MonthLayout } from './layout';
import { MonthRibbon } from './MonthRibbon';

/** Otherwise a browser searches a whole year's days for the one under each touch. */
const SKIPPED_OFF_SCREEN: object = Platform.OS === 'web' ? { contentVisibility: 'auto' } : {};

interface Props {
  month: MonthLayout;
  /** Until then it has its heading and its height, but no days. */
  isMounted: boolean;
  /** Null when the tab stop is in another month. */
  tabStop: Day | null;
  /** The narrower window for which the user answered, while that answer is out of date. */
  answeredFor: Span | null;
}

export const Month = memo(function Month({ month, isMounted, tabStop, answeredFor }: Props) {
  const styles = useStyles();
  const { window, metrics, format } = useCalendar();
  const { span, weeks, holidays, height } = month;
  const showsYear = span.start <= window.start || span.start.endsWith('-01-01');
  return (
    <View style={[SKIPPED_OFF_SCREEN, { height, paddingHorizontal: metrics.margin }]}>
      <View style={[styles.line, { height: metrics.headingHeight }]}>
        <Text level={2} variant="heading" numberOfLines={1}>
          {showsYear ? format.monthAndYear(span.start) : format.month(span.start)}
        </Text>
      </View>
      {isMounted && (
        <>
          <View>
            <MonthGrid
              label={format.monthAndYear(span.start)}
              weeks={weeks}
              rowHeight={metrics.rowHeight}
              renderDay={(day) => (
                <CalendarDay
                  key={day}
                  day={day}
                  holiday={holidays.find(({ date }) => date === day)?.name}
                  isNew={answeredFor !== null && !spanHas(answeredFor, day)}
                  isTabStop={day === tabStop}
                />
              )}
            />
            <MonthRibbon weeks={weeks} />
          </View>
          {holidays.map(({ date, name }) => (
            <Inline
              key={date}
              aria-hidden
              style={[styles.holiday, { height: metrics.holidayHeight }]}
            >
              <View style={styles.dot} />
              <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.name}>
                {format.dayAndMonth(date)} · {name}
              </Text>
            </Inline>
          ))}
        </>
      )}
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  line: { justifyContent: 'center', paddingHorizontal: TILE_INSET },
  holiday: { paddingHorizontal: space.s },
  dot: { width: 5, height: 5, borderRadius: radius.pill, backgroundColor: colors.accent },
  name: { flexShrink: 1 },
}));
