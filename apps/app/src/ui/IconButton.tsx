import { Icon, type Glyph } from './Icon';
import type { Tone } from './Text';
import { makeStyles } from './theme';
import { radius, TOUCH_TARGET } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: Glyph;
  tone?: Tone;
  filled?: boolean;
  outlined?: boolean;
}

export function IconButton({
  label,
  icon,
  tone = 'text',
  filled,
  outlined,
  style,
  ...rest
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      aria-label={label}
      style={[styles.button, outlined && styles.outlined, style]}
      hoverStyle={styles.hover}
    >
      <Icon
        glyph={icon}
        tone={rest.disabled ? 'secondary' : tone}
        size={outlined ? 20 : 22}
        filled={filled}
      />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  outlined: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  hover: { backgroundColor: colors.hover },
}));
