import { useLingui } from '@lingui/react/macro';
import { Linking, StyleSheet } from 'react-native';
import { Text } from '../../../ui/Text';
import { radius, TOUCH_TARGET } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

const LICENCE = 'https://github.com/commenthol/date-holidays/blob/master/LICENSE';

/** The attribution that the data's licence asks for. */
export function HolidayCredit() {
  const { t } = useLingui();
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(LICENCE)} style={styles.credit}>
      <Text variant="caption" tone="secondary" style={styles.text}>
        {t`Holidays from date-holidays and Wikipedia, CC BY-SA 4.0`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  credit: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  text: { textDecorationLine: 'underline' },
});
