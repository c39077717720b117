import { i18n, type Messages } from '@lingui/core';
import { compileMessage, type CompiledMessage } from '@lingui/message-utils/compileMessage';
import type { Locale } from '@tripspan/core';

/** English has no catalog: it stands in the code, and is the fallback for every other language. */
const CATALOGS: Record<Locale, () => Promise<{ messages: object }>> = {
  en: () => Promise.resolve({ messages: {} }),
  de: () => import('./compiled/de.json'),
  es: () => import('./compiled/es.json'),
  fr: () => import('./compiled/fr.json'),
  pt: () => import('./compiled/pt.json'),
};

// Lingui would parse a message that is in no catalog each time that it is shown.
const compiled = new Map<string, CompiledMessage>();
i18n.setMessagesCompiler((message) => {
  const result = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, result);
  return result;
});

let wanted: Locale;

/** Offline, a language that was never fetched gives way to English. */
export async function activateLocale(locale: Locale): Promise<void> {
  wanted = locale;
  const catalog = await CATALOGS[locale]().catch(() => null);
  if (locale !== wanted) return;
  i18n.loadAndActivate({
    locale: catalog ? locale : 'en',
    messages: (catalog?.messages ?? {}) as Messages,
  });
}
