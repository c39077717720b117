import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles } from '../ui/theme';
import { radius } from '../ui/tokens';

/** The line under a trip's days. The style places it and gives it its length. */
export function Ribbon({ style }: { style?: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  return <View aria-hidden style={[styles.ribbon, style]} />;
}

const useStyles = makeStyles((colors) => ({
  ribbon: {
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
