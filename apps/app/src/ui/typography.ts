import { StyleSheet, type TextStyle } from 'react-native';
import { typefaces } from './typefaces';

const { title, body, textSize } = typefaces;

/** Large titles grow less than the text under them, as a phone's own do, so that words stay whole. */
export const MOST_GROWTH: Partial<Record<string, number>> = { display: 1.35, title: 1.6 };

const type = (
  face: TextStyle,
  size: number,
  line: number,
  fontWeight?: TextStyle['fontWeight'],
  mostGrowth?: number,
) => ({
  ...face,
  fontSize: textSize(size, mostGrowth),
  lineHeight: textSize(line, mostGrowth),
  fontWeight,
});

export const typography = StyleSheet.create({
  display: type(title, 32, 40, undefined, MOST_GROWTH.display),
  title: type(title, 24, 30, undefined, MOST_GROWTH.title),
  heading: type(title, 19, 25),
  body: type(body, 16, 22),
  strong: type(body, 16, 22, '600'),
  small: type(body, 14, 19),
  smallStrong: type(body, 14, 19, '600'),
  caption: type(body, 12, 16),
  captionStrong: type(body, 12, 16, '600'),
});
