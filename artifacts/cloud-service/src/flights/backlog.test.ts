import { expect, test } from 'vitest';
import { Backlog } from './backlog';
import { startFlight } from './flight';

test('splits a fleet into batches without losing a point', () => {
  const backlog = new Backlog();
  for (let drone = 0; drone < 200; drone++) {
    const flight = startFlight(`flight-${drone}`, `drone-${drone}`, 0);
    for (let atMs = 0; atMs < 19; atMs++) backlog.add(flight, { atMs });
  }
  const batches = backlog.takeBatches();
  expect(batches.map((batch) => batch.length)).toEqual([50, 50, 50, 50]);
  expect(batches.flat().flatMap((update) => update.newPoints)).toHaveLength(200 * 19);
  expect(backlog.takeBatches()).toEqual([]);
});

test('when full, it drops points but still reports how a flight ended', () => {
  const backlog = new Backlog(3);
  const flight = startFlight('flight', 'drone', 0);
  for (let atMs = 0; atMs < 10; atMs++) backlog.add(flight, { atMs });
  flight.finished = true;
  backlog.add(flight);
  expect(backlog.takeBatches()).toMatchObject([
    [{ flight: { finished: true }, newPoints: [{ atMs: 0 }, { atMs: 1 }] }],
  ]);
  expect(backlog.isFull).toBe(false);
});

test('a batch does not change while it waits to be written', () => {
  const backlog = new Backlog();
  const flight = startFlight('flight', 'drone', 0);
  backlog.add(flight);
  const batches = backlog.takeBatches();
  flight.finished = true;
  expect(batches).toMatchObject([[{ flight: { finished: false } }]]);
});
