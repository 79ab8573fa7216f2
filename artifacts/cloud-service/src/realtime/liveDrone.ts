import {
  initialService,
  MachineRunner,
  mayConnectController,
  serviceMachine,
  type ServiceEffect,
  type ServiceEvent,
  type ServiceInstant,
  type ServiceState,
} from '@remote-drone/handover';
import {
  schedule,
  type DroneStatus,
  type Hello,
  type Telemetry,
} from '@remote-drone/link-protocol';
import type { DroneStore, StoredDrone } from './droneStore';
import type { SessionRecords } from './sessionRecords';

type MessageOf<Type> = Extract<ServiceEffect, { type: Type; message: unknown }>['message'];
export type OperatorMessage = MessageOf<'sendToOperator'>;
export type ControllerMessage = MessageOf<'sendToController'>;

export interface DroneIdentity {
  id: string;
  orgId: string;
}

export interface DroneController {
  deliver(message: ControllerMessage): void;
  replace(): void;
}

export interface DroneWatcher {
  show(telemetry: Telemetry): void;
}

/** Where a drone's effects go. */
export interface DroneOutlets {
  store: DroneStore;
  records: SessionRecords;
  sendToOperator(socketId: string, message: OperatorMessage): void;
  announce(status: DroneStatus): void;
  onTelemetry(drone: DroneIdentity, telemetry: Telemetry): void;
}

const now = (): ServiceInstant => ({
  monotonicMs: performance.now(),
  serviceMs: Date.now(),
  precise: true,
});

/** One drone: its hand-over machine, which makes every decision, and the I/O around it. */
export class LiveDrone {
  readonly identity: DroneIdentity;
  readonly watchers = new Set<DroneWatcher>();
  private readonly runner: MachineRunner<ServiceState, ServiceEvent, ServiceEffect, ServiceInstant>;
  private controller: DroneController | null = null;

  constructor(
    private readonly stored: StoredDrone,
    private readonly outlets: DroneOutlets,
  ) {
    this.identity = { id: stored.id, orgId: stored.orgId };
    this.runner = new MachineRunner(serviceMachine, initialService(stored.id, stored.orgId), {
      now,
      schedule,
      perform: (effect) => this.perform(effect),
    });
  }

  get status(): DroneStatus {
    const lastSeenAt = this.stored.lastSeenAt.toISOString();
    return { ...this.stored, lastSeenAt, ...this.runner.state.status };
  }

  get inSession(): boolean {
    return this.runner.state.session !== null;
  }

  dispatch(event: ServiceEvent): void {
    this.runner.dispatch(event);
  }

  /** False if another user's controller has the drone. */
  connect(controller: DroneController, userId: string, hello: Hello): boolean {
    if (!mayConnectController(this.runner.state, userId)) return false;
    Object.assign(this.stored, hello);
    this.markSeen();
    // Before the switch, so that the release of an open session reaches the gate that granted it.
    this.dispatch({ type: 'controllerConnected', userId });
    const replaced = this.controller;
    this.controller = controller;
    replaced?.replace();
    this.outlets.announce(this.status);
    return true;
  }

  disconnect(controller: DroneController): void {
    if (this.controller !== controller) return;
    this.controller = null;
    this.dispatch({ type: 'controllerDropped' });
  }

  receiveTelemetry(telemetry: Telemetry, sampledAtServiceMs: number): void {
    this.stored.lastTelemetry = telemetry;
    this.markSeen();
    this.dispatch({ type: 'telemetryReceived', sampledAtServiceMs });
    for (const watcher of this.watchers) watcher.show(telemetry);
    this.outlets.onTelemetry(this.identity, telemetry);
  }

  stop(): void {
    this.dispatch({ type: 'serviceStopping' });
    this.runner.stop();
  }

  private markSeen(): void {
    this.stored.lastSeenAt.setTime(Date.now());
    this.outlets.store.saveSoon(this.stored);
  }

  private perform(effect: ServiceEffect): void {
    const { outlets } = this;
    switch (effect.type) {
      case 'sendToController':
        return this.controller?.deliver(effect.message);
      case 'sendToOperator':
        return outlets.sendToOperator(effect.socketId, effect.message);
      case 'announceStatus':
        return outlets.announce(this.status);
      case 'record':
        return outlets.records.save(effect.record, (type) =>
          this.dispatch({ type, sessionId: effect.record.id }),
        );
      case 'recordReclaim':
        return outlets.records.saveLateReclaim(this.stored.id, effect.sessionId, effect.detail);
    }
  }
}
