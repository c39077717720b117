import { daysOf, statusAt, windowOf, type Snapshot } from '@tripspan/core';
import { stringify } from 'csv-stringify/sync';

const yesOrNo = (flag: boolean) => (flag ? 'yes' : 'no');

/** A row for each member and a column for each day. The byte-order mark makes Excel read UTF-8. */
export function availabilityCsv({ group, members }: Snapshot): string {
  const days = daysOf(windowOf(group));
  const rows = members.map((member) => [
    member.displayName,
    member.partySize,
    yesOrNo(member.required),
    yesOrNo(member.answered),
    member.note,
    ...days.map((_, offset) => statusAt(member.days, offset)),
  ]);
  return stringify([['Name', 'People', 'Must come', 'Answered', 'Note', ...days], ...rows], {
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Spreadsheets in many countries split on a semicolon.
    quoted_match: ';',
  });
}
