import { once } from 'node:events';
import { Agent, get, type IncomingMessage } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { startAuthHook, type Attempt } from './authHook';
import { isSameKey, newKey } from './keys';
import { mediaConfig, type MediaListeners } from './mediaConfig';
import { MediaServer } from './mediaServer';

/** MediaMTX with its doors shut: each drone publishes with its own key, and only we may read. */
export interface Relay {
  ingestPort: number;
  /** The path and query to publish to. Each call voids the drone's previous one. */
  newPublishPath(droneId: string): string;
  read(droneId: string, fileAndQuery: string, signal: AbortSignal): Promise<IncomingMessage>;
  close(): Promise<void>;
}

const streamOf = (droneId: string): string => `drones/${droneId}`;

/** MediaMTX accepts port 0 but never says which port it got. */
async function freePort(host: string): Promise<number> {
  const probe = createServer().listen(0, host);
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** An ingest port of 0 stands for any free one. */
export async function startRelay(ingest: MediaListeners['ingest'], logger: Logger): Promise<Relay> {
  const publishKeys = new Map<string, string>();
  const readKey = newKey();
  const isAllowed = ({ action, protocol, path, password }: Attempt): boolean =>
    action === 'publish'
      ? isSameKey(password, publishKeys.get(path))
      : action === 'read' && protocol === 'hls' && isSameKey(password, readKey);

  const authHook = await startAuthHook(isAllowed);
  const [ingestPort, hlsPort] = await Promise.all([
    ingest.port || freePort(ingest.host),
    freePort('127.0.0.1'),
  ]);
  const server = new MediaServer(
    mediaConfig({ ingest: { ...ingest, port: ingestPort }, hlsPort, authHookUrl: authHook.url }),
    logger,
  );
  const agent = new Agent({ keepAlive: true });
  const hls = { agent, host: '127.0.0.1', port: hlsPort, auth: `service:${readKey}` };

  return {
    ingestPort,
    newPublishPath(droneId) {
      const key = newKey();
      publishKeys.set(streamOf(droneId), key);
      return `/${streamOf(droneId)}?user=controller&pass=${key}`;
    },
    read: (droneId, fileAndQuery, signal) =>
      new Promise((resolve, reject) => {
        const path = `/${streamOf(droneId)}/${fileAndQuery}`;
        get({ ...hls, path, signal }, resolve).on('error', reject);
      }),
    async close() {
      agent.destroy();
      await server.close();
      authHook.close();
    },
  };
}
