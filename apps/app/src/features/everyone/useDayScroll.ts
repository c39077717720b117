import {
  addDays,
  daysBetween,
  nearestDayIn,
  spanLength,
  type Day,
  type Span,
} from '@tripspan/core';
import { startTransition, useLayoutEffect, useRef, useState, type ComponentRef } from 'react';
import type { ScrollView } from 'react-native';
import { monthOf } from '../../trip/month-grid/months';
import { space } from '../../ui/tokens';
import { BLOCK_COLUMNS, blocksAround } from './grid-metrics';

interface Options {
  window: Span;
  /** What is kept in view until the user scrolls. */
  followed: Span | undefined;
  columnWidth: number;
  viewport: number;
}

/** The grid's sideways position. It renders again only for a new month, block or end. */
export function useDayScroll({ window, followed, columnWidth, viewport }: Options) {
  const columns = spanLength(window);
  const contentWidth = columns * columnWidth + space.l;
  const furthest = Math.max(0, contentWidth - viewport);
  const xOf = (day: Day) =>
    Math.max(0, Math.min(furthest, daysBetween(window.start, day) * columnWidth));
  const dayAt = (x: number) =>
    nearestDayIn(window, addDays(window.start, Math.round(x / columnWidth)));
  const placeAt = (x: number) => ({
    month: monthOf(dayAt(x)).start,
    block: Math.floor(x / columnWidth / BLOCK_COLUMNS),
    atStart: x < 1,
    // Kept as a position, since the end moves when the window or the screen changes.
    endX: x > furthest - 1 ? furthest : null,
  });

  const endsInFirstScreen =
    !followed || (daysBetween(window.start, followed.end) + 1) * columnWidth <= viewport;
  const followedX = endsInFirstScreen ? 0 : xOf(addDays(followed.start, -1));

  const [openingX] = useState(followedX);
  const [place, setPlace] = useState(() => placeAt(openingX));
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const x = useRef(openingX);
  const scrollTo = (day: Day) => scroller.current?.scrollTo({ x: xOf(day), animated: false });

  function onScroll(to: number) {
    const next = placeAt(to);
    const changed = JSON.stringify(next) !== JSON.stringify(placeAt(x.current));
    x.current = to;
    // Blocks are drawn ahead of the viewport, so they can be built between frames.
    if (changed) startTransition(() => setPlace(next));
  }

  const placedX = useRef(openingX);
  useLayoutEffect(() => {
    const userHasScrolled = Math.abs(x.current - placedX.current) > 1;
    if (userHasScrolled) return;
    // A span that starts in view stays where it is, so that the grid never moves under a tap.
    const shift = followedX - placedX.current;
    if (shift < -columnWidth || shift > viewport - columnWidth) placedX.current = followedX;
    scroller.current?.scrollTo({ x: placedX.current, animated: false });
  }, [followedX, columnWidth, viewport]);

  const blockCount = Math.ceil(columns / BLOCK_COLUMNS);
  return {
    scroller,
    openingX,
    contentWidth,
    onScroll,
    blocks: blocksAround(place.block, viewport, BLOCK_COLUMNS * columnWidth, blockCount),
    monthBar: {
      month: place.month,
      atStart: place.atStart || furthest === 0,
      atEnd: place.endX === furthest || furthest === 0,
      onPrevious: () => scrollTo(monthOf(addDays(dayAt(x.current), -1)).start),
      onNext: () => scrollTo(monthOf(dayAt(x.current), 1).start),
    },
  };
}
