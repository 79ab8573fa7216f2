import { expect, test } from 'vitest';
import { secureVideoUrl } from './connection';

test.each([
  'rtmps://drones.example.test:1936/drones/1?pass=key',
  'rtmp://127.0.0.1:1935/drones/1?pass=key',
  'rtmp://[::1]:1935/drones/1?pass=key',
])('video may be published to %s', (url) => expect(secureVideoUrl(url)).toBe(url));

test.each([
  'rtmp://drones.example.test/drones/1?pass=key',
  'rtmp://127.0.0.1:1@drones.example.test/drones/1',
  'file://localhost/flight.flv',
  undefined,
])('video is not published to %s', (url) => expect(secureVideoUrl(url)).toBeNull());
