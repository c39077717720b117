import { daysBetween, spanLength, type Span } from '@tripspan/core';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Ribbon } from '../../trip/Ribbon';
import { roundedBox } from '../../trip/status-shapes';
import { useColors } from '../../ui/theme';

interface Props {
  /** A digit per step of the window: 9 when everyone is free. */
  outlook: string;
  window: Span;
  lead: Span | null;
  width: number;
}

const HEIGHT = 22;
const LOWEST = 7;
const GAP = 2;
const SHORTEST_RIBBON = 3;

/** How free the group is across the window, with the ribbon under the best dates. */
export function Outlook({ outlook, window, lead, width }: Props) {
  const { count } = useColors();
  const step = (width + GAP) / outlook.length;
  const shades = [count[1], count[2], count[3]].map((fill) => ({ fill, path: '' }));
  const levels = [...outlook].map(Number);
  // In a large group every day is much like the next, so the bars span the levels that occur.
  const least = Math.min(...levels);
  const range = Math.max(...levels) - least;
  levels.forEach((level, index) => {
    const share = range ? (level - least) / range : level / 9;
    const height = LOWEST + (HEIGHT - LOWEST) * share;
    const bar = { x: index * step, y: HEIGHT - height, width: step - GAP, height };
    shades[Math.round(2 * share)]!.path += roundedBox(bar, 4);
  });

  const percent = (days: number) => (100 * days) / spanLength(window);
  const length = lead ? Math.max(SHORTEST_RIBBON, percent(spanLength(lead))) : 0;
  const start = lead ? Math.min(100 - length, percent(daysBetween(window.start, lead.start))) : 0;
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${width} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        {shades.map(({ fill, path }) => path !== '' && <Path key={fill} d={path} fill={fill} />)}
      </Svg>
      <Ribbon style={{ marginTop: 3, left: `${start}%`, width: `${length}%` }} />
    </View>
  );
}
