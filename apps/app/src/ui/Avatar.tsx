import { View } from 'react-native';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius } from './tokens';

interface Props {
  initial: string;
  size?: number;
  /** An outline, for someone who is not there yet. */
  dashed?: boolean;
  /** Names it as a picture, where no words stand beside it. */
  label?: string;
}

export function Avatar({ initial, size = 32, dashed, label }: Props) {
  const styles = useStyles();
  return (
    <View
      {...(label ? { role: 'img', 'aria-label': label } : { 'aria-hidden': true })}
      style={[styles.avatar, dashed && styles.dashed, { minWidth: size, minHeight: size }]}
    >
      <Text variant={size > 36 ? 'strong' : 'smallStrong'} tone={dashed ? 'secondary' : 'accent'}>
        {initial}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.free,
  },
  dashed: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.notAnswered,
    backgroundColor: 'transparent',
  },
}));
