import { and, eq } from 'drizzle-orm';
import { Router } from 'express';
import { drones, type Database } from '@remote-drone/database';
import { listFlightsQueryParams } from '@remote-drone/rest-contract/schemas';
import { findFlight, flightsJson, pointsJson } from '../flights/queries';
import { notFound, parseInput } from '../lib/httpError';
import { principalOf } from '../middlewares/requireUser';

const listQuery = listFlightsQueryParams.refine(({ limit }) => Number.isInteger(limit), {
  path: ['limit'],
  error: 'must be a whole number',
});

export function flightsRouter(db: Database): Router {
  const router = Router();

  async function requireFlight(orgId: string, id: string): Promise<object> {
    const flight = await findFlight(db, orgId, id);
    if (!flight) throw notFound('flight');
    return flight;
  }

  async function requireDrone(orgId: string, id: string): Promise<void> {
    const count = await db.$count(drones, and(eq(drones.orgId, orgId), eq(drones.id, id)));
    if (count === 0) throw notFound('drone');
  }

  router.get('/flights', async (request, response) => {
    const { orgId } = principalOf(request);
    const query = parseInput(listQuery, request.query);
    if (query.droneId !== undefined) await requireDrone(orgId, query.droneId);
    if (query.before !== undefined) await requireFlight(orgId, query.before);
    response.type('json').end(await flightsJson(db, orgId, query));
  });

  router.get('/flights/:id', async (request, response) => {
    response.json(await requireFlight(principalOf(request).orgId, request.params.id));
  });

  router.get('/flights/:id/points', async (request, response) => {
    await requireFlight(principalOf(request).orgId, request.params.id);
    // `end` rather than `send`, which would hash megabytes on the event loop for an ETag.
    response.type('json').end(await pointsJson(db, request.params.id));
  });

  return router;
}
