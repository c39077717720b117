import Joi from 'joi';
import { isDay } from '../days.ts';
import type { Reason } from '../errors.ts';
import {
  cleanInviteCode,
  hasInviteCodeShape,
  INVITE_CODE_LENGTH,
  parseInviteLink,
} from '../invites.ts';
import { LIMITS } from '../limits.ts';
import { LOCALES } from '../locales.ts';
import { cleanLine, lineFault } from '../names.ts';

function refuse(helpers: Joi.CustomHelpers, reason: Reason, cause: string): Joi.ErrorReport {
  return helpers.message({ custom: `{{#label}} ${cause}` }, { reason });
}

/** A string that is tidied as people really type it, and then tested. */
function tidied(tidy: (typed: string) => string, test: (clean: string) => boolean, shape: string) {
  return Joi.string()
    .max(2048)
    .custom((typed: string, helpers) => {
      const clean = tidy(typed);
      return test(clean) ? clean : refuse(helpers, 'malformed', `must be ${shape}`);
    })
    .description(shape);
}

const trim = (typed: string) => typed.trim();

export const day = tidied(trim, isDay, 'a date that exists, as YYYY-MM-DD');

export const inviteCode = tidied(
  cleanInviteCode,
  hasInviteCodeShape,
  `${INVITE_CODE_LENGTH} letters and digits`,
);

export const inviteLink = tidied(
  trim,
  (link) => parseInviteLink(link) !== null,
  'an invite link, /join/CODE#secret',
);

export const emailCode = tidied(
  (typed) => typed.replace(/[\s-]/g, ''),
  (code) => /^\d{6}$/.test(code),
  'six digits',
);

export const email = Joi.string()
  .trim()
  .lowercase()
  .max(254)
  // An address that is copied from a contact or a page often brings invisible marks along.
  .custom((typed: string) => cleanLine(typed.replace(/\p{Cf}/gu, '')))
  .email({ tlds: false });

export function line(maxChars: number) {
  const shape = `at most ${maxChars} characters and ${LIMITS.nameBytes} bytes`;
  return Joi.string()
    .custom((typed: string, helpers) => {
      const clean = cleanLine(typed);
      const fault = lineFault(clean, maxChars);
      if (!fault) return clean;
      return refuse(
        helpers,
        fault,
        fault === 'required' ? 'must not be blank' : `must be ${shape}`,
      );
    })
    .description(`Trimmed; ${shape}`);
}

/** Several lines of the user's text, with plain line ends. */
export function paragraphs(maxChars: number) {
  return Joi.string()
    .custom((typed: string, helpers) => {
      const clean = typed
        .split(/\r\n?|\n/)
        .map(cleanLine)
        .join('\n')
        .trim();
      return clean || refuse(helpers, 'required', 'must not be blank');
    })
    .max(maxChars);
}

export const id = Joi.string()
  .max(128)
  .pattern(/^[\w.:@-]+$/, 'id');

/** A value that is compared or passed on, never shown. */
export function opaque(maxLength: number) {
  return Joi.string()
    .max(maxLength)
    .pattern(/^[!-~]+$/, 'visible ASCII');
}

export function integer(min: number, max: number) {
  return Joi.number().strict().integer().min(min).max(max);
}

export const flag = Joi.boolean().strict();

export const locale = Joi.string().valid(...LOCALES);

/** `allow(null)` would export a JSON Schema that refuses null. */
export function orNull(schema: Joi.Schema) {
  return Joi.alternatives(schema, Joi.valid(null));
}

/** joi infers no types, so this holds a schema's keys to those of its type. */
export function record<Value>(keys: {
  [Key in keyof Value]-?: Joi.Schema;
}): Joi.ObjectSchema<Value> {
  return Joi.object<Value>(keys);
}
