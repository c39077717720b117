import { Refusal, routes, type RouteName } from '@tripspan/core';
import { bodySchemas, check, paramSchemas, querySchemas } from '@tripspan/core/schemas';
import Joi from 'joi';
import { authHandlers } from '../auth/routes.ts';
import { authenticate } from '../auth/sign-ins.ts';
import type { Context } from '../context.ts';
import { exportHandlers } from '../exports/routes.ts';
import { groupHandlers } from '../groups/routes.ts';
import { holidayHandlers } from '../holidays/routes.ts';
import { createRequestLimit } from '../limits/requests.ts';
import { markHandlers } from '../marks/routes.ts';
import { memberHandlers } from '../members/routes.ts';
import { notifyHandlers } from '../notify/routes.ts';
import { userHandlers } from '../users/routes.ts';
import type { Handlers } from './handlers.ts';

const handlers: Handlers<RouteName> = {
  ...authHandlers,
  ...userHandlers,
  ...notifyHandlers,
  ...groupHandlers,
  ...memberHandlers,
  ...markHandlers,
  ...exportHandlers,
  ...holidayHandlers,
};

export interface RawRequest {
  params: unknown;
  query: unknown;
  body: unknown;
  bearer: string | null;
  ip: string;
}

type SchemasByRoute = Partial<Record<RouteName, Joi.ObjectSchema>>;

const paramsSchema = Joi.object(paramSchemas);

/** Takes a request through sign-in, the request limit and its schemas, to its handler. */
export function createDispatcher(context: Context) {
  const countRequest = createRequestLimit(context.limits);

  return async (
    name: RouteName,
    { params, query, body, bearer, ip }: RawRequest,
  ): Promise<unknown> => {
    const { access } = routes[name];
    const caller = bearer && access !== 'open' ? await authenticate(context, bearer) : null;
    await countRequest(caller?.userId, ip);
    if (!caller && access === 'user') {
      throw new Refusal(
        'unauthorized',
        bearer
          ? 'This sign-in has ended; sign in again'
          : 'Sign in, and send Authorization: Bearer <sessionToken>',
      );
    }

    const checked = (schema: Joi.ObjectSchema | undefined, input: unknown): unknown =>
      schema && check(schema, input);
    const request = {
      params: checked(paramsSchema, params),
      query: checked((querySchemas as SchemasByRoute)[name], query),
      body: checked((bodySchemas as SchemasByRoute)[name], body),
      caller,
      bearer,
      ip,
    };
    // The route table ties each schema to its handler's types.
    return handlers[name](context, request as never);
  };
}
