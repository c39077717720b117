import { startTransition, useEffect, useState } from 'react';
import { Platform } from 'react-native';

type Range = [first: number, last: number];

const PAUSE_MS = 120;
/**
 * A browser's screen reader and find-in-page reach every month without scrolling. A phone's scrolls
 * as it goes, and there each drawing costs a bitmap.
 */
const MONTHS_AHEAD = Platform.OS === 'web' ? Infinity : 1;

/**
 * Which months have their days. Those in view come first; others follow one at a time, in renders
 * that a tap can interrupt.
 */
export function useMountedMonths(count: number, inViewAtFirst: Range) {
  const [seen, setSeen] = useState(inViewAtFirst);
  const [prepared, setPrepared] = useState(inViewAtFirst);
  const first = Math.min(seen[0], prepared[0]);
  const last = Math.max(seen[1], prepared[1]);
  const wantsLater = last < Math.min(count - 1, seen[1] + MONTHS_AHEAD);
  const wantsEarlier = first > Math.max(0, seen[0] - MONTHS_AHEAD);

  useEffect(() => {
    if (!wantsLater && !wantsEarlier) return;
    const next: Range = wantsLater ? [first, last + 1] : [first - 1, last];
    const timer = setTimeout(() => startTransition(() => setPrepared(next)), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [first, last, wantsLater, wantsEarlier]);

  return {
    isMounted: (index: number) => first <= index && index <= last,
    mount: (index: number) => {
      if (seen[0] <= index && index <= seen[1]) return;
      setSeen(([from, to]) => [Math.min(from, index), Math.max(to, index)]);
    },
  };
}
