import type { Command, SessionUpdate, Telemetry } from '@remote-drone/link-protocol';
import { CANNOT_RECORD, UNKNOWN_DRONE } from '../service/requests';
import type { Requester } from '../service/types';
import { promise, PROMISED } from './promise';
import type { World } from './world';

type Asker = Requester & { requestId: string | undefined };

/** What truly happened, in true time, which no party knows. It also watches the service. */
export class Ledger {
  readonly commands = new WeakMap<Command, { sentAtMs: number; socketId: string }>();
  readonly sampledAtMs = new WeakMap<Telemetry, number>();
  readonly releasedByService = new Set<string>();
  readonly granted = new Set<string>();
  sessionAtGate: { id: string; highestSeq: number; aliveAtMs: number; begun: boolean } | null =
    null;
  lastReclaimedId: string | null = null;
  private readonly requesters = new Map<string, Asker & { atMs: number }>();
  private readonly endings = new Map<string, SessionUpdate>();
  private hasCrashed = false;

  constructor(private readonly world: World) {}

  requested(asker: Asker): string {
    const sessionId = `session-${String(this.requesters.size + 1)}`;
    this.requesters.set(sessionId, { ...asker, atMs: this.world.timeline.nowMs });
    return sessionId;
  }

  requestOf(sessionId: string): Asker | undefined {
    return this.requesters.get(sessionId);
  }

  commandSent(command: Command, socketId: string): void {
    this.commands.set(command, { sentAtMs: this.world.timeline.nowMs, socketId });
  }

  crashed(): void {
    this.hasCrashed = true;
  }

  answered(update: SessionUpdate): void {
    const { sessionId, state, detail } = update;
    promise('P5', !this.endings.has(sessionId), 'the service spoke again of an ended session');
    if (detail === UNKNOWN_DRONE.detail) return;
    if (update.endReason) {
      this.endings.set(sessionId, update);
      const gateKnows =
        this.sessionAtGate?.id !== sessionId || this.releasedByService.has(sessionId);
      promise('P6', gateKnows, 'the service ended a session and did not release the gate');
    }
    const waitedMs = this.world.timeline.nowMs - (this.requesters.get(sessionId)?.atMs ?? 0);
    promise(
      'P5',
      state !== 'active' || waitedMs <= PROMISED.requestMs,
      'a late grant was passed on',
    );
    // Only a refusal for want of a database, or an answer to a dead socket, may precede its record.
    const mayPrecedeRecord = detail === CANNOT_RECORD.detail || state === 'lost';
    const isOnRecord = this.world.database.records.has(sessionId);
    promise('P9', isOnRecord || mayPrecedeRecord, 'a request was answered before it was on record');
  }

  /** Once every fault has passed and every operator has left. */
  audit(): void {
    const { records } = this.world.database;
    for (const record of records.values()) {
      promise('P9', record.endedAt !== null, `${record.id} was left open`);
      promise('P9', record.userId === this.requestOf(record.id)?.userId, 'wrong user on record');
    }
    const reclaimed = records.get(this.lastReclaimedId ?? '');
    promise('P9', !reclaimed || reclaimed.endReason === 'reclaimed', 'a reclaim is not on record');
    // A crash takes unsaved endings with it; those records were closed as lost.
    if (this.hasCrashed) return;
    for (const { sessionId, endReason } of this.endings.values()) {
      const recorded = records.get(sessionId)?.endReason;
      promise('P9', recorded === endReason || recorded === 'reclaimed', 'wrong ending on record');
    }
  }
}
