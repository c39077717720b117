import { Chip } from '../../ui/Chip';
import { FieldNote } from '../../ui/FieldNote';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';

interface Props<Value> {
  label: string;
  hint?: string;
  options: readonly (readonly [Value, string])[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Choice<Value>({ label, hint, options, value, onChange }: Props<Value>) {
  return (
    <Stack gap="s">
      <Text aria-hidden variant="strong">
        {label}
      </Text>
      <Inline wrap role="radiogroup" aria-label={label}>
        {options.map(([option, name]) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Inline>
      <FieldNote hint={hint} />
    </Stack>
  );
}
