import { expect, test } from 'vitest';
import { markedRuns } from './marked-runs';

test('like days join into one stretch, also across the end of a year', () => {
  expect(markedRuns('2027-12-29', '.uuum..u')).toEqual([
    { start: '2027-12-30', end: '2028-01-01', status: 'unavailable' },
    { start: '2028-01-02', end: '2028-01-02', status: 'maybe' },
    { start: '2028-01-05', end: '2028-01-05', status: 'unavailable' },
  ]);
});
