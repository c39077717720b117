import type { Day } from '@tripspan/core';
import type { ComponentProps } from 'react';
import { Text } from '../../ui/Text';
import { dayOfMonth } from './months';

interface Props extends ComponentProps<typeof Text> {
  day: Day;
  size: number;
}

export function DayNumeral({ day, size, style, ...rest }: Props) {
  return (
    <Text
      {...rest}
      allowFontScaling={false}
      style={[{ fontSize: size, lineHeight: size * 1.375 }, style]}
    >
      {dayOfMonth(day)}
    </Text>
  );
}
