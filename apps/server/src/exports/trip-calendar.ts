import { addDays, confirmedSpanOf } from '@tripspan/core';
import ical from 'ical-generator';
import type { Context } from '../context.ts';
import type { GroupRow } from '../db/tables/groups.ts';
import { notConfirmed } from '../groups/confirming.ts';

/** The UID stays and the sequence rises, so that importing new dates moves the event. */
export function tripCalendar(
  context: Context,
  group: Pick<
    GroupRow,
    'id' | 'name' | 'confirmedStart' | 'confirmedEnd' | 'eventRevision' | 'updatedAt'
  >,
): string {
  const span = confirmedSpanOf(group);
  if (!span) throw notConfirmed();
  const calendar = ical({ prodId: { company: 'Tripspan', product: 'Tripspan' } });
  calendar.createEvent({
    id: `${group.id}@tripspan`,
    sequence: group.eventRevision - 1,
    stamp: new Date(group.updatedAt),
    allDay: true,
    start: new Date(span.start),
    // An all-day event ends on the day after its last.
    end: new Date(addDays(span.end, 1)),
    summary: group.name,
    url: `${context.origin()}/trips/${group.id}`,
  });
  return `${calendar.toString()}\r\n`;
}
