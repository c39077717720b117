import { nearestDayIn, type Day, type Span, type Weekday } from '@tripspan/core';
import { useId, useLayoutEffect, useRef, useState } from 'react';
import { dayAfterKey } from './day-keys';

interface Options {
  /** Where the tab stop is until a key moves it. */
  initial: Day;
  /** The days that can take the focus. */
  within: Span;
  weekStart: Weekday;
  /** Called before the focus moves, so that the day's month can be shown. */
  onMove?: (day: Day) => void;
}

/**
 * Makes a grid of days one tab stop with arrow keys. Spread `keyProps` on a view around the days, and
 * give each the id `gridId + day`. Only browsers send these key events.
 */
export function useTabStop({ initial, within, weekStart, onMove }: Options) {
  const gridId = useId();
  const [moved, setMoved] = useState<Day | null>(null);
  const awaitsFocus = useRef(false);

  useLayoutEffect(() => {
    if (awaitsFocus.current) document.getElementById(gridId + moved)?.focus();
    awaitsFocus.current = false;
  });

  function onKeyDown(event: KeyboardEvent) {
    const { id } = event.target as Element;
    if (!id?.startsWith(gridId) || event.altKey || event.metaKey) return;
    const day = id.slice(gridId.length);
    // A click moves the focus but not the tab stop, to which Tab would otherwise jump back.
    if (event.key === 'Tab') return setMoved(day);
    const next = dayAfterKey(day, event.key, weekStart);
    if (!next) return;
    event.preventDefault();
    const to = nearestDayIn(within, next);
    // The day's month may not be on the page yet.
    const shown = document.getElementById(gridId + to);
    shown?.focus();
    awaitsFocus.current = !shown;
    onMove?.(to);
    setMoved(to);
  }

  const keyProps: object = { onKeyDown };
  return { gridId, keyProps, tabStop: nearestDayIn(within, moved ?? initial) };
}
