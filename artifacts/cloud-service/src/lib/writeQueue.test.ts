import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createLogger } from './logger';
import { WriteQueue } from './writeQueue';

function setUp() {
  const log: string[] = [];
  const queue = new WriteQueue(createLogger('info', { write: (line) => void log.push(line) }));
  return { queue, log, written: [] };
}

it('holds later writes back while an earlier one waits out an outage', async () => {
  const { queue, log, written } = setUp();
  let failuresLeft = 2;
  queue.push(async () => {
    if (failuresLeft-- > 0) throw new DrizzleQueryError('', ['private'], new Error('no route'));
    written.push('first');
  });
  queue.push(async () => written.push('second'));
  await queue.close();

  expect(written).toEqual(['first', 'second']);
  expect(log).toEqual([expect.stringContaining('no route')]);
  expect(log[0]).not.toContain('private');
});

it('logs a write that can never succeed, and goes on', async () => {
  const { queue, log, written } = setUp();
  queue.push(() => Promise.reject(new RangeError('Invalid time value')));
  queue.push(async () => written.push('next'));
  await queue.close();

  expect(written).toEqual(['next']);
  expect(log).toEqual([expect.stringContaining('Invalid time value')]);
});
