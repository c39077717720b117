import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text, type Tone } from './Text';
import { makeStyles, useColors } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { typefaces } from './typefaces';

const TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  danger: 'onAccent',
  /** A small pill for a side action. */
  pill: 'text',
  /** Text alone. */
  plain: 'accent',
} satisfies Record<string, Tone>;

interface Props extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  pending?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  pending,
  disabled,
  grow,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const tone = disabled ? 'secondary' : TONES[kind];
  const solid = kind === 'primary' || kind === 'danger';
  return (
    <Touchable
      {...rest}
      aria-busy={pending}
      disabled={disabled}
      onPress={() => pending || onPress()}
      style={[
        styles.button,
        styles[kind],
        disabled && kind !== 'plain' && styles.disabled,
        grow && styles.grow,
        style,
      ]}
      hoverStyle={solid ? styles.solidHover : styles.hover}
    >
      {pending ? (
        <ActivityIndicator aria-hidden size="small" color={colors[tone]} />
      ) : (
        icon && <Icon glyph={icon} tone={tone} size={18} />
      )}
      <Text
        variant={kind === 'pill' ? 'smallStrong' : 'strong'}
        tone={tone}
        centered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.card, borderColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  pill: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    gap: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    borderColor: colors.line,
  },
  plain: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, paddingHorizontal: space.s },
  disabled: { backgroundColor: colors.line, borderColor: colors.line },
  hover: { backgroundColor: colors.hover },
  solidHover: { opacity: 0.92 },
  grow: { flexGrow: 1, flexBasis: typefaces.scaled(120) },
  label: { flexShrink: 1 },
}));
