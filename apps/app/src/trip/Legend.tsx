import { useLingui } from '@lingui/react/macro';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Inline } from '../ui/Stack';
import { Text } from '../ui/Text';
import { space } from '../ui/tokens';
import { STATUS_NAMES } from './status-names';
import { StatusGlyph } from './StatusGlyph';

const MARKS = ['free', 'unavailable', 'maybe'] as const;

export function Legend({ silent, style }: { silent?: boolean; style?: StyleProp<ViewStyle> }) {
  const { t } = useLingui();
  return (
    <Inline aria-hidden wrap style={[styles.legend, style]}>
      {(silent ? [...MARKS, 'silent' as const] : MARKS).map((status) => (
        <Inline key={status} style={styles.entry}>
          <StatusGlyph status={status} size={16} />
          <Text variant="caption" tone="secondary">
            {t(STATUS_NAMES[status])}
          </Text>
        </Inline>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  legend: { flexShrink: 1, columnGap: 10, rowGap: space.xs },
  entry: { gap: 5 },
});
