import type { z } from 'zod';

/** Thrown from a route, this becomes the reply `{error, message}`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function notFound(thing: string): HttpError {
  return new HttpError(404, 'not_found', `No such ${thing}.`);
}

export function invalidRequest(message: string): HttpError {
  return new HttpError(400, 'invalid_request', message);
}

/** The one answer that signs a client out, so it is never given for an outage. */
export function invalidGrant(message: string): HttpError {
  return new HttpError(400, 'invalid_grant', message);
}

/** Validates a query or a body, and refuses it with a message that names the faulty fields. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input ?? {});
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => [...path, message].join(': '));
  throw invalidRequest(faults.join('; '));
}
