import {
  daysOf,
  fillSpan,
  nearestDayIn,
  nextStatus,
  onlyTheseDays,
  spanBetween,
  spanHas,
  type Day,
  type DayStatus,
  type MarkChange,
  type Span,
} from '@tripspan/core';
import { createStore } from 'zustand/vanilla';

/** A range on its way. All of it becomes what a tap would have made of its first day. */
interface Stroke {
  from: Day;
  to: Day;
  status: MarkChange['status'];
}

export interface BrushState {
  stroke: Stroke | null;
  /** The next two taps are the ends of a range. */
  pickingRange: boolean;
  /** The days picked so far for "I can only do these days". Nothing is sent until they are saved. */
  onlyDays: ReadonlySet<Day> | null;
}

interface Canvas {
  /** Null once the whole window is past. */
  markable: Span | null;
  statusOf(day: Day): DayStatus;
  cycle(day: Day): void;
  apply(changes: MarkChange[]): void;
}

const AT_REST: BrushState = { stroke: null, pickingRange: false, onlyDays: null };

export function isUnderStroke({ stroke }: BrushState, day: Day): boolean {
  return stroke !== null && spanHas(spanBetween(stroke.from, stroke.to), day);
}

/** What a markable day shows in place of its saved status, if anything. */
export function previewOf(state: BrushState, day: Day): DayStatus | null {
  if (isUnderStroke(state, day)) return state.stroke?.status ?? 'free';
  if (!state.onlyDays) return null;
  return state.onlyDays.has(day) ? 'free' : 'unavailable';
}

export const createBrushStore = () => createStore<BrushState>(() => AT_REST);

export type Brush = ReturnType<typeof createBrush>;

/** Turns taps and drags on days into marks. It knows nothing of pointers or of React. */
export function createBrush(canvas: Canvas, store = createBrushStore()) {
  const { getState, setState } = store;
  const { markable } = canvas;
  let lastTapped: Day | null = null;

  // Replacing the state with itself wakes no day.
  const rest = () => setState(AT_REST, true);
  const shownOn = (day: Day) => previewOf(getState(), day) ?? canvas.statusOf(day);

  function strokeFrom(from: Day): Stroke {
    const { onlyDays } = getState();
    const toggled = onlyDays?.has(from) ? 'unavailable' : null;
    return { from, to: from, status: onlyDays ? toggled : nextStatus(canvas.statusOf(from)) };
  }

  function paint({ from, to, status }: Stroke) {
    const span = spanBetween(from, to);
    const { onlyDays } = getState();
    lastTapped = to;
    if (onlyDays) {
      const others = [...onlyDays].filter((day) => !spanHas(span, day));
      setState({ stroke: null, onlyDays: new Set(status ? others : [...others, ...daysOf(span)]) });
      return;
    }
    if (from === to) canvas.cycle(from);
    else canvas.apply(fillSpan(span, status));
    rest();
  }

  /** With `extending` (the Shift key), the days from the last tap to this one become like that one. */
  function tap(day: Day, extending = false) {
    const { stroke, pickingRange } = getState();
    if (stroke) return paint({ ...stroke, to: day });
    if (pickingRange) return setState({ stroke: strokeFrom(day) });
    if (!extending || !lastTapped) return paint(strokeFrom(day));
    const shown = shownOn(lastTapped);
    paint({ from: lastTapped, to: day, status: shown === 'free' ? null : shown });
  }

  return {
    store,
    tap,

    /** False if the day cannot be marked. After the first tap of a range, that range goes on. */
    press(day: Day): boolean {
      if (!markable || !spanHas(markable, day)) return false;
      setState({ stroke: { ...(getState().stroke ?? strokeFrom(day)), to: day } });
      return true;
    },
    /** True if the stroke changed. */
    dragTo(day: Day): boolean {
      const { stroke } = getState();
      const to = markable && nearestDayIn(markable, day);
      if (!stroke || !to || stroke.to === to) return false;
      setState({ stroke: { ...stroke, to } });
      return true;
    },
    /** A press that stays on its day is only a slow tap. */
    lift: () => {
      const { stroke, pickingRange } = getState();
      if (stroke && !(pickingRange && stroke.from === stroke.to)) paint(stroke);
    },
    dropStroke: () => setState({ stroke: null }),

    pickRange: () => setState({ ...AT_REST, pickingRange: true }),
    pickOnlyDays: () => setState({ ...AT_REST, onlyDays: new Set() }),
    saveOnlyDays: () => {
      const { onlyDays } = getState();
      if (markable && onlyDays) canvas.apply(onlyTheseDays(markable, onlyDays));
      rest();
    },
    cancel: rest,
  };
}
