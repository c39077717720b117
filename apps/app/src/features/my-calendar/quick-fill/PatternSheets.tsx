import { useLingui } from '@lingui/react/macro';
import {
  fillSpan,
  fillWeekdays,
  keepingFirmMarks,
  sharedSpan,
  type DayStatus,
  type MarkChange,
} from '@tripspan/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useClient } from '../../../state/useClient';
import { usePreferences } from '../../../state/usePreferences';
import { useDateFormat } from '../../../trip/dates/useDateFormat';
import { monthsOf, weekdaysFrom } from '../../../trip/month-grid/months';
import { STATUS_NAMES } from '../../../trip/status-names';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Sheet } from '../../../ui/Sheet';
import { Inline, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/tokens';
import { ownMarks } from '../own-marks';
import type { PageProps } from './page';

const STATUSES = ['unavailable', 'maybe', 'free'] as const;

interface Choice {
  label: string;
  /** Shown in place of the label, which is still spoken. */
  short?: string;
  fill: (status: MarkChange['status']) => MarkChange[];
}

export function WeekdaysSheet(page: PageProps) {
  const { t } = useLingui();
  const format = useDateFormat();
  const choices = weekdaysFrom(usePreferences().weekStart).map((weekday): Choice => ({
    label: format.weekday(weekday),
    short: format.weekday(weekday, 'short'),
    fill: (status) => fillWeekdays(page.markable, [weekday], status),
  }));
  return <PatternSheet {...page} title={t`Certain weekdays`} choices={choices} />;
}

export function MonthsSheet(page: PageProps) {
  const { t } = useLingui();
  const format = useDateFormat();
  const choices = monthsOf(page.markable).map((month): Choice => ({
    label: format.monthAndYear(month.start),
    fill: (status) => fillSpan(sharedSpan(month, page.markable)!, status),
  }));
  return <PatternSheet {...page} title={t`Whole months`} choices={choices} />;
}

function PatternSheet(props: PageProps & { title: string; choices: Choice[] }) {
  const { groupId, title, choices, onApply, onClose } = props;
  const { t } = useLingui();
  const { store } = useClient();
  const [picked, setPicked] = useState<readonly string[]>([]);
  const [status, setStatus] = useState<DayStatus>('unavailable');

  const toggle = (label: string) =>
    setPicked(picked.includes(label) ? picked.filter((one) => one !== label) : [...picked, label]);

  function apply() {
    const marks = ownMarks(store.getState(), groupId);
    const changes = choices
      .filter(({ label }) => picked.includes(label))
      .flatMap(({ fill }) => fill(status === 'free' ? null : status));
    if (marks) onApply(keepingFirmMarks(marks, changes));
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button grow label={t`Apply`} disabled={picked.length === 0} onPress={apply} />}
    >
      <Inline wrap gap="xs" role="group" aria-label={title}>
        {choices.map(({ label, short }) => (
          <Chip
            key={label}
            label={short ?? label}
            aria-label={label}
            style={short ? styles.weekday : styles.month}
            selected={picked.includes(label)}
            onPress={() => toggle(label)}
          />
        ))}
      </Inline>
      <Stack gap="s">
        <Text aria-hidden variant="smallStrong">{t`Mark as`}</Text>
        <Inline wrap role="radiogroup" aria-label={t`Mark as`}>
          {STATUSES.map((one) => (
            <Chip
              key={one}
              role="radio"
              label={t(STATUS_NAMES[one])}
              selected={one === status}
              onPress={() => setStatus(one)}
            />
          ))}
        </Inline>
        {status === 'maybe' && (
          <Text
            variant="small"
            tone="secondary"
          >{t`Days that you crossed out stay crossed out.`}</Text>
        )}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  weekday: { flexGrow: 1, maxWidth: '32%', paddingHorizontal: space.xs },
  month: { flexGrow: 1, minWidth: '45%' },
});
