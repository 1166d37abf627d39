/** `network` covers both no connection and a timeout. */
type ApiErrorKind = 'network' | 'rateLimited' | 'notFound' | 'refused' | 'invalidResponse';

export class ApiError extends Error {
  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    /** The device time at which a rate limit's backoff ends. */
    readonly retryTime: number | null = null,
  ) {
    super(message);
    this.name = 'ApiError';
  }
}

export function getErrorKind(error: Error): ApiErrorKind {
  return error instanceof ApiError ? error.kind : 'refused';
}
