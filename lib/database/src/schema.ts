import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
} from 'drizzle-orm/pg-core';
import type { Telemetry } from '@remote-drone/link-protocol';

// Ids are text, so that looking up whatever a client sends finds nothing instead of failing a cast.
const NEW_ID = sql`gen_random_uuid()`;
const INSTANT = { withTimezone: true, precision: 3 } as const;
const CASCADE = { onDelete: 'cascade' } as const;

export const organisations = pgTable('organisations', {
  /** The identity provider's `org_id`. */
  id: text().primaryKey(),
  name: text().notNull(),
});

export const users = pgTable(
  'users',
  {
    id: text().primaryKey().default(NEW_ID),
    orgId: text()
      .notNull()
      .references(() => organisations.id, CASCADE),
    /** The identity provider's `sub`. Null once the user is erased. */
    subject: text(),
    email: text().notNull(),
    displayName: text().notNull(),
    role: text({ enum: ['operator', 'supervisor'] }).notNull(),
    units: text({ enum: ['metric', 'imperial'] })
      .notNull()
      .default('metric'),
    deletionRequestedAt: timestamp(INSTANT),
  },
  (user) => [unique('users_identity').on(user.orgId, user.subject)],
);

/** One user on one device, from sign-in to sign-out. */
export const signIns = pgTable(
  'sign_ins',
  {
    id: text().primaryKey().default(NEW_ID),
    userId: text()
      .notNull()
      .references(() => users.id, CASCADE),
    refreshHash: text().notNull().unique('sign_ins_refresh'),
    previousRefreshHash: text().unique('sign_ins_previous_refresh'),
    /** With the previous refresh token, this yields the current one again. */
    rotationSalt: text().notNull(),
    /** The provider's refresh token, encrypted under a key that only our refresh token yields. */
    sealedProviderToken: text().notNull(),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (signIn) => [index('sign_ins_by_user').on(signIn.userId)],
);

export const accessTokens = pgTable(
  'access_tokens',
  {
    hash: text().primaryKey(),
    signInId: text()
      .notNull()
      .references(() => signIns.id, CASCADE),
    expiresAt: timestamp(INSTANT).notNull(),
  },
  (token) => [index('access_tokens_by_sign_in').on(token.signInId)],
);

export const drones = pgTable(
  'drones',
  {
    id: text().primaryKey().default(NEW_ID),
    orgId: text()
      .notNull()
      .references(() => organisations.id, CASCADE),
    serial: text().notNull(),
    name: text().notNull(),
    make: text({ enum: ['DJI', 'Parrot'] }).notNull(),
    model: text().notNull(),
    lastSeenAt: timestamp(INSTANT).notNull(),
    lastTelemetry: jsonb().$type<Telemetry>(),
  },
  (drone) => [unique('drones_identity').on(drone.orgId, drone.serial)],
);

export const controlSessions = pgTable(
  'control_sessions',
  {
    id: text().primaryKey().default(NEW_ID),
    droneId: text()
      .notNull()
      .references(() => drones.id, CASCADE),
    userId: text()
      .notNull()
      .references(() => users.id, CASCADE),
    state: text({ enum: ['requesting', 'active', 'ended', 'lost', 'denied'] }).notNull(),
    startedAt: timestamp(INSTANT).notNull(),
    endedAt: timestamp(INSTANT),
    endReason: text({ enum: ['released', 'reclaimed', 'linkLost', 'denied', 'timeout'] }),
    detail: text(),
  },
  (session) => [index('control_sessions_by_drone').on(session.droneId, session.startedAt)],
);

export const flights = pgTable(
  'flights',
  {
    id: text().primaryKey().default(NEW_ID),
    /** Repeats the drone's organisation, so that one index serves its list of flights. */
    orgId: text()
      .notNull()
      .references(() => organisations.id, CASCADE),
    droneId: text()
      .notNull()
      .references(() => drones.id, CASCADE),
    state: text({ enum: ['open', 'finished'] }).notNull(),
    startedAt: timestamp(INSTANT).notNull(),
    /** While the flight is open, the newest moment recorded. */
    endedAt: timestamp(INSTANT).notNull(),
    durationS: integer().notNull().default(0),
    maxAltM: doublePrecision().notNull().default(0),
    distanceM: doublePrecision().notNull().default(0),
    startPlaceName: text(),
    pointCount: integer().notNull().default(0),
  },
  (flight) => [
    index('flights_by_organisation').on(flight.orgId, flight.startedAt, flight.id),
    index('flights_by_drone').on(flight.droneId, flight.startedAt, flight.id),
  ],
);

export const flightPoints = pgTable(
  'flight_points',
  {
    flightId: text()
      .notNull()
      .references(() => flights.id, CASCADE),
    ts: timestamp(INSTANT).notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    altAgl: doublePrecision(),
    hSpeed: doublePrecision(),
    batteryPct: integer(),
  },
  (point) => [primaryKey({ columns: [point.flightId, point.ts] })],
);
