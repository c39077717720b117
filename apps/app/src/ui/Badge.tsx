import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Text, type Tone } from './Text';
import { makeStyles } from './theme';
import { radius } from './tokens';

const TONES = {
  soft: 'accent',
  solid: 'onAccent',
  muted: 'secondary',
  warning: 'text',
} satisfies Record<string, Tone>;

interface Props {
  label: string;
  kind?: keyof typeof TONES;
  icon?: Glyph;
}

export function Badge({ label, kind = 'soft', icon }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[kind]]}>
      {icon && <Icon glyph={icon} tone={TONES[kind]} size={14} />}
      <Text variant="captionStrong" tone={TONES[kind]} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  soft: { backgroundColor: colors.free },
  solid: { backgroundColor: colors.accent },
  muted: { backgroundColor: colors.hover },
  warning: { backgroundColor: colors.warningFill },
}));
