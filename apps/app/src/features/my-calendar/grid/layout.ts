import {
  addDays,
  nearestDayIn,
  spanHas,
  type Day,
  type Holiday,
  type Span,
  type Weekday,
} from '@tripspan/core';
import type { HolidayNames } from '../../../trip/dates/useHolidays';
import { columnOf, monthsOf, weeksOf, type Week } from '../../../trip/month-grid/months';
import { numeralSize } from '../../../trip/month-grid/numeral-size';
import { space, TOUCH_TARGET } from '../../../ui/tokens';

export interface Metrics {
  /** The room on either side of the seven columns. */
  margin: number;
  cellWidth: number;
  rowHeight: number;
  numeralSize: number;
  headingHeight: number;
  holidayHeight: number;
}

export interface MonthLayout {
  span: Span;
  weeks: Week[];
  holidays: Holiday[];
  top: number;
  height: number;
}

/** Every size is worked out, not measured: a month takes its room before its days exist. */
export interface Layout {
  metrics: Metrics;
  weekStart: Weekday;
  months: MonthLayout[];
}

const WIDEST_CELL = 76;
const SNUG_MARGIN = 13;

/** On the narrowest phones the margin gives way, so that each day stays a full touch target. */
export function metricsFor(width: number, textScale: number): Metrics {
  const cellWidth = Math.min(
    Math.max((width - 2 * SNUG_MARGIN) / 7, TOUCH_TARGET),
    WIDEST_CELL,
    width / 7,
  );
  return {
    margin: (width - 7 * cellWidth) / 2,
    cellWidth,
    rowHeight: Math.round(Math.max(40 + 14 * textScale, cellWidth * 0.82)),
    numeralSize: numeralSize(cellWidth, textScale),
    headingHeight: Math.round(25 * textScale) + space.m,
    holidayHeight: Math.round(20 * textScale),
  };
}

export function layOut(
  window: Span,
  weekStart: Weekday,
  metrics: Metrics,
  holidayNames: HolidayNames | null,
): Layout {
  const allHolidays = [...(holidayNames ?? [])].map(([date, name]) => ({ date, name }));
  let bottom = 0;
  const months = monthsOf(window).map((span) => {
    // Weeks that end before the window would only push its first day down.
    const weeks = weeksOf(span, weekStart).filter((week) =>
      week.some((day) => day && day >= window.start),
    );
    const holidays = allHolidays.filter(({ date }) => spanHas(span, date) && spanHas(window, date));
    const height =
      metrics.headingHeight +
      weeks.length * metrics.rowHeight +
      holidays.length * metrics.holidayHeight +
      space.s;
    bottom += height;
    return { span, weeks, holidays, top: bottom - height, height };
  });
  return { metrics, weekStart, months };
}

export function monthIndexAt({ months }: Layout, y: number): number {
  return Math.max(0, months.filter(({ top }) => top <= y).length - 1);
}

/** A point of the list that is the same at any size: a month, and how far down it. */
export interface Place {
  month: Day;
  share: number;
}

export function placeAt(layout: Layout, y: number): Place {
  const { span, top, height } = layout.months[monthIndexAt(layout, y)]!;
  return { month: span.start, share: (y - top) / height };
}

/** A month that has left the window gives the list's start. */
export function topOf({ months }: Layout, { month, share }: Place): number {
  const found = months.find(({ span }) => spanHas(span, month));
  return found ? found.top + share * found.height : 0;
}

/** The day at a point of the scrolled content or, on a heading or a blank, the nearest one. */
export function dayAt(layout: Layout, x: number, y: number): { day: Day; isExact: boolean } {
  const { margin, cellWidth, rowHeight, headingHeight } = layout.metrics;
  const { span, top, weeks } = layout.months[monthIndexAt(layout, y)]!;
  const row = Math.floor((y - top - headingHeight) / rowHeight);
  const column = Math.floor((x - margin) / cellWidth);
  const cell = row * 7 + Math.max(0, Math.min(6, column));
  const first = weeks[0]!.find((day) => day !== null)!;
  const day = nearestDayIn(span, addDays(first, cell - columnOf(first, layout.weekStart)));
  return { day, isExact: weeks[row]?.[column] === day };
}
