export const AuthorizationStatus = { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 };
export const EventType = { DISMISSED: 0, PRESS: 1 };

export const state = { status: -1, answer: 1, launchedBy: null, listeners: {} };

export default {
  getNotificationSettings: async () => ({ authorizationStatus: state.status }),
  requestPermission: jest.fn(async () => {
    if (state.status === AuthorizationStatus.NOT_DETERMINED) state.status = state.answer;
    return { authorizationStatus: state.status };
  }),
  createChannel: jest.fn(async ({ id }) => id),
  displayNotification: jest.fn(),
  getInitialNotification: async () => state.launchedBy,
  onForegroundEvent: (listener) => (state.listeners.foreground = listener),
  onBackgroundEvent: (listener) => (state.listeners.background = listener),
};
