import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { expect, onTestFinished, test } from 'vitest';
import { UNAUTHORIZED } from '../events';
import { reconnectDelayMs } from './backoff';
import { ServiceLink } from './serviceLink';

const SERVICE_AHEAD_MS = 3_600_000;

async function connect(firstToken = 'valid-1') {
  const http = createServer().listen(0, '127.0.0.1');
  await once(http, 'listening');
  const server = new Server(http);
  const heard = [];
  server.use(({ handshake }, next) => {
    const isValid = handshake.headers.authorization.startsWith('Bearer valid');
    next(isValid ? undefined : new Error(UNAUTHORIZED));
  });
  server.on('connection', (socket) => {
    socket.on('clock:sync', (reply) => reply({ now: Date.now() + SERVICE_AHEAD_MS }));
    socket.onAny((event, payload) => event === 'clock:sync' || heard.push({ event, payload }));
  });

  let token = firstToken;
  let onChange;
  const tokens = {
    current: () => token,
    subscribe: (listener) => (onChange = listener),
    async refresh() {
      token = 'valid-2';
      onChange();
    },
  };
  const serviceUrl = `http://127.0.0.1:${http.address().port}`;
  const link = new ServiceLink({ serviceUrl, namespace: '/', tokens });
  onTestFinished(async () => {
    link.close();
    await server.close();
  });
  link.open();
  await expect.poll(() => link.now().serviceMs).not.toBeNull();
  return { link, server, tokens, heard };
}

test('retries come after 1, 2, 4, 8, 16 and then 30 s', () => {
  expect([0, 1, 2, 3, 4, 5, 2_000].map((n) => reconnectDelayMs(n) / 1_000)).toEqual([
    1, 2, 4, 8, 16, 30, 30,
  ]);
});

test("it keeps the service's time, and forgets it on waking until it is sampled anew", async () => {
  const { link } = await connect();
  expect((link.now().serviceMs - Date.now()) / SERVICE_AHEAD_MS).toBeCloseTo(1);
  link.resyncClock();
  expect(link.now().serviceMs).toBeNull();
  await expect.poll(() => link.now().serviceMs).not.toBeNull();
});

test('a refused token is refreshed', async () => {
  const { link, tokens } = await connect('expired');
  expect([link.status.state, tokens.current()]).toEqual(['connected', 'valid-2']);
});

test('a new token is presented on the open socket', async () => {
  const { tokens, heard } = await connect();
  await tokens.refresh();
  await expect.poll(() => heard).toEqual([{ event: 'auth:renew', payload: { token: 'valid-2' } }]);
});

test('what could not be sent during an outage is not sent after it', async () => {
  const { link, server, heard } = await connect();
  const dropped = new Promise((resolve) => link.socket.once('disconnect', resolve));
  server.disconnectSockets(true);
  await dropped;
  expect(link.status.state).toBe('waiting');
  link.send({ event: 'control:request', payload: 'old' });
  link.socket.emit('control:request', 'old, and buffered by Socket.IO');

  await expect.poll(() => link.status.state).toBe('connected');
  link.send({ event: 'control:request', payload: 'new' });
  await expect.poll(() => heard).toEqual([{ event: 'control:request', payload: 'new' }]);
});
