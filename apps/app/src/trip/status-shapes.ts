import type { DayStatus } from '@tripspan/core';

/** What a tile can show: a day's status, or that a free day is only assumed to be. */
export type TileStatus = DayStatus | 'silent';

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** One path for each of a drawing's inks, however many tiles it has. */
export type TilePaths = Record<TileStatus | 'cross' | 'corner', string>;

export function roundedBox({ x, y, width, height }: Box, radius: number): string {
  const r = Math.min(radius, width / 2, height / 2);
  const turn = (dx: number, dy: number) => `a${r} ${r} 0 0 1 ${dx * r} ${dy * r}`;
  const across = width - 2 * r;
  const down = height - 2 * r;
  return `M${x + r} ${y}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}z`;
}

export function tilePaths(
  statuses: readonly TileStatus[],
  boxAt: (index: number) => Box,
  radius: number,
): TilePaths {
  const paths = { free: '', maybe: '', unavailable: '', silent: '', cross: '', corner: '' };
  statuses.forEach((status, index) => {
    const box = boxAt(index);
    const { x, y, width, height } = box;
    const outlined = status === 'maybe' || status === 'silent';
    // A stroke straddles its path, so an outlined tile is drawn half a point inside its box.
    const inside = { x: x + 0.5, y: y + 0.5, width: width - 1, height: height - 1 };
    paths[status] += roundedBox(outlined ? inside : box, radius);

    const size = Math.min(width, height) < 24 ? 6 : 8;
    const from = `M${x + (width - size) / 2} ${y + (height - size) / 2}`;
    if (status === 'maybe') paths.corner += `${from}h${size}v${size}z`;
    if (status === 'unavailable')
      paths.cross += `${from}l${size} ${size}m0 ${-size}l${-size} ${size}`;
  });
  return paths;
}
