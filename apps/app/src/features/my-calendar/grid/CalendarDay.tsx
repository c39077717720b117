import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { daysBetween, spanHas, statusAt, type Day } from '@tripspan/core';
import { memo } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { haptics } from '../../../platform/haptics';
import { useClientState } from '../../../state/useClient';
import { gridStyles } from '../../../trip/month-grid/MonthGrid';
import { DayNumeral } from '../../../trip/month-grid/DayNumeral';
import { makeStyles } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { ownMember } from '../own-marks';
import { isUnderStroke, previewOf } from '../painting/brush';
import { useCalendar } from './calendar-context';
import { DayTile, RIBBON_LANE } from './DayTile';

const SPOKEN = {
  free: msg`free`,
  maybe: msg`maybe`,
  unavailable: msg`unavailable`,
  outside: msg`outside the trip’s dates`,
  past: msg`in the past`,
  new: msg`newly added`,
};

interface Props {
  day: Day;
  holiday: string | undefined;
  isNew: boolean;
  isTabStop: boolean;
}

/** Subscribes to its own status, so that a tap renders no other day. */
export const CalendarDay = memo(function CalendarDay({ day, holiday, isNew, isTabStop }: Props) {
  const { i18n } = useLingui();
  const styles = useStyles();
  const { groupId, gridId, window, markable, metrics, format, brush } = useCalendar();
  const inWindow = spanHas(window, day);
  const isMarkable = markable !== null && spanHas(markable, day);
  const isPast = inWindow && !isMarkable;

  const offset = daysBetween(window.start, day);
  const saved = useClientState((state) => statusAt(ownMember(state, groupId)?.days ?? '', offset));
  const preview = useStore(brush.store, (state) => (isMarkable ? previewOf(state, day) : null));
  const underStroke = useStore(brush.store, (state) => isUnderStroke(state, day));
  const status = preview ?? saved;
  const looksNew = isNew && isMarkable;

  const label = [
    format.longDay(day),
    i18n._(SPOKEN[inWindow ? status : 'outside']),
    holiday,
    isPast && i18n._(SPOKEN.past),
    looksNew && i18n._(SPOKEN.new),
  ];

  function tap({ nativeEvent }: GestureResponderEvent) {
    brush.tap(day, 'shiftKey' in nativeEvent && nativeEvent.shiftKey === true);
    haptics.tick();
  }

  return (
    <Touchable
      id={gridId + day}
      aria-label={label.filter(Boolean).join(', ')}
      tabIndex={isTabStop ? 0 : -1}
      disabled={!isMarkable}
      onPress={tap}
      style={[gridStyles.cell, styles.day]}
      hoverStyle={styles.hover}
    >
      {inWindow && (
        <DayTile
          status={status}
          metrics={metrics}
          outline={underStroke ? 'stroke' : looksNew && status === 'free' ? 'new' : null}
          isPast={isPast}
          isHoliday={holiday !== undefined}
        />
      )}
      <DayNumeral
        day={day}
        size={metrics.numeralSize}
        style={styles[isMarkable ? status : 'disabled']}
      />
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  day: { marginBottom: RIBBON_LANE, borderRadius: radius.tile + 2 },
  hover: { backgroundColor: colors.line },
  free: { color: colors.text },
  maybe: { color: colors.maybeNumeral },
  unavailable: { color: colors.page },
  disabled: { color: colors.secondary },
}));
