import { statusOn } from '../availability.ts';
import { daysOf, type Day, type Span } from '../days.ts';
import type { MarkChange, MarkStatus } from '../model.ts';
import { sharedSpan, type OwnMarks } from '../quick-fill.ts';
import type { Occurrence } from './types.ts';

/** An evening that runs past midnight is still a short event. */
const SHORT_MS = 12 * 3_600_000;

type EventKind = 'allDay' | 'long' | 'birthday' | 'short';

/** What one event, with all its repeats, would mark. */
export interface Proposal {
  id: string;
  title: string;
  kind: EventKind;
  status: MarkStatus;
  /** Whether it is marked unless the user says otherwise. */
  suggested: boolean;
  spans: Span[];
}

function kindOf({ allDay, yearly, firstDay, lastDay, lengthMs }: Occurrence): EventKind {
  if (allDay) return yearly && firstDay === lastDay ? 'birthday' : 'allDay';
  return lengthMs < SHORT_MS ? 'short' : 'long';
}

/** Being transparent changes nothing: Google marks most all-day events so, holidays away included. */
export function proposeMarks(occurrences: readonly Occurrence[], markable: Span): Proposal[] {
  const proposals = new Map<string, Proposal>();
  for (const occurrence of occurrences) {
    const { title, firstDay, lastDay, busyStatus } = occurrence;
    const span = sharedSpan(markable, { start: firstDay, end: lastDay });
    if (!span || occurrence.status === 'CANCELLED') continue;

    const kind = kindOf(occurrence);
    const isTentative = occurrence.status === 'TENTATIVE' || busyStatus === 'TENTATIVE';
    const status = isTentative ? 'maybe' : 'unavailable';
    const id = `${kind} ${status} ${title}`;
    const suggested = kind === 'allDay' || kind === 'long';
    const proposal = proposals.get(id) ?? { id, title, kind, status, suggested, spans: [] };
    proposals.set(id, proposal);
    proposal.spans.push(span);
  }
  return [...proposals.values()];
}

export interface ImportPlan {
  /** For days that are Free now. */
  additions: MarkChange[];
  /** For days that have another mark now, which only the user may give up. */
  replacements: MarkChange[];
}

/** Where two events share a day, Unavailable wins. */
export function planImport(chosen: readonly Proposal[], { group, days }: OwnMarks): ImportPlan {
  const wanted = new Map<Day, MarkStatus>();
  for (const { status, spans } of chosen) {
    for (const { start, end } of spans) {
      for (const date of start === end ? [start] : daysOf({ start, end })) {
        if (wanted.get(date) !== 'unavailable') wanted.set(date, status);
      }
    }
  }

  const plan: ImportPlan = { additions: [], replacements: [] };
  for (const [date, status] of wanted) {
    const current = statusOn(group, days, date);
    if (current === 'free') plan.additions.push({ date, status });
    else if (current !== status) plan.replacements.push({ date, status });
  }
  return plan;
}
