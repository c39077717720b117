import type { Day } from '@tripspan/core';
import { memo } from 'react';
import { Platform, View } from 'react-native';
import { Inline } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { useCalendar } from './calendar-context';
import { CalendarWeek } from './CalendarWeek';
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
}

export const Month = memo(function Month({ month, isMounted, tabStop }: Props) {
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
          <View role="group" aria-label={format.monthAndYear(span.start)}>
            {weeks.map((week, row) => (
              <CalendarWeek
                key={row}
                {...{ week, holidays }}
                tabStop={week.includes(tabStop) ? tabStop : null}
              />
            ))}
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
