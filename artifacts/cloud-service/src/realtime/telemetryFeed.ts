import type { Telemetry } from '@remote-drone/link-protocol';
import type { Socket } from 'socket.io';

/** The part of the `ws` socket under Engine.IO that the feed uses. */
interface PingingSocket {
  ping(payload: string): void;
  on(event: 'pong', listener: (payload: Buffer) => void): void;
}

const PROBE_INTERVAL_MS = 200;
/** How far delivery may fall behind the link's best round trip before the feed skips samples. */
const MAX_BACKLOG_MS = 500;

/**
 * Sends a watcher the newest telemetry that its link can carry. Network buffers would swallow
 * minutes of samples without any back-pressure, so the feed puts WebSocket pings between them:
 * every client answers those unasked, and only once it has received all that went before.
 */
export class TelemetryFeed {
  private readonly link: PingingSocket;
  private readonly heldByDrone = new Map<string, Telemetry>();
  private unansweredProbesMs: number[] = [];
  private probedAtMs = -Infinity;
  private bestRoundTripMs: number | null = null;

  constructor(private readonly socket: Pick<Socket, 'emit' | 'conn'>) {
    this.link = (socket.conn.transport as unknown as { socket: PingingSocket }).socket;
    this.link.on('pong', (payload) => this.confirm(Number(payload.toString())));
  }

  /** Sends the sample, or keeps it in place of its drone's last one until the link catches up. */
  offer(telemetry: Telemetry): void {
    if (this.isBehind()) {
      this.heldByDrone.set(telemetry.droneId, telemetry);
      return;
    }
    this.send(telemetry);
    this.probe();
  }

  /** Sends the sample whatever the state of the link. */
  send(telemetry: Telemetry): void {
    this.forget(telemetry.droneId);
    this.socket.emit('telemetry', telemetry);
  }

  forget(droneId: string): void {
    this.heldByDrone.delete(droneId);
  }

  private isBehind(): boolean {
    const [oldestMs] = this.unansweredProbesMs;
    if (oldestMs === undefined) return false;
    return performance.now() - oldestMs > (this.bestRoundTripMs ?? 0) + MAX_BACKLOG_MS;
  }

  private probe(): void {
    const nowMs = performance.now();
    if (nowMs - this.probedAtMs < PROBE_INTERVAL_MS) return;
    this.probedAtMs = nowMs;
    this.unansweredProbesMs.push(nowMs);
    this.link.ping(String(nowMs));
  }

  private confirm(probeMs: number): void {
    if (!this.unansweredProbesMs.includes(probeMs)) return;
    this.unansweredProbesMs = this.unansweredProbesMs.filter((sentMs) => sentMs > probeMs);
    this.bestRoundTripMs = Math.min(this.bestRoundTripMs ?? Infinity, performance.now() - probeMs);
    for (const telemetry of [...this.heldByDrone.values()]) this.offer(telemetry);
  }
}
