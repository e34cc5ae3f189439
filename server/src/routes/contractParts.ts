import type {z} from '@hono/zod-openapi';

import {errorSchema} from './schemas.js';

interface JsonContent<Schema> {
  description: string;
  content: {'application/json': {schema: Schema}};
}

export function describeJson<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): JsonContent<Schema> {
  return {description, content: {'application/json': {schema}}};
}

/** Without `required`, zod-openapi skips validation of a request that has no body. */
export function describeJsonBody<Schema extends z.ZodType>(
  schema: Schema,
): JsonContent<Schema> & {required: true} {
  return {...describeJson(schema, 'The request body.'), required: true};
}

export const errorResponses = {
  400: describeJson(errorSchema, 'The input is invalid.'),
  429: describeJson(errorSchema, 'The client exceeded its rate limit.'),
};

export const bodyErrorResponses = {
  ...errorResponses,
  413: describeJson(errorSchema, 'The body exceeds the size limit.'),
  415: describeJson(errorSchema, 'The body is not application/json.'),
};

export const notFoundResponse = {
  404: describeJson(errorSchema, 'No title has this id.'),
};
