import type {
  Day,
  Group,
  GroupSettings,
  GroupSummary,
  Holiday,
  HolidayPlace,
  InvitePreview,
  MarkChange,
  MemberChange,
  NewGroup,
  Notice,
  Problem,
  ProfileChange,
  ServerConfig,
  Snapshot,
  Span,
  User,
} from '@tripspan/core';
import type { StoreApi } from 'zustand/vanilla';
import type { AuthProvider, PushPermission, Unsubscribe } from './ports.ts';

export interface GroupState {
  /** The last snapshot with this device's pending entries on top. Unchanged parts keep their identity. */
  snapshot: Snapshot | null;
  /** Entries that the server has not acknowledged yet. */
  unsentCount: number;
  /** `failed`: the last fetch failed and is being retried. `gone`: not a member, or no longer. */
  status: 'loading' | 'ready' | 'failed' | 'gone';
}

export interface ClientState {
  /** False until the device's stored data has been read. */
  started: boolean;
  user: User | null;
  /** The name that Apple or Google offered, for Profile setup. */
  suggestedName: string | null;
  online: boolean;
  /** The device's local date; it moves on at midnight. */
  today: Day;
  config: ServerConfig | null;
  pushPermission: PushPermission;
  list: { groups: GroupSummary[] | null; status: 'loading' | 'ready' | 'failed' };
  groups: Readonly<Record<string, GroupState>>;
}

/** What the user must be told, wherever they are in the app. */
export type ClientEvent =
  | { type: 'notice'; notice: Notice }
  | { type: 'markRefused'; groupId: string; date: Day | null; problem: Problem }
  | { type: 'membershipEnded'; groupId: string; groupName: string; lostCount: number }
  | { type: 'signInExpired' }
  | { type: 'storageFailed' };

/**
 * Calls that need the server reject with `Offline` or with a `Refusal`. Input is checked against the
 * route's schema before it is sent. When a call resolves, the state already shows its effect.
 */
export interface Client {
  readonly store: Pick<StoreApi<ClientState>, 'getState' | 'getInitialState' | 'subscribe'>;
  start(): Promise<void>;
  stop(): void;
  onEvent(listener: (event: ClientEvent) => void): Unsubscribe;

  readonly auth: {
    sendEmailCode(email: string): Promise<void>;
    emailProvider(email: string, code: string): AuthProvider;
    /** As a guest, this sends the queue first and brings the guest's trips into the account. */
    signIn(provider: AuthProvider): Promise<void>;
    previewInvite(inviteLink: string): Promise<InvitePreview>;
    /** Resolves with the group's id. */
    joinAsGuest(request: {
      inviteLink: string;
      displayName: string;
      allowSameName?: boolean;
    }): Promise<string>;
    /** Tries to send queued marks. If some stay unsent it signs out only with `discard`. */
    signOut(options?: { discard: boolean }): Promise<'signedOut' | 'unsentMarks'>;
  };

  readonly account: {
    update(change: ProfileChange): Promise<void>;
    delete(): Promise<void>;
    /** All of the user's data, as JSON text. */
    exportData(): Promise<string>;
    /** Asks for permission if it is undecided, then registers this device. Never rejects. */
    enablePush(): Promise<void>;
  };

  readonly groups: {
    /** Never rejects: the outcome is in `state.list`. */
    refreshList(): Promise<void>;
    /** Keeps `state.groups[groupId]` loaded and live until the returned function is called. */
    watch(groupId: string): Unsubscribe;
    /** The freshest snapshot to be had, cached if offline. */
    load(groupId: string): Promise<Snapshot>;
    create(settings: NewGroup): Promise<Group>;
    /** Resolves with the group's id. A guest needs the invite link's secret. */
    join(code: string, secret?: string): Promise<string>;
    update(groupId: string, change: Partial<GroupSettings>): Promise<void>;
    delete(groupId: string): Promise<void>;
    confirm(groupId: string, span: Span): Promise<void>;
    reopen(groupId: string): Promise<void>;
    /** Resolves with the number of members nudged. */
    nudge(groupId: string): Promise<number>;
    replaceInvite(groupId: string): Promise<void>;
    report(groupId: string, report: { message: string; userId?: string }): Promise<void>;
    tripCalendar(groupId: string): Promise<string>;
    availabilityCsv(groupId: string): Promise<string>;
  };

  readonly members: {
    leave(groupId: string): Promise<void>;
    handOver(groupId: string, userId: string): Promise<void>;
    update(groupId: string, userId: string, change: MemberChange): Promise<void>;
    remove(groupId: string, userId: string): Promise<void>;
    /** Shows at once, and is taken back if the call fails. */
    setHeart(groupId: string, start: Day, hearted: boolean): Promise<void>;
  };

  /** These work offline on any loaded group, and change the state before they return. */
  readonly marks: {
    /** Free → Unavailable → Maybe → Free. Past days and days outside the window stay as they are. */
    cycle(groupId: string, date: Day): void;
    /** One batch. Returns the changes that undo it, without the days that did not change. */
    apply(groupId: string, changes: readonly MarkChange[]): MarkChange[];
    setAnswered(groupId: string, answered: boolean): void;
  };

  /** Cached on the device. */
  readonly holidays: {
    /** Countries or, given a country, its regions. */
    places(country?: string): Promise<HolidayPlace[]>;
    within(place: string, span: Span): Promise<Holiday[]>;
  };
}
