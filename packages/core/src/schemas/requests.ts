import Joi from 'joi';
import type { Span } from '../days.ts';
import { LIMITS } from '../limits.ts';
import type { BodyOf, MarkBatch, QueryOf, RouteName } from '../routes.ts';
import {
  day,
  email,
  emailCode,
  flag,
  id,
  integer,
  inviteCode,
  inviteLink,
  line,
  locale,
  opaque,
  orNull,
  paragraphs,
  record,
} from './fields.ts';

const displayName = line(LIMITS.displayNameChars);
const status = orNull(Joi.string().valid('unavailable', 'maybe'));
const seq = integer(0, Number.MAX_SAFE_INTEGER).required();
const spanKeys = { start: day.required(), end: day.required() };
const span = record<Span>(spanKeys);

const basics = {
  name: line(LIMITS.groupNameChars),
  windowStart: day,
  windowEnd: day,
  tripLength: integer(1, LIMITS.tripDays),
  minHeadcount: integer(1, LIMITS.headcount),
};

const settings = record<BodyOf<'updateGroup'>>({
  ...basics,
  startWeekdays: orNull(Joi.array().items(integer(1, 7)).min(1).max(7).unique()),
  answerBy: orNull(day),
  expectedNames: Joi.array().items(displayName).max(LIMITS.expectedNames),
  guestsAllowed: flag,
});

type SchemasFor<Values extends Record<RouteName, unknown>> = {
  [Name in RouteName as undefined extends Values[Name] ? never : Name]: Joi.ObjectSchema<
    Values[Name]
  >;
};

export const bodySchemas: SchemasFor<{ [Name in RouteName]: BodyOf<Name> }> = {
  startEmail: record<BodyOf<'startEmail'>>({ email: email.required(), locale }),
  verifyEmail: record<BodyOf<'verifyEmail'>>({
    email: email.required(),
    code: emailCode.required(),
  }),
  // A name or address sent beside a token proves nothing, and is dropped.
  exchange: record<BodyOf<'exchange'>>({
    provider: Joi.string().valid('apple', 'google', 'email').required(),
    token: opaque(8192).required(),
    nonce: opaque(256),
    authorizationCode: opaque(1024),
    locale,
  }).prefs({ stripUnknown: true }),
  joinAsGuest: record<BodyOf<'joinAsGuest'>>({
    inviteLink: inviteLink.required(),
    displayName: displayName.required(),
    requestId: opaque(128).min(22),
    allowSameName: flag,
    locale,
  }),
  previewInvite: record<BodyOf<'previewInvite'>>({ inviteLink: inviteLink.required() }),
  updateMe: record<BodyOf<'updateMe'>>({ displayName, locale, emailNotices: flag }),
  setPushToken: record<BodyOf<'setPushToken'>>({
    channel: Joi.string().valid('apns', 'fcm', 'local').required(),
    token: opaque(1024).required(),
  }),
  createGroup: settings.fork(Object.keys(basics), (field) => field.required()) as Joi.ObjectSchema<
    BodyOf<'createGroup'>
  >,
  joinGroup: record<BodyOf<'joinGroup'>>({ code: inviteCode.required(), secret: opaque(128) }),
  updateGroup: settings,
  confirm: span,
  report: record<BodyOf<'report'>>({
    message: paragraphs(LIMITS.reportChars).required(),
    userId: id,
  }),
  transfer: record<BodyOf<'transfer'>>({ userId: id.required() }),
  updateMember: record<BodyOf<'updateMember'>>({
    answered: flag,
    required: flag,
    partySize: integer(1, LIMITS.partySize),
    note: orNull(line(LIMITS.noteChars)),
  }),
  setMark: record<BodyOf<'setMark'>>({ status: status.required() }),
  sendMarks: record<MarkBatch>({
    membershipId: id.required(),
    clientId: id.required(),
    changes: Joi.array()
      .items(
        record<MarkBatch['changes'][number]>({
          seq,
          date: day.required(),
          status: status.required(),
        }),
      )
      .max(LIMITS.batchChanges)
      .unique('seq')
      .required(),
    answer: record<NonNullable<MarkBatch['answer']>>({ seq, window: orNull(span).required() }),
  }),
};

export const querySchemas: SchemasFor<{ [Name in RouteName]: QueryOf<Name> }> = {
  listGroups: record<QueryOf<'listGroups'>>({ today: day }),
  getGroup: record<QueryOf<'getGroup'>>({ view: Joi.string().valid('compact') }),
  holidayPlaces: record<QueryOf<'holidayPlaces'>>({
    locale,
    country: Joi.string()
      .uppercase()
      .pattern(/^[A-Z]{2}$/, 'country code'),
  }),
  holidays: record<QueryOf<'holidays'>>({ ...spanKeys, locale }),
};

/** By the name that the parameter has in a route's path. */
export const paramSchemas: Readonly<Record<string, Joi.Schema>> = {
  id,
  userId: id,
  date: day,
  place: Joi.string()
    .uppercase()
    .pattern(/^[A-Z]{2}(-[A-Z0-9]{1,12})?$/, 'country or region code'),
};
