import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { startVideo, type VideoOptions } from '.';

async function start(options: Partial<VideoOptions>) {
  const log: string[] = [];
  const video = await startVideo({
    enabled: true,
    host: '127.0.0.1',
    behindTlsProxy: false,
    accounts: { isSignedIn: () => true },
    logger: pino({}, { write: (line) => log.push(line) }),
    ...options,
  });
  onTestFinished(() => video.close());
  return { publishUrl: () => video.publishUrl({ id: 'A1' }), log };
}

const PUBLIC_URL = 'rtmps://drones.example.test:1936';

test.each([
  [{ host: '0.0.0.0' }, 'Set VIDEO_PUBLISH_URL'],
  [{ behindTlsProxy: true }, 'Set VIDEO_PUBLISH_URL'],
  [{ behindTlsProxy: true, publishUrl: PUBLIC_URL }, 'Set VIDEO_PORT'],
])('with %o there is no video, and the log says what to add', async (options, remedy) => {
  const { publishUrl, log } = await start(options);
  expect(publishUrl()).toBeUndefined();
  expect(log.join()).toContain(remedy);
});

test('behind a proxy, controllers get the public address, each time with a new key', async () => {
  const { publishUrl } = await start({ behindTlsProxy: true, publishUrl: PUBLIC_URL, port: 0 });
  expect(publishUrl()).toContain(`${PUBLIC_URL}/drones/A1?user=controller&pass=`);
  expect(publishUrl()).not.toBe(publishUrl());
});
