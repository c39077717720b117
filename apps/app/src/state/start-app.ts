import { createClient, type Client } from '@tripspan/client';
import { activateLocale } from '../locales/activate';
import { ports } from './ports';
import { loadPreferences, usePreferences } from './usePreferences';

/** Reads what the device has stored, and resolves once the first screen can be shown. */
export async function startApp(): Promise<{ client: Client; stop: () => void }> {
  await loadPreferences();
  const client = createClient(ports);
  await Promise.all([activateLocale(ports.locale()), client.start()]);

  const unsubscribe = usePreferences.subscribe((now, before) => {
    if (now.locale !== before.locale) void activateLocale(now.locale);
  });
  const stop = () => {
    unsubscribe();
    client.stop();
  };
  return { client, stop };
}
