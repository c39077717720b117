import { useLingui } from '@lingui/react/macro';
import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Platform } from 'react-native';
import { links } from '../platform/links';
import { Broken } from '../state/Broken';
import { useClient } from '../state/useClient';
import { useColors } from '../ui/theme';
import { useReducedMotion } from '../ui/useReducedMotion';
import { pathOf, routeAt, type AppRoute, type RouteParams } from './paths';
import {
  AddSignInRoute,
  EditTripRoute,
  JoinRoute,
  NewTripRoute,
  ProfileRoute,
  TripRoute,
  TripsRoute,
} from './routes';
import { useClientEvents } from './useClientEvents';

const Stack = createNativeStackNavigator<RouteParams>();
const navigator = createNavigationContainerRef<RouteParams>();
const IS_WEB = Platform.OS === 'web';

/** A phone's back gesture needs the list underneath. A browser would only have to download it. */
function stateAt(path: string): { routes: AppRoute[] } {
  const route = routeAt(path);
  return { routes: IS_WEB || route.name === 'Trips' ? [route] : [{ name: 'Trips' }, route] };
}

/** Keeps a browser's address and history in step. Links come in through `links` on every platform. */
const addressBar: LinkingOptions<RouteParams> = {
  enabled: IS_WEB,
  prefixes: [],
  getStateFromPath: stateAt,
  getPathFromState: ({ routes, index = routes.length - 1 }) => pathOf(routes[index] as AppRoute),
};

const documentTitle = {
  formatter: (options?: { title?: string }) =>
    options?.title ? `${options.title} · Tripspan` : 'Tripspan',
};

const isShowing = (path: string) =>
  navigator.isReady() && pathOf(navigator.getCurrentRoute() as AppRoute) === path;

function open(path: string): void {
  if (!isShowing(path)) navigator.reset(stateAt(path));
}

const tripPath = (groupId: string) => pathOf({ name: 'Trip', params: { groupId } });

function BrokenScreen({ resetErrorBoundary }: FallbackProps) {
  return <Broken onRetry={() => resetErrorBoundary()} />;
}

/** A screen that fails leaves the others, and the sending of marks, alive. */
const screenLayout = ({ children }: { children: ReactElement }) => (
  <ErrorBoundary FallbackComponent={BrokenScreen}>{children}</ErrorBoundary>
);

export function Navigation({ initialPath }: { initialPath: string | null }) {
  const { t } = useLingui();
  const { store } = useClient();
  const { page } = useColors();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page],
  );

  useEffect(() => links.onPath(open), []);
  useEffect(
    // After signing out in Profile, whoever comes next starts from their own list. A sign-in that
    // ends anywhere else has expired, and its user wants to go on where they were.
    () =>
      store.subscribe(({ user }, before) => {
        if (before.user && !user && isShowing(pathOf({ name: 'Profile' }))) open('/');
      }),
    [store],
  );
  useClientEvents({
    isOpen: (groupId) => isShowing(tripPath(groupId)),
    open: (groupId) => open(tripPath(groupId)),
  });

  return (
    <NavigationContainer
      ref={navigator}
      initialState={stateAt(initialPath ?? '/')}
      linking={addressBar}
      {...{ theme, documentTitle }}
    >
      <Stack.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false, animation }}
      >
        <Stack.Screen name="Trips" component={TripsRoute} />
        <Stack.Screen name="NewTrip" component={NewTripRoute} options={{ title: t`New trip` }} />
        {/* A swipe from anywhere but the edge belongs to the grids. */}
        <Stack.Screen
          name="Trip"
          component={TripRoute}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="EditTrip" component={EditTripRoute} options={{ title: t`Edit trip` }} />
        <Stack.Screen name="Join" component={JoinRoute} options={{ title: t`Join a trip` }} />
        <Stack.Screen name="Profile" component={ProfileRoute} options={{ title: t`Profile` }} />
        <Stack.Screen
          name="AddSignIn"
          component={AddSignInRoute}
          options={{ title: t`Add a sign-in` }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
