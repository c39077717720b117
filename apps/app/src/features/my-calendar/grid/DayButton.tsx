import type { Day } from '@tripspan/core';
import { Pressable } from 'react-native';
import { DayNumeral } from '../../../trip/month-grid/DayNumeral';
import { gridStyles } from '../../../trip/month-grid/WeekRow';
import { makeStyles } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';

export interface DayButtonProps {
  id: string;
  day: Day;
  label: string;
  color: string;
  numeralSize: number;
  disabled: boolean;
  /** In a browser. On a phone the system moves the focus from day to day. */
  isTabStop: boolean;
  /** `extending` is true for a click with the Shift key. */
  onPress: (extending: boolean) => void;
}

/** A day's numeral and touch target, over the tile that its week draws. */
export function DayButton(props: DayButtonProps) {
  const { id, day, label, color, numeralSize, disabled, onPress } = props;
  const styles = useStyles();
  return (
    <Pressable
      {...{ id, disabled }}
      role="button"
      aria-label={label}
      onPress={() => onPress(false)}
      style={({ pressed }) => [gridStyles.cell, pressed && styles.pressed]}
    >
      <DayNumeral day={day} size={numeralSize} style={{ color }} />
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  pressed: { borderRadius: radius.tile + 2, backgroundColor: colors.pressed },
}));
