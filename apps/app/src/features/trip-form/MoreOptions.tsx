import { useLingui } from '@lingui/react/macro';
import type { Day, Weekday } from '@tripspan/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePreferences } from '../../state/usePreferences';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { DatePicker } from '../../trip/month-grid/DatePicker';
import { weekdaysFrom } from '../../trip/month-grid/months';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { FieldNote } from '../../ui/FieldNote';
import { Sheet } from '../../ui/Sheet';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Toggle } from '../../ui/Toggle';
import { space } from '../../ui/tokens';
import { DateField } from './DateField';
import type { FieldsProps } from './draft';

export function MoreOptions(props: FieldsProps) {
  const { t } = useLingui();
  const { draft, errors, onChange } = props;
  return (
    <Stack gap="xl">
      <StartWeekdays {...props} />
      <AnswerBy {...props} />
      <TextField
        multiline
        label={t`Friends you expect`}
        hint={t`One name a line. You’ll see who hasn’t joined yet.`}
        error={errors.expectedNames}
        value={draft.expectedNames}
        onChangeText={(expectedNames) => onChange({ expectedNames })}
        autoCapitalize="words"
      />
      <Toggle
        label={t`Allow guests`}
        hint={t`Anyone with the link can answer without signing in.`}
        value={draft.guestsAllowed}
        onChange={(guestsAllowed) => onChange({ guestsAllowed })}
      />
    </Stack>
  );
}

function StartWeekdays({ draft, errors, onChange }: FieldsProps) {
  const { t } = useLingui();
  const format = useDateFormat();
  const { weekStart } = usePreferences();
  const picked = draft.startWeekdays ?? [];
  const label = t`Start on`;

  function toggle(weekday: Weekday) {
    const next = weekdaysFrom(1).filter((one) => picked.includes(one) !== (one === weekday));
    onChange({ startWeekdays: next.length > 0 ? next : null });
  }

  return (
    <Stack gap="s">
      <Text aria-hidden variant="smallStrong">
        {label}
      </Text>
      <Inline wrap gap="xs" role="group" aria-label={label}>
        {weekdaysFrom(weekStart).map((weekday) => (
          <Chip
            key={weekday}
            label={format.weekday(weekday, 'short')}
            aria-label={format.weekday(weekday)}
            selected={picked.includes(weekday)}
            onPress={() => toggle(weekday)}
            style={styles.weekday}
          />
        ))}
      </Inline>
      <FieldNote
        hint={t`With none picked, the trip can start on any day.`}
        error={errors.startWeekdays}
      />
    </Stack>
  );
}

function AnswerBy({ draft, errors, onChange }: FieldsProps) {
  const { t } = useLingui();
  const format = useDateFormat();
  const [isPicking, setPicking] = useState(false);
  const label = t`Answer by`;

  function pick(answerBy: Day | null) {
    onChange({ answerBy });
    setPicking(false);
  }

  return (
    <>
      <DateField
        label={label}
        value={draft.answerBy ? format.dayWithWeekday(draft.answerBy) : t`No date`}
        hint={t`Those who haven’t answered get one reminder, the day before.`}
        error={errors.answerBy}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <Sheet
          title={label}
          onClose={() => setPicking(false)}
          footer={<Button grow kind="secondary" label={t`No date`} onPress={() => pick(null)} />}
        >
          <DatePicker mode="day" value={draft.answerBy} max={draft.windowEnd} onChange={pick} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  weekday: { flexGrow: 1, maxWidth: '32%', paddingHorizontal: space.xs },
});
