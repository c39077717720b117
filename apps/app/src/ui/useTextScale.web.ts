import { useSyncExternalStore } from 'react';
import type { useTextScale as OnPhones } from './useTextScale';

const USUAL_REM = 16;

// Browsers announce no change of text size, but a box one rem wide changes with it.
const probe = document.body.appendChild(document.createElement('div'));
probe.style.cssText = 'position: fixed; width: 1rem; height: 0';
let scale = probe.getBoundingClientRect().width / USUAL_REM;

function subscribe(notify: () => void) {
  const observer = new ResizeObserver(([entry]) => {
    scale = entry!.contentRect.width / USUAL_REM;
    notify();
  });
  observer.observe(probe);
  return () => observer.disconnect();
}

export const useTextScale: typeof OnPhones = () => useSyncExternalStore(subscribe, () => scale);
