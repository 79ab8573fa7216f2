import { toTimestamp } from '@remote-drone/link-protocol';
import { initialOperator, operatorMachine } from '../operator/machine';
import type { OperatorEffect, OperatorEvent, OperatorState } from '../operator/types';
import { viewOperator, type OperatorView } from '../operator/view';
import { MachineRunner } from '../runner';
import type { Requester } from '../service/types';
import { NEUTRAL_STICKS } from '../sticks';
import { Device, type DeviceSetup } from './device';
import type { Connection } from './network';
import { promise } from './promise';
import { ScreenWatch } from './screenWatch';
import { DRONE_ID } from './serviceNode';
import type { World } from './world';

export type User = Omit<Requester, 'socketId'>;

/** The real operator machine on a simulated phone. */
export class OperatorNode extends Device {
  private readonly watch: ScreenWatch;
  private readonly runner: MachineRunner<OperatorState, OperatorEvent, OperatorEffect>;

  constructor(
    name: string,
    world: World,
    setup: DeviceSetup,
    private readonly user: User,
  ) {
    super(name, world, setup);
    this.watch = new ScreenWatch(world);
    this.runner = new MachineRunner(operatorMachine, initialOperator(user), {
      now: this.now,
      schedule: this.schedule,
      perform: (message) => {
        if (message.event === 'control:cmd') this.watch.commandSent(message.payload);
        if (message.event === 'control:request') {
          promise(
            'P2',
            this.now().precise,
            'control was asked for on a clock too vague to date commands',
          );
        }
        this.send(message);
      },
      stepped: () => {
        this.clock.inSession = this.runner.state.control.phase !== 'idle';
        this.watch.check(this.runner.state, this.view, this.now());
      },
    });
    this.runner.dispatch({ type: 'droneOpened', droneId: DRONE_ID });
  }

  get view(): OperatorView {
    return viewOperator(this.runner.state, this.now());
  }

  dispatch(event: OperatorEvent): void {
    if (this.isAsleep) return;
    this.world.trace(this.name, event);
    this.watch.eventHeard(event, this.now());
    this.runner.dispatch(event);
  }

  receive(connection: Connection, event: OperatorEvent): void {
    this.deliver(connection, () => {
      this.dispatch(event);
    });
  }

  /** A phone says that it is going to the background; a laptop whose lid closes may not. */
  fallAsleep(durationMs: number, announced: boolean): void {
    if (this.isAsleep) return;
    if (announced) this.dispatch({ type: 'controlLeft' });
    else this.watch.sleptUnannounced = true;
    this.sleep(durationMs, () => {
      if (announced) this.resyncClock();
    });
  }

  /** Another client on this socket, which keeps no rule: it asks, or uses a session not its own. */
  misbehave(): void {
    const sessionId = this.world.ledger.sessionAtGate?.id;
    if (!sessionId) {
      this.send({ event: 'control:request', payload: { droneId: DRONE_ID } });
    } else if (this.world.ledger.requestOf(sessionId)?.socketId !== this.connection?.id) {
      const ts = toTimestamp(this.world.timeline.nowMs);
      const payload = { sessionId, seq: 1e6, ts, kind: 'sticks', ...NEUTRAL_STICKS } as const;
      this.send({ event: 'control:cmd', payload });
    }
  }

  protected connected(connection: Connection): void {
    this.world.service.addOperator(connection, this);
    this.dispatch({ type: 'linkOpened' });
  }

  protected disconnected(): void {
    this.dispatch({ type: 'linkDropped' });
  }

  protected droppedAtService(connection: Connection): void {
    this.world.service.dropOperator(connection);
  }

  private send({ event, payload }: OperatorEffect): void {
    const { connection } = this;
    if (!connection) return;
    const { service, ledger } = this.world;
    const socketId = connection.id;
    if (event === 'control:cmd') ledger.commandSent(payload, socketId);
    connection.send('up', () => {
      if (event === 'control:cmd') {
        service.dispatch({ type: 'commandReceived', socketId, command: payload });
      } else if (event === 'control:release') {
        service.dispatch({ type: 'releaseReceived', socketId, release: payload });
      } else if (event === 'control:request') {
        const requester = { ...this.user, socketId };
        const sessionId = ledger.requested({ ...requester, requestId: payload.requestId });
        service.dispatch({ type: 'requestReceived', sessionId, requester, ...payload });
      } else if (event === 'telemetry:subscribe') {
        this.receive(connection, { type: 'statusReceived', status: service.status });
      }
    });
  }
}
