import { rawValueOf } from './properties.ts';
import type { RawEvent } from './scan.ts';

/** The events under one UID: usually one series, and the changes to single instances of it. */
interface EventGroup {
  series: RawEvent[];
  changes: RawEvent[];
}

const revisionOf = (event: RawEvent) => Number(rawValueOf(event, 'SEQUENCE')) || 0;

/** Leaves out earlier revisions of a series, and puts changes in the order of their revisions. */
export function groupByUid(events: readonly RawEvent[]): EventGroup[] {
  const groups = new Map<string | RawEvent, EventGroup>();
  for (const event of events) {
    const uid = rawValueOf(event, 'UID') || event;
    const group = groups.get(uid) ?? { series: [], changes: [] };
    groups.set(uid, group);
    if (rawValueOf(event, 'RECURRENCE-ID')) {
      group.changes.push(event);
      continue;
    }
    // Some feeds give all their events one UID, so those of the same revision all stay.
    const newer = group.series[0] ? revisionOf(event) - revisionOf(group.series[0]) : 0;
    if (newer > 0) group.series = [event];
    else if (newer === 0) group.series.push(event);
  }
  for (const { changes } of groups.values()) changes.sort((a, b) => revisionOf(a) - revisionOf(b));
  return [...groups.values()];
}
