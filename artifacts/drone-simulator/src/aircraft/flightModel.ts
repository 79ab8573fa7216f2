import type { Readings } from '@remote-drone/controller-kit';
import { EARTH_RADIUS_M } from '@remote-drone/link-protocol';
import { fly, PARKED, STILL, type Airframe, type Velocity } from './airframe';
import { bySticks, climbing, HOVER_HEIGHT_M, landing, returning, type Spot } from './autopilot';
import type { Flight, Order, Progress } from './flight';

/** The meadow at Tempelhofer Feld, Berlin. */
const LAUNCH_SITE = { lat: 52.4735, lon: 13.4035, elevationM: 48 };
const ENDURANCE_S = 35 * 60;
const RETURN_BELOW_PCT = 5;
const CELLS = 4;
const CELL_VOLTS = { empty: 3.5, full: 4.3 };
/** Longer steps would let the airframe overshoot its goals. */
const MAX_STEP_MS = 20;

const FLIGHT_MODES: Record<Order['kind'], string> = {
  takeoff: 'Take-off',
  sticks: 'GPS',
  hold: 'GPS',
  rth: 'Return Home',
  land: 'Landing',
};

const degrees = (radians: number): number => (radians * 180) / Math.PI;
const rounded = (value: number): number => Math.round(value * 100) / 100;

function positionAt({ northM, eastM }: Spot): { lat: number; lon: number } {
  const parallelRadiusM = EARTH_RADIUS_M * Math.cos((LAUNCH_SITE.lat * Math.PI) / 180);
  return {
    lat: LAUNCH_SITE.lat + degrees(northM / EARTH_RADIUS_M),
    lon: LAUNCH_SITE.lon + degrees(eastM / parallelRadiusM),
  };
}

/** A quadcopter in still air. */
export class FlightModel implements Flight {
  private airframe: Airframe = PARKED;
  private home: Spot = PARKED;
  private chargePct = 100;
  private flightMode = 'Ground';

  get readings(): Readings {
    const { heightM, heading, velocity } = this.airframe;
    const home = positionAt(this.home);
    const { empty, full } = CELL_VOLTS;
    return {
      ...positionAt(this.airframe),
      altAgl: rounded(heightM),
      altMsl: rounded(LAUNCH_SITE.elevationM + heightM),
      hSpeed: rounded(Math.hypot(velocity.north, velocity.east)),
      vSpeed: rounded(velocity.up),
      heading,
      batteryPct: Math.ceil(this.chargePct),
      batteryV: rounded(CELLS * (empty + ((full - empty) * this.chargePct) / 100)),
      gpsSats: 17,
      signalPct: Math.max(20, Math.round(100 - this.distanceFromHomeM / 50)),
      flightMode: this.flightMode,
      homeLat: home.lat,
      homeLon: home.lon,
      isFlying: this.isFlying,
    };
  }

  get isBatterySpent(): boolean {
    return this.chargePct < RETURN_BELOW_PCT;
  }

  setBattery(pct: number): void {
    this.chargePct = pct;
  }

  advance(order: Order, elapsedMs: number): Progress {
    if (order.kind === 'takeoff' && !this.isFlying) this.home = this.airframe;
    for (let leftMs = elapsedMs; leftMs > 0; leftMs -= MAX_STEP_MS) {
      if (!this.isFlying && order.kind !== 'takeoff') break;
      const stepS = Math.min(leftMs, MAX_STEP_MS) / 1000;
      this.airframe = fly(this.airframe, this.wantedVelocity(order), stepS);
      this.chargePct = Math.max(0, this.chargePct - (100 * stepS) / ENDURANCE_S);
    }
    this.flightMode = this.isFlying ? FLIGHT_MODES[order.kind] : 'Ground';

    const { heightM, velocity } = this.airframe;
    const hovers = heightM >= HOVER_HEIGHT_M && velocity.up === 0;
    return { done: order.kind === 'takeoff' ? hovers : !this.isFlying, sampleAgeMs: 0 };
  }

  private get isFlying(): boolean {
    return this.airframe.heightM > 0;
  }

  private get distanceFromHomeM(): number {
    const { northM, eastM } = this.airframe;
    return Math.hypot(northM - this.home.northM, eastM - this.home.eastM);
  }

  private wantedVelocity(order: Order): Velocity {
    if (this.chargePct === 0) return landing(this.airframe);
    switch (order.kind) {
      case 'sticks':
        return bySticks(this.airframe, order.sticks);
      case 'hold':
        return STILL;
      case 'takeoff':
        return climbing(this.airframe, HOVER_HEIGHT_M);
      case 'land':
        return landing(this.airframe);
      case 'rth':
        return returning(this.airframe, this.home);
    }
  }
}
