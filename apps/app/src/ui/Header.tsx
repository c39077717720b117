import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './IconButton';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { space } from './tokens';

interface Props {
  title: string;
  onBack?: () => void;
  /** Buttons at the far end. */
  children?: ReactNode;
}

export function Header({ title, onBack, children }: Props) {
  const { t } = useLingui();
  return (
    <Inline gap="xs" style={[styles.header, onBack && styles.withBack]}>
      {onBack && <IconButton label={t`Back`} icon={ChevronLeft} onPress={onBack} />}
      <Stack grow>
        <Text level={1} variant={onBack ? 'title' : 'display'} numberOfLines={2}>
          {title}
        </Text>
      </Stack>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.s },
  withBack: { paddingLeft: space.xs },
});
