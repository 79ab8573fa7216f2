import { expect, test } from 'vitest';
import { WATCH_IDLE_MS, Watches } from './watches';

function setUp() {
  const world = { nowMs: 0, signedIn: true };
  const watches = new Watches({ isSignedIn: () => world.signedIn }, () => world.nowMs);
  return { world, watches, key: watches.keyFor('sign-in', 'drone') };
}

test('a key in use outlasts a day', () => {
  const { world, watches, key } = setUp();
  for (; world.nowMs < 86_400_000; world.nowMs += WATCH_IDLE_MS - 1) {
    expect(watches.use(key)).toBe('drone');
  }
});

test('an idle key lapses, and asking again does not revive it', () => {
  const { world, watches, key } = setUp();
  world.nowMs += WATCH_IDLE_MS;
  expect(watches.keyFor('sign-in', 'drone')).not.toBe(key);
  expect(watches.use(key)).toBeUndefined();
});

test('a key ends with its sign-in', () => {
  const { world, watches, key } = setUp();
  world.signedIn = false;
  expect(watches.use(key)).toBeUndefined();
});

test('there is one key for each sign-in and drone', () => {
  const { watches, key } = setUp();
  expect(watches.keyFor('sign-in', 'drone')).toBe(key);
  expect(watches.keyFor('sign-in', 'other drone')).not.toBe(key);
  expect(watches.keyFor('other sign-in', 'drone')).not.toBe(key);
});
