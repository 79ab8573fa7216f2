import { expect, test } from 'vitest';
import { unitFormats } from './units';

test.each([
  ['altitude', 120, '120.0 m', '394 ft'],
  ['altitude', -0.04, '0.0 m', '0 ft'],
  ['distance', 999.4, '999 m', '3279 ft'],
  ['distance', 999.6, '1.00 km', '3280 ft'],
  ['distance', 3218.688, '3.22 km', '2.00 mi'],
  ['speed', 10, '10.0 m/s', '22.4 mph'],
  ['verticalSpeed', 2, '+2.0 m/s', '+6.6 ft/s'],
  ['verticalSpeed', -2, '-2.0 m/s', '-6.6 ft/s'],
  ['verticalSpeed', 0.01, '0.0 m/s', '0.0 ft/s'],
  ['verticalSpeed', null, '–', '–'],
  ['distance', null, '–', '–'],
] as const)('%s of %s reads %s or %s', (reading, value, metric, imperial) => {
  expect(unitFormats.metric[reading](value)).toBe(metric);
  expect(unitFormats.imperial[reading](value)).toBe(imperial);
});
