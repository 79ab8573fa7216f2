import { randomUUID } from 'node:crypto';
import type { Command, Hello, TelemetrySample } from '@remote-drone/link-protocol';
import {
  startStack,
  waitFor,
  type ControllerSocket,
  type OperatorSocket,
  type Stack,
  type StackOptions,
  type User,
} from '@remote-drone/test-stack';
import { afterAll, beforeAll } from 'vitest';

/** Clients that speak the protocol by hand, as someone else's app would. */

export const HELLO: Hello = { serial: 'SN-1', name: 'Roof survey', make: 'DJI', model: 'M30' };
export const ENABLED = { remoteEnabled: true, reclaimed: false, videoAvailable: false };

export function stackForThisFile(options?: StackOptions): () => Stack {
  let stack: Stack;
  beforeAll(async () => void (stack = await startStack(options)));
  afterAll(() => stack?.stop());
  return () => stack;
}

export function sample(fields: Partial<TelemetrySample> = {}) {
  const readings = { lat: 47.37, lon: 8.54, altAgl: 30, batteryPct: 80, batteryV: 15.2 };
  return { ts: new Date().toISOString(), ...readings, ...fields } as TelemetrySample;
}

export function command(sessionId: string, seq: number, fields: Partial<Command> = {}): Command {
  const sticks = { throttle: 0, yaw: 0, pitch: 0.5, roll: 0 };
  return { sessionId, seq, ts: new Date().toISOString(), kind: 'sticks', ...sticks, ...fields };
}

/** Once this resolves, the service has handled all that was sent, and all that it sent is here. */
export async function caughtUp(...sockets: (OperatorSocket | ControllerSocket)[]) {
  for (const socket of sockets) await (socket as OperatorSocket).emitWithAck('clock:sync');
}

export async function greet(controller: ControllerSocket, hello: Partial<Hello> = {}) {
  const reply = await controller.emitWithAck('drone:hello', { ...HELLO, ...hello });
  if ('error' in reply) throw new Error(reply.error);
  return reply.droneId;
}

/** A connected drone with remote operation on, which sends telemetry until it is silenced. */
export async function scriptedDrone(stack: Stack, pilot: User, hello: Partial<Hello> = {}) {
  const controller = await stack.connectController(pilot);
  const droneId = await greet(controller, hello);
  const report = () => controller.emit('telemetry', sample());
  const timer = setInterval(report, 100);
  const silence = () => clearInterval(timer);
  controller.on('disconnect', silence).emit('drone:state', ENABLED);
  report();
  await caughtUp(controller);
  return { controller, droneId, silence };
}

export type ScriptedDrone = Awaited<ReturnType<typeof scriptedDrone>>;

/** A new organisation with a pilot's drone, and an operator who watches it. */
export async function scene(stack: Stack) {
  const pilot = await stack.signIn({ name: 'Site Pilot' });
  const user = await stack.signIn({ name: 'First Operator', organisation: pilot.organisation });
  const drone = await scriptedDrone(stack, pilot);
  const operator = await stack.connectOperator(user);
  operator.emit('telemetry:subscribe', { droneId: drone.droneId });
  await operator.next('drone:status');
  return { pilot, user, operator, drone, ...drone };
}

/** Resolves with the service's first answer. */
export function ask(operator: OperatorSocket, droneId: string) {
  const requestId = randomUUID();
  operator.emit('control:request', { droneId, requestId });
  return operator.next('control:state', { requestId });
}

export async function takeControl(
  operator: OperatorSocket,
  { controller, droneId }: ScriptedDrone,
) {
  const { sessionId } = await ask(operator, droneId);
  await controller.next('control:request', { sessionId });
  controller.emit('control:state', { sessionId, state: 'active' });
  await operator.next('control:state', { sessionId, state: 'active' });
  return sessionId;
}

export async function records(user: User, droneId: string, query = '') {
  const path = `/drones/${droneId}/control-sessions${query}`;
  return (await user.api<Record<string, string | null>[]>(path)).body;
}

export async function listedDrones(user: User) {
  return (await user.api<Record<string, unknown>[]>('/drones')).body;
}

export function closed(socket: OperatorSocket | ControllerSocket) {
  return waitFor(() => socket.disconnected, 'the socket to close');
}
