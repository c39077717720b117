import type { TextStyle } from 'react-native';

export interface Typefaces {
  title: TextStyle;
  body: TextStyle;
  /** A size in points that follows the user's text size setting. */
  scaled: (points: number) => number;
}

export const typefaces: Typefaces = {
  title: { fontFamily: 'Fraunces-SemiBold' },
  body: { fontVariant: ['tabular-nums'] },
  scaled: (points) => points,
};
