import {
  initialOperator,
  MachineRunner,
  NEUTRAL_STICKS,
  operatorMachine,
  PRECISION_SCALE,
  viewOperator,
  type InputEvent,
  type OperatorEffect,
  type OperatorEvent,
  type OperatorState,
  type OperatorView,
} from '@remote-drone/handover';
import {
  OPERATOR_NAMESPACE,
  schedule,
  type AppToService,
  type DroneStatus,
  type ServiceToApp,
  type Sticks,
} from '@remote-drone/link-protocol';
import { ServiceLink, type AccessTokens } from '@remote-drone/link-protocol/client';

/** Ages and warnings change with time alone. A little over the gap between telemetry samples. */
const REFRESH_MS = 120;

/** Everything that Drone Live draws. */
export interface Snapshot extends OperatorView, Pick<OperatorState, 'drone' | 'telemetry'> {
  sessionId: string | null;
  precision: boolean;
  /** Null until a connection fails or drops. `retryInS` is null during an attempt. */
  outage: { retryInS: number | null } | null;
}

interface Options {
  serviceUrl: string;
  tokens: AccessTokens;
  user: OperatorState['user'];
  onStatus: (status: DroneStatus) => void;
  onConnectionChange: (connected: boolean) => void;
}

/** Joins the socket to the operator's state machine, and tells the screen what to draw. */
export class OperatorLink {
  private readonly link: ServiceLink<ServiceToApp, AppToService>;
  private readonly runner: MachineRunner<OperatorState, OperatorEvent, OperatorEffect>;
  private readonly listeners = new Set<() => void>();
  private readonly stickListeners = new Set<(sticks: Sticks) => void>();
  private hasFailed = false;
  private cancelRefresh?: () => void;
  private current: Snapshot;

  constructor({ serviceUrl, tokens, user, onStatus, onConnectionChange }: Options) {
    const link = new ServiceLink<ServiceToApp, AppToService>({
      serviceUrl,
      namespace: OPERATOR_NAMESPACE,
      tokens,
    });
    this.link = link;
    this.runner = new MachineRunner(operatorMachine, initialOperator(user), {
      now: () => link.now(),
      schedule,
      perform: (message) => link.send(message),
      stepped: () => this.afterStep(),
    });
    this.current = this.takeSnapshot();

    link.subscribe(() => {
      const { state } = link.status;
      if (state !== 'connecting') this.hasFailed = state === 'waiting';
      this.publish();
    });
    link.socket
      .on('connect', () => {
        this.dispatch({ type: 'linkOpened' });
        onConnectionChange(true);
      })
      .on('disconnect', () => {
        this.dispatch({ type: 'linkDropped' });
        if (link.status.state !== 'closed') onConnectionChange(false);
      })
      .on('drone:status', (status) => {
        this.dispatch({ type: 'statusReceived', status });
        onStatus(status);
      })
      .on('telemetry', (telemetry) => this.dispatch({ type: 'telemetryReceived', telemetry }))
      .on('control:state', (update) => this.dispatch({ type: 'sessionUpdated', update }))
      .on('control:ack', (ack) => this.runner.dispatch({ type: 'ackReceived', ack }));
  }

  get snapshot(): Snapshot {
    return this.current;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  readonly serviceNowMs = (): number | null => this.link.now().serviceMs;

  /** Reports how far the sticks that count are pushed, at the rate of the input itself. */
  watchSticks(listener: (sticks: Sticks) => void): () => void {
    this.stickListeners.add(listener);
    return () => this.stickListeners.delete(listener);
  }

  /** Connects now, also in the middle of a wait for the next attempt. */
  open(): void {
    this.link.open();
  }

  close(): void {
    this.dispatch({ type: 'controlLeft' });
    this.link.close();
  }

  /** After a time in the background, in which the device's clock may have stood still. */
  wake(): void {
    this.link.resyncClock();
    this.link.open();
    this.publish();
  }

  dispatch(event: OperatorEvent): void {
    this.runner.dispatch(event);
    this.publish();
  }

  /** The way from a thumb or a key to the socket. It renders nothing. */
  steer(event: InputEvent): void {
    this.runner.dispatch(event);
  }

  private afterStep(): void {
    const { state } = this.runner;
    const { phase, session } = viewOperator(state, this.link.now());
    this.link.setInSession(phase !== 'idle');

    const { throttle, yaw, pitch, roll } = session?.sticks ?? NEUTRAL_STICKS;
    const scale = state.precision ? PRECISION_SCALE : 1;
    const pushed = {
      throttle: throttle / scale,
      yaw: yaw / scale,
      pitch: pitch / scale,
      roll: roll / scale,
    };
    for (const listener of this.stickListeners) listener(pushed);
    if (phase !== this.current.phase) this.publish();
  }

  private takeSnapshot(): Snapshot {
    const { state } = this.runner;
    const { status } = this.link;
    const now = this.link.now();
    const retryInS =
      status.state === 'waiting'
        ? Math.max(1, Math.ceil((status.retryAtMs - now.monotonicMs) / 1000))
        : null;
    return {
      ...viewOperator(state, now),
      drone: state.drone,
      telemetry: state.telemetry,
      sessionId: state.control.phase === 'active' ? state.control.sessionId : null,
      precision: state.precision,
      outage: this.hasFailed ? { retryInS } : null,
    };
  }

  private publish(): void {
    this.current = this.takeSnapshot();
    this.cancelRefresh?.();
    if (this.runner.state.droneId && this.link.status.state !== 'closed') {
      this.cancelRefresh = schedule(() => this.publish(), REFRESH_MS);
    }
    for (const listener of this.listeners) listener();
  }
}
