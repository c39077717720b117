import type { StyleProp, ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../ui/theme';
import type { TilePaths } from './status-shapes';

interface Props {
  paths: TilePaths;
  width: number;
  height: number;
  /** Fills its parent's width, which may differ a little from the one that it was drawn for. */
  stretch?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Any number of status tiles as one drawing. What they say must also be given in words. */
export function StatusTiles({ paths, width, height, stretch, style }: Props) {
  const colors = useColors();
  const { free, maybe, unavailable, silent, cross, corner } = paths;
  return (
    <Svg
      aria-hidden
      width={stretch ? '100%' : width}
      height={height}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
      style={style}
    >
      {free ? <Path d={free} fill={colors.free} /> : null}
      {maybe ? <Path d={maybe} fill={colors.maybe} stroke={colors.maybeMark} /> : null}
      {corner ? <Path d={corner} fill={colors.maybeMark} /> : null}
      {unavailable ? <Path d={unavailable} fill={colors.unavailable} /> : null}
      {cross ? (
        <Path d={cross} stroke={colors.page} strokeWidth={1.75} strokeLinecap="round" />
      ) : null}
      {silent ? (
        <Path d={silent} fill="none" stroke={colors.notAnswered} strokeDasharray="3 2.5" />
      ) : null}
    </Svg>
  );
}
