/** Writes every icon and launch picture of the three apps: `node scripts/artwork/draw.ts`. */
import { Resvg } from '@resvg/resvg-js';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';
import { calendar, icon, preview, scaled, silhouette, svg } from './pictures.ts';

const APP = path.resolve(import.meta.dirname, '../../apps/app');
const WEB = 'web/public';
const IOS = 'ios/Tripspan/Images.xcassets';
const ANDROID = 'android/app/src/main/res';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

function write(file: string, content: string | Buffer): void {
  const target = path.join(APP, file);
  mkdirSync(path.dirname(target), { recursive: true });
  writeFileSync(target, content);
}

/** The App Store refuses an icon with an alpha channel, even an opaque one. */
function draw(file: string, picture: string, width: number, { opaque = false } = {}): void {
  const font = { loadSystemFonts: false, fontFiles: [`${APP}/assets/fonts/Fraunces-SemiBold.ttf`] };
  const png = new Resvg(picture, { font, fitTo: { mode: 'width', value: width } }).render().asPng();
  write(file, opaque ? PNG.sync.write(PNG.sync.read(png), { colorType: 2 }) : png);
}

const rounded = svg(icon(22));
const square = svg(icon(0));

write(`${WEB}/icon.svg`, rounded);
draw(`${WEB}/icon-192.png`, rounded, 192);
draw(`${WEB}/icon-512.png`, rounded, 512);
draw(`${WEB}/icon-maskable-512.png`, svg(icon(0, 0.82)), 512);
draw(`${WEB}/apple-touch-icon.png`, square, 180, { opaque: true });
draw(`${WEB}/preview.png`, preview, 1200, { opaque: true });

draw(`${IOS}/AppIcon.appiconset/icon.png`, square, 1024, { opaque: true });
for (const scale of [2, 3]) {
  draw(`${IOS}/LaunchMark.imageset/mark@${scale}x.png`, rounded, 96 * scale);
}

// A launcher may crop an adaptive icon to the circle of 66 dp in its 108.
const adaptive = (body: string) => svg(scaled(0.62, body));
for (const [density, scale] of Object.entries(DENSITIES)) {
  const launcher = `${ANDROID}/mipmap-${density}/ic_launcher`;
  draw(`${launcher}.png`, rounded, 48 * scale);
  draw(`${launcher}_round.png`, svg(icon(50, 0.9)), 48 * scale);
  draw(`${launcher}_foreground.png`, adaptive(calendar), 108 * scale);
  draw(`${launcher}_monochrome.png`, adaptive(silhouette), 108 * scale);
  draw(
    `${ANDROID}/drawable-${density}/ic_notification.png`,
    svg(scaled(1.2, silhouette)),
    24 * scale,
  );
  draw(`${ANDROID}/drawable-${density}/launch_mark.png`, rounded, 96 * scale);
}
