import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { CompactMember } from '@tripspan/core';
import { memo, type Ref } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useUser } from '../../state/useClient';
import type { GridMetrics } from './grid-metrics';
import { MemberRow } from './MemberRow';
import { memberId } from './useGridFocus';

interface Props {
  ref: Ref<LegendListRef>;
  gridId: string;
  members: readonly CompactMember[];
  focusedRow: number | null;
  metrics: GridMetrics;
  onScroll: (y: number) => void;
  onPress: (userId: string) => void;
}

// In a browser the list would hide its scrollbar with a <style>, which the security policy refuses.
const IS_WEB = Platform.OS === 'web';
const NO_SCROLLBAR: object = IS_WEB ? { scrollbarWidth: 'none' } : {};

export const MemberNames = memo(function MemberNames(props: Props) {
  const { ref, gridId, members, focusedRow, metrics, onScroll, onPress } = props;
  const ownId = useUser()?.id;
  const { height } = useWindowDimensions();
  // Wherever an arrow key can lead has to exist already, or it could not take the focus.
  const row = focusedRow ?? 0;
  const reachable = [0, row - 1, row, row + 1, members.length - 1];
  return (
    <LegendList
      ref={ref}
      recycleItems
      tabIndex={-1}
      data={members}
      extraData={`${focusedRow} ${metrics.rowHeight}`}
      keyExtractor={({ userId }) => userId}
      getFixedItemSize={() => metrics.rowHeight}
      estimatedItemSize={metrics.rowHeight}
      estimatedListSize={{ width: metrics.nameWidth, height: height / 2 }}
      drawDistance={2 * metrics.rowHeight}
      alwaysRender={{ indices: reachable.filter((index) => index in members) }}
      maintainVisibleContentPosition={false}
      showsVerticalScrollIndicator={IS_WEB}
      bounces={false}
      onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
      style={[styles.list, NO_SCROLLBAR]}
      renderItem={({ item, index }) => (
        <MemberRow
          id={memberId(gridId, index)}
          member={item}
          isMe={item.userId === ownId}
          isTabStop={index === focusedRow}
          height={metrics.rowHeight}
          onPress={onPress}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({ list: { flex: 1 } });
