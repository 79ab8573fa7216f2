import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { clearTimeout, setTimeout } from 'node:timers';
import { nowMs } from './wait';

/** `up` runs from the client to the server, `down` back. */
type Direction = 'up' | 'down';

interface Faults {
  delayMs: number;
  bytesPerS: number;
  stalled: boolean;
}

const BOTH: Direction[] = ['up', 'down'];
const HEALTHY: Faults = { delayMs: 0, bytesPerS: Infinity, stalled: false };

export interface FaultProxy {
  /** The target's address with the proxy's port. */
  url: string;
  /** Adds this much to one direction, or to each and so twice as much to a round trip. */
  delay(ms: number, direction?: Direction): void;
  throttle(bytesPerS: number, direction: Direction): void;
  /** Holds one direction back. `restore` delivers what was held, in order. */
  stall(direction: Direction): void;
  /** Nothing passes either way, not even a close, and nobody is told. */
  blackHole(): void;
  /** Resets every connection, and each new one. */
  cut(): void;
  /** Ends every fault. */
  restore(): void;
  close(): Promise<void>;
}

/** Carries bytes one way, in order. Returns a function that looks at the faults again. */
function carry(from: Socket, to: Socket, faults: Faults): () => void {
  const queue: { sentAtMs: number; chunk: Buffer | 'close' }[] = [];
  let timer: NodeJS.Timeout | undefined;
  let lastDeliveryMs = 0;

  function deliver(): void {
    clearTimeout(timer);
    for (let next = queue[0]; next && !faults.stalled; next = queue[0]) {
      const transferMs = (1000 * next.chunk.length) / faults.bytesPerS;
      const dueMs = Math.max(next.sentAtMs + faults.delayMs, lastDeliveryMs) + transferMs;
      if (dueMs > nowMs()) {
        timer = setTimeout(deliver, dueMs - nowMs());
        break;
      }
      lastDeliveryMs = dueMs;
      queue.shift();
      if (next.chunk === 'close') to.end();
      else to.write(next.chunk);
    }
    // Not reading lets the sender feel a jam, as on a real link.
    if (faults.stalled || (faults.bytesPerS < Infinity && queue.length > 0)) from.pause();
    else from.resume();
  }

  function enqueue(chunk: Buffer | 'close'): void {
    queue.push({ sentAtMs: nowMs(), chunk });
    deliver();
  }

  from.on('data', enqueue);
  for (const event of ['end', 'error']) from.on(event, () => enqueue('close'));
  return deliver;
}

/** A TCP proxy on loopback to a port on loopback: a service, a provider or a database. */
export async function startFaultProxy(targetUrl: string): Promise<FaultProxy> {
  const { port } = new URL(targetUrl);
  const faults = { up: { ...HEALTHY }, down: { ...HEALTHY } };
  const sockets = new Map<Socket, () => void>();
  let isCut = false;

  const options = { noDelay: true, allowHalfOpen: true };
  const server = createServer(options, (client) => {
    if (isCut) return void client.destroy();
    const target = connect({ host: '127.0.0.1', port: Number(port), ...options });
    sockets.set(client, carry(client, target, faults.up));
    sockets.set(target, carry(target, client, faults.down));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function change(directions: Direction[], fault: Partial<Faults>): void {
    for (const direction of directions) Object.assign(faults[direction], fault);
    for (const deliver of sockets.values()) deliver();
  }

  function cut(): void {
    isCut = true;
    for (const socket of sockets.keys()) socket.destroy();
    sockets.clear();
  }

  return {
    url: targetUrl.replace(`:${port}`, `:${(server.address() as AddressInfo).port}`),
    delay: (delayMs, direction) => change(direction ? [direction] : BOTH, { delayMs }),
    throttle: (bytesPerS, direction) => change([direction], { bytesPerS }),
    stall: (direction) => change([direction], { stalled: true }),
    blackHole: () => change(BOTH, { stalled: true }),
    cut,
    restore() {
      isCut = false;
      change(BOTH, HEALTHY);
    },
    async close() {
      cut();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
