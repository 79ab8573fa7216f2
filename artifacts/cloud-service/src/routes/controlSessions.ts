import { listControlSessionsQueryParams } from '@remote-drone/rest-contract/schemas';
import { Router } from 'express';
import { notFound, parseInput } from '../lib/httpError';
import { principalOf } from '../middlewares/requireUser';
import type { Realtime } from '../realtime';

export function controlSessionsRouter(realtime: Realtime): Router {
  return Router().get('/drones/:id/control-sessions', async (request, response) => {
    const range = parseInput(listControlSessionsQueryParams, request.query);
    const drone = await realtime.findDrone(principalOf(request).orgId, request.params.id);
    if (!drone) throw notFound('drone');
    response.type('json').send(await realtime.records.listAsJson(drone.id, range));
  });
}
