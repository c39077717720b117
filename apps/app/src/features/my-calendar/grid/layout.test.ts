import { expect, test } from 'vitest';
import { dayAt, layOut, metricsFor } from './layout';

const window = { start: '2027-02-17', end: '2027-04-11' };
const holidays = new Map([['2027-03-26', 'Good Friday']]);

test.each([320, 390, 700])(
  'at %i points wide, each day is a full target and is found at its centre',
  (width) => {
    const metrics = metricsFor(width, 1);
    const layout = layOut(window, 7, metrics, holidays);
    expect(metrics.cellWidth).toBeGreaterThanOrEqual(44);
    expect(layout.months[0].weeks[0][0]).toBe('2027-02-14');

    for (const { top, weeks } of layout.months) {
      weeks.forEach((week, row) =>
        week.forEach((day, column) => {
          const x = metrics.margin + (column + 0.5) * metrics.cellWidth;
          const y = top + metrics.headingHeight + (row + 0.5) * metrics.rowHeight;
          expect(dayAt(layout, x, y)).toMatchObject(
            day ? { day, isExact: true } : { isExact: false },
          );
        }),
      );
    }
  },
);

test('a heading is nearest to its month’s first day, and the gap above it to the last before', () => {
  const layout = layOut(window, 1, metricsFor(390, 2), holidays);
  const { top } = layout.months[2];
  expect(dayAt(layout, 200, top + 1)).toEqual({ day: '2027-04-01', isExact: false });
  expect(dayAt(layout, 200, top - 1)).toEqual({ day: '2027-03-31', isExact: false });
});
