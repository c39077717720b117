import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// Kept between mounts, since the system answers too late for a sheet's first frame.
let reduced = false;

function subscribe(notify: () => void) {
  const update = (enabled: boolean) => {
    reduced = enabled;
    notify();
  };
  void AccessibilityInfo.isReduceMotionEnabled().then(update);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', update);
  return () => subscription.remove();
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(subscribe, () => reduced);
}
