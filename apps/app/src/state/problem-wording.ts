import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { LIMITS, type ErrorCode, type Problem, type Reason } from '@tripspan/core';

const { windowDays, members, heartsPerMember, groupsPerUser, displayNameChars } = LIMITS;

const BY_CODE: Record<ErrorCode, MessageDescriptor> = {
  invalid: msg`Check this and try again.`,
  unauthorized: msg`Please sign in again.`,
  forbidden: msg`You can’t do that in this trip.`,
  not_found: msg`Code not found`,
  full: msg`This trip is full: it already has ${members} members.`,
  below_headcount: msg`Not enough people can go on these dates.`,
  conflict: msg`The trip has just changed. Have another look and try again.`,
  too_large: msg`That’s too large to send.`,
  rate_limited: msg`Too many tries. Wait a little and try again.`,
  internal: msg`Something went wrong on the server. Nothing was changed.`,
  unavailable: msg`The service isn’t answering. Try again in a moment.`,
};

const BY_REASON: Record<Reason, MessageDescriptor> = {
  required: msg`Fill this in.`,
  malformed: BY_CODE.invalid,
  too_long: msg`That’s too long.`,
  out_of_range: msg`That number is out of range.`,
  window_reversed: msg`The last day must be on or after the first.`,
  window_too_long: msg`The window can be at most ${windowDays} days.`,
  window_past: msg`The window can’t end in the past.`,
  trip_longer_than_window: msg`The trip can’t be longer than the window.`,
  answer_by_past: msg`Pick today or a later day.`,
  answer_by_after_window: msg`Pick a day before the window ends.`,
  far_from_window: msg`That day is too far from the trip’s window.`,
  wrong_code: msg`That code isn’t right. Check it and try again.`,
  code_expired: msg`That code has expired. Ask for a new one.`,
  token_refused: msg`That sign-in wasn’t accepted. Please try again.`,
  name_needed: msg`Set your name first.`,
  guest_not_allowed: msg`Add a sign-in first. Guests can only join by link.`,
  guests_off: msg`This trip doesn’t take guests. Sign in to join.`,
  name_taken: msg`Someone in this trip already has that name.`,
  too_many_groups: msg`You’re in ${groupsPerUser} trips, which is the most. Leave one first.`,
  not_a_member: msg`That person isn’t in this trip.`,
  owner_only: msg`Only the organiser can do that.`,
  owner_must_hand_over: msg`Hand the trip over to someone else before you leave.`,
  already_confirmed: msg`The trip already has its dates. The organiser can reopen it.`,
  not_confirmed: msg`The trip has no confirmed dates.`,
  wrong_length: msg`These dates don’t match the trip’s length.`,
  outside_window: msg`These dates are outside the trip’s window.`,
  span_past: msg`These dates have already begun.`,
  wrong_weekday: msg`The trip can’t start on this weekday.`,
  missing_required: msg`Someone who must come is unavailable on these dates.`,
  nudged_today: msg`You’ve already sent a reminder today.`,
  too_many_hearts: msg`You can prefer up to ${heartsPerMember} spans. Take a heart off one first.`,
};

const MOST_CHARACTERS: Partial<Record<string, number>> = {
  displayName: displayNameChars,
  name: LIMITS.groupNameChars,
  note: LIMITS.noteChars,
  message: LIMITS.reportChars,
};

const HIGHEST: Partial<Record<string, number>> = {
  tripLength: LIMITS.tripDays,
  minHeadcount: LIMITS.headcount,
  partySize: LIMITS.partySize,
};

function fieldWording({ field = '', reason }: Problem): MessageDescriptor | undefined {
  const most = MOST_CHARACTERS[field];
  const highest = HIGHEST[field];
  const isMisspelt = reason === 'required' || reason === 'malformed' || reason === 'too_long';
  if (most && reason === 'too_long') return msg`Use at most ${most} characters.`;
  if (highest && (isMisspelt || reason === 'out_of_range'))
    return msg`Choose a number from 1 to ${highest}.`;
  if (!isMisspelt) return undefined;

  const { expectedNames } = LIMITS;
  const byField: Partial<Record<string, MessageDescriptor>> = {
    displayName: msg`Enter a name.`,
    name: msg`Give the trip a name.`,
    email: msg`Enter an email address, like sam@example.com.`,
    code: msg`Enter all six characters of the code.`,
    inviteLink: msg`This invite link is incomplete. Ask for it again.`,
    startWeekdays: msg`Pick at least one weekday.`,
    expectedNames: msg`List up to ${expectedNames} names of at most ${displayNameChars} characters.`,
  };
  return byField[field];
}

/** The most exact words that there are for a refusal. */
export function wordingOf(problem: Problem): MessageDescriptor {
  const { code, reason, retryAfterSeconds } = problem;
  if (code === 'rate_limited' && !reason && retryAfterSeconds) {
    const minutes = Math.ceil(retryAfterSeconds / 60);
    return msg`Too many tries. Try again in ${plural(minutes, { one: '# minute', other: '# minutes' })}.`;
  }
  if (code === 'forbidden' && reason === 'not_a_member') return msg`You’re no longer in this trip.`;
  if (code === 'not_found' && problem.field === 'userId') return BY_REASON.not_a_member;
  return fieldWording(problem) ?? (reason && BY_REASON[reason]) ?? BY_CODE[code];
}
