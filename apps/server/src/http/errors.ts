import { ERROR_STATUS, LIMITS, Refusal, type Problem } from '@tripspan/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isOutage } from '../db/outage.ts';

const FRAMEWORK_PROBLEMS: Record<string, Problem> = {
  FST_ERR_CTP_BODY_TOO_LARGE: {
    code: 'too_large',
    message: `The body is over the limit of ${LIMITS.bodyBytes} bytes`,
  },
  FST_ERR_CTP_INVALID_JSON_BODY: { code: 'invalid', message: 'The body is not valid JSON' },
  FST_ERR_CTP_INVALID_MEDIA_TYPE: {
    code: 'invalid',
    message: 'Content-Type must be application/json',
  },
  FST_ERR_BAD_URL: { code: 'invalid', message: 'The path is not validly encoded' },
  FST_ERR_MAX_PARAM_LENGTH: { code: 'invalid', message: 'A part of the path is too long' },
};

export function problemOf(error: unknown): Problem {
  if (error instanceof Refusal) return error.problem;
  const { code = '', statusCode = 500, message = '' } = error as Partial<FastifyError>;
  if (FRAMEWORK_PROBLEMS[code]) return FRAMEWORK_PROBLEMS[code];
  if (statusCode < 500) return { code: 'invalid', message };
  return isOutage(error)
    ? {
        code: 'unavailable',
        message: 'The database is unreachable or out of space. Try again shortly',
      }
    : { code: 'internal', message: 'The server failed. Its log has the cause' };
}

export function answerError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const problem = problemOf(error);
  const status = ERROR_STATUS[problem.code];
  if (status >= 500)
    request.log.error({ err: error, route: request.routeOptions?.url }, 'A request failed');
  if (problem.retryAfterSeconds) reply.header('retry-after', problem.retryAfterSeconds);
  if (problem.code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  // Closing mid-upload would reset the connection before the sender could read why.
  if (problem.code === 'too_large') reply.removeHeader('connection');
  void reply.status(status).header('cache-control', 'no-store').send(problem);
}
