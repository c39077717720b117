import './fonts/fonts.css';
import type { Typefaces } from './typefaces';

/** Only rem follows a browser's text size. React Native's types know no units, its web renderer does. */
function inRem(points: number, mostGrowth?: number): number {
  const rem = `${points / 16}rem`;
  return (mostGrowth ? `min(${rem}, ${points * mostGrowth}px)` : rem) as unknown as number;
}

export const typefaces: Typefaces = {
  title: { fontFamily: 'Fraunces-SemiBold, Georgia, serif' },
  body: { fontFamily: 'var(--body-face)', fontVariant: ['tabular-nums'] },
  textSize: inRem,
  scaled: inRem,
};
