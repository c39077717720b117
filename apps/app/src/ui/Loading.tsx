import { useLingui } from '@lingui/react/macro';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors } from './theme';
import { space } from './tokens';

export function Loading() {
  const { t } = useLingui();
  return (
    <ActivityIndicator
      aria-label={t`Loading`}
      size="large"
      color={useColors().accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
