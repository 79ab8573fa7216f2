import type { Flight, Point } from './flight';

/** Flights and points together: a quarter of an hour of 200 drones. */
const CAPACITY = 180_000;
/** Small enough to serialise in a millisecond or two, and not to hold up other queries. */
const BATCH_SIZE = 1_000;

export interface FlightUpdate {
  flight: Flight;
  newPoints: Point[];
}

/**
 * What is recorded but not stored. The database may stay down, so it is bounded: once it is full,
 * the flights it knows keep their figures up to date, and nothing more is taken in.
 */
export class Backlog {
  private readonly updates = new Map<string, FlightUpdate>();
  private size = 0;

  constructor(private readonly capacity = CAPACITY) {}

  get isFull(): boolean {
    return this.size >= this.capacity;
  }

  add(flight: Flight, newPoint?: Point): void {
    if (this.isFull) return;
    let update = this.updates.get(flight.id);
    if (!update) {
      update = { flight, newPoints: [] };
      this.updates.set(flight.id, update);
      this.size += 1;
    }
    if (newPoint) {
      update.newPoints.push(newPoint);
      this.size += 1;
    }
  }

  /** Empties the backlog. Each flight is copied, so its figures go on matching its points. */
  takeBatches(): FlightUpdate[][] {
    const batches: FlightUpdate[][] = [];
    let batch: FlightUpdate[] = [];
    let room = 0;
    for (const { flight, newPoints } of this.updates.values()) {
      if (room <= 0) {
        batch = [];
        batches.push(batch);
        room = BATCH_SIZE;
      }
      batch.push({ flight: { ...flight }, newPoints });
      room -= 1 + newPoints.length;
    }
    this.updates.clear();
    this.size = 0;
    return batches;
  }
}
