import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';

function describe(request: Request, response: Response): object {
  const route = (request.route as { path: string } | undefined)?.path;
  return { method: request.method, route, status: response.statusCode, ip: request.ip };
}

/** Logs the route's pattern and never the address, the headers or the body, which hold secrets. */
export function requestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startedAtMs = performance.now();
    response.once('finish', () => {
      const durationMs = Math.round(performance.now() - startedAtMs);
      logger.info({ ...describe(request, response), durationMs }, 'request');
    });
    next();
  };
}
