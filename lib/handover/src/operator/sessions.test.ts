import { expect, test } from 'vitest';
import { AVAILABLE, flying, watching } from '../testing/operatorRig';
import { batteryLevel } from './rules';

const status = (change) => (app) =>
  app.send('statusReceived', { status: { ...AVAILABLE, ...change } });

test.each([
  ['Offline', (app) => app.send('linkDropped')],
  ['Supervisors', (app) => app.send('userChanged', { user: { userId: 'me', canControl: false } })],
  ['The drone is offline', status({ online: false })],
  ['has not enabled', status({ remoteEnabled: false })],
  ['enable remote operation again', status({ remoteEnabled: false, reclaimed: true })],
  ['Second has control', status({ controlOwner: 'remote', controllingUserName: 'Second' })],
  ['Telemetry is stale', (app) => app.freeze(2_000)],
  ['Telemetry is stale', (app) => (app.clock.errorMs = -30_000)],
  ['Link too slow', (app) => (app.clock.precise = false)],
  ['Connecting', (app) => (app.clock.synced = false)],
])('Take control is disabled with "%s"', (reason, arrange) => {
  const app = watching();
  expect(app.view().takeControlBlocker).toBeNull();
  arrange(app);
  app.tap();
  expect(app.view().takeControlBlocker).toContain(reason);
  expect(app.sent()).toEqual([]);
});

test('a grant that comes after 5 s enables nothing and is released', () => {
  const app = watching();
  app.tap();
  app.wait(6_000);
  app.take();
  app.hear({ state: 'active' });
  expect(app.view()).toMatchObject({ phase: 'idle', outcome: { endReason: 'timeout' } });
  expect(app.sent()).toMatchObject([{ event: 'control:release', reason: 'timeout' }]);
});

test('the grant of a cancelled tap does not serve the next one', () => {
  const app = watching();
  app.tap();
  app.send('controlLeft');
  app.tap('second tap');
  app.hear({ state: 'active' });
  expect(app.view().phase).toBe('requesting');
  expect(app.sent().at(-1)).toMatchObject({ event: 'control:release', sessionId: 's' });
});

test('a grant that finds telemetry stale sends no command', () => {
  const app = watching();
  app.tap();
  app.take();
  app.freeze(2_500);
  app.hear({ state: 'active' });
  expect(app.sent()).toMatchObject([{ event: 'control:release', reason: 'linkLost' }]);
});

test.each([
  ['controlLeft', {}],
  ['droneClosed', { droneId: 'drone' }],
  ['droneOpened', { droneId: 'another' }],
])('%s sends hold, then release, then no command', (type, fields) => {
  const app = flying();
  app.press('left', { yaw: 1 });
  app.take();
  app.send(type, fields);
  app.wait(1_000);
  expect(app.sent().filter(({ event }) => event.startsWith('control'))).toMatchObject([
    { kind: 'hold', yaw: 0 },
    { event: 'control:release', reason: 'released' },
  ]);
  expect(app.view().phase).toBe('idle');
});

test('without acks the link is degraded after 1 s and lost after 2 s, unconfirmed until seen', () => {
  const app = flying();
  status({ controlOwner: 'remote', controllingUserId: 'me' })(app);
  app.wait(1_001);
  expect(app.view().session.degraded).toBe(true);
  app.wait(999);
  expect(app.sent().at(-1)).toMatchObject({ event: 'control:release', reason: 'linkLost' });
  app.wait(5_000);
  app.send('outcomeDismissed');
  expect(app.view()).toMatchObject({ unconfirmed: true, whoIsFlying: 'unknown' });
  status({})(app);
  app.wait(100);
  expect(app.view()).toMatchObject({ unconfirmed: false, whoIsFlying: 'pic' });
});

test('after a reconnect telemetry is asked for again, and control is not', () => {
  const app = flying();
  app.send('linkDropped');
  app.take();
  app.send('linkOpened');
  app.wait(5_000);
  expect(app.sent()).toMatchObject([{ event: 'telemetry:subscribe' }]);
  expect(app.view().outcome.state).toBe('lost');
});

test('news of a reclaim replaces "lost"', () => {
  const app = flying();
  app.wait(2_000);
  app.hear({ state: 'ended', endReason: 'reclaimed' });
  expect(app.view()).toMatchObject({ outcome: { endReason: 'reclaimed' }, unconfirmed: false });
});

test('the battery is low under 20% and critical under 10%', () => {
  expect([20, 19, 10, 9, null].map(batteryLevel)).toEqual([
    'ok',
    'low',
    'low',
    'critical',
    'unknown',
  ]);
});
