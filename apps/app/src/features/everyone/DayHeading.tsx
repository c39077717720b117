import { plural } from '@lingui/core/macro';
import { weekdayOf, type Day } from '@tripspan/core';
import { memo } from 'react';
import { View } from 'react-native';
import type { DateFormat } from '../../trip/dates/date-format';
import { dayOfMonth } from '../../trip/month-grid/months';
import { Text } from '../../ui/Text';
import { makeStyles, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { GridMetrics } from './grid-metrics';

interface Props {
  id: string;
  day: Day;
  column: number;
  freeCount: number;
  peopleCount: number;
  isTabStop: boolean;
  metrics: GridMetrics;
  format: DateFormat;
  onPress: (day: Day) => void;
}

const SATURDAY = 6;

/** The top step is kept for days on which everyone is free. */
function countStep(freeCount: number, peopleCount: number): number {
  return Math.floor(4 * (freeCount / peopleCount) ** 2);
}

export const DayHeading = memo(function DayHeading(props: Props) {
  const { id, day, column, freeCount, peopleCount, isTabStop, metrics, format, onPress } = props;
  const styles = useStyles();
  const colors = useColors();
  const step = countStep(freeCount, peopleCount);
  const weekday = weekdayOf(day);
  const date = format.longDay(day);
  return (
    <Touchable
      id={id}
      tabIndex={isTabStop ? 0 : -1}
      onPress={() => onPress(day)}
      style={[styles.day, { left: column * metrics.columnWidth, width: metrics.columnWidth }]}
      hoverStyle={styles.hover}
    >
      <View
        role="img"
        aria-label={plural(freeCount, { one: `${date}, # free`, other: `${date}, # free` })}
      >
        {dayOfMonth(day) === 1 && column > 0 && <View style={styles.monthEdge} />}
        <Text
          variant={weekday >= SATURDAY ? 'captionStrong' : 'caption'}
          tone={weekday >= SATURDAY ? 'text' : 'secondary'}
          centered
          style={{ height: metrics.datesHeight }}
        >
          {`${format.weekday(weekday, 'narrow')}\n${dayOfMonth(day)}`}
        </Text>
        <View
          style={[
            styles.count,
            { height: metrics.countHeight, backgroundColor: colors.count[step] },
          ]}
        >
          <Text variant="captionStrong" centered style={{ color: colors.onCount[step] }}>
            {freeCount}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  day: { position: 'absolute', top: 0, paddingHorizontal: 1.5, borderRadius: 8, outlineOffset: -2 },
  hover: { backgroundColor: colors.hover },
  count: { justifyContent: 'center', borderRadius: 7 },
  monthEdge: {
    position: 'absolute',
    left: -0.5,
    top: 2,
    height: '42%',
    width: 1,
    backgroundColor: colors.outline,
  },
}));
