import { expect, test } from 'vitest';
import { findByName } from './findByName';

const NAMES = ['Éclair 2', 'Roof Survey (north)', 'Roof Spare'];

test.each([
  ['', NAMES],
  ['eclair', ['Éclair 2']],
  [' NORTH  roof ', ['Roof Survey (north)']],
  ['(', ['Roof Survey (north)']],
  ['.*', []],
])('"%s" finds %j', (search, found) => {
  const drones = NAMES.map((name) => ({ name }));
  expect(findByName(drones, search).map(({ name }) => name)).toEqual(found);
});
