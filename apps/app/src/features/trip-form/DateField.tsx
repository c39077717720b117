import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { FieldNote, type Notes } from '../../ui/FieldNote';
import { Icon } from '../../ui/Icon';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { makeStyles } from '../../ui/theme';
import { radius, space } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

interface Props extends Notes {
  label: string;
  value: string;
  onPress: () => void;
}

/** Looks like a text field, and opens a calendar. */
export function DateField({ label, value, hint, error, onPress }: Props) {
  const styles = useStyles();
  return (
    <Stack style={styles.field}>
      <Text aria-hidden variant="smallStrong">
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        <Text style={styles.value}>{value}</Text>
        <Icon glyph={CalendarDays} tone="accent" />
      </Touchable>
      <FieldNote hint={hint} error={error} />
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: 14,
    paddingVertical: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
  value: { flex: 1 },
}));
