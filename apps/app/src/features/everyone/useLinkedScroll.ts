import { useCallback, useRef } from 'react';

/** How long after one list has moved the other's scroll events are taken for its echo. */
const ECHO_MS = 150;

/** Keeps two lists level. Tell it of each one's scrolling, with the way to move the other. */
export function useLinkedScroll(): (source: string, follow: () => void) => void {
  const leader = useRef({ source: '', atMs: 0 });
  return useCallback((source, follow) => {
    const atMs = Date.now();
    if (leader.current.source !== source && atMs - leader.current.atMs < ECHO_MS) return;
    leader.current = { source, atMs };
    follow();
  }, []);
}
