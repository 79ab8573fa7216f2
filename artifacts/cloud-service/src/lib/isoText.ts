import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A timestamp as the API writes it, for JSON that the database builds. */
export function isoText(timestamp: SQLWrapper): SQL {
  return sql`to_char(${timestamp} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
