import type { AnswerOf, BodyOf, ParamsOf, QueryOf, RouteName, routes } from '@tripspan/core';
import type { Caller } from '../auth/sign-ins.ts';
import type { Context } from '../context.ts';
import type { Prepared } from './prepared.ts';

/** A request whose sender is known and whose input has passed its schemas. */
interface Request<Name extends RouteName> {
  params: ParamsOf<Name>;
  query: QueryOf<Name>;
  body: BodyOf<Name>;
  /** Null on an open route, and on an optional one without a live sign-in. */
  caller: RouteAccess<Name> extends 'user' ? Caller : Caller | null;
  /** The token as it was sent, live or not. */
  bearer: string | null;
  /** The sender's address, or for IPv6 its network. */
  ip: string;
}

type RouteAccess<Name extends RouteName> = (typeof routes)[Name]['access'];

type Handler<Name extends RouteName> = (
  context: Context,
  request: Request<Name>,
) => AnswerOf<Name> | Prepared | Promise<AnswerOf<Name> | Prepared>;

export type Handlers<Names extends RouteName> = { [Name in Names]: Handler<Name> };
