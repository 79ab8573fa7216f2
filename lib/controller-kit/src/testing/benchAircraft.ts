import type { Aircraft, AircraftObserver, Readings } from '../aircraft';

export const HOVERING: Readings = {
  lat: 52.47,
  lon: 13.4,
  altAgl: 10,
  altMsl: 58,
  hSpeed: 0,
  vSpeed: 0,
  heading: 90,
  batteryPct: 80,
  batteryV: 16.4,
  gpsSats: 17,
  signalPct: 100,
  flightMode: 'GPS',
  homeLat: 52.47,
  homeLon: 13.4,
  isFlying: true,
};

/** Hovers for ever, and notes every order. */
export class BenchAircraft implements Aircraft {
  orders: string[] = [];
  sampleAgeMs = 0;
  fault: Error | null = null;

  watch(observer: AircraftObserver) {
    observer.onCondition({ isFlying: true, inFailsafe: false, picSteering: false });
    const timer = setInterval(() => {
      observer.onSample({ takenAtMs: performance.now() - this.sampleAgeMs, readings: HOVERING });
    }, 20);
    return () => clearInterval(timer);
  }

  follow({ kind }: { kind: string }) {
    if (this.fault) throw this.fault;
    this.orders.push(kind);
  }

  handBack() {
    this.orders.push('handBack');
  }
}
