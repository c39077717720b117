import NetInfo from '@react-native-community/netinfo';
import type { Lifecycle } from '@tripspan/client';
import { AppState } from 'react-native';

// By default the library asks Google whether the internet works. Only our own server matters.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const lifecycle: Lifecycle = {
  // An unknown state counts as connected, so that a request finds out.
  onConnectivity: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
