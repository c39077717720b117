import { addDays, type Day, type Span } from '@tripspan/core';

const compact = (day: Day) => day.replace(/-/g, '');

/** Google's form for a new all-day event, whose end is the day after the last. */
export function googleCalendarLink(title: string, { start, end }: Span): string {
  const dates = `${compact(start)}/${compact(addDays(end, 1))}`;
  return `https://calendar.google.com/calendar/render?action=TEMPLATE&text=${encodeURIComponent(title)}&dates=${dates}`;
}
