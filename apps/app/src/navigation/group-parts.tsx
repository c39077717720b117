import { useEffect, useState, type ComponentType } from 'react';
import { useAction } from '../state/useAction';
import { Loading } from '../ui/Loading';

const loaders: (() => Promise<unknown>)[] = [];

/**
 * A component in a chunk of its own. Unlike `lazy`, it renders at once when its chunk is already
 * here: React holds a Suspense fallback on screen for 300 ms.
 */
function part<Props extends object>(fetch: () => Promise<ComponentType<Props>>, isTab = false) {
  let fetched: ComponentType<Props> | undefined;
  const load = async () => (fetched = await fetch());
  loaders.push(load);

  return function Part(props: Props) {
    const [Loaded, setLoaded] = useState(() => fetched);
    const { run } = useAction(async () => {
      await load();
      setLoaded(() => fetched);
    });
    useEffect(() => {
      if (!Loaded) run();
    }, [Loaded, run]);
    return Loaded ? <Loaded {...props} /> : isTab && <Loading />;
  };
}

export const BestDates = part(
  async () => (await import('../features/best-dates/BestDates')).BestDates,
  true,
);
export const Everyone = part(
  async () => (await import('../features/everyone/Everyone')).Everyone,
  true,
);
export const SpanSheet = part(
  async () => (await import('../features/confirm/SpanSheet')).SpanSheet,
);
export const ReopenDialog = part(
  async () => (await import('../features/confirm/ReopenDialog')).ReopenDialog,
);
export const InviteSheet = part(
  async () => (await import('../features/invite/InviteSheet')).InviteSheet,
);
export const MenuSheet = part(async () => (await import('../features/people/MenuSheet')).MenuSheet);
export const NudgeSheet = part(
  async () => (await import('../features/people/NudgeSheet')).NudgeSheet,
);
export const PartySheet = part(
  async () => (await import('../features/people/PartySheet')).PartySheet,
);

const PREFETCH_AFTER_MS = 1000;

/** Fetches the other tabs and the sheets once the calendar has had the network to itself. */
export function usePrefetchedParts(): void {
  useEffect(() => {
    // A chunk that fails here is reported when it is needed.
    const prefetch = () => void Promise.allSettled(loaders.map((load) => load()));
    const timer = setTimeout(prefetch, PREFETCH_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
}
