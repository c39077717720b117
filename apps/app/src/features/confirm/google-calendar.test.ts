import { expect, test } from 'vitest';
import { googleCalendarLink } from './google-calendar';

test('the link ends on the day after the trip, and keeps the name as text', () => {
  const link = googleCalendarLink('Ski & sun #1', { start: '2027-08-14', end: '2027-08-16' });
  expect(Object.fromEntries(new URL(link).searchParams)).toEqual({
    action: 'TEMPLATE',
    text: 'Ski & sun #1',
    dates: '20270814/20270817',
  });
});
