/** The limits that both the app and the server apply. Rate limits are the server's own. */
export const LIMITS = {
  displayNameChars: 30,
  groupNameChars: 50,
  noteChars: 120,
  reportChars: 1000,
  /** One character can carry any number of combining marks, so names have a byte limit too. */
  nameBytes: 2048,
  windowDays: 365,
  tripDays: 30,
  headcount: 50,
  members: 50,
  partySize: 10,
  expectedNames: 50,
  heartsPerMember: 20,
  groupsPerUser: 500,
  /** Above a whole window, so that any bulk change travels as one batch. */
  batchChanges: 500,
  /** How far outside its group's window a mark may lie. */
  markDaysFromWindow: 365,
  bodyBytes: 128 * 1024,
  calendarFileBytes: 25 * 1024 * 1024,
} as const;
