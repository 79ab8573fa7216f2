import { and, asc, eq, isNotNull, sql } from 'drizzle-orm';
import { organisations, users, type Database } from '@remote-drone/database';

const ERASED_NAME = 'Deleted user';
const isPending = and(isNotNull(users.deletionRequestedAt), isNotNull(users.subject));

export interface DeletionRequest {
  userId: string;
  requestedAt: Date | null;
  email: string;
  name: string;
  organisation: string;
}

export function listDeletionRequests(db: Database): Promise<DeletionRequest[]> {
  return db
    .select({
      userId: users.id,
      requestedAt: users.deletionRequestedAt,
      email: users.email,
      name: users.displayName,
      organisation: organisations.name,
    })
    .from(users)
    .innerJoin(organisations, eq(organisations.id, users.orgId))
    .where(isPending)
    .orderBy(asc(users.deletionRequestedAt));
}

/**
 * Erases all that names a user who asked for it, and their sign-ins. The row stays, so that the
 * hand-over record still shows that someone had control. False if there is no such request.
 */
export async function eraseUser(db: Database, userId: string): Promise<boolean> {
  const erase = db
    .update(users)
    .set({ subject: null, email: '', displayName: ERASED_NAME, units: 'metric' })
    .where(and(eq(users.id, userId), isPending))
    .returning({ id: users.id });
  const { rowCount } = await db.execute(sql`
    with erased as ${erase},
      signed_out as (delete from sign_ins where user_id in (select id from erased))
    select id from erased`);
  return rowCount === 1;
}
