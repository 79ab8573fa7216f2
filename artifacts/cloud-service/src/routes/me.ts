import { eq, sql } from 'drizzle-orm';
import { json, Router } from 'express';
import { organisations, users, type Database } from '@remote-drone/database';
import { updateMeBody } from '@remote-drone/rest-contract/schemas';
import { notFound, parseInput } from '../lib/httpError';
import { principalOf } from '../middlewares/requireUser';

async function readUser(db: Database, userId: string): Promise<object> {
  const { id, email, displayName, orgId, role, units, deletionRequestedAt } = users;
  const orgName = organisations.name;
  const [user] = await db
    .select({ id, email, displayName, orgId, orgName, role, units, deletionRequestedAt })
    .from(users)
    .innerJoin(organisations, eq(organisations.id, orgId))
    .where(eq(id, userId));
  if (!user) throw notFound('user');
  return user;
}

export function meRouter(db: Database): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    response.json(await readUser(db, principalOf(request).userId));
  });

  router.patch('/me', json({ limit: '16kb' }), async (request, response) => {
    const { userId } = principalOf(request);
    const { units } = parseInput(updateMeBody, request.body);
    await db.update(users).set({ units }).where(eq(users.id, userId));
    response.json(await readUser(db, userId));
  });

  router.post('/me/deletion-request', async (request, response) => {
    const { userId } = principalOf(request);
    // Legal deadlines run from the first request, so asking again does not move the date.
    const deletionRequestedAt = sql`coalesce(${users.deletionRequestedAt}, now())`;
    await db.update(users).set({ deletionRequestedAt }).where(eq(users.id, userId));
    response.json(await readUser(db, userId));
  });

  return router;
}
