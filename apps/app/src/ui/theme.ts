import { createContext, use } from 'react';
import { StyleSheet, type ImageStyle, type TextStyle, type ViewStyle } from 'react-native';
import { palettes, type Colors, type Scheme } from './tokens';

/** Provide it once, at the root: `<SchemeContext value="dark">`. */
export const SchemeContext = createContext<Scheme>('light');

export function useColors(): Colors {
  return palettes[use(SchemeContext)];
}

/** Returns a hook for styles that are built once per scheme, so that they keep their identity. */
export function makeStyles<const Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (scheme: Scheme) =>
    (built[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return stylesFor(use(SchemeContext));
  };
}
