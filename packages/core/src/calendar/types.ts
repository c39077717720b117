import type { Day, Span } from '../days.ts';

/** The days to read, both included, as they fall in an IANA time zone. */
export interface CalendarView extends Span {
  timeZone: string;
}

/** What all the occurrences of an event have in common. */
export interface EventDetails {
  title: string;
  transparent: boolean;
  /** `STATUS`: CONFIRMED, TENTATIVE or CANCELLED. */
  status: string | null;
  /** Outlook's FREE, TENTATIVE, BUSY or OOF. Its tentative events still have the status CONFIRMED. */
  busyStatus: string | null;
}

/** One time that an event happens. Its days are not clipped to the view. */
export interface Occurrence extends EventDetails {
  firstDay: Day;
  lastDay: Day;
  allDay: boolean;
  lengthMs: number;
  yearly: boolean;
}

/** `unreadable`: the event is left out. `unknown_zone`: its times are read as the viewer's own. */
export interface EventProblem {
  reason: 'unreadable' | 'unknown_zone';
  title: string;
  /** Where the event begins in the file, counted from 1. */
  line: number;
}

export interface CalendarReading {
  occurrences: Occurrence[];
  problems: EventProblem[];
}
