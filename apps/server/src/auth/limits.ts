import type { Limit } from '../limits/rate-limits.ts';

const HOUR = 3600;
const TEN_MINUTES = 600;

/**
 * One sender gets only part of an email address's allowance, so a stranger cannot lock its owner out.
 * A network's own allowance is wide enough for a whole group behind one router.
 */
export interface EmailLimits {
  bySender: Limit;
  byEmail: Limit;
  byNetwork: Limit;
}

function emailLimits(name: string, what: string, perEmail: number): EmailLimits {
  return {
    bySender: {
      name: `${name}BySender`,
      what: `${what} for this email address`,
      points: 10,
      seconds: HOUR,
    },
    byEmail: {
      name: `${name}ByEmail`,
      what: `${what} for this email address`,
      points: perEmail,
      seconds: HOUR,
    },
    byNetwork: {
      name: `${name}ByNetwork`,
      what: `${what} from this network`,
      points: 200,
      seconds: TEN_MINUTES,
    },
  };
}

export const CODES_SENT = emailLimits('codes', 'codes', 20);
export const WRONG_CODES = emailLimits('guesses', 'wrong codes', 30);

export const EXCHANGES: Limit = {
  name: 'exchanges',
  what: 'sign-ins from this network',
  points: 300,
  seconds: TEN_MINUTES,
};
export const GUEST_JOINS: Limit = {
  name: 'guests',
  what: 'guests from this network',
  points: 300,
  seconds: TEN_MINUTES,
};
