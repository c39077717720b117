import {
  ERROR_STATUS,
  fillPath,
  Refusal,
  routes,
  type AnswerOf,
  type BodyOf,
  type ParamsOf,
  type Problem,
  type QueryOf,
  type Reason,
  type RouteName,
} from '@tripspan/core';
import { Offline } from '../failures.ts';
import type { Ports } from '../ports.ts';

const TIMEOUT_MS = 15_000;
const FILE_ROUTES: readonly RouteName[] = ['tripCalendar', 'availabilityCsv'];

export interface Input<Name extends RouteName> {
  params?: ParamsOf<Name>;
  query?: QueryOf<Name>;
  body?: BodyOf<Name>;
}

export type Api = <Name extends RouteName>(
  name: Name,
  input?: Input<Name>,
) => Promise<AnswerOf<Name>>;

export function isRefusal(error: unknown, cause: Problem['code'] | Reason): error is Refusal {
  return (
    error instanceof Refusal && (error.problem.code === cause || error.problem.reason === cause)
  );
}

function queryString(query: unknown): string {
  const pairs = Object.entries(query ?? {}).filter(([, value]) => value !== undefined);
  return pairs
    .map(([key, value], index) => `${index ? '&' : '?'}${key}=${encodeURIComponent(String(value))}`)
    .join('');
}

/** Only our own JSON counts as an answer: a proxy's 403 page must not end a membership. */
function read(name: RouteName, { status, text }: { status: number; text: string }): unknown {
  const isFile = FILE_ROUTES.includes(name) && !/^\s*</.test(text);
  if (status === 200) return isFile ? text : JSON.parse(text);
  const { code, message, ...details } = JSON.parse(text) as Problem;
  if (ERROR_STATUS[code] !== status) throw new Offline();
  return new Refusal(code, message, details);
}

export function createApi(
  ports: Ports,
  token: string | null,
  onReach: (reached: boolean) => void,
): Api {
  return async (name, { params = {}, query, body } = {}) => {
    const { method, path } = routes[name];
    const answer = await ports
      .http({
        method,
        url: ports.serverUrl + fillPath(path, params) + queryString(query),
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        timeoutMs: TIMEOUT_MS,
      })
      .then((response) => read(name, response))
      .catch(() => new Offline());
    onReach(!(answer instanceof Offline));
    if (answer instanceof Error) throw answer;
    return answer as AnswerOf<typeof name>;
  };
}
