import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { memo } from 'react';
import { haptics } from '../../../platform/haptics';
import { useColors } from '../../../ui/theme';
import { useCalendar } from './calendar-context';
import { DayButton } from './DayButton';
import type { DayLook } from './useDayLooks';

const SPOKEN = {
  free: msg`free`,
  maybe: msg`maybe`,
  unavailable: msg`unavailable`,
  outside: msg`outside the trip’s dates`,
  past: msg`in the past`,
  new: msg`newly added`,
};

const NUMERAL_COLORS = { free: 'text', maybe: 'maybeNumeral', unavailable: 'page' } as const;

/** What a day says and does. Its props are plain values, so a tap renders no other day. */
export const CalendarDay = memo(function CalendarDay(props: DayLook & { isTabStop: boolean }) {
  const { day, place, status, holiday, isNew, isTabStop } = props;
  const { i18n } = useLingui();
  const colors = useColors();
  const { gridId, metrics, format, brush } = useCalendar();
  const label = [
    format.longDay(day),
    i18n._(SPOKEN[place === 'outside' ? place : status]),
    holiday,
    place === 'past' && i18n._(SPOKEN.past),
    isNew && i18n._(SPOKEN.new),
  ];
  return (
    <DayButton
      id={gridId + day}
      day={day}
      label={label.filter(Boolean).join(', ')}
      color={colors[place === 'markable' ? NUMERAL_COLORS[status] : 'secondary']}
      numeralSize={metrics.numeralSize}
      disabled={place !== 'markable'}
      isTabStop={isTabStop}
      onPress={(extending) => {
        brush.tap(day, extending);
        haptics.tick();
      }}
    />
  );
});
