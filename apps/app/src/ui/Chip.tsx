import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, TOUCH_TARGET } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children' | 'role'> {
  label: string;
  selected: boolean;
  /** `radio` for one of several, inside a `radiogroup`. */
  role?: 'checkbox' | 'radio';
  icon?: Glyph;
}

/** A pill that is on or off. */
export function Chip({ label, selected, role = 'checkbox', icon, style, ...rest }: Props) {
  const styles = useStyles();
  const tone = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      {...rest}
      role={role}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      hoverStyle={styles.hover}
    >
      {icon && <Icon glyph={icon} tone={tone} size={16} />}
      <Text variant="smallStrong" tone={tone} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  hover: { borderColor: colors.accent },
  label: { flexShrink: 1 },
}));
