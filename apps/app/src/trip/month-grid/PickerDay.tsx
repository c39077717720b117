import { spanHas, type Day, type Span } from '@tripspan/core';
import { Platform, View } from 'react-native';
import { makeStyles } from '../../ui/theme';
import { radius, TOUCH_TARGET } from '../../ui/tokens';
import { useTextScale } from '../../ui/useTextScale';
import { Touchable } from '../../ui/Touchable';
import { DayNumeral } from './DayNumeral';
import { numeralSize } from './numeral-size';
import { gridStyles } from './WeekRow';

interface Props {
  id: string;
  day: Day;
  label: string;
  chosen: Span | null;
  isToday: boolean;
  isTabStop: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PickerDay({ day, label, chosen, isToday, isTabStop, ...button }: Props) {
  const styles = useStyles();
  const textScale = useTextScale();
  const isChosen = chosen !== null && spanHas(chosen, day);
  const isFirst = day === chosen?.start;
  const isLast = day === chosen?.end;
  const isEnd = isFirst || isLast;
  const pressed: object = { [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isChosen };
  return (
    <Touchable
      {...button}
      {...pressed}
      aria-label={label}
      tabIndex={isTabStop ? 0 : -1}
      style={[gridStyles.cell, styles.day]}
      hoverStyle={styles.hover}
    >
      {isChosen && <View style={[styles.band, isFirst && styles.first, isLast && styles.last]} />}
      {(isEnd || isToday) && <View style={[styles.tile, isEnd && styles.end]} />}
      <DayNumeral
        day={day}
        size={numeralSize(TOUCH_TARGET, textScale)}
        variant={isEnd ? 'strong' : 'body'}
        tone={isEnd ? 'onAccent' : button.disabled ? 'secondary' : 'text'}
        style={button.disabled && !isChosen && styles.struck}
      />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  day: { borderRadius: radius.tile },
  hover: { backgroundColor: colors.hover },
  band: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: 0,
    right: 0,
    backgroundColor: colors.free,
  },
  first: { left: '50%' },
  last: { right: '50%' },
  tile: {
    position: 'absolute',
    inset: 2,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  end: { backgroundColor: colors.accent },
  struck: { textDecorationLine: 'line-through' },
}));
