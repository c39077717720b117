const member = (name, days, more = {}) => ({
  membershipId: `m_${name}`,
  userId: `u_${name}`,
  displayName: name,
  role: 'member',
  joinedAt: '2027-01-01T00:00:00.000Z',
  answered: true,
  answeredFor: null,
  required: false,
  partySize: 1,
  note: null,
  hearts: [],
  days,
  ...more,
});

export const TODAY = '2027-06-01';

/** Its window crosses the year's end. */
export const trip = {
  version: 1,
  group: {
    id: 'g_1',
    name: 'New Year',
    ownerId: 'u_Ana',
    status: 'planning',
    windowStart: '2027-12-27',
    windowEnd: '2028-01-03',
    tripLength: 3,
    minHeadcount: 3,
    startWeekdays: null,
    confirmedStart: null,
    confirmedEnd: null,
  },
  members: [
    member('Ana', '........', { role: 'owner' }),
    member('Ben', '....u...', { required: true }),
    member('Emi', 'm......u', { partySize: 2 }),
  ],
};
