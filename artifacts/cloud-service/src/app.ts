import express, { Router, type Express } from 'express';
import type { Logger } from 'pino';
import type { Database } from '@remote-drone/database';
import type { Auth } from './auth';
import { refuseNul, refuseUnknownAddress, replyWithError } from './middlewares/errors';
import { requestLog } from './middlewares/requestLog';
import { requireUser } from './middlewares/requireUser';
import { securityHeaders } from './middlewares/securityHeaders';
import type { Realtime } from './realtime';
import { authRouter } from './routes/auth';
import { controlSessionsRouter } from './routes/controlSessions';
import { dronesRouter } from './routes/drones';
import { flightsRouter } from './routes/flights';
import { meRouter } from './routes/me';
import { videoAddressRouter, videoStreamRouter } from './routes/video';
import { websiteRouter } from './routes/website';
import type { Settings } from './settings';
import type { Video } from './video';

interface Parts {
  settings: Settings;
  logger: Logger;
  db: Database;
  auth: Auth;
  realtime: Realtime;
  video: Video;
}

function apiRouter({ settings, logger, db, auth, realtime, video }: Parts): Router {
  const { OIDC_CLIENT_ID: clientId, IDENTITY_APP_URL: identityAppUrl, secure } = settings;
  const api = Router();
  api.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  // Stays 200 while the database is down: a restart or an "offline" app would end good flights.
  api.get('/health', (_request, response) => void response.json({ status: 'ok' }));
  api.use(videoStreamRouter(video));

  // The routes above are asked too often to log.
  api.use(requestLog(logger));
  api.use(authRouter(auth, { clientId, identityAppUrl, secure }));

  api.use(requireUser(auth.accounts));
  api.use(meRouter(db));
  api.use(dronesRouter(realtime));
  api.use(controlSessionsRouter(realtime));
  api.use(videoAddressRouter(video, realtime));
  api.use(flightsRouter(db));
  return api.use(refuseUnknownAddress);
}

export function createApp(parts: Parts): Express {
  const { settings, logger } = parts;
  return (
    express()
      .set('trust proxy', settings.BEHIND_TLS_PROXY ? 1 : false)
      // API replies are never cached, so hashing them would only delay the sticks.
      .set('etag', false)
      .use(securityHeaders(settings.secure), refuseNul)
      .use('/api', apiRouter(parts))
      .use(websiteRouter(settings.WEBSITE_DIR, logger))
      .use(refuseUnknownAddress, replyWithError(logger))
  );
}
