import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import type { DroneStatus } from '@remote-drone/link-protocol';
import {
  request,
  startStack,
  waitFor,
  type Simulator,
  type Stack,
  type User,
} from '@remote-drone/test-stack';
import { afterAll, beforeAll, expect, test } from 'vitest';

let stack: Stack;
let pilot: User;
let simulator: Simulator;

// Over TLS, as deployed: the controller publishes RTMPS and checks the certificate.
beforeAll(async () => {
  stack = await startStack({ video: true, tls: true, env: { LOG_LEVEL: 'trace' } });
  pilot = await stack.signIn();
  simulator = await stack.startSimulator(pilot);
  await videoAvailable(true);
});
afterAll(() => stack.stop());

const get = (url: string) => request(url, { ca: stack.certificates?.ca });
const askAddress = (user: User) => user.api<{ url: string }>(`/drones/${simulator.droneId}/video`);

function videoAvailable(expected: boolean) {
  const matches = async () =>
    (await pilot.api<DroneStatus[]>('/drones')).body[0].videoAvailable === expected;
  return waitFor(matches, `videoAvailable to be ${expected}`, 40_000);
}

/** Follows the playlists as a player does, to the newest part. */
async function watch(url: string) {
  const index = await waitFor(() => get(url).then((reply) => reply.status === 200 && reply));
  const playlist = await get(new URL(/^\w+\.m3u8/m.exec(index.text)![0], url).href);
  const part = [...playlist.text.matchAll(/#EXT-X-PART:.*URI="(.+?)"/g)].at(-1)![1];
  return { playlist, part: await get(new URL(part, url).href) };
}

async function publishUrlOf(serial: string) {
  const controller = await stack.connectController(pilot);
  const hello = { serial, name: `Zulu ${serial}`, make: 'DJI', model: 'Mavic 3' } as const;
  const reply = await controller.emitWithAck('drone:hello', hello);
  return new URL((reply as { videoPublishUrl: string }).videoPublishUrl);
}

async function ffmpegSucceeds(...args: string[]) {
  const [code] = await once(spawn('ffmpeg', args, { stdio: 'ignore' }), 'exit');
  return code === 0;
}

function isListening({ port }: URL) {
  const socket = connect(Number(port), '127.0.0.1');
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

test('a colleague gets Low-Latency HLS with times, and needs no header to play it', async () => {
  const { url } = (await askAddress(await stack.signIn({ organisation: pilot.organisation }))).body;
  expect(url.startsWith(`${stack.url}/`)).toBe(true);
  const { playlist, part } = await watch(url);
  expect(playlist.text).toContain('CAN-BLOCK-RELOAD=YES');
  expect(playlist.text).toContain('#EXT-X-PROGRAM-DATE-TIME');
  expect(part).toMatchObject({ status: 200, headers: { 'content-type': 'video/mp4' } });
  expect(part.text).toContain('moof');
});

test('another organisation gets no address, and an address leads to no other stream', async () => {
  expect((await askAddress(await stack.signIn())).status).toBe(404);
  const { url } = (await askAddress(pilot)).body;
  const climb = encodeURIComponent(`../${simulator.droneId}/index.m3u8`);
  expect((await get(url.replace('index.m3u8', climb))).status).toBe(404);
  expect((await get(`${stack.url}/api/video/unknown/index.m3u8`)).status).toBe(404);
});

test('an address outlives a token refresh, but not a sign-out', async () => {
  const viewer = await stack.signIn({ organisation: pilot.organisation });
  const { url } = (await askAddress(viewer)).body;
  const form = { grant_type: 'refresh_token', refresh_token: viewer.refreshToken };
  const { body } = await stack.api<{ refresh_token: string }>('/auth/token', { form });
  expect((await get(url)).status).toBe(200);

  await stack.api('/auth/revoke', { form: { token: body.refresh_token } });
  expect((await get(url)).status).toBe(404);
});

test("a drone's key publishes that drone, and opens nothing else", async () => {
  const own = await publishUrlOf('B1');
  const other = new URL(own);
  other.pathname = `/drones/${simulator.droneId}`;
  const tls = ['-ca_file', stack.certificates!.caFile];
  const clip =
    '-re -f lavfi -i testsrc=size=64x64:duration=7 -c:v libx264 -tune zerolatency -f flv';
  const publishes = ({ href }: URL) => ffmpegSucceeds(...clip.split(' '), ...tls, href);

  const outcomes = await Promise.all([
    publishes(own),
    publishes(other),
    publishes(new URL(other.pathname, other)),
    ffmpegSucceeds(...tls, '-i', other.href, '-frames:v', '1', '-f', 'null', '-'),
  ]);
  expect(outcomes).toEqual([true, false, false, false]);
});

test('no key reaches a log', async () => {
  const publishUrl = await publishUrlOf('B2');
  const { url } = (await askAddress(pilot)).body;
  await watch(url);
  await get(url.replace('index.m3u8', 'missing.mp4'));
  await stack.api('/health');

  const logs = stack.service.output + simulator.output;
  expect(logs).not.toContain(url.split('/').at(-2));
  expect(logs).not.toContain(publishUrl.searchParams.get('pass'));
  expect(logs).not.toMatch(/pass=\w/);
});

test('when MediaMTX dies, video is marked unavailable and comes back by itself', async () => {
  process.kill(Number(/"mediamtxPid":(\d+)/.exec(stack.service.output)![1]), 'SIGKILL');
  await videoAvailable(false);
  await videoAvailable(true);
  expect((await watch((await askAddress(pilot)).body.url)).part.status).toBe(200);
});

test('MediaMTX does not outlive a killed service, and without it the service says how to add it', async () => {
  const ingest = await publishUrlOf('B3');
  expect(await isListening(ingest)).toBe(true);
  process.kill(stack.service.pid!, 'SIGKILL');
  await expect.poll(() => isListening(ingest)).toBe(false);

  await stack.service.restart({ PATH: '' });
  expect(stack.service.output).toContain('Running without video. Put mediamtx on the PATH');
  expect(await askAddress(pilot)).toMatchObject({ status: 404, body: { error: 'no_video' } });
});
