import { StyleSheet, type TextStyle } from 'react-native';
import { typefaces } from './typefaces';

const { title, body, scaled } = typefaces;

const type = (
  face: TextStyle,
  size: number,
  line: number,
  fontWeight?: TextStyle['fontWeight'],
) => ({
  ...face,
  fontSize: scaled(size),
  lineHeight: scaled(line),
  fontWeight,
});

export const typography = StyleSheet.create({
  display: type(title, 32, 40),
  title: type(title, 24, 30),
  heading: type(title, 19, 25),
  body: type(body, 16, 22),
  strong: type(body, 16, 22, '600'),
  small: type(body, 14, 19),
  smallStrong: type(body, 14, 19, '600'),
  caption: type(body, 12, 16),
  captionStrong: type(body, 12, 16, '600'),
});
