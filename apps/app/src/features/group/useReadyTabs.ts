import { useEffect, useState } from 'react';
import { useClient } from '../../state/useClient';

const QUIET_MS = 400;

/**
 * How many tabs to have mounted. A list costs too much to mount during a tap on its tab, so the
 * hidden ones are mounted beforehand, one in each pause in which no mark has changed.
 */
export function useReadyTabs(tabCount: number): number {
  const { store } = useClient();
  const [ready, setReady] = useState(1);

  useEffect(() => {
    if (ready >= tabCount) return;
    const wait = () => setTimeout(() => setReady(ready + 1), QUIET_MS);
    let timer = wait();
    const unsubscribe = store.subscribe(({ groups }, before) => {
      if (groups === before.groups) return;
      clearTimeout(timer);
      timer = wait();
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, ready, tabCount]);

  return ready;
}
