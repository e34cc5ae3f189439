export type ApiErrorKind =
  'offline' | 'unreachable' | 'notFound' | 'rejected' | 'server' | 'malformed';

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    url: string,
  ) {
    super(`Request to ${url} failed: ${kind}.`);
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): boolean {
  return error instanceof ApiError && error.kind === kind;
}

export const OFFLINE_MESSAGE = "You're offline — try again when connected";

/** Returns the text that the viewer sees for a failed request. */
export function getErrorMessage(error: unknown): string {
  return isApiError(error, 'offline') ? OFFLINE_MESSAGE : "Couldn't get picks right now";
}
