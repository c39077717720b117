import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';
import { typefaces } from './typefaces';

interface Props {
  text: string;
  kind?: 'info' | 'warning' | 'danger';
  icon?: Glyph;
  action?: { label: string; onPress: () => void; pending?: boolean };
  style?: StyleProp<ViewStyle>;
}

/** A line that stays for as long as it is true. */
export function Banner({ text, kind = 'info', icon, action, style }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.banner, styles[kind], style]}>
      <Inline style={styles.words}>
        {icon && <Icon glyph={icon} size={18} />}
        <Text role="status" variant="small" style={styles.text}>
          {text}
        </Text>
      </Inline>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: TOUCH_TARGET,
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderRadius: radius.control,
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: typefaces.scaled(170),
    paddingVertical: space.m,
    paddingRight: space.s,
  },
  text: { flex: 1 },
  info: { backgroundColor: colors.free },
  warning: { backgroundColor: colors.warningFill },
  danger: { backgroundColor: colors.dangerFill },
}));
