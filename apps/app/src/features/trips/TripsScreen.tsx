import { useLingui } from '@lingui/react/macro';
import { initialOf } from '@tripspan/core';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Platform, RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { OfflineBanner } from '../../state/OfflineBanner';
import { useAction } from '../../state/useAction';
import { useClient, useClientState, useOnline, useUser } from '../../state/useClient';
import { Avatar } from '../../ui/Avatar';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { IconButton } from '../../ui/IconButton';
import { Loading } from '../../ui/Loading';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { radius, space, TOUCH_TARGET } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { typefaces } from '../../ui/typefaces';
import { useIsWide } from '../../ui/useIsWide';
import { TripList } from './TripList';

interface Props {
  onOpen: (groupId: string) => void;
  onCreate: () => void;
  onJoin: () => void;
  onProfile: () => void;
  onAddSignIn: () => void;
}

export function TripsScreen({ onOpen, onCreate, onJoin, onProfile, onAddSignIn }: Props) {
  const { t } = useLingui();
  const client = useClient();
  const user = useUser();
  const online = useOnline();
  const isWide = useIsWide();
  const { groups, status } = useClientState(({ list }) => list);
  const refresh = useAction(() => client.groups.refreshList());
  const retry = { label: t`Retry`, pending: refresh.pending, onPress: () => refresh.run() };
  const isGuest = user?.authProvider === 'guest';
  const isEmpty = groups?.length === 0;

  const actions = !isGuest && (
    <>
      <Button
        grow={!isWide}
        kind="secondary"
        label={t`Join`}
        onPress={onJoin}
        style={styles.action}
      />
      <Button grow={!isWide} label={t`Create`} onPress={onCreate} style={styles.action} />
    </>
  );

  const header = (
    <>
      <Header title={t`Trips`}>
        {/* A browser has no pull to refresh. */}
        {Platform.OS === 'web' && (
          <IconButton
            label={t`Refresh`}
            icon={RefreshCw}
            tone="secondary"
            onPress={() => refresh.run()}
          />
        )}
        {isWide && !isEmpty && actions}
        <Touchable onPress={onProfile} style={styles.profile}>
          <Avatar
            initial={initialOf(user?.displayName ?? '')}
            size={TOUCH_TARGET}
            label={t`Profile`}
          />
        </Touchable>
      </Header>
      <OfflineBanner style={styles.banner} />
      {online && groups && status === 'failed' && (
        <Banner
          kind="warning"
          text={t`This list may be out of date.`}
          action={retry}
          style={styles.banner}
        />
      )}
    </>
  );

  const guestFooter = (
    <>
      <Text variant="small" tone="secondary" style={styles.guestText}>
        {groups?.some(({ ownerId }) => ownerId === user?.id)
          ? t`You organise a trip as a guest. Without a sign-in, it depends on this one device.`
          : t`You’re a guest. Sign in to keep your trips on any device, and to start your own.`}
      </Text>
      <Button grow={!isWide} label={t`Add a sign-in`} onPress={onAddSignIn} />
    </>
  );

  return (
    <Screen
      wide
      scroll={false}
      header={header}
      footer={isGuest ? guestFooter : !isWide && !isEmpty && actions}
    >
      {groups?.length ? (
        <TripList
          trips={groups}
          refreshing={refresh.pending}
          onRefresh={() => refresh.run()}
          onOpen={onOpen}
        />
      ) : (
        <ScrollView
          contentContainerStyle={styles.fill}
          refreshControl={
            <RefreshControl refreshing={refresh.pending} onRefresh={() => refresh.run()} />
          }
        >
          {isEmpty ? (
            <EmptyState
              icon={CalendarRange}
              title={t`No trips yet`}
              message={
                isGuest
                  ? t`Open a friend’s invite link to join their trip.`
                  : t`Start one and invite your friends, or enter the code that a friend sent you.`
              }
            >
              {actions}
            </EmptyState>
          ) : status === 'failed' || !online ? (
            <EmptyState
              icon={CircleAlert}
              title={t`Your trips didn’t load`}
              message={t`Nothing is lost. Check your connection and try again.`}
            >
              <Button {...retry} />
            </EmptyState>
          ) : (
            <Loading />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  action: { minWidth: typefaces.scaled(110) },
  profile: { marginLeft: space.xs, borderRadius: radius.pill },
  banner: { marginHorizontal: space.l, marginBottom: space.s },
  guestText: { flexGrow: 1, flexShrink: 1, flexBasis: typefaces.scaled(260) },
});
