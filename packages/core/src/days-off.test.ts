import { expect, test } from 'vitest';
import { daysOffNeeded } from './index.ts';

const easter = new Set(['2027-03-26', '2027-03-28', '2027-03-29']);

test.each([
  ['a weekend', '2027-03-20', '2027-03-21', 0],
  ['a plain week', '2027-03-13', '2027-03-19', 5],
  ['a long weekend of holidays', '2027-03-26', '2027-03-29', 0],
  ['a week whose holiday on Sunday saves nothing', '2027-03-26', '2027-04-01', 3],
])('%s', (_, start, end, expected) => {
  expect(daysOffNeeded({ start, end }, easter)).toBe(expected);
});
