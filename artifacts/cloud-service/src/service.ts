import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import { isIPv6, type AddressInfo } from 'node:net';
import type { Logger } from 'pino';
import { openDatabase } from '@remote-drone/database';
import { createApp } from './app';
import { startAuth } from './auth';
import { createFlightRecorder } from './flights/recorder';
import { createRealtime } from './realtime';
import type { Settings } from './settings';
import { startVideo } from './video';

interface Part {
  close(): Promise<void> | void;
}

interface Service {
  url: string;
  close(): Promise<void>;
}

/** Longer than proxies keep idle connections, so that they never reuse one as it closes. */
const KEEP_ALIVE_MS = 125_000;

async function listen(server: Server, { HOST, PORT, tls }: Settings): Promise<string> {
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  await once(server.listen(PORT, HOST), 'listening').catch((cause: Error) => {
    throw new Error(`Cannot listen on HOST and PORT: ${cause.message}`, { cause });
  });
  const { port } = server.address() as AddressInfo;
  return `${tls ? 'https' : 'http'}://${isIPv6(HOST) ? `[${HOST}]` : HOST}:${port}`;
}

/** Builds every part and joins them. `onTakenOver` asks the caller to close the service. */
export async function startService(
  settings: Settings,
  logger: Logger,
  onTakenOver: () => void,
): Promise<Service> {
  const { tls } = settings;
  const httpServer = tls ? createTlsServer({ cert: tls.cert, key: tls.key }) : createServer();
  const parts: Part[] = [];

  async function start<Started extends Part>(starting: Promise<Started>): Promise<Started> {
    const part = await starting;
    parts.push(part);
    return part;
  }

  /** In reverse: control ends first, then flights are saved, and the database goes last. */
  async function close(): Promise<void> {
    httpServer.close();
    for (const part of parts.toReversed()) {
      try {
        await part.close();
      } catch (err) {
        logger.error({ err }, 'a part of the service did not stop in order');
      }
    }
  }

  try {
    const { db } = await start(
      openDatabase({ url: settings.DATABASE_URL, dataDir: settings.DATA_DIR, logger, onTakenOver }),
    );
    const auth = await start(
      startAuth({
        db,
        logger,
        accessTokenTtlS: settings.ACCESS_TOKEN_TTL_S,
        provider: {
          issuer: settings.OIDC_ISSUER,
          clientId: settings.OIDC_CLIENT_ID,
          clientSecret: settings.OIDC_CLIENT_SECRET,
        },
      }),
    );
    const { accounts } = auth;
    const video = await start(
      startVideo({
        enabled: settings.VIDEO,
        host: settings.HOST,
        port: settings.VIDEO_PORT,
        publishUrl: settings.VIDEO_PUBLISH_URL,
        behindTlsProxy: settings.BEHIND_TLS_PROXY,
        tls,
        accounts,
        logger,
      }),
    );
    const recorder = await start(createFlightRecorder({ db, logger }));

    // Socket.IO puts itself in front of the listeners that it finds, so this one comes first.
    httpServer.on('request', (request, response) => void app(request, response));
    const realtime = await start(
      createRealtime({
        httpServer,
        db,
        accounts,
        logger,
        onTelemetry: (drone, telemetry) => recorder.record(drone, telemetry),
        videoPublishUrl: (drone) => video.publishUrl(drone),
      }),
    );
    const app = createApp({ settings, logger, db, auth, realtime, video });

    return { url: await listen(httpServer, settings), close };
  } catch (error) {
    await close();
    throw error;
  }
}
