import { once } from 'node:events';
import type { Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';
import { setTimeout as delay } from 'node:timers/promises';
import {
  CONTROLLER_NAMESPACE,
  OPERATOR_NAMESPACE,
  PING_INTERVAL_MS,
  PING_TIMEOUT_MS,
} from '@remote-drone/link-protocol';
import { Server } from 'socket.io';
import { isAllowedOrigin } from '../lib/origin';
import { HANDSHAKE_TIMEOUT_MS, MAX_MESSAGE_BYTES } from './limits';

const GOODBYE_TIMEOUT_MS = 1_000;

export interface SocketServer {
  io: Server;
  /** Unlike `io.close`, this delivers what was sent and leaves the HTTP server running. */
  close(): Promise<void>;
}

export function attachSocketServer(httpServer: HttpServer): SocketServer {
  const wires = new Set<Duplex>();
  let closing = false;

  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
    connectTimeout: HANDSHAKE_TIMEOUT_MS,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    allowRequest(request, answer) {
      if (closing) answer('The service is stopping', false);
      else if (!isAllowedOrigin(request)) answer('This origin may not connect', false);
      else answer(null, true);
    },
  });
  httpServer.on('upgrade', (_, wire) => {
    wires.add(wire);
    wire.once('close', () => wires.delete(wire));
  });

  async function close(): Promise<void> {
    closing = true;
    // Closing the transport, and not the socket, tells a Socket.IO client to come back later.
    for (const namespace of [OPERATOR_NAMESPACE, CONTROLLER_NAMESPACE]) {
      for (const socket of io.of(namespace).sockets.values()) socket.conn.close();
    }
    const goodbyes = Promise.allSettled([...wires].map((wire) => once(wire, 'close')));
    await Promise.race([goodbyes, delay(GOODBYE_TIMEOUT_MS, undefined, { ref: false })]);
    for (const wire of wires) wire.destroy();
  }

  return { io, close };
}
