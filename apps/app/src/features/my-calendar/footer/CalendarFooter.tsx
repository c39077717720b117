import { useLingui } from '@lingui/react/macro';
import type { Span } from '@tripspan/core';
import Check from 'lucide-react-native/icons/check';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { haptics } from '../../../platform/haptics';
import { useClient, useClientState } from '../../../state/useClient';
import { Button } from '../../../ui/Button';
import { Footer } from '../../../ui/Footer';
import { hideToast, showToast } from '../../../ui/toast';
import { DOUBLE_TAP_MS } from '../../../ui/tokens';
import { ownMember } from '../own-marks';
import type { Brush } from '../painting/brush';
import { Advice } from './Advice';
import { LeadDates } from './LeadDates';
import { OnlyDaysFooter, RangeFooter } from './PickingFooters';

interface Props {
  groupId: string;
  markable: Span | null;
  brush: Brush;
  onOpenBest: () => void;
}

/** Everything that comes and goes is down here, so that the days never move under a finger. */
export function CalendarFooter({ groupId, markable, brush, onOpenBest }: Props) {
  const { t } = useLingui();
  const { marks } = useClient();
  const isAnswered = useClientState((state) => ownMember(state, groupId)?.answered ?? false);
  const isPickingRange = useStore(brush.store, ({ pickingRange }) => pickingRange);
  const isPickingDays = useStore(brush.store, ({ onlyDays }) => onlyDays !== null);
  const toggledAtMs = useRef(0);
  if (isPickingRange) return <RangeFooter brush={brush} />;
  if (isPickingDays) return <OnlyDaysFooter brush={brush} />;

  function toggleAnswer() {
    if (Math.abs(Date.now() - toggledAtMs.current) < DOUBLE_TAP_MS) return;
    toggledAtMs.current = Date.now();
    marks.setAnswered(groupId, !isAnswered);
    if (isAnswered) return hideToast();
    haptics.success();
    showToast({
      text: t`Your answer is in`,
      action: { label: t`Undo`, onPress: () => marks.setAnswered(groupId, false) },
    });
  }

  return (
    <>
      <Advice groupId={groupId} markable={markable} />
      <Footer>
        <LeadDates groupId={groupId} onPress={onOpenBest} />
        {markable && (
          <Button
            kind={isAnswered ? 'secondary' : 'primary'}
            icon={isAnswered ? Check : undefined}
            label={isAnswered ? t`Answered` : t`I’m done`}
            aria-label={isAnswered ? t`Answered. Take my answer back` : undefined}
            onPress={toggleAnswer}
            style={styles.answer}
          />
        )}
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ answer: { marginLeft: 'auto' } });
