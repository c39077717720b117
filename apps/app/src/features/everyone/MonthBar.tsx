import { useLingui } from '@lingui/react/macro';
import type { Day } from '@tripspan/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { IconButton } from '../../ui/IconButton';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

interface Props {
  month: Day;
  atStart: boolean;
  atEnd: boolean;
  onPrevious: () => void;
  onNext: () => void;
}

export function MonthBar({ month, atStart, atEnd, onPrevious, onNext }: Props) {
  const { t } = useLingui();
  const format = useDateFormat();
  return (
    <Inline style={styles.bar}>
      <Stack grow>
        <Text level={2} variant="heading" aria-live="polite">
          {format.monthAndYear(month)}
        </Text>
      </Stack>
      {!(atStart && atEnd) && (
        <>
          <IconButton
            outlined
            label={t`Previous month`}
            icon={ChevronLeft}
            disabled={atStart}
            onPress={onPrevious}
          />
          <IconButton
            outlined
            label={t`Next month`}
            icon={ChevronRight}
            disabled={atEnd}
            onPress={onNext}
          />
        </>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 60, paddingHorizontal: space.l, paddingVertical: space.s },
});
