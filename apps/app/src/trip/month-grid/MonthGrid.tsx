import type { Day } from '@tripspan/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Week } from './months';

interface Props {
  label: string;
  weeks: readonly Week[];
  rowHeight: number;
  /** Give each day the style `gridStyles.cell` and itself as its key. */
  renderDay: (day: Day, column: number) => ReactNode;
}

/** A month's weeks in seven equal columns, without gaps: a day's whole cell is its target. */
export function MonthGrid({ label, weeks, rowHeight, renderDay }: Props) {
  return (
    <View role="group" aria-label={label}>
      {weeks.map((week, row) => (
        <View key={row} style={[gridStyles.row, { height: rowHeight }]}>
          {week.map((day, column) =>
            day ? renderDay(day, column) : <View key={column} style={gridStyles.cell} />,
          )}
        </View>
      ))}
    </View>
  );
}

export const gridStyles = StyleSheet.create({
  row: { flexDirection: 'row' },
  cell: { flex: 1, minWidth: 0, alignItems: 'center', justifyContent: 'center' },
});
