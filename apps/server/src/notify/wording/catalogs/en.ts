/** The source text of mail and push, in ICU message format. */
export const en = {
  someone: 'Someone',

  confirmed: 'The dates are set: {dates}.',
  reopened: 'The dates are open again. Check that your days are still right.',
  joined: '{person} joined the trip.',
  ownership: 'You now organize this trip.',
  nudge: 'Your friends are waiting for you. Cross out the days you can’t go.',
  reminder: 'Please answer by {day}. Cross out the days you can’t go.',
  all_answered: 'Everyone has answered. Time to pick the dates.',
  dropped_out: '{person} can no longer make it: {dates}.',

  confirmedSubject: '{trip} is confirmed: {dates}',
  reopenedSubject: '{trip}: the dates are open again',
  nudgeSubject: '{trip}: when can you go?',
  reminderSubject: '{trip}: please answer by {day}',
  calendarAttached: 'Open the attached file to add the trip to your calendar.',
  openTrip: 'Open the trip',
  whyThisMail: 'You get this email because you are part of this trip on Tripspan.',
  turnOff: 'Turn these emails off in your profile',

  codeSubject: '{code} is your Tripspan code',
  codeHeading: 'Your sign-in code',
  codeBody: 'Enter it in Tripspan within {minutes} minutes. It works once.',
  codeNotYou:
    'If you didn’t ask for this code, you can ignore this email. Don’t share it with anyone.',
} as const;

export type Catalog = Record<keyof typeof en, string>;
