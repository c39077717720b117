import type { DayStatus } from '@tripspan/core';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '../../../ui/theme';
import { radius } from '../../../ui/tokens';
import type { Metrics } from './layout';

/** The gap around a tile, and under it the lane in which the ribbon runs. */
export const TILE_INSET = 2.5;
export const RIBBON_LANE = 5;

interface Props {
  status: DayStatus;
  metrics: Metrics;
  /** `stroke`: part of a range being painted. `new`: added to the window since "I'm done". */
  outline: 'stroke' | 'new' | null;
  isPast: boolean;
  isHoliday: boolean;
}

/** A day's shape. Each status has its own, so that none rests on colour alone. */
export function DayTile({ status, metrics, outline, isPast, isHoliday }: Props) {
  const colors = useColors();
  const width = metrics.cellWidth - 2 * TILE_INSET;
  const height = metrics.rowHeight - 2 * TILE_INSET - RIBBON_LANE;
  const ink = isPast
    ? colors.secondary
    : { free: colors.accent, maybe: colors.maybeMark, unavailable: colors.page }[status];
  const restingEdge = isPast ? colors.line : status === 'maybe' ? ink : undefined;
  const edge = outline ? { stroke: colors.accent, new: colors.notAnswered }[outline] : restingEdge;
  const edgeWidth = edge ? (outline === 'stroke' ? 2.5 : 1.25) : 0;
  return (
    <Svg aria-hidden width={width} height={height} style={styles.tile}>
      <Rect
        x={edgeWidth / 2}
        y={edgeWidth / 2}
        width={width - edgeWidth}
        height={height - edgeWidth}
        rx={radius.tile}
        fill={isPast ? 'none' : colors[status]}
        stroke={edge}
        strokeWidth={edgeWidth}
        strokeDasharray={outline === 'new' ? '4 3' : undefined}
      />
      {status === 'unavailable' && (
        <Path
          d={`M${width - 12} 6l6 6m0-6l-6 6`}
          stroke={ink}
          strokeWidth={1.75}
          strokeLinecap="round"
        />
      )}
      {status === 'maybe' && <Path d={`M${width - 13} 5h8v8z`} fill={ink} />}
      {isHoliday && <Circle cx={width / 2} cy={height - 7} r={2.5} fill={ink} />}
    </Svg>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: TILE_INSET, left: TILE_INSET, pointerEvents: 'none' },
});
