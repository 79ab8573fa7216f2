import type { OperatorSocket } from '@remote-drone/test-stack';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  MAX_DRONES_PER_ORGANISATION,
  MAX_MESSAGE_BYTES,
  MAX_SOCKETS_PER_USER,
  OPERATOR_RATE,
} from './limits';
import {
  caughtUp,
  closed,
  command,
  ENABLED,
  greet,
  HELLO,
  sample,
  scene,
  stackForThisFile,
  takeControl,
} from './testing/scripted';

const stack = stackForThisFile();

/** A flight in another organisation. The function returned shows that it still takes commands. */
async function bystanderFlight() {
  const { operator, drone, controller } = await scene(stack());
  const sessionId = await takeControl(operator, drone);
  return async () => {
    operator.emit('control:cmd', command(sessionId, 1));
    expect(await controller.next('control:cmd')).toMatchObject({ sessionId });
    controller.disconnect();
  };
}

async function inBatches<Result>(count: number, make: (index: number) => Promise<Result>) {
  const results: Result[] = [];
  while (results.length < count) {
    const length = Math.min(20, count - results.length);
    results.push(
      ...(await Promise.all(Array.from({ length }, (_, i) => make(results.length + i)))),
    );
  }
  return results;
}

test('a dropped message is answered with the cause, and the socket goes on', async () => {
  const { operator, drone, controller } = await scene(stack());
  const sessionId = await takeControl(operator, drone);
  operator.emit('control:cmd', command(sessionId, 1, { pitch: 'full' }));
  operator.emit('control:fly', {});
  operator.emit('control:cmd', { ...command(sessionId, 2), extra: true });
  expect(await controller.next('control:cmd')).not.toHaveProperty('extra');
  await caughtUp(operator);
  expect(controller.received('control:cmd')).toMatchObject([{ seq: 2 }]);
  expect(operator.received('refused')).toMatchObject([
    { event: 'control:cmd', error: 'invalid_message', message: expect.stringMatching(/^pitch: /) },
    { event: 'control:fly', error: 'unknown_event' },
  ]);
});

test('the flush after a long stall passes whole', async () => {
  const { operator, drone, controller } = await scene(stack());
  const sessionId = await takeControl(operator, drone);
  for (let seq = 1; seq <= 600; seq += 1) operator.emit('control:cmd', command(sessionId, seq));
  await caughtUp(operator, controller);
  expect(controller.received('control:cmd')).toHaveLength(600);
});

test("a flood closes the sender's socket, but not that of the controller that acks it", async () => {
  const { operator, drone, controller } = await scene(stack());
  const sessionId = await takeControl(operator, drone);
  controller.on('control:cmd', ({ seq }) => {
    controller.emit('control:ack', { sessionId, seq, applied: true, doing: 'sticks' });
  });
  for (let seq = 1; seq <= OPERATOR_RATE.burst * 2; seq += 1) {
    operator.emit('control:cmd', command(sessionId, seq));
  }
  await closed(operator);
  expect(operator.received('refused').at(-1)).toMatchObject({ error: 'rate_limited' });
  await controller.next('control:release', { sessionId });
  await caughtUp(controller);
  expect(controller.received('refused')).toEqual([]);
});

test('an oversized message closes its socket alone', async () => {
  const stillFlies = await bystanderFlight();
  const operator = await stack().connectOperator(await stack().signIn());
  operator.emit('telemetry:subscribe', { droneId: 'x'.repeat(MAX_MESSAGE_BYTES) });
  await closed(operator);
  await stillFlies();
});

test('a user has room for so many sockets, and an organisation for so many drones', async () => {
  const user = await stack().signIn();
  const colleague = await stack().signIn({ organisation: user.organisation });
  const controllers = await inBatches(MAX_SOCKETS_PER_USER, () => stack().connectController(user));
  await expect(stack().connectOperator(user)).rejects.toThrow('A user may have 1000 sockets');
  await inBatches(MAX_DRONES_PER_ORGANISATION, async (index) => {
    await greet(controllers[index], { serial: `SN-${index}` });
    controllers[index].disconnect();
  });

  const latecomer = await stack().connectController(colleague);
  await expect(greet(latecomer, { serial: 'One more' })).rejects.toThrow('may have 1000 drones');
  await greet(latecomer, { serial: 'SN-0' });
  expect((await stack().connectOperator(user)).connected).toBe(true);
});

test('no malformed message at any event crashes the service or ends a flight', async () => {
  const stillFlies = await bystanderFlight();
  const { user, droneId } = await scene(stack());
  const sessionId = 'unknown';
  const validPayloads = {
    'clock:sync': {},
    'auth:renew': { token: user.accessToken },
    'telemetry:subscribe': { droneId },
    'telemetry:unsubscribe': { droneId },
    'control:request': { droneId, requestId: 'tap' },
    'control:cmd': command(sessionId, 1),
    'control:release': { sessionId, reason: 'released' },
    'control:ack': { sessionId, seq: 1, applied: true, doing: 'hold' },
    'control:state': { sessionId, state: 'ended', endReason: 'reclaimed', detail: 'Button' },
    'drone:hello': { ...HELLO, serial: 'SN-2' },
    'drone:state': ENABLED,
    telemetry: sample({ isFlying: true, heading: 0, hSpeed: 1, flightMode: 'GPS' }),
    error: { message: 'An event that Node treats specially' },
    constructor: { name: 'A property of every object' },
  };
  const junk = fc.oneof(
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
    fc.uint8Array(),
    fc.constantFrom(
      '\0',
      '\ud800',
      1e308,
      -1e308,
      2 ** 53,
      '0000-01-01T00:00:00Z',
      'x'.repeat(600),
    ),
  );
  const argumentsFor = (valid: object) =>
    fc.oneof(
      fc.array(junk, { maxLength: 2 }),
      fc
        .tuple(fc.constantFrom('extra', ...Object.keys(valid)), junk)
        .map(([key, value]) => [{ ...valid, [key]: value }]),
    );
  const salvo = fc.tuple(
    ...Object.entries(validPayloads).map(([event, valid]) =>
      fc.record({ event: fc.constant(event), args: argumentsFor(valid), acked: fc.boolean() }),
    ),
  );

  await fc.assert(
    fc.asyncProperty(salvo, async (messages) => {
      const sockets = [
        await stack().connectOperator(user),
        await stack().connectController(user),
        await stack().connectController(user),
      ] as OperatorSocket[];
      await greet(sockets[2], { serial: 'SN-3' });
      for (const socket of sockets) {
        for (const { event, args, acked } of messages) {
          socket.emit(event, ...args, ...(acked ? [() => undefined] : []));
        }
        // Unlike clock:sync, this waits behind a hello.
        await socket.timeout(15_000).emitWithAck('auth:renew', { token: 'wrong' });
        expect(socket.received('refused').map(({ error }) => error)).not.toContain(
          'internal_error',
        );
        socket.disconnect();
      }
    }),
    { numRuns: 100 },
  );

  await stillFlies();
  // Stopping saves all that is pending, so a value that the database rejects would show here.
  expect(await stack().service.stop()).toBe(0);
  expect(stack().service.output.match(/"level":[56]0.*/g)).toBeNull();
});
