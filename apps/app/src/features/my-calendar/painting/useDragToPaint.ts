import { useEffect, useRef } from 'react';
import { haptics } from '../../../platform/haptics';
import { dayAt, type Layout } from '../grid/layout';
import type { Brush } from './brush';
import type { Drag, Point } from './drag';

interface Viewport {
  height: number;
  scrollTop(): number;
  scrollTo(y: number): void;
}

/** Within this distance of the top or the bottom, a drag scrolls the calendar. */
const EDGE_PX = 32;
const FASTEST_PX_PER_MS = 0.7;
const LONGEST_FRAME_MS = 50;

/** From -1 at the top edge to 1 at the bottom edge, and 0 anywhere between. */
function pullAt(y: number, height: number): number {
  const pull = y < EDGE_PX ? y - EDGE_PX : Math.max(0, y - height + EDGE_PX);
  return Math.max(-1, Math.min(1, pull / EDGE_PX));
}

/** Moves the brush with a drag, and scrolls while the drag rests at an edge. */
export function useDragToPaint(brush: Brush, layout: Layout, viewport: Viewport): Drag {
  const pointer = useRef<Point | null>(null);
  const frame = useRef<number | null>(null);

  const dayUnder = ({ x, y }: Point) => dayAt(layout, x, y + viewport.scrollTop());

  function follow(point: Point) {
    if (brush.dragTo(dayUnder(point).day)) haptics.tick();
  }

  function scrollOnNextFrame(sinceMs: number) {
    frame.current = requestAnimationFrame(() => {
      const nowMs = Date.now();
      const point = pointer.current;
      const pull = point ? pullAt(point.y, viewport.height) : 0;
      frame.current = null;
      if (!point || pull === 0) return;
      const elapsedMs = Math.min(nowMs - sinceMs, LONGEST_FRAME_MS);
      viewport.scrollTo(viewport.scrollTop() + pull * FASTEST_PX_PER_MS * elapsedMs);
      follow(point);
      scrollOnNextFrame(nowMs);
    });
  }

  useEffect(
    () => () => {
      if (pointer.current) brush.dropStroke();
      pointer.current = null;
    },
    [brush],
  );

  function finish(action: () => void) {
    if (pointer.current) action();
    pointer.current = null;
  }

  return {
    start(point) {
      const { day, isExact } = dayUnder(point);
      if (!isExact || !brush.press(day)) return false;
      pointer.current = point;
      haptics.grab();
      return true;
    },
    move(point) {
      if (!pointer.current) return;
      pointer.current = point;
      follow(point);
      if (frame.current === null) scrollOnNextFrame(Date.now());
    },
    end: () => finish(brush.lift),
    cancel: () => finish(brush.dropStroke),
  };
}
