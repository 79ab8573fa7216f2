import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { afterCommands } from './secondLane';

test('a backlog of writes keeps its order, and lets other work in between', async () => {
  const written: number[] = [];
  for (let n = 0; n < 1_000; n++) afterCommands(() => written.push(n));
  expect(written).toEqual([]);

  await nextTurn();
  expect(written.length).toBeGreaterThan(0);
  expect(written.length).toBeLessThan(100);

  await expect.poll(() => written).toEqual([...Array(1_000).keys()]);
});
