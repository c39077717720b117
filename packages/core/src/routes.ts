import type { Day, Span } from './days.ts';
import type { Locale } from './locales.ts';
import type {
  FullSnapshot,
  Group,
  GroupBasics,
  GroupOptions,
  GroupSettings,
  GroupSummary,
  Holiday,
  HolidayPlace,
  InvitePreview,
  MarkChange,
  Member,
  Provider,
  PushChannelName,
  ServerConfig,
  Snapshot,
  User,
} from './model.ts';

export interface ExchangeRequest {
  provider: Provider;
  token: string;
  /** Apple: the raw nonce whose hash the token carries, and the code that allows revoking. */
  nonce?: string;
  authorizationCode?: string;
  locale?: Locale;
}

export interface GuestRequest {
  inviteLink: string;
  displayName: string;
  /** A random secret, kept across retries so that they make no second guest. */
  requestId?: string;
  /** The user has said that they are not the member who already has this name. */
  allowSameName?: boolean;
  locale?: Locale;
}

export interface MarkBatch {
  membershipId: string;
  clientId: string;
  changes: (MarkChange & { seq: number })[];
  /** "I'm done" for a window, or null to take it back. It shares the marks' sequence. */
  answer?: { seq: number; window: Span | null };
}

export interface SignedIn {
  sessionToken: string;
  user: User;
}

export type NewGroup = GroupBasics & Partial<GroupOptions>;
export type ProfileChange = Partial<
  { displayName: string } & Pick<User, 'locale' | 'emailNotices'>
>;
export type MemberChange = Partial<Pick<Member, 'answered' | 'required' | 'partySize' | 'note'>>;

/** Answers with nothing to tell are `{}`, so that every JSON route answers JSON. */
export type Done = Record<string, never>;

export interface Versioned {
  version: number;
}

interface Shape {
  body?: unknown;
  query?: unknown;
  answer: unknown;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** `optional`: the route is open, and a guest's sign-in changes what it does. */
type Access = 'open' | 'optional' | 'user';

interface Route<Path extends string, Who extends Access, Types extends Shape> {
  method: Method;
  path: Path;
  access: Who;
  /** Carries types only. */
  types?: Types;
}

const route =
  <Path extends string, Who extends Access = 'user'>(method: Method, path: Path, access?: Who) =>
  <Types extends Shape>(): Route<Path, Who, Types> => ({
    method,
    path,
    access: (access ?? 'user') as Who,
  });

/** The whole API. It types the server's handlers and the client's calls, and yields OpenAPI. */
// prettier-ignore
export const routes = {
  config: route('GET', '/config', 'open')<{ answer: ServerConfig }>(),

  startEmail: route('POST', '/auth/email/start', 'open')<{ body: { email: string; locale?: Locale }; answer: Done }>(),
  verifyEmail: route('POST', '/auth/email/verify', 'open')<{ body: { email: string; code: string }; answer: { token: string } }>(),
  exchange: route('POST', '/auth/exchange', 'optional')<{ body: ExchangeRequest; answer: SignedIn }>(),
  joinAsGuest: route('POST', '/auth/guest', 'open')<{ body: GuestRequest; answer: SignedIn & { groupId: string } }>(),
  signOut: route('POST', '/auth/sign-out')<{ answer: Done }>(),
  previewInvite: route('POST', '/invites/preview', 'open')<{ body: { inviteLink: string }; answer: InvitePreview }>(),

  getMe: route('GET', '/users/me')<{ answer: User }>(),
  updateMe: route('PATCH', '/users/me')<{ body: ProfileChange; answer: User }>(),
  deleteMe: route('DELETE', '/users/me')<{ answer: Done }>(),
  exportMe: route('GET', '/users/me/export')<{ answer: Record<string, unknown> }>(),
  setPushToken: route('PUT', '/users/me/push-token')<{ body: { channel: PushChannelName; token: string }; answer: Done }>(),

  listGroups: route('GET', '/groups')<{ query: { today?: Day }; answer: { groups: GroupSummary[] } }>(),
  createGroup: route('POST', '/groups')<{ body: NewGroup; answer: Group }>(),
  joinGroup: route('POST', '/groups/join')<{ body: { code: string; secret?: string }; answer: { groupId: string } }>(),
  getGroup: route('GET', '/groups/:id')<{ query: { view?: 'compact' }; answer: Snapshot | FullSnapshot }>(),
  updateGroup: route('PATCH', '/groups/:id')<{ body: Partial<GroupSettings>; answer: Group }>(),
  deleteGroup: route('DELETE', '/groups/:id')<{ answer: Done }>(),
  confirm: route('POST', '/groups/:id/confirm')<{ body: Span; answer: Group }>(),
  reopen: route('POST', '/groups/:id/reopen')<{ answer: Group }>(),
  nudge: route('POST', '/groups/:id/nudge')<{ answer: { nudged: number } }>(),
  replaceInvite: route('POST', '/groups/:id/invite')<{ answer: Group }>(),
  report: route('POST', '/groups/:id/report')<{ body: { message: string; userId?: string }; answer: Done }>(),
  tripCalendar: route('GET', '/groups/:id/trip.ics')<{ answer: string }>(),
  availabilityCsv: route('GET', '/groups/:id/availability.csv')<{ answer: string }>(),

  leave: route('POST', '/groups/:id/leave')<{ answer: Done }>(),
  transfer: route('POST', '/groups/:id/transfer')<{ body: { userId: string }; answer: Group }>(),
  updateMember: route('PATCH', '/groups/:id/members/:userId')<{ body: MemberChange; answer: Member & Versioned }>(),
  removeMember: route('DELETE', '/groups/:id/members/:userId')<{ answer: Done }>(),
  addHeart: route('PUT', '/groups/:id/hearts/:date')<{ answer: Versioned }>(),
  removeHeart: route('DELETE', '/groups/:id/hearts/:date')<{ answer: Versioned }>(),

  setMark: route('PUT', '/groups/:id/marks/:date')<{ body: Pick<MarkChange, 'status'>; answer: Versioned }>(),
  sendMarks: route('POST', '/groups/:id/marks')<{ body: MarkBatch; answer: Versioned }>(),

  holidayPlaces: route('GET', '/holidays')<{ query: { locale?: Locale; country?: string }; answer: { places: HolidayPlace[] } }>(),
  holidays: route('GET', '/holidays/:place')<{ query: Span & { locale?: Locale }; answer: { holidays: Holiday[] } }>(),
};

export type RouteName = keyof typeof routes;

type TypesOf<Name extends RouteName> = NonNullable<(typeof routes)[Name]['types']>;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<Name extends RouteName> = Record<
  ParamNames<(typeof routes)[Name]['path']>,
  string
>;
export type BodyOf<Name extends RouteName> =
  TypesOf<Name> extends { body: infer Body } ? Body : undefined;
export type QueryOf<Name extends RouteName> =
  TypesOf<Name> extends { query: infer Query } ? Query : undefined;
export type AnswerOf<Name extends RouteName> = TypesOf<Name>['answer'];

export const streams = {
  /** Sends `{version}` once subscribed, after each change, and as a heartbeat. */
  group: '/groups/:id/stream',
  /** Sends a `Notice` for each of the user's notices. */
  user: '/users/me/stream',
} as const;

/** Why the server closed a socket: 4000 plus the status that a request would have got. */
export const CLOSE_CODES = {
  invalid: 4400,
  unauthorized: 4401,
  forbidden: 4403,
  rate_limited: 4429,
} as const;

/** A group stream that stays quiet for much longer than this has lost its connection. */
export const HEARTBEAT_MS = 25_000;

export function fillPath(path: string, params: Readonly<Record<string, string>>): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
