import { startTransition, useEffect, useState } from 'react';

const PAUSE_MS = 120;

/**
 * Which months have their days. Those in view come first; the rest follow one at a time, in renders that
 * a tap can interrupt, since screen readers and find-in-page reach them without scrolling.
 */
export function useMountedMonths(count: number, inViewAtFirst: [first: number, last: number]) {
  const [[first, last], setRange] = useState(inViewAtFirst);

  useEffect(() => {
    if (first === 0 && last >= count - 1) return;
    const timer = setTimeout(
      () =>
        startTransition(() =>
          setRange(([from, to]) => (to < count - 1 ? [from, to + 1] : [Math.max(0, from - 1), to])),
        ),
      PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [count, first, last]);

  return {
    isMounted: (index: number) => first <= index && index <= last,
    mount: (index: number) => {
      if (first <= index && index <= last) return;
      setRange(([from, to]) => [Math.min(from, index), Math.max(to, index)]);
    },
  };
}
