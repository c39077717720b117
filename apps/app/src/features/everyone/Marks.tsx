import type { CompactMember, Day } from '@tripspan/core';
import { startTransition, useRef, useState, type Ref, type ComponentRef } from 'react';
import { ScrollView, View, type GestureResponderEvent } from 'react-native';
import { makeStyles } from '../../ui/theme';
import { BLOCK_COLUMNS, BLOCK_ROWS, blocksAround, type GridMetrics } from './grid-metrics';
import { MarksBlock } from './MarksBlock';

interface Props {
  ref: Ref<ComponentRef<typeof ScrollView>>;
  members: readonly CompactMember[];
  windowStart: Day;
  columnBlocks: readonly number[];
  /** Where the picked span lies. */
  band: { left: number; width: number } | undefined;
  height: number;
  metrics: GridMetrics;
  onHeight: (height: number) => void;
  onScroll: (y: number) => void;
  onTap: (column: number) => void;
}

/** A finger that has travelled further than this was scrolling, even if nothing could move. */
const TAP_SLOP = 10;

/** The drawing under the dates. Screen readers and the keyboard use the names and dates instead. */
export function Marks({
  ref,
  members,
  columnBlocks,
  band,
  height,
  onHeight,
  onScroll,
  onTap,
  ...grid
}: Props) {
  const styles = useStyles();
  const { columnWidth, rowHeight } = grid.metrics;
  const [firstBlock, setFirstBlock] = useState(0);
  const blockHeight = BLOCK_ROWS * rowHeight;
  const blockCount = Math.ceil(members.length / BLOCK_ROWS);

  const touched = useRef({ pageX: 0, pageY: 0 });
  function release({ nativeEvent: { pageX, pageY, locationX } }: GestureResponderEvent) {
    const travel = Math.hypot(pageX - touched.current.pageX, pageY - touched.current.pageY);
    if (travel < TAP_SLOP) onTap(Math.floor(locationX / columnWidth));
  }

  return (
    <ScrollView
      ref={ref}
      aria-hidden
      tabIndex={-1}
      testID="marks"
      nestedScrollEnabled
      bounces={false}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={1}
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        startTransition(() => setFirstBlock(Math.floor(contentOffset.y / blockHeight)));
        onScroll(contentOffset.y);
      }}
      style={styles.scroller}
    >
      <View
        onStartShouldSetResponder={() => true}
        onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
          touched.current = { pageX, pageY };
        }}
        onResponderRelease={release}
        style={[styles.surface, { height: members.length * rowHeight }]}
      >
        {band && <View style={[styles.band, band]} />}
        {blocksAround(firstBlock, height, blockHeight, blockCount).flatMap((row) =>
          columnBlocks.map((column) => (
            <MarksBlock
              key={`${row} ${column}`}
              {...grid}
              rows={members.slice(row * BLOCK_ROWS, (row + 1) * BLOCK_ROWS)}
              firstRow={row * BLOCK_ROWS}
              firstColumn={column * BLOCK_COLUMNS}
            />
          )),
        )}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  scroller: { flex: 1 },
  // On iOS a drawing takes touches whatever its style says, and reports them from its own corner.
  surface: { cursor: 'pointer', pointerEvents: 'box-only' },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: 9,
    borderWidth: 1,
    borderColor: colors.accent,
  },
}));
