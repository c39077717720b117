import { useLingui } from '@lingui/react/macro';
import { markableSpan, type Span } from '@tripspan/core';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { lazyPart } from '../../state/lazy-part';
import { useClientState, useToday } from '../../state/useClient';
import { Legend } from '../../trip/Legend';
import { Button } from '../../ui/Button';
import { Inline } from '../../ui/Stack';
import { space, TOUCH_TARGET } from '../../ui/tokens';
import { typefaces } from '../../ui/typefaces';
import type { CalendarMemory } from './calendar-memory';
import { CalendarFooter } from './footer/CalendarFooter';
import { CalendarGrid } from './grid/CalendarGrid';
import { RibbonContext } from './grid/MonthRibbon';
import { useBrush } from './painting/useBrush';
import { useLead } from './useLead';

const QuickFill = lazyPart(async () => (await import('./quick-fill/QuickFill')).QuickFill, {
  quietly: true,
});

interface Props {
  groupId: string;
  width: number;
  memory: CalendarMemory;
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

function Pane(props: Props & { window: Span }) {
  const { groupId, window, width, memory, onOpenParty, onOpenBest } = props;
  const { t } = useLingui();
  const today = useToday();
  const markable = useMemo(() => markableSpan(window, today), [window, today]);
  const brush = useBrush(groupId, markable, memory.brushStore);
  const [isFilling, setFilling] = useState(false);

  return (
    <>
      <ScrollView contentContainerStyle={styles.pane}>
        <Inline wrap spread style={styles.toolbar}>
          <Legend style={styles.legend} />
          {markable && (
            <Button
              kind="pill"
              label={t`Quick fill`}
              onPressIn={QuickFill.prefetch}
              onPress={() => setFilling(true)}
            />
          )}
        </Inline>
        <WithRibbon groupId={groupId}>
          <CalendarGrid {...{ groupId, window, width, markable, brush, memory }} />
        </WithRibbon>
        <CalendarFooter {...{ groupId, markable, brush, onOpenBest }} />
      </ScrollView>

      {isFilling && markable && (
        <QuickFill
          {...{ groupId, markable, brush, onOpenParty }}
          onClose={() => setFilling(false)}
        />
      )}
    </>
  );
}

function WithRibbon({ groupId, children }: { groupId: string; children: ReactNode }) {
  return <RibbonContext value={useLead(groupId)}>{children}</RibbonContext>;
}

const styles = StyleSheet.create({
  pane: { flexGrow: 1 },
  legend: { flexGrow: 1, flexBasis: typefaces.scaled(140) },
  toolbar: {
    minHeight: TOUCH_TARGET + space.m,
    paddingHorizontal: space.l,
    paddingTop: space.s,
    paddingBottom: space.xs,
  },
});
