import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Inline } from './Stack';
import { makeStyles } from './theme';
import { space } from './tokens';

/** The bar at the foot of a screen, for its main actions. */
export function Footer({ children, maxWidth }: { children: ReactNode; maxWidth?: number }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: Math.max(bottom, space.m) }]}>
      <Inline wrap style={[styles.content, { maxWidth }]}>
        {children}
      </Inline>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    paddingTop: space.m,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  content: { width: '100%', alignSelf: 'center', paddingHorizontal: space.l },
}));
