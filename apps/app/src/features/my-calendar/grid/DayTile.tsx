import { memo } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import { useCalendar } from './calendar-context';
import type { DayLook } from './useDayLooks';

/** The gap around a tile, and under it the lane in which the ribbon runs. */
export const TILE_INSET = 2.5;
export const RIBBON_LANE = 5;

/** A day's shape. Each status has its own, so that none rests on colour alone. */
export const DayTile = memo(function DayTile(props: DayLook & { column: number }) {
  const { column, place, status, holiday, isNew, isUnderStroke } = props;
  const colors = useColors();
  const { cellWidth, rowHeight } = useCalendar().metrics;
  const [x, y] = [column * cellWidth + TILE_INSET, TILE_INSET];
  const width = cellWidth - 2 * TILE_INSET;
  const height = rowHeight - 2 * TILE_INSET - RIBBON_LANE;

  const isPast = place === 'past';
  const isDashed = isNew && status === 'free' && !isUnderStroke;
  const ink = isPast
    ? colors.secondary
    : { free: colors.accent, maybe: colors.maybeMark, unavailable: colors.page }[status];
  const restingEdge = isPast ? colors.line : status === 'maybe' ? ink : undefined;
  const edge = isUnderStroke ? colors.accent : isDashed ? colors.notAnswered : restingEdge;
  const edgeWidth = edge ? (isUnderStroke ? 2.5 : 1.25) : 0;
  return (
    <>
      <Rect
        x={x + edgeWidth / 2}
        y={y + edgeWidth / 2}
        width={width - edgeWidth}
        height={height - edgeWidth}
        rx={radius.tile}
        fill={isPast ? 'none' : colors[status]}
        stroke={edge}
        strokeWidth={edgeWidth}
        strokeDasharray={isDashed ? '4 3' : undefined}
      />
      {status === 'unavailable' && (
        <Path
          d={`M${x + width - 12} ${y + 6}l6 6m0-6l-6 6`}
          stroke={ink}
          strokeWidth={1.75}
          strokeLinecap="round"
        />
      )}
      {status === 'maybe' && <Path d={`M${x + width - 13} ${y + 5}h8v8z`} fill={ink} />}
      {holiday !== undefined && (
        <Circle cx={x + width / 2} cy={y + height - 7} r={2.5} fill={ink} />
      )}
    </>
  );
});
