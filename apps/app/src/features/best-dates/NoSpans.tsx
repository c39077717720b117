import { useLingui } from '@lingui/react/macro';
import { rankCandidates } from '@tripspan/core';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { ScrollView, StyleSheet } from 'react-native';
import { useMembership } from '../../trip/useMembership';
import type { Ranking } from '../../trip/useRanking';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';

export function NoSpans({ ranking, onEdit }: { ranking: Ranking; onEdit: () => void }) {
  const { t } = useLingui();
  const { snapshot, today } = ranking;
  const { isOwner } = useMembership(snapshot);
  const onAnyWeekday = { ...snapshot, group: { ...snapshot.group, startWeekdays: null } };
  const cause =
    rankCandidates(onAnyWeekday, today).length > 0
      ? t`No span in the window starts on one of the chosen weekdays.`
      : t`Too few days of the window are left for a trip of this length.`;
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon={CalendarX}
        title={t`No dates fit the window`}
        message={isOwner ? cause : `${cause} ${t`The organiser can change that.`}`}
      >
        {isOwner && <Button kind="secondary" label={t`Edit trip`} onPress={onEdit} />}
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
