import { useFocusEffect } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, useEffect, useState } from 'react';
import { useClient, useUser } from '../state/useClient';
import { useSnapshot } from '../state/useGroup';
import { GroupRoute } from './GroupRoute';
import type { RouteParams } from './paths';
import {
  InviteScreen,
  JoinScreen,
  ProfileScreen,
  SignInScreen,
  TripFormScreen,
  TripsScreen,
} from './screens';
import { SignedIn } from './SignedIn';

type Props<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function TripsRoute({ navigation }: Props<'Trips'>) {
  const client = useClient();
  const userId = useUser()?.id;
  useFocusEffect(
    useCallback(() => {
      if (userId) void client.groups.refreshList();
    }, [client, userId]),
  );
  return (
    <SignedIn>
      <TripsScreen
        onOpen={(groupId) => navigation.navigate('Trip', { groupId })}
        onCreate={() => navigation.navigate('NewTrip')}
        onJoin={() => navigation.navigate('Join')}
        onProfile={() => navigation.navigate('Profile')}
        onAddSignIn={() => navigation.navigate('AddSignIn')}
      />
    </SignedIn>
  );
}

// `popTo` goes back to a screen or, when a link was opened without it, takes this one's place.

export function TripRoute({ navigation, route }: Props<'Trip'>) {
  const { groupId } = route.params;
  const title = useSnapshot(groupId, ({ group }) => group.name) ?? undefined;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const onEdit = useCallback(
    () => navigation.navigate('EditTrip', { groupId }),
    [navigation, groupId],
  );
  const toTrips = () => navigation.popTo('Trips');
  return (
    <SignedIn>
      <GroupRoute
        key={groupId}
        {...{ groupId, onEdit }}
        onBack={toTrips}
        onGone={toTrips}
        onAddSignIn={() => navigation.navigate('AddSignIn')}
      />
    </SignedIn>
  );
}

export function NewTripRoute({ navigation }: Props<'NewTrip'>) {
  return (
    <SignedIn>
      <TripFormScreen
        onSaved={(groupId) => navigation.replace('Trip', { groupId })}
        onBack={() => navigation.popTo('Trips')}
      />
    </SignedIn>
  );
}

export function EditTripRoute({ navigation, route }: Props<'EditTrip'>) {
  const { groupId } = route.params;
  const toTrip = () => navigation.popTo('Trip', { groupId });
  return (
    <SignedIn>
      <TripFormScreen groupId={groupId} onSaved={toTrip} onBack={toTrip} />
    </SignedIn>
  );
}

export function JoinRoute({ navigation, route }: Props<'Join'>) {
  const { code, secret } = route.params ?? {};
  const user = useUser();
  // Decided once: joining as a guest signs the user in before it is over.
  const [asGuest, setAsGuest] = useState(user === null);
  const onJoined = (groupId: string) => navigation.replace('Trip', { groupId });

  const hasAccount = user !== null && user.authProvider !== 'guest';
  if (asGuest && !hasAccount && code && secret) {
    return <InviteScreen {...{ code, secret, onJoined }} onSignIn={() => setAsGuest(false)} />;
  }
  return (
    <SignedIn onBack={secret ? () => setAsGuest(true) : undefined}>
      <JoinScreen {...{ code, secret, onJoined }} onBack={() => navigation.popTo('Trips')} />
    </SignedIn>
  );
}

export function ProfileRoute({ navigation }: Props<'Profile'>) {
  return (
    <SignedIn>
      <ProfileScreen
        onBack={() => navigation.popTo('Trips')}
        onAddSignIn={() => navigation.navigate('AddSignIn')}
      />
    </SignedIn>
  );
}

export function AddSignInRoute({ navigation }: Props<'AddSignIn'>) {
  const provider = useUser()?.authProvider;
  const hasSignIn = provider !== undefined && provider !== 'guest';
  const leave = useCallback(
    () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Trips')),
    [navigation],
  );
  useEffect(() => {
    if (hasSignIn) leave();
  }, [hasSignIn, leave]);
  return <SignInScreen onBack={leave} />;
}
