import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { countPeople, dayInTheWay, shorterTrip } from '@tripspan/core';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useClient } from '../../state/useClient';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { useMembership } from '../../trip/useMembership';
import type { Ranking } from '../../trip/useRanking';
import { Banner } from '../../ui/Banner';
import { showToast } from '../../ui/toast';

/** The small changes that would let more people go. */
export function NearMisses({ ranking, onEdit }: { ranking: Ranking; onEdit: () => void }) {
  const { t } = useLingui();
  const client = useClient();
  const format = useDateFormat();
  const { snapshot, ranked, today } = ranking;
  const { me, isOwner } = useMembership(snapshot);
  if (snapshot.group.status === 'confirmed') return null;

  const inTheWay = me && dayInTheWay(snapshot, ranked, me.userId);
  const shorter = shorterTrip(snapshot, ranked, today);
  const day = inTheWay ? format.dayAndMonth(inTheWay.day) : '';
  const count = shorter?.availableCount ?? 0;

  function free(date: string) {
    const groupId = snapshot.group.id;
    const undo = client.marks.apply(groupId, [{ date, status: null }]);
    showToast({
      text: t`You’re now free on ${day}.`,
      action: { label: t`Undo`, onPress: () => client.marks.apply(groupId, undo) },
    });
  }

  return (
    <>
      {inTheWay && (
        <Banner
          icon={Lightbulb}
          text={t`Free ${day} and everyone can go`}
          detail={format.spanWithWeekdays(inTheWay.span)}
          action={{ label: t`Free it`, onPress: () => free(inTheWay.day) }}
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
          detail={format.spanWithWeekdays(shorter)}
          action={isOwner ? { label: t`Edit trip`, onPress: onEdit } : undefined}
        />
      )}
    </>
  );
}
