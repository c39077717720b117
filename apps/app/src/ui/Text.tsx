import { Text as NativeText, type TextProps } from 'react-native';
import { makeStyles } from './theme';
import { MOST_GROWTH, typography } from './typography';

export type Tone = 'text' | 'secondary' | 'accent' | 'onAccent' | 'danger' | 'page';

interface Props extends TextProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  /** Makes the text a heading of this level. */
  level?: 1 | 2 | 3;
  centered?: boolean;
}

export function Text({ variant = 'body', tone = 'text', level, centered, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...rest}
      style={[typography[variant], styles[tone], centered && styles.centered, style]}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  text: { color: colors.text },
  secondary: { color: colors.secondary },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  danger: { color: colors.danger },
  page: { color: colors.page },
  centered: { textAlign: 'center' },
}));
