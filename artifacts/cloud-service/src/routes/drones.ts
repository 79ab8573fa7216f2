import { Router } from 'express';
import { principalOf } from '../middlewares/requireUser';
import type { Realtime } from '../realtime';

export function dronesRouter(realtime: Pick<Realtime, 'listDrones'>): Router {
  return Router().get('/drones', async (request, response) => {
    response.json(await realtime.listDrones(principalOf(request).orgId));
  });
}
