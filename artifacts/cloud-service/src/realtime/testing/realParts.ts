import { randomUUID } from 'node:crypto';
import { Controller, type Intent } from '@remote-drone/controller-kit';
import {
  initialOperator,
  MachineRunner,
  operatorMachine,
  viewOperator,
} from '@remote-drone/handover';
import {
  OPERATOR_NAMESPACE,
  schedule,
  type AppToService,
  type Command,
  type ServiceToApp,
} from '@remote-drone/link-protocol';
import { ServiceLink } from '@remote-drone/link-protocol/client';
import { waitFor, type User } from '@remote-drone/test-stack';
import type { TestContext } from 'vitest';
import { HELLO, sample } from './scripted';

const tokensOf = ({ accessToken }: User) => ({
  current: () => accessToken,
  refresh: () => Promise.reject(new Error('This token is the only one')),
  subscribe: () => () => undefined,
});

/** The real controller kit, before an aircraft that only notes what it is told. */
export async function startKit(context: TestContext, serviceUrl: string, pilot: User) {
  const orders: (Intent | { kind: 'handBack' })[] = [];
  const commands: (Command & { applied: boolean })[] = [];
  const kit = new Controller({
    serviceUrl,
    tokens: tokensOf(pilot),
    identity: HELLO,
    onCommand: (command, applied) => commands.push({ ...command, applied }),
    aircraft: {
      watch(observer) {
        observer.onCondition({ isFlying: true, inFailsafe: false, picSteering: false });
        const report = () =>
          observer.onSample({ takenAtMs: performance.now(), readings: sample() });
        const timer = setInterval(report, 100);
        return () => clearInterval(timer);
      },
      follow: (intent) => orders.push(intent),
      handBack: () => orders.push({ kind: 'handBack' }),
    },
  });
  context.onTestFinished(() => kit.dispose());
  kit.setRemoteEnabled(true);
  kit.connect();
  const { connection } = await waitFor(
    () => kit.status.connection.state === 'connected' && kit.status,
  );
  const isMoving = () => {
    const order = orders.at(-1);
    return order?.kind === 'sticks' && order.sticks.pitch !== 0;
  };
  return { kit, orders, commands, isMoving, droneId: connection.droneId as string };
}

/** The app without its screens: the real link, and the real operator machine. */
export function startApp(context: TestContext, serviceUrl: string, user: User, droneId: string) {
  const link = new ServiceLink<ServiceToApp, AppToService>({
    serviceUrl,
    namespace: OPERATOR_NAMESPACE,
    tokens: tokensOf(user),
  });
  const seen = { degraded: false };
  const applicant = { userId: user.id, canControl: true };
  const runner = new MachineRunner(operatorMachine, initialOperator(applicant), {
    now: () => link.now(),
    schedule,
    perform: (message) => link.send(message),
    stepped() {
      link.setInSession(runner.state.control.phase === 'active');
      seen.degraded ||= view().session?.degraded ?? false;
    },
  });
  const view = () => viewOperator(runner.state, link.now());
  const dispatch = runner.dispatch.bind(runner);
  link.socket
    .on('connect', () => dispatch({ type: 'linkOpened' }))
    .on('disconnect', () => dispatch({ type: 'linkDropped' }))
    .on('telemetry', (telemetry) => dispatch({ type: 'telemetryReceived', telemetry }))
    .on('drone:status', (status) => dispatch({ type: 'statusReceived', status }))
    .on('control:state', (update) => dispatch({ type: 'sessionUpdated', update }))
    .on('control:ack', (ack) => dispatch({ type: 'ackReceived', ack }));
  dispatch({ type: 'droneOpened', droneId });
  link.open();

  /** As when the process is killed: no hold, no release. */
  const vanish = () => {
    runner.stop();
    link.close();
  };
  context.onTestFinished(vanish);
  const tap = () => dispatch({ type: 'takeControlTapped', requestId: randomUUID() });
  const pushForward = () => dispatch({ type: 'inputPressed', source: 'right', axes: { pitch: 1 } });
  const ready = () => waitFor(() => view().takeControlBlocker === null, 'Take control');

  /** Taps again after a denial, since a busy machine can spoil the gate's first clock sample. */
  async function flyForward() {
    await waitFor(() => {
      if (view().phase === 'idle' && view().takeControlBlocker === null) tap();
      return view().phase === 'active';
    }, 'control');
    pushForward();
    await waitFor(() => view().session?.doing === 'sticks', 'the gate to follow the sticks');
    seen.degraded = false;
  }

  const outcome = () => waitFor(() => view().outcome, 'the session to end');
  return { link, view, seen, dispatch, tap, pushForward, ready, flyForward, outcome, vanish };
}
