import type { RequestHandler } from 'express';
import type { Logger } from '../logger';

/** Logs the route's pattern and never the URL, which can hold an address or a code. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info({
        method: request.method,
        route: request.route && request.baseUrl + request.route.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
