/** An iCalendar text with one VEVENT for each list of lines. */
export function calendarText(events: string[][], zones: string[] = []): string {
  const body = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...zones, ...body, 'END:VCALENDAR', ''].join('\r\n');
}
