import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { startFaultProxy } from './faultProxy';

async function connectThroughProxy() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const proxy = await startFaultProxy(`http://127.0.0.1:${server.address().port}`);
  onTestFinished(async () => {
    await proxy.close();
    server.close();
  });
  const client = connect(new URL(proxy.url).port, '127.0.0.1');
  const [peer] = await once(server, 'connection');
  const heard = { up: '', down: '' };
  peer.on('data', (chunk) => (heard.up += chunk));
  client.on('data', (chunk) => (heard.down += chunk));
  return { proxy, client, peer, heard };
}

test('a stall holds one direction back and then delivers it in order', async () => {
  const { proxy, client, peer, heard } = await connectThroughProxy();
  proxy.stall('up');
  client.write('one ');
  client.write('two');
  peer.write('reply');
  await expect.poll(() => heard).toEqual({ up: '', down: 'reply' });
  proxy.restore();
  await expect.poll(() => heard.up).toBe('one two');
});

test.each([
  ['delay', (proxy) => proxy.delay(200)],
  ['throttle', (proxy) => proxy.throttle(20, 'up')],
])('a %s makes bytes late', async (_name, slowDown) => {
  const { proxy, client, peer } = await connectThroughProxy();
  slowDown(proxy);
  const sentAt = performance.now();
  client.write('ping');
  await once(peer, 'data');
  expect(performance.now() - sentAt).toBeGreaterThanOrEqual(199);
});

test('a cut closes both ends', async () => {
  const { proxy, client, peer } = await connectThroughProxy();
  proxy.cut();
  await expect.poll(() => [client.closed, peer.closed]).toEqual([true, true]);
});
