import { configureRequests } from '@remote-drone/rest-contract/client';
import { TokenKeeper } from '@remote-drone/rest-contract/tokens';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useVideoPlayer } from 'expo-video';
import { VideoOverlay } from '@/components/video/VideoOverlay';

const ORIGIN = 'https://drones.example.test';
const ADDRESS = `${ORIGIN}/api/video/key/index.m3u8`;
const RETRY = 'Video unavailable – retry';

// The native player cannot run here, so the player, the service's answer and time are stand-ins.
const newPlayer = () => ({
  status: 'loading',
  playing: false,
  currentTime: 10,
  bufferedPosition: 10.5,
  currentLiveTimestamp: null as number | null,
  play: jest.fn(),
  seekBy: jest.fn(),
});
let player: ReturnType<typeof newPlayer>;
let answer: jest.SpyInstance;

/** In small steps, because React runs effects only when an act() ends. */
async function pass(ms: number) {
  for (let passed = 0; passed < ms; passed += 50)
    await act(() => jest.advanceTimersByTimeAsync(50));
}

async function playFor(ms: number, delayMs: number) {
  for (let played = 0; played < ms; played += 50) {
    Object.assign(player, { playing: true, currentLiveTimestamp: Date.now() + 50 - delayMs });
    await pass(50);
  }
}

async function show(onToggleFullScreen = jest.fn()) {
  render(
    <QueryClientProvider client={new QueryClient()}>
      <VideoOverlay
        droneId="drone"
        serviceNowMs={Date.now}
        fullScreen={false}
        onToggleFullScreen={onToggleFullScreen}
      />
    </QueryClientProvider>,
  );
  await pass(50);
}

beforeEach(() => {
  jest.useFakeTimers();
  configureRequests({ origin: ORIGIN, tokens: new TokenKeeper({ origin: ORIGIN }) });
  player = newPlayer();
  jest.mocked(useVideoPlayer).mockImplementation(() => player as never);
  answer = jest.spyOn(globalThis, 'fetch');
  answer.mockImplementation(async () => new Response(JSON.stringify({ url: ADDRESS })));
});

afterEach(() => {
  answer.mockRestore();
  jest.useRealTimers();
});

test('it plays the address from the service, shows its delay and can go full screen', async () => {
  const toggle = jest.fn();
  await show(toggle);
  await playFor(1_000, 850);
  expect(useVideoPlayer).toHaveBeenLastCalledWith(
    { uri: ADDRESS, contentType: 'hls' },
    expect.any(Function),
  );
  expect(screen.getByText('Delay 0.9 s')).toBeOnTheScreen();
  expect(player.seekBy).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Full screen' }));
  expect(toggle).toHaveBeenCalledTimes(1);
});

test('a 5 s stall is marked within 2 s, and ends with a jump to the live edge', async () => {
  await show();
  await playFor(1_000, 850);
  await pass(2_000);
  expect(screen.getByText('Video frozen')).toBeOnTheScreen();
  expect(screen.queryByText(/Delay/)).toBeNull();

  await pass(3_000);
  player.bufferedPosition += 5;
  await playFor(250, 850);
  expect(player.seekBy).toHaveBeenCalledWith(5);
  expect(screen.getByText('Delay 0.9 s')).toBeOnTheScreen();
});

test('a stream that never starts offers a retry within 10 s', async () => {
  await show();
  await pass(9_900);
  fireEvent.press(screen.getByRole('button', { name: RETRY }));
  await playFor(1_000, 850);
  expect(answer).toHaveBeenCalledTimes(2);
  expect(screen.getByText('Delay 0.9 s')).toBeOnTheScreen();
});

test("a player's error offers a retry at once", async () => {
  await show();
  player.status = 'error';
  await pass(250);
  expect(screen.getByRole('button', { name: RETRY })).toBeOnTheScreen();
});

test('so does a refused address', async () => {
  answer.mockResolvedValue(
    new Response('{"error":"no_video","message":"No video."}', { status: 404 }),
  );
  await show();
  expect(screen.getByRole('button', { name: RETRY })).toBeOnTheScreen();
});
