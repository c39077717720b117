import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';

/** `progress` runs from 0 to 1. */
export function ReadingProgress({ progress }: { progress: number }) {
  const { t } = useLingui();
  const styles = useStyles();
  const percent = Math.round(progress * 100);
  const label = t`Reading your calendar…`;
  return (
    <Stack gap="m" style={styles.stage}>
      <Text aria-hidden centered tone="secondary">
        {label}
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { paddingVertical: space.xxl },
  track: { borderRadius: radius.pill, backgroundColor: colors.line },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
