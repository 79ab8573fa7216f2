import {
  toTimestamp,
  type Command,
  type Message,
  type ServiceToController,
  type Telemetry,
} from '@remote-drone/link-protocol';
import { gateMachine, initialGate } from '../gate/machine';
import type { AircraftCondition, GateEffect, GateEvent, GateState } from '../gate/types';
import { MachineRunner } from '../runner';
import type { ServiceEvent } from '../service/types';
import { Device, type DeviceSetup } from './device';
import type { Connection } from './network';
import { sampleTelemetry } from './samples';
import type { World } from './world';

type Incoming = Message<ServiceToController, 'control:request' | 'control:cmd' | 'control:release'>;

const TELEMETRY_INTERVAL_MS = 100;

/** The real gate on a simulated controller. */
export class SiteNode extends Device {
  telemetryPausedUntilMs = 0;
  private greeted = false;
  private readonly recentCommands: Command[] = [];
  private readonly runner: MachineRunner<GateState, GateEvent, GateEffect>;

  constructor(world: World, setup: DeviceSetup) {
    super('gate', world, setup);
    this.runner = new MachineRunner(gateMachine, initialGate, {
      now: this.now,
      schedule: this.schedule,
      perform: this.perform.bind(this),
      stepped: () => (this.clock.inSession = this.runner.state.session !== null),
    });
    this.streamTelemetry();
  }

  dispatch(event: GateEvent): void {
    if (this.isAsleep) return;
    this.world.trace(this.name, event);
    this.world.aircraft.witness(event, () => {
      this.runner.dispatch(event);
    });
  }

  changeAircraft(change: Partial<AircraftCondition>): void {
    const condition = { ...this.world.aircraft.condition, ...change };
    this.dispatch({ type: 'aircraftChanged', condition });
  }

  receive(connection: Connection, { event, payload }: Incoming): void {
    this.deliver(connection, () => {
      if (event === 'control:request') this.dispatch({ type: 'requestReceived', request: payload });
      if (event === 'control:release') this.dispatch({ type: 'releaseReceived', release: payload });
      if (event === 'control:cmd') {
        if (this.recentCommands.unshift(payload) > 10) this.recentCommands.pop();
        this.dispatch({ type: 'commandReceived', command: payload });
      }
    });
  }

  /** As a faulty relay might: an earlier command again, or one meant for another drone. */
  repeatCommand(commandsAgo: number, misrouted: boolean): void {
    const earlier = this.recentCommands[commandsAgo];
    if (!earlier) return;
    const command = misrouted ? { ...earlier, sessionId: 'other', seq: 1e6 } : earlier;
    this.dispatch({ type: 'commandReceived', command });
  }

  fallAsleep(durationMs: number): void {
    if (this.isAsleep) return;
    this.world.aircraft.loseController();
    this.sleep(durationMs, () => {
      this.resyncClock();
      this.dispatch({ type: 'wokeUp' });
    });
  }

  protected connected(connection: Connection): void {
    connection.send('up', () => {
      this.world.service.addController(connection);
      this.deliver(connection, () => {
        this.greeted = true;
        this.dispatch({ type: 'helloAccepted' });
      });
    });
  }

  protected disconnected(): void {
    this.greeted = false;
    this.dispatch({ type: 'linkDropped' });
  }

  protected droppedAtService(connection: Connection): void {
    this.world.service.dropController(connection);
  }

  private streamTelemetry(): void {
    this.schedule(this.streamTelemetry.bind(this), TELEMETRY_INTERVAL_MS);
    const { timeline, aircraft, ledger, service } = this.world;
    const { serviceMs } = this.now();
    if (!this.greeted || serviceMs === null || timeline.nowMs < this.telemetryPausedUntilMs) return;
    const { isFlying } = aircraft.condition;
    const telemetry: Telemetry = sampleTelemetry({ ts: toTimestamp(serviceMs), isFlying });
    if (this.now().precise) ledger.sampledAtMs.set(telemetry, timeline.nowMs);
    this.connection?.send('up', () => {
      service.relayTelemetry(telemetry);
    });
  }

  private report(event: ServiceEvent): void {
    if (!this.greeted) return;
    this.connection?.send('up', () => {
      this.world.service.dispatch(event);
    });
  }

  private perform(effect: GateEffect): void {
    this.world.trace('gate does', effect);
    this.world.aircraft.observe(effect);
    if (effect.type === 'sendDroneState') {
      this.report({ type: 'droneStateReported', reported: { ...effect, videoAvailable: false } });
    } else if (effect.type === 'send') {
      const { event, payload } = effect.message;
      this.report(
        event === 'control:ack'
          ? { type: 'ackReceived', ack: payload }
          : { type: 'gateReported', report: payload },
      );
    }
  }
}
