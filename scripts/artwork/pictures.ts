/** Tripspan's mark, as SVG: a paper calendar with a day crossed out and a ribbon under the trip. */
import { palettes, type Colors } from '../../apps/app/src/ui/tokens.ts';

const { light } = palettes;
const TRIP_DAY = light.count[2]!;

export const svg = (body: string, width = 100, height = width) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${body}</svg>\n`;

const rect = (x: number, y: number, width: number, height: number, radius: number, fill: string) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

const cross = (x: number, y: number, size: number, color: string) =>
  `<path d="M${x} ${y}l${size} ${size}m0-${size}l-${size} ${size}" stroke="${color}" stroke-width="${size * 0.4}" stroke-linecap="round"/>`;

/** About the centre of the 100-unit square. */
export const scaled = (factor: number, body: string) =>
  `<g transform="translate(50 50) scale(${factor}) translate(-50 -50)">${body}</g>`;

const rings = (fill: string) => [33, 61].map((x) => rect(x, 13, 6, 15, 3, fill)).join('');

export const calendar =
  rect(16, 20, 68, 64, 11, light.page) +
  rings(light.maybe) +
  rect(23, 33, 16, 16, 4, light.unavailable) +
  cross(28, 38, 6, light.page) +
  [42, 61].map((x) => rect(x, 33, 16, 16, 4, light.count[1]!)).join('') +
  [23, 42, 61].map((x) => rect(x, 52, 16, 16, 4, TRIP_DAY)).join('') +
  rect(23, 72, 54, 5.5, 2.75, light.accent);

/** For places that keep only the shape: the status bar, and Android's themed icons. */
export const silhouette =
  `<rect x="18" y="22" width="64" height="60" rx="11" fill="none" stroke="#fff" stroke-width="7"/>` +
  rings('#fff') +
  cross(33, 39, 14, '#fff') +
  rect(30, 63, 40, 8, 4, '#fff');

/** The mark on its teal ground, whose corners are rounded by `radius` (50 is a circle). */
export const icon = (radius: number, markScale = 1) =>
  rect(0, 0, 100, 100, radius, light.accent) + scaled(markScale, calendar);

const MONTH = ['uu..uu.', 'u.mu...', '.......', '..u..mu'];

function day(status: string, x: number, y: number, colors: Colors): string {
  const tile = (fill: string) => rect(x, y, 58, 58, 14, fill);
  if (status === 'u') return tile(colors.unavailable) + cross(x + 21, y + 21, 16, colors.page);
  if (status !== 'm') return tile(colors.free);
  return `${tile(colors.maybe)}<path d="M${x + 32} ${y + 10}h16v16z" fill="${colors.maybeMark}"/>`;
}

const text = (y: number, size: number, fill: string, words: string) =>
  `<text x="80" y="${y}" font-family="Fraunces SemiBold" font-size="${size}" fill="${fill}">${words}</text>`;

/** What a chat app shows for any invite link. */
export const preview = svg(
  rect(0, 0, 1200, 630, 0, light.page) +
    `<g transform="translate(80 135) scale(1.1)">${icon(22)}</g>` +
    text(350, 96, light.text, 'Tripspan') +
    text(430, 40, light.secondary, 'Cross out the days') +
    text(482, 40, light.secondary, 'you can’t go.') +
    `<rect x="600" y="125" width="526" height="380" rx="32" fill="${light.card}" stroke="${light.line}" stroke-width="2"/>` +
    MONTH.flatMap((week, row) =>
      [...week].map((status, column) => day(status, 636 + column * 66, 163 + row * 82, light)),
    ).join('') +
    rect(702, 392, 322, 10, 5, light.accent),
  1200,
  630,
);
