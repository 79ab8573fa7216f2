import { DrizzleQueryError } from 'drizzle-orm';

/** What a command prints when it fails. A failed query's own message is only its SQL. */
export function reasonFor(error: unknown): string {
  if (error instanceof DrizzleQueryError) {
    return `The database (DATABASE_URL or DATA_DIR) failed: ${reasonFor(error.cause)}`;
  }
  if (!(error instanceof Error)) return String(error);
  return error.message || String((error as NodeJS.ErrnoException).code);
}
