import { resolve } from 'node:path';
import { isLoopbackHost } from '@remote-drone/link-protocol';
import type { Logger } from 'pino';
import type { Accounts } from '../auth/principal';
import { isMediaServerInstalled } from './mediaServer';
import { startRelay, type Relay } from './relay';
import { Watches } from './watches';

export interface VideoOptions {
  enabled: boolean;
  host: string;
  /** Where MediaMTX listens for controllers. Unset, it is the port of `publishUrl`. */
  port?: number;
  /** The `rtmps://` address by which controllers on other machines reach that port. */
  publishUrl?: string;
  tls?: { certPath: string; keyPath: string };
  behindTlsProxy: boolean;
  accounts: Pick<Accounts, 'isSignedIn'>;
  logger: Logger;
}

export interface Video {
  /** Null when the service runs without video. */
  relay: Relay | null;
  watches: Watches;
  /** Where a controller that has just said hello publishes. It holds a secret: never log it. */
  publishUrl(drone: { id: string }): string | undefined;
  close(): Promise<void>;
}

const RTMPS_DEFAULT_PORT = 443;

async function whyNoVideo(options: VideoOptions): Promise<string | null> {
  const servesOtherMachines = options.behindTlsProxy || !isLoopbackHost(options.host);
  if (servesOtherMachines && !options.publishUrl) {
    return 'Set VIDEO_PUBLISH_URL to the rtmps:// address at which controllers reach this machine.';
  }
  if (options.publishUrl && !options.tls && options.port === undefined) {
    return 'Set VIDEO_PORT to the port to which your proxy forwards VIDEO_PUBLISH_URL.';
  }
  if (!(await isMediaServerInstalled())) {
    return 'Put mediamtx on the PATH, for example with `micromamba install -c conda-forge mediamtx=1.17`.';
  }
  return null;
}

async function relayFor(options: VideoOptions): Promise<Relay | null> {
  const { host, port, publishUrl, tls, logger } = options;
  if (!options.enabled) return null;
  const remedy = await whyNoVideo(options);
  if (remedy) {
    logger.warn(`Running without video. ${remedy}`);
    return null;
  }
  const publicPort = publishUrl ? Number(new URL(publishUrl).port) || RTMPS_DEFAULT_PORT : 0;
  const files = tls && { certPath: resolve(tls.certPath), keyPath: resolve(tls.keyPath) };
  return startRelay({ host, port: port ?? publicPort, tls: files }, logger);
}

/** Control never depends on video, so whatever video lacks is logged and the service goes on. */
export async function startVideo(options: VideoOptions): Promise<Video> {
  const relay = await relayFor(options);
  const host = options.host.includes(':') ? `[${options.host}]` : options.host;
  const localUrl = `${options.tls ? 'rtmps' : 'rtmp'}://${host}:${relay?.ingestPort ?? 0}`;
  return {
    relay,
    watches: new Watches(options.accounts),
    publishUrl: ({ id }) =>
      relay ? new URL(relay.newPublishPath(id), options.publishUrl ?? localUrl).href : undefined,
    close: async () => relay?.close(),
  };
}
