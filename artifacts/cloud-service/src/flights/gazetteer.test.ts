import { expect, test } from 'vitest';
import { nearestPlaceName } from './gazetteer';

test.each([
  ['Zermatt', 46.02, 7.75],
  ['Reykjavík', 64.137, -21.9],
  ['Egvekinot', 66.3, -179.2],
  [null, 30, -40],
])('names %s at %d, %d', { timeout: 30_000 }, async (name, lat, lon) => {
  expect(await nearestPlaceName({ lat, lon })).toBe(name);
});
