import type { Lifecycle } from '@tripspan/client';

export const lifecycle: Lifecycle = {
  onConnectivity(listener) {
    const listening = new AbortController();
    const report = () => listener(navigator.onLine);
    window.addEventListener('online', report, { signal: listening.signal });
    window.addEventListener('offline', report, { signal: listening.signal });
    report();
    return () => listening.abort();
  },

  onForeground(listener) {
    const report = () => {
      if (document.visibilityState === 'visible') listener();
    };
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },
};
