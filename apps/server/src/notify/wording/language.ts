import { setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import type { Day, Locale, Span } from '@tripspan/core';
import { de } from './catalogs/de.ts';
import { en, type Catalog } from './catalogs/en.ts';
import { es } from './catalogs/es.ts';
import { fr } from './catalogs/fr.ts';
import { pt } from './catalogs/pt.ts';

export const catalogs: Record<Locale, Catalog> = { en, de, es, fr, pt };

type Placeholders<Text> = Text extends `${string}{${infer Name}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

type ValuesOf<Id extends keyof Catalog> = [Placeholders<(typeof en)[Id]>] extends [never]
  ? []
  : [Record<Placeholders<(typeof en)[Id]>, string | number>];

export interface Language {
  locale: Locale;
  say: <Id extends keyof Catalog>(id: Id, ...values: ValuesOf<Id>) => string;
  day: (day: Day) => string;
  span: (span: Span) => string;
}

function load(locale: Locale): Language {
  const compiled = Object.entries(catalogs[locale]).map(
    ([id, text]) => [id, compileMessage(text)] as const,
  );
  const i18n = setupI18n({ locale, messages: { [locale]: Object.fromEntries(compiled) } });
  // A day parses as midnight in UTC, so it is printed in UTC, wherever the server stands.
  const dates = new Intl.DateTimeFormat(locale, { dateStyle: 'long', timeZone: 'UTC' });
  return {
    locale,
    say: (id, ...[values]) => i18n._(id, values),
    day: (day) => dates.format(Date.parse(day)),
    span: ({ start, end }) => dates.formatRange(Date.parse(start), Date.parse(end)),
  };
}

const loaded: Partial<Record<Locale, Language>> = {};

export function languageOf(locale: Locale): Language {
  return (loaded[locale] ??= load(locale));
}
