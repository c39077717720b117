import { useLingui } from '@lingui/react/macro';
import { addDays, nearestDayIn, spanBetween, spanHas, type Day, type Span } from '@tripspan/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '../../state/useClient';
import { usePreferences } from '../../state/usePreferences';
import { IconButton } from '../../ui/IconButton';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TOUCH_TARGET } from '../../ui/tokens';
import { useDateFormat } from '../dates/useDateFormat';
import { monthOf, weeksOf } from './months';
import { PickerDay } from './PickerDay';
import { useTabStop } from './useTabStop';
import { WeekdayHeader } from './WeekdayHeader';
import { WeekRow } from './WeekRow';

type Props = {
  /** The first and last day that can be picked; by default today, and ten years on. */
  min?: Day;
  max?: Day;
} & (
  | { mode: 'day'; value: Day | null; onChange: (day: Day) => void }
  | {
      mode: 'range';
      value: Span | null;
      /** The first tap gives a span of one day; the second gives the whole span, and `complete`. */
      onChange: (span: Span, complete: boolean) => void;
    }
);

const DAYS_AHEAD = 3653;
const ROW_HEIGHT = TOUCH_TARGET + 2;
/** Room for the longest month, so that the arrows stay under the finger. */
const GRID_STYLE = { height: 6 * ROW_HEIGHT };

/** One month at a time, for picking a day or a range. */
export function DatePicker(props: Props) {
  const { t } = useLingui();
  const format = useDateFormat();
  const today = useToday();
  const { weekStart } = usePreferences();
  const allowed = { start: props.min ?? today, end: props.max ?? addDays(today, DAYS_AHEAD) };
  const chosen =
    props.mode === 'range'
      ? props.value
      : props.value === null
        ? null
        : { start: props.value, end: props.value };

  const initial = nearestDayIn(allowed, chosen?.start ?? today);
  const [month, setMonth] = useState(() => monthOf(initial));
  const [firstTap, setFirstTap] = useState<Day | null>(null);
  const { gridId, keyProps, tabStop } = useTabStop({
    initial,
    within: allowed,
    weekStart,
    onMove: (day) => setMonth(monthOf(day)),
  });

  function pick(day: Day) {
    if (props.mode === 'day') return props.onChange(day);
    setFirstTap(firstTap ? null : day);
    props.onChange(spanBetween(firstTap ?? day, day), firstTap !== null);
  }

  const title = format.monthAndYear(month.start);
  return (
    <Stack gap="s">
      <Inline>
        <Stack grow>
          <Text variant="heading" aria-live="polite">
            {title}
          </Text>
        </Stack>
        <IconButton
          outlined
          label={t`Previous month`}
          icon={ChevronLeft}
          disabled={month.start <= allowed.start}
          onPress={() => setMonth(monthOf(month.start, -1))}
        />
        <IconButton
          outlined
          label={t`Next month`}
          icon={ChevronRight}
          disabled={month.end >= allowed.end}
          onPress={() => setMonth(monthOf(month.start, 1))}
        />
      </Inline>
      <WeekdayHeader weekStart={weekStart} />
      <View {...keyProps} role="group" aria-label={title} style={GRID_STYLE}>
        {weeksOf(month, weekStart).map((week, row) => (
          <WeekRow
            key={row}
            week={week}
            style={{ height: ROW_HEIGHT }}
            renderDay={(day) => (
              <PickerDay
                key={day}
                id={gridId + day}
                day={day}
                label={format.longDay(day)}
                chosen={chosen}
                isToday={day === today}
                isTabStop={day === nearestDayIn(month, tabStop)}
                disabled={!spanHas(allowed, day)}
                onPress={() => pick(day)}
              />
            )}
          />
        ))}
      </View>
    </Stack>
  );
}
