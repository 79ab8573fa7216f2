import type { Telemetry } from '@remote-drone/link-protocol';

/** A drone that hovers about 110 m north of its home point. */
export function sampleTelemetry(readings: Partial<Telemetry> & { ts: string }): Telemetry {
  return {
    droneId: 'drone',
    lat: 48.001,
    lon: 11,
    altAgl: 30,
    altMsl: 530,
    hSpeed: 0,
    vSpeed: 0,
    heading: 0,
    batteryPct: 80,
    batteryV: 16,
    gpsSats: 15,
    signalPct: 90,
    flightMode: 'GPS',
    homeLat: 48,
    homeLon: 11,
    isFlying: true,
    ...readings,
  };
}
