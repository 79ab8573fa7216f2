import { expect, test } from 'vitest';
import { parseOptions } from './options';

const parse = (line: string) => parseOptions(line.split(' '));
const SERVICE = '--service http://127.0.0.1:8080';

test('the serial and the make name the drone', () => {
  expect(parse(`${SERVICE}/ --port 0 --serial A1 --make Parrot`)).toEqual({
    serviceOrigin: 'http://127.0.0.1:8080',
    port: 0,
    identity: { serial: 'A1', make: 'Parrot', model: 'ANAFI Ai', name: 'Simulator A1' },
  });
});

test.each([
  ['--port 0', '--service: '],
  ['--service localhost:8080 --port 0', '--service: '],
  ['--service http://drones.example.test --port 0', 'must start with https://'],
  [SERVICE, '--port: '],
  [`${SERVICE} --port 70000`, '--port: '],
  [`${SERVICE} --port 0 --make Other`, '--make: '],
  [`${SERVICE} --port 0 --speed 2`, '--speed'],
])('%s is refused', (line, message) => expect(() => parse(line)).toThrow(message));
