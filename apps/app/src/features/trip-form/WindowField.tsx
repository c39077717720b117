import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { LIMITS, spanFrom, spanLength, windowOf, type Span } from '@tripspan/core';
import { useState } from 'react';
import { useToday } from '../../state/useClient';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { DatePicker } from '../../trip/month-grid/DatePicker';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { DateField } from './DateField';
import type { FieldsProps } from './draft';

export function WindowField({ draft, errors, onChange }: FieldsProps) {
  const { t } = useLingui();
  const format = useDateFormat();
  const [isPicking, setPicking] = useState(false);
  const window = windowOf(draft);
  const days = spanLength(window);
  return (
    <>
      <DateField
        label={t`Date window`}
        value={format.spanWithWeekdays(window)}
        hint={t`${plural(days, {
          one: 'The trip falls on this day.',
          other: 'The trip falls somewhere in these # days.',
        })}`}
        error={errors.windowEnd ?? errors.windowStart}
        onPress={() => setPicking(true)}
      />
      {isPicking && (
        <WindowSheet
          initial={window}
          onClose={() => setPicking(false)}
          onPick={({ start, end }) => {
            onChange({ windowStart: start, windowEnd: end });
            setPicking(false);
          }}
        />
      )}
    </>
  );
}

interface SheetProps {
  initial: Span;
  onPick: (window: Span) => void;
  onClose: () => void;
}

function WindowSheet({ initial, onPick, onClose }: SheetProps) {
  const { t } = useLingui();
  const format = useDateFormat();
  const today = useToday();
  const [{ span, complete }, setPicked] = useState({ span: initial, complete: true });
  const dates = format.spanWithWeekdays(span);
  return (
    <Sheet
      title={t`Date window`}
      subtitle={complete ? t`Tap its first day, then its last.` : t`Now tap the last day.`}
      onClose={onClose}
      footer={<Button grow label={t`Use ${dates}`} onPress={() => onPick(span)} />}
    >
      <DatePicker
        mode="range"
        value={span}
        // A window that has begun may keep its first day.
        min={initial.start < today ? initial.start : today}
        max={complete ? undefined : spanFrom(span.start, LIMITS.windowDays).end}
        onChange={(span, complete) => setPicked({ span, complete })}
      />
    </Sheet>
  );
}
