import type { Stack, User } from '@remote-drone/test-stack';

/** Takes over a hovering simulator, and flies it forward until the socket closes. */
export async function takeControl(stack: Stack, user: User) {
  const simulator = await stack.startSimulator(user);
  await simulator.hover();
  const app = await stack.connectOperator(user);
  app.emit('control:request', { droneId: simulator.droneId });
  const { sessionId } = await app.next('control:state', { state: 'active' });
  let seq = 0;
  const beat = setInterval(() => {
    const sticks = { throttle: 0, yaw: 0, pitch: 1, roll: 0 };
    const ts = new Date().toISOString();
    app.emit('control:cmd', { sessionId, seq: ++seq, ts, kind: 'sticks', ...sticks });
  }, 100);
  app.on('disconnect', () => clearInterval(beat));
  await app.next('control:ack', { applied: true });
  return { simulator, app, sessionId };
}
