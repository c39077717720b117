import { useEffect, useRef, type CSSProperties } from 'react';
import { HOLD_MS, type Drag, type DragSurfaceProps, type Point } from './drag';

/** How far a pointer may stray and still be holding, or clicking. */
const SLOP_PX = 8;
/** A touch this soon after a scroll may only be meant to stop it, which the browser knows best. */
const AT_REST_AFTER_MS = 300;

const STYLE: CSSProperties = {
  display: 'flex',
  flex: 1,
  minHeight: 0,
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTouchCallout: 'none',
};

/** Reports a mouse that drags, and a finger that holds and then drags. Any other touch scrolls. */
export function DragSurface({ drag, children }: DragSurfaceProps) {
  const surface = useRef<HTMLDivElement>(null);
  const latest = useRef(drag);
  useEffect(() => {
    latest.current = drag;
  });
  useEffect(() => watchDrags(surface.current!, () => latest.current), []);
  return (
    <div ref={surface} style={STYLE}>
      {children}
    </div>
  );
}

function watchDrags(surface: HTMLElement, drag: () => Drag): () => void {
  let origin: Point | null = null;
  let holdTimer: number | undefined;
  let dragging = false;
  let swallowClick = false;
  let scrolledAtMs = -Infinity;
  let isPlainTap = false;

  function pointOf({ clientX, clientY }: PointerEvent): Point {
    const { left, top } = surface.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  function start() {
    dragging = swallowClick = origin !== null && drag().start(origin);
    origin = null;
  }

  function stop(how: 'end' | 'cancel') {
    clearTimeout(holdTimer);
    isPlainTap &&= how === 'end' && origin !== null;
    origin = null;
    if (dragging) drag()[how]();
    dragging = false;
  }

  function onDown(event: PointerEvent) {
    stop('cancel');
    swallowClick = false;
    if (!event.isPrimary || event.button !== 0) return;
    origin = pointOf(event);
    isPlainTap = event.timeStamp - scrolledAtMs > AT_REST_AFTER_MS;
    if (event.pointerType !== 'mouse') holdTimer = window.setTimeout(start, HOLD_MS);
  }

  function onMove(event: PointerEvent) {
    if (!origin && !dragging) return;
    const point = pointOf(event);
    if (origin && Math.hypot(point.x - origin.x, point.y - origin.y) > SLOP_PX) {
      if (event.pointerType === 'mouse') start();
      else stop('cancel');
    }
    if (dragging) drag().move(point);
  }

  // A finger that stops a moving list is neither holding a day nor tapping it.
  function onScroll({ target, timeStamp }: Event) {
    // A list beside the calendar moves no day.
    if (!surface.contains(target as Node) && !(target as Node).contains(surface)) return;
    clearTimeout(holdTimer);
    scrolledAtMs = timeStamp;
    isPlainTap = false;
  }

  // Before its own click the browser would act out a mouse, which takes longer than the mark itself.
  function onTouchEnd(event: TouchEvent) {
    if (!isPlainTap || !event.cancelable || !(event.target instanceof HTMLButtonElement)) return;
    event.preventDefault();
    event.target.click();
  }

  function onClick(event: MouseEvent) {
    // The click that ends a drag must not tap a day as well. A key's click has no `detail`.
    if (swallowClick && event.detail > 0) event.stopPropagation();
    swallowClick = false;
  }

  const keepFromBrowser = (event: Event) => {
    if (dragging && event.cancelable) event.preventDefault();
  };

  const listening = new AbortController();
  const options = { signal: listening.signal, capture: true, passive: false };
  surface.addEventListener('pointerdown', onDown, options);
  surface.addEventListener('click', onClick, options);
  surface.addEventListener('touchmove', keepFromBrowser, options);
  surface.addEventListener('contextmenu', keepFromBrowser, options);
  surface.addEventListener('touchend', onTouchEnd, options);
  window.addEventListener('scroll', onScroll, options);
  window.addEventListener('pointermove', onMove, options);
  window.addEventListener('pointerup', () => stop('end'), options);
  window.addEventListener('pointercancel', () => stop('cancel'), options);
  window.addEventListener('keydown', ({ key }) => key === 'Escape' && stop('cancel'), options);
  return () => {
    stop('cancel');
    listening.abort();
  };
}
