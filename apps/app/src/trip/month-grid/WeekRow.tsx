import type { Day } from '@tripspan/core';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Week } from './months';

interface Props {
  week: Week;
  style: StyleProp<ViewStyle>;
  /** Give each day the style `gridStyles.cell` and itself as its key. */
  renderDay: (day: Day) => ReactNode;
  /** Drawn behind the days. */
  children?: ReactNode;
}

/** A week in seven equal columns, without gaps: a day's whole cell is its target. */
export function WeekRow({ week, style, renderDay, children }: Props) {
  return (
    <View style={[gridStyles.row, style]}>
      {children}
      {week.map((day, column) =>
        day ? renderDay(day) : <View key={column} style={gridStyles.cell} />,
      )}
    </View>
  );
}

export const gridStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
});
