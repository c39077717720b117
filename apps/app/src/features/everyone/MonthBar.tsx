import { useLingui } from '@lingui/react/macro';
import type { Day, Group } from '@tripspan/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import { StyleSheet } from 'react-native';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { useCsvExport } from '../../trip/useCsvExport';
import { IconButton } from '../../ui/IconButton';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { typefaces } from '../../ui/typefaces';

interface Props {
  group: Group;
  month: Day;
  atStart: boolean;
  atEnd: boolean;
  onPrevious: () => void;
  onNext: () => void;
}

export function MonthBar({ group, month, atStart, atEnd, onPrevious, onNext }: Props) {
  const { t } = useLingui();
  const format = useDateFormat();
  const csv = useCsvExport(group);
  return (
    <Inline wrap gap="xs" style={styles.bar}>
      <Stack style={styles.title}>
        <Text level={2} variant="heading" aria-live="polite">
          {format.monthAndYear(month)}
        </Text>
      </Stack>
      <IconButton
        label={t`Export as CSV`}
        icon={Download}
        tone="secondary"
        onPress={() => csv.run()}
      />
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
  bar: {
    minHeight: 60,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    justifyContent: 'flex-end',
  },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: typefaces.scaled(130) },
});
