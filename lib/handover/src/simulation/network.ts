import type { Timeline } from './timeline';

export interface LinkQuality {
  upMs: number;
  downMs: number;
  jitterMs: number;
}

export type Direction = 'up' | 'down';

/** A repeatable stream of numbers from 0 up to 1 (Park and Miller's generator). */
export function seededRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = (Math.abs(seed) % (modulus - 1)) + 1;
  return () => (state = (state * 48_271) % modulus) / modulus;
}

/** One connection. Like TCP it keeps order, and a stall ends in a burst. */
export class Connection {
  private readonly queues = { up: [] as (() => void)[], down: [] as (() => void)[] };
  private readonly stalledUntilMs = { up: 0, down: 0 };
  private readonly arrived = { up: 0, down: 0 };
  private dead = false;

  constructor(
    readonly id: string,
    private readonly timeline: Timeline,
    private readonly delayMs: (direction: Direction) => number,
  ) {}

  send(direction: Direction, deliver: () => void): void {
    if (this.dead) return;
    this.queues[direction].push(deliver);
    this.timeline.after(this.delayMs(direction), () => {
      this.arrived[direction] += 1;
      this.flush(direction);
    });
  }

  stall(direction: Direction, durationMs: number): void {
    const untilMs = this.timeline.nowMs + durationMs;
    this.stalledUntilMs[direction] = Math.max(this.stalledUntilMs[direction], untilMs);
    this.timeline.after(durationMs, () => {
      this.flush(direction);
    });
  }

  /** Swallows all that is under way. Each end finds out in its own time. */
  kill(): boolean {
    const wasAlive = !this.dead;
    this.dead = true;
    return wasAlive;
  }

  private flush(direction: Direction): void {
    if (this.timeline.nowMs < this.stalledUntilMs[direction]) return;
    for (; this.arrived[direction] > 0 && !this.dead; this.arrived[direction] -= 1) {
      this.queues[direction].shift()?.();
    }
  }
}
