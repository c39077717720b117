import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useId } from 'react';
import { TextInput } from 'react-native';
import { FieldNote, type Notes } from './FieldNote';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, TOUCH_TARGET } from './tokens';
import { typefaces } from './typefaces';
import { typography } from './typography';

interface Props extends Notes {
  label: string;
  /** The buttons keep to `min` and `max`. A typed number may not, and an empty field is 0. */
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange, hint, error }: Props) {
  const { t } = useLingui();
  const styles = useStyles();
  const noteId = useId();
  const step = (by: number) => onChange(Math.min(max, Math.max(min, value + by)));
  const described = {
    'aria-invalid': Boolean(error),
    'aria-describedby': error || hint ? noteId : undefined,
  };
  return (
    <Inline wrap spread>
      <Stack style={styles.words}>
        <Text aria-hidden variant="strong">
          {label}
        </Text>
        <FieldNote id={noteId} hint={hint} error={error} />
      </Stack>
      <Inline gap="xs">
        <IconButton
          outlined
          label={t`Decrease ${label}`}
          icon={Minus}
          disabled={value <= min}
          onPress={() => step(-1)}
        />
        <TextInput
          aria-label={label}
          {...described}
          inputMode="numeric"
          selectTextOnFocus
          maxLength={3}
          value={value === 0 ? '' : String(value)}
          onChangeText={(typed) => onChange(Number(typed.replace(/\D/g, '')))}
          style={[typography.strong, styles.input, Boolean(error) && styles.invalid]}
        />
        <IconButton
          outlined
          label={t`Increase ${label}`}
          icon={Plus}
          disabled={value >= max}
          onPress={() => step(1)}
        />
      </Inline>
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  words: { flexGrow: 1, flexShrink: 1, flexBasis: typefaces.scaled(120) },
  input: {
    width: typefaces.scaled(54),
    minHeight: TOUCH_TARGET,
    padding: 0,
    textAlign: 'center',
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
  },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
}));
