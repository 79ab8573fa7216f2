import { randomUUID } from 'node:crypto';
import { UNKNOWN_DRONE } from '@remote-drone/handover';
import type { Command, ControlRequest, Release, Telemetry } from '@remote-drone/link-protocol';
import {
  commandSchema,
  controlRequestSchema,
  releaseSchema,
  subscriptionSchema,
} from '@remote-drone/link-protocol/schemas';
import type { Principal } from '../auth/principal';
import { Connection, TOKEN_EXPIRED, type Admission } from './connection';
import { OPERATOR_RATE } from './limits';
import type { DroneWatcher, LiveDrone, OperatorMessage } from './liveDrone';
import { afterCommands } from './secondLane';
import { TelemetryFeed } from './telemetryFeed';

/** An app's socket: it watches drones, and asks for and uses control. */
export class OperatorConnection extends Connection implements DroneWatcher {
  private readonly feed: TelemetryFeed;
  private readonly watched = new Set<LiveDrone>();
  /** The drone of each request and session of this socket that has not ended. */
  private readonly sessions = new Map<string, LiveDrone>();

  constructor(admission: Admission) {
    super(admission, OPERATOR_RATE);
    const { socket, inbox } = this;
    this.feed = new TelemetryFeed(socket);
    inbox.on('telemetry:subscribe', subscriptionSchema, ({ droneId }) => this.watch(droneId));
    inbox.on('telemetry:unsubscribe', subscriptionSchema, ({ droneId }) => this.unwatch(droneId));
    inbox.on('control:request', controlRequestSchema, (request) => this.request(request));
    inbox.on('control:cmd', commandSchema, (command) => this.relay(command));
    inbox.on('control:release', releaseSchema, (release) => this.release(release));
    socket.on('disconnect', () => {
      for (const drone of this.watched) drone.watchers.delete(this);
      this.dropSessions();
    });
  }

  deliver({ event, payload }: OperatorMessage): void {
    if (event === 'control:ack') return afterCommands(() => this.socket.emit(event, payload));
    if (payload.endReason) this.sessions.delete(payload.sessionId);
    this.socket.emit(event, payload);
  }

  /** A session's timers count on every sample, and they end it if its link cannot keep up. */
  show(telemetry: Telemetry): void {
    afterCommands(() => (this.inSession ? this.feed.send(telemetry) : this.feed.offer(telemetry)));
  }

  protected get inSession(): boolean {
    return this.sessions.size > 0;
  }

  protected override renew(principal: Principal | null): boolean {
    const renewed = super.renew(principal);
    if (!this.principal.canControl) this.dropSessions();
    return renewed;
  }

  private watch(droneId: string): void {
    const drone = this.fleet.find(droneId);
    if (!drone) {
      const message = 'No such drone';
      return this.inbox.refuse({ event: 'telemetry:subscribe', error: 'not_found', message });
    }
    this.watched.add(drone);
    drone.watchers.add(this);
    this.socket.emit('drone:status', drone.status);
  }

  private unwatch(droneId: string): void {
    const drone = this.fleet.find(droneId);
    if (!drone) return;
    this.watched.delete(drone);
    drone.watchers.delete(this);
    this.feed.forget(droneId);
  }

  private request({ droneId, requestId }: ControlRequest): void {
    // An expired token lasts for the session under way, and must not start another.
    if (this.tokenHasExpired)
      return this.inbox.refuse({ ...TOKEN_EXPIRED, event: 'control:request' });
    const sessionId = randomUUID();
    const drone = this.fleet.find(droneId);
    if (!drone) {
      const payload = { sessionId, droneId, requestId, ...UNKNOWN_DRONE };
      return this.deliver({ event: 'control:state', payload });
    }
    const { userId, orgId, displayName, canControl } = this.principal;
    const requester = { socketId: this.socket.id, userId, orgId, displayName, canControl };
    this.sessions.set(sessionId, drone);
    drone.dispatch({ type: 'requestReceived', sessionId, requestId, requester });
  }

  private relay(command: Command): void {
    const drone = this.sessions.get(command.sessionId);
    if (drone)
      return drone.dispatch({ type: 'commandReceived', socketId: this.socket.id, command });
    const message = 'This socket holds no such session';
    this.inbox.refuse({ event: 'control:cmd', error: 'no_session', message });
  }

  private release(release: Release): void {
    const drone = this.sessions.get(release.sessionId);
    drone?.dispatch({ type: 'releaseReceived', socketId: this.socket.id, release });
  }

  private dropSessions(): void {
    for (const drone of new Set(this.sessions.values())) {
      drone.dispatch({ type: 'operatorDropped', socketId: this.socket.id });
    }
  }
}
