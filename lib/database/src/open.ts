import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { holdAdvisoryLock } from './advisoryLock';
import type { Backend, DatabaseLogger } from './backend';
import { startEmbedded } from './embedded';

const MIGRATIONS = fileURLToPath(new URL('../migrations/', import.meta.url));
const POSTGRES_POOL_SIZE = 10;
/** Applies to the wait for a connection, and again to the query. */
const TIMEOUT_MS = 10_000;

/**
 * Without transactions: Drizzle's never gives its connection back if BEGIN fails in an outage.
 * Write one statement, with common table expressions where several tables change together.
 */
export type Database = Omit<NodePgDatabase, 'transaction'>;

interface DatabaseOptions {
  /** A PostgreSQL server. Without one, the embedded database in `dataDir` is used. */
  url?: string;
  dataDir: string;
  logger: DatabaseLogger;
  /** For commands that work beside a running service: neither lock PostgreSQL nor migrate it. */
  guest?: boolean;
  /** Another service took the database over during an outage, so this one must stop. */
  onTakenOver?: () => void;
}

export interface OpenDatabase {
  db: Database;
  close: () => Promise<void>;
}

async function reachPostgres(url: string, options: DatabaseOptions): Promise<Backend> {
  const { guest, logger, onTakenOver = () => undefined } = options;
  const connection = { connectionString: url };
  try {
    const unlock = guest ? null : await holdAdvisoryLock(connection, logger, onTakenOver);
    return { connection, poolSize: POSTGRES_POOL_SIZE, release: async () => unlock?.() };
  } catch (cause) {
    // A host with several addresses fails with a code but no message.
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`Cannot open the database at DATABASE_URL: ${message || code}`, { cause });
  }
}

/** On a connection of its own, because a migration may take longer than any query should. */
async function migrateToLatest(connection: pg.ClientConfig): Promise<void> {
  const client = new pg.Client(connection);
  await client.connect();
  try {
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS });
  } finally {
    await client.end();
  }
}

export async function openDatabase(options: DatabaseOptions): Promise<OpenDatabase> {
  const { url, dataDir, logger, guest } = options;
  const backend = url ? await reachPostgres(url, options) : await startEmbedded(dataDir, logger);
  try {
    if (!guest) await migrateToLatest(backend.connection);
  } catch (error) {
    await backend.release();
    throw error;
  }

  const pool = new pg.Pool({
    ...backend.connection,
    max: backend.poolSize,
    idleTimeoutMillis: 0,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    // The server gives up first, so that an abandoned write cannot land after the next one.
    statement_timeout: TIMEOUT_MS - 1_000,
  });
  pool.on('error', (err) => logger.warn({ err }, 'an idle database connection broke'));
  return {
    db: drizzle(pool, { casing: 'snake_case' }),
    async close() {
      await pool.end();
      await backend.release();
    },
  };
}
