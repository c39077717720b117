import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { LIMITS } from '@tripspan/core';
import { CalendarError } from '@tripspan/core/calendar';
import { FileFailure } from '../../../platform/file-failure';

/** Why a file or link gave nothing, and what to do about it. */
export function importFailure(error: unknown): MessageDescriptor {
  const megabytes = LIMITS.calendarFileBytes / 2 ** 20;
  const title = (error instanceof CalendarError && error.title) || '…';
  const isKnown = error instanceof CalendarError || error instanceof FileFailure;
  return {
    too_large: msg`This file is larger than ${megabytes} MB. Export a shorter period, or one calendar at a time.`,
    zip: msg`This is a zip archive. Unpack it and choose the .ics file inside.`,
    not_calendar: msg`This is not a calendar. Export yours as an .ics file and choose that.`,
    cut_short: msg`This calendar is cut short. Export or download it again.`,
    endless_rule: msg`The event “${title}” repeats too often to be read. Remove it and export again.`,
    too_many_events: msg`This calendar has too many repeating events. Export one calendar at a time.`,
    unreadable: msg`This file could not be opened. Try choosing it again.`,
    bad_link: msg`This is not a calendar link. It should start with webcal:// or https://.`,
    unreachable: msg`The calendar could not be fetched. Check the link and your connection.`,
  }[isKnown ? error.reason : 'unreadable'];
}
