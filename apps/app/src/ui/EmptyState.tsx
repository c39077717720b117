import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Inline } from './Stack';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface Props {
  title: string;
  /** What to do next. */
  message: string;
  icon?: Glyph;
  picture?: ReactNode;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ title, message, icon, picture, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      {picture}
      {icon && (
        <View style={styles.tile}>
          <Icon glyph={icon} tone="accent" size={30} />
        </View>
      )}
      <Text level={2} variant="title" centered>
        {title}
      </Text>
      <Text tone="secondary" centered style={styles.message}>
        {message}
      </Text>
      {children && (
        <Inline wrap style={styles.actions}>
          {children}
        </Inline>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
  tile: { padding: space.l, borderRadius: radius.card, backgroundColor: colors.free },
  message: { maxWidth: 380 },
  actions: { justifyContent: 'center', marginTop: space.s },
}));
