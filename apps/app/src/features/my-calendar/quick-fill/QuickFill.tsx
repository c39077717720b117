import { useLingui } from '@lingui/react/macro';
import { fillSpan, fillWeekdays, type MarkChange, type Span, type Weekday } from '@tripspan/core';
import { msg } from '@lingui/core/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import FileUp from 'lucide-react-native/icons/file-up';
import Flag from 'lucide-react-native/icons/flag';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { lazyPart } from '../../../state/lazy-part';
import { Button } from '../../../ui/Button';
import { Row, RowGroup } from '../../../ui/Row';
import { Sheet } from '../../../ui/Sheet';
import { Inline } from '../../../ui/Stack';
import { hideToast } from '../../../ui/toast';
import { HolidaySheet } from '../holidays/HolidaySheet';
import type { Brush } from '../painting/brush';
import { useBulkChange } from '../../../trip/useBulkChange';
import { CopySheet } from './CopySheet';
import { MonthsSheet, WeekdaysSheet } from './PatternSheets';

const ImportSheet = lazyPart(async () => (await import('../import/ImportSheet')).ImportSheet, {
  quietly: true,
});

const PAGES = {
  weekdays: WeekdaysSheet,
  months: MonthsSheet,
  copy: CopySheet,
  import: ImportSheet,
  holidays: HolidaySheet,
};

const PRESETS = [
  { label: msg`Weekends only`, never: [1, 2, 3, 4, 5] satisfies Weekday[] },
  { label: msg`Never Monday to Thursday`, never: [1, 2, 3, 4] satisfies Weekday[] },
  { label: msg`Never at weekends`, never: [6, 7] satisfies Weekday[] },
];

interface Props {
  groupId: string;
  markable: Span;
  brush: Brush;
  onOpenParty: () => void;
  onClose: () => void;
}

/** The ways to answer for many days at once. */
export function QuickFill({ groupId, markable, brush, onOpenParty, onClose }: Props) {
  const { t } = useLingui();
  const change = useBulkChange(groupId);
  const [page, setPage] = useState<keyof typeof PAGES | null>(null);

  function leaveFor(action: () => void) {
    brush.cancel();
    // An earlier toast would cover what the footer says next.
    hideToast();
    onClose();
    action();
  }
  const apply = (changes: readonly MarkChange[]) => leaveFor(() => change(changes));

  if (page) {
    const Page = PAGES[page];
    return <Page groupId={groupId} markable={markable} onApply={apply} onClose={onClose} />;
  }

  return (
    <Sheet
      title={t`Quick fill`}
      subtitle={t`Many days at once. You can undo it.`}
      onClose={onClose}
    >
      <Inline wrap>
        {PRESETS.map(({ label, never }) => (
          <Button
            key={label.id}
            kind="pill"
            label={t(label)}
            onPress={() => apply(fillWeekdays(markable, never, 'unavailable'))}
          />
        ))}
      </Inline>
      <RowGroup>
        <Row
          icon={CalendarCheck}
          label={t`I can only do these days`}
          onPress={() => leaveFor(brush.pickOnlyDays)}
        />
        <Row
          icon={CalendarRange}
          label={t`A range of days`}
          onPress={() => leaveFor(brush.pickRange)}
        />
        <Row icon={Repeat} label={t`Certain weekdays`} onPress={() => setPage('weekdays')} />
        <Row icon={CalendarDays} label={t`Whole months`} onPress={() => setPage('months')} />
      </RowGroup>
      <RowGroup>
        <Row icon={FileUp} label={t`Import from my calendar`} onPress={() => setPage('import')} />
        <Row icon={Copy} label={t`Copy from another trip`} onPress={() => setPage('copy')} />
      </RowGroup>
      <RowGroup>
        <Row icon={Flag} label={t`Public holidays`} onPress={() => setPage('holidays')} />
        <Row icon={Users} label={t`Party size and note`} onPress={() => leaveFor(onOpenParty)} />
        <Row
          destructive
          icon={Eraser}
          label={t`Clear all`}
          onPress={() => apply(fillSpan(markable, null))}
        />
      </RowGroup>
    </Sheet>
  );
}
