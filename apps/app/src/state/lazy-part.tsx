import { useLingui } from '@lingui/react/macro';
import { startTransition, useEffect, useEffectEvent, useState, type ComponentType } from 'react';
import { Loading } from '../ui/Loading';
import { showToast } from '../ui/toast';
import { Broken } from './Broken';
import { useOnline } from './useClient';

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
    const [failed, setFailed] = useState(false);
    const giveUp = useEffectEvent(() => {
      setFailed(true);
      if (!quietly) return;
      showToast({
        kind: 'error',
        text: t`Part of the app didn’t load. Connect, then reload the page.`,
      });
      // A sheet that shows nothing must not count as open.
      (props as { onClose?: () => void }).onClose?.();
    });
    useEffect(() => {
      if (Loaded) return;
      load().then(
        // A hidden tab that arrives late must not hold up a tap.
        () => startTransition(() => setLoaded(() => fetched)),
        () => giveUp(),
      );
    }, [Loaded, online]);

    if (Loaded) return <Loaded {...props} />;
    if (quietly) return null;
    // Only a browser fetches chunks, and it may remember a failed one until the page is reloaded.
    return failed ? <Broken onRetry={online ? () => location.reload() : undefined} /> : <Loading />;
  }

  // A chunk that fails to come early is reported when it is needed.
  return Object.assign(Part, { prefetch: () => void load().catch(() => undefined) });
}
