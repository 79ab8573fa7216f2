import { pipeline } from 'node:stream';
import type { DroneStatus } from '@remote-drone/link-protocol';
import { Router } from 'express';
import { HttpError, notFound } from '../lib/httpError';
import { principalOf } from '../middlewares/requireUser';
import type { Video } from '../video';

interface Drones {
  findDrone(orgId: string, id: string): Promise<DroneStatus | null | undefined>;
}

// Also keeps a viewer from walking up to another drone's stream.
const STREAM_FILE = /^\w+\.(m3u8|mp4)$/;

function noVideo(): HttpError {
  return new HttpError(404, 'no_video', 'This drone sends no video at the moment.');
}

/** Hands a signed-in user the address of a drone's video. */
export function videoAddressRouter({ relay, watches }: Video, drones: Drones): Router {
  return Router().get('/drones/:id/video', async (request, response) => {
    const { orgId, signInId } = principalOf(request);
    const drone = await drones.findDrone(orgId, request.params.id);
    if (!drone) throw notFound('drone');
    if (!relay) throw noVideo();
    const path = `/api/video/${watches.keyFor(signInId, drone.id)}/index.m3u8`;
    response.json({ url: `${request.protocol}://${request.host}${path}` });
  });
}

/** Serves that address. The key is in the path, so that a playlist's relative links carry it. */
export function videoStreamRouter({ relay, watches }: Video): Router {
  return Router().get('/video/:key/:file', async (request, response) => {
    const { key, file } = request.params;
    const droneId = watches.use(key);
    if (!relay || !droneId || !STREAM_FILE.test(file)) throw notFound('video');

    // A low-latency request waits upstream until its part exists, and the viewer may leave first.
    const viewerLeft = new AbortController();
    response.on('close', () => response.writableFinished || viewerLeft.abort());
    const { search } = new URL(request.url, 'http://relay');
    const upstream = await relay.read(droneId, file + search, viewerLeft.signal).catch(() => null);
    if (upstream?.statusCode !== 200) {
      upstream?.resume();
      throw noVideo();
    }

    response.setHeader('Content-Type', upstream.headers['content-type'] ?? 'video/mp4');
    response.setHeader('Cache-Control', 'no-store');
    // If either end breaks off, both are closed, which is all that the player needs to know.
    pipeline(upstream, response, () => undefined);
  });
}
