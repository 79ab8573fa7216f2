import type { DroneStatus, Telemetry } from '@remote-drone/link-protocol';
import { MachineRunner } from '../runner';
import { initialService, serviceMachine } from '../service/machine';
import { OFFLINE_STATUS } from '../service/status';
import type { ServiceEffect, ServiceEvent, ServiceInstant, ServiceState } from '../service/types';
import type { Connection } from './network';
import type { OperatorNode } from './operatorNode';
import { promise, PROMISED } from './promise';
import type { World } from './world';

export const DRONE_ID = 'drone';
export const ORG_ID = 'org';

const DRONE = {
  id: DRONE_ID,
  orgId: ORG_ID,
  serial: 'S1',
  name: 'Simulated',
  make: 'DJI',
  model: 'Simulated',
  lastSeenAt: '',
  lastTelemetry: null,
} as const;

type Runner = MachineRunner<ServiceState, ServiceEvent, ServiceEffect, ServiceInstant>;

/** The real service machine, with the routing that the cloud service puts around it. */
export class ServiceNode {
  controller: Connection | null = null;
  private readonly sockets = new Map<string, { connection: Connection; node: OperatorNode }>();
  private runner: Runner | null;
  private telemetryHeardAtMs = 0;

  constructor(private readonly world: World) {
    this.runner = this.start();
  }

  get isUp(): boolean {
    return this.runner !== null;
  }

  dispatch(event: ServiceEvent): void {
    this.world.trace('service', event);
    this.runner?.dispatch(event);
  }

  crash(downMs: number): void {
    if (!this.runner) return;
    this.runner.stop();
    this.runner = null;
    this.controller = null;
    this.sockets.clear();
    this.world.database.recoverFromCrash();
    this.world.timeline.after(downMs, () => (this.runner = this.start()));
  }

  addOperator(connection: Connection, node: OperatorNode): void {
    this.sockets.set(connection.id, { connection, node });
  }

  dropOperator({ id: socketId }: Connection): void {
    if (this.sockets.delete(socketId)) this.dispatch({ type: 'operatorDropped', socketId });
  }

  addController(connection: Connection): void {
    this.dispatch({ type: 'controllerConnected', userId: 'pic' });
    this.controller = connection;
  }

  dropController(connection: Connection): void {
    if (connection !== this.controller) return;
    this.controller = null;
    this.dispatch({ type: 'controllerDropped' });
  }

  relayTelemetry(telemetry: Telemetry): void {
    this.telemetryHeardAtMs = this.world.timeline.nowMs;
    this.dispatch({ type: 'telemetryReceived', sampledAtServiceMs: Date.parse(telemetry.ts) });
    for (const { connection, node } of this.sockets.values()) {
      node.receive(connection, { type: 'telemetryReceived', telemetry });
    }
  }

  get status(): DroneStatus {
    return { ...DRONE, ...(this.runner?.state.status ?? OFFLINE_STATUS) };
  }

  /** Watchers take the service's word for who has control. */
  check(): void {
    const session = this.runner?.state.session;
    if (!session) return;
    promise('P8', this.sockets.has(session.requester.socketId), 'a session outlived its socket');
    const waitedMs = this.world.timeline.nowMs - session.receivedAtMs;
    const isOverdue = session.state === 'requesting' && waitedMs > PROMISED.requestMs + 1;
    promise('P8', !isOverdue, 'a request was left unanswered');
    const blindMs = this.world.timeline.nowMs - this.telemetryHeardAtMs;
    promise(
      'P8',
      blindMs <= PROMISED.freshMs + PROMISED.clockErrorMs,
      'a session outlived its telemetry',
    );
  }

  private start(): Runner {
    const { timeline } = this.world;
    return new MachineRunner(serviceMachine, initialService(DRONE_ID, ORG_ID), {
      now: () => ({ monotonicMs: timeline.nowMs, serviceMs: timeline.nowMs, precise: true }),
      schedule: (callback, delayMs) => {
        let cancelled = false;
        timeline.after(delayMs + 0.01, () => {
          if (!cancelled) callback();
        });
        return () => (cancelled = true);
      },
      perform: this.perform.bind(this),
    });
  }

  private perform(effect: ServiceEffect): void {
    const { database, ledger, site } = this.world;
    switch (effect.type) {
      case 'sendToController':
        if (effect.message.event === 'control:release')
          ledger.releasedByService.add(effect.message.payload.sessionId);
        if (this.controller) site.receive(this.controller, effect.message);
        return;
      case 'sendToOperator': {
        const { event, payload } = effect.message;
        if (event === 'control:state') ledger.answered(payload);
        const socket = this.sockets.get(effect.socketId);
        socket?.node.receive(
          socket.connection,
          event === 'control:ack'
            ? { type: 'ackReceived', ack: payload }
            : { type: 'sessionUpdated', update: payload },
        );
        return;
      }
      case 'announceStatus':
        for (const { connection, node } of this.sockets.values()) {
          node.receive(connection, { type: 'statusReceived', status: this.status });
        }
        return;
      case 'record':
        database.save(effect.record, () => {
          this.dispatch({ type: 'recordSaved', sessionId: effect.record.id });
        });
        return;
      case 'recordReclaim':
        database.saveReclaim(effect.sessionId);
    }
  }
}
