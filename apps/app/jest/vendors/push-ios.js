/** The native module of push-notification-ios. `status` is a UNAuthorizationStatus. */
const state = { status: 0, answer: 2, launchedBy: null };

module.exports = {
  state,
  addListener() {},
  removeListeners() {},
  checkPermissions: (callback) => callback({ authorizationStatus: state.status }),
  requestPermissions: jest.fn(async () => {
    state.status ||= state.answer;
    return { authorizationStatus: state.status };
  }),
  addNotificationRequest: jest.fn(),
  getInitialNotification: async () => state.launchedBy,
};
