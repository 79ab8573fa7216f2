import type { Device, DeviceSetup } from './device';
import { emptyTally, World } from './world';

const FLIGHT_MS = 25 * 60_000;
const STALL_INTERVAL_MS = 30_000;
const GLANCE_MS = 50;

export interface Endurance {
  flights: number;
  lost: number;
  /** The share of the time in control during which the red banner showed. */
  degradedShare: number;
}

/** Every 30 s the link takes a new round trip of 80–250 ms, and stalls once for 300–900 ms. */
function imitatePoorLink(world: World, device: Device): void {
  const { random, timeline } = world;
  const oneWayMs = 40 + random() * 65;
  device.link = { upMs: oneWayMs, downMs: oneWayMs, jitterMs: 20 };
  timeline.after(random() * STALL_INTERVAL_MS, () => {
    const stallMs = 300 + random() * 600;
    device.connection?.stall('up', stallMs);
    device.connection?.stall('down', stallMs);
  });
  timeline.after(STALL_INTERVAL_MS, () => {
    imitatePoorLink(world, device);
  });
}

function takeControl(jitterSeed: number): World {
  const device: DeviceSetup = {
    link: { upMs: 80, downMs: 80, jitterMs: 20 },
    clockMs: 0,
    driftPpm: 50,
  };
  const setup = { first: device, second: device, site: device, databaseWriteMs: 5, jitterSeed };
  const world = new World({ ...setup, secondUser: 'supervisor' }, emptyTally());
  world.advance(1_000);
  world.first.dispatch({ type: 'takeControlTapped', requestId: 'tap' });
  world.advance(1_000);
  world.first.dispatch({ type: 'inputPressed', source: 'right', axes: { pitch: 0.5 } });
  return world;
}

/** Flies 25-minute flights with a poor link at both ends. Safety must not cost the session. */
export function measureEndurance(flights: number, seed: number): Endurance {
  let lost = 0;
  let glances = 0;
  let degraded = 0;
  for (let flight = 0; flight < flights; flight++) {
    const world = takeControl(seed + flight * 7_919);
    imitatePoorLink(world, world.first);
    imitatePoorLink(world, world.site);
    for (let flownMs = 0; flownMs < FLIGHT_MS; flownMs += GLANCE_MS) {
      world.advance(GLANCE_MS);
      const { session } = world.first.view;
      if (!session) {
        lost += 1;
        break;
      }
      glances += 1;
      if (session.degraded) degraded += 1;
    }
  }
  return { flights, lost, degradedShare: degraded / glances };
}
