import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Group } from '@tripspan/core';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Platform, StyleSheet } from 'react-native';
import { useAction } from '../../state/useAction';
import { useOnline } from '../../state/useClient';
import { useSnapshot } from '../../state/useGroup';
import { invitationText, share } from '../../trip/sharing';
import { StatusBadge } from '../../trip/StatusBadge';
import { factLine } from '../../trip/turnout-words';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { space, TOUCH_TARGET } from '../../ui/tokens';
import { typefaces } from '../../ui/typefaces';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { useIsWide } from '../../ui/useIsWide';

interface Props {
  groupId: string;
  onBack: () => void;
  onInvite: () => void;
  onMenu: () => void;
}

/** The characters that fit beside the buttons on a phone. */
const ROOM_FOR_LARGE_NAME = 12;

export function GroupHeader({ groupId, onBack, onInvite, onMenu }: Props) {
  const { t } = useLingui();
  const group = useSnapshot(groupId, ({ group }) => group);
  const memberCount = useSnapshot(groupId, ({ members }) => members.length) ?? 0;
  const answeredCount =
    useSnapshot(groupId, ({ members }) => members.filter(({ answered }) => answered).length) ?? 0;
  const online = useOnline();
  const isWide = useIsWide();
  const isRoomy = !useIsNarrow();
  if (!group) return null;
  const { name, status, tripLength, minHeadcount } = group;

  return (
    <Stack style={styles.header}>
      <Inline wrap style={styles.top}>
        <Inline style={styles.title}>
          <IconButton label={t`Back`} icon={ChevronLeft} onPress={onBack} />
          <Stack grow>
            <Text
              level={1}
              variant={name.length > ROOM_FOR_LARGE_NAME && !isWide ? 'heading' : 'title'}
              numberOfLines={2}
            >
              {name}
            </Text>
          </Stack>
        </Inline>
        <Inline style={styles.buttons}>
          <CodeButton group={group} onInvite={onInvite} />
          <IconButton label={t`Trip menu`} icon={Ellipsis} onPress={onMenu} />
        </Inline>
      </Inline>
      <Inline wrap style={[styles.summary, isRoomy && styles.underTitle]}>
        <StatusBadge status={status} />
        <Stack style={styles.facts}>
          <Text variant="caption" tone="secondary" style={!online && styles.unseen}>
            {factLine(
              plural(tripLength, { one: '# day', other: '# days' }),
              t`at least ${minHeadcount}`,
              t`${answeredCount} of ${memberCount} answered`,
            )}
          </Text>
          {/* Over the facts, since a banner that came and went would move the days under a finger. */}
          {!online && (
            <Inline role="status" style={StyleSheet.absoluteFill}>
              <Badge kind="warning" icon={WifiOff} label={t`You're offline`} />
            </Inline>
          )}
        </Stack>
      </Inline>
    </Stack>
  );
}

/** A phone goes straight to its share sheet. A browser may have none, and gets the invite sheet. */
function CodeButton({ group, onInvite }: { group: Group; onInvite: () => void }) {
  const { t } = useLingui();
  const sharing = useAction(() => share(invitationText(group)));
  const { inviteCode } = group;
  return (
    <Button
      kind="pill"
      label={inviteCode}
      aria-label={t`Share invite code ${inviteCode}`}
      icon={ArrowUpRight}
      onPress={Platform.OS === 'web' ? onInvite : () => sharing.run()}
      style={styles.code}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.s, paddingHorizontal: space.xs, gap: 2 },
  top: { justifyContent: 'flex-end', rowGap: 0 },
  title: { gap: 0, flexGrow: 1, flexShrink: 1, flexBasis: typefaces.scaled(130) },
  buttons: { gap: 0 },
  code: { flexDirection: 'row-reverse', gap: 2, paddingRight: 10 },
  summary: { paddingLeft: space.m, paddingRight: space.xs, rowGap: 2 },
  underTitle: { paddingLeft: TOUCH_TARGET },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: typefaces.scaled(170) },
  unseen: { opacity: 0 },
});
