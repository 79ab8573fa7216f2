import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// SQLSTATE classes that blame the statement: cardinality, data, constraint, syntax and size.
const STATEMENT_AT_FAULT = /^(21|22|23|42|54)/;

/** Whether a query failed because the database is down or slow, so that a retry may succeed. */
export function isDatabaseOutage(error: unknown): boolean {
  if (!(error instanceof DrizzleQueryError)) return false;
  const { cause } = error;
  return !(cause instanceof pg.DatabaseError && STATEMENT_AT_FAULT.test(cause.code ?? ''));
}
