import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { makeScratchFolder, removeFolder } from '@remote-drone/test-stack';
import { afterAll, expect, test } from 'vitest';
import { readFlightLog } from './flightLog';
import { Replay } from './replay';

const folder = makeScratchFolder();
afterAll(() => removeFolder(folder));

function read(content: string | Buffer) {
  const path = join(folder, 'flight.jsonl');
  writeFileSync(path, content);
  return readFlightLog(path);
}

const FIRST = '{"t":1000,"altAgl":1,"isFlying":true}';
const SECOND = '{"t":1100,"altAgl":2,"isFlying":true}';
const HOLD = { kind: 'hold' } as const;

test('times count from the first line, and a missing reading is unknown', async () => {
  expect(await read(`${FIRST}\n${SECOND}`)).toMatchObject([
    { t: 0, readings: { altAgl: 1, lat: null } },
    { t: 100, readings: { altAgl: 2 } },
  ]);
});

test('the drone and time of saved telemetry are not replayed', async () => {
  const saved = await read('{"t":0,"droneId":"other","ts":"2026-01-01T00:00:00.000Z"}');
  expect(saved).toEqual(await read('{"t":0}'));
});

test('a file saved on Windows, with blank lines, reads as a clean one', async () => {
  const saved = await read(`\uFEFF${FIRST}\r\n\r\n ${SECOND} \r\n`);
  expect(saved).toEqual(await read(`${FIRST}\n${SECOND}`));
});

test.each([
  [`${FIRST}\n\n{"t":1100,"alt`, /line 3: each line must be one JSON object/],
  [`${FIRST}\n{"t":1100,"lat":"52,4"}`, /line 2: lat: .*expected number/],
  [`${FIRST}\n{"t":1100,"altitude":2}`, /line 2: .*"altitude"/],
  ['{"lat":52.4}', /line 1: t: /],
  [`${SECOND}\n${FIRST}`, /line 2: t goes back from 1100 to 1000/],
  ['\n', /holds no samples/],
  [Buffer.from(FIRST, 'utf16le'), /not UTF-8/],
])('a bad file is refused with the line and the cause (%#)', async (content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

test('it waits for play, keeps to the recorded times, and goes silent in the air', async () => {
  const replay = new Replay(await read(`${FIRST}\n${SECOND}`));
  replay.advance(HOLD, 5_000);
  expect(replay.readings.altAgl).toBe(1);

  replay.play();
  expect(replay.advance(HOLD, 120).sampleAgeMs).toBe(20);
  expect(replay.readings.altAgl).toBe(2);
  expect(replay.advance(HOLD, 5_000).sampleAgeMs).toBe(5_020);
});

test('a log that ends on the ground leaves the aircraft parked and reporting', async () => {
  const replay = new Replay(await read(`${FIRST}\n{"t":1100,"isFlying":false}`));
  replay.play();
  expect(replay.advance(HOLD, 5_000).sampleAgeMs).toBe(0);
});
