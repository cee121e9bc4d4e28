import type { ErrorRequestHandler, RequestHandler } from 'express';
import { isConnectionError } from '../database/isConnectionError';
import type { Logger } from '../logger';
import { HttpError } from './HttpError';

/** Express and its middleware mark the errors that a request caused with a 4xx `status`. */
function getClientErrorStatus(error: unknown): number | undefined {
  const status = error instanceof Error && 'status' in error ? Number(error.status) : NaN;
  return status >= 400 && status < 500 ? status : undefined;
}

export function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;

  const status = getClientErrorStatus(error);
  if (status === 404) return new HttpError(404, 'not_found', 'There is nothing at this address.');
  if (status === 413) return new HttpError(413, 'body_too_large', 'That is too much to send.');
  if (status) return new HttpError(status, 'invalid_request', 'The request could not be read.');
  if (isConnectionError(error)) {
    return new HttpError(503, 'database_unavailable', 'Rambla is busy. Try again in a moment.');
  }
  return new HttpError(500, 'internal_error', 'Something went wrong on our side. Try again.');
}

export const rejectUnknownRoute: RequestHandler = () => {
  throw new HttpError(404, 'not_found', 'There is nothing at this address.');
};

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message, details } = toHttpError(error);
    if (status >= 500) logger.error({ err: error }, 'Request failed');
    if (details.retryAfterSeconds) response.set('Retry-After', String(details.retryAfterSeconds));
    response.set('Cache-Control', 'no-store');
    response.status(status).json({ error: { code, message, ...details } });
  };
}
