import { eq, sql, type SQL } from 'drizzle-orm';
import { flights, type Database } from '@remote-drone/database';
import type { FlightUpdate } from './backlog';
import type { Flight } from './flight';

export interface NamedUpdate extends FlightUpdate {
  startPlaceName: string | null;
}

/**
 * Stores a batch in one statement, which is safe to repeat. It travels as one JSON value, because
 * building a statement row by row would hold up the event loop that relays the sticks.
 */
export async function saveUpdates(db: Database, updates: NamedUpdate[]): Promise<void> {
  const rows = updates.map(({ flight, newPoints, startPlaceName }) => ({
    id: flight.id,
    droneId: flight.droneId,
    state: flight.finished ? 'finished' : 'open',
    startedAtMs: flight.startedAtMs,
    endedAtMs: flight.endedAtMs,
    maxAltM: flight.maxAltM,
    distanceM: flight.distanceM,
    startPlaceName,
    newPoints,
  }));
  await db.execute(sql`
    with batch as (
      select given.*, drones.org_id
      from json_to_recordset(${JSON.stringify(rows)}::json) as given(
        id text, "droneId" text, state text, "startedAtMs" float8, "endedAtMs" float8,
        "maxAltM" float8, "distanceM" float8, "startPlaceName" text, "newPoints" json)
      join drones on drones.id = given."droneId"
    ), added as (
      insert into flight_points (flight_id, ts, lat, lon, alt_agl, h_speed, battery_pct)
      select id, to_timestamp("atMs" / 1000), lat, lon, "altAgl", "hSpeed", "batteryPct"
      from batch, json_to_recordset("newPoints") as point(
        "atMs" float8, lat float8, lon float8, "altAgl" float8, "hSpeed" float8, "batteryPct" int)
      on conflict do nothing
      returning flight_id as id
    )
    insert into flights (id, org_id, drone_id, state, started_at, ended_at, duration_s,
      max_alt_m, distance_m, start_place_name, point_count)
    select id, org_id, "droneId", state, to_timestamp("startedAtMs" / 1000),
      to_timestamp("endedAtMs" / 1000), round(("endedAtMs" - "startedAtMs") / 1000),
      "maxAltM", "distanceM", "startPlaceName", coalesce(added_count, 0)
    from batch
    left join (select id, count(*) as added_count from added group by id) as counts using (id)
    on conflict (id) do update set
      state = excluded.state, ended_at = excluded.ended_at, duration_s = excluded.duration_s,
      max_alt_m = excluded.max_alt_m, distance_m = excluded.distance_m,
      start_place_name = excluded.start_place_name,
      point_count = flights.point_count + excluded.point_count
    where flights.state = 'open' and flights.ended_at <= excluded.ended_at`);
}

function outermostPoint(order: SQL): SQL<Flight['lastPoint']> {
  return sql`(
    select json_build_object('atMs', extract(epoch from ts) * 1000, 'lat', lat, 'lon', lon)
    from flight_points where flight_id = flights.id order by ts ${order} limit 1)`;
}

/** The flights that were in the air when the service last stopped, oldest first. */
export async function loadOpenFlights(db: Database): Promise<Flight[]> {
  const rows = await db
    .select({
      stored: flights,
      firstPoint: outermostPoint(sql`asc`),
      lastPoint: outermostPoint(sql`desc`),
    })
    .from(flights)
    .where(eq(flights.state, 'open'))
    .orderBy(flights.startedAt);
  return rows.map(({ stored, firstPoint, lastPoint }) => ({
    id: stored.id,
    droneId: stored.droneId,
    startedAtMs: stored.startedAt.getTime(),
    endedAtMs: stored.endedAt.getTime(),
    maxAltM: stored.maxAltM,
    distanceM: stored.distanceM,
    firstPoint,
    lastPoint,
    finished: false,
  }));
}
