import { LOCALES } from '@tripspan/core';
import { expect, test } from 'vitest';
import { catalogs, languageOf } from './language.ts';

const placeholders = (catalog) =>
  Object.entries<string>(catalog).map(([id, text]) => [id, text.match(/\{\w+\}/g)?.sort()]);

test.each(LOCALES)('every %s message has the placeholders of its English source', (locale) => {
  expect(placeholders(catalogs[locale])).toEqual(placeholders(catalogs.en));
});

test.each(LOCALES)('a span in %s names its month and keeps its days', (locale) => {
  const text = languageOf(locale).span({ start: '2027-08-14', end: '2027-08-16' });
  expect(text).toMatch(/14.*16.*2027/);
  expect(text).toMatch(/August|agosto|août/);
});

test('a name is never read as a message', () => {
  const person = "{dates} '#' \\u0041";
  expect(languageOf('en').say('joined', { person })).toBe(`${person} joined the trip.`);
});
