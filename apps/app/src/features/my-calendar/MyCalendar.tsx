import { useLingui } from '@lingui/react/macro';
import { markableSpan, type Span } from '@tripspan/core';
import { lazy, Suspense, useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useClientState, useToday } from '../../state/useClient';
import { Legend } from '../../trip/Legend';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/Stack';
import { space, TOUCH_TARGET } from '../../ui/tokens';
import { CalendarFooter } from './footer/CalendarFooter';
import { CalendarGrid } from './grid/CalendarGrid';
import { RibbonContext } from './grid/MonthRibbon';
import { useBrush } from './painting/useBrush';
import { useLead } from './useLead';

const QuickFill = lazy(async () => ({
  default: (await import('./quick-fill/QuickFill')).QuickFill,
}));

interface Props {
  groupId: string;
  onOpenParty: () => void;
  /** A tap on the best dates in the footer. */
  onOpenBest: () => void;
}

/** Where a member crosses out days. The group must be watched. */
export function MyCalendar(props: Props) {
  const { groupId } = props;
  const start = useClientState(({ groups }) => groups[groupId]?.snapshot?.group.windowStart);
  const end = useClientState(({ groups }) => groups[groupId]?.snapshot?.group.windowEnd);
  const window = useMemo(() => (start && end ? { start, end } : null), [start, end]);
  return window && <Pane {...props} window={window} />;
}

function Pane({ groupId, window, onOpenParty, onOpenBest }: Props & { window: Span }) {
  const { t } = useLingui();
  const today = useToday();
  const markable = useMemo(() => markableSpan(window, today), [window, today]);
  const brush = useBrush(groupId, markable);
  const [isFilling, setFilling] = useState(false);

  return (
    <>
      <ScrollView contentContainerStyle={styles.pane}>
        <Inline wrap spread style={styles.toolbar}>
          <Legend />
          {markable && (
            <Button kind="pill" label={t`Quick fill`} onPress={() => setFilling(true)} />
          )}
        </Inline>
        <WithRibbon groupId={groupId}>
          <CalendarGrid {...{ groupId, window, markable, brush }} />
        </WithRibbon>
        <CalendarFooter {...{ groupId, markable, brush, onOpenBest }} />
      </ScrollView>
      <Suspense>
        {isFilling && markable && (
          <QuickFill
            {...{ groupId, markable, brush, onOpenParty }}
            onClose={() => setFilling(false)}
          />
        )}
      </Suspense>
    </>
  );
}

function WithRibbon({ groupId, children }: { groupId: string; children: ReactNode }) {
  return <RibbonContext value={useLead(groupId)}>{children}</RibbonContext>;
}

const styles = StyleSheet.create({
  pane: { flexGrow: 1 },
  toolbar: {
    minHeight: TOUCH_TARGET + 2 * space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
});
