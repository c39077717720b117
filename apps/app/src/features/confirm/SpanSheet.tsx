import { useLingui } from '@lingui/react/macro';
import { confirmedSpanOf, spanCovers, windowOf, type Snapshot, type Span } from '@tripspan/core';
import { useWindowDimensions } from 'react-native';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { useHolidays } from '../../trip/dates/useHolidays';
import { turnoutOf } from '../../trip/turnout';
import { daysOff, factLine } from '../../trip/turnout-words';
import { TurnoutStrip } from '../../trip/TurnoutStrip';
import { useMembership } from '../../trip/useMembership';
import { Sheet } from '../../ui/Sheet';
import { space } from '../../ui/tokens';
import { AfterConfirming } from './AfterConfirming';
import { Attendees } from './Attendees';
import { ConfirmButton } from './ConfirmButton';
import { Hearts } from './Hearts';
import { Verdict } from './Verdict';

interface Props {
  snapshot: Snapshot;
  span: Span;
  onClose: () => void;
}

const WIDEST_STRIP = 486;

/** Who can go on a span: where the owner confirms it, and where everyone takes it away afterwards. */
export function SpanSheet({ snapshot, span, onClose }: Props) {
  const { t } = useLingui();
  const format = useDateFormat();
  const { width } = useWindowDimensions();
  const { isOwner } = useMembership(snapshot);
  const holidays = useHolidays(windowOf(snapshot.group));
  const turnout = turnoutOf(snapshot, span);
  const confirmed = confirmedSpanOf(snapshot.group);
  const isConfirmed = confirmed?.start === span.start && confirmed.end === span.end;
  const { availableCount, peopleCount } = turnout;
  const { minHeadcount } = snapshot.group;

  // An edit can move the window away from an open sheet, and nobody's marks are known outside it.
  if (!spanCovers(windowOf(snapshot.group), span)) {
    return (
      <Sheet title={format.spanWithWeekdays(span)} onClose={onClose}>
        <Verdict snapshot={snapshot} turnout={turnout} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={format.spanWithWeekdays(span)}
      subtitle={factLine(
        t`${availableCount} of ${peopleCount} can go`,
        t`at least ${minHeadcount}`,
        daysOff(span, holidays),
      )}
      onClose={onClose}
      footer={isOwner && !isConfirmed && <ConfirmButton {...{ snapshot, span }} onDone={onClose} />}
    >
      <TurnoutStrip turnout={turnout} width={Math.min(width - 2 * space.l, WIDEST_STRIP)} />
      {isConfirmed ? (
        <AfterConfirming group={snapshot.group} span={span} />
      ) : (
        <>
          <Verdict snapshot={snapshot} turnout={turnout} />
          <Hearts snapshot={snapshot} turnout={turnout} />
        </>
      )}
      <Attendees snapshot={snapshot} turnout={turnout} />
    </Sheet>
  );
}
