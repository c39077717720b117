import { View } from 'react-native';
import { Text, type Tone } from './Text';
import { makeStyles } from './theme';
import { radius } from './tokens';

const TONES = {
  soft: 'accent',
  solid: 'onAccent',
  muted: 'secondary',
  warning: 'text',
} satisfies Record<string, Tone>;

export function Badge({ label, kind = 'soft' }: { label: string; kind?: keyof typeof TONES }) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[kind]]}>
      <Text variant="captionStrong" tone={TONES[kind]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: radius.control,
  },
  soft: { backgroundColor: colors.free },
  solid: { backgroundColor: colors.accent },
  muted: { backgroundColor: colors.hover },
  warning: { backgroundColor: colors.warningFill },
}));
