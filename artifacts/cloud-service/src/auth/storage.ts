import { and, eq, gt, lte, or, sql, type SQL } from 'drizzle-orm';
import { accessTokens, organisations, signIns, users, type Database } from '@remote-drone/database';
import type { LiveToken } from './liveTokens';
import type { Principal } from './principal';
import type { Profile } from './profile';

export type User = typeof users.$inferSelect;
export type SignIn = typeof signIns.$inferSelect;

export function principalFor(user: User, signInId: string, expiresAt: Date): Principal {
  return {
    signInId,
    userId: user.id,
    orgId: user.orgId,
    displayName: user.displayName,
    canControl: user.role === 'operator',
    tokenExpiresAtMs: expiresAt.getTime(),
  };
}

export async function saveProfile(db: Database, { orgName, ...profile }: Profile): Promise<User> {
  await db
    .insert(organisations)
    .values({ id: profile.orgId, name: orgName })
    .onConflictDoUpdate({ target: organisations.id, set: { name: orgName } });
  const [user] = await db
    .insert(users)
    .values(profile)
    .onConflictDoUpdate({ target: [users.orgId, users.subject], set: profile })
    .returning();
  if (!user) throw new Error('Saving a user returned no row');
  return user;
}

/** Like `saveProfile`, but never brings back a user who has been erased meanwhile. */
export async function updateProfile(
  db: Database,
  user: User,
  { orgName, ...profile }: Profile,
): Promise<User> {
  await db.update(organisations).set({ name: orgName }).where(eq(organisations.id, user.orgId));
  await db
    .update(users)
    .set(profile)
    .where(and(eq(users.id, user.id), eq(users.subject, profile.subject)));
  return { ...user, ...profile };
}

/** Saves a sign-in together with a new access token. False if it has been deleted meanwhile. */
export async function saveSignIn(
  db: Database,
  signIn: SignIn,
  token: { hash: string; expiresAt: Date },
): Promise<boolean> {
  const isNew = signIn.previousRefreshHash === null;
  const write = isNew
    ? db.insert(signIns).values(signIn).returning()
    : db.update(signIns).set(signIn).where(eq(signIns.id, signIn.id)).returning();
  const { rowCount } = await db.execute(sql`
    with saved as ${write}
    insert into access_tokens (hash, sign_in_id, expires_at)
    select ${token.hash}, id, ${token.expiresAt}::timestamptz from saved`);
  return rowCount === 1;
}

function hasRefreshHash(hash: string): SQL | undefined {
  return or(eq(signIns.refreshHash, hash), eq(signIns.previousRefreshHash, hash));
}

export async function findSignIn(
  db: Database,
  refreshHash: string,
): Promise<{ signIn: SignIn; user: User } | undefined> {
  const [found] = await db
    .select({ signIn: signIns, user: users })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(and(hasRefreshHash(refreshHash), gt(signIns.expiresAt, new Date())));
  return found;
}

/** The sign-in that has an access or refresh token with this hash. */
export async function findSignInId(db: Database, hash: string): Promise<string | undefined> {
  const [found] = await db
    .select({ id: signIns.id })
    .from(signIns)
    .where(hasRefreshHash(hash))
    .unionAll(
      db
        .select({ id: accessTokens.signInId })
        .from(accessTokens)
        .where(eq(accessTokens.hash, hash)),
    );
  return found?.id;
}

export async function deleteSignIn(db: Database, id: string): Promise<void> {
  await db.delete(signIns).where(eq(signIns.id, id));
}

export async function deleteExpired(db: Database): Promise<void> {
  const now = new Date();
  await db.delete(accessTokens).where(lte(accessTokens.expiresAt, now));
  await db.delete(signIns).where(lte(signIns.expiresAt, now));
}

/** Those of the given sign-ins that no longer exist. */
export async function findDeleted(db: Database, ids: string[]): Promise<string[]> {
  const { rows } = await db.execute<{ id: string }>(
    sql`select unnest(${sql.param(ids)}::text[]) as id except select id from sign_ins`,
  );
  return rows.map((row) => row.id);
}

export async function loadLiveTokens(db: Database): Promise<LiveToken[]> {
  const rows = await db
    .select({ token: accessTokens, refreshHash: signIns.refreshHash, user: users })
    .from(accessTokens)
    .innerJoin(signIns, eq(signIns.id, accessTokens.signInId))
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(gt(accessTokens.expiresAt, new Date()));
  return rows.map(({ token, refreshHash, user }) => ({
    hash: token.hash,
    refreshHash,
    principal: principalFor(user, token.signInId, token.expiresAt),
  }));
}
