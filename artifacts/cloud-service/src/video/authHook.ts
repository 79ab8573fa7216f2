import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { z } from 'zod';

const attemptSchema = z.object({
  action: z.string(),
  protocol: z.string(),
  path: z.string(),
  password: z.string(),
});

export type Attempt = z.output<typeof attemptSchema>;

export interface AuthHook {
  url: string;
  close(): void;
}

/** The loopback address at which MediaMTX asks whether someone may publish or read. */
export async function startAuthHook(isAllowed: (attempt: Attempt) => boolean): Promise<AuthHook> {
  const server = createServer((request, response) => {
    void json(request)
      .then((body) => (isAllowed(attemptSchema.parse(body)) ? 204 : 401))
      .catch(() => 400)
      .then((status) => response.writeHead(status).end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
