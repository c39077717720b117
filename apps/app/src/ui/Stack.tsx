import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that is left, and lets its text wrap. */
  grow?: boolean;
}

/** Children one above the other. */
export function Stack({ gap, grow, style, ...rest }: Props) {
  return <View {...rest} style={[gap && gaps[gap], grow && styles.grow, style]} />;
}

/** Children side by side. With `wrap` they move to a new line when the text is large. */
export function Inline({
  gap = 's',
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[styles.inline, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const gaps = StyleSheet.create({
  xs: { gap: space.xs },
  s: { gap: space.s },
  m: { gap: space.m },
  l: { gap: space.l },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
