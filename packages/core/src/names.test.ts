import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanLine, initialOf, lineFault, sameName, splitNames } from './index.ts';

test.each([
  ['  Sam \r\n', 'Sam'],
  ['Mary\u00A0\t Ann', 'Mary Ann'],
  ['Zoe\u0308', 'Zoë'],
  ['a\u0000b\u202Ec\uD800', 'abc'],
  ['👩‍👩‍👧', '👩‍👩‍👧'],
])('%j is stored as %j', (typed, stored) => expect(cleanLine(typed)).toBe(stored));

test('cleaning twice changes nothing, and any cleaned text can be measured', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (typed) => {
      const clean = cleanLine(typed);
      expect(cleanLine(clean)).toBe(clean);
      expect([null, 'required', 'too_long']).toContain(lineFault(clean, 30));
    }),
    { seed: 4280, numRuns: 1000 },
  );
});

test('length counts what a reader sees, up to a limit in bytes', () => {
  expect(lineFault('🎿'.repeat(30), 30)).toBeNull();
  expect(lineFault('👩‍👩‍👧'.repeat(30), 30)).toBeNull();
  expect(lineFault('🎿'.repeat(31), 30)).toBe('too_long');
  expect(lineFault(`x${'\u0301'.repeat(1100)}`, 30)).toBe('too_long');
});

test.each(['', '\u200D', '\u3164', '\u2800'])('the invisible name %j is blank', (name) => {
  expect(lineFault(cleanLine(name), 30)).toBe('required');
});

test('an initial is a whole character', () => {
  expect(['🎿 Zoë', 'émile', '👩‍👩‍👧 us'].map(initialOf)).toEqual(['🎿', 'É', '👩‍👩‍👧']);
});

test('names match across case, accents and spacing', () => {
  expect(sameName(' CHLOE ', 'Chloé')).toBe(true);
  expect(sameName('Ben', 'Bea')).toBe(false);
});

test.each([
  [' Ana, Ben;Emi, ', ['Ana', 'Ben', 'Emi']],
  ['Smith, Jo\r\n', ['Smith, Jo']],
  ['Smith, Jo\n\nBen', ['Smith, Jo', 'Ben']],
])('%j lists %j', (typed, names) => expect(splitNames(typed)).toEqual(names));
