import * as fc from 'fast-check';

const AWKWARD_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '\r\n',
  '\u202e',
  '🎿'.repeat(51),
  `e${'\u0301'.repeat(3000)}`,
  'x'.repeat(5000),
  '__proto__',
  'constructor',
  'null',
  '%',
  '{{#label}}',
  "'; --",
  '<b>',
  'test:',
  'test:\0',
  '2027-02-30',
  '2027-13-01',
  '0000-01-01',
  '0001-01-01',
  '9999-12-31',
  '+275760-09-13',
  '2027-1-1',
  '2027-07-02T00:00:00Z',
  'a@b',
  '@',
  '/join/',
  '/join/AAAAAA#',
  'https://example.com/join/%#%',
];
const AWKWARD_NUMBERS = [-1, 0, 0.5, 31, 51, 366, 2 ** 31, 2 ** 53 - 1, 2 ** 53, 1e308];

const anyText = fc.oneof(fc.constantFrom(...AWKWARD_TEXT), fc.string({ unit: 'binary' }));

export const anyJson = fc.oneof(
  { arbitrary: anyText, weight: 3 },
  fc.constantFrom(...AWKWARD_NUMBERS, null, true, [], [null], {}),
  fc.jsonValue({ maxDepth: 2 }),
);

/** A good value with one part, at any depth, replaced, dropped or added: that gets furthest into the server. */
export function spoiled(good: unknown): fc.Arbitrary<unknown> {
  if (typeof good !== 'object' || good === null) return anyJson;
  const withPart = (key: string) => (part: unknown) =>
    Array.isArray(good) ? good.with(Number(key), part) : { ...good, [key]: part };
  const parts = Object.entries(good).flatMap(([key, part]) => [
    { arbitrary: spoiled(part).map(withPart(key)), weight: 6 },
    fc.constant(withPart(key)(undefined)),
  ]);
  return fc.oneof(
    anyJson,
    fc.tuple(anyText, anyJson).map(([key, part]) => ({ ...good, [key]: part })),
    ...parts,
  );
}

/** As a part of a URL: encoded properly, or with escapes that mean nothing. */
export const anyUrlPart = fc.oneof(
  {
    arbitrary: anyText.map((text) =>
      encodeURIComponent(text.toWellFormed().slice(0, 300).toWellFormed()),
    ),
    weight: 4,
  },
  fc.constantFrom('%', '%zz', '%E0%A4', '%C0%80', '%ED%A0%80'),
);
