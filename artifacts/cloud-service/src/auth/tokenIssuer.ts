import { randomUUID } from 'node:crypto';
import type { Logger } from 'pino';
import type { Database } from '@remote-drone/database';
import { HttpError, invalidGrant } from '../lib/httpError';
import { WriteQueue } from '../lib/writeQueue';
import type { CodeGrant, IdentityProvider } from './identityProvider';
import type { LiveTokens } from './liveTokens';
import type { Profile } from './profile';
import { hashOf, newSecret, seal, successorOf, unseal } from './secrets';
import * as storage from './storage';

/** A sign-in ends once it has not been refreshed for this long. */
export const SIGN_IN_IDLE_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_LIVE_TOKENS_PER_SIGN_IN = 200;
/** A client whose refresh is refused keeps its sockets this long, to send hold and release. */
const RELEASE_GRACE_MS = 2_000;

export interface IssuedTokens {
  accessToken: string;
  refreshToken: string;
  expiresInS: number;
}

interface Dependencies {
  db: Database;
  provider: IdentityProvider;
  liveTokens: LiveTokens;
  accessTokenTtlS: number;
  logger: Logger;
}

type Rotation = Pick<storage.SignIn, 'id' | 'previousRefreshHash' | 'rotationSalt'>;

const signInEnded = (): HttpError => invalidGrant('This sign-in has ended. Sign in again.');

/** Starts, refreshes and ends sign-ins. */
export class TokenIssuer {
  private readonly refreshing = new Map<string, Promise<unknown>>();
  /** By sign-in: a token that the provider has rotated and the database has yet to take. */
  private readonly unsavedProviderTokens = new Map<string, string>();
  /** Sign-ins that have ended, but whose rows the database has yet to delete. */
  private readonly undeleted = new Set<string>();
  private readonly deletions: WriteQueue;

  constructor(private readonly deps: Dependencies) {
    this.deletions = new WriteQueue(deps.logger);
  }

  async exchangeCode(grant: CodeGrant): Promise<IssuedTokens> {
    const { profile, providerToken } = await this.deps.provider.exchange(grant);
    const user = await storage.saveProfile(this.deps.db, profile);
    const rotation = { id: randomUUID(), previousRefreshHash: null, rotationSalt: newSecret() };
    return this.issue(user, rotation, newSecret(), providerToken);
  }

  /** One at a time for each sign-in: a provider that sees its token twice revokes the grant. */
  async refresh(refreshToken: string): Promise<IssuedTokens> {
    const { id } = (await this.find(refreshToken)).signIn;
    const turn = Promise.allSettled([this.refreshing.get(id)]).then(() =>
      this.rotate(refreshToken),
    );
    this.refreshing.set(id, turn);
    try {
      return await turn;
    } finally {
      if (this.refreshing.get(id) === turn) this.refreshing.delete(id);
    }
  }

  /** Takes either token. An unknown one is as good as revoked. */
  async revoke(token: string): Promise<void> {
    const { db, liveTokens } = this.deps;
    const id = liveTokens.signInOf(token) ?? (await storage.findSignInId(db, hashOf(token)));
    if (id) await this.end(id);
  }

  async close(): Promise<void> {
    await Promise.allSettled(this.refreshing.values());
    await this.deletions.close();
  }

  private async find(
    refreshToken: string,
  ): Promise<{ signIn: storage.SignIn; user: storage.User }> {
    const found = await storage.findSignIn(this.deps.db, hashOf(refreshToken));
    if (!found || this.undeleted.has(found.signIn.id)) throw signInEnded();
    return found;
  }

  /**
   * A refresh token works until its successor is used, and always yields that same successor. A
   * lost answer, or two tabs that refresh together, thus sign no one out.
   */
  private async rotate(presented: string): Promise<IssuedTokens> {
    const { signIn, user } = await this.find(presented);
    const { id } = signIn;
    if (this.deps.liveTokens.countOf(id) >= MAX_LIVE_TOKENS_PER_SIGN_IN) {
      throw new HttpError(429, 'too_many_requests', 'Too many refreshes. Use the token you have.');
    }
    const previousRefreshHash = hashOf(presented);
    const isRepeat = previousRefreshHash === signIn.previousRefreshHash;
    const rotationSalt = isRepeat ? signIn.rotationSalt : newSecret();
    const successor = successorOf(presented, rotationSalt);

    const stored = unseal(signIn.sealedProviderToken, isRepeat ? successor : presented);
    const { profile, providerToken } = await this.askProvider(id, user, stored);
    const current = profile ? await storage.updateProfile(this.deps.db, user, profile) : user;
    return this.issue(current, { id, previousRefreshHash, rotationSalt }, successor, providerToken);
  }

  private async askProvider(
    signInId: string,
    user: storage.User,
    storedToken: string,
  ): Promise<{ profile?: Profile; providerToken: string }> {
    try {
      const newest = this.unsavedProviderTokens.get(signInId) ?? storedToken;
      const answer = await this.deps.provider.refresh(newest);
      const { subject, orgId } = answer.profile ?? user;
      if (subject !== user.subject || orgId !== user.orgId) {
        throw invalidGrant('Your organisation has changed. Sign in again.');
      }
      this.unsavedProviderTokens.set(signInId, answer.providerToken);
      return answer;
    } catch (error) {
      const refused = error instanceof HttpError && error.code === 'invalid_grant';
      if (refused) await this.end(signInId, RELEASE_GRACE_MS);
      throw error;
    }
  }

  private async issue(
    user: storage.User,
    rotation: Rotation,
    refreshToken: string,
    providerToken: string,
  ): Promise<IssuedTokens> {
    const { db, liveTokens, accessTokenTtlS: expiresInS } = this.deps;
    const signIn = {
      ...rotation,
      userId: user.id,
      refreshHash: hashOf(refreshToken),
      sealedProviderToken: seal(providerToken, refreshToken),
      expiresAt: new Date(Date.now() + SIGN_IN_IDLE_MS),
    };
    const accessToken = newSecret();
    const hash = hashOf(accessToken);
    const expiresAt = new Date(Date.now() + expiresInS * 1000);

    const saved = await storage.saveSignIn(db, signIn, { hash, expiresAt });
    this.unsavedProviderTokens.delete(signIn.id);
    if (!saved || this.undeleted.has(signIn.id)) throw signInEnded();
    const principal = storage.principalFor(user, signIn.id, expiresAt);
    liveTokens.add({ hash, refreshHash: signIn.refreshHash, principal });
    return { accessToken, refreshToken, expiresInS };
  }

  /** Access ends at once, even while the database is down. */
  private async end(signInId: string, graceMs = 0): Promise<void> {
    const { db, liveTokens } = this.deps;
    liveTokens.signOut(signInId, graceMs);
    this.unsavedProviderTokens.delete(signInId);
    this.undeleted.add(signInId);
    const remove = async (): Promise<void> => {
      await storage.deleteSignIn(db, signInId);
      this.undeleted.delete(signInId);
    };
    await remove().catch((error: unknown) => {
      this.deletions.push(remove);
      throw error;
    });
  }
}
