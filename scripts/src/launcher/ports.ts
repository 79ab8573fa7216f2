import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';

export interface Ports {
  website: number;
  console: number;
  identity: number;
}

/** PORT and the two after it, or with PORT=0 any three. Throws if one is taken. */
export async function choosePorts(setting = '8080'): Promise<Ports> {
  const first = Number(setting);
  if (!/^\d+$/.test(setting) || first > 65533) {
    throw new Error(`PORT must be a number from 0 to 65533, but it is "${setting}".`);
  }

  const probes: Server[] = [];
  async function probe(offset: number): Promise<number> {
    const port = first === 0 ? 0 : first + offset;
    const server = createServer().listen(port, '127.0.0.1');
    probes.push(server);
    await once(server, 'listening').catch(({ code }: NodeJS.ErrnoException) => {
      const problem = code === 'EADDRINUSE' ? 'is in use' : `cannot be opened (${code})`;
      throw new Error(
        `Port ${port} ${problem}. Remote Drone Operation needs ports ${first} to ${first + 2}: ` +
          'free them, or set PORT to the first of three free ones.',
      );
    });
    return (server.address() as AddressInfo).port;
  }

  try {
    return { website: await probe(0), console: await probe(1), identity: await probe(2) };
  } finally {
    await Promise.all(probes.map((server) => new Promise((resolve) => server.close(resolve))));
  }
}
