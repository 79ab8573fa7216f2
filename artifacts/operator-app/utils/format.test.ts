import { expect, test } from 'vitest';
import { formatAgo, formatClock, formatDateTime, formatDuration } from './format';

const NOW = new Date(2026, 4, 12, 9, 5).getTime();
const MINUTE = 60_000;

test.each([
  [59.4, '59 s'],
  [59.6, '1 min 0 s'],
  [725, '12 min 5 s'],
  [3840, '1 h 4 min'],
])('%s seconds read %s', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

test('the clock reads hh:mm in the local time zone', () => {
  expect(formatClock(NOW)).toBe('09:05');
});

test.each([
  [-3, 'just now'],
  [59, '59 min ago'],
  [60, '1 h ago'],
  [1440, formatDateTime(NOW - 1440 * MINUTE)],
])('%s minutes ago reads %s', (minutes, text) => {
  expect(formatAgo(NOW - minutes * MINUTE, NOW)).toBe(text);
});
