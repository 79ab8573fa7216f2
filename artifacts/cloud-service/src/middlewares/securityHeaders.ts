import type { RequestHandler } from 'express';
import helmet from 'helmet';

const SELF = "'self'";
const MAP_TILES = 'https://api.mapbox.com';

export function securityHeaders(secure: boolean): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        baseUri: ["'none'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'none'"],
        formAction: [SELF],
        // React Native for Web writes its style sheet at run time.
        styleSrc: [SELF, "'unsafe-inline'"],
        // MapLibre and hls.js make their workers, images and media from blobs.
        workerSrc: [SELF, 'blob:'],
        mediaSrc: [SELF, 'blob:'],
        imgSrc: [SELF, 'blob:', 'data:', MAP_TILES],
        connectSrc: [SELF, MAP_TILES],
      },
    },
    // Any opener policy cuts the sign-in popup off from its page when the provider sends it back.
    crossOriginOpenerPolicy: false,
    // Mapbox checks a token's allowed addresses against the referrer.
    referrerPolicy: { policy: 'strict-origin' },
    strictTransportSecurity: secure && { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
}
