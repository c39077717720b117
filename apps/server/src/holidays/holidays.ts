import {
  daysOf,
  MS_PER_DAY,
  Refusal,
  spanFrom,
  spanHas,
  type Holiday,
  type HolidayPlace,
  type Locale,
  type Span,
} from '@tripspan/core';
import Holidays from 'date-holidays';
import { LRUCache } from 'lru-cache';

const catalogue = new Holidays();
const years = new LRUCache<string, Holiday[]>({ max: 500 });

const unknownPlace = (code: string) =>
  new Refusal('not_found', `There are no holidays for the place ${code}`, { field: 'place' });

// The library answers undefined for a country that has no regions.
const regionsOf = (country: string, locale?: Locale): Record<string, string> =>
  catalogue.getStates(country, locale) ?? {};

export function placesIn(country: string | undefined, locale: Locale): HolidayPlace[] {
  const countries = Object.keys(catalogue.getCountries());
  if (country && !countries.includes(country)) throw unknownPlace(country);
  const countryNames = new Intl.DisplayNames(locale, { type: 'region' });
  const places = country
    ? Object.entries(regionsOf(country, locale)).map(([region, name]) => ({
        code: `${country}-${region.toUpperCase()}`,
        name,
      }))
    : countries.map((code) => ({ code, name: countryNames.of(code) ?? code }));
  const { compare } = new Intl.Collator(locale) as { compare: (a: string, b: string) => number };
  return places.sort((a, b) => compare(a.name, b.name));
}

function publicHolidays(place: string, year: number, locale: Locale): Holiday[] {
  const [country = '', regionCode] = place.split('-');
  const region = Object.keys(regionsOf(country)).find((code) => code.toUpperCase() === regionCode);
  if (!(country in catalogue.getCountries()) || (regionCode && !region)) throw unknownPlace(place);

  return new Holidays({ country, state: region }, { types: ['public'], languages: [locale, 'en'] })
    .getHolidays(year)
    .flatMap(({ date, start, end, name }) => {
      // Rounding up from three quarters keeps a day of 23 hours, and drops a free afternoon.
      const length = Math.floor((end.getTime() - start.getTime()) / MS_PER_DAY + 0.25);
      return daysOf(spanFrom(date.slice(0, 10), length)).map((day) => ({ date: day, name }));
    });
}

export function holidaysWithin(place: string, span: Span, locale: Locale): Holiday[] {
  const byDate = new Map<string, Holiday>();
  // From the year before, whose last holiday may run on.
  for (let year = parseInt(span.start) - 1; year <= parseInt(span.end); year++) {
    const key = `${place} ${year} ${locale}`;
    const holidays = years.get(key) ?? publicHolidays(place, year, locale);
    years.set(key, holidays);
    for (const holiday of holidays)
      if (spanHas(span, holiday.date) && !byDate.has(holiday.date))
        byDate.set(holiday.date, holiday);
  }
  return [...byDate.values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}
