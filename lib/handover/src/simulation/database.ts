import type { SessionRecord } from '../service/types';
import type { Timeline } from './timeline';

/** The hand-over record, behind a write queue that is slow, and is lost in a crash. */
export class Database {
  readonly records = new Map<string, SessionRecord>();
  private busyUntilMs = 0;
  private crashes = 0;

  constructor(
    private readonly timeline: Timeline,
    private readonly writeMs: number,
  ) {}

  get isIdle(): boolean {
    return this.busyUntilMs < this.timeline.nowMs;
  }

  save(record: SessionRecord, onSaved: () => void): void {
    this.enqueue(() => {
      if (!this.records.get(record.id)?.endedAt) this.records.set(record.id, record);
      onSaved();
    });
  }

  saveReclaim(sessionId: string): void {
    this.enqueue(() => {
      const record = this.records.get(sessionId);
      if (record)
        this.records.set(sessionId, { ...record, state: 'ended', endReason: 'reclaimed' });
    });
  }

  stall(durationMs: number): void {
    this.busyUntilMs = Math.max(this.busyUntilMs, this.timeline.nowMs + durationMs);
  }

  /** What a restarted service finds and does. */
  recoverFromCrash(): void {
    this.crashes += 1;
    const endedAt = new Date(this.timeline.nowMs).toISOString();
    for (const record of this.records.values()) {
      if (record.endedAt) continue;
      this.records.set(record.id, { ...record, state: 'lost', endReason: 'linkLost', endedAt });
    }
  }

  private enqueue(write: () => void): void {
    const { crashes } = this;
    this.busyUntilMs = Math.max(this.busyUntilMs, this.timeline.nowMs) + this.writeMs;
    this.timeline.after(this.busyUntilMs - this.timeline.nowMs, () => {
      if (crashes === this.crashes) write();
    });
  }
}
