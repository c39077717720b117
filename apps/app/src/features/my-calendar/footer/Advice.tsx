import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { addDays, dayInTheWay, sharedSpan, type Day, type Span } from '@tripspan/core';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import Pointer from 'lucide-react-native/icons/pointer';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useClientState, useOnline, useUser } from '../../../state/useClient';
import { useDateFormat } from '../../../trip/dates/useDateFormat';
import { useRanking } from '../../../trip/useRanking';
import { ownMember } from '../own-marks';
import { useBulkChange } from '../../../trip/useBulkChange';
import { Strip } from './Strip';

interface Props {
  groupId: string;
  markable: Span | null;
}

/** The one thing that is most worth saying just now. */
export function Advice({ groupId, markable }: Props) {
  const { t } = useLingui();
  const format = useDateFormat();
  const change = useBulkChange(groupId);
  const online = useOnline();
  const unsent = useClientState(({ groups }) => (online ? 0 : (groups[groupId]?.unsentCount ?? 0)));
  const isAnswered = useClientState((state) => ownMember(state, groupId)?.answered);
  const answeredFor = useClientState((state) => ownMember(state, groupId)?.answeredFor);
  const blockingDay = useDayInTheWay(groupId);

  if (!markable) return <Strip icon={Lock} text={t`These days have passed.`} />;

  if (unsent > 0) {
    const text = t`${plural(unsent, {
      one: '# change saved here. It goes out when you’re back online.',
      other: '# changes saved here. They go out when you’re back online.',
    })}`;
    return <Strip icon={CloudUpload} text={text} />;
  }

  if (!online)
    return <Strip icon={CloudUpload} text={t`Days that you mark are sent when you’re back.`} />;

  const added = answeredFor && !isAnswered ? spansOutside(markable, answeredFor) : [];
  if (added.length > 0) {
    const dates = added.map((span) => format.span(span)).join(', ');
    const text = t`New days: ${dates}. Cross out any you can’t go, then tap I’m done.`;
    return <Strip isNews icon={CalendarPlus} text={text} />;
  }

  if (blockingDay) {
    const day = format.dayAndMonth(blockingDay);
    const free = () => change([{ date: blockingDay, status: null }]);
    return (
      <Strip
        isNews
        icon={Sparkles}
        text={t`Free ${day} and everyone can go`}
        action={{ label: t`Free it`, onPress: free }}
      />
    );
  }

  if (isAnswered) return null;
  return <Strip icon={Pointer} text={t`Tap the days you can’t go, or hold and drag.`} />;
}

function useDayInTheWay(groupId: string): Day | null {
  const ranking = useRanking(groupId);
  const userId = useUser()?.id;
  if (!userId || ranking?.snapshot.group.status !== 'planning') return null;
  return dayInTheWay(ranking.snapshot, ranking.ranked, userId)?.day ?? null;
}

/** The parts of `span` that lie before and after `inner`. */
function spansOutside(span: Span, inner: Span): Span[] {
  return [
    sharedSpan(span, { start: span.start, end: addDays(inner.start, -1) }),
    sharedSpan(span, { start: addDays(inner.end, 1), end: span.end }),
  ].filter((part) => part !== null);
}
