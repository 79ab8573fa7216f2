import { compassDegrees, distanceM, type Position } from './geo';
import { TELEMETRY_LOST_MS, TELEMETRY_STALE_MS } from './limits';
import type { Telemetry, TelemetrySample } from './messages';

export type Freshness = 'fresh' | 'stale' | 'lost';

/** An unknown age is never fresh. */
export function freshnessOf(ageMs: number | null): Freshness {
  if (ageMs === null || ageMs > TELEMETRY_LOST_MS) return 'lost';
  return ageMs < TELEMETRY_STALE_MS ? 'fresh' : 'stale';
}

/** Without a fix DJI reports 0,0 and Parrot 500,500. */
function fixAt(lat: number | null, lon: number | null): Position | null {
  if (lat === null || lon === null || (lat === 0 && lon === 0)) return null;
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

export function positionOf(sample: Pick<TelemetrySample, 'lat' | 'lon'>): Position | null {
  return fixAt(sample.lat, sample.lon);
}

export function homeOf(sample: Pick<TelemetrySample, 'homeLat' | 'homeLon'>): Position | null {
  return fixAt(sample.homeLat, sample.homeLon);
}

export function distanceToHomeM(sample: TelemetrySample): number | null {
  const position = positionOf(sample);
  const home = homeOf(sample);
  return position && home ? distanceM(position, home) : null;
}

function wholeUpTo(max: number, value: number | null): number | null {
  return value !== null && value >= 0 && value <= max ? Math.round(value) : null;
}

/** Turns the makers' stand-ins for "unknown" into null, and headings into 0–360. */
export function normaliseTelemetry(droneId: string, sample: TelemetrySample): Telemetry {
  const position = positionOf(sample);
  const home = homeOf(sample);
  // A battery that has not reported yet reads 0 V; an empty one still has a voltage.
  const batteryReports = sample.batteryV !== 0;
  return {
    droneId,
    ts: sample.ts,
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
    altAgl: sample.altAgl,
    altMsl: sample.altMsl,
    hSpeed: sample.hSpeed,
    vSpeed: sample.vSpeed,
    heading: sample.heading === null ? null : compassDegrees(sample.heading),
    batteryPct: batteryReports || sample.batteryPct ? wholeUpTo(100, sample.batteryPct) : null,
    batteryV: batteryReports ? sample.batteryV : null,
    gpsSats: wholeUpTo(255, sample.gpsSats),
    signalPct: wholeUpTo(100, sample.signalPct),
    flightMode: sample.flightMode,
    homeLat: home?.lat ?? null,
    homeLon: home?.lon ?? null,
    isFlying: sample.isFlying,
  };
}
