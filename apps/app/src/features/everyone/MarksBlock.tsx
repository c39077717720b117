import { daysBetween, statusAt, type CompactMember, type Day } from '@tripspan/core';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';
import { tilePaths, type TileStatus } from '../../trip/status-shapes';
import { StatusTiles } from '../../trip/StatusTiles';
import { BLOCK_COLUMNS, type GridMetrics } from './grid-metrics';

interface Props {
  rows: readonly CompactMember[];
  windowStart: Day;
  firstColumn: number;
  firstRow: number;
  metrics: GridMetrics;
}

/** A change to one member draws only that member's blocks again. */
const isSameBlock = ({ rows, ...place }: Props, { rows: nextRows, ...nextPlace }: Props) =>
  shallow(rows, nextRows) && shallow(place, nextPlace);

export const MarksBlock = memo(function MarksBlock({
  rows,
  windowStart,
  firstColumn,
  firstRow,
  metrics: { columnWidth, rowHeight },
}: Props) {
  const columns = Math.min(BLOCK_COLUMNS, (rows[0]?.days.length ?? 0) - firstColumn);

  const statuses = rows.flatMap(({ days, answered, answeredFor }) => {
    // After the window has grown, only its new days are unanswered.
    const from = answeredFor ? daysBetween(windowStart, answeredFor.start) : Infinity;
    const to = answeredFor ? daysBetween(windowStart, answeredFor.end) : -Infinity;
    return Array.from({ length: columns }, (_, index): TileStatus => {
      const column = firstColumn + index;
      const status = statusAt(days, column);
      return status !== 'free' || answered || (from <= column && column <= to) ? status : 'silent';
    });
  });
  const boxAt = (index: number) => ({
    x: (index % columns) * columnWidth + 1.5,
    y: Math.floor(index / columns) * rowHeight + 3,
    width: columnWidth - 3,
    height: rowHeight - 6,
  });

  return (
    <StatusTiles
      paths={tilePaths(statuses, boxAt, 7)}
      width={columns * columnWidth}
      height={rows.length * rowHeight}
      style={{
        position: 'absolute',
        left: firstColumn * columnWidth,
        top: firstRow * rowHeight,
      }}
    />
  );
}, isSameBlock);
