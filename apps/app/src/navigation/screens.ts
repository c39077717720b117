import { lazyPart } from '../state/lazy-part';
import { routeAt, type AppRoute } from './paths';

export const SignInScreen = lazyPart(
  async () => (await import('../features/sign-in/SignInScreen')).SignInScreen,
);
export const ProfileSetupScreen = lazyPart(
  async () => (await import('../features/profile/ProfileSetupScreen')).ProfileSetupScreen,
);
export const ProfileScreen = lazyPart(
  async () => (await import('../features/profile/ProfileScreen')).ProfileScreen,
);
export const TripsScreen = lazyPart(
  async () => (await import('../features/trips/TripsScreen')).TripsScreen,
);
export const TripFormScreen = lazyPart(
  async () => (await import('../features/trip-form/TripFormScreen')).TripFormScreen,
);
export const JoinScreen = lazyPart(
  async () => (await import('../features/join/JoinScreen')).JoinScreen,
);
export const InviteScreen = lazyPart(
  async () => (await import('../features/join/InviteScreen')).InviteScreen,
);

const NEEDED_AT: Record<AppRoute['name'], { prefetch: () => void }[]> = {
  Trips: [TripsScreen],
  NewTrip: [TripFormScreen],
  // Every visit leads to a trip, so its screen comes with the app.
  Trip: [],
  EditTrip: [TripFormScreen],
  Join: [InviteScreen, JoinScreen],
  Profile: [ProfileScreen],
  AddSignIn: [SignInScreen],
};

/** Fetches the first screen's code while the device's stored data is still being read. */
export function prefetchScreensAt(path: string): void {
  for (const screen of NEEDED_AT[routeAt(path).name]) screen.prefetch();
}
