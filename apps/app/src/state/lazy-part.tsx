import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ComponentType } from 'react';
import { useOnline } from './useClient';
import { Loading } from '../ui/Loading';
import { showToast } from '../ui/toast';

/**
 * A component in a chunk of its own. Unlike `lazy`, it shows as soon as its chunk is here: React
 * holds a Suspense fallback on screen for 300 ms. A sheet waits `quietly`, without a spinner.
 */
export function lazyPart<Props extends object>(
  fetch: () => Promise<ComponentType<Props>>,
  { quietly = false } = {},
) {
  let fetched: ComponentType<Props> | undefined;
  const load = async () => (fetched = await fetch());

  function Part(props: Props) {
    const { t } = useLingui();
    const online = useOnline();
    const [Loaded, setLoaded] = useState(() => fetched);
    useEffect(() => {
      if (Loaded) return;
      load().then(
        () => setLoaded(() => fetched),
        () =>
          showToast({
            kind: 'error',
            text: t`Part of the app didn’t load. Connect, then reload the page.`,
          }),
      );
    }, [Loaded, online, t]);
    return Loaded ? <Loaded {...props} /> : !quietly && <Loading />;
  }

  // A chunk that fails to come early is reported when it is needed.
  return Object.assign(Part, { prefetch: () => void load().catch(() => undefined) });
}
