import { addDays, type Day, type Weekday } from '@tripspan/core';
import { columnOf, dayOfMonth, monthOf } from './months';

const STEPS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1, ArrowUp: -7, ArrowDown: 7 };

/** Where a key leads from a day, as in any date grid; null for a key that does not move. */
export function dayAfterKey(day: Day, key: string, weekStart: Weekday): Day | null {
  if (key === 'Home') return addDays(day, -columnOf(day, weekStart));
  if (key === 'End') return addDays(day, 6 - columnOf(day, weekStart));
  if (key === 'PageUp' || key === 'PageDown') {
    const month = monthOf(day, key === 'PageUp' ? -1 : 1);
    return addDays(month.start, Math.min(dayOfMonth(day), dayOfMonth(month.end)) - 1);
  }
  const step = STEPS[key];
  return step ? addDays(day, step) : null;
}
