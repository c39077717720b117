import { View } from 'react-native';
import { FieldNote } from './FieldNote';
import { Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space, TOUCH_TARGET } from './tokens';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, hint, value, disabled, onChange }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack grow>
        <Text variant="strong" tone={disabled ? 'secondary' : 'text'}>
          {label}
        </Text>
        <FieldNote hint={hint} />
      </Stack>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    minHeight: TOUCH_TARGET,
    borderRadius: radius.tile,
  },
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.onAccent },
}));
