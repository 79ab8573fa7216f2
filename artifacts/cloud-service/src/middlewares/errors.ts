import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler, RequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseOutage } from '@remote-drone/database';
import { HttpError, invalidRequest, notFound } from '../lib/httpError';

/** PostgreSQL fails on a NUL in any text, even one that is only looked up. */
export const refuseNul: RequestHandler = (request, _response, next) => {
  if (request.url.includes('%00')) throw invalidRequest('The address holds a NUL character.');
  next();
};

export const refuseUnknownAddress: RequestHandler = () => {
  throw notFound('address');
};

function toHttpError(err: unknown, logger: Logger): HttpError {
  if (err instanceof HttpError) return err;
  if (isDatabaseOutage(err)) {
    logger.warn({ err }, 'a request found the database down');
    const message = 'The database is not available. Try again in a moment.';
    return new HttpError(503, 'temporarily_unavailable', message);
  }
  // Express's parsers quote the input in their messages, and the input may be a token.
  const { status = 500 } = err as { status?: number };
  if (status >= 400 && status < 500) {
    const message = `The request cannot be read: ${STATUS_CODES[status]}.`;
    return new HttpError(status, 'invalid_request', message);
  }
  logger.error({ err }, 'a request failed');
  return new HttpError(500, 'server_error', 'Something went wrong in the service.');
}

export function replyWithError(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, _next) => {
    const { status, code, message } = toHttpError(error, logger);
    if (response.headersSent) {
      response.destroy();
      return;
    }
    // These may have been set for a file that then could not be sent.
    for (const header of ['Content-Encoding', 'Content-Type']) response.removeHeader(header);
    response.status(status).set('Cache-Control', 'no-store').json({ error: code, message });
  };
}
