import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useClientState } from '../../state/useClient';
import { MissingGroup } from '../../trip/MissingGroup';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { useTextScale } from '../../ui/useTextScale';

interface Props {
  groupId: string;
  onBack: () => void;
  /** Shown, like the children, once the group is there. */
  header: ReactNode;
  children: ReactNode;
}

/** The least room, at the usual text size, in which each tab is usable. */
const TABS_HEIGHT = 420;

export function GroupScreen({ groupId, onBack, header, children }: Props) {
  const { t } = useLingui();
  const minHeight = TABS_HEIGHT * useTextScale();
  const isLoaded = useClientState(({ groups }) => Boolean(groups[groupId]?.snapshot));
  const listedName = useClientState(
    ({ list }) => list.groups?.find(({ id }) => id === groupId)?.name,
  );
  return isLoaded ? (
    <Screen wide scroll={false}>
      {/* With large text or on a phone held sideways, the header scrolls away to make room. */}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {header}
        <View style={[styles.tabs, { minHeight }]}>{children}</View>
      </ScrollView>
    </Screen>
  ) : (
    <Screen wide header={<Header title={listedName ?? t`Trip`} onBack={onBack} />}>
      <MissingGroup groupId={groupId} onBack={onBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // Its own height counts for nothing, so that the lists inside do their own scrolling.
  tabs: { flexGrow: 1, height: 0 },
});
