import { parseInviteLink } from '@tripspan/core';

export type RouteParams = {
  Trips: undefined;
  NewTrip: undefined;
  Trip: { groupId: string };
  EditTrip: { groupId: string };
  Join: { code?: string; secret?: string } | undefined;
  Profile: undefined;
  AddSignIn: undefined;
};

export type AppRoute = {
  [Name in keyof RouteParams]: { name: Name; params?: RouteParams[Name] };
}[keyof RouteParams];

const FIXED_PATHS = {
  Trips: '/',
  NewTrip: '/trips/new',
  Join: '/join',
  Profile: '/profile',
  AddSignIn: '/sign-in',
} as const;

/** A path that leads nowhere leads to the list of trips. */
export function routeAt(path: string): AppRoute {
  const invite = parseInviteLink(path);
  if (invite)
    return { name: 'Join', params: { code: invite.code, secret: invite.secret ?? undefined } };

  const pathname = path.replace(/\/?([?#].*)?$/, '');
  const fixed = Object.entries(FIXED_PATHS).find(([, known]) => known === pathname);
  if (fixed) return { name: fixed[0] as keyof typeof FIXED_PATHS };
  if (pathname.startsWith('/join/')) return { name: 'Join' };

  const [, groupId, edit] = /^\/trips\/([\w-]+)(\/edit)?$/.exec(pathname) ?? [];
  return groupId ? { name: edit ? 'EditTrip' : 'Trip', params: { groupId } } : { name: 'Trips' };
}

/** An invite's secret stays in the fragment, which no server sees. */
export function pathOf({ name, params }: AppRoute): string {
  if (name === 'Trip') return `/trips/${params?.groupId}`;
  if (name === 'EditTrip') return `/trips/${params?.groupId}/edit`;
  if (name === 'Join' && params?.code) {
    return `/join/${params.code}${params.secret ? `#${params.secret}` : ''}`;
  }
  return FIXED_PATHS[name];
}
