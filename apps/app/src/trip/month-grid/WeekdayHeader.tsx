import type { Weekday } from '@tripspan/core';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { useDateFormat } from '../dates/useDateFormat';
import { weekdaysFrom } from './months';
import { gridStyles } from './WeekRow';

/** Hidden from screen readers, since every day says its own weekday. */
export function WeekdayHeader({ weekStart }: { weekStart: Weekday }) {
  const format = useDateFormat();
  return (
    <View aria-hidden style={gridStyles.row}>
      {weekdaysFrom(weekStart).map((weekday) => (
        <View key={weekday} style={gridStyles.cell}>
          <Text variant="small" tone="secondary">
            {format.weekday(weekday, 'narrow')}
          </Text>
        </View>
      ))}
    </View>
  );
}
