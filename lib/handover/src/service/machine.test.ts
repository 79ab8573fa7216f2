import { expect, test } from 'vitest';
import { rig } from '../testing/rig';
import { initialService, serviceMachine } from './machine';

const FIRST = {
  socketId: 'a',
  userId: 'first',
  displayName: 'First',
  orgId: 'org',
  canControl: true,
};

function online() {
  const service = rig(serviceMachine, initialService('drone', 'org'));
  const feed = { on: true };
  const stream = () => {
    if (feed.on) service.send('telemetryReceived', { sampledAtServiceMs: service.now().serviceMs });
    service.timeline.after(100, stream);
  };
  service.send('controllerConnected', { userId: 'pic' });
  service.send('droneStateReported', { reported: { remoteEnabled: true, reclaimed: false } });
  stream();
  service.take();
  return {
    ...service,
    feed,
    ask(sessionId, requester = FIRST) {
      service.send('requestReceived', { sessionId, requester });
      service.send('recordSaved', { sessionId });
    },
    gateSays: (report) => service.send('gateReported', { report: { sessionId: 's', ...report } }),
    answers: () =>
      service
        .take()
        .filter(({ type }) => type === 'sendToOperator')
        .map(({ message, atMs }) => ({ ...message.payload, atMs })),
  };
}

function active() {
  const service = online();
  service.ask('s');
  service.gateSays({ state: 'active' });
  service.take();
  return service;
}

test('a request is answered, and the gate asked, only once it is on record', () => {
  const service = online();
  service.send('requestReceived', { sessionId: 's', requestId: 'tap', requester: FIRST });
  expect(service.take()).toMatchObject([{ type: 'record', record: { state: 'requesting' } }]);
  service.send('recordSaved', { sessionId: 's' });
  expect(service.take()).toMatchObject([
    { socketId: 'a', message: { payload: { state: 'requesting', requestId: 'tap' } } },
    { type: 'sendToController', message: { event: 'control:request' } },
  ]);
});

test('a request that cannot be recorded in time is denied for good', () => {
  const service = online();
  service.send('requestReceived', { sessionId: 's', requester: FIRST });
  service.wait(3_500);
  service.send('recordSaved', { sessionId: 's' });
  expect(service.answers()).toMatchObject([
    { state: 'denied', detail: expect.stringContaining('recorded'), atMs: 3_000 },
  ]);
});

test.each([
  ['First has control', { socketId: 'b', userId: 'second' }],
  ['another device', { socketId: 'b' }],
  ['Supervisors', { canControl: false }],
  ['Unknown drone', { orgId: 'elsewhere' }],
])('a second request is denied with "%s"', (reason, who) => {
  const service = active();
  service.ask('t', { ...FIRST, ...who });
  expect(service.answers()).toMatchObject([
    { sessionId: 't', state: 'denied', detail: expect.stringContaining(reason) },
  ]);
  expect(service.runner.state.session.sessionId).toBe('s');
});

test('a gate that is silent for 5 s times out, and its late grant is released', () => {
  const service = online();
  service.ask('s');
  service.wait(6_000);
  expect(service.answers().at(-1)).toMatchObject({
    state: 'ended',
    endReason: 'timeout',
    atMs: 5_000,
  });
  service.gateSays({ state: 'active' });
  expect(service.take()).toMatchObject([{ message: { event: 'control:release' } }]);
});

test("another socket can neither command nor release the owner's session", () => {
  const service = active();
  service.send('commandReceived', { socketId: 'b', command: { sessionId: 's' } });
  service.send('releaseReceived', { socketId: 'b', release: { sessionId: 's' } });
  expect(service.take()).toEqual([]);
  service.send('commandReceived', { socketId: 'a', command: { sessionId: 's' } });
  expect(service.take()).toMatchObject([{ message: { event: 'control:cmd' } }]);
});

test('without telemetry the session is lost after 2 s and the drone offline after 10 s', () => {
  const service = active();
  service.feed.on = false;
  service.wait(11_000);
  expect(service.take()).toMatchObject([
    { status: { online: true, controlOwner: 'pic' }, atMs: 2_000 },
    { message: { event: 'control:release', payload: { reason: 'linkLost' } } },
    { message: { payload: { state: 'lost' } } },
    { record: { state: 'lost', endReason: 'linkLost' } },
    { status: { online: false, controlOwner: 'none' }, atMs: 10_000 },
  ]);
});

test('of all that the gate says about an ended session, only a reclaim amends the record', () => {
  const service = active();
  service.send('operatorDropped', { socketId: 'a' });
  service.take();
  service.gateSays({ state: 'ended', endReason: 'released' });
  service.gateSays({ state: 'ended', endReason: 'reclaimed' });
  expect(service.take()).toMatchObject([{ type: 'recordReclaim', sessionId: 's' }]);
});
