import { CLOCK_SYNC_INTERVAL_MS, ServiceClock, type Instant } from '@remote-drone/link-protocol';
import { Connection, type LinkQuality } from './network';
import type { World } from './world';

export interface DeviceSetup {
  link: LinkQuality;
  /** The monotonic clock's reading at the start, and how much it gains. */
  clockMs: number;
  driftPpm: number;
}

const RECONNECT_MS = 1_000;

/** A phone or controller: a clock that is wrong and may sleep, and a link that may fail. */
export abstract class Device {
  link: LinkQuality;
  connection: Connection | null = null;
  protected readonly clock = new ServiceClock();
  private readonly rate: number;
  private originMs: number;
  private asleep: { sinceMs: number; backlog: (() => void)[] } | null = null;
  private syncRound = 0;
  private connections = 0;

  constructor(
    readonly name: string,
    protected readonly world: World,
    setup: DeviceSetup,
  ) {
    this.link = setup.link;
    this.rate = 1 + setup.driftPpm / 1e6;
    this.originMs = world.timeline.nowMs - setup.clockMs;
  }

  protected abstract connected(connection: Connection): void;
  protected abstract disconnected(): void;
  /** What the service does on learning that this connection is gone. */
  protected abstract droppedAtService(connection: Connection): void;

  get isAsleep(): boolean {
    return this.asleep !== null;
  }

  readonly now = (): Instant =>
    this.clock.at(
      ((this.asleep?.sinceMs ?? this.world.timeline.nowMs) - this.originMs) * this.rate,
    );

  readonly schedule = (callback: () => void, delayMs: number): (() => void) => {
    const dueMs = this.now().monotonicMs + delayMs;
    let cancelled = false;
    const wait = (): void => {
      const leftMs = dueMs - this.now().monotonicMs;
      if (cancelled) return;
      if (leftMs <= 0) callback();
      else this.world.timeline.after(leftMs / this.rate + 0.01, this.whenAwake(wait));
    };
    this.world.timeline.after(delayMs / this.rate + 0.01, this.whenAwake(wait));
    return () => (cancelled = true);
  };

  connect(): void {
    if (!this.world.service.isUp) {
      this.schedule(this.connect.bind(this), RECONNECT_MS);
      return;
    }
    const id = `${this.name}#${String(++this.connections)}`;
    this.connection = new Connection(id, this.world.timeline, (direction) => {
      const { upMs, downMs, jitterMs } = this.link;
      return (direction === 'up' ? upMs : downMs) + this.world.random() * jitterMs;
    });
    this.resyncClock();
    this.connected(this.connection);
  }

  /** A reset is noticed at once; a black hole only when the pings run out. */
  breakLink(noticedHereMs: number, noticedAtServiceMs: number): void {
    const { connection } = this;
    if (!connection?.kill()) return;
    this.world.timeline.after(noticedAtServiceMs, () => {
      this.droppedAtService(connection);
    });
    this.schedule(() => {
      this.connection = null;
      this.disconnected();
      this.schedule(this.connect.bind(this), RECONNECT_MS);
    }, noticedHereMs);
  }

  /** Called by the service, to run `receive` here once the message has crossed the link. */
  deliver(connection: Connection, receive: () => void): void {
    connection.send('down', this.whenAwake(receive));
  }

  protected sleep(durationMs: number, onWake: () => void): void {
    const asleep = { sinceMs: this.world.timeline.nowMs, backlog: [] as (() => void)[] };
    this.asleep = asleep;
    this.world.timeline.after(durationMs, () => {
      this.originMs += durationMs;
      this.asleep = null;
      onWake();
      for (const action of asleep.backlog) action();
    });
  }

  protected resyncClock(): void {
    const round = ++this.syncRound;
    const sample = (): void => {
      const { connection } = this;
      if (round !== this.syncRound || !connection) return;
      const sentAtMs = this.now().monotonicMs;
      connection.send('up', () => {
        const serviceMs = this.world.timeline.nowMs;
        this.deliver(connection, () => {
          if (round !== this.syncRound) return;
          this.clock.addSample(sentAtMs, this.now().monotonicMs, serviceMs);
        });
      });
      this.schedule(sample, CLOCK_SYNC_INTERVAL_MS);
    };
    this.clock.reset();
    sample();
  }

  private whenAwake(action: () => void): () => void {
    return () => {
      if (this.asleep) this.asleep.backlog.push(action);
      else action();
    };
  }
}
