import { startPostgres, startStack, type Postgres, type Stack } from '@remote-drone/test-stack';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  ask,
  closed,
  command,
  greet,
  records,
  scene,
  scriptedDrone,
  takeControl,
} from './testing/scripted';

let postgres: Postgres;
let stack: Stack;
beforeAll(async () => {
  postgres = await startPostgres();
  stack = await startStack({ env: { DATABASE_URL: postgres.url } });
});
afterAll(async () => {
  await stack?.stop();
  await postgres?.close();
});

test('with PostgreSQL down, flights go on, requests are denied, and the record catches up', async () => {
  const { pilot, user, operator, drone, controller, droneId } = await scene(stack);
  const second = await scriptedDrone(stack, pilot, { serial: 'SN-2' });
  const released = await takeControl(operator, drone);
  const reclaimed = await takeControl(operator, second);
  await postgres.stop();

  operator.emit('control:cmd', command(released, 1));
  await controller.next('control:cmd');
  operator.emit('control:release', { sessionId: released });
  await operator.next('control:state', { sessionId: released, endReason: 'released' });
  const reclaim = { sessionId: reclaimed, state: 'ended', endReason: 'reclaimed' } as const;
  second.controller.emit('control:state', reclaim);
  await operator.next('control:state', reclaim);
  const denial = { state: 'denied', detail: 'The hand-over cannot be recorded right now' };
  expect(await ask(operator, droneId)).toMatchObject(denial);

  const newcomer = await stack.connectController(pilot);
  await expect(greet(newcomer, { serial: 'SN-3' })).rejects.toThrow('cannot be recorded');
  const reconnected = await scriptedDrone(stack, pilot);
  await closed(controller);
  expect((await user.api(`/drones/${droneId}/control-sessions`)).status).toBe(503);

  await postgres.start();
  await expect
    .poll(() => records(user, droneId))
    .toMatchObject([denial, { id: released, endReason: 'released' }]);
  expect(await records(user, second.droneId)).toMatchObject([{ endReason: 'reclaimed' }]);
  await greet(newcomer, { serial: 'SN-3' });
  await takeControl(operator, reconnected);
});
