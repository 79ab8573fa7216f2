import type { Logger } from 'pino';
import type { Database } from '@remote-drone/database';
import { IdentityProvider, type ProviderSettings } from './identityProvider';
import { LiveTokens } from './liveTokens';
import { deleteExpired, findDeleted, loadLiveTokens } from './storage';
import { TokenIssuer } from './tokenIssuer';

const SWEEP_INTERVAL_MS = 5_000;

interface AuthOptions {
  db: Database;
  provider: ProviderSettings;
  accessTokenTtlS: number;
  logger: Logger;
}

export interface Auth {
  accounts: LiveTokens;
  provider: IdentityProvider;
  issuer: TokenIssuer;
  close(): Promise<void>;
}

/** Drops what has expired, and what was deleted behind our back, as by the deletion command. */
async function sweep(db: Database, liveTokens: LiveTokens): Promise<void> {
  const deleted = await findDeleted(db, liveTokens.signInIds());
  for (const signInId of deleted) liveTokens.signOut(signInId);
  liveTokens.forgetExpired();
  await deleteExpired(db);
}

export async function startAuth(options: AuthOptions): Promise<Auth> {
  const { db, accessTokenTtlS, logger } = options;
  const provider = new IdentityProvider(options.provider, logger);
  const liveTokens = new LiveTokens(await loadLiveTokens(db));
  const issuer = new TokenIssuer({ db, provider, liveTokens, accessTokenTtlS, logger });

  const sweeper = setInterval(() => {
    sweep(db, liveTokens).catch((err: unknown) => logger.debug({ err }, 'skipped a token sweep'));
  }, SWEEP_INTERVAL_MS);

  return {
    accounts: liveTokens,
    provider,
    issuer,
    close() {
      clearInterval(sweeper);
      return issuer.close();
    },
  };
}
