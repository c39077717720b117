/** A release that changes a record's shape moves it to the next format; this one never touches those. */
const FORMAT = 'v1';

const users = `${FORMAT}/user/`;
const user = (userId: string) => `${users}${userId}/`;

/** Where each record is kept on the device. */
export const keys = {
  config: `${FORMAT}/config`,
  account: `${FORMAT}/account`,
  guestRequest: `${FORMAT}/guest-request`,
  holidays: (query: string) => `${FORMAT}/holidays/${query}`,
  users,
  user,
  list: (userId: string) => `${user(userId)}list`,
  group: (userId: string, groupId = '') => `${user(userId)}group/${groupId}`,
};
