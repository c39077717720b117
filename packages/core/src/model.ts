import type { Day, Span, Weekday } from './days.ts';
import type { Locale } from './locales.ts';

/** An ISO 8601 instant in UTC. */
type Timestamp = string;

export type Provider = 'apple' | 'google' | 'email';

export interface User {
  id: string;
  /** Null until Profile setup. */
  displayName: string | null;
  email: string | null;
  /** The first sign-in method added; `guest` while there is none. */
  authProvider: Provider | 'guest';
  locale: Locale;
  /** Whether notices go by email when no device takes push. */
  emailNotices: boolean;
  createdAt: Timestamp;
}

export type MarkStatus = 'unavailable' | 'maybe';
export type DayStatus = MarkStatus | 'free';

export interface DayMark {
  id: string;
  groupId: string;
  userId: string;
  date: Day;
  status: MarkStatus;
}

/** What one day becomes; null is Free. */
export interface MarkChange {
  date: Day;
  status: MarkStatus | null;
}

export interface GroupBasics {
  name: string;
  windowStart: Day;
  windowEnd: Day;
  tripLength: number;
  minHeadcount: number;
}

export interface GroupOptions {
  /** Null allows every weekday. */
  startWeekdays: Weekday[] | null;
  answerBy: Day | null;
  /** Friends whom the owner expects. A name goes when someone joins under it. */
  expectedNames: string[];
  guestsAllowed: boolean;
}

export type GroupSettings = GroupBasics & GroupOptions;

export interface Group extends GroupSettings {
  id: string;
  ownerId: string;
  inviteCode: string;
  /** `<server>/join/CODE#secret`. */
  inviteLink: string;
  status: 'planning' | 'confirmed';
  confirmedStart: Day | null;
  confirmedEnd: Day | null;
  nudgedAt: Timestamp | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Member {
  membershipId: string;
  userId: string;
  displayName: string;
  role: 'owner' | 'member';
  joinedAt: Timestamp;
  /** True while `answeredFor` covers the group's window. */
  answered: boolean;
  /** The window for which this member said "I'm done". */
  answeredFor: Span | null;
  required: boolean;
  partySize: number;
  note: string | null;
  /** First days of the spans, of the current trip length, that this member prefers. */
  hearts: Day[];
}

export interface CompactMember extends Member {
  /** One character per window day: `.` free, `u` unavailable, `m` maybe. */
  days: string;
}

/** A group as the app holds it. Members are in the order in which they joined. */
export interface Snapshot {
  version: number;
  group: Group;
  members: CompactMember[];
}

export interface FullSnapshot {
  version: number;
  group: Group;
  members: Member[];
  marks: DayMark[];
}

/** What ranking reads of a compact snapshot. */
export interface Rankable {
  group: Pick<GroupSettings, 'windowStart' | 'windowEnd' | 'tripLength' | 'minHeadcount'> &
    Partial<Pick<GroupSettings, 'startWeekdays'>>;
  members: readonly (Pick<CompactMember, 'userId' | 'days'> &
    Partial<Pick<CompactMember, 'partySize' | 'required'>>)[];
}

export interface Candidate extends Span {
  /** People who are available or maybe. */
  availableCount: number;
  maybeCount: number;
  unavailableUserIds: string[];
  meetsHeadcount: boolean;
  /** Meets the headcount and has every must-come member. */
  qualifies: boolean;
}

/** How a trip stands: what its card on the Groups list shows, the same for every member. */
export interface Standing {
  memberCount: number;
  peopleCount: number;
  answeredCount: number;
  /** The confirmed span, else the top-ranked one; null when none is left. */
  lead: (Span & Pick<Candidate, 'availableCount' | 'qualifies'>) | null;
  /** The share of people free across the window, in up to 48 equal steps, each a digit 0–9. */
  outlook: string;
}

export interface GroupSummary extends Group, Standing {
  version: number;
  /** The caller's own membership, and whether they have answered. */
  membershipId: string;
  answered: boolean;
}

/** What an invite link shows before anyone has joined. */
export interface InvitePreview extends Omit<GroupBasics, 'minHeadcount'> {
  memberCount: number;
  guestsAllowed: boolean;
}

export type NoticeType =
  | 'confirmed'
  | 'reopened'
  | 'joined'
  | 'ownership'
  | 'nudge'
  | 'reminder'
  | 'all_answered'
  | 'dropped_out';

/** A push payload, with its text in the recipient's language. */
export interface Notice {
  type: NoticeType;
  groupId: string;
  title: string;
  body: string;
}

export type PushChannelName = 'apns' | 'fcm' | 'local';

export interface ServerConfig {
  signIn: {
    /** Where sign-in codes go. */
    email: 'mail' | 'terminal';
    apple: { native: boolean; web: { servicesId: string; redirectUri: string } | null } | null;
    google: { webClientId: string; iosClientId: string | null } | null;
  };
  push: { apns: boolean; fcm: boolean };
  /** The operator's address. Without one there is nobody to report to. */
  contactEmail: string | null;
}

export interface Holiday {
  date: Day;
  name: string;
}

/** A country or, with a code such as `DE-BY`, one of its regions. */
export interface HolidayPlace {
  code: string;
  name: string;
}
