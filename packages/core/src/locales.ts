export const LOCALES = ['en', 'de', 'es', 'fr', 'pt'] as const;
export type Locale = (typeof LOCALES)[number];

/** The first of the user's language tags (`de-AT`, `pt_BR`) that Tripspan speaks, else English. */
export function matchLocale(languageTags: readonly string[]): Locale {
  for (const tag of languageTags) {
    const language = tag.toLowerCase().split(/[-_]/)[0];
    const locale = LOCALES.find((known) => known === language);
    if (locale) return locale;
  }
  return 'en';
}
