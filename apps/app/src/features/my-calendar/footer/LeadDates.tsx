import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../../trip/dates/useDateFormat';
import { Text } from '../../../ui/Text';
import { radius, TOUCH_TARGET } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { typefaces } from '../../../ui/typefaces';
import { useLead } from '../useLead';

const CAPTIONS = {
  confirmed: msg`The trip`,
  best: msg`Best so far`,
  closest: msg`Closest so far`,
};

export function LeadDates({ groupId, onPress }: { groupId: string; onPress: () => void }) {
  const { t } = useLingui();
  const format = useDateFormat();
  const lead = useLead(groupId);
  return (
    <Touchable onPress={onPress} style={styles.lead}>
      <Text variant="small" tone="secondary">
        {t(CAPTIONS[lead?.standing ?? 'best'])}
      </Text>
      <Text variant="strong">{lead ? format.spanWithWeekdays(lead) : t`No dates left`}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  lead: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: typefaces.scaled(130),
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    borderRadius: radius.tile,
  },
});
