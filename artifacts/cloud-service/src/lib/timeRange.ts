import { and, gte, lte, type Column, type SQL } from 'drizzle-orm';
import { invalidRequest } from './httpError';

function parseBound(name: string, text: string): Date {
  const date = new Date(text);
  const year = date.getUTCFullYear();
  // PostgreSQL has no year 0, and cannot read the way JavaScript writes years after 9999.
  if (year >= 1 && year <= 9999) return date;
  throw invalidRequest(`${name}: the year must be from 0001 to 9999`);
}

/** The condition for a query's `from` and `to`, both inclusive. */
export function withinRange(
  column: Column,
  range: { from?: string; to?: string },
): SQL | undefined {
  return and(
    range.from ? gte(column, parseBound('from', range.from)) : undefined,
    range.to ? lte(column, parseBound('to', range.to)) : undefined,
  );
}
