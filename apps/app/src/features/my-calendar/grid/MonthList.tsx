import { spanHas, type Span } from '@tripspan/core';
import { useLayoutEffect, useMemo, useRef, useState, type ComponentRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useClientState } from '../../../state/useClient';
import { usePreferences } from '../../../state/usePreferences';
import { useDateFormat } from '../../../trip/dates/useDateFormat';
import { useHolidays } from '../../../trip/dates/useHolidays';
import { useTabStop } from '../../../trip/month-grid/useTabStop';
import type { CalendarMemory } from '../calendar-memory';
import { HolidayCredit } from '../holidays/HolidayCredit';
import { ownMember } from '../own-marks';
import { DragSurface } from '../painting/DragSurface';
import { useDragToPaint } from '../painting/useDragToPaint';
import { CalendarContext, type Calendar } from './calendar-context';
import { layOut, monthIndexAt, placeAt, topOf } from './layout';
import { Month } from './Month';
import { useMountedMonths } from './useMountedMonths';

interface Props extends Omit<Calendar, 'gridId' | 'answeredFor' | 'format'> {
  height: number;
  memory: CalendarMemory;
}

/** The window's months, opened at the first that is not past. */
export function MonthList({ groupId, window, markable, metrics, brush, height, memory }: Props) {
  const { weekStart } = usePreferences();
  const format = useDateFormat();
  const holidays = useHolidays(window);
  const answeredFor = useOutdatedAnswer(groupId);
  const layout = useMemo(
    () => layOut(window, weekStart, metrics, holidays),
    [window, weekStart, metrics, holidays],
  );
  const indexOf = (day: string) => layout.months.findIndex(({ span }) => spanHas(span, day));

  const reachable = markable ?? window;
  const [openingTop] = useState(() =>
    topOf(layout, memory.place() ?? { month: reachable.start, share: 0 }),
  );
  const { isMounted, mount } = useMountedMonths(layout.months.length, [
    monthIndexAt(layout, openingTop),
    monthIndexAt(layout, openingTop + height),
  ]);
  const { gridId, keyProps, tabStop } = useTabStop({
    initial: reachable.start,
    within: reachable,
    weekStart,
    onMove: (day) => mount(indexOf(day)),
  });

  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollTop = useRef(openingTop);
  const scrollTo = (y: number) => scroller.current?.scrollTo({ y, animated: false });
  // This also runs on coming back from another tab, which made the list forget its place.
  useLayoutEffect(() => scrollTo(scrollTop.current), []);
  const drag = useDragToPaint(brush, layout, {
    height,
    scrollTo,
    scrollTop: () => scrollTop.current,
  });

  const calendar = useMemo(
    () => ({ groupId, gridId, window, markable, answeredFor, metrics, format, brush }),
    [groupId, gridId, window, markable, answeredFor, metrics, format, brush],
  );

  return (
    <CalendarContext value={calendar}>
      <DragSurface drag={drag}>
        <ScrollView
          ref={scroller}
          testID="months"
          nestedScrollEnabled
          showsVerticalScrollIndicator={false}
          tabIndex={markable ? undefined : 0}
          contentOffset={{ x: 0, y: openingTop }}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            scrollTop.current = contentOffset.y;
            memory.keepPlace(placeAt(layout, contentOffset.y));
            mount(monthIndexAt(layout, contentOffset.y));
            mount(monthIndexAt(layout, contentOffset.y + height));
          }}
        >
          <View {...keyProps}>
            {layout.months.map((month, index) => (
              <Month
                key={month.span.start}
                month={month}
                isMounted={isMounted(index)}
                tabStop={markable && spanHas(month.span, tabStop) ? tabStop : null}
              />
            ))}
          </View>
          {holidays && (
            <View style={{ paddingHorizontal: metrics.margin }}>
              <HolidayCredit />
            </View>
          )}
        </ScrollView>
      </DragSurface>
    </CalendarContext>
  );
}

function useOutdatedAnswer(groupId: string): Span | null {
  return useClientState((state) => {
    const member = ownMember(state, groupId);
    return member?.answered === false ? member.answeredFor : null;
  });
}
