import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Snapshot } from '@tripspan/core';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet } from 'react-native';
import { useAction } from '../../state/useAction';
import { useClient } from '../../state/useClient';
import { listMembers } from '../../trip/name-list';
import type { Turnout } from '../../trip/turnout';
import { useMembership } from '../../trip/useMembership';
import { Chip } from '../../ui/Chip';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { typefaces } from '../../ui/typefaces';

export function Hearts({ snapshot, turnout }: { snapshot: Snapshot; turnout: Turnout }) {
  const { t } = useLingui();
  const client = useClient();
  const { me } = useMembership(snapshot);
  const { heartedBy, start } = turnout;
  const isMine = heartedBy.some((member) => member === me);
  const heart = useAction((on: boolean) => client.members.setHeart(snapshot.group.id, start, on), {
    overlapping: true,
  });
  const names = listMembers(heartedBy);
  return (
    <Inline wrap gap="m">
      <Chip
        icon={Heart}
        label={t`I prefer these`}
        selected={isMine}
        onPress={() => heart.run(!isMine)}
      />
      <Text variant="small" tone="secondary" style={styles.names}>
        {names
          ? plural(heartedBy.length, {
              one: `${names} prefers these dates`,
              other: `${names} prefer these dates`,
            })
          : t`Hearts don’t change the ranking.`}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexShrink: 1, flexBasis: typefaces.scaled(120) },
});
