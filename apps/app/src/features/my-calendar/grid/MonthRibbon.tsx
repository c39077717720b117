import { spanHas, type Span } from '@tripspan/core';
import { createContext, use } from 'react';
import type { Week } from '../../../trip/month-grid/months';
import { Ribbon } from '../../../trip/Ribbon';
import { useCalendar } from './calendar-context';
import { RIBBON_LANE, TILE_INSET } from './DayTile';

/** The confirmed span, or the best one so far. Only the ribbons follow it, never the days. */
export const RibbonContext = createContext<Span | null>(null);

/** One rounded ribbon under each week's part of the span. */
export function MonthRibbon({ weeks }: { weeks: readonly Week[] }) {
  const span = use(RibbonContext);
  const { cellWidth, rowHeight } = useCalendar().metrics;
  if (!span) return null;
  return weeks.map((week, row) => {
    const covered = week.map((day) => day !== null && spanHas(span, day));
    const first = covered.indexOf(true);
    if (first < 0) return null;
    return (
      <Ribbon
        key={row}
        style={{
          position: 'absolute',
          top: (row + 1) * rowHeight - RIBBON_LANE,
          left: first * cellWidth + TILE_INSET + 1,
          width: (covered.lastIndexOf(true) - first + 1) * cellWidth - 2 * TILE_INSET - 2,
        }}
      />
    );
  });
}
