import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { HOLD_MS, type DragSurfaceProps } from './drag';

/** Reports a finger that holds and then drags. Until it has held, the list inside scrolls as usual. */
export function DragSurface({ drag, children }: DragSurfaceProps) {
  const pan = usePanGesture({
    activateAfterLongPress: HOLD_MS,
    maxPointers: 1,
    onActivate: ({ x, y }) => void drag.start({ x, y }),
    onUpdate: ({ x, y }) => drag.move({ x, y }),
    onDeactivate: ({ canceled }) => (canceled ? drag.cancel() : drag.end()),
  });
  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={styles.fill}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
