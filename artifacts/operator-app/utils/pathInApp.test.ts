import { expect, test } from 'vitest';
import { pathInApp } from './pathInApp';

test.each(['/drones/1', '/flights?droneId=1', '/settings'])('%s is followed', (path) => {
  expect(pathInApp(path)).toBe(path);
});

test.each([undefined, 'https://example.test', '//example.test', '/sign-in'])(
  '%s leads to Drones',
  (path) => {
    expect(pathInApp(path)).toBe('/');
  },
);
