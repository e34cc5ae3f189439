import {STATUS_CODES} from 'node:http';

import type {Context, ErrorHandler} from 'hono';
import {HTTPException} from 'hono/http-exception';
import type {ContentfulStatusCode} from 'hono/utils/http-status';
import type {Logger} from 'pino';
import type {z} from 'zod';

import {describeError} from '../logger.js';
import type {AppEnv} from '../routes/dependencies.js';
import type {errorSchema} from '../routes/schemas.js';

const MAX_REPORTED_ISSUES = 3;
const MAX_ISSUE_LENGTH = 300;

/** The code is the status text in snake case, such as "too_many_requests". */
export function createErrorBody(
  status: number,
  message: string,
  requestId: string,
): z.infer<typeof errorSchema> {
  const code = (STATUS_CODES[status] ?? 'error').toLowerCase().replaceAll(' ', '_');
  return {error: {code, message, requestId}};
}

export function respondWithError(
  context: Context<AppEnv>,
  status: ContentfulStatusCode,
  message: string,
): Response {
  return context.json(createErrorBody(status, message, context.get('requestId')), status);
}

export function throwValidationError(
  result: {success: true} | {success: false; error: z.ZodError},
): void {
  if (!result.success) {
    const message = result.error.issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map(issue =>
        `${issue.path.join('.') || 'body'}: ${issue.message}`.slice(0, MAX_ISSUE_LENGTH),
      )
      .join('; ');
    throw new HTTPException(400, {message});
  }
}

export function handleNotFound(context: Context<AppEnv>): Response {
  return respondWithError(context, 404, 'No route has this method and path.');
}

export function createErrorHandler(logger: Logger): ErrorHandler<AppEnv> {
  return (error, context) => {
    if (error instanceof HTTPException) {
      return respondWithError(context, error.status, error.message);
    }
    logger.error({requestId: context.get('requestId'), ...describeError(error)}, 'Request failed');
    return respondWithError(context, 500, 'The server failed to handle the request.');
  };
}
