import { z } from 'zod';

/** What the service accepts from a socket. A separate entry, so that clients need not load zod. */

const instant = z.iso.datetime();
// PostgreSQL stores neither NUL nor half a surrogate pair, and no label needs a control character.
const text = (maxLength: number): z.ZodString =>
  z
    .string()
    .max(maxLength)
    .regex(/^[^\p{Cc}\p{Cs}]*$/u, 'must not hold control characters');
const id = text(64).min(1);
const label = text(100).trim().min(1);
const reading = z.number().nullable().default(null);
const seq = z.int().nonnegative();
const commandKind = z.enum(['sticks', 'hold', 'rth', 'land']);

export const telemetrySampleSchema = z.object({
  ts: instant,
  lat: reading,
  lon: reading,
  altAgl: reading,
  altMsl: reading,
  hSpeed: reading,
  vSpeed: reading,
  heading: reading,
  batteryPct: reading,
  batteryV: reading,
  gpsSats: reading,
  signalPct: reading,
  flightMode: text(100).nullable().default(null),
  homeLat: reading,
  homeLon: reading,
  isFlying: z.boolean().nullable().default(null),
});

export const tokenRenewalSchema = z.object({ token: z.string().min(1).max(512) });

export const subscriptionSchema = z.object({ droneId: id });

export const controlRequestSchema = z.object({ droneId: id, requestId: id.optional() });

export const commandSchema = z.object({
  sessionId: id,
  seq,
  ts: instant,
  kind: commandKind,
  throttle: z.number().default(0),
  yaw: z.number().default(0),
  pitch: z.number().default(0),
  roll: z.number().default(0),
});

export const releaseSchema = z.object({
  sessionId: id,
  reason: z.enum(['released', 'linkLost', 'timeout']).optional(),
});

export const ackSchema = z.object({ sessionId: id, seq, applied: z.boolean(), doing: commandKind });

export const helloSchema = z.object({
  serial: label,
  name: label,
  make: z.enum(['DJI', 'Parrot']),
  model: label,
});

export const droneStateSchema = z.object({
  remoteEnabled: z.boolean(),
  reclaimed: z.boolean(),
  videoAvailable: z.boolean(),
});

export const gateReportSchema = z.object({
  sessionId: id,
  state: z.enum(['active', 'ended', 'lost', 'denied']),
  endReason: z.enum(['released', 'reclaimed', 'linkLost', 'denied', 'timeout']).optional(),
  detail: text(300).optional(),
});
