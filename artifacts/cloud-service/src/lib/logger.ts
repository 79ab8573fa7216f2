import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type DestinationStream, type Logger } from 'pino';

const SECRET_FIELDS = [
  'token',
  'accessToken',
  'refreshToken',
  'access_token',
  'refresh_token',
  'authorization',
  'cookie',
  'videoPublishUrl',
];

/** Keeps known fields only: libraries hang whole requests and responses on their errors. */
function describeError(error: unknown): object | undefined {
  if (!(error instanceof Error)) return undefined;
  // Its message lists the query's parameters.
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  const { name, message, code, stack, cause } = error as NodeJS.ErrnoException;
  return { type: name, message, code, stack, cause: describeError(cause) };
}

/** Writes without blocking by default, so that a slow log collector cannot stall the sticks. */
export function createLogger(
  level: string,
  output: DestinationStream = destination({ sync: false }),
): Logger {
  const redact = SECRET_FIELDS.flatMap((field) => [field, `*.${field}`]);
  return pino({ level, redact, serializers: { err: describeError } }, output);
}
