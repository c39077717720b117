import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { InvitePreview } from '@tripspan/core';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../trip/dates/useDateFormat';
import { Ribbon } from '../../trip/Ribbon';
import { StatusGlyph } from '../../trip/StatusGlyph';
import { EmptyState } from '../../ui/EmptyState';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';

const WEEK = [
  'unavailable',
  'unavailable',
  'maybe',
  'free',
  'free',
  'free',
  'unavailable',
] as const;
const TILE = 32;
const STEP = TILE + space.xs;

/** The trip behind a link. It has its full height before it has its words, so that nothing jumps. */
export function InviteCard({ preview }: { preview: InvitePreview | null }) {
  const { t } = useLingui();
  const format = useDateFormat();
  const first = preview ? format.day(preview.windowStart) : '';
  const last = preview ? format.day(preview.windowEnd) : '';
  const length = preview?.tripLength ?? 0;
  const members = preview?.memberCount ?? 0;
  return (
    <Stack gap="xl" style={styles.card}>
      <View aria-hidden>
        <Inline gap="xs">
          {WEEK.map((status, index) => (
            <StatusGlyph key={index} status={status} size={TILE} />
          ))}
        </Inline>
        <Ribbon style={styles.ribbon} />
      </View>
      <Stack gap="xs">
        <Text tone="secondary">{t`You’re invited to`}</Text>
        <Text level={1} variant="display">
          {preview?.name ?? t`a trip`}
        </Text>
        <Text tone="secondary">
          {preview
            ? t`${plural(length, { one: '# day', other: '# days' })} between ${first} and ${last}`
            : '\u00A0'}
        </Text>
        <Text variant="small" tone="secondary">
          {preview
            ? t`${plural(members, { one: '# person has joined', other: '# people have joined' })}`
            : '\u00A0'}
        </Text>
      </Stack>
    </Stack>
  );
}

export function DeadInvite({ children }: { children: ReactNode }) {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={Link2Off}
      title={t`This link no longer works`}
      message={t`The organiser may have replaced it, or it was cut short. Ask them for the invite link again.`}
    >
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.xl, paddingBottom: space.s },
  ribbon: { marginTop: space.xs, marginLeft: 3 * STEP, width: 3 * STEP - space.xs },
});
