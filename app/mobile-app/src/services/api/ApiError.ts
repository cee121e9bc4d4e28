/** The `code` of a failure for which the server sent no error body. */
export type ClientErrorCode = 'network' | 'timeout' | 'invalidResponse';

interface ApiErrorDetails {
  code: ClientErrorCode | (string & {});
  status?: number;
  retryAfterSeconds?: number;
  cause?: unknown;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  /** The server's error code, or a `ClientErrorCode`. */
  readonly code: ApiErrorDetails['code'];
  /** The HTTP status of an error response. Undefined if no response came from the API. */
  readonly status: number | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(message: string, { code, status, retryAfterSeconds, cause }: ApiErrorDetails) {
    super(message, { cause });
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  /** Whether the same request can succeed later. */
  get isRetryable(): boolean {
    return this.status === undefined || [408, 429].includes(this.status) || this.status >= 500;
  }
}
