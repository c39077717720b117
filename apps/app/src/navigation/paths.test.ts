import { expect, test } from 'vitest';
import { pathOf, routeAt } from './paths';

test.each([
  '/',
  '/trips/new',
  '/trips/a1-B_2',
  '/trips/a1-B_2/edit',
  '/join',
  '/join/K7M4QX',
  '/join/K7M4QX#se-cr_et',
  '/profile',
  '/sign-in',
])('%s leads to a screen that has that path', (path) => {
  expect(pathOf(routeAt(path))).toBe(path);
});

test.each([
  ['/join/k7m4qx/?utm_source=chat#secret', '/join/K7M4QX#secret'],
  ['/join/K7M', '/join'],
  ['/profile/', '/profile'],
  ['/trips/abc?from=mail', '/trips/abc'],
  ['/trips/%zz', '/'],
])('%s is read as %s', (path, clean) => {
  expect(pathOf(routeAt(path))).toBe(clean);
});
