import type { Limit } from '../limits/rate-limits.ts';

export const EXPORTS: Limit = {
  name: 'exports',
  what: 'downloads of your data',
  points: 10,
  seconds: 3600,
};
export const REPORTS: Limit = { name: 'reports', what: 'reports', points: 5, seconds: 3600 };
/** Each one, and the reopening that it allows, is a mail to every member. */
export const CONFIRMATIONS: Limit = {
  name: 'confirmations',
  what: 'confirmations',
  points: 60,
  seconds: 3600,
};
