import { existsSync } from 'node:fs';
import { extname, join, resolve } from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';
import type { Logger } from 'pino';

/** Folders whose file names hold a hash of the content. */
const IMMUTABLE = /^\/(_expo\/static|assets)\//;

/** Serves the exported app. The build compresses it, so that no request spends CPU on that. */
export function websiteRouter(folder: string, logger: Logger): Router {
  const router = Router();
  if (!existsSync(join(folder, 'index.html'))) {
    logger.warn({ folder }, 'Running without the website: build it, or set WEBSITE_DIR.');
    return router;
  }
  const files = serveCompressed(resolve(folder), {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      redirect: false,
      // Assets keep the path they had under node_modules/.pnpm.
      dotfiles: 'allow',
      setHeaders(response) {
        const isImmutable = IMMUTABLE.test(response.req.url ?? '');
        response.setHeader(
          'Cache-Control',
          isImmutable ? 'max-age=31536000, immutable' : 'no-cache',
        );
      },
    },
  });
  return router.use((request, response, next) => {
    // Every screen is the same page, but a missing file stays a 404.
    if (!extname(request.path) && !IMMUTABLE.test(request.path)) request.url = '/index.html';
    files(request, response, next);
  });
}
