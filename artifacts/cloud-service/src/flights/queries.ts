import { and, eq, sql, type SQL } from 'drizzle-orm';
import { flights, type Database } from '@remote-drone/database';
import { isoText } from '../lib/isoText';
import { withinRange } from '../lib/timeRange';

interface FlightQuery {
  droneId?: string;
  from?: string;
  to?: string;
  before?: string;
  limit: number;
}

const FLIGHT_FIELDS = sql`
  id, drone_id as "droneId", ${isoText(sql`started_at`)} as "startedAt",
  ${isoText(sql`ended_at`)} as "endedAt", duration_s as "durationS", max_alt_m as "maxAltM",
  distance_m as "distanceM", start_place_name as "startPlaceName", point_count as "pointCount"`;

function visibleTo(orgId: string): SQL | undefined {
  return and(eq(flights.orgId, orgId), eq(flights.state, 'finished'));
}

/**
 * The rows, in the query's order, as the text of a JSON array. The database writes it, because
 * parsing and serialising a long flight here would hold up the event loop that relays the sticks.
 */
async function jsonArray(db: Database, query: SQL): Promise<string> {
  const { rows } = await db.execute<{ json: string | null }>(
    sql`select array_to_json(array(select found from (${query}) as found))::text as json`,
  );
  return rows[0]?.json ?? '[]';
}

/** A finished flight of this organisation, as the API shows it. */
export async function findFlight(
  db: Database,
  orgId: string,
  id: string,
): Promise<object | undefined> {
  const { rows } = await db.execute(
    sql`select ${FLIGHT_FIELDS} from flights where ${and(visibleTo(orgId), eq(flights.id, id))}`,
  );
  return rows[0];
}

/** Pages by key, so a late page costs no more than the first and a new flight shifts none. */
export function flightsJson(
  db: Database,
  orgId: string,
  { droneId, before, limit, ...range }: FlightQuery,
): Promise<string> {
  const conditions = and(
    visibleTo(orgId),
    droneId === undefined ? undefined : eq(flights.droneId, droneId),
    withinRange(flights.startedAt, range),
    before === undefined
      ? undefined
      : sql`(started_at, id) < ((select started_at from flights where id = ${before}), ${before})`,
  );
  return jsonArray(
    db,
    sql`select ${FLIGHT_FIELDS} from flights where ${conditions}
      order by started_at desc, id desc limit ${limit}`,
  );
}

export function pointsJson(db: Database, flightId: string): Promise<string> {
  return jsonArray(
    db,
    sql`select flight_id as "flightId", ${isoText(sql`ts`)} as ts, lat, lon, alt_agl as "altAgl",
        h_speed as "hSpeed", battery_pct as "batteryPct"
      from flight_points where flight_id = ${flightId} order by flight_points.ts`,
  );
}
