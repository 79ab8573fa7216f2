import type { Position, TelemetrySample } from '@remote-drone/link-protocol';
import { bodyOf } from './http';
import type { User } from './signIn';
import type { Stack } from './stack';
import { waitFor } from './wait';

type Readings = Partial<Omit<TelemetrySample, 'ts'>>;

const ZERMATT: Position = { lat: 46.02, lon: 7.75 };

const HOVERING = {
  ...ZERMATT,
  altAgl: 20,
  altMsl: 1628,
  hSpeed: 0,
  vSpeed: 0,
  heading: 0,
  batteryPct: 90,
  batteryV: 16,
  gpsSats: 15,
  signalPct: 95,
  flightMode: 'GPS',
  homeLat: ZERMATT.lat,
  homeLon: ZERMATT.lon,
  isFlying: true,
};

/** A controller that reports whatever a test dictates. By default it hovers over Zermatt. */
export interface ScriptedDrone {
  id: string;
  send(readings?: Readings, atMs?: number): void;
  /** Sends a sample for each of so many seconds, all at once. */
  fly(fromMs: number, seconds: number, readingsAt?: (second: number) => Readings): void;
  land(atMs: number): void;
  /** Resolves once the service has read all that was sent. */
  delivered(): Promise<unknown>;
}

/** The name is also the serial, so connecting again with it gives the same drone. */
export async function connectScriptedDrone(
  stack: Stack,
  pilot: User,
  name = 'Survey One',
): Promise<ScriptedDrone> {
  const socket = await stack.connectController(pilot);
  const answer = await socket.emitWithAck('drone:hello', {
    serial: name,
    name,
    make: 'DJI',
    model: 'Mavic 3',
  });
  if ('error' in answer) throw new Error(`The drone was refused: ${answer.error}`);

  function send(readings: Readings = {}, atMs = Date.now()): void {
    socket.emit('telemetry', { ...HOVERING, ...readings, ts: new Date(atMs).toISOString() });
  }
  return {
    id: answer.droneId,
    send,
    fly(fromMs, seconds, readingsAt) {
      for (let second = 0; second < seconds; second++) {
        send(readingsAt?.(second), fromMs + second * 1000);
      }
    },
    land(atMs) {
      for (const afterMs of [0, 1000]) send({ isFlying: false, altAgl: 0 }, atMs + afterMs);
    },
    delivered: () => socket.emitWithAck('clock:sync'),
  };
}

/** Waits until the user's organisation has so many finished flights, and gives them. */
export function waitForFlights(user: User, count: number): Promise<{ id: string }[]> {
  return waitFor(async () => {
    const flights = bodyOf(await user.api<{ id: string }[]>('/flights?limit=1000'));
    return flights.length >= count && flights;
  }, `${count} flights`);
}
