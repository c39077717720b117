import { LegendList } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import type { GroupSummary } from '@tripspan/core';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useToday } from '../../state/useClient';
import { Text } from '../../ui/Text';
import { PAGE_WIDTH, space } from '../../ui/tokens';
import { useTextScale } from '../../ui/useTextScale';
import { TripCard } from './TripCard';
import { tripRows } from './trip-rows';

interface Props {
  trips: readonly GroupSummary[];
  refreshing: boolean;
  onRefresh: () => void;
  onOpen: (groupId: string) => void;
}

const NARROWEST_CARD = 330;

export function TripList({ trips, refreshing, onRefresh, onOpen }: Props) {
  const { t } = useLingui();
  const today = useToday();
  const screen = useWindowDimensions();
  const width = Math.min(screen.width, PAGE_WIDTH);
  const room = width - 2 * space.l + space.m;
  const perRow = Math.max(1, Math.floor(room / (NARROWEST_CARD * useTextScale())));
  const rows = useMemo(() => tripRows(trips, today, perRow), [trips, today, perRow]);
  const cardWidth = room / perRow - space.m;

  return (
    <LegendList
      {...{ refreshing, onRefresh }}
      recycleItems
      data={rows}
      extraData={cardWidth}
      keyExtractor={(_, index) => String(index)}
      maintainVisibleContentPosition={false}
      estimatedItemSize={150}
      estimatedListSize={{ width, height: screen.height }}
      style={styles.list}
      renderItem={({ item: { trips, isPast, startsPast } }) => (
        <View style={styles.item}>
          {startsPast && (
            <Text level={2} variant="heading" tone="secondary" style={styles.past}>
              {t`Past`}
            </Text>
          )}
          <View style={styles.row}>
            {Array.from({ length: perRow }, (_, column) => (
              <View key={column} style={styles.cell}>
                {trips[column] && (
                  <TripCard {...{ isPast, onOpen }} trip={trips[column]} width={cardWidth} />
                )}
              </View>
            ))}
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  item: { paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.s },
  past: { paddingVertical: space.m },
  row: { flexDirection: 'row', gap: space.m },
  cell: { flex: 1, minWidth: 0, flexDirection: 'row' },
});
