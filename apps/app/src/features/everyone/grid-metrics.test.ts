import { rankCandidates } from '@tripspan/core';
import { describe, expect, test } from 'vitest';
import { blocksAround, spanAt } from './grid-metrics';

describe('the blocks that are drawn', () => {
  test('cover the viewport wherever it has scrolled to, and little more', () => {
    const [size, viewport, count] = [290, 298, 37];
    for (let x = 0; x <= size * count - viewport; x += 7) {
      const blocks = blocksAround(Math.floor(x / size), viewport, size, count);
      expect(blocks[0] * size).toBeLessThanOrEqual(x);
      expect((blocks.at(-1) + 1) * size).toBeGreaterThanOrEqual(x + viewport);
      expect(blocks.length).toBeLessThanOrEqual(4);
    }
  });
});

describe('a tap on a day', () => {
  const march = { windowStart: '2027-03-01', windowEnd: '2027-03-31', tripLength: 3 };
  const startFor = (day, { startWeekdays = null, today = '2027-01-01' } = {}) => {
    const group = { ...march, minHeadcount: 1, startWeekdays };
    return spanAt(rankCandidates({ group, members: [] }, today), day)?.start;
  };

  test('picks the span that starts there', () => {
    expect(startFor('2027-03-10')).toBe('2027-03-10');
  });

  test('picks the last span near the end of the window, and the first on a past day', () => {
    expect(startFor('2027-03-31')).toBe('2027-03-29');
    expect(startFor('2027-03-02', { today: '2027-03-15' })).toBe('2027-03-15');
  });

  test('with Friday starts picks the weekend that holds the day, or else the next', () => {
    expect(startFor('2027-03-07', { startWeekdays: [5] })).toBe('2027-03-05');
    expect(startFor('2027-03-08', { startWeekdays: [5] })).toBe('2027-03-12');
  });

  test('picks nothing when no span is left', () => {
    expect(startFor('2027-03-31', { today: '2027-03-30' })).toBeUndefined();
  });
});
