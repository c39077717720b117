import {
  daysBetween,
  spanHas,
  statusAt,
  type Day,
  type DayStatus,
  type Holiday,
} from '@tripspan/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useClientState } from '../../../state/useClient';
import { ownMember } from '../own-marks';
import { isUnderStroke, previewOf } from '../painting/brush';
import { useCalendar } from './calendar-context';

export interface DayLook {
  day: Day;
  place: 'markable' | 'past' | 'outside';
  /** The brush's preview, if it has one, else the day's mark. */
  status: DayStatus;
  holiday: string | undefined;
  /** Added to the window since "I'm done". */
  isNew: boolean;
  isUnderStroke: boolean;
}

/** How some consecutive days look. The caller renders only when one of them changes. */
export function useDayLooks(days: readonly Day[], holidays: readonly Holiday[]): DayLook[] {
  const { groupId, window, markable, answeredFor, brush } = useCalendar();
  const offset = daysBetween(window.start, days[0]!);
  const [from, to] = [Math.max(0, offset), Math.max(0, offset + days.length)];
  const marks = useClientState((state) => ownMember(state, groupId)?.days.slice(from, to) ?? '');
  const previews = useStore(
    brush.store,
    useShallow((state) => days.map((day) => previewOf(state, day))),
  );
  const underStroke = useStore(
    brush.store,
    useShallow((state) => days.map((day) => isUnderStroke(state, day))),
  );

  return days.map((day, index) => {
    const isMarkable = markable !== null && spanHas(markable, day);
    return {
      day,
      place: isMarkable ? 'markable' : spanHas(window, day) ? 'past' : 'outside',
      status: (isMarkable ? previews[index] : null) ?? statusAt(marks, offset + index - from),
      holiday: holidays.find(({ date }) => date === day)?.name,
      isNew: isMarkable && answeredFor !== null && !spanHas(answeredFor, day),
      isUnderStroke: underStroke[index]!,
    };
  });
}
