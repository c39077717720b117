export const ERROR_STATUS = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  full: 409,
  below_headcount: 409,
  conflict: 409,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

/** The exact cause of a refusal, from which the app words it in the user's language. */
export type Reason =
  // A field's value
  | 'required'
  | 'malformed'
  | 'too_long'
  | 'out_of_range'
  | 'window_reversed'
  | 'window_too_long'
  | 'window_past'
  | 'trip_longer_than_window'
  | 'answer_by_past'
  | 'answer_by_after_window'
  | 'far_from_window'
  // Signing in
  | 'wrong_code'
  | 'code_expired'
  | 'token_refused'
  | 'name_needed'
  // Joining
  | 'guest_not_allowed'
  | 'guests_off'
  | 'name_taken'
  | 'too_many_groups'
  // Acting in a group
  | 'not_a_member'
  | 'owner_only'
  | 'owner_must_hand_over'
  | 'already_confirmed'
  | 'not_confirmed'
  | 'wrong_length'
  | 'outside_window'
  | 'span_past'
  | 'wrong_weekday'
  | 'missing_required'
  | 'nudged_today'
  | 'too_many_hearts';

export interface ErrorDetails {
  reason?: Reason;
  /** The request field at fault. */
  field?: string;
  /** In a batch of marks, the entry at fault. */
  seq?: number;
  retryAfterSeconds?: number;
}

/** The body of every error answer. */
export interface Problem extends ErrorDetails {
  code: ErrorCode;
  message: string;
}

/** A request that the rules refuse: thrown by the server, and rebuilt from its answer by the client. */
export class Refusal extends Error {
  readonly problem: Problem;

  constructor(code: ErrorCode, message: string, details: ErrorDetails = {}) {
    super(message);
    this.name = 'Refusal';
    this.problem = { code, message, ...details };
  }
}
