import { expect, test } from 'vitest';
import { secureOrigin } from './address';

test.each([
  'https://drones.example.test',
  'http://127.0.0.1:8080',
  'http://localhost',
  'http://[::1]:1',
])('%s is accepted', (origin) => {
  expect(secureOrigin(`${origin}/`)).toBe(origin);
});

test.each([
  'http://drones.example.test',
  'http://127.0.0.1.example.test',
  'drones.example.test',
  '',
])('"%s" is refused with the reason', (address) => {
  expect(() => secureOrigin(address)).toThrow('must start with https://');
});
