import { useLingui } from '@lingui/react/macro';
import X from 'lucide-react-native/icons/x';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';
import { typefaces } from './typefaces';

interface Props {
  text: string;
  detail?: string;
  kind?: 'info' | 'warning' | 'danger';
  icon?: Glyph;
  action?: { label: string; onPress: () => void; pending?: boolean };
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A line that stays for as long as it is true. */
export function Banner({ text, detail, kind = 'info', icon, action, onDismiss, style }: Props) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View style={[styles.banner, styles[kind], style]}>
      <View style={styles.content}>
        <Inline style={styles.words}>
          {icon && <Icon glyph={icon} size={18} />}
          <Stack grow role="status">
            <Text variant={detail ? 'smallStrong' : 'small'}>{text}</Text>
            {detail ? (
              <Text variant="small" tone="secondary">
                {detail}
              </Text>
            ) : null}
          </Stack>
        </Inline>
        {action && <Button kind="plain" {...action} />}
      </View>
      {onDismiss && <IconButton label={t`Dismiss`} icon={X} tone="secondary" onPress={onDismiss} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    minHeight: TOUCH_TARGET,
    paddingLeft: space.m,
    paddingRight: space.xs,
    borderRadius: radius.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: typefaces.scaled(150),
    paddingVertical: space.m,
    paddingRight: space.s,
  },
  info: { backgroundColor: colors.free },
  warning: { backgroundColor: colors.warningFill },
  danger: { backgroundColor: colors.dangerFill },
}));
