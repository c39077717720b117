import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { countPeople, dayInTheWay, shorterTrip, type Span } from '@tripspan/core';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { turnoutOf } from '../../trip/turnout';
import { factLine, notAnswered } from '../../trip/turnout-words';
import { useBulkChange } from '../../trip/useBulkChange';
import { useMembership } from '../../trip/useMembership';
import type { Ranking } from '../../trip/useRanking';
import { Banner } from '../../ui/Banner';

/** The small changes that would let more people go. */
export function NearMisses({ ranking, onEdit }: { ranking: Ranking; onEdit: () => void }) {
  const { t } = useLingui();
  const format = useDateFormat();
  const { snapshot, ranked, today } = ranking;
  const change = useBulkChange(snapshot.group.id);
  const { me, isOwner } = useMembership(snapshot);
  if (snapshot.group.status === 'confirmed') return null;

  const inTheWay = me && dayInTheWay(snapshot, ranked, me.userId);
  const shorter = shorterTrip(snapshot, ranked, today);
  const day = inTheWay ? format.dayAndMonth(inTheWay.day) : '';
  const count = shorter?.availableCount ?? 0;
  const detailOf = (span: Span) =>
    factLine(format.spanWithWeekdays(span), notAnswered(turnoutOf(snapshot, span).silentCount));

  return (
    <>
      {inTheWay && (
        <Banner
          icon={Lightbulb}
          text={t`Free ${day} and everyone can go`}
          detail={detailOf(inTheWay.span)}
          action={{
            label: t`Free it`,
            onPress: () => change([{ date: inTheWay.day, status: null }]),
          }}
        />
      )}
      {shorter && (
        <Banner
          icon={Lightbulb}
          text={
            count === countPeople(snapshot.members)
              ? plural(count, {
                  one: 'One day shorter and you can go',
                  other: 'One day shorter and all # can go',
                })
              : plural(count, {
                  one: 'One day shorter and # can go',
                  other: 'One day shorter and # can go',
                })
          }
          detail={detailOf(shorter)}
          action={isOwner ? { label: t`Edit trip`, onPress: onEdit } : undefined}
        />
      )}
    </>
  );
}
