/// <reference types="vite-plugin-pwa/vanillajs" />
import { registerSW } from 'virtual:pwa-register';

/** The worker downloads the whole app, so it waits until the first screens have what they need. */
const INSTALL_AFTER_MS = 3000;

/**
 * Installs the service worker, and moves to each new version when a reload costs the user nothing:
 * before they have touched the page, or while they are away and no form is open. Queued marks are
 * in storage, and outlast it.
 */
export function keepUpToDate(): void {
  let touched = false;
  let nextStep: (() => unknown) | undefined;

  function advance(): void {
    const hasForm = document.querySelector('input, textarea, [role=dialog]') !== null;
    if (touched && (!document.hidden || hasForm)) return;
    nextStep?.();
    nextStep = undefined;
  }

  const whenHarmless = (step: () => unknown) => () => {
    nextStep = step;
    advance();
  };

  // Asked anew, since another tab may have let the new version take over.
  const reload = whenHarmless(() => location.reload());

  function install(): void {
    const takeOver = registerSW({
      immediate: true,
      onNeedRefresh() {
        // The plugin reports no takeover to the page that installed the first version.
        navigator.serviceWorker.addEventListener('controllerchange', reload);
        whenHarmless(() => takeOver())();
      },
      onNeedReload: reload,
      onRegisteredSW: (_, registration) =>
        document.addEventListener('visibilitychange', () => {
          if (!document.hidden) registration?.update().catch(() => undefined);
        }),
    });
  }

  for (const type of ['pointerdown', 'keydown', 'input'])
    addEventListener(type, () => (touched = true), { capture: true, once: true });
  document.addEventListener('visibilitychange', advance);
  setTimeout(install, INSTALL_AFTER_MS);
}
