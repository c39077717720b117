import type { Span } from '@tripspan/core';
import { createContext, use } from 'react';
import type { DateFormat } from '../../../trip/dates/date-format';
import type { Brush } from '../painting/brush';
import type { Metrics } from './layout';

/** What all days share. None of it changes with a tap. */
export interface Calendar {
  groupId: string;
  gridId: string;
  window: Span;
  markable: Span | null;
  /** The narrower window for which the user answered, while that answer is out of date. */
  answeredFor: Span | null;
  metrics: Metrics;
  format: DateFormat;
  brush: Brush;
}

export const CalendarContext = createContext<Calendar | null>(null);

export function useCalendar(): Calendar {
  return use(CalendarContext)!;
}
