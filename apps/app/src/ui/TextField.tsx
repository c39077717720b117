import {
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  type ComponentProps,
  type ComponentRef,
} from 'react';
import { Platform, TextInput } from 'react-native';
import { FieldNote, type Notes } from './FieldNote';
import { Stack } from './Stack';
import { Text } from './Text';
import { makeStyles, useColors } from './theme';
import { radius, space } from './tokens';
import { typography } from './typography';

interface Props extends ComponentProps<typeof TextInput>, Notes {
  label: string;
  /** Large, spaced characters, for a code. */
  code?: boolean;
}

export function TextField({ label, hint, error, code, style, autoFocus, ref, ...rest }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const noteId = useId();
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  useImperativeHandle(ref, () => input.current!);
  // On the web, a key typed before the input's own effects have run is left behind the caret: "amS".
  const focusesLate = autoFocus && Platform.OS === 'web';
  useEffect(() => void (focusesLate && input.current?.focus()), [focusesLate]);
  const described = {
    'aria-invalid': Boolean(error),
    'aria-describedby': error || hint ? noteId : undefined,
  };
  return (
    <Stack style={styles.field}>
      <Text aria-hidden variant="smallStrong">
        {label}
      </Text>
      <TextInput
        ref={input}
        autoFocus={autoFocus && !focusesLate}
        aria-label={label}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        {...described}
        {...rest}
        style={[
          code ? typography.title : typography.body,
          styles.input,
          code && styles.code,
          rest.multiline && styles.multiline,
          Boolean(error) && styles.invalid,
          style,
        ]}
      />
      <FieldNote id={noteId} hint={hint} error={error} />
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 6 },
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.m,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
    color: colors.text,
  },
  code: { textAlign: 'center', letterSpacing: 6 },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
}));
