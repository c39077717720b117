import { View, type ViewProps } from 'react-native';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** Makes the whole card a button, which must then hold no other control. */
  onPress?: () => void;
  highlighted?: boolean;
  /** Greyed: it sits flat on the page. */
  muted?: boolean;
}

export function Card({ onPress, highlighted, muted, style, ...rest }: Props) {
  const styles = useStyles();
  const look = [styles.card, muted && styles.muted, highlighted && styles.highlighted, style];
  return onPress ? (
    <Touchable {...rest} onPress={onPress} style={look} hoverStyle={styles.hover} />
  ) : (
    <View {...rest} style={look} />
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    gap: space.s,
    padding: space.l,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  muted: { backgroundColor: colors.page },
  highlighted: { borderWidth: 2, padding: space.l - 1, borderColor: colors.accent },
  hover: { borderColor: colors.accent },
}));
