import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { readFlightLog } from './aircraft/flightLog';
import { consoleApp } from './consoleServer';
import { parseOptions, USAGE } from './options';
import { Simulator } from './simulator';

async function main(): Promise<void> {
  const options = parseOptions(process.argv.slice(2));
  if (!options) return console.log(USAGE);
  const log =
    options.replayPath === undefined ? undefined : await readFlightLog(options.replayPath);

  // The port comes first: a second start by mistake must not replace the running controller.
  const server = createServer().listen(options.port, '127.0.0.1');
  await once(server, 'listening');
  const accessToken = process.env.ACCESS_TOKEN?.trim() || undefined;
  const simulator = new Simulator({ ...options, log, accessToken });
  server.on('request', consoleApp(simulator));

  const stop = (): void => {
    simulator.stop();
    server.close().closeAllConnections();
    // A dead link would hold the process until its closing handshake timed out.
    setTimeout(() => process.exit(), 1_000).unref();
  };
  process.on('SIGTERM', stop).on('SIGINT', stop);
  console.log(`Pilot's console: http://127.0.0.1:${(server.address() as AddressInfo).port}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
