import { createClient, type Client } from '@tripspan/client';
import { activateLocale } from '../locales/activate';
import { createPorts } from '../platform/ports';
import { loadPreferences, usePreferences } from './usePreferences';

const locale = () => usePreferences.getState().locale;

/** Reads what the device has stored, and resolves once the first screen can be shown. */
export async function startApp(): Promise<{ client: Client; stop: () => void }> {
  await loadPreferences();
  const client = createClient(createPorts({ locale }));
  await Promise.all([activateLocale(locale()), client.start()]);

  const unsubscribe = usePreferences.subscribe((now, before) => {
    if (now.locale !== before.locale) void activateLocale(now.locale);
  });
  const stop = () => {
    unsubscribe();
    client.stop();
  };
  return { client, stop };
}
