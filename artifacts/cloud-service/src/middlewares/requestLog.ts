import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs the route's pattern and never the address, the headers or the body, which hold secrets. */
export function requestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const { method, ip } = request;
    const startedAtMs = performance.now();
    response.once('finish', () => {
      const route = (request.route as { path: string } | undefined)?.path;
      const durationMs = Math.round(performance.now() - startedAtMs);
      logger.info({ method, route, status: response.statusCode, ip, durationMs }, 'request');
    });
    next();
  };
}
