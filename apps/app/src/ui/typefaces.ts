import { PixelRatio, type TextStyle } from 'react-native';

export interface Typefaces {
  title: TextStyle;
  body: TextStyle;
  /** A font size or line height in points, which follows the user's text size setting. */
  textSize: (points: number, mostGrowth?: number) => number;
  /** Room for text, which follows that setting too. */
  scaled: (points: number) => number;
}

export const typefaces: Typefaces = {
  title: { fontFamily: 'Fraunces-SemiBold' },
  body: { fontVariant: ['tabular-nums'] },
  // A phone scales text by itself, but not the boxes around it.
  textSize: (points) => points,
  scaled: (points) => points * PixelRatio.getFontScale(),
};
