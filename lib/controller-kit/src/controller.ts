import {
  gateMachine,
  initialGate,
  MachineRunner,
  type GateEffect,
  type GateEvent,
  type GateState,
} from '@remote-drone/handover';
import {
  schedule,
  toTimestamp,
  type Command,
  type GateReport,
  type GateRequest,
} from '@remote-drone/link-protocol';
import type { Aircraft, AircraftSample } from './aircraft';
import { Connection } from './connection';
import { SampleFilter } from './sampleFilter';
import type { ControllerOptions, ControllerStatus } from './types';

type Send = Connection['link']['send'];

/** What a controller app embeds: the link to the service, and the gate before its aircraft. */
export class Controller {
  private readonly connection: Connection;
  private readonly gate: MachineRunner<GateState, GateEvent, GateEffect>;
  private readonly samples = new SampleFilter();
  private readonly listeners = new Set<() => void>();
  private readonly stopWatching: () => void;
  private lastSampleAtMs = -Infinity;
  private commandApplied = false;
  private current: ControllerStatus = {
    connection: { state: 'closed' },
    remoteEnabled: false,
    videoAvailable: false,
    operatorName: null,
    handedBack: null,
    aircraftFault: null,
  };

  /** Throws if the service's address is not secure. Does not connect until `connect`. */
  constructor(private readonly options: ControllerOptions) {
    this.connection = new Connection(options, (connection) => {
      this.gate.dispatch({
        type: connection.state === 'connected' ? 'helloAccepted' : 'linkDropped',
      });
      this.update({ connection });
    });
    const { link } = this.connection;
    this.gate = new MachineRunner(gateMachine, initialGate, {
      now: () => link.now(),
      schedule,
      perform: (effect) => this.perform(effect),
      stepped: () => link.setInSession(this.gate.state.session !== null),
    });
    link.socket.on('control:request', (request) => this.onRequest(request));
    link.socket.on('control:cmd', (command) => this.onCommand(command));
    link.socket.on('control:release', (release) => {
      this.gate.dispatch({ type: 'releaseReceived', release });
    });
    this.stopWatching = options.aircraft.watch({
      onSample: (sample) => this.onSample(sample),
      onCondition: (condition) => this.gate.dispatch({ type: 'aircraftChanged', condition }),
    });
  }

  /** A new object after each change, and the same one until then. */
  get status(): ControllerStatus {
    return this.current;
  }

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Connects now, and keeps reconnecting. After `replaced`, call it only when the PIC asks. */
  connect(): void {
    this.connection.open();
  }

  /** Ends any session, and leaves the aircraft holding. */
  disconnect(): void {
    this.connection.close();
  }

  /** Enabling is the PIC's standing consent. Disabling during a session reclaims. */
  setRemoteEnabled(enabled: boolean): void {
    if (enabled) this.update({ handedBack: null, aircraftFault: null });
    this.gate.dispatch({ type: 'remoteSwitched', enabled });
  }

  /** Has acted on the aircraft by the time it returns, with or without a network. */
  reclaim(): void {
    this.gate.dispatch({ type: 'reclaimPressed' });
  }

  setVideoAvailable(videoAvailable: boolean): void {
    if (videoAvailable === this.current.videoAvailable) return;
    this.update({ videoAvailable });
    this.sendDroneState();
  }

  /** Call on return from the background. Clock and timers stood still, so any session ends. */
  wake(): void {
    this.gate.dispatch({ type: 'wokeUp' });
    this.connection.link.resyncClock();
  }

  /** Disconnects for good, and lets go of the aircraft. */
  dispose(): void {
    this.disconnect();
    this.gate.stop();
    this.stopWatching();
  }

  private onRequest(request: GateRequest): void {
    const verdict = this.options.screenRequest?.(request) ?? 'allow';
    if (verdict === 'ignore') return;
    const objection = verdict === 'allow' ? undefined : verdict.deny || 'Refused by the controller';
    this.gate.dispatch({ type: 'requestReceived', request, objection });
  }

  private onCommand(command: Command): void {
    this.commandApplied = false;
    this.gate.dispatch({ type: 'commandReceived', command });
    this.options.onCommand?.(command, this.commandApplied);
  }

  private onSample(sample: AircraftSample): void {
    const { serviceMs, monotonicMs } = this.connection.link.now();
    if (!this.samples.accepts(sample) || serviceMs === null) return;
    const takenAtMs = serviceMs - (monotonicMs - sample.takenAtMs);
    // A better clock sample can set service time back, which a session must never see.
    const floorMs = this.gate.state.session ? this.lastSampleAtMs + 1 : -Infinity;
    this.lastSampleAtMs = Math.max(takenAtMs, floorMs);
    const payload = { ...sample.readings, ts: toTimestamp(this.lastSampleAtMs) };
    this.send({ event: 'telemetry', payload });
  }

  private perform(effect: GateEffect): void {
    switch (effect.type) {
      case 'follow':
        return this.order((aircraft) => aircraft.follow(effect.intent));
      case 'handBack':
        return this.order((aircraft) => aircraft.handBack());
      case 'tellPic':
        return this.tellPic(effect.operator.displayName, effect.report);
      case 'sendDroneState':
        this.sendDroneState();
        return this.update({ remoteEnabled: effect.remoteEnabled });
      case 'send':
        if (effect.message.event === 'control:ack') {
          // The gate's ack would claim an order that the aircraft has just refused.
          if (this.current.aircraftFault !== null) return;
          this.commandApplied = effect.message.payload.applied;
        }
        return this.send(effect.message);
    }
  }

  /** An aircraft that takes no orders is a lost link, and goes back to the PIC. */
  private order(give: (aircraft: Aircraft) => void): void {
    try {
      give(this.options.aircraft);
    } catch (error) {
      this.update({ aircraftFault: error instanceof Error ? error.message : String(error) });
      const sessionId = this.gate.state.session?.id;
      if (!sessionId) return;
      this.gate.dispatch({ type: 'releaseReceived', release: { sessionId, reason: 'linkLost' } });
    }
  }

  private tellPic(operatorName: string, { state, endReason, detail }: GateReport): void {
    this.update(
      state === 'active'
        ? { operatorName, handedBack: null, aircraftFault: null }
        : { operatorName: null, handedBack: { operatorName, endReason, detail } },
    );
  }

  private sendDroneState(): void {
    const { remoteEnabled, reclaimed } = this.gate.state;
    const { videoAvailable } = this.current;
    this.send({ event: 'drone:state', payload: { remoteEnabled, reclaimed, videoAvailable } });
  }

  /** Hello comes first on every connection. */
  private send(message: Parameters<Send>[0]): void {
    if (this.connection.status.state === 'connected') this.connection.link.send(message);
  }

  private update(change: Partial<ControllerStatus>): void {
    this.current = { ...this.current, ...change };
    for (const listener of this.listeners) listener();
  }
}
