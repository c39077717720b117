import { readSnapshot } from '../groups/reading.ts';
import type { Handlers } from '../http/handlers.ts';
import { Prepared } from '../http/prepared.ts';
import { notAMember } from '../members/access.ts';
import { availabilityCsv } from './availability-csv.ts';
import { tripCalendar } from './trip-calendar.ts';

export const exportHandlers = {
  async tripCalendar(context, { caller, params }) {
    const group = await context.db
      .selectFrom('memberships')
      .innerJoin('groups', 'groups.id', 'memberships.groupId')
      .selectAll('groups')
      .where('groupId', '=', params.id)
      .where('userId', '=', caller.userId)
      .executeTakeFirst();
    if (!group) throw notAMember();
    return new Prepared(tripCalendar(context, group), 'text/calendar', 'trip.ics');
  },
  async availabilityCsv(context, { caller, params }) {
    return new Prepared(
      availabilityCsv(await readSnapshot(context, params.id, caller.userId)),
      'text/csv',
      'availability.csv',
    );
  },
} satisfies Handlers<'tripCalendar' | 'availabilityCsv'>;
